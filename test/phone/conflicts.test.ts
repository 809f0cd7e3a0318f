import { expect, test } from 'vitest';
import { listingOp, siteOp } from '../support/ops';
import { openNursery, serverForThisFile, sold, wholeStock } from '../support/phone/nursery';
import { addListing, addSite, applied, review as decide } from '../support/stock';

const server = await serverForThisFile();

async function syncAndReview(phone) {
  await phone.app.sync.syncNow();
  const reviews = await phone.app.reviews.list();
  expect(reviews).toHaveLength(1);
  return reviews[0];
}

async function applyAndSync(phone, review, decision?) {
  await phone.app.reviews.apply(review, decision);
  await phone.app.sync.syncNow();
  expect(await phone.app.outbox.counts()).toEqual({ waiting: 0, toReview: 0 });
}

test("the server's status wins, and the offline edit is kept for one tap", async () => {
  const { phone, admin, maple, editElsewhere, onServer } = await openNursery(server);
  const pending = await editElsewhere({ unitPrice: '50' });
  await phone.app.sync.syncNow();
  await phone.edit(maple, { notes: 'Root pruned' });
  await decide(admin, pending, 'Photo unclear');

  const review = await syncAndReview(phone);
  expect(await phone.app.listings.get(maple.id)).toMatchObject({
    status: 'rejected',
    syncState: 'conflict',
  });
  expect(review.choices).toEqual([{ field: 'notes', overlaps: false, suggested: 'mine' }]);
  await applyAndSync(phone, review);
  expect(await onServer()).toMatchObject({ status: 'rejected', notes: 'Root pruned' });
});

test.each([
  ['two phones that each sell 5 of 20 are offered 10', sold(15), 10],
  ['two people who each count 16 of 20 get 16', { quantity: 16 }, 16],
])('%s', async (_, edit, expected) => {
  const { phone, maple, editElsewhere, onServer } = await openNursery(server);
  await phone.edit(maple, edit);
  await editElsewhere(edit);
  const review = await syncAndReview(phone);
  expect(review.straightforward).toBe(false);
  await applyAndSync(phone, review);
  expect((await onServer()).quantity).toBe(expected);
});

test('two different counts are never settled without the user', async () => {
  const { phone, maple, editElsewhere, onServer } = await openNursery(server);
  await phone.edit(maple, { quantity: 16 });
  await editElsewhere({ quantity: 18 });
  const review = await syncAndReview(phone);
  await expect(phone.app.reviews.apply(review)).rejects.toThrow('required');
  await applyAndSync(phone, review, { sides: { quantity: 'mine' } });
  expect((await onServer()).quantity).toBe(16);
});

test('a sale made while a review is open joins it', async () => {
  const { phone, maple, editElsewhere } = await openNursery(server);
  await phone.edit(maple, sold(15));
  await editElsewhere(sold(17));
  const first = await syncAndReview(phone);
  await phone.edit(maple, sold(15));
  expect(await phone.app.reviews.apply(first)).toBeNull();
  expect(await syncAndReview(phone)).toMatchObject({ mine: { quantity: 13 }, bothQuantity: 10 });
});

test('discarding a review keeps a sale that joined it after it was shown', async () => {
  const { phone, maple, editElsewhere } = await openNursery(server);
  await phone.edit(maple, { bed: 'A1' });
  await editElsewhere({ bed: 'B2' });
  const shown = await syncAndReview(phone);
  await phone.edit(maple, sold(15));
  await phone.app.reviews.discard(shown);
  expect((await syncAndReview(phone)).mine).toEqual({ quantity: 15 });
});

test('when the first edit of a chain conflicts, the second is held although its version matches', async () => {
  const { phone, maple, editElsewhere, onServer } = await openNursery(server);
  await phone.edit(maple, sold(15));
  await phone.edit(maple, sold(14));
  await editElsewhere({ quantity: 100 });
  expect(await syncAndReview(phone)).toMatchObject({ was: { quantity: 20 }, bothQuantity: 94 });
  expect((await onServer()).quantity).toBe(100);
});

test('a pull that lands while the editor is open is not undone by saving the form', async () => {
  const { phone, maple: seen, editElsewhere, onServer } = await openNursery(server);
  await editElsewhere(sold(2));
  await phone.app.sync.syncNow();

  const saved = await phone.app.listings.update(seen, { quantity: seen.quantity, bed: 'B2' });
  expect(saved).toMatchObject({ quantity: 2, syncState: 'conflict' });
  await applyAndSync(phone, await syncAndReview(phone));
  expect(await onServer()).toMatchObject({ quantity: 2, bed: 'B2' });
});

test('a form opened on a discarded edit does not pass for the version that replaced it', async () => {
  const { phone, maple, editElsewhere, onServer } = await openNursery(server);
  const seen = await phone.edit(maple, { quantity: 15 });
  await editElsewhere({ quantity: 100 });
  await phone.app.reviews.discard(await syncAndReview(phone));

  await phone.app.listings.update(seen, sold(14));
  expect((await syncAndReview(phone)).bothQuantity).toBe(99);
  expect(await onServer()).toMatchObject({ quantity: 100, version: seen.version });
});

test('an edit of a listing deleted elsewhere can be saved as new', async () => {
  const { phone, supplier, site, onServer } = await openNursery(server);
  const draft = await addListing(supplier, { locationId: site.id, commonName: 'Yew' });
  await phone.app.sync.syncNow();
  await phone.edit(draft, { quantity: 9, action: 'submit' });
  await applied(supplier, listingOp.delete(draft));

  const review = await syncAndReview(phone);
  expect(review).toMatchObject({ cause: 'deleted', intent: 'recreate' });
  const id = await phone.app.reviews.apply(review);
  await phone.app.sync.syncNow();
  expect(await onServer({ id })).toMatchObject({
    commonName: 'Yew',
    quantity: 9,
    status: 'pending',
    photos: draft.photos,
  });
  expect(await phone.app.listings.get(draft.id)).toBeNull();
});

test('a site that gained a listing meanwhile is not deleted, and comes back with the reason', async () => {
  const { phone, supplier } = await openNursery(server);
  const yard = await addSite(supplier, { name: 'Yard' });
  await phone.app.sync.syncNow();
  await phone.app.sites.delete(yard);
  await addListing(supplier, { locationId: yard.id });

  expect(await syncAndReview(phone)).toMatchObject({
    intent: 'delete',
    error: { code: 'site_in_use' },
  });
  expect(await phone.app.sites.list()).toMatchObject([{}, { name: 'Yard', syncState: 'conflict' }]);
});

test('a conflicting site edit keeps the choice of primary', async () => {
  const { phone, supplier } = await openNursery(server);
  const yard = await addSite(supplier, { name: 'Yard' });
  await phone.app.sync.syncNow();
  await phone.app.sites.update(yard, { city: 'Dayton', isPrimary: true });
  await applied(supplier, siteOp.update(yard, { name: 'West Yard' }));

  await applyAndSync(phone, await syncAndReview(phone));
  expect(await phone.app.sites.list()).toMatchObject([
    { isPrimary: false },
    { name: 'West Yard', city: 'Dayton', isPrimary: true },
  ]);
});

test('fifty conflicts with no overlapping fields take one action', async () => {
  const { phone, supplier, maple, editElsewhere } = await openNursery(server);
  const creates = Array.from({ length: 50 }, () => listingOp.create({ commonName: 'Box' }));
  const boxes = (await supplier.post('/outbox', { ops: creates })).body.results.map(
    (r) => r.record,
  );
  await phone.app.sync.syncNow();
  await phone.app.listings.write(
    [maple, ...boxes].map((seen) => ({ kind: 'update', seen, edit: { quantity: 8 } })),
  );
  await supplier.post('/outbox', { ops: boxes.map((box) => listingOp.update(box, { bed: 'A1' })) });
  await editElsewhere({ quantity: 9 });
  await phone.app.sync.syncNow();

  expect(await phone.app.reviews.applyStraightforward()).toBe(50);
  expect((await syncAndReview(phone)).entityId).toBe(maple.id);
  const { listings } = await wholeStock(supplier);
  expect(listings.filter(({ bed, quantity }) => bed === 'A1' && quantity === 8)).toHaveLength(50);
});

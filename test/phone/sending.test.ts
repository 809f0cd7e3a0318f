import { expect, test } from 'vitest';
import { siteFields, siteOp } from '../support/ops';
import { healthy, loseReply, offline, only, page } from '../support/phone/faults';
import { openNursery, serverForThisFile, sold, wholeStock } from '../support/phone/nursery';
import { addListing, addSite, applied } from '../support/stock';

const server = await serverForThisFile();

test('an offline edit shows at once, outlasts a restart and is sent on reconnecting', async () => {
  const { phone, maple, onServer } = await openNursery(server);
  phone.network = offline;
  await phone.edit(maple, sold(15));
  expect(await phone.app.sync.syncNow()).toBe(false);
  await phone.restart();
  expect(await phone.app.listings.get(maple.id)).toMatchObject({
    quantity: 15,
    syncState: 'pending',
  });

  phone.network = healthy;
  expect(await phone.app.sync.syncNow()).toBe(true);
  expect(await onServer()).toMatchObject({ quantity: 15, status: 'approved' });
  expect(await phone.app.listings.get(maple.id)).toEqual({
    ...(await onServer()),
    syncState: 'synced',
  });
});

test('a reply that is lost after the server committed does not apply the edit twice', async () => {
  const { phone, maple, onServer } = await openNursery(server);
  await phone.edit(maple, sold(15));
  phone.network = only('/outbox', loseReply);
  await phone.app.sync.syncNow();
  await phone.edit(maple, sold(12));

  phone.network = healthy;
  await phone.app.sync.syncNow();
  expect(await onServer()).toMatchObject({ quantity: 12, version: maple.version + 2 });
  expect(await phone.app.outbox.counts()).toEqual({ waiting: 0, toReview: 0 });
});

test("a phone's consecutive edits do not conflict with each other, and travel in one batch", async () => {
  const { phone, maple, onServer } = await openNursery(server);
  for (const left of [19, 18, 17]) await phone.edit(maple, sold(left));
  await phone.edit(maple, { action: 'takeDown' });
  await phone.app.sync.syncNow();
  expect(await onServer()).toMatchObject({ quantity: 17, status: 'withdrawn' });
  expect(phone.calls.filter((path) => path === '/outbox')).toHaveLength(1);
});

test('two sales made from the same screen both count', async () => {
  const { phone, maple } = await openNursery(server);
  await phone.app.listings.update(maple, sold(15));
  expect(await phone.app.listings.update(maple, sold(17))).toMatchObject({
    quantity: 12,
    syncState: 'pending',
  });
});

test('a screen that missed only acknowledged edits of this phone saves without a conflict', async () => {
  const { phone, maple, editElsewhere, onServer } = await openNursery(server);
  for (const left of [15, 17, 19]) {
    await phone.app.listings.update(maple, sold(left));
    await phone.app.sync.syncNow();
    await phone.restart();
  }
  expect((await onServer()).quantity).toBe(11);

  await editElsewhere({ bed: 'A1' });
  await phone.app.sync.syncNow();
  await phone.edit(maple, sold(10));
  await phone.app.sync.syncNow();
  expect((await phone.app.listings.update(maple, { bed: 'B2' })).syncState).toBe('conflict');
});

test('saving equal values queues nothing', async () => {
  const { phone, maple } = await openNursery(server);
  const saved = await phone.edit(maple, { unitPrice: '45', notes: ' ', photos: maple.photos });
  expect(saved).toMatchObject({ status: 'approved', syncState: 'synced' });
});

test('one bad op does not block the queue, and is kept with its reason', async () => {
  const { phone, supplier, site, maple, onServer } = await openNursery(server);
  const closed = await addSite(supplier, { name: 'Old Yard' });
  const other = await addListing(supplier, { locationId: site.id });
  await phone.app.sync.syncNow();
  await applied(supplier, siteOp.delete(closed));

  await phone.edit(maple, { locationId: closed.id, quantity: 7 });
  await phone.edit(other, { quantity: 3 });
  await phone.app.sync.syncNow();
  expect((await onServer(other)).quantity).toBe(3);

  const [review] = await phone.app.reviews.list();
  expect(review).toMatchObject({ cause: 'refused', mine: { quantity: 7 } });
  expect(review.error.fields).toHaveProperty('locationId');
  await expect(phone.app.reviews.apply(review)).rejects.toThrow('unknown_site');
  await phone.app.reviews.apply(review, { sides: { locationId: 'theirs' } });
  await phone.app.sync.syncNow();
  expect(await onServer()).toMatchObject({ quantity: 7, locationId: site.id });
});

test('an op for which the server turns down a whole batch is singled out', async () => {
  const { phone, supplier } = await openNursery(server);
  for (const commonName of ['Ash', 'Poison ivy', 'Yew'])
    await phone.app.listings.create({ commonName });
  const error = { code: 'malformed', message: 'Unreadable.' };
  phone.network = only('/outbox', async (request, deliver) =>
    (await request.clone().text()).includes('Poison')
      ? Response.json({ error }, { status: 400 })
      : deliver(request),
  );
  await phone.app.sync.syncNow();
  expect((await wholeStock(supplier)).listings).toHaveLength(3);
  expect(await phone.app.reviews.list()).toMatchObject([
    { error, mine: { commonName: 'Poison ivy' } },
  ]);
});

test.each([200, 401, 403, 409, 502])(
  'a captive portal that answers %i costs nothing',
  async (status) => {
    const { phone, maple, onServer } = await openNursery(server);
    await phone.edit(maple, { quantity: 15, photos: [await phone.takePhoto()] });
    await phone.app.sites.create(siteFields({ name: 'South Field' }));
    phone.network = page(status);
    await phone.app.sync.syncNow();
    expect(phone.app.sync.status.getState()).toMatchObject({
      reachable: false,
      trouble: 'unreachable',
    });
    expect(await phone.app.outbox.counts()).toEqual({ waiting: 2, toReview: 0 });

    phone.network = healthy;
    expect(await phone.app.sync.syncNow()).toBe(true);
    expect((await onServer()).quantity).toBe(15);
  },
);

test('a full disk fails the save aloud and whole, and harms nothing saved before', async () => {
  const { phone, maple, onServer } = await openNursery(server);
  await phone.edit(maple, sold(15));
  const { page_count: pages } = phone.database.get('pragma page_count');
  phone.database.exec(`pragma max_page_count = ${pages + 60}`);

  const many = Array.from({ length: 1_000 }, () => ({
    kind: 'create',
    id: phone.app.newId(),
    edit: { commonName: 'Box' },
  }));
  await expect(phone.app.listings.write(many)).rejects.toThrow('disk is full');
  expect(await phone.app.listings.count({})).toBe(1);
  expect(await phone.app.sync.syncNow()).toBe(true);
  expect((await onServer()).quantity).toBe(15);
});

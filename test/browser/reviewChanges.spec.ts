import { listingOp, siteOp } from '../support/ops';
import { applied } from '../support/stock';
import { expect, expectAccessible, test } from './fixtures';
import type { Phone } from './support/phone';
import { openListing, quickAdjust, rowOf, startListing, takePhoto } from './support/steps';

const choice = (phone: Phone, name: RegExp) => phone.page.getByRole('radio', { name });

async function sell(phone: Phone, plants: string) {
  await openListing(phone, 'Japanese Maple');
  await phone.tap('Quick adjust');
  await choice(phone, /^Subtract/).click();
  await phone.page.getByRole('dialog').getByRole('textbox').first().fill(plants);
  await phone.tap('Save');
}

test('two phones that each sell 5 of 20 end at 10', async ({
  nursery,
  phone,
  otherPhone,
  page,
}) => {
  const maple = await nursery.addListing();
  await phone.signIn();
  await otherPhone.signIn();
  await phone.setAirplaneMode(true);
  await sell(phone, '5');
  await quickAdjust(phone, 'Unit price', '39');
  await sell(otherPhone, '5');
  await expect.poll(() => nursery.listingOnServer(maple)).toMatchObject({ quantity: 15 });

  await phone.setAirplaneMode(false);
  await phone.tap(/^Review changes/);
  await phone.setAirplaneMode(true);
  await expect(choice(phone, /^10 Both changes: −5 here and −5 elsewhere/)).toBeChecked();
  await expect(choice(phone, /39.00 Yours: sends the listing back for review/)).toBeChecked();
  await expectAccessible(page);
  await choice(phone, /45.00 On the marketplace now/).click();
  await phone.tap('Apply');
  await expect(phone.text('Waiting to sync')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => nursery.listingOnServer(maple))
    .toMatchObject({ quantity: 10, unitPrice: '45.00', status: 'approved' });
});

test('a disputed value must be chosen, and discarding asks first @slow', async ({
  nursery,
  phone,
}) => {
  const maple = await nursery.addListing();
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await openListing(phone, 'Japanese Maple');
  await quickAdjust(phone, 'Unit price', '39');
  await nursery.edit(maple, { unitPrice: '50' });
  await phone.setAirplaneMode(false);

  await phone.tap(/^Review changes/);
  await phone.tap('Apply');
  await expect(phone.text('Choose which to keep')).toBeVisible();
  await phone.tap('Discard mine');
  await phone.tap('Cancel');
  await phone.tap('Discard mine');
  await phone.tap('Discard');
  await expect(phone.button('Quick adjust')).toBeVisible();
  await expect(phone.button(/^Review changes/)).toBeHidden();
  expect(await nursery.listingOnServer(maple)).toMatchObject({ unitPrice: '50.00' });
});

test('a decision that the rules refuse is taken into the editor @slow', async ({
  nursery,
  phone,
}) => {
  const draft = await nursery.addListing({ status: 'draft' });
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await sell(phone, '5');
  await phone.tap('Submit for review');
  await nursery.edit(draft, { quantity: 15, heightCm: null });
  await phone.setAirplaneMode(false);

  await phone.tap(/^Review changes/);
  await expect(phone.page.getByRole('checkbox', { name: 'Submit for review' })).toBeChecked();
  await phone.tap('Apply');
  await expect(phone.text('Height: This is required')).toBeVisible();
  await phone.tap('Fix it in the editor');
  await phone.field('Height, cm').fill('200');
  await phone.tap('Submit for review');
  await expect
    .poll(() => nursery.listingOnServer(draft))
    .toMatchObject({ quantity: 10, heightCm: 200, status: 'pending' });
  await expect(phone.button(/^Review changes/)).toBeHidden();
});

test('an edit of a deleted listing is saved as new @slow', async ({ nursery, phone, page }) => {
  const draft = await nursery.addListing({ status: 'draft' });
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await openListing(phone, 'Japanese Maple');
  await quickAdjust(phone, 'Quantity', '7');
  await applied(nursery, listingOp.delete(draft));
  await phone.setAirplaneMode(false);

  await phone.tap(/^Review changes/);
  await expect(phone.text(/^This listing was deleted on another phone/)).toBeVisible();
  await expectAccessible(page);
  await phone.tap('Save as new');
  await expect(phone.button('Quick adjust')).toBeVisible();
  await expect
    .poll(nursery.onServer)
    .toMatchObject({ listings: [{ commonName: 'Japanese Maple', quantity: 7 }] });
});

test('Sync shows what waits, and a refused listing is mended in the editor', async ({
  nursery,
  phone,
  page,
}) => {
  const [north, south] = [await nursery.addSite(), await nursery.addSite({ name: 'South Field' })];
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await startListing(phone, 'Hornbeam');
  await takePhoto(phone);
  await phone.tap('Submit for review');
  await expect(phone.text('Waiting to sync')).toBeVisible();
  await phone.restart();
  await phone.tap(/^Offline/);
  for (const words of [
    'No connection',
    '1 photo left to send',
    'New listing · Submit for review',
    /^Next try in \d:\d\d/,
  ]) {
    await expect(phone.text(words)).toBeVisible();
  }
  await expectAccessible(page);

  await applied(nursery, siteOp.delete(north));
  await phone.setAirplaneMode(false);
  await phone.tap(/^Hornbeam .* Not accepted. Location: That location was deleted/);
  await phone.tap('Fix it in the editor');
  await phone.tap(/^Location:/);
  await choice(phone, /^South Field/).click();
  await phone.tap('Submit for review');
  await expect
    .poll(nursery.onServer)
    .toMatchObject({ listings: [{ locationId: south.id, status: 'pending' }] });
  await phone.tap('Back');
  await expect(phone.text('Everything is up to date')).toBeVisible();
});

test('a location that gained a listing is deleted once that has moved @slow', async ({
  nursery,
  phone,
  page,
}) => {
  const north = await nursery.addSite();
  const south = await nursery.addSite({ name: 'South Field' });
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await phone.openTab('Locations');
  await rowOf(phone, 'South Field').click();
  await phone.tap('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(rowOf(phone, 'North Field')).toBeVisible();
  await expect(rowOf(phone, 'South Field')).toBeHidden();
  await nursery.addListing({ locationId: south.id });
  await phone.setAirplaneMode(false);

  await rowOf(phone, 'South Field').click();
  await phone.tap('Move or remove 1 listing first.');
  await page.getByRole('checkbox', { name: 'Select all (1)' }).click();
  await phone.tap('Actions');
  await phone.tap('Move to a location');
  await phone.tap('North Field');
  await phone.tap('Apply to 1 listing');
  await phone.tap('Delete anyway');
  await expect.poll(nursery.onServer).toMatchObject({
    sites: [{ id: north.id }],
    listings: [{ locationId: north.id, status: 'approved' }],
  });
});

test('fifty conflicts with no overlapping field take one action', async ({
  nursery,
  phone,
  page,
}) => {
  const fifty = await nursery.addListings(Array(50).fill({ status: 'pending' }));
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await phone.openTab('Inventory');
  await phone.tap('More actions');
  await phone.tap(/^Select many/);
  await page.getByRole('checkbox', { name: 'Select all (50)' }).click();
  await phone.tap('Actions');
  await phone.tap('Set bed');
  await phone.field('Bed').fill('C4');
  await phone.tap('Preview');
  await phone.tap('Apply to 50 listings');
  await nursery.post('/outbox', {
    ops: fifty.map((one) => listingOp.update(one, { quantity: 9 })),
  });
  await phone.openTab('Dashboard');
  await phone.setAirplaneMode(false);

  await phone.tap(/^50 changes to review/);
  await expect(phone.button('Apply 50 changes')).toBeVisible();
  await expectAccessible(page);
  const taps = await phone.countTaps(async () => {
    await phone.tap('Apply 50 changes');
    await expect(phone.text('Everything is up to date')).toBeVisible();
  });
  expect(taps).toBe(1);
  expect((await nursery.onServer()).listings).toMatchObject(
    Array(50).fill({ bed: 'C4', quantity: 9 }),
  );
});

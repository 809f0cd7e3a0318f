import { labelCode } from '@stockbed/domain';
import { expect, expectAccessible, test } from './fixtures';
import type { Phone } from './support/phone';
import { openListing, quickAdjust, rowOf } from './support/steps';

async function key(phone: Phone, digits: string) {
  for (const digit of digits) await phone.tap(digit);
}

/** Presses the digit before the database can have answered the first tap. */
const tapThenAtOnce = (phone: Phone, button: string, digit: string) =>
  phone.button(button).evaluate(async (first: HTMLElement, label) => {
    first.click();
    await Promise.resolve();
    const keys = [...document.querySelectorAll('button')];
    keys.findLast(({ textContent }) => textContent === label).click();
  }, digit);

async function startCountOffline(phone: Phone, bed?: string) {
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await phone.tap(/^Count stock/);
  if (bed) {
    await phone.tap('Bed: All beds');
    await phone.page.getByRole('radio', { name: bed }).click();
    await expectAccessible(phone.page);
  }
  await phone.tap('Start counting');
}

test('a count goes in bed order, outlives a restart and is saved once', async ({
  nursery,
  phone,
  page,
}) => {
  const listings = await nursery.addListings([
    { commonName: 'Yew', bed: 'B1' },
    { commonName: 'Oak', bed: 'B2', reserved: 2 },
    { commonName: 'Elm', bed: 'B3' },
    { commonName: 'Box', bed: 'B10' },
    { commonName: 'Ash', bed: 'B11' },
  ]);
  await startCountOffline(phone);
  await expect(phone.text('Yew')).toBeVisible();
  const taps = await phone.countTaps(async () => {
    await phone.tap('Same as before');
    await expect(phone.text('1 of 5 counted')).toBeVisible();
    await expect(phone.text('Oak')).toBeVisible();
  });
  expect(taps).toBe(1);
  await key(phone, '12');
  await tapThenAtOnce(phone, 'Next', '0');
  await expect(phone.text('3 of 5 counted')).toBeVisible();
  await phone.tap('Back');
  const reminder = /^Your count is not saved yet 3 lines counted/;
  await expect(phone.button(reminder)).toBeVisible();

  await phone.restart();
  await phone.tap(reminder);
  await expect(phone.text('3 of 5 counted')).toBeVisible();
  await expect(phone.text('Elm')).toBeVisible();
  await phone.tap('Previous line');
  await expect(page.getByLabel('Counted: 12')).toBeVisible();
  await phone.tap('Add to count');
  await key(phone, '7');
  await page.getByLabel('Reserved: 2').click();
  await key(phone, '4');
  await expect(page.getByLabel('Available: 15')).toBeVisible();
  await expectAccessible(page);
  await phone.tap('Next');
  await expect(phone.text('Box')).toBeVisible();
  await key(phone, '0');

  await phone.tap('Review');
  await expect(phone.text('Available 20 → 15 · Reserved 2 → 4')).toBeVisible();
  await expect(page.getByLabel('Not counted: 1')).toBeVisible();
  await expectAccessible(page);
  await phone.tap('Save count');
  await expect(page.getByRole('dialog', { name: 'Take down now?' })).toContainText('2 listings');
  await phone.tap('Take down');
  await phone.setAirplaneMode(false);
  await expect
    .poll(() => Promise.all(listings.map(nursery.listingOnServer)))
    .toMatchObject([
      { quantity: 20, version: listings[0].version },
      { quantity: 15, reserved: 4, status: 'approved' },
      { quantity: 0, status: 'withdrawn' },
      { quantity: 0, status: 'withdrawn' },
      { quantity: 20, version: listings[4].version },
    ]);
  await expect(phone.button(/^Your count is not saved/)).toBeHidden();
  await phone.tap(/^Count stock/);
  await expect(phone.button('Start counting')).toBeVisible();
});

test('a sale recorded during a count is asked about @slow', async ({ nursery, phone, page }) => {
  const maple = await nursery.addListing();
  await startCountOffline(phone);
  await key(phone, '18');
  await phone.tap('Back');
  await openListing(phone, 'Japanese Maple');
  await quickAdjust(phone, 'Quantity', '15');
  await phone.tap('Back');
  await phone.openTab('Dashboard');
  await phone.tap(/^Count stock/);
  await phone.tap('Review');

  await expect(phone.button(/Changed during your count Available 20 → 15/)).toBeVisible();
  await expect(phone.button('Save count')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '13 I counted before that change' }).click();
  await phone.tap('Save count');
  await phone.setAirplaneMode(false);
  await expect.poll(() => nursery.listingOnServer(maple)).toMatchObject({ quantity: 13 });
});

test('a bed is counted by scanning while a colleague counts and sells from it', async ({
  nursery,
  phone,
  page,
}) => {
  const listings = await nursery.addListings([
    { commonName: 'Yew', bed: 'A1' },
    { commonName: 'Oak', bed: 'A1', sku: 'OAK-45' },
    { commonName: 'Oak', bed: 'C9', sku: 'OAK-45' },
    { commonName: 'Elm', bed: 'C9', barcode: '5012345678900' },
  ]);
  await startCountOffline(phone, 'A1');
  await phone.tap('Scan labels');
  await phone.scan(labelCode(listings[0].id));
  await expect(phone.text('Yew')).toBeVisible();
  await key(phone, '5');
  await phone.scan('oak-45');
  await expect(phone.text('Oak')).toBeVisible();
  await key(phone, '6');
  await expectAccessible(page);
  await phone.tap('Next');
  await phone.scan('5012345678900');
  await phone.tap('Count it anyway');
  await expect(phone.text('Elm')).toBeVisible();
  await key(phone, '7');
  await phone.tap('3 of 3 counted. All lines');
  await expect(rowOf(phone, 'Yew')).toBeVisible();
  await expectAccessible(page);
  await rowOf(phone, 'Yew').click();
  await key(phone, '8');
  await expect(phone.text('Replaces your count of 5')).toBeVisible();

  await phone.tap('Review');
  await phone.tap('Save count');
  await nursery.edit(listings[0], { quantity: 9, stockReason: 'recount' });
  await nursery.edit(listings[1], { quantity: 9, stockReason: 'recount' });
  await nursery.edit(listings[3], { quantity: 18, stockReason: 'sold' });
  await phone.setAirplaneMode(false);
  await phone.tap(/^3 changes to review/);
  await expect(phone.text('Quantity: 8 here, 9 elsewhere')).toBeVisible();
  await phone.tap('Settle them together');
  await phone.tap('Use my count');
  await expect(phone.text('Needs your review · 1')).toBeVisible();
  await rowOf(phone, 'Elm').click();
  await expect(phone.text('Sold · Ana Reyes')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^5 Yours, then the −2/ }).click();
  await phone.tap('Apply');
  await expect
    .poll(() => Promise.all(listings.map(nursery.listingOnServer)))
    .toMatchObject([8, 6, 20, 5].map((quantity) => ({ quantity })));
});

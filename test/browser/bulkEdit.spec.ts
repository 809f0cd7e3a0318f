import { expect, expectAccessible, test } from './fixtures';
import type { Phone } from './support/phone';

async function selectAll(phone: Phone) {
  await phone.tap('More actions');
  await phone.tap(/^Select many/);
  await phone.page.getByRole('checkbox', { name: 'Select all' }).click();
}

async function actOnAll(phone: Phone, action: string) {
  await selectAll(phone);
  await phone.tap('Actions');
  await phone.tap(action);
}

async function openInventoryOffline(phone: Phone) {
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await phone.openTab('Inventory');
}

test('200 filtered listings are repriced, with rounding, in 7 taps', async ({
  nursery,
  phone,
  page,
}) => {
  await nursery.addListings([
    ...Array(3).fill({}),
    ...Array(197).fill({ status: 'pending' }),
    { commonName: 'Hornbeam' },
  ]);
  await openInventoryOffline(phone);
  await page.getByRole('searchbox').fill('maple');

  const taps = await phone.countTaps(async () => {
    await selectAll(phone);
    await expectAccessible(page);
    await phone.tap('Change price');
    await expect(phone.field('Percent')).toBeFocused();
    await page.keyboard.type('7,5');
    await page.getByRole('radio', { name: '$0.50' }).click();
    await expectAccessible(page);
    await phone.tap('Raise');
    await expect(phone.text('$45.00 → $48.50').first()).toBeVisible();
    await expect(phone.text(/^Buyers will not see 3 listings until/)).toBeVisible();
    await expectAccessible(page);
    await phone.tap('Apply to 200 listings');
    await expect(phone.text('200 listings changed')).toBeVisible();
  });
  expect(taps).toBe(7);

  await phone.setAirplaneMode(false);
  const prices = async () =>
    (await nursery.onServer()).listings.map(({ unitPrice }) => unitPrice).sort();
  await expect.poll(prices).toEqual(['45.00', ...Array(200).fill('48.50')]);
});

test('status actions change what the rules allow, and say why they skip the rest @slow', async ({
  nursery,
  phone,
  page,
}) => {
  const listings = await nursery.addListings([
    { commonName: 'Ash', status: 'draft' },
    { commonName: 'Box', status: 'draft', photos: [] },
    { commonName: 'Elm', status: 'withdrawn' },
    { commonName: 'Oak' },
  ]);
  await openInventoryOffline(phone);
  await actOnAll(phone, 'Submit for review');
  await expect(phone.text('Draft → Pending')).toBeVisible();
  await page.getByRole('radio', { name: 'Skipped · 3' }).click();
  await expect(phone.text(/Add at least one photo/)).toBeVisible();
  await expect(phone.text(/marked “Approved”/)).toBeVisible();
  await phone.tap('Apply to 1 listing');
  for (const action of ['Relist', 'Take down']) {
    await actOnAll(phone, action);
    await phone.tap('Apply to 1 listing');
  }
  await actOnAll(phone, 'Delete drafts and rejected');
  await phone.tap('Delete 1 listing');

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => Promise.all(listings.map(nursery.listingOnServer)))
    .toMatchObject([
      { status: 'pending' },
      undefined,
      { status: 'pending' },
      { status: 'withdrawn' },
    ]);
});

test('category, height and threshold are set for many, and labels are offered @slow', async ({
  nursery,
  phone,
  page,
}) => {
  await nursery.addListings([{}, {}]);
  await openInventoryOffline(phone);
  await actOnAll(phone, 'Set low-stock threshold');
  await phone.field('Low-stock threshold').fill('12');
  await phone.tap('Preview');
  await expect(phone.text('5 → 12')).toHaveCount(2);
  await expect(phone.text(/^Buyers will not see/)).toBeHidden();
  await phone.tap('Apply to 2 listings');

  await actOnAll(phone, 'Set height');
  await phone.field('Height, cm').fill('9000');
  await phone.tap('Preview');
  await expect(phone.text('Enter a number from 1 to 3,000')).toBeVisible();
  await expectAccessible(page);
  await phone.field('Height, cm').fill('90');
  await phone.tap('Preview');
  await expect(phone.text('180 cm → 90 cm')).toHaveCount(2);
  await phone.tap('Back');
  await expect(phone.field('Height, cm')).toHaveValue('90');
  await phone.tap('Preview');
  await phone.tap('Apply to 2 listings');

  await actOnAll(phone, 'Set category');
  await phone.tap('Shrub');
  await phone.tap('Apply to 2 listings');
  await phone.setAirplaneMode(false);
  await expect.poll(nursery.onServer).toMatchObject({
    listings: Array(2).fill({
      lowStockThreshold: 12,
      heightCm: 90,
      category: 'shrub',
      status: 'pending',
    }),
  });

  await actOnAll(phone, 'Print labels');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.tap('Share or print'),
  ]);
  expect(download.suggestedFilename()).toMatch(/labels.*\.pdf$/);
});

import { seedListings } from '../support/seed';
import { expect, expectAccessible, test } from './fixtures';

test('search, chips, the site and the sort narrow and order the list', async ({
  nursery,
  phone,
  page,
}) => {
  await nursery.addSite({ name: 'North Field' });
  const yard = await nursery.addSite({ name: 'Yard' });
  await nursery.addListings([
    { commonName: 'Japanese Maple' },
    { commonName: 'Hornbeam', botanicalName: 'Carpinus betulus', quantity: 3, status: 'pending' },
    { commonName: 'Árbol de Júpiter', botanicalName: null, quantity: 0, locationId: yard.id },
    { commonName: 'Box', botanicalName: null, quantity: null, status: 'draft' },
  ]);
  const rows = page.getByRole('button', { name: /\$45\.00/ });
  const chip = (name: string) => page.getByRole('checkbox', { name });
  await phone.signIn();
  await phone.openTab('Inventory');

  await phone.tap(/^Sort by/);
  await page.getByRole('radio', { name: 'Lowest stock' }).click();
  await expect(rows).toHaveText([/Árbol.*Sold out/, /Hornbeam.*Low/, /Japanese Maple/, /Box/]);
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('blood acer');
  await expect(rows).toHaveText([/Japanese Maple/]);
  await page.getByRole('searchbox').fill('jupiter');
  await expect(rows).toHaveText([/Árbol/]);
  await phone.tap('Clear search');

  await chip('Low stock').click();
  await expect(rows).toHaveText([/Árbol/, /Hornbeam/]);
  await chip('Pending').click();
  await expect(rows).toHaveText([/Hornbeam/]);
  await phone.tap('Clear filter: Pending');
  await expect(rows).toHaveText([/Árbol/, /Hornbeam/]);
  await chip('Pending').click();

  await phone.tap('Location: All locations');
  await page.getByRole('radio', { name: 'Yard' }).click();
  await expect(phone.text('No listings match')).toBeVisible();
  await phone.tap('Show all listings');
  await expect(rows).toHaveCount(4);

  await phone.tap('More actions');
  await expectAccessible(page);
});

test('any place among 10,000 listings shows its rows, and only those @slow', async ({
  server,
  nursery,
  phone,
  page,
}) => {
  const names = Array.from({ length: 10_000 }, (_, n) => `Plant ${String(n).padStart(4, '0')}`);
  await phone.signIn();
  await phone.openTab('Inventory');
  await seedListings(
    server.db,
    nursery.supplierId,
    names.map((commonName) => ({ commonName })),
  );
  const rows = phone.button(/^Plant/);
  await expect(phone.text('10,000 listings')).toBeVisible({ timeout: 120_000 });
  await phone.tap(/^Sort by/);
  await page.getByRole('radio', { name: 'Name' }).click();
  await expect(phone.button(/^Plant 0000/)).toBeInViewport();

  const rowHeight = await rows.first().evaluate((row) => row.getBoundingClientRect().height);
  await rows.first().hover();
  await page.mouse.wheel(0, 5_000 * rowHeight);
  await expect(phone.button(/^Plant 5002/)).toBeInViewport();
  await phone.tap(/^Plant 5002/);
  await expect(phone.button('Edit')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button(/^Plant 5002/)).toBeInViewport();

  await phone.button(/^Plant 5002/).hover();
  await page.mouse.wheel(0, 6_000 * rowHeight);
  await expect(phone.button(/^Plant 9995/)).toBeInViewport();
  await expect(phone.button(/^Plant 9999/)).toBeInViewport();
  expect(await rows.count()).toBeLessThan(40);

  await page.getByRole('searchbox').fill('77');
  await expect(phone.button(/^Plant 0077/)).toBeInViewport();
});

test('offline, a sale takes three taps from the list and can be undone', async ({
  nursery,
  phone,
  page,
}) => {
  const maple = await nursery.addListing({ quantity: 20 });
  const quantity = (count: number) => phone.button(`Adjust quantity of Japanese Maple: ${count}`);
  await phone.signIn();
  await phone.openTab('Inventory');
  await expect(quantity(20)).toBeVisible();
  await phone.setAirplaneMode(true);

  const taps = await phone.countTaps(async () => {
    await quantity(20).click();
    await page.getByRole('checkbox', { name: 'Sold', exact: true }).click();
    await expect(phone.field('Quantity')).toBeFocused();
    await page.keyboard.type('5');
    await phone.tap('Save');
  });
  expect(taps).toBe(3);
  await expect(page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();

  await quantity(15).click();
  await expect(phone.field('Quantity')).toBeFocused();
  await page.getByRole('radio', { name: 'Subtract' }).click();
  await phone.field('Quantity').fill('100');
  await phone.tap('Save');
  await expect(phone.text('You have only 15 in stock')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Add' }).click();
  await phone.tap('Save');
  await expect(quantity(115)).toBeVisible();
  await phone.tap('Undo');
  await expect(quantity(15)).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => nursery.listingOnServer(maple))
    .toMatchObject({ quantity: 15, status: 'approved', version: maple.version + 3 });
});

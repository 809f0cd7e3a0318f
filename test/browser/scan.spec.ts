import { labelCode } from '@stockbed/domain';
import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, test } from './fixtures';
import { rowOf } from './support/steps';

test('a label, a shared SKU and a newly attached barcode open listings offline', async ({
  nursery,
  phone,
  page,
}) => {
  const [yew] = await nursery.addListings([
    { commonName: 'Yew', unitPrice: '11' },
    { commonName: 'Oak', unitPrice: '22', sku: 'OAK-45', bed: 'A1' },
    { commonName: 'Oak', unitPrice: '33', sku: 'OAK-45', bed: 'C9' },
  ]);
  async function expectDetailThenScanner(price: string) {
    await expect(phone.button('Quick adjust')).toBeVisible();
    await expect(phone.text(price)).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Scan a label');
  }
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await phone.openTab('Inventory');
  await phone.tap('Scan a label');
  await phone.scan(labelCode(yew.id));
  await expectDetailThenScanner('$11.00');
  await expectAccessible(page);

  await phone.scan('OAK-45');
  await phone.tap(/^Oak .*C9/);
  await expectDetailThenScanner('$33.00');

  await phone.scan('5012345678900');
  await phone.tap('Attach to a listing');
  await expect(rowOf(phone, 'Yew')).toBeVisible();
  await expectAccessible(page);
  await rowOf(phone, 'Yew').click();
  await expectDetailThenScanner('$11.00');
  await phone.scan('5012345678900');
  await expectDetailThenScanner('$11.00');

  await phone.scan(labelCode(randomUUID()));
  await expect(phone.text(/^This label's listing is not on this phone/)).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect
    .poll(() => nursery.listingOnServer(yew))
    .toMatchObject({ barcode: '5012345678900', status: 'approved' });
});

test('with the camera denied, a code can still be typed', async ({ nursery, phone }) => {
  await nursery.addListing({ sku: '00417' });
  await phone.signIn();
  await phone.deny('scanner');
  await phone.tap(/^Scan a label/);
  await expect(phone.button(/^Allow access in Settings/)).toBeVisible();
  await phone.field('Or enter a SKU or barcode').fill('00417');
  await phone.tap('Search');
  await expect(phone.text('Japanese Maple')).toBeVisible();
});

import { readFile } from 'node:fs/promises';
import { labelCode } from '@stockbed/domain';
import { printPdf, readPdf, readRows } from '../support/documents';
import { expect, expectAccessible, test } from './fixtures';
import type { Phone } from './support/phone';
import { openListing } from './support/steps';

async function openFromInventory(phone: Phone, tool: RegExp) {
  await phone.openTab('Inventory');
  await phone.tap('More actions');
  await phone.tap(tool);
}

/** The file that reaches the share sheet when this button is tapped. */
async function share(phone: Phone, button: string) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function setMapleQuantity(phone: Phone, quantity: string) {
  await phone.openTab('Inventory');
  await phone.tap(/^Adjust quantity of Japanese Maple/);
  await phone.field('Quantity').fill(quantity);
  await phone.tap('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

test('the availability screen says what is left out, and the file holds the rest', async ({
  nursery,
  phone,
  page,
}) => {
  await nursery.addListings([
    { commonName: 'Alder' },
    { commonName: 'Birch', status: 'pending' },
    { commonName: 'Cedar', status: 'draft' },
    { commonName: 'Dogwood', quantity: 0 },
    { commonName: 'Elm', status: 'withdrawn' },
  ]);
  const yard = await nursery.addSite({ name: 'River Yard' });
  await nursery.addListing({ commonName: 'Fir', locationId: yard.id });
  await phone.signIn();
  await openFromInventory(phone, /^Availability list/);

  await expect(phone.text('2 listings on the list')).toBeVisible();
  await expect(
    phone.text('3 are left out: 2 not approved, 1 sold out or not counted.'),
  ).toBeVisible();
  await page.getByRole('checkbox', { name: 'Pending approval' }).click();
  await expect(phone.text('3 listings on the list')).toBeVisible();
  await expectAccessible(page);
  const pdf = await share(phone, 'Share list');
  const [{ text }] = await readPdf(pdf.bytes);
  expect(pdf.name).toMatch(/^alder-creek-nursery-availability-[\d-]{10}\.pdf$/);
  expect(text.match(/(?<='Bloodgood' )\w+/g).sort()).toEqual(['Alder', 'Birch', 'Fir']);

  await phone.tap('Location: All locations');
  await page.getByRole('radio', { name: 'River Yard' }).click();
  await page.getByRole('radio', { name: 'Excel' }).click();
  await expect(phone.text('None is left out.')).toBeVisible();
  expect(readRows((await share(phone, 'Share list')).bytes)).toMatchObject([
    { 'Common name': 'Fir' },
  ]);
});

test('an export needs a connection, and then holds what was changed offline @slow', async ({
  nursery,
  phone,
  page,
}) => {
  await nursery.addListing({ sku: '00417' });
  await phone.signIn();
  await expect(phone.button('Total listings: 1')).toBeVisible();
  await phone.setAirplaneMode(true);
  await setMapleQuantity(phone, '7');
  await openFromInventory(phone, /^Export inventory/);

  await expect(phone.text(/^This needs a connection/)).toBeVisible();
  await expect(phone.button('Share file')).toBeDisabled();
  await expectAccessible(page);

  await phone.setAirplaneMode(false);
  expect(readRows((await share(phone, 'Share file')).bytes)).toMatchObject([
    { SKU: '00417', Quantity: 7 },
  ]);
});

test('a file is made without a change that will not send only if the user agrees @slow', async ({
  nursery,
  phone,
  context,
}) => {
  await nursery.addListing();
  await context.route('**/outbox', (route) => route.fulfill({ body: 'Join our network' }));
  await phone.signIn();
  await setMapleQuantity(phone, '7');
  await openFromInventory(phone, /^Export inventory/);

  await phone.tap('Share file');
  expect(readRows((await share(phone, 'Make it anyway')).bytes)).toMatchObject([{ Quantity: 20 }]);

  await context.unroute('**/outbox');
  expect(readRows((await share(phone, 'Share file')).bytes)).toMatchObject([{ Quantity: 7 }]);
});

test('labels go on after those already used, and scan as their listing', async ({
  nursery,
  phone,
  page,
}) => {
  const { id } = await nursery.addListing();
  await phone.signIn();
  await openListing(phone, 'Japanese Maple');
  await phone.tap('Print label');

  await expect(page.getByRole('radio', { name: 'Avery 5160' })).toBeChecked();
  await phone.field('Labels already used').fill('30');
  await expect(phone.text('Enter a number from 0 to 29')).toBeVisible();
  await expect(phone.button('Share or print')).toBeDisabled();
  await expectAccessible(page);
  await phone.tap('Decrease Labels already used');
  await phone.tap('Increase Labels for each listing');
  await expect(phone.text('2 labels on 2 sheets')).toBeVisible();
  const [, secondSheet] = await printPdf((await share(phone, 'Share or print')).bytes);
  const code = await secondSheet.scan({ left: 0, top: 0, width: 200, height: 120 });
  expect(code).toBe(labelCode(id));
});

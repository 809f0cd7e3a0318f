import { readFile } from 'node:fs/promises';
import { review } from '../support/stock';
import { expect, expectAccessible, test } from './fixtures';
import type { Phone } from './support/phone';
import { rowOf, takePhoto } from './support/steps';

async function openFromMenu(phone: Phone, item: RegExp) {
  await phone.openTab('Inventory');
  await phone.tap('More actions');
  await phone.page.getByRole('dialog').getByRole('button', { name: item }).click();
}

const chooseFile = (phone: Phone, ...lines: string[]) =>
  phone.pickFile(() => phone.tap('Choose a file'), {
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });

async function startImport(phone: Phone, ...lines: string[]) {
  await openFromMenu(phone, /^Import a spreadsheet/);
  await chooseFile(phone, ...lines);
}

const choose = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('radio', { name, exact: true }).click();

const weeklyList = (arborvitae: number, boxwood = 100) => [
  'Alder Creek Nursery',
  'Plant Code,Botanical Name,Common Name,Size,Available,Price',
  `00418,Thuja occidentalis,Arborvitae,15 GAL 5/6',${arborvitae},$64.50`,
  `00502,Buxus sempervirens,Boxwood,#3,${boxwood},$21`,
];

test('a file becomes drafts and a submitted listing, is updated by the next, and is exported', async ({
  nursery,
  phone,
  page,
  admin,
}) => {
  const onServer = async (sku: string) =>
    (await nursery.onServer()).listings.find((listing) => listing.sku === sku);
  await nursery.addSite();
  await phone.signIn();

  await startImport(phone, ...weeklyList(40));
  await expect(phone.text('2 plants found')).toBeVisible();
  await expectAccessible(page);
  await phone.tap('Preview changes');
  await expect(page.getByRole('radio', { name: 'New · 2' })).toBeChecked();
  await expectAccessible(page);
  await phone.tap('Apply 2 changes');
  await expect(phone.text('Import finished')).toBeVisible();
  await expectAccessible(page);

  await phone.tap('Finish drafts');
  await phone.tap('Skip');
  await expect(phone.field('Height, cm')).toBeVisible();
  await expectAccessible(page);
  await phone.tap('Go to a draft');
  await rowOf(phone, 'Arborvitae').click();
  await expect(phone.text('Draft 1 of 2')).toBeVisible();
  await takePhoto(phone);
  await phone.tap('Submit for review');
  await expect.poll(() => onServer('00418')).toMatchObject({ status: 'pending', heightCm: 152 });
  await phone.tap('Back');
  await review(admin, await onServer('00418'));
  await nursery.edit(await onServer('00502'), { quantity: 70 });

  await startImport(phone, ...weeklyList(25));
  await phone.tap('Preview changes');
  await expect(phone.text('Quantity: 40 → 25')).toBeVisible();
  await phone.tap('Apply 1 change');
  await phone.tap('Done');

  await expect.poll(() => onServer('00418')).toMatchObject({ quantity: 25 });
  await nursery.edit(await onServer('00418'), { quantity: 20 });
  await startImport(phone, ...weeklyList(35, 150));
  await phone.tap('Preview changes');
  await phone.tap('Both changes for all');
  await phone.tap('Apply 2 changes');
  await phone.tap('Done');

  await openFromMenu(phone, /^Export inventory/);
  await choose(phone, /^CSV/);
  const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('Share file')]);
  const exported = await readFile(await download.path(), 'utf8');
  expect(exported).toMatch(/^00418,Arborvitae,.*,30,.*,approved,/im);
  expect(exported).toMatch(/^00502,Boxwood,.*,120,.*,draft,/im);
});

test('a weekly import asks about what it cannot decide, and warns before taking prices @slow', async ({
  nursery,
  phone,
  page,
}) => {
  const plant = (commonName: string, more = {}) => ({ commonName, botanicalName: null, ...more });
  const [oak, , elm, ash, yew, box] = await nursery.addListings([
    plant('Oak'),
    plant('Elm', { bed: 'Bed A' }),
    plant('Elm', { bed: 'Bed B' }),
    plant('Ash'),
    plant('Yew', { status: 'withdrawn' }),
    plant('Box'),
  ]);
  await nursery.edit(oak, { quantity: 12 });
  await phone.signIn();
  await startImport(
    phone,
    'Name,Pot,Qty,Price',
    'Oak,45L,30,45',
    'Elm,45L,7,45',
    'Yew,45L,20,call',
    'Box,45L,20,50',
  );
  await phone.tap('Preview changes');

  const answers = [
    ['To match · 1', /Bed B/],
    ['To decide · 1', 'Use the file'],
  ] as const;
  for (const [group, answer] of answers) {
    await choose(phone, group);
    await choose(phone, answer);
    await expectAccessible(page);
  }
  await choose(phone, 'Missing · 2');
  await page.getByRole('radiogroup', { name: 'Ash' }).getByText('Take down').click();
  await choose(phone, 'Back in stock · 1');
  await page.getByRole('checkbox', { name: 'Relist: Yew' }).click();
  await choose(phone, 'Problems · 1');
  await expect(phone.text('“call” is not a price, so it is not used.')).toBeVisible();
  await page.getByRole('switch', { name: 'Also take prices' }).check();
  await expect(
    phone.text('Buyers will not see 1 listing until it is approved again.'),
  ).toBeVisible();
  await phone.tap('Back');
  await expect(page.getByRole('dialog', { name: 'Discard your answers?' })).toBeVisible();
  await phone.tap('Cancel');
  await phone.tap('Apply 5 changes');

  await expect
    .poll(() => Promise.all([oak, elm, ash, yew, box].map(nursery.listingOnServer)))
    .toMatchObject([
      { quantity: 30, status: 'approved' },
      { quantity: 7 },
      { status: 'withdrawn' },
      { status: 'pending' },
      { unitPrice: '50.00', status: 'pending' },
    ]);
});

test('a file that cannot be read says why, and a misread column can be corrected @slow', async ({
  nursery,
  phone,
  page,
}) => {
  await nursery.addSite();
  const south = await nursery.addSite({ name: 'South Field' });
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await startImport(phone, 'Name', 'Oak');
  await expect(phone.text('Importing needs a connection')).toBeVisible();
  await phone.setAirplaneMode(false);
  await chooseFile(phone, '%PDF-1.7');
  await expect(phone.text(/^It is a PDF/)).toBeVisible();
  await expectAccessible(page);

  await chooseFile(phone, 'Name,Height,Qty,Tally,Farm', 'Oak,6,1,48,Lower farm');
  await phone.tap('Tally: Not used');
  await choose(phone, 'Quantity');
  await expect(phone.button('Qty: Not used')).toBeEnabled();
  await choose(phone, 'feet');
  await expect(page.getByRole('radio', { name: 'feet' })).toBeChecked();
  await phone.tap(/^Which location is “Lower farm”/);
  await choose(phone, 'South Field');
  await phone.tap('Preview changes');
  await expect(phone.button('Apply 1 change')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Preview changes');
  await phone.tap('Apply 1 change');
  await expect
    .poll(async () => (await nursery.onServer()).listings)
    .toMatchObject([{ quantity: 48, heightCm: 183, locationId: south.id, status: 'draft' }]);
});

import { read, utils, write } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { applyImport, compareWithInventory } from '../../app/src/services/imports/importing';
import { NO_DECISIONS, planImport } from '../../app/src/services/imports/plan';
import { correctReading, readFile, type Reading } from '../../app/src/services/imports/reading';
import { openNursery, serverForThisFile, sold, wholeStock } from '../support/phone/nursery';
import type { Phone } from '../support/phone/phone';
import { stockList, workbook } from '../support/spreadsheets';
import { addListing, addSite } from '../support/stock';

const server = await serverForThisFile();

function open(phone: Phone, content: string | Uint8Array, sheet?: string) {
  const file = new File([content], 'stock');
  return readFile(phone.app, { name: file.name, size: file.size, file }, sheet);
}

const at = (site: { id: string }, reading: Reading) => ({
  ...reading,
  placement: { siteId: site.id, byName: {} },
});

const planEverything = async (phone: Phone, reading: Reading) =>
  planImport(await compareWithInventory(phone.app, reading), {
    ...NO_DECISIONS,
    prices: true,
    details: true,
  });

const importEverything = async (phone: Phone, reading: Reading) =>
  applyImport(phone.app, reading, await planEverything(phone, reading));

/** Listings whose text a spreadsheet, or the reader of other people's lists, would take for more. */
const AWKWARD = [
  { commonName: '=SUM(A1) maple', sku: '00417', barcode: '0087123456789', reserved: 0 },
  { commonName: "'=quoted", botanicalName: '+Laburnocytisus adamii', bed: '-', notes: '@home' },
  { commonName: 'Total', botanicalName: null, containerSize: null, heightCm: null, spreadCm: null },
  { commonName: 'TREES', botanicalName: null, category: null, quantity: null, unitPrice: null },
  { commonName: 'Salvia apiana 1G', containerSize: "15 GAL 5/6'", grade: '10-12', caliperMm: 140 },
  { commonName: 'Piñón  “azul” 🌲', notes: 'Two lines;\r\nwith "quotes",\tand a tab', sku: '1E+5' },
  { commonName: 'Name', botanicalName: 'Size', grade: '12-Oct', unitPrice: '1000000.00' },
  {
    commonName: 'Unplaced',
    locationId: null,
    quantity: 100_000,
    lowStockThreshold: 1_250,
    unitPrice: '0.01',
  },
  {},
];

test.each(['xlsx', 'csv', 'xlsx&language=es', 'csv&language=es'])(
  'the inventory exported as %s imports back with no changes',
  async (format) => {
    const { supplier, phone } = await openNursery(server);
    const south = await addSite(supplier, { name: '=South' });
    for (const fields of AWKWARD) {
      await addListing(supplier, { locationId: south.id, action: undefined, ...fields });
    }
    const reading = await open(
      phone,
      (await supplier.get(`/exports/inventory?format=${format}`)).body,
    );
    const { changes, groups } = await planEverything(phone, reading);

    const { unchanged, skipped, ...others } = groups;
    expect([changes, Object.values(others).flat()]).toEqual([[], []]);
    expect(skipped).toMatchObject([{ code: 'header' }]);
    expect(unchanged.map(({ differences }) => differences)).toEqual([[], ...AWKWARD.map(() => [])]);
    expect(reading.preview.rows.map(({ fields }) => fields)).toContainEqual(
      expect.objectContaining(AWKWARD[0]),
    );
  },
);

test("any phone takes the office's edits to an export, and keeps the sales made meanwhile", async () => {
  const { supplier, addPhone, editElsewhere, onServer } = await openNursery(server);
  const south = await addSite(supplier, { name: 'South Field' });
  const book = read((await supplier.get('/exports/inventory?format=xlsx')).body);
  const [name] = book.SheetNames;
  const [row] = utils.sheet_to_json<object>(book.Sheets[name]);
  book.Sheets[name] = utils.json_to_sheet([
    { ...row, 'Unit price': 49.5, Location: 'south field' },
  ]);
  await editElsewhere(sold(15));

  const phone = await addPhone();
  await importEverything(phone, await open(phone, write(book, { type: 'buffer' })));
  await phone.app.sync.syncNow();
  expect(await onServer()).toMatchObject({
    quantity: 15,
    unitPrice: '49.50',
    locationId: south.id,
  });
});

test('the sheet, corrected columns and site are remembered for the next file', async () => {
  const { phone, site } = await openNursery(server);
  const week = (number: number) =>
    workbook({
      Retail: stockList(1),
      Trade: [
        ['Name', 'Qty', `Field count ${number}`],
        ['Ilex glabra', 1, number],
      ],
    });
  const first = await correctReading(phone.app, await open(phone, week(14), 'Trade'), [
    { index: 2, role: 'quantity' },
  ]);
  await importEverything(phone, at(site, first));

  await phone.restart();
  expect(await open(phone, week(15))).toMatchObject({
    placement: { siteId: site.id },
    preview: { sheet: 'Trade', rows: [{ fields: { quantity: 15 } }] },
  });
});

test('an import that is cut short leaves nothing behind, and can be run again', async () => {
  const { supplier, phone, site } = await openNursery(server);
  const reading = at(site, await open(phone, workbook({ Stock: stockList(600) })));
  const plan = await planEverything(phone, reading);
  await expect(applyImport(phone.app, reading, plan, () => phone.killAfter(0))).rejects.toThrow();

  await phone.restart();
  expect(await phone.app.listings.count({})).toBe(1);
  expect(await phone.app.scratch.get('import:memory')).toBeNull();
  expect(await importEverything(phone, reading)).toEqual({ added: 600, updated: 0, inReview: 0 });
  await phone.app.sync.syncNow();
  expect((await wholeStock(supplier)).listings).toHaveLength(601);
});

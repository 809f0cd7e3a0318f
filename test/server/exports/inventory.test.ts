import {
  BASELINE_FIELDS,
  INVENTORY_FORMATS,
  LANGUAGES,
  LISTING_STATUSES,
  stampOf,
} from '@stockbed/domain';
import { afterAll, expect, test } from 'vitest';
import { readRows } from '../../support/documents';
import { seedListings } from '../../support/seed';
import { startTestServer } from '../../support/server';
import { addSite } from '../../support/stock';

const server = await startTestServer();
afterAll(() => server.close());

const AWKWARD_TEXTS = [
  '=SUM(A1:A9)',
  "'=quoted",
  '+Laburnocytisus',
  '-5 hardy',
  '@home',
  "'Hidcote'",
  '00417',
  '1E5',
  '12/14',
  'TRUE',
  'a, "b"; c',
  'two\nlines',
  'two  spaces',
  '<b>R&D</b> &amp;',
  '_x0041_',
  'Peñón 楓 🌳',
  'Total',
  'constructor',
];

async function nurseryWith(listings: object[]) {
  const supplier = await server.addSupplier();
  const site = await addSite(supplier);
  const atSite = listings.map((fields) => ({ locationId: site.id, ...fields }));
  return {
    ...supplier,
    listings: await seedListings(server.db, supplier.supplierId, atSite),
    export: async (query: Record<string, string>) =>
      (await supplier.get(`/exports/inventory?${new URLSearchParams(query)}`)).body,
  };
}

test("the export holds the nursery's own listings of every status, with id and location", async () => {
  await nurseryWith([{}]);
  const nursery = await nurseryWith(
    LISTING_STATUSES.map((status, index) => ({ status, heightCm: 100 + index })),
  );

  expect(readRows(await nursery.export({ format: 'xlsx' }))).toMatchObject(
    nursery.listings.map(({ id, status }) => ({
      'Stockbed ID': id,
      Status: status,
      Location: 'North Field',
    })),
  );
});

test('in a workbook, text stays text and figures are numbers', async () => {
  const nursery = await nurseryWith([{ commonName: '=1+1', sku: '00417', unitPrice: '45.50' }]);
  expect(readRows(await nursery.export({ format: 'xlsx' }))).toMatchObject([
    { 'Common name': '=1+1', SKU: '00417', 'Unit price': 45.5, Quantity: 20 },
  ]);
});

test('in a CSV file, nothing starts like a formula', async () => {
  const nursery = await nurseryWith([
    { commonName: '=1+1', sku: '@A1', notes: '-2\n+3', bed: '+4' },
  ]);
  expect(readRows(await nursery.export({ format: 'csv' }))).toMatchObject([
    { 'Common name': "'=1+1", SKU: "'@A1", Notes: "'-2\n+3", Bed: "'+4" },
  ]);
});

test.each(
  INVENTORY_FORMATS.flatMap((format) => LANGUAGES.map((language) => ({ format, language }))),
)('the $format export in $language is read back as it was written', async (query) => {
  const nursery = await nurseryWith([
    ...AWKWARD_TEXTS.map((text) => ({ commonName: text, sku: text, grade: text, notes: text })),
    { unitPrice: '1000000.00', quantity: 0, reserved: 1200, caliperMm: 64, bed: '07' },
    { botanicalName: null, category: null, heightCm: null, unitPrice: null, quantity: null },
  ]);
  const file = await nursery.export(query);
  const { rows } = (await nursery.upload('/imports/preview', file, `stock.${query.format}`)).body;

  for (const listing of nursery.listings) {
    const filled = BASELINE_FIELDS.filter(
      (field) => field !== 'locationId' && listing[field] !== null,
    );
    expect.soft(rows.find(({ listingId }) => listingId === listing.id)).toMatchObject({
      fields: Object.fromEntries(filled.map((field) => [field, listing[field]])),
      location: 'North Field',
      stamp: stampOf(listing),
      problems: [],
    });
  }
});

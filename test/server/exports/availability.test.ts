import { MAX_LISTINGS_PER_FILE } from '@stockbed/domain';
import { afterAll, expect, test } from 'vitest';
import { readPdf, readRows } from '../../support/documents';
import { seedListings } from '../../support/seed';
import { startTestServer } from '../../support/server';
import { addPhoto, addSite } from '../../support/stock';

const server = await startTestServer();
afterAll(() => server.close());

async function openNursery(details = {}, address = {}) {
  const supplier = await server.addSupplier(details);
  const site = await addSite(supplier, address);
  const list = (query = {}) => supplier.get(`/exports/availability?${new URLSearchParams(query)}`);
  return {
    ...supplier,
    site,
    list,
    stock: (listings: object[]) =>
      seedListings(
        server.db,
        supplier.supplierId,
        listings.map((fields) => ({ status: 'approved', locationId: site.id, ...fields })),
      ),
    rows: async (query = {}) => readRows((await list({ format: 'xlsx', ...query })).body),
    pages: async (query = {}) => readPdf((await list({ date: '2031-03-09', ...query })).body),
  };
}

test.each([
  [{}, ['approved']],
  [{ includePending: true }, ['approved', 'pending']],
  [{ includeDrafts: true, includePending: false }, ['approved', 'draft']],
])('with %j the list holds the %j listings that are in stock', async (query, names) => {
  const nursery = await openNursery();
  const statuses = ['approved', 'pending', 'draft', 'rejected', 'withdrawn'];
  await nursery.stock(
    statuses.flatMap((status) =>
      [7, 0, null].map((quantity) => ({
        status,
        quantity,
        commonName: status,
        botanicalName: null,
      })),
    ),
  );
  expect((await nursery.rows(query)).map((row) => row['Common name'])).toEqual(names);
});

test('plants go by category, then botanical name, then from small to large', async () => {
  const nursery = await openNursery();
  await nursery.stock([
    { category: null, botanicalName: 'Abies alba' },
    { category: 'shrub', botanicalName: 'Buxus' },
    { botanicalName: 'Tilia', containerSize: '#15' },
    { botanicalName: 'Tilia', containerSize: '#7' },
    { botanicalName: '× Cuprocyparis' },
    { botanicalName: 'Betula' },
  ]);
  const rows = await nursery.rows();
  expect(
    rows.map((row) => `${row.Category}: ${row['Botanical name']} ${row['Container size']}`),
  ).toEqual([
    'Trees: Betula 45L',
    'Trees: × Cuprocyparis 45L',
    'Trees: Tilia #7',
    'Trees: Tilia #15',
    'Shrubs: Buxus 45L',
    'Other plants: Abies alba 45L',
  ]);
});

test('decimal container sizes sort by numeric value', async () => {
  const nursery = await openNursery();
  await nursery.stock(['10L', '7.5L', '7L'].map((containerSize) => ({ containerSize })));
  const rows = await nursery.rows();
  expect(rows.map((row) => row['Container size'])).toEqual(['7L', '7.5L', '10L']);
});

test("one location's list holds only its stock, under its own address", async () => {
  const nursery = await openNursery();
  const yard = await addSite(nursery, { name: 'River Yard', addressLine1: '4 Ferry Lane' });
  await nursery.stock([{ commonName: 'Hornbeam' }, { commonName: 'Willow', locationId: yard.id }]);

  const [{ text }] = await nursery.pages({ locationId: yard.id });
  expect(text).toMatch(/4 Ferry Lane.*Stock at River Yard.*Willow/);
  expect(text).not.toContain('Hornbeam');
  expect((await (await openNursery()).list({ locationId: yard.id })).status).toBe(404);
});

test('no format shows a private field', async () => {
  const nursery = await openNursery();
  const secrets = {
    sku: 'PRIVATE1',
    barcode: 'PRIVATE2',
    bed: 'PRIVATE3',
    reserved: 777,
    lowStockThreshold: 888,
  };
  await nursery.stock([secrets]);

  for (const content of [
    await nursery.pages(),
    await nursery.rows(),
    await nursery.rows({ format: 'csv' }),
  ]) {
    expect(JSON.stringify(content)).toContain('Japanese Maple');
    expect(JSON.stringify(content)).not.toMatch(/PRIVATE|\b(777|888)\b/);
  }
});

test('every page of a long list has column titles, the date and its number, and no plant is lost', async () => {
  const nursery = await openNursery();
  const photos = [await addPhoto(nursery)];
  const names = Array.from({ length: 40 }, (_, index) => `Maple no. ${index}`);
  await nursery.stock(names.map((commonName) => ({ commonName, botanicalName: null, photos })));

  const pages = await nursery.pages();
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach(({ text, size }, index) => {
    expect(size).toEqual([612, 792]);
    expect(text).toContain(`${index ? 'Trees (continued)' : 'Trees'} PLANT SIZE AVAILABLE PRICE`);
    expect(text).toContain('Alder Creek Nursery · March 9, 2031');
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  expect(pages.flatMap(({ text }) => text.match(/Maple no\. \d+/g))).toEqual(names);
  expect(pages.reduce((sum, page) => sum + page.pictures, 0)).toBe(names.length);
});

test("the list follows the chosen language, and the paper and figures of the nursery's country", async () => {
  const nursery = await openNursery(
    { nursery: 'Viveros "Peñón"', currency: 'EUR' },
    { country: 'ES' },
  );
  await nursery.stock([{ unitPrice: '1000000.00', quantity: 100_000 }]);

  const [{ text, size }] = await nursery.pages({ language: 'es' });
  expect(size).toEqual([595, 842]);
  expect(text).toMatch(/Viveros "Peñón".*9 de marzo de 2031.*Árboles.*100\.000 1\.000\.000,00 €/);
  const { headers } = await nursery.list({ format: 'csv', language: 'es', date: '2031-03-09' });
  expect(headers.get('Content-Disposition')).toBe(
    'attachment; filename="viveros-penon-disponibilidad-2031-03-09.csv"',
  );
});

test('sizes come in centimetres, or by choice in feet and inches', async () => {
  const nursery = await openNursery();
  await nursery.stock([{ caliperMm: 64 }]);
  const units = 'imperial';

  expect(await nursery.rows()).toMatchObject([{ 'Height (cm)': 180, Available: 20, Price: 45 }]);
  expect(await nursery.rows({ units })).toMatchObject([{ Height: `5' 11"`, Caliper: '2.5"' }]);
  expect((await nursery.pages({ units }))[0].text).toContain(
    `Height 5' 11" · Spread 2' 11" Caliper 2.5"`,
  );
});

test('a draft with no price and a photo whose file is gone still make a list', async () => {
  const nursery = await openNursery();
  const photos = [{ key: 'f'.repeat(32), url: '', width: 1, height: 1 }];
  await nursery.stock([{ status: 'draft', unitPrice: null, photos }]);

  const [page] = await nursery.pages({ includeDrafts: true });
  expect(page).toMatchObject({ pictures: 0, text: expect.stringContaining('20 On request') });
});

test('a nursery with no site and no stock gets a page that says so', async () => {
  const { body } = await (await server.addSupplier()).get('/exports/availability?format=pdf');
  expect((await readPdf(body))[0].text).toContain('Nothing is in stock');
});

test.each([
  { format: 'docx' },
  { date: '2031-02-30' },
  { locationId: '7' },
  { includeDrafts: 'some' },
])('%j is refused by name', async (query) => {
  const { status, body } = await (await openNursery()).list(query);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(query)]);
});

test('more listings than a PDF holds are refused, with what to do', async () => {
  const nursery = await openNursery();
  await nursery.stock(Array(MAX_LISTINGS_PER_FILE.pdf + 1).fill({ status: 'draft' }));
  const { status, body } = await nursery.list({ includeDrafts: true });
  expect([status, body.error.message]).toEqual([413, expect.stringContaining('one location')]);
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { listingOp } from '../support/ops';
import { seedListings } from '../support/seed';
import { startTestServer, type TestServer } from '../support/server';
import { addApprovedListing, addSite, applied, readPages, review } from '../support/stock';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Each test's plants carry a word of their own, which its searches include. */
async function openMarket() {
  const [supplier, admin, buyer] = [
    await server.addSupplier(),
    await server.addAdmin(),
    await server.addBuyer(),
  ];
  const tag = crypto.randomUUID().replace(/\W/g, '');
  const offer = (name: string, fields = {}) =>
    addApprovedListing(supplier, admin, { commonName: `${name} ${tag}`, ...fields });
  const search = async (q = '') =>
    (await buyer.get(`/marketplace/listings?${new URLSearchParams({ q: `${q} ${tag}` })}`)).body
      .items;
  return { supplier, admin, buyer, tag, offer, search };
}

test('search ignores order, case, accents and quotes, and needs every word', async () => {
  const { offer, search } = await openMarket();
  const maple = await offer('Arce japonés');
  await offer('Red Maple', { botanicalName: 'Acer rubrum' });
  for (const q of ['blood acer', 'JAPONES', '‘Bloodgood’', 'good arcé']) {
    expect(await search(q)).toMatchObject([{ id: maple.id }]);
  }
  expect(await search('acer')).toHaveLength(2);
  expect(await search('blood rubrum')).toEqual([]);
});

test('wildcards and SQL in a search stay text', async () => {
  const { offer, search, buyer } = await openMarket();
  const { id } = await offer('Lawn 100% fescue');
  await offer('Yew');
  expect(await search('%')).toMatchObject([{ id }]);
  for (const q of ['y_w', '\\', "'; drop table listings; --"]) expect(await search(q)).toEqual([]);
  expect((await buyer.get('/marketplace/listings?q=%00')).body.error.fields).toHaveProperty('q');
});

test('a buyer sees the nursery and town, and nothing private', async () => {
  const { offer, search } = await openMarket();
  const { photos } = await offer('Yew', { sku: '00417', barcode: '42', bed: 'B2', reserved: 4 });
  const [seen] = await search();
  expect(seen).toMatchObject({ nurseryName: 'Alder Creek Nursery', unitPrice: '45.00', photos });
  expect(seen.location).toEqual({ city: 'McMinnville', region: 'Oregon', country: 'US' });
  for (const field of ['sku', 'barcode', 'bed', 'reserved', 'lowStockThreshold', 'statusHistory']) {
    expect(seen).not.toHaveProperty(field);
  }
});

test('a sale shows at once, a new name only after review, and a withdrawal hides it', async () => {
  const { supplier, admin, tag, offer, search } = await openMarket();
  const edit = (listing, payload) => applied(supplier, listingOp.update(listing, payload));
  const sold = await edit(await offer('Yew'), { quantity: 3 });
  expect(await search('yew')).toMatchObject([{ quantity: 3 }]);

  const renamed = await edit(sold, { commonName: `Holly ${tag}` });
  expect(await search()).toEqual([]);
  const approved = await review(admin, renamed);
  expect(await search('yew')).toEqual([]);
  expect(await search('holly')).toHaveLength(1);

  await edit(approved, { action: 'takeDown' });
  expect(await search()).toEqual([]);
});

test('pages bring each listing once, by name, however many share a name', async () => {
  const { supplier, buyer, tag } = await openMarket();
  const { id: locationId } = await addSite(supplier);
  const names = ['Yew', 'Ash', ...Array(7).fill('Holly'), 'Oak'].map((name) => `${name} ${tag}`);
  await seedListings(
    server.db,
    supplier.supplierId,
    names.map((commonName) => ({ commonName, locationId, status: 'approved' })),
  );

  const items = await readPages(buyer, `/marketplace/listings?q=${tag}&limit=3`);
  expect(items.map(({ commonName }) => commonName)).toEqual(names.sort());
  expect(new Set(items.map(({ id }) => id)).size).toBe(names.length);
});

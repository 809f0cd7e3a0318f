import { afterAll, beforeAll, expect, test } from 'vitest';
import { listingOp } from '../support/ops';
import { seedListings } from '../support/seed';
import { startTestServer, type TestServer } from '../support/server';
import { addApprovedListing, addListing, applied, readPages, review } from '../support/stock';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function openQueue() {
  const [supplier, admin] = [await server.addSupplier(), await server.addAdmin()];
  const queue = () => readPages(admin, `/admin/listings?supplierId=${supplier.supplierId}&limit=2`);
  return { supplier, admin, queue };
}

test("a nursery's queue pages through its pending listings alone, oldest first", async () => {
  const { supplier, queue } = await openQueue();
  await addListing(supplier);
  await addListing(await server.addSupplier(), { action: 'submit' });
  const times = [5, 1, 3, 3, 3, 2].map((day) => `2025-03-0${day}T08:00:00.000Z`);
  await seedListings(
    server.db,
    supplier.supplierId,
    times.map((at) => ({ status: 'pending', statusHistory: [{ status: 'pending', at }] })),
  );

  const items = await queue();
  expect(items.map(({ statusSince }) => statusSince)).toEqual(times.sort());
  expect(new Set(items.map(({ id }) => id)).size).toBe(times.length);
});

test('a sale does not cost a listing its place in the queue', async () => {
  const { supplier, queue } = await openQueue();
  const listing = await addListing(supplier, { action: 'submit' });
  await applied(supplier, listingOp.update(listing, { quantity: 1 }));
  expect(await queue()).toMatchObject([
    { statusSince: listing.updatedAt, quantity: 1, lastApproved: null, changedFields: [] },
  ]);
});

test('the queue tells what changed since the last approval, across a rejection', async () => {
  const { supplier, admin, queue } = await openQueue();
  const edit = (listing, payload) => applied(supplier, listingOp.update(listing, payload));
  const repriced = await edit(await addApprovedListing(supplier, admin), {
    unitPrice: '50',
    quantity: 9,
  });
  expect(await queue()).toMatchObject([
    { changedFields: ['unitPrice'], lastApproved: { unitPrice: '45.00' } },
  ]);

  const taller = await edit(await review(admin, repriced), { heightCm: 900 });
  await edit(await review(admin, taller, 'Check the height'), {
    notes: 'Measured',
    action: 'submit',
  });
  expect(await queue()).toMatchObject([
    { changedFields: ['heightCm', 'notes'], lastApproved: { unitPrice: '50.00', heightCm: 180 } },
  ]);
});

test.each(['status=draft', 'cursor=next', 'supplierId=1', 'limit=201'])(
  'a queue request with %s is refused by name',
  async (query) => {
    const { body } = await (await server.addAdmin()).get(`/admin/listings?${query}`);
    expect(Object.keys(body.error.fields)).toEqual([query.split('=')[0]]);
  },
);

import { afterAll, beforeAll, expect, test } from 'vitest';
import { chainedOp, listingOp } from '../support/ops';
import { startTestServer, type TestServer } from '../support/server';
import { addSite, applied, readPages } from '../support/stock';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const historyOf = (supplier, id) => readPages(supplier, `/listings/${id}/history?limit=2`);
const newDraft = () => listingOp.create({ commonName: 'Yew', quantity: 20 });
const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

test('history tells who changed quantity, price or site and why, newest first', async () => {
  const ana = await server.addSupplier();
  const ben = await server.addColleague(ana);
  const { id: locationId } = await addSite(ana);
  const create = newDraft();
  const sale = chainedOp(create, { quantity: 15, stockReason: 'sold' });
  const note = chainedOp(sale, { notes: 'Clipped', quantity: 15 });
  const move = chainedOp(note, { locationId, unitPrice: '9' });
  await applied(ana, create);
  await ben.post('/outbox', { ops: [sale, note, move] });

  const events = await historyOf(ana, create.entityId);
  expect(events.map(({ at, ...event }) => event)).toEqual([
    {
      version: 4,
      accountName: ben.name,
      reason: null,
      locationId: { from: null, to: locationId },
      unitPrice: { from: null, to: '9.00' },
    },
    { version: 2, accountName: ben.name, reason: 'sold', quantity: { from: 20, to: 15 } },
    { version: 1, accountName: ana.name, reason: null, quantity: { from: null, to: 20 } },
  ]);
});

test('a repeated, conflicting or refused op adds nothing to history', async () => {
  const supplier = await server.addSupplier();
  const create = newDraft();
  const sale = chainedOp(create, { quantity: 15 });
  await supplier.post('/outbox', { ops: [create, sale, sale, chainedOp(sale, { quantity: -1 })] });
  await supplier.post('/outbox', { ops: [create, sale, chainedOp(create, { quantity: 1 })] });
  expect(await historyOf(supplier, create.entityId)).toHaveLength(2);
});

test('a change is dated when it was made, but never before the one it builds on', async () => {
  const supplier = await server.addSupplier();
  const create = { ...newDraft(), createdAt: daysAgo(30) };
  const sale = { ...chainedOp(create, { quantity: 15 }), createdAt: daysAgo(3) };
  const slowClock = { ...chainedOp(sale, { quantity: 10 }), createdAt: daysAgo(9) };
  await supplier.post('/outbox', { ops: [create, sale, slowClock] });
  const events = await historyOf(supplier, create.entityId);
  expect(events.map(({ at }) => at)).toEqual([sale.createdAt, sale.createdAt, create.createdAt]);
});

test.each(['1970-01-01T00:00:00Z', '2999-01-01T00:00:00+02:00', undefined])(
  "a change dated %s takes the server's time",
  async (createdAt) => {
    const supplier = await server.addSupplier();
    const { id, updatedAt } = await applied(supplier, { ...newDraft(), createdAt });
    expect(await historyOf(supplier, id)).toMatchObject([{ at: updatedAt }]);
  },
);

test("another supplier's or a deleted listing has no history to read", async () => {
  const [owner, rival] = [await server.addSupplier(), await server.addSupplier()];
  const draft = await applied(owner, newDraft());
  expect((await rival.get(`/listings/${draft.id}/history`)).status).toBe(404);
  await applied(owner, listingOp.delete(draft));
  expect((await owner.get(`/listings/${draft.id}/history`)).status).toBe(404);
});

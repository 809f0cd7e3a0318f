import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../server/src/log';
import { CHANGES_CHANNEL } from '../../server/src/suppliers/changeSupplier';
import { createClient } from '../support/client';
import { stallAt, untilStalled } from '../support/locks';
import { listingOp } from '../support/ops';
import { startTestServer, type TestServer } from '../support/server';
import { addApprovedListing, addListing, addRequest, applied, review } from '../support/stock';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ log: createLog('silent') })));
afterAll(() => server.close());

const newDraft = (id?: string) => listingOp.create({ commonName: 'Yew' }, id);

/** Makes every write to `table` fail, until the returned function is called. */
async function breakTable(table: string) {
  await server.db.execute(`alter table ${table} add constraint broken check (false) not valid`);
  return () => server.db.execute(`alter table ${table} drop constraint broken`);
}

test('a transaction that commits late is not skipped by the cursor', async () => {
  const [supplier, admin] = [await server.addSupplier(), await server.addAdmin()];
  const listing = await addListing(supplier, { action: 'submit' });
  const { cursor } = (await supplier.get('/sync')).body;

  const resume = await stallAt(server.db, 'notifications');
  const slowReview = review(admin, listing);
  await untilStalled(server.db, 1);
  const laterWrite = applied(supplier, newDraft());
  await untilStalled(server.db, 2);
  const meanwhile = (await supplier.get(`/sync?since=${cursor}`)).body;
  await resume();

  const written = await Promise.all([slowReview, laterWrite]);
  const { listings } = (await supplier.get(`/sync?since=${meanwhile.cursor}`)).body;
  expect(meanwhile.listings).toEqual([]);
  expect(new Set(listings)).toEqual(new Set(written));
});

test("one supplier's stalled write does not hold up another's", async () => {
  const [slow, other] = [await server.addSupplier(), await server.addSupplier()];
  const listing = await addListing(slow, { action: 'submit' });
  const resume = await stallAt(server.db, 'notifications');
  const slowReview = review(await server.addAdmin(), listing);
  await untilStalled(server.db, 1);
  expect((await applied(other, newDraft())).version).toBe(1);
  await resume();
  await slowReview;
});

test('a page shows one moment, although a write commits while it is read', async () => {
  const supplier = await server.addSupplier();
  await addApprovedListing(supplier, await server.addAdmin());
  const before = (await supplier.get('/sync')).body;

  const resume = await stallAt(server.db, 'requests', { readsToo: true });
  const pulling = supplier.get('/sync');
  await untilStalled(server.db, 1);
  await supplier.post('/notifications/read', { ids: [before.notifications[0].id] });
  await resume();

  expect((await pulling).body).toEqual(before);
  const next = (await supplier.get(`/sync?since=${before.cursor}`)).body;
  expect(next.notifications).toMatchObject([{ read: true }]);
});

test('an op whose outcome cannot be stored has no effect, and applies when sent again', async () => {
  const supplier = await server.addSupplier();
  const op = newDraft();
  const mend = await breakTable('op_outcomes');
  const failed = await supplier.post('/outbox', { ops: [op] });
  await mend();
  expect(failed).toMatchObject({ status: 500, body: { error: { code: 'internal' } } });
  expect((await supplier.get('/sync')).body.listings).toEqual([]);
  expect((await applied(supplier, op)).version).toBe(1);
});

test('neither a review nor a request commits without its notification', async () => {
  const [supplier, admin] = [await server.addSupplier(), await server.addAdmin()];
  const approved = await addApprovedListing(supplier, admin);
  const pending = await addListing(supplier, { action: 'submit' });
  const buyer = await server.addBuyer();
  const before = (await supplier.get('/sync')).body;

  const mend = await breakTable('notifications');
  const attempts = await Promise.allSettled([review(admin, pending), addRequest(buyer, approved)]);
  await mend();
  expect(attempts.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect((await supplier.get('/sync')).body).toEqual(before);
});

test('of two suppliers who create one id at once, one gets it and the other is refused', async () => {
  const rivals = [await server.addSupplier(), await server.addSupplier()];
  const id = crypto.randomUUID();
  const resume = await stallAt(server.db, 'listings');
  const sending = rivals.map((rival) => rival.post('/outbox', { ops: [newDraft(id)] }));
  await untilStalled(server.db, 2);
  await resume();
  expect((await Promise.all(sending)).map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a commit announces its supplier, unless it changed nothing', async () => {
  const [refused, busy] = [await server.addSupplier(), await server.addSupplier()];
  const heard: unknown[] = [];
  const listener = await server.db.$client.connect();
  onTestFinished(() => listener.release(true));
  listener.on('notification', ({ payload }) => heard.push(payload));
  await listener.query(`listen ${CHANGES_CHANNEL}`);

  await refused.post('/outbox', { ops: [listingOp.create({})] });
  await applied(busy, newDraft());
  await expect.poll(() => heard, { timeout: 60_000 }).toEqual([busy.supplierId]);
});

test('photo addresses follow a change of the public address', async () => {
  const supplier = await server.addSupplier();
  const listing = await addApprovedListing(supplier, await server.addAdmin());
  const publicUrl = 'https://moved.example.test/stock';
  const moved = await startTestServer({ databaseUrl: server.databaseUrl, settings: { publicUrl } });
  onTestFinished(() => moved.close());

  const [{ key, url }] = listing.photos;
  const { listings } = (await createClient(moved, supplier.accessToken).get('/sync')).body;
  expect(url).toBe(`${server.url}/media/${key}`);
  expect(listings[0].photos[0].url).toBe(`${publicUrl}/media/${key}`);
});

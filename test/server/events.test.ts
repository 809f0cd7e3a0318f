import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { disableAccount } from '../../server/src/accounts/provisioning';
import { MAX_STREAMS_PER_ACCOUNT } from '../../server/src/events/streams';
import { createLog } from '../../server/src/log';
import { openEvents } from '../support/events';
import { eventually } from '../support/eventually';
import { takeMail } from '../support/inbox';
import { startTestServer, type TestServer } from '../support/server';
import { addApprovedListing, addListing, addSite, review } from '../support/stock';

let server: TestServer;
let otherProcess: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  otherProcess = await startTestServer({ databaseUrl: server.databaseUrl });
});
afterAll(() => otherProcess.close().then(server.close));

const register = (account, token = randomUUID()) =>
  account.put('/devices', { token, platform: 'ios' });
const toHear = (events, changes) => eventually(() => expect(events.changes).toBe(changes));
const toClose = (events) => eventually(() => expect(events.isOpen).toBe(false));
const toBeNotified = (events) => eventually(() => expect(events.notifications).toHaveLength(1));

/** Signing out closes the stream behind all that was sent, so what is absent then never came. */
async function allHeardBy(account, events) {
  await account.post('/auth/logout', account);
  await toClose(events);
  return events;
}

test("a change reaches a colleague on another process, and no other nursery's stream", async () => {
  const [grower, rival] = [await server.addSupplier(), await server.addSupplier()];
  const colleagues = await openEvents(otherProcess, await server.addColleague(grower));
  const rivals = await openEvents(otherProcess, rival);
  await toHear(colleagues, 1);
  await addSite(grower);
  await toHear(colleagues, 2);
  expect(await allHeardBy(rival, rivals)).toMatchObject({ changes: 1 });
});

test("a notification goes to the nursery's devices, registered before or after listening", async () => {
  const [early, rival] = [await server.addSupplier(), await server.addSupplier()];
  const [late, never] = [await server.addColleague(early), await server.addColleague(early)];
  await Promise.all([register(early), register(rival)]);
  const streams = await Promise.all(
    [early, late, never, rival].map((one) => openEvents(otherProcess, one)),
  );
  await register(late);

  const listing = await addListing(early, { action: 'submit' });
  await review(await server.addAdmin(), listing, 'Photo unclear');
  await Promise.all(streams.slice(0, 2).map(toBeNotified));
  expect(streams[0].notifications).toEqual((await early.get('/notifications')).body.items);
  expect(streams[1].notifications).toMatchObject([{ type: 'listing_rejected', refId: listing.id }]);
  expect(await allHeardBy(never, streams[2])).toMatchObject({ notifications: [] });
  expect(await allHeardBy(rival, streams[3])).toMatchObject({ notifications: [] });
});

test('a device moves to the session that registers it, and signing out unregisters it', async () => {
  const [before, after] = [await server.addSupplier(), await server.addSupplier()];
  const token = randomUUID();
  const registrations = async () =>
    (await server.db.$client.query('select from devices where token = $1', [token])).rowCount;
  await register(before, token);
  await register(after, token);
  await before.post('/auth/logout', before);
  expect(await registrations()).toBe(1);
  await after.post('/auth/logout', after);
  expect(await registrations()).toBe(0);
});

test("disabling an account closes its streams on every process, and not a colleague's", async () => {
  const grower = await server.addSupplier();
  const colleague = await server.addColleague(grower);
  const own = [await openEvents(server, grower), await openEvents(otherProcess, grower)];
  const colleagues = await openEvents(server, colleague);
  await disableAccount(server.db, grower.email);
  await Promise.all(own.map(toClose));
  await addSite(colleague);
  await toHear(colleagues, 2);
});

test('an account past its number of streams is refused until it closes one', async () => {
  const grower = await server.addSupplier();
  const open = () => openEvents(server, grower);
  const streams = await Promise.all(Array.from({ length: MAX_STREAMS_PER_ACCOUNT + 2 }, open));
  expect(streams.filter(({ status }) => status === 429)).toHaveLength(2);
  expect((await openEvents(server, await server.addColleague(grower))).status).toBe(200);
  streams.find(({ status }) => status === 200).hangUp();
  await eventually(async () => expect((await open()).status).toBe(200));
});

test('a quiet stream gets a heartbeat every 20 seconds, and shutdown closes it', async () => {
  const timers = vi.spyOn(globalThis, 'setInterval');
  onTestFinished(() => timers.mockRestore());
  const leaving = await startTestServer({ databaseUrl: server.databaseUrl });
  const [beat] = timers.mock.calls.find(([, ms]) => ms === 20_000);
  const events = await openEvents(leaving, await server.addSupplier());
  beat();
  await eventually(() => expect(events.heartbeats).toBeGreaterThan(0));
  await leaving.close();
  await toClose(events);
});

test('streams and jobs carry on after every database connection is cut', async () => {
  const own = await startTestServer({ log: createLog('silent') });
  onTestFinished(own.close);
  const [grower, gone, admin] = [
    await own.addSupplier(),
    await own.addSupplier(),
    await own.addAdmin(),
  ];
  await register(grower);
  const [events, ended] = [await openEvents(own, grower), await openEvents(own, gone)];
  // Sends no notice, like a sign-out that happens while nobody listens.
  await own.db.$client.query('delete from sessions where account_id = $1', [gone.accountId]);

  await server.db.$client.query(
    'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
    [new URL(own.databaseUrl).pathname.slice(1)],
  );
  await eventually(() => expect(events.changes).toBeGreaterThan(1));
  await toClose(ended);
  await addApprovedListing(grower, admin);
  await toBeNotified(events);
  await own.anonymous.post('/auth/password-code', grower);
  expect((await takeMail(own.mails, grower)).code).toHaveLength(8);
});

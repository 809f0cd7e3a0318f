import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { disableAccount } from '../../server/src/accounts/provisioning';
import { runJob } from '../support/jobs';
import { startTestServer, type TestServer } from '../support/server';
import { addApprovedListing, addListing, review } from '../support/stock';

let server: TestServer;
let admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.addAdmin();
});
afterAll(() => server.close());

const feedOf = async (account) => (await account.get('/notifications')).body.items;
const markRead = (account, items) =>
  account.post('/notifications/read', { ids: items.map(({ id }) => id) });

async function growerWithApproved(...names) {
  const grower = await server.addSupplier();
  for (const commonName of names) await addApprovedListing(grower, admin, { commonName });
  return grower;
}

test('the feed comes newest first, in pages that news does not shift', async () => {
  const grower = await growerWithApproved('Alder', 'Birch', 'Cedar');
  const { body: first } = await grower.get('/notifications?limit=2');
  await addApprovedListing(grower, admin);
  const { body: second } = await grower.get(`/notifications?limit=2&cursor=${first.nextCursor}`);
  const names = [...first.items, ...second.items].map(({ facts }) => facts.plantName);
  expect(names).toEqual(['Cedar', 'Birch', 'Alder']);
  expect(second.nextCursor).toBeNull();
});

test("read marks travel to a colleague's phone by sync, once", async () => {
  const grower = await growerWithApproved('Alder', 'Birch', 'Cedar');
  const colleague = await server.addColleague(grower);
  const pull = async (since = '') => (await colleague.get(`/sync?since=${since}`)).body;
  const { cursor } = await pull();
  const marked = (await feedOf(grower)).slice(0, 2);

  expect((await markRead(grower, marked)).status).toBe(204);
  const delta = await pull(cursor);
  expect(new Set(delta.notifications)).toEqual(
    new Set(marked.map((one) => ({ ...one, read: true }))),
  );
  expect((await markRead(grower, marked)).status).toBe(204);
  expect((await pull(delta.cursor)).notifications).toEqual([]);
});

describe('the e-mail digest', () => {
  const mailsTo = ({ email }) => server.mails.filter(({ to }) => to === email);

  async function after(minutes, { supplierId }) {
    await server.db.$client.query(
      `update notifications
       set created_at = created_at - $1::interval, digested_at = digested_at - $1::interval
       where supplier_id = $2`,
      [`${minutes} minutes`, supplierId],
    );
    await runJob(server, 'queueDigests');
  }

  test('holds all that stayed unread for 15 minutes, and is sent once', async () => {
    const grower = await growerWithApproved('Alder');
    await markRead(grower, await feedOf(grower));
    await review(admin, await addListing(grower, { action: 'submit' }), 'Photo unclear');
    await addApprovedListing(grower, admin, { commonName: '<i>Birch</i> & Co' });
    await after(12, grower);
    expect(mailsTo(grower)).toEqual([]);

    await after(4, grower);
    await after(60, grower);
    expect(mailsTo(grower)).toMatchObject([{ subject: '2 unread notifications in Stockbed' }]);
    expect(mailsTo(grower)[0].text.split('\n\n').slice(1, -1)).toEqual([
      'Listing rejected\nJapanese Maple: Photo unclear',
      'Listing approved\n<i>Birch</i> & Co is now on the marketplace.',
    ]);
  });

  test('goes to each colleague who wants it, in their language', async () => {
    const grower = await growerWithApproved('Alder');
    const [spanish, unwilling, disabled] = await Promise.all(
      [1, 2, 3].map(() => server.addColleague(grower)),
    );
    await spanish.patch('/account', { language: 'es' });
    await unwilling.patch('/account', { emailDigest: false });
    await disableAccount(server.db, disabled.email);
    await after(16, grower);

    expect([grower, spanish, unwilling, disabled].map((one) => mailsTo(one).length)).toEqual([
      1, 1, 0, 0,
    ]);
    expect(mailsTo(spanish)[0].text).toContain('Alder ya está en el mercado.');
  });

  test('comes at most every 15 minutes during a run of reviews', async () => {
    const grower = await server.addSupplier();
    for (const commonName of ['Alder', 'Birch', 'Cedar']) {
      await addApprovedListing(grower, admin, { commonName });
      await after(4, grower);
    }
    for (const minutes of [4, 4, 4, 8]) await after(minutes, grower);
    expect(mailsTo(grower).map(({ subject }) => subject)).toEqual([
      '1 unread notification in Stockbed',
      '2 unread notifications in Stockbed',
    ]);
  });
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLog } from '../../../server/src/log';
import { takeMail } from '../../support/inbox';
import { startTestServer } from '../../support/server';

const mails = [];
const warnings = [];
let first, second, unproxied;
beforeAll(async () => {
  const mailer = { send: async (mail) => void mails.push(mail) };
  const settings = { trustedProxies: 1 };
  first = await startTestServer({ mailer, settings });
  second = await startTestServer({ mailer, settings, databaseUrl: first.databaseUrl });
  const log = createLog('warn', { write: (line) => warnings.push(line) });
  unproxied = await startTestServer({ mailer, log, databaseUrl: first.databaseUrl });
});
afterAll(async () => {
  for (const server of [unproxied, second, first]) await server.close();
});

/** Posts as a proxy would for this client, and gives the status. */
const from =
  (forwardedFor, server = first) =>
  async (path, body) => {
    const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor };
    const reply = await fetch(server.url + path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    await reply.arrayBuffer();
    return reply.status;
  };

const atOnce = (length, call) => Promise.all(Array.from({ length }, (_, index) => call(index)));
const count = (statuses, status) => statuses.filter((one) => one === status).length;
const guessAt = ({ email }) => ({ email, password: 'not the one', code: 'WRONG' });

test('ten wrong passwords stop a stranger on every process, and never the grower', async () => {
  const grower = await first.addSupplier();
  const statuses = await atOnce(24, (index) =>
    from('192.0.2.1', index % 2 ? first : second)('/auth/login', guessAt(grower)),
  );
  expect([count(statuses, 401), count(statuses, 429)]).toEqual([10, 14]);
  expect(await from('192.0.2.1')('/auth/login', grower)).toBe(429);
  expect(await from('192.0.2.1')('/auth/staff-login', grower)).toBe(429);
  expect(await from('192.0.2.2')('/auth/login', grower)).toBe(200);
  expect(await from('192.0.2.1')('/auth/login', await first.addColleague(grower))).toBe(200);
});

test.each([
  ['making up addresses before the proxy', (index) => from(`198.51.100.${index}, 192.0.2.3`)],
  ['forging the header where there is no proxy', (index) => from(`198.51.100.${index}`, unproxied)],
  ['moving about an IPv6 network', (index) => from(`2001:db8:0:7::${index}`)],
])('%s gains no attempts', async (_, client) => {
  const grower = await first.addSupplier();
  const statuses = await atOnce(12, (index) => client(index)('/auth/login', guessAt(grower)));
  expect(count(statuses, 429)).toBe(2);
});

test('a proxy that the settings do not know of is pointed out once', async () => {
  const grower = await first.addSupplier();
  await atOnce(2, () => from('192.0.2.9', unproxied)('/auth/login', grower));
  expect(warnings.filter((line) => line.includes('TRUSTED_PROXIES'))).toHaveLength(1);
});

test('successful sign-ins are not counted, however many come at once', async () => {
  const grower = await first.addSupplier();
  expect(count(await atOnce(25, () => from('192.0.2.4')('/auth/login', grower)), 200)).toBe(25);
});

test('the allowance returns after fifteen minutes', async () => {
  const grower = await first.addSupplier();
  const phone = from('192.0.2.5');
  expect(await atOnce(11, () => phone('/auth/login', guessAt(grower)))).toContain(429);
  await first.db.$client.query('update attempts set expire = expire - 15 * 60000');
  expect(await phone('/auth/login', grower)).toBe(200);
});

test('one address may fail 300 times over all accounts', async () => {
  const statuses = await atOnce(305, (index) =>
    from('192.0.2.6')('/auth/login', guessAt({ email: `${index}@example.test` })),
  );
  expect([count(statuses, 403), count(statuses, 429)]).toEqual([300, 5]);
});

test("a stranger cannot spoil a grower's code, and a reset lets the grower straight in", async () => {
  const { email, password } = await first.addSupplier();
  const [phone, stranger] = [from('192.0.2.7'), from('192.0.2.8', second)];
  await atOnce(11, () => phone('/auth/login', guessAt({ email })));
  await phone('/auth/password-code', { email });
  const { code } = await takeMail(mails, { email });

  expect(count(await atOnce(7, () => stranger('/auth/password-code', { email })), 429)).toBe(2);
  expect(count(await atOnce(7, () => stranger('/auth/password', guessAt({ email }))), 429)).toBe(2);
  expect(await phone('/auth/password', { email, code, password })).toBe(204);
  expect(await phone('/auth/login', { email, password })).toBe(200);
});

import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createAccount,
  disableAccount,
  enableAccount,
  inviteAccount,
} from '../../../server/src/accounts/provisioning';
import { createLog } from '../../../server/src/log';
import { createSmtpMailer } from '../../../server/src/mail/smtpMailer';
import { openEvents } from '../../support/events';
import { eventually } from '../../support/eventually';
import { startInbox, takeMail } from '../../support/inbox';
import { jobsDone, runJob } from '../../support/jobs';
import { startTestServer, type TestServer } from '../../support/server';
import { expireSessions } from '../../support/sessions';

let inbox;
let server: TestServer;
beforeAll(async () => {
  inbox = await startInbox();
  const mailer = createSmtpMailer({ ...inbox, mailFrom: 'Stockbed <stock@example.test>' });
  server = await startTestServer({ mailer, log: createLog('silent') });
});
afterAll(() => server.close().then(inbox.close));

const password = randomUUID();
const askForCode = ({ email }) => server.anonymous.post('/auth/password-code', { email });
const setPassword = ({ email }, code) =>
  server.anonymous.post('/auth/password', { email, code, password });
const login = (credentials) => server.anonymous.post('/auth/login', credentials);
const rowsOf = async (table, { accountId }) =>
  (await server.db.$client.query(`select * from ${table} where account_id = $1`, [accountId])).rows;
const wrongCode = { status: 400, body: { error: { code: 'wrong_code' } } };

async function mailedCode(account) {
  await askForCode(account);
  return (await takeMail(inbox.mails, account)).code;
}

const invite = (details = {}) =>
  createAccount(server.db, {
    email: `${randomUUID()}@example.test`,
    name: 'Ana Reyes',
    role: 'supplier',
    nursery: 'Fern Hill',
    currency: 'USD',
    ...details,
  });

test('an invitation comes by SMTP, and its code sets a password however it is typed', async () => {
  const { email } = await invite();
  const mail = await takeMail(inbox.mails, { email });
  expect(mail).toMatchObject({
    from: 'stock@example.test',
    subject: 'Your Stockbed account is ready',
  });
  const typed = ` ${mail.code.slice(0, 4)} ${mail.code.slice(4)} `.toLowerCase();
  expect((await setPassword({ email }, typed)).status).toBe(204);
  expect((await login({ email, password })).status).toBe(200);
});

test("mail is in the account's language, and markup or a header in a name stays text", async () => {
  const name = '<b>Íñigo</b>\nBcc: other@example.test';
  const mail = await takeMail(inbox.mails, await invite({ name, language: 'es' }));
  expect(mail.subject).toBe('Su cuenta de Stockbed está lista');
  expect(mail.text).toContain(`Hola, ${name}:`);
});

test('a mail that is turned away is sent again, and its code is stored only as a hash', async () => {
  const grower = await server.addSupplier();
  inbox.busyFor.add(grower.email);
  const code = await mailedCode(grower);
  expect(inbox.busyFor).not.toContain(grower.email);
  expect(await rowsOf('password_codes', grower)).toMatchObject([
    { code_hash: expect.stringMatching(/^\$argon2id\$/) },
  ]);
  expect((await setPassword(grower, code)).status).toBe(204);
});

test('a reset ends the old password, the sessions and their streams', async () => {
  const grower = await server.addSupplier();
  const events = await openEvents(server, grower);
  await setPassword(grower, await mailedCode(grower));
  expect((await login(grower)).status).toBe(401);
  expect((await grower.get('/sync')).status).toBe(401);
  expect((await server.anonymous.post('/auth/refresh', grower)).status).toBe(401);
  await eventually(() => expect(events.isOpen).toBe(false));
});

test('a code works once, even when brought twice at the same moment', async () => {
  const grower = await server.addSupplier();
  const code = await mailedCode(grower);
  const replies = await Promise.all([setPassword(grower, code), setPassword(grower, code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 400]);
  expect(await setPassword(grower, code)).toMatchObject(wrongCode);
});

test('a code is for its own account, and outlasts a short password and a newer code', async () => {
  const grower = await server.addSupplier();
  const code = await mailedCode(grower);
  expect(await setPassword(await server.addSupplier(), code)).toMatchObject(wrongCode);
  const short = await server.anonymous.post('/auth/password', { ...grower, code, password: 'oak' });
  expect(short.body.error.fields).toEqual({ password: 'Use at least 8 characters.' });
  expect(await mailedCode(grower)).not.toBe(code);
  expect((await setPassword(grower, code)).status).toBe(204);
});

test('after five wrong codes even the right one is refused, until a new one is asked for', async () => {
  const grower = await server.addSupplier();
  const code = await mailedCode(grower);
  for (const guess of '01ILO') expect(await setPassword(grower, guess)).toMatchObject(wrongCode);
  expect((await setPassword(grower, code)).status).toBe(429);
  expect((await setPassword(grower, await mailedCode(grower))).status).toBe(204);
});

test('inviting again, and disabling, void the earlier codes', async () => {
  const account = await invite();
  const first = await takeMail(inbox.mails, account);
  await inviteAccount(server.db, account.email);
  const second = await takeMail(inbox.mails, account);
  expect(await setPassword(account, first.code)).toMatchObject(wrongCode);
  await disableAccount(server.db, account.email);
  await enableAccount(server.db, account.email);
  expect(await setPassword(account, second.code)).toMatchObject(wrongCode);
});

test('an unknown or disabled account gets the usual answer and no mail', async () => {
  const disabled = await server.addSupplier();
  await disableAccount(server.db, disabled.email);
  for (const { email } of [disabled, { email: 'nobody@example.test' }]) {
    expect((await askForCode({ email })).status).toBe(204);
    await jobsDone(server);
    expect(inbox.mails.filter(({ to }) => to === email)).toEqual([]);
  }
});

test('an expired code is refused, and a job removes only expired codes and sessions', async () => {
  const [idle, active] = [await server.addSupplier(), await server.addSupplier()];
  const [oldCode, liveCode] = [await mailedCode(idle), await mailedCode(active)];
  await server.db.$client.query(
    `update password_codes set expires_at = expires_at - interval '61 minutes' where account_id = $1`,
    [idle.accountId],
  );
  await expireSessions(server.db, idle.accountId);
  expect(await setPassword(idle, oldCode)).toMatchObject(wrongCode);

  await runJob(server, 'removeExpired');
  expect(await rowsOf('password_codes', idle)).toEqual([]);
  expect(await rowsOf('sessions', idle)).toEqual([]);
  expect((await active.get('/sync')).status).toBe(200);
  expect((await setPassword(active, liveCode)).status).toBe(204);
});

import { randomUUID } from 'node:crypto';
import { loginReplySchema } from '@stockbed/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createAccount,
  disableAccount,
  enableAccount,
} from '../../../server/src/accounts/provisioning';
import { createClient } from '../../support/client';
import { startTestServer, type TestServer } from '../../support/server';
import { expireAccessTokens, expireSessions } from '../../support/sessions';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const login = ({ email, password }) => server.anonymous.post('/auth/login', { email, password });
const staffLogin = ({ email, password }) =>
  server.anonymous.post('/auth/staff-login', { email, password });
const refresh = ({ refreshToken }) => server.anonymous.post('/auth/refresh', { refreshToken });
const logout = ({ refreshToken }) => server.anonymous.post('/auth/logout', { refreshToken });
const syncStatus = async ({ accessToken }) =>
  (await createClient(server, accessToken).get('/sync')).status;

const noAccess = {
  status: 403,
  body: { error: { code: 'no_supplier_access', message: 'This account has no supplier access.' } },
};
const refusal = (status, code) => ({ status, body: { error: { code } } });

describe('signing in', () => {
  test('gives tokens and the nursery, whatever the case and spacing of the email', async () => {
    const { email, password, supplierId } = await server.addSupplier({ nursery: 'Fern Hill' });
    const { body } = await login({ email: ` ${email.toUpperCase()} `, password });
    expect(loginReplySchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      supplier: { id: supplierId, role: 'supplier' },
      account: { email },
      organization: { name: 'Fern Hill' },
    });
    expect(await syncStatus(body)).toBe(200);
  });

  test('tells an unknown email and staff that they have no supplier access', async () => {
    expect(await login({ email: 'nobody@example.test', password: 'x' })).toMatchObject(noAccess);
    expect(await login(await server.addAdmin())).toMatchObject(noAccess);
    expect(await login(await server.addBuyer())).toMatchObject(noAccess);
  });

  test('refuses a wrong password, and any password before an invitation is accepted', async () => {
    const grower = await server.addSupplier();
    const email = `${randomUUID()}@example.test`;
    await createAccount(server.db, { email, name: 'Ben', role: 'supplier', join: grower.email });
    const wrong = refusal(401, 'wrong_password');
    expect(await login({ ...grower, password: 'not the one' })).toMatchObject(wrong);
    expect(await login({ ...grower, email })).toMatchObject(wrong);
  });

  test('takes an accented password however the keyboard encodes it', async () => {
    const email = `${randomUUID()}@example.test`;
    await createAccount(server.db, {
      email,
      name: 'Iris',
      role: 'admin',
      password: 'ca\u00f1averal',
    });
    expect((await staffLogin({ email, password: 'can\u0303averal' })).status).toBe(200);
  });

  test('at the staff door admits administrators and buyers, and no supplier', async () => {
    const admin = await server.addAdmin();
    expect((await staffLogin(admin)).body.account.role).toBe('admin');
    expect((await staffLogin(await server.addBuyer())).body.account.role).toBe('buyer');
    expect((await staffLogin({ ...admin, password: 'not the one' })).status).toBe(401);
    expect(await staffLogin(await server.addSupplier())).toMatchObject(refusal(403, 'forbidden'));
  });

  test('stores the password as Argon2id and no token as it is', async () => {
    const credentials = { email: `${randomUUID()}@example.test`, password: randomUUID() };
    const { id } = await createAccount(server.db, { ...credentials, name: 'Tom', role: 'buyer' });
    const { body } = await staffLogin(credentials);
    const { rows } = await server.db.$client.query(
      `select * from accounts join sessions on account_id = accounts.id
       join session_tokens on session_id = sessions.id where account_id = $1`,
      [id],
    );
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
    for (const secret of [credentials.password, body.accessToken, body.refreshToken]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });
});

describe('refreshing', () => {
  test('replaces an expired access token', async () => {
    const grower = await server.addSupplier();
    await expireAccessTokens(server.db, grower.accountId);
    expect(await syncStatus(grower)).toBe(401);
    expect(await syncStatus((await refresh(grower)).body)).toBe(200);
  });

  test('keeps the old token working until its successor is first used', async () => {
    const grower = await server.addSupplier();
    const { body: lost } = await refresh(grower);
    const { body: received } = await refresh(grower);
    expect((await refresh(received)).status).toBe(200);
    expect(await refresh(grower)).toMatchObject(refusal(401, 'unauthorized'));
    expect((await refresh(lost)).status).toBe(401);
    expect(await syncStatus(lost)).toBe(401);
  });

  test('is not undone by copies of the request that arrive late', async () => {
    const grower = await server.addSupplier();
    const { body: received } = await refresh(grower);
    const copies = await Promise.all([refresh(grower), refresh(grower), refresh(grower)]);
    expect(copies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await syncStatus(received)).toBe(200);
    expect((await refresh(received)).status).toBe(200);
  });

  test('refuses an expired session, and either token in the place of the other', async () => {
    const grower = await server.addSupplier();
    expect((await refresh({ refreshToken: grower.accessToken })).status).toBe(401);
    expect(await syncStatus({ accessToken: grower.refreshToken })).toBe(401);
    await expireSessions(server.db, grower.accountId);
    expect((await refresh(grower)).status).toBe(401);
  });
});

test("signing out ends that session and leaves the account's other phone signed in", async () => {
  const grower = await server.addSupplier();
  const { body: otherPhone } = await login(grower);
  const { body: successor } = await refresh(grower);
  expect((await logout(grower)).status).toBe(204);
  expect((await logout(grower)).status).toBe(204);
  expect(await syncStatus(grower)).toBe(401);
  expect((await refresh(successor)).status).toBe(401);
  expect(await syncStatus(otherPhone)).toBe(200);
});

test('disabling ends the sessions for good, and enabling allows new ones', async () => {
  const grower = await server.addSupplier();
  await disableAccount(server.db, grower.email);
  expect(await login(grower)).toMatchObject(noAccess);
  await enableAccount(server.db, grower.email);
  expect(await syncStatus(grower)).toBe(401);
  expect((await refresh(grower)).status).toBe(401);
  expect((await login(grower)).status).toBe(200);
});

test('preferences change one at a time, and nothing else of the account does', async () => {
  const grower = await server.addSupplier();
  await grower.patch('/account', { language: 'es' });
  const { body } = await grower.patch('/account', { emailDigest: false });
  expect(body).toMatchObject({ id: grower.accountId, language: 'es', emailDigest: false });
  expect((await grower.patch('/account', { role: 'admin' })).status).toBe(400);
  expect((await grower.patch('/account', {})).body).toEqual(body);
});

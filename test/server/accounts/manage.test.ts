import { randomUUID } from 'node:crypto';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createAccount } from '../../../server/src/accounts/provisioning';
import { suppliers } from '../../../server/src/suppliers/tables';
import { createTestDatabase } from '../../support/database';
import { takeMail } from '../../support/inbox';
import { startTestServer, type TestServer } from '../../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const manage = (line, { input = '', ...env } = {}) =>
  execa(process.execPath, ['--import', 'tsx', 'server/src/manage.ts', ...line.split(' ')], {
    env: { DATABASE_URL: server.databaseUrl, MEDIA_DIR: server.mediaDir, ...env },
    input,
    reject: false,
  });

const newEmail = () => `${randomUUID()}@example.test`;
const login = (credentials) => server.anonymous.post('/auth/login', credentials);

test('a nursery is created with a password, and a colleague joins it by invitation', async () => {
  const [email, colleague, password] = [newEmail(), newEmail(), ` ${randomUUID()} `];
  await manage(
    `account create --email ${email} --name Ana --role supplier --nursery Fernhill --currency eur --password-stdin`,
    { input: `${password}\r\n` },
  );
  expect((await login({ email, password })).body).toMatchObject({
    supplier: { name: 'Fernhill', currency: 'EUR' },
    organization: { name: 'Fernhill' },
  });

  await manage(`account create --email ${colleague} --name Ben --role supplier --join ${email}`);
  expect((await takeMail(server.mails, { email: colleague })).code).toHaveLength(8);
  const lines = (await manage('account list')).stdout.split('\n');
  expect(lines).toContain(`${email}\tsupplier\tactive\tAna\tFernhill`);
  expect(lines).toContain(`${colleague}\tsupplier\tinvited\tBen\tFernhill`);
});

test('a disabled account cannot sign in or be invited until it is enabled', async () => {
  const grower = await server.addSupplier();
  await manage(`account disable --email ${grower.email.toUpperCase()}`);
  expect((await login(grower)).status).toBe(403);
  expect(await manage(`account invite --email ${grower.email}`)).toMatchObject({
    exitCode: 1,
    stderr: `error: ${grower.email} is disabled. Enable it first.`,
  });
  await manage(`account enable --email ${grower.email}`);
  expect((await login(grower)).status).toBe(200);
});

test('a new database is migrated on first use, and has no account', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  expect(await manage('account list', { DATABASE_URL: url })).toMatchObject({
    exitCode: 0,
    stdout: '',
  });
});

test('after-restore needs the media folder, and then starts a new epoch', async () => {
  const grower = await server.addSupplier();
  const { epoch } = (await grower.get('/sync')).body;
  expect((await manage('after-restore', { MEDIA_DIR: '' })).stderr).toContain(
    'error: MEDIA_DIR is not set.',
  );
  expect((await manage('after-restore')).exitCode).toBe(0);
  expect((await grower.get('/sync')).body.epoch).not.toBe(epoch);
});

test.each([
  [{}, 'nursery: Name a new nursery, or a colleague to join.'],
  [{ nursery: 'Oak' }, 'currency: A new nursery needs a currency, such as USD.'],
  [{ nursery: 'Oak', currency: 'dollars' }, 'currency: Give an ISO currency code, such as USD.'],
  [
    { nursery: 'Oak', join: 'a@example.test' },
    'join: Either join a colleague or describe a new nursery.',
  ],
  [{ join: 'a@example.test' }, 'There is no account for a@example.test.'],
  [{ role: 'buyer', nursery: 'Oak' }, 'role: Only a supplier belongs to a nursery.'],
  [{ role: 'admin', password: '' }, 'password: This is required.'],
  [{ role: 'admin', email: 'iris' }, 'email: This value is not valid.'],
])('creating an account with %j says "%s"', async (details, message) => {
  const account = { email: newEmail(), name: 'Ana', role: 'supplier', ...details };
  await expect(createAccount(server.db, account)).rejects.toMatchObject({ message });
});

test('an email that is taken is refused, and leaves no nursery behind', async () => {
  const { email } = await server.addBuyer();
  const nurseries = await server.db.$count(suppliers);
  const account = { email, name: 'Ana', role: 'supplier', nursery: 'Oak', currency: 'USD' };
  await expect(createAccount(server.db, account)).rejects.toThrow('There is already an account');
  expect(await server.db.$count(suppliers)).toBe(nurseries);
});

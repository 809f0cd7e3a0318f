import { ROLES } from '@stockbed/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { disableAccount } from '../../server/src/accounts/provisioning';
import { PATHS } from '../../server/src/desk/links';
import { createClient, type Client } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let routes: { name: string; access: string }[];

beforeAll(async () => {
  server = await startTestServer();
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      access: operation['x-access'],
    })),
  );
});
afterAll(() => server.close());

const addAccount = (role: string) =>
  ({ supplier: server.addSupplier, admin: server.addAdmin, buyer: server.addBuyer })[role]();

const routesFor = (access: string) =>
  routes.filter((route) => route.access === access).map(({ name }) => name);

async function expectRefused(client: Client, role: string, status: number) {
  expect(routesFor(role)).not.toEqual([]);
  for (const name of routesFor(role)) {
    const [method, path] = name.replace(/:\w+/g, crypto.randomUUID()).split(' ');
    const reply = await client.send(method, path, method === 'GET' ? undefined : {});
    expect(reply.status, name).toBe(status);
  }
}

test('only signing in, photos and health are open to all', () => {
  expect(routesFor('public').sort()).toEqual([
    'GET /health',
    'GET /media/:key',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/password',
    'POST /auth/password-code',
    'POST /auth/refresh',
    'POST /auth/staff-login',
  ]);
});

test("no route escapes the table, but for the table itself and the desk's pages", () => {
  const isDeskPage = (path: string) =>
    Object.values<string>(PATHS).includes(/^\/admin(\/[\w-]+)?/.exec(path)?.[0] ?? '');
  const unlisted = server.app.routes
    .filter(({ path }) => path !== '/*' && !isDeskPage(path))
    .map(({ method, path }) => `${method} ${path}`)
    .filter((name) => !routes.some((route) => route.name === name));
  expect(unlisted).toEqual(['GET /openapi.json']);
});

describe.each(ROLES)('every %s route', (role) => {
  test('refuses no token, a made-up one and a refresh token', async () => {
    const { refreshToken } = await addAccount(role);
    for (const token of [undefined, 'made-up', refreshToken]) {
      await expectRefused(createClient(server, token), role, 401);
    }
  });

  test('refuses an expired token', async () => {
    const account = await addAccount(role);
    await server.expireAccessTokens(account);
    await expectRefused(account, role, 401);
  });

  test('refuses a disabled account', async () => {
    const account = await addAccount(role);
    await disableAccount(server.db, account.email);
    await expectRefused(account, role, 401);
  });

  test.each(ROLES.filter((other) => other !== role))('refuses the %s role', async (other) => {
    await expectRefused(await addAccount(other), role, 403);
  });
});

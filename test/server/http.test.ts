import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('health answers without a token', async () => {
  await server.addSupplier();
  expect(await server.anonymous.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
  expect((await server.anonymous.get('/openapi.json')).body.paths['/health'].get['x-access']).toBe(
    'public',
  );
  expect((await server.anonymous.get('/nope')).body.error.code).toBe('not_found');
});

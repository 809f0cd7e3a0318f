import { request } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLog } from '../../server/src/log';
import { listingOp } from '../support/ops';
import { startTestServer, type TestServer } from '../support/server';
import { addListing } from '../support/stock';

let server: TestServer;
const logLines: string[] = [];
beforeAll(async () => {
  server = await startTestServer({
    log: createLog('info', { write: (line) => logLines.push(line) }),
  });
});
afterAll(() => server.close());

async function postOutbox(body: BodyInit, type = 'application/json') {
  const { accessToken } = await server.addSupplier();
  const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': type };
  const reply = await server.app.request('/outbox', { method: 'POST', headers, body });
  return { status: reply.status, ...(await reply.json()).error };
}

test('health answers in JSON without a token, to HEAD too', async () => {
  expect((await server.anonymous.get('/health')).body).toEqual({ status: 'ok' });
  const { headers } = await fetch(`${server.url}/health`, { method: 'HEAD' });
  expect(headers.get('Content-Type')).toContain('application/json');
});

test('the OpenAPI document gives each route its role, input and replies', async () => {
  const { paths, components } = (await server.anonymous.get('/openapi.json')).body;
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.filter((operation) => !operation['x-access'])).toEqual([]);
  expect(paths['/outbox'].post).toMatchObject({
    'x-access': 'supplier',
    security: [{ bearer: [] }],
    requestBody: { required: true },
  });
  expect(Object.keys(paths['/outbox'].post.responses)).toEqual(['200', '409', '422', '4XX']);
  expect(components.schemas.Listing.properties).toHaveProperty('unitPrice');
});

test('an unknown route is an error of the usual shape', async () => {
  expect(await server.anonymous.get('/nowhere')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});

test.each([
  ['broken JSON', '{"ops": [', 400, 'malformed'],
  ['no body', '', 400, 'malformed'],
  ['the wrong shape', '[]', 400, 'invalid'],
  ['deep nesting', '['.repeat(100_000), 400, 'malformed'],
  ['a flood of values', `{"ops":[${'0,'.repeat(200_000)}0]}`, 413, 'too_large'],
  ['too many bytes', ' '.repeat(8 * 1024 * 1024 + 1), 413, 'too_large'],
])('a request with %s is refused', async (_name, body, status, code) => {
  expect(await postOutbox(body)).toMatchObject({ status, code });
});

test('a body of another type is refused', async () => {
  expect(await postOutbox('ops', 'text/plain')).toMatchObject({
    status: 415,
    code: 'unsupported_media',
    message: expect.stringContaining('application/json'),
  });
});

test('a refusal names its fields, but only the first twenty', async () => {
  const { fields } = await postOutbox(JSON.stringify({ ops: Array(500).fill({}) }));
  expect(fields['ops.0.id']).toBe('This is required.');
  expect(Object.keys(fields)).toHaveLength(20);
});

test('brackets and escaped quotes inside text do not count as nesting', async () => {
  const op = listingOp.create({ commonName: 'Yew \\', notes: `"${'[{'.repeat(100)}` });
  expect((await postOutbox(JSON.stringify({ ops: [op] }))).status).toBe(200);
});

test('a phone that loses its signal in mid-request is not logged as a fault', async () => {
  const { accessToken } = await server.addSupplier();
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'Content-Type': 'application/json',
    'Content-Length': 500,
  };
  logLines.length = 0;
  const call = request(`${server.url}/outbox`, { method: 'POST', headers }).on('error', () => {});
  call.write('{"ops": [', () => call.destroy());
  await expect.poll(() => logLines.join(''), { timeout: 60_000 }).toContain('"route":"/outbox"');
  expect(logLines.join('')).toContain('"status":400');
});

test('a large reply is compressed, and no reply is cached', async () => {
  const supplier = await server.addSupplier();
  await addListing(supplier);
  const { headers } = await supplier.get('/sync');
  expect(headers.get('Content-Encoding')).toBe('gzip');
  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('the log names routes, and holds no token, password, photo key or query', async () => {
  const supplier = await server.addSupplier();
  const { email, password, accessToken } = supplier;
  const [{ key }] = (await addListing(supplier)).photos;
  await server.anonymous.post('/auth/login', { email, password });
  await server.anonymous.get(`/media/${key}`);
  await supplier.get('/sync?since=private-words');

  const text = logLines.join('');
  expect(text).toContain('"route":"/outbox","status":200');
  for (const secret of [password, accessToken, key, 'private-words']) {
    expect(text).not.toContain(secret);
  }
});

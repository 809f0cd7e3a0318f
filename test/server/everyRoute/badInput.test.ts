import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { encodeCursor } from '../../../server/src/http/paging';
import { createLog } from '../../../server/src/log';
import { startTestServer } from '../../support/server';
import { addScene, CALLS, DESK_CALLS, perform } from './calls';

const ALL_CALLS = { ...CALLS, ...DESK_CALLS };

const NUL = 'maple\0tree';
/** No field of a JSON body takes these. */
const NEVER_VALID = [NUL, 'maple\ud800tree', 2 ** 31, -1e308, 'x'.repeat(2_000), { $gt: [] }];
const SOMETIMES_VALID = [null, '0000-01-01', 'constructor', encodeCursor([NUL, NUL])];

const logLines = [];
let server;
beforeAll(async () => {
  const log = createLog('trace', { write: (line) => logLines.push(line) });
  server = await startTestServer({ log, settings: { trustedProxies: 1 } });
});
afterAll(() => server.close());

function pathsIn(value) {
  if (typeof value !== 'object' || value instanceof File) return [[]];
  return Object.entries(value).flatMap(([key, inner]) =>
    pathsIn(inner).map((path) => [key, ...path]),
  );
}

function withValue(whole, [key, ...rest], value) {
  const part = rest.length > 0 ? withValue(whole[key], rest, value) : value;
  return Array.isArray(whole) ? whole.with(Number(key), part) : { ...whole, [key]: part };
}

test('the table of calls has every route of the server', () => {
  const routes = server.app.routes
    .filter(({ method, path }) => method !== 'ALL' && !path.startsWith('/admin/assets/'))
    .map(({ method, path }) => `${method} ${path}`);
  expect(Object.keys(ALL_CALLS).sort()).toEqual([...new Set(routes)].sort());
});

describe.each(Object.entries(ALL_CALLS))('%s', (route, makeCall) => {
  let scene;
  beforeAll(async () => void (scene = await addScene(server)));

  test('takes its valid call, and logs no secret of it', async () => {
    const call = await makeCall(scene);
    expect((await perform(server, route, call)).status).toBeLessThan(400);

    const { email, password, code, token, key, accessToken, refreshToken } = {
      ...call.as,
      ...call.json,
      ...call.form,
      ...call.params,
    };
    const secrets = [email, password, code, token, key, accessToken, refreshToken];
    const logged = logLines.splice(0).join('');
    expect(logged).toContain('"msg":"Request"');
    expect(secrets.filter((secret) => secret && logged.includes(secret))).toEqual([]);
  });

  test('never fails on a bad value, and refuses those that cannot be stored', async () => {
    const { as, ...fields } = await makeCall(scene);
    const faults = [];
    for (const path of pathsIn(fields)) {
      const tryValue = async (value) => {
        const { status } = await perform(
          server,
          route,
          withValue(await makeCall(scene), path, value),
        );
        const mustRefuse =
          path[0] === 'json' ? NEVER_VALID.includes(value) : value === NUL && route in CALLS;
        if (status >= 500 || (mustRefuse && status < 400)) {
          faults.push(`${status} for ${path.join('.')} = ${JSON.stringify(value).slice(0, 30)}`);
        }
      };
      await Promise.all([...NEVER_VALID, ...SOMETIMES_VALID].map(tryValue));
    }
    expect(faults).toEqual([]);
  });

  if (route.startsWith('GET') || route in DESK_CALLS) return;

  test.each([
    ['cut-off JSON', 'application/json', '{"a": ['],
    ['bytes that are not UTF-8', 'application/json', new Uint8Array([0x7b, 0xff, 0xfe, 0x7d])],
    ['a cut-off form', 'multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-'],
    ['a form with no boundary', 'multipart/form-data', 'file'],
    ['nothing', 'application/json', ''],
  ])('refuses a body of %s', async (_, type, content) => {
    const body = new Blob([content], { type });
    const { status } = await perform(server, route, { ...(await makeCall(scene)), body });
    expect([400, 415]).toContain(status);
  });
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { disableAccount } from '../../../server/src/accounts/provisioning';
import { startTestServer } from '../../support/server';
import { expireAccessTokens } from '../../support/sessions';
import { addScene, CALLS, DESK_CALLS, perform } from './calls';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const callsIn = (scene, table) =>
  Promise.all(
    Object.entries(table).map(async ([route, make]) => ({ route, ...(await make(scene)) })),
  );

test("a rival in the same organization who repeats a grower's every call sees and changes nothing", async () => {
  const scene = await addScene(server);
  const calls = (await callsIn(scene, CALLS)).filter(({ as }) => as === scene.grower);
  const { body: before } = await scene.grower.get('/sync');
  const rival = await server.addSupplier({ orgId: before.supplier.orgId });

  const refused = {};
  for (const call of calls) {
    const { status, text } = await perform(server, call.route, { ...call, as: rival });
    expect(text, call.route).not.toContain(scene.secretName);
    if (status >= 400) refused[call.route] = status;
  }
  expect(refused).toMatchObject({
    'POST /outbox': 422,
    'GET /listings/:id/history': 404,
    'GET /exports/availability': 404,
    'GET /exports/inventory': 404,
    'POST /exports/labels': 404,
  });
  expect((await scene.grower.get('/sync')).body).toEqual(before);
});

test('every page of the desk sends all but a signed-in administrator to sign in', async () => {
  const scene = await addScene(server);
  const [expired, disabled] = [await server.addAdmin(), await server.addAdmin()];
  await expireAccessTokens(server.db, expired.accountId);
  await disableAccount(server.db, disabled.email);

  const calls = (await callsIn(scene, DESK_CALLS)).filter(({ as }) => as);
  expect(calls).not.toEqual([]);
  for (const call of calls) {
    for (const as of [undefined, scene.grower, scene.buyer, expired, disabled]) {
      const { location } = await perform(server, call.route, { ...call, as });
      expect(location, call.route).toMatch(/^\/admin\/sign-in\?next=/);
    }
  }
});

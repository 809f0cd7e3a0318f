import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { RefusedError } from '../../app/src/services';
import { serverInMemory, wholeStock } from '../support/phone/nursery';
import { startTestServer } from '../support/server';
import { GROWER_STEPS } from './growerSteps';
import * as guarantees from './guarantees';
import { createWorld } from './world';
import { deliverDelayed, FATES, WORLD_STEPS } from './worldSteps';

const SCHEDULES = Number(process.env.SCHEDULES ?? 100);
const SEED = Number(process.env.SEED ?? 1);

const anyOf = (table) => fc.noBias(fc.constantFrom(...Object.keys(table)));

const schedule = fc.array(
  fc.record({
    name: fc.oneof(
      { weight: 4, arbitrary: anyOf(GROWER_STEPS) },
      { weight: 2, arbitrary: anyOf(WORLD_STEPS) },
      { weight: 2, arbitrary: fc.constant('sync') },
    ),
    user: fc.nat(2),
    which: fc.nat(59),
    how: fc.nat(119),
    fates: fc.array(anyOf(FATES), { maxLength: 3 }),
  }),
  { maxLength: 100, size: 'max' },
);

async function asGrower(user, step) {
  vi.setSystemTime(Date.now() + user.clockSkewMs);
  try {
    await GROWER_STEPS[step.name](user, step);
  } catch (error) {
    if (!(error instanceof RefusedError || user.phone.isDead())) throw error;
  } finally {
    vi.useRealTimers();
  }
}

/** Opens the app again if it was killed, and signs in again if it asks. */
async function pickUp(user) {
  if (user.phone.isDead()) await user.phone.restart();
  if (user.syncing || user.phone.app.session.state.getState().profile) return;
  await user
    .signIn()
    .catch((error) => (user.phone.isDead() ? pickUp(user) : Promise.reject(error)));
}

async function heal(world) {
  await deliverDelayed(world);
  for (const user of world.users) await user.phone.restart();
  // One round finds ended sessions, one sends, and one brings each phone what the others sent.
  for (let round = 0; round < 3; round += 1) {
    for (const user of world.users) {
      await pickUp(user);
      const allSent = await user.phone.app.sync.syncNow();
      if (round > 0) expect(allSent).toBe(true);
    }
  }
}

async function play(server, steps) {
  const world = await createWorld(server);
  try {
    for (const step of steps) {
      const user = world.users[step.user];
      await pickUp(user);
      if (step.name in GROWER_STEPS) await asGrower(user, step);
      else await WORLD_STEPS[step.name](world, user, step);
    }
    await heal(world);
    const stock = await wholeStock(world.supplier);
    for (const guarantee of Object.values(guarantees)) await guarantee(world, stock);
  } finally {
    for (const { phone } of world.users) phone.close();
  }
}

const simulate = (serverFor, numRuns: number) =>
  fc.assert(
    fc.asyncProperty(schedule, (steps) => play(serverFor(), steps)),
    { seed: SEED, numRuns, endOnFailure: !process.env.SHRINK },
  );

test('the guarantees hold on the in-memory server', { timeout: 0 }, () =>
  simulate(serverInMemory, SCHEDULES),
);

test('the guarantees hold on PostgreSQL', { timeout: 0 }, async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await simulate(() => server, Math.ceil(SCHEDULES / 10));
});

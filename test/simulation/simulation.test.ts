import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { RefusedError } from '../../app/src/services';
import { serverInMemory, wholeStock } from '../support/phone/nursery';
import { startTestServer } from '../support/server';
import { GROWER_STEPS } from './growerSteps';
import * as guarantees from './guarantees';
import { LONE_STEPS, playAlone } from './lonePhone';
import { createWorld } from './world';
import { FATES, heal, pickUp, WORLD_STEPS } from './worldSteps';

const SCHEDULES = Number(process.env.SCHEDULES ?? 100);
const SEED = Number(process.env.SEED ?? 1);

const CALLS_IN_A_SAVE = 10;

const anyOf = (table) => fc.noBias(fc.constantFrom(...Object.keys(table)));

const scheduleOf = (name, maxLength: number) =>
  fc.array(
    fc.record({
      name,
      user: fc.nat(2),
      which: fc.nat(59),
      how: fc.nat(119),
      fates: fc.array(anyOf(FATES), { maxLength: 3 }),
      killedAfter: fc.oneof(
        { weight: 7, arbitrary: fc.constant(null) },
        { weight: 1, arbitrary: fc.noBias(fc.nat(CALLS_IN_A_SAVE)) },
      ),
    }),
    { maxLength, size: 'max' },
  );

const anyStep = fc.oneof(
  { weight: 4, arbitrary: anyOf(GROWER_STEPS) },
  { weight: 2, arbitrary: anyOf(WORLD_STEPS) },
  { weight: 2, arbitrary: fc.constant('sync') },
);

/** Checked at once, since a later sync of the same record would hide it. */
function expectNoHalfStoredSave({ database }) {
  const torn = `select id from records
    where (sync_state != 'synced') != (id in (select entity_id from outbox))`;
  expect(database.all(torn), 'records that disagree with the outbox').toEqual([]);
}

async function asGrower(user, step) {
  if (step.killedAfter !== null) user.phone.killAfter(step.killedAfter);
  vi.setSystemTime(Date.now() + user.clockSkewMs);
  try {
    await GROWER_STEPS[step.name](user, step);
  } catch (error) {
    if (!(error instanceof RefusedError || user.phone.isDead())) throw error;
  } finally {
    vi.useRealTimers();
  }
}

async function play(server, steps) {
  const world = await createWorld(server);
  try {
    for (const step of steps) {
      const user = world.users[step.user];
      const wasKilled = user.phone.isDead();
      await pickUp(user);
      if (wasKilled) expectNoHalfStoredSave(user.phone);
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

const check = (schedule, playOne, numRuns: number) =>
  fc.assert(fc.asyncProperty(schedule, playOne), {
    seed: SEED,
    numRuns,
    endOnFailure: !process.env.SHRINK,
  });

const simulate = (serverFor, numRuns: number) =>
  check(scheduleOf(anyStep, 100), (steps) => play(serverFor(), steps), numRuns);

test("each of a lone phone's sales counts once, whatever is restored", { timeout: 0 }, () =>
  check(scheduleOf(anyOf(LONE_STEPS), 50), playAlone, Math.ceil(SCHEDULES / 10)),
);

test('the guarantees hold on the in-memory server', { timeout: 0 }, () =>
  simulate(serverInMemory, SCHEDULES),
);

test('the guarantees hold on PostgreSQL', { timeout: 0 }, async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await simulate(() => server, Math.ceil(SCHEDULES / 10));
});

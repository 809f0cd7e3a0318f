import { expect } from 'vitest';
import { healthy, loseReply, offline, page, type Fault } from '../support/phone/faults';
import { wholeStock } from '../support/phone/nursery';
import { pick } from './growerSteps';
import { backUp, decide } from './world';

const YEAR_MS = 365 * 24 * 3_600_000;

/** `stall` lets the schedule move on while the phone is still waiting. */
export const FATES: Record<string, (world, stall: () => void) => Fault> = {
  delivered: () => healthy,
  requestDropped: () => offline,
  replyDropped: () => loseReply,
  captivePortal: () => page(200),
  repeated: () => (request, deliver) => deliver(request.clone()).then(() => deliver(request)),
  requestDelayed: (world) => (request, deliver) => {
    world.delayed.push(() => deliver(new Request(request, { signal: null })));
    return offline();
  },
  replyDelayed: (world, stall) => async (request, deliver) => {
    const released = new Promise((release) => world.delayed.push(release));
    const reply = await deliver(request).finally(stall);
    await released;
    return reply;
  },
};

async function deliverDelayed(world) {
  for (const user of world.users) user.faults = [];
  for (const deliver of world.delayed.splice(0).reverse()) await deliver();
  for (const user of world.users) await user.syncing;
}

const listingsIn = async (world, status: string) =>
  (await wholeStock(world.supplier)).listings.filter((listing) => listing.status === status);

/** What the network, the system, the operator, the administrator and the buyer do. */
export const WORLD_STEPS = {
  sync: (world, user, { fates }) =>
    user.syncing === undefined &&
    new Promise<void>((moveOn) => {
      user.faults = fates.map((fate) => FATES[fate](world, moveOn));
      user.syncing = Promise.allSettled([user.phone.app.sync.syncNow()]).then(() => {
        [user.syncing, user.faults] = [undefined, []];
        moveOn();
      });
    }),
  deliverDelayed,
  killSoon: (_, { phone }, { how }) => phone.killAfter(how % 40),
  expireToken: ({ server }, user) => server.expireAccessTokens(user.account),
  endSession: ({ server }, user) => server.endSessions(user.account),
  /** Whoever picks the phone up next signs in, and sends what a colleague left unsent. */
  async signOut({ accounts }, user, { which }) {
    if (user.syncing) return;
    user.account = pick(accounts, which);
    await user.phone.app.session.signOut().catch((error) => {
      if (!user.phone.isDead()) throw error;
    });
  },
  async backUpOrRestore(world, _, { which, how }) {
    await deliverDelayed(world);
    if (how % 2) return backUp(world);
    // The later backups are of a history that no longer counts.
    world.backups.splice((which % world.backups.length) + 1);
    world.backups.at(-1)?.();
  },
  jumpClock: (_, user, { how }) => (user.clockSkewMs = ((how % 7) - 3) * YEAR_MS),

  async openAtDesk(world, _, { which }) {
    world.openAtDesk = pick(await listingsIn(world, 'pending'), which);
  },
  async decideAtDesk(world, user, step) {
    if (!world.openAtDesk) await WORLD_STEPS.openAtDesk(world, user, step);
    if (world.openAtDesk)
      await decide(world, world.openAtDesk, step.how % 3 ? 'approve' : 'reject');
    world.openAtDesk = undefined;
  },
  async placeRequest(world, _, { which, how }) {
    const listingId = pick(await listingsIn(world, 'approved'), which)?.id;
    const request = { listingId, projectName: 'Park', quantity: how + 1, neededBy: '2031-04-01' };
    if (listingId) await world.buyer.post('/marketplace/requests', request);
  },
  async closeRequest(world, _, { which }) {
    const request = pick((await wholeStock(world.supplier)).requests, which);
    if (request)
      await world.buyer.patch(`/marketplace/requests/${request.id}`, { status: 'closed' });
  },
};

/** Opens the app again if it was killed, and signs in again if it asks. */
export async function pickUp(user) {
  if (user.phone.isDead()) await user.phone.restart();
  if (user.syncing || user.phone.app.session.state.getState().profile) return;
  await user
    .signIn()
    .catch((error) => (user.phone.isDead() ? pickUp(user) : Promise.reject(error)));
}

export async function heal(world) {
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

import { healthy, loseReply, offline, page, type Fault } from '../support/phone/faults';
import { wholeStock } from '../support/phone/nursery';
import { pick } from './growerSteps';
import { decide } from './world';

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

export async function deliverDelayed(world) {
  for (const user of world.users) user.faults = [];
  for (const deliver of world.delayed.splice(0).reverse()) await deliver();
  for (const user of world.users) await user.syncing;
}

const listingsIn = async (world, status: string) =>
  (await wholeStock(world.supplier)).listings.filter((listing) => listing.status === status);

/** What the network, the system, the administrator and the buyer do. */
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
  expireToken: ({ server }, user) => server.expireAccessTokens(user),
  endSession: ({ server }, user) => server.endSessions(user),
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

import { expect } from 'vitest';
import { quickAdjust } from '../../app/src/services/field/quickAdjust';
import { serverInMemory, sold, wholeStock } from '../support/phone/nursery';
import { createWorld } from './world';
import { heal, WORLD_STEPS } from './worldSteps';

/** A grower who takes what each review suggests, and else their own side. */
async function applyReviews({ app }) {
  for (const review of await app.reviews.list()) {
    const sides = review.choices.map(({ field, suggested }) => [field, suggested ?? 'mine']);
    await app.reviews.apply(review, { sides: Object.fromEntries(sides) });
  }
}

const { sync, deliverDelayed, backUpOrRestore } = WORLD_STEPS;

export const LONE_STEPS = {
  sync,
  deliverDelayed,
  backUpOrRestore,
  applyReviews: (_, { phone }) => applyReviews(phone),
  /** One sale in four is made from a screen that has not been redrawn. */
  async sell(_, user, { how }) {
    const { app } = user.phone;
    if (user.left === 0) return;
    if (how % 4) user.onScreen = await app.listings.get(user.onScreen.id);
    await quickAdjust(app, user.onScreen, sold(user.onScreen.quantity - 1));
    user.left -= 1;
  },
};

/** With one phone and nothing but sales, the right quantity is known whatever else happens. */
export async function playAlone(steps) {
  const world = await createWorld(serverInMemory(), 1);
  const [{ id }] = world.seeded;
  const [user] = world.users;
  try {
    user.onScreen = await user.phone.app.listings.get(id);
    user.left = user.onScreen.quantity;
    for (const step of steps) await LONE_STEPS[step.name](world, user, step);
    await heal(world);
    await applyReviews(user.phone);
    await user.phone.app.sync.syncNow();

    const { listings } = await wholeStock(world.supplier);
    expect(listings.find((listing) => listing.id === id).quantity).toBe(user.left);
  } finally {
    user.phone.close();
  }
}

import { compareText } from '../compareText';
import type { Db } from '../database/database';
import { allowed } from '../outbox/enqueue';
import { entitiesInReview } from '../outbox/queue';
import { isListing } from '../outbox/view';
import { openWrite } from '../outbox/writeContext';
import type { Writer } from '../outbox/writer';
import { resolve, type Decision } from './resolve';
import { reviewOf, type Review } from './review';

/** Sites come first, because listings may need them. */
const sortKeyOf = ({ subject }: Review) => (isListing(subject) ? subject.commonName : '');

export function createReviews({ database, commit, newId }: Writer) {
  async function load(db: Db, ids: string[]) {
    const context = await openWrite(db, ids, newId);
    const wanted = new Set(ids);
    const reviews = context.entries.stored
      .filter((entry) => wanted.has(entry.id))
      .flatMap((entry) => reviewOf(entry, context.supplier) ?? [])
      .sort((a, b) => compareText(sortKeyOf(a), sortKeyOf(b)));
    return { context, reviews };
  }

  const applyEach = (isWanted: (review: Review) => boolean, decision: Decision) =>
    commit({}, async (db) => {
      const { context, reviews } = await load(db, await entitiesInReview(db));
      let applied = 0;
      for (const review of reviews.filter(isWanted)) {
        if ((await resolve(db, review, decision, context)).ok) applied += 1;
      }
      await context.entries.save();
      return applied;
    });

  return {
    list: () => database.read(async (db) => (await load(db, await entitiesInReview(db))).reviews),

    get: (entityId: string) =>
      database.read(async (db) => (await load(db, [entityId])).reviews[0] ?? null),

    /**
     * Gives the id of the record that it changed, which is a new one after "Save as new". Gives
     * null and changes nothing when the review has moved on since it was read: show it again.
     * Throws `RefusedError`, and keeps the draft, when the rules turn the decision down.
     */
    apply: (review: Review, decision: Decision = {}) =>
      commit({}, async (db) => {
        const { context, reviews } = await load(db, [review.entityId]);
        const [current] = reviews;
        if (current?.stamp !== review.stamp) return null;
        const id = allowed(await resolve(db, current, decision, context));
        await context.entries.save();
        return id;
      }),

    /** Applies every `straightforward` review that the rules allow, and says how many. */
    applyStraightforward: () => applyEach(({ straightforward }) => straightforward, {}),

    /** Takes one side of these counts, except any that has moved on since it was read. */
    settleCounts(shown: Review[], side: 'mine' | 'theirs') {
      const stamps = new Set(shown.map(({ stamp }) => stamp));
      const sides = { quantity: side, reserved: side };
      return applyEach(({ stamp }) => stamps.has(stamp), { sides });
    },

    discard: (review: Review) => commit({ replacesDraft: review }, async () => undefined),
  };
}

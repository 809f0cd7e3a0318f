import { BLANK_LISTING, isOffered, LISTING_FIELDS } from '@stockbed/domain';
import { expect } from 'vitest';
import { contentOf } from './world';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

export async function everyPhoneEqualsTheServer({ users }, stock) {
  for (const { app } of users.map(({ phone }) => phone)) {
    const reviews = await app.reviews.list();
    const onlyHere = reviews.filter((r) => r.intent === 'recreate').map((r) => r.entityId);
    const shared = (records) => byId(records.filter(({ id }) => !onlyHere.includes(id)));
    const shown = (records) =>
      byId(
        records.map((record) => ({
          ...record,
          syncState: reviews.some((r) => r.entityId === record.id) ? 'conflict' : 'synced',
        })),
      );
    expect(shared(await app.listings.find({}))).toEqual(shown(stock.listings));
    expect(shared(await app.sites.list())).toEqual(shown(stock.locations));
    expect(byId(await app.notifications.list(1_000))).toEqual(byId(stock.notifications));

    const requests = (await app.requests.open({})).map(({ listing, beyondStock, ...own }) => own);
    expect(byId(requests)).toEqual(byId(stock.requests.filter(({ status }) => status === 'open')));
  }
}

export async function everySavedEditIsAppliedOrInReview({ users, answers, undoneByRestore }) {
  for (const { outcomes } of answers.values()) expect([...outcomes]).toHaveLength(1);

  // A restore brings back what was deleted, and a colleague's phone what the restore lost.
  const broughtBack = undoneByRestore.filter(({ op }) => op !== 'update').map((op) => op.entityId);
  for (const { phone, settledOps } of users) {
    const inReview = (await phone.app.reviews.list()).map(({ entityId }) => entityId);
    const rows = phone.database.all('select * from saved_ops left join outbox using (id)');
    const ops = rows.map((row) => ({ ...row, ...JSON.parse(row.saved) }));
    const deleted = ops.filter(({ op }) => op === 'delete').map(({ entityId }) => entityId);
    const shown = [...(await phone.app.listings.find({})), ...(await phone.app.sites.list())];
    for (const [place, { id, entityId, held, saved }] of ops.entries()) {
      const applied = answers.get(id)?.outcomes.has('applied');
      const fates = [applied, held && inReview.includes(entityId), settledOps.includes(id)].filter(
        Boolean,
      );
      // What the user deleted, and the server no longer has either, leaves nothing to review.
      const wasGone = broughtBack.includes(entityId) || !shown.some((own) => own.id === entityId);
      const savedAgain = ops
        .slice(place + 1)
        .some((later) => later.entityId === entityId && later.op === 'create');
      const goneAsWished = deleted.includes(entityId) && (wasGone || savedAgain);
      const mayHaveNone = goneAsWished || undoneByRestore.some((op) => op.id === id);
      expect(fates.length, `the fates of ${saved}`).toBeOneOf(mayHaveNone ? [0, 1] : [1]);
    }
  }
}

/** Replaying the ops that were acknowledged, each once, gives the server's listing. */
export function noEditIsAppliedTwiceOrLost({ answers, decisions, seeded }, stock) {
  const applied = [...answers.values()].filter(({ outcomes }) => outcomes.has('applied'));
  const valuesOf = (listing) =>
    LISTING_FIELDS.map((name) =>
      name === 'photos' ? listing.photos.map((p) => p.key) : listing[name],
    );

  for (const listing of stock.listings) {
    const start = seeded.find(({ id }) => id === listing.id) ?? { ...BLANK_LISTING, version: 0 };
    const payloads = applied
      .map(({ op }) => op)
      .filter(({ entityId }) => entityId === listing.id)
      .sort((a, b) => a.baseVersion - b.baseVersion)
      .map(({ payload }) => payload);
    const reviews = decisions.filter(({ seen }) => seen.id === listing.id);
    expect(listing.version).toBe(start.version + payloads.length + reviews.length);
    expect(valuesOf(listing)).toEqual(valuesOf(Object.assign({}, start, ...payloads)));
  }
}

export function nothingReachedTheMarketplaceUnreviewed({ seenApproved, decisions }) {
  for (const listing of seenApproved) {
    const latest = decisions.findLast(
      ({ result }) => result.id === listing.id && result.version <= listing.version,
    );
    expect([latest?.result.status, contentOf(latest.seen)]).toEqual([
      'approved',
      contentOf(listing),
    ]);
  }
}

export function exactlyOneSiteIsPrimary(_, { locations }) {
  expect(locations.filter((site) => site.isPrimary)).toHaveLength(Math.min(locations.length, 1));
}

export async function noLiveListingLacksItsSiteOrPhotos({ supplier }, { listings, locations }) {
  const siteIds = locations.map(({ id }) => id);
  for (const { status, locationId, photos } of listings) {
    if (isOffered(status))
      expect([locationId, photos[0]]).toEqual([expect.anything(), expect.anything()]);
    if (status !== 'withdrawn' && locationId) expect(siteIds).toContain(locationId);
  }
  for (const key of new Set(listings.flatMap(({ photos }) => photos.map((photo) => photo.key)))) {
    expect((await supplier.get(`/media/${key}`)).status).toBe(200);
  }
}

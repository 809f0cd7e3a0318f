import { canAct, LISTING_ACTIONS } from '@stockbed/domain';
import { planBulkEdit } from '../../app/src/services/field/bulkEdit';
import {
  finishCount,
  keepLine,
  readCount,
  reviewCount,
  startCount,
} from '../../app/src/services/field/count';
import { lineOf } from '../../app/src/services/field/countLine';
import { countChanges } from '../../app/src/services/field/countPlan';
import { quickAdjust } from '../../app/src/services/field/quickAdjust';
import { ROUNDINGS } from '../../app/src/services/field/repricing';
import { applyImport, compareWithInventory } from '../../app/src/services/imports/importing';
import { NO_DECISIONS, planImport } from '../../app/src/services/imports/plan';
import { listingFields, siteFields } from '../support/ops';
import { sold } from '../support/phone/nursery';
import { uniqueJpeg } from './world';

export const pick = (items, n: number) => items[n % items.length];

const allListings = (app) => app.listings.find({}, { sort: 'name' });

/** A step on one listing or site, which does nothing on a phone that has none. */
const onOne =
  (list) =>
  (act) =>
  async (user, { which, how }) => {
    const subject = pick(await list(user.phone.app), which);
    if (subject) await act(user.phone.app, subject, how, user);
  };
const onListing = onOne(allListings);
const onSite = onOne((app) => app.sites.list());

/** Marks the draft's ops as dealt with if the user's decision went through. */
const deciding = (step) => async (user, choices) => {
  const { database } = user.phone;
  const dropped = () => database.all('select id from dropped_drafts').map(({ id }) => id);
  const before = dropped().length;
  await step(user, choices);
  user.settledOps.push(...dropped().slice(before));
};
const onReview = (act) => deciding(onOne((app) => app.reviews.list())(act));

const someSiteId = async (app, n: number) => pick(await app.sites.list(), n)?.id ?? null;

const BULK_EDITS = [
  { kind: 'delete' },
  { kind: 'reprice', change: { by: 'percent', hundredths: 500, rounding: ROUNDINGS[0] } },
  ...LISTING_ACTIONS.map((action) => ({ kind: 'edit', edit: { action } })),
];

async function editAll(app, bulk) {
  const { changed } = await planBulkEdit(app, await app.listings.ids({}), bulk);
  await app.listings.write(changed.map(({ change }) => change));
}

/** All that a grower can do. `which` picks the subject and `how` varies the step. */
export const GROWER_STEPS = {
  async addListing({ phone }, { which, how }) {
    const fields = listingFields({
      commonName: `Plant ${which}`,
      locationId: await someSiteId(phone.app, which),
      photos: [await phone.takePhoto(uniqueJpeg())],
      action: how % 2 ? 'submit' : undefined,
    });
    await phone.app.listings.create(fields);
  },
  duplicate: onListing((app, { photos, locationId }, how) =>
    app.listings.create(listingFields({ commonName: `Copy ${how}`, photos, locationId })),
  ),
  sell: onListing(async (app, seen, _, user) => {
    user.lastSale = await quickAdjust(app, seen, sold(seen.quantity - 1));
  }),
  async undo(user) {
    const { saved, back } = user.lastSale;
    user.lastSale = {};
    if (back) await user.phone.app.listings.update(saved, back);
  },
  reprice: onListing((app, seen, how) => app.listings.update(seen, { unitPrice: `${how + 1}` })),
  addPhoto: onListing(async (app, seen, _, { phone }) =>
    app.listings.update(seen, { photos: [await phone.takePhoto(uniqueJpeg()), ...seen.photos] }),
  ),
  changeStatus: onListing((app, seen) =>
    app.listings.update(seen, {
      action: LISTING_ACTIONS.find((name) => canAct(seen.status, name)),
    }),
  ),
  deleteListing: deciding(onListing((app, seen) => app.listings.delete(seen))),
  openEditor: onListing((_app, seen, _how, user) => (user.inEditor = seen)),
  async saveEditor({ phone, inEditor: seen }, { how }) {
    if (seen) await phone.app.listings.update(seen, { notes: `Note ${how}`, photos: seen.photos });
  },

  countLine: onListing(async (app, listing, how) => {
    if (!(await readCount(app))) await startCount(app, { siteId: listing.locationId });
    await keepLine(app, listing.id, lineOf(listing, how, how % 3));
  }),
  async saveCount({ phone: { app } }, { how }) {
    const { differences } = await reviewCount(app);
    const side = pick(['both', 'mine', 'theirs'], how);
    const answers = differences.map(({ question }) => [question?.key, side]);
    await finishCount(app, countChanges(differences, Object.fromEntries(answers)));
  },
  moveAll: onSite((app, { id }) => editAll(app, { kind: 'edit', edit: { locationId: id } })),
  editAll: ({ phone }, { how }) => editAll(phone.app, pick(BULK_EDITS, how)),
  async previewImport(user, { which, how }) {
    // A preview pulls first, which would wait for the reply that the network is holding.
    if (user.syncing) return;
    const { app } = user.phone;
    const rows = ['Holly', 'Yew'].map((commonName, line) => ({
      line,
      fields: { commonName, quantity: how },
      problems: [],
    }));
    const reading = {
      preview: { sheet: '', sheets: [], columns: [], skipped: [], rows },
      corrections: [],
      placement: { siteId: (await someSiteId(app, which)) ?? undefined, byName: {} },
    };
    const plan = planImport(await compareWithInventory(app, reading), NO_DECISIONS);
    user.inPreview = [reading, plan];
  },
  async applyImport(user) {
    const { phone, inPreview } = user;
    user.inPreview = undefined;
    if (inPreview) await applyImport(phone.app, ...inPreview);
  },

  addSite: ({ phone }, { which, how }) =>
    phone.app.sites.create(siteFields({ name: `Field ${which}`, isPrimary: how % 2 === 0 })),
  editSite: onSite((app, seen, how) =>
    app.sites.update(seen, how % 2 ? { isPrimary: true } : { city: `Town ${how}` }),
  ),
  deleteSite: deciding(onSite((app, seen) => app.sites.delete(seen))),

  applyReview: onReview((app, review, how) => {
    const side = pick(['mine', 'theirs'], how);
    const sides = review.choices.map(({ field, suggested }) => [field, suggested ?? side]);
    return app.reviews.apply(review, { sides: Object.fromEntries(sides) });
  }),
  applyAllReviews: onReview((app) => app.reviews.applyStraightforward()),
  discardReview: onReview((app, review) => app.reviews.discard(review)),
  readNotifications: ({ phone }) => phone.app.notifications.markRead(),
};

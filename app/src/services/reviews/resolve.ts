import { allow, refuseFields, type Ruling } from '@stockbed/domain';
import type { Db } from '../database/database';
import { stageListingChange } from '../inventory/listingChanges';
import { stageSiteChange } from '../inventory/siteWrites';
import type { Edit } from '../outbox/types';
import { isListing, pickFields, queuedOps } from '../outbox/view';
import type { WriteContext } from '../outbox/writeContext';
import type { ReviewField, Side } from './fieldChoices';
import { reviewOf, type Review } from './review';

export interface Decision {
  /** A field that is left out takes its suggested side. */
  sides?: Partial<Record<ReviewField, Side>>;
  /** Leaves out what the user had also asked for, such as submitting. */
  skipAction?: boolean;
}

function requestedAction({ action }: Review, { skipAction }: Decision): Edit {
  if (!action?.possible || skipAction) return {};
  return action.name === 'makePrimary' ? { isPrimary: true } : { action: action.name };
}

/** The edit that a decision amounts to. It is refused while a field has no side. */
export function chosenEdit(review: Review, decision: Decision): Ruling<Edit> {
  const edit = requestedAction(review, decision);
  for (const { field, suggested } of review.choices) {
    const side = decision.sides?.[field] ?? suggested;
    if (side === null) return refuseFields({ [field]: 'required' });
    if (side === 'theirs') continue;
    Object.assign(edit, pickFields(review.mine, [field]));
    if (field !== 'quantity') continue;

    if (side === 'both') edit.quantity = review.bothQuantity ?? edit.quantity;
    const keepsDifference = side === 'both' || (review.adjusted && review.bothQuantity === null);
    edit.quantityMode = keepsDifference ? 'adjust' : 'set';
    edit.stockReason = review.stockReason;
  }
  return allow(edit);
}

/** A listing cannot return to a site that the server lost unless the site returns first. */
async function bringBackSite(db: Db, { locationId }: Edit, context: WriteContext) {
  if (!locationId) return;
  const site = reviewOf(context.entries.get('location', locationId), context.supplier);
  if (site?.cause === 'restored' && site.intent === 'recreate')
    await resolve(db, site, {}, context);
}

/** Keeps the id where the server never had it, so that what refers to it still does. */
async function recreate(db: Db, review: Review, decision: Decision, context: WriteContext) {
  const entry = context.entries.get(review.entity, review.entityId);
  const idIsSpent = entry.deleted || entry.record !== null || entry.ops.length > 0;
  const id = idIsSpent ? context.newId() : entry.id;
  const fields = { ...review.mine };
  const withAction = () => ({ ...fields, ...requestedAction(review, decision) });
  if (review.entity === 'location') {
    return {
      id,
      ruling: await stageSiteChange(db, { kind: 'create', id, edit: withAction() }, context),
    };
  }

  await bringBackSite(db, fields, context);
  if (fields.locationId && !context.hasSite(fields.locationId)) fields.locationId = null;
  const asAsked = stageListingChange({ kind: 'create', id, edit: withAction() }, context);
  // Without its site or photo it cannot be submitted, but it can always be a draft.
  return {
    id,
    ruling: asAsked.ok
      ? asAsked
      : stageListingChange({ kind: 'create', id, edit: fields }, context),
  };
}

async function reapply(db: Db, review: Review, decision: Decision, context: WriteContext) {
  const edit = chosenEdit(review, decision);
  if (!edit.ok) return edit;
  await bringBackSite(db, edit.value, context);
  const { subject } = review;
  const change =
    review.intent === 'delete'
      ? ({ kind: 'delete' } as const)
      : ({ kind: 'update', edit: edit.value } as const);
  return isListing(subject)
    ? stageListingChange({ ...change, seen: subject }, context)
    : stageSiteChange(db, { ...change, seen: { ...subject, isPrimary: false } }, context);
}

/**
 * Turns a conflict draft into a fresh op on the server's record, and gives the id of the record
 * that it changes. When the rules refuse that, the draft stays as it was.
 */
export async function resolve(
  db: Db,
  review: Review,
  decision: Decision,
  context: WriteContext,
): Promise<Ruling<string>> {
  const entry = context.entries.get(review.entity, review.entityId);
  const withDraft = entry.ops;
  entry.ops = queuedOps(entry);
  const { id, ruling } =
    review.intent === 'recreate'
      ? await recreate(db, review, decision, context)
      : { id: entry.id, ruling: await reapply(db, review, decision, context) };
  if (ruling.ok) return allow(id);
  entry.ops = withDraft;
  return ruling;
}

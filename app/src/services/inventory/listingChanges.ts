import {
  allow,
  deleteListing,
  editListing,
  FIELD_LIMITS,
  listingEditSchema,
  problemsOf,
  refuseFields,
  unsavedListing,
  type Listing,
  type ListingEdit,
  type Ruling,
} from '@stockbed/domain';
import { baseFor, changesFrom, enqueue } from '../outbox/enqueue';
import type { Entry } from '../outbox/types';
import { isListing } from '../outbox/view';
import type { WriteContext } from '../outbox/writeContext';

/**
 * `seen` is the listing as it was when the user began, not as a later sync left it. `edit` may hold
 * every field: only those that differ from `seen` are sent.
 */
export type ListingChange =
  | { kind: 'create'; id: string; edit: ListingEdit }
  | { kind: 'update'; seen: Listing; edit: ListingEdit }
  | { kind: 'delete'; seen: Listing };

export const idOfChange = (change: ListingChange) =>
  change.kind === 'create' ? change.id : change.seen.id;

export const clampQuantity = (quantity: number) =>
  Math.min(Math.max(quantity, FIELD_LIMITS.quantity.min), FIELD_LIMITS.quantity.max);

/** Only what the user changed. An adjustment keeps its difference if the base has moved on. */
function trimEdit(entry: Entry, edit: ListingEdit, seen: Listing, base: Listing): ListingEdit {
  const { action, quantityMode = 'set', stockReason } = edit;
  const changes: ListingEdit = changesFrom(entry, seen, edit);
  if (action) changes.action = action;
  if (stockReason && Object.keys(changes).length > 0) changes.stockReason = stockReason;
  if (changes.quantity === undefined) return changes;

  const missed = (base.quantity ?? 0) - (seen.quantity ?? 0);
  if (quantityMode === 'adjust' && changes.quantity !== null) {
    changes.quantity = clampQuantity(changes.quantity + missed);
  }
  return { ...changes, quantityMode };
}

function startingPoint(entry: Entry, change: ListingChange, context: WriteContext) {
  if (change.kind === 'create') {
    const blank = unsavedListing(entry.id, context.supplier, context.now);
    return { seen: blank, base: blank, conflicts: entry.record !== null || entry.ops.length > 0 };
  }
  const { seen } = change;
  const current = baseFor(entry, seen, context);
  return { seen, base: current && isListing(current) ? current : seen, conflicts: !current };
}

/** Checks a change by the rules and queues it. Gives the listing that the user meant to make. */
export function stageListingChange(
  change: ListingChange,
  context: WriteContext,
): Ruling<Listing | null> {
  const entry = context.entries.get('listing', idOfChange(change));
  const { seen, base, conflicts } = startingPoint(entry, change, context);
  if (change.kind === 'delete') {
    const ruling = deleteListing(base);
    if (ruling.ok) enqueue(entry, { op: 'delete', edit: {}, base, conflicts }, context);
    return ruling;
  }

  const parsed = listingEditSchema.safeParse(change.edit);
  if (!parsed.success) return refuseFields(problemsOf(parsed.error));
  const edit = trimEdit(entry, parsed.data, seen, base);
  if (change.kind === 'update' && Object.keys(edit).length === 0) return allow(base);

  const ruling = editListing(base, edit, context);
  if (ruling.ok) enqueue(entry, { op: change.kind, edit, base, conflicts }, context);
  return ruling;
}

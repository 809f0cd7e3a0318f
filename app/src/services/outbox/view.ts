import {
  createSite,
  editSite,
  LISTING_FIELDS,
  previewEdit,
  SITE_FIELDS,
  unsavedListing,
  type Entity,
  type Listing,
  type Supplier,
} from '@stockbed/domain';
import type { Entry, FieldValues, Hold, LocalOp, StockRecord, SyncState } from './types';

export const FIELDS_OF: Record<Entity, readonly (keyof FieldValues)[]> = {
  listing: LISTING_FIELDS,
  location: SITE_FIELDS,
};

export const isListing = (record: StockRecord): record is Listing => 'status' in record;

export const pickFields = (
  values: FieldValues,
  fields: readonly (keyof FieldValues)[],
): FieldValues => Object.fromEntries(fields.map((field) => [field, values[field]]));

export const queuedOps = (entry: Entry) => entry.ops.filter((op) => !op.hold);

/** The earliest version from which nothing but this phone's acknowledged ops led to `version`. */
export const ownSince = ({ ownVersions }: Entry, version: number) =>
  ownVersions?.to === version ? ownVersions.from : version;

export const lostByServer = ({ hold }: LocalOp) => hold?.cause === 'restored' && hold.lostByServer;

/** The conflict draft, in the order of its making: what a restore loses is older than the rest. */
export const heldOps = (entry: Entry) => [
  ...entry.ops.filter(lostByServer).reverse(),
  ...entry.ops.filter((op) => op.hold && !lostByServer(op)),
];

/** Sends an op to review, and with it every later one, since they build on it. */
export function holdFrom(entry: Entry, opId: string, hold: Hold) {
  const first = entry.ops.findIndex((op) => op.id === opId && !op.hold);
  if (first < 0) return;
  entry.ops = entry.ops.map((op, index) => (index < first || op.hold ? op : { ...op, hold }));
}

export function layOver(before: StockRecord | null, op: LocalOp, supplier: Supplier) {
  const { entityId: id, edit, createdAt } = op;
  if (op.op === 'delete') return null;
  if (before) {
    return isListing(before)
      ? previewEdit(before, edit, createdAt)
      : editSite(before, edit, createdAt);
  }
  if (op.entity === 'listing') {
    return previewEdit(unsavedListing(id, supplier, createdAt), edit, createdAt);
  }
  const site = createSite({ id, supplierId: supplier.id }, edit, createdAt);
  return site.ok ? site.value : null;
}

/** What the server will hold once the queued ops apply. Null when it will hold nothing. */
export function expectedRecord(entry: Entry, supplier: Supplier): StockRecord | null {
  if (entry.deleted) return null;
  return queuedOps(entry).reduce((before, op) => {
    const after = layOver(before, op, supplier);
    return after && { ...after, version: op.baseVersion + 1 };
  }, entry.record);
}

/** The user's own version of a record that the server does not have. */
function orphanOf(entry: Entry, supplier: Supplier): StockRecord | null {
  return [...queuedOps(entry), ...heldOps(entry)]
    .filter((op) => op.op !== 'delete')
    .map((op) => ({ ...op, edit: { ...op.edit, action: undefined } }))
    .reduce((before, op) => layOver(before, op, supplier), entry.record);
}

/** What screens show of an entry. Under a conflict that is the server's side. */
export function viewOf(entry: Entry, supplier: Supplier): StockRecord | null {
  const last = heldOps(entry).at(-1) ?? entry.ops.at(-1);
  const hasWorkToShow = last !== undefined && last.op !== 'delete';
  return expectedRecord(entry, supplier) ?? (hasWorkToShow ? orphanOf(entry, supplier) : null);
}

export function syncStateOf({ ops }: Entry): SyncState {
  if (ops.some((op) => op.hold)) return 'conflict';
  return ops.length > 0 ? 'pending' : 'synced';
}

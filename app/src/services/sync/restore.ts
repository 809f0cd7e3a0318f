import {
  isOffered,
  withPrimary,
  type ListingAction,
  type ListingStatus,
  type Supplier,
} from '@stockbed/domain';
import { isNotNull, isNull } from 'drizzle-orm';
import type { Db } from '../database/database';
import { deletedSites, notifications, records, requests } from '../database/schema';
import { changesFrom } from '../outbox/enqueue';
import { loadEntries } from '../outbox/entries';
import type { Edit, Entry, LocalOp, StockRecord } from '../outbox/types';
import { FIELDS_OF, holdFrom, isListing, pickFields, queuedOps } from '../outbox/view';

export interface Restore {
  /** When the restored server began its new epoch. */
  at: string;
  newId(): string;
}

/** Only the supplier's record tells which site is primary, and the restored one will replace it. */
async function notePrimary(db: Db, supplier: Supplier) {
  const sites = await loadEntries(db, [], supplier);
  for (const site of sites.stored.filter(({ formerEpoch }) => !formerEpoch)) {
    site.record &&= withPrimary(site.record, supplier.primaryLocationId);
  }
  await sites.save();
}

/** Marks every record for comparison. They stay on screen while the server is pulled afresh. */
export async function beginRecovery(db: Db, formerEpoch: string, supplier: Supplier) {
  await notePrimary(db, supplier);
  await db
    .update(records)
    .set({ formerEpoch, ownVersions: null })
    .where(isNull(records.formerEpoch));
  for (const table of [deletedSites, requests, notifications]) await db.delete(table);
}

export async function uncomparedIds(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: records.id })
    .from(records)
    .where(isNotNull(records.formerEpoch));
  return rows.map(({ id }) => id);
}

function offer(entry: Entry, lost: Pick<LocalOp, 'op' | 'edit' | 'seen'>, restore: Restore) {
  const op: LocalOp = {
    ...lost,
    id: restore.newId(),
    entity: entry.entity,
    entityId: entry.id,
    baseVersion: 0,
    createdAt: entry.record?.updatedAt ?? restore.at,
    hold: { cause: 'restored', lostByServer: true },
  };
  entry.ops = [...entry.ops, op];
}

/** The supplier's step that leads from one status towards another. Reviews are not theirs to redo. */
function actionTowards(wanted: ListingStatus, from: ListingStatus): ListingAction | undefined {
  if (wanted === 'withdrawn') return from === 'approved' ? 'takeDown' : undefined;
  if (!isOffered(wanted) || isOffered(from)) return undefined;
  return from === 'withdrawn' ? 'relist' : 'submit';
}

function editTowards(entry: Entry, former: StockRecord, restored: StockRecord | null): Edit {
  const edit: Edit = changesFrom(entry, restored ?? {}, former);
  if (!isListing(former)) {
    const stillPrimary = restored && !isListing(restored) && restored.isPrimary;
    return former.isPrimary && !stillPrimary ? { ...edit, isPrimary: true } : edit;
  }
  const from = restored && isListing(restored) ? restored.status : 'draft';
  const action = actionTowards(former.status, from);
  return action ? { ...edit, action } : edit;
}

/**
 * The former record without the fields of unanswered ops. A pull may have brought an op's effect
 * before its answer, and the review must not count that twice.
 */
const beforeQueuedOps = (entry: Entry, former: StockRecord): StockRecord =>
  queuedOps(entry).reduceRight((record, { seen }) => ({ ...record, ...seen }), former);

/** Ops that the restored version rules out wait for review. Only the server can judge the rest. */
function holdUnapplied(entry: Entry, restoredVersion: number) {
  const [first] = queuedOps(entry);
  if (first && first.baseVersion >= restoredVersion) {
    holdFrom(entry, first.id, { cause: 'restored', lostByServer: false });
  }
}

/** Takes the restored server's record, and offers for review what the phone knew beyond it. */
export function compareWithRestored(entry: Entry, restored: StockRecord, restore: Restore) {
  const former = entry.record;
  const editedSince = restored.updatedAt >= restore.at;
  if (entry.deleted) {
    offer(entry, { op: 'delete', edit: {}, seen: {} }, restore);
  } else if (former) {
    const wasAhead = former.version > restored.version || former.updatedAt > restored.updatedAt;
    const edit = editTowards(entry, beforeQueuedOps(entry, former), restored);
    // Once someone has edited the restored record, nothing tells which value is the later one.
    const seen = editedSince ? {} : pickFields(restored, FIELDS_OF[entry.entity]);
    if ((wasAhead || editedSince) && Object.keys(edit).length > 0) {
      offer(entry, { op: 'update', edit, seen }, restore);
    }
  }
  holdUnapplied(entry, restored.version);
  Object.assign(entry, { record: restored, deleted: false, formerEpoch: null });
}

/** For a record that the restored server has never heard of. */
export function offerLostRecord(entry: Entry, restore: Restore) {
  const worthOffering = !entry.deleted || entry.ops.length > 0;
  if (entry.record && worthOffering) {
    const edit = editTowards(entry, beforeQueuedOps(entry, entry.record), null);
    offer(entry, { op: 'create', edit, seen: {} }, restore);
    holdUnapplied(entry, 0);
  }
  Object.assign(entry, { record: null, deleted: false, formerEpoch: null });
}

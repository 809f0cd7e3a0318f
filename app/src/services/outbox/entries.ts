import type { Entity, Supplier } from '@stockbed/domain';
import { eq, or, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { outbox, records } from '../database/schema';
import { isAmong, prepared, upsertAll } from '../database/statements';
import { getListingColumns } from './listingColumns';
import { localPhotosOf } from './localPhotos';
import type { Entry, LocalOp } from './types';
import { heldOps, isListing, queuedOps, syncStateOf, viewOf } from './view';

/** The entries that a transaction asked for, and every site. Change them in place, then `save`. */
export interface Entries {
  /** Gives an empty entry for an id that was asked for but is not stored. */
  get(entity: Entity, id: string): Entry;
  stored: Entry[];
  /** Ops are sent in the order of these calls, so that a listing never goes before its new site. */
  addOp(entry: Entry, op: LocalOp): void;
  save(): Promise<void>;
}

// A literal, since SQLite cannot match a parameter to the partial index on sites.
export const isSiteRow = sql`${records.entity} = 'location'`;

const selectEntries = prepared((db) => {
  const { id, entity, record, deleted, formerEpoch, ownVersions } = records;
  const ownOps = db
    .select({ list: sql`json_group_array(json(${outbox.op}) order by ${outbox.sequence})` })
    .from(outbox)
    .where(eq(outbox.entityId, id));
  const ops = sql`${ownOps}`.mapWith((list): LocalOp[] => JSON.parse(list)).as('ops');
  return db
    .select({ id, entity, record, deleted, formerEpoch, ownVersions, ops })
    .from(records)
    .where(or(isAmong(id, sql.placeholder('ids')), isSiteRow))
    .prepare();
});

function recordRow(entry: Entry, supplier: Supplier) {
  const view = viewOf(entry, supplier);
  return {
    id: entry.id,
    entity: entry.entity,
    record: entry.record,
    deleted: entry.deleted,
    formerEpoch: entry.formerEpoch,
    ownVersions: entry.ownVersions,
    edited: view === entry.record ? null : view,
    syncState: view && syncStateOf(entry),
    ...getListingColumns(view && isListing(view) ? view : null),
  };
}

const outboxRow = (op: LocalOp) => ({
  id: op.id,
  entityId: op.entityId,
  held: op.hold !== undefined,
  awaitedPhoto: localPhotosOf(op.edit)[0]?.key ?? null,
  deletesSite: op.entity === 'location' && op.op === 'delete',
  op,
});

/** A draft that ends in deleting what the server no longer has leaves nothing to decide. */
function dropFulfilledDeletion(entry: Entry, supplier: Supplier) {
  if (heldOps(entry).at(-1)?.op === 'delete' && !viewOf(entry, supplier)) {
    entry.ops = queuedOps(entry);
  }
}

const isUnchanged = (before: Entry, after: Entry) =>
  before.record === after.record &&
  before.deleted === after.deleted &&
  before.formerEpoch === after.formerEpoch &&
  before.ops === after.ops;

async function saveOps(db: Db, changes: [Entry, Entry][], placeOf: (op: LocalOp) => number) {
  const removedOps: string[] = [];
  const writtenOps: LocalOp[] = [];
  for (const [after, before] of changes) {
    const remaining = new Set(after.ops.map((op) => op.id));
    const untouched = new Set(before.ops);
    removedOps.push(...before.ops.map((op) => op.id).filter((id) => !remaining.has(id)));
    writtenOps.push(...after.ops.filter((op) => !untouched.has(op)));
  }
  writtenOps.sort((a, b) => placeOf(a) - placeOf(b));
  if (removedOps.length > 0) await db.delete(outbox).where(isAmong(outbox.id, removedOps));
  await upsertAll(db, outbox, outbox.id, writtenOps.map(outboxRow));
}

/** The one way in which records and ops change, so that what screens read always follows both. */
export async function loadEntries(db: Db, ids: string[], supplier: Supplier): Promise<Entries> {
  const byId = new Map<string, Entry>();
  const asLoaded = new Map<Entry, Entry>();
  const places = new Map<LocalOp, number>();
  const track = (entry: Entry) => {
    byId.set(entry.id, entry);
    asLoaded.set(entry, { ...entry });
    return entry;
  };
  const rows = await selectEntries(db).all({ ids: JSON.stringify(ids) });

  return {
    stored: rows.map(track),
    get: (entity, id) =>
      byId.get(id) ??
      track({
        id,
        entity,
        record: null,
        deleted: false,
        formerEpoch: null,
        ownVersions: null,
        ops: [],
      }),
    addOp(entry, op) {
      entry.ops = [...entry.ops, op];
      places.set(op, places.size);
    },
    async save() {
      const changes = [...asLoaded].filter(([after, before]) => !isUnchanged(before, after));
      for (const [entry] of changes) dropFulfilledDeletion(entry, supplier);
      const changedRows = changes.map(([entry]) => recordRow(entry, supplier));
      await upsertAll(db, records, records.id, changedRows);
      await saveOps(db, changes, (op) => places.get(op) ?? -1);
    },
  };
}

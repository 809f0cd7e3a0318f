import { changedFields, differIn, type Refusal, type Ruling } from '@stockbed/domain';
import type { Edit, Entry, FieldValues, LocalOp, StockRecord } from './types';
import {
  expectedRecord,
  FIELDS_OF,
  heldOps,
  isListing,
  ownSince,
  pickFields,
  queuedOps,
} from './view';
import type { WriteContext } from './writeContext';

/** Thrown by a local write that the rules turn down. Nothing of that write is kept. */
export class RefusedError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`The change was refused: ${JSON.stringify(refusal)}`);
  }
}

export function allowed<Value>(ruling: Ruling<Value>): Value {
  if (!ruling.ok) throw new RefusedError(ruling.refusal);
  return ruling.value;
}

const statusOf = (record: StockRecord) => isListing(record) && record.status;

/**
 * The record for a new op to build on, or null when something other than this phone's own edits
 * has changed it since the user saw it. Content is compared too, since an unsent edit and another
 * phone's edit can reach the same version.
 */
export function baseFor(entry: Entry, seen: StockRecord, context: WriteContext) {
  const current = expectedRecord(entry, context.supplier);
  if (!current || heldOps(entry).length > 0) return null;

  const sawCurrent =
    seen.version === current.version &&
    statusOf(seen) === statusOf(current) &&
    !differIn<FieldValues>(seen, current, FIELDS_OF[entry.entity]);
  const onServer = entry.record?.version ?? 0;
  const chainStart = queuedOps(entry)[0]?.baseVersion ?? onServer;
  const missedOnlyOwnEdits =
    chainStart === onServer &&
    ownSince(entry, onServer) <= seen.version &&
    seen.version < current.version;
  return sawCurrent || missedOnlyOwnEdits ? current : null;
}

/** The fields of `edit` that differ from what the user saw. */
export const changesFrom = (entry: Entry, seen: FieldValues, edit: FieldValues): FieldValues =>
  changedFields(seen, edit, FIELDS_OF[entry.entity]);

interface Change {
  op: LocalOp['op'];
  edit: Edit;
  /** What the change builds on. Absent for a create. */
  base?: StockRecord;
  /** True when the base is known to be out of date, which needs no trip to the server. */
  conflicts?: boolean;
}

/** A form can outlive every trace of its record. Its edit must then bring all the fields along. */
function standingAlone(entry: Entry, change: Change): Change {
  const { op, edit, base } = change;
  const isKnown = entry.record !== null || entry.ops.some((each) => each.op === 'create');
  if (isKnown || op !== 'update' || !base) return change;
  const fields = pickFields(base, FIELDS_OF[entry.entity]);
  return { op: 'create', edit: { ...fields, ...edit }, conflicts: true };
}

export function enqueue(entry: Entry, change: Change, context: WriteContext) {
  const { op, edit, base, conflicts } = standingAlone(entry, change);
  const changed = FIELDS_OF[entry.entity].filter((field) => edit[field] !== undefined);
  const next: LocalOp = {
    id: context.newId(),
    entity: entry.entity,
    entityId: entry.id,
    op,
    edit,
    seen: base ? pickFields(base, changed) : {},
    baseVersion: base?.version ?? 0,
    after: queuedOps(entry).at(-1)?.id,
    epoch: entry.formerEpoch ?? context.epoch,
    createdAt: context.now,
    hold: conflicts ? { cause: 'conflict' } : undefined,
  };
  context.entries.addOp(entry, next);
}

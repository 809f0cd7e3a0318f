import type { OpResult, OutboxReply } from '@stockbed/domain';
import type { Db } from '../database/database';
import { writeState } from '../database/state';
import { loadEntries } from '../outbox/entries';
import type { Entry, Hold, LocalOp } from '../outbox/types';
import { holdFrom, layOver, ownSince } from '../outbox/view';
import { adoptRecord } from './adopt';

function holdFor(op: LocalOp, result: OpResult, epoch: string): Hold {
  if (result.outcome === 'refused') return { cause: 'refused', error: result.error };
  return (op.epoch ?? epoch) === epoch
    ? { cause: 'conflict' }
    : { cause: 'restored', lostByServer: false };
}

function settle(entry: Entry, op: LocalOp, result: OpResult, reply: OutboxReply) {
  if (result.record) adoptRecord(entry, result.record);

  if (result.outcome === 'applied') {
    entry.ops = entry.ops.filter(({ id }) => id !== op.id);
    entry.ownVersions = { from: ownSince(entry, op.baseVersion), to: op.baseVersion + 1 };
    if (result.record) return;
    // Deleted, by this op or since. Later edits still need the whole record to be saved as new.
    entry.record = layOver(entry.record, op, reply.supplier) ?? entry.record;
    entry.deleted = true;
    return;
  }

  // A skipped op is already held behind the one that failed, unless a restore lost that outcome.
  const hold = holdFor(op, result, reply.epoch);
  holdFrom(entry, op.id, hold);
  const metTombstone = result.outcome === 'conflict' && hold.cause === 'conflict' && !result.record;
  if (metTombstone || result.error?.code === 'not_found') entry.deleted = true;
}

/** Stores the server's answer to a batch. The caller makes it one transaction. */
export async function storeResults(db: Db, sent: LocalOp[], reply: OutboxReply) {
  const { supplier, epoch, cursor } = reply;
  const results = new Map(reply.results.map((result) => [result.id, result]));
  const entityIds = sent.map((op) => op.entityId);
  const entries = await loadEntries(db, entityIds, supplier);
  for (const op of sent) {
    const result = results.get(op.id);
    if (!result) throw new Error('The server left an op unanswered.');
    settle(entries.get(op.entity, op.entityId), op, result, reply);
  }
  await entries.save();
  await writeState(db, { supplier, epoch, ...(cursor && { cursor }) });
}

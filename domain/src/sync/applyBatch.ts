import { describeRefusal, type Refusal } from '../errors';
import { withPrimary } from '../sites/edit';
import { applyOp } from './applyOp';
import type { Ledger, StoredOutcome } from './ledger';
import type { OpResult, OutboxOp } from './protocol';

interface Moment {
  now: string;
  epoch: string;
}

const CONFLICT: StoredOutcome = { outcome: 'conflict' };

const refused = (refusal: Refusal): StoredOutcome => ({
  outcome: 'refused',
  error: describeRefusal(refusal),
});

function recordOf(ledger: Ledger, { entity, entityId }: OutboxOp): OpResult['record'] {
  if (entity === 'listing') return ledger.listings.get(entityId);
  const site = ledger.sites.get(entityId);
  return site && withPrimary(site, ledger.supplier.primaryLocationId);
}

function decide(ledger: Ledger, op: OutboxOp, { now, epoch }: Moment): StoredOutcome {
  // A restore reuses versions, so one from before it proves nothing.
  if ((op.epoch ?? epoch) !== epoch || ledger.tombstones.has(op.entityId)) return CONFLICT;

  const current = recordOf(ledger, op);
  if (op.op === 'create' ? ledger.foreignIds.has(op.entityId) : !current) {
    return refused({ code: 'not_found' });
  }
  const idTaken = ledger.listings.has(op.entityId) || ledger.sites.has(op.entityId);
  if ((op.op === 'create' && idTaken) || op.baseVersion !== (current?.version ?? 0)) {
    return CONFLICT;
  }
  const ruling = applyOp(ledger, op, now);
  return ruling.ok ? { outcome: 'applied' } : refused(ruling.refusal);
}

/**
 * Applies ops in order, each at most once. An op that builds on one that did not apply is skipped,
 * even if its version happens to match; ops on other entities carry on.
 */
export function applyBatch(ledger: Ledger, ops: OutboxOp[], moment: Moment): OpResult[] {
  const halted = new Set<string>();
  return ops.map((op) => {
    let stored = ledger.outcomes.get(op.id);
    const chainHolds =
      !halted.has(op.entityId) &&
      (!op.after || ledger.outcomes.get(op.after)?.outcome === 'applied');
    if (!stored && chainHolds) {
      stored = decide(ledger, op, moment);
      ledger.outcomes.set(op.id, stored);
    }
    if (stored?.outcome !== 'applied') halted.add(op.entityId);
    return stored
      ? { id: op.id, ...stored, record: recordOf(ledger, op) }
      : { id: op.id, outcome: 'skipped' };
  });
}

export function batchStatus(results: OpResult[]): 200 | 409 | 422 {
  if (results.some(({ outcome }) => outcome === 'conflict')) return 409;
  return results.some(({ outcome }) => outcome === 'refused') ? 422 : 200;
}

import { applyBatch, type Ledger, type OutboxOp, type OutboxReply } from '@stockbed/domain';
import type { Database } from '../database/connect';
import { addHistory } from '../history/history';
import { stockEventsOf } from '../history/stockEvents';
import type { SupplierCaller } from '../http/access';
import { changeSupplier } from './changeSupplier';
import { loadLedger } from './loadLedger';
import { storeLedger } from './storeLedger';

const workingCopy = (ledger: Ledger): Ledger => ({
  ...ledger,
  sites: new Map(ledger.sites),
  listings: new Map(ledger.listings),
  tombstones: new Map(ledger.tombstones),
  outcomes: new Map(ledger.outcomes),
});

/** Applies a batch. Its effects, outcomes and history commit together or not at all. */
export const push = (db: Database, caller: SupplierCaller, ops: OutboxOp[]): Promise<OutboxReply> =>
  changeSupplier(db, caller.supplierId, async (change) => {
    const before = await loadLedger(change, ops);
    const after = workingCopy(before);
    const results = applyBatch(after, ops, change);

    const author = { accountName: caller.account.name, now: change.now };
    const events = stockEventsOf(before.listings, ops, results, author);
    await storeLedger(change, before, after);
    await addHistory(
      change.tx,
      events.filter(({ listingId }) => after.listings.has(listingId)),
    );
    return { results, supplier: after.supplier, epoch: change.epoch };
  });

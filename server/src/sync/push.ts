import { applyBatch, type Ledger, type OutboxBatch, type OutboxReply } from '@stockbed/domain';
import pg from 'pg';
import type { Database } from '../database/connect';
import { addHistory } from '../history/history';
import { stockEventsOf } from '../history/stockEvents';
import type { SupplierCaller } from '../http/access';
import { changeSupplier } from '../suppliers/changeSupplier';
import { loadLedger } from './loadLedger';
import { cursorAt } from './position';
import { changedValues, storeLedger } from './storeLedger';

const UNIQUE_VIOLATION = '23505';

const workingCopy = (ledger: Ledger): Ledger => ({
  ...ledger,
  sites: new Map(ledger.sites),
  listings: new Map(ledger.listings),
  tombstones: new Map(ledger.tombstones),
  outcomes: new Map(ledger.outcomes),
});

const commitBatch = (
  db: Database,
  caller: SupplierCaller,
  { ops, since }: OutboxBatch,
): Promise<OutboxReply> =>
  changeSupplier(db, caller.supplierId, async (change) => {
    const { epoch } = change;
    const start = change.lastSeq();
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

    // Results carry written listings whole. Any other change has to be pulled.
    const end = change.lastSeq();
    const wroteOnlyListings = end - start === changedValues(before.listings, after.listings).length;
    const wasUpToDate = since === cursorAt({ epoch, seq: start, from: start });
    const cursor =
      wasUpToDate && wroteOnlyListings ? cursorAt({ epoch, seq: end, from: end }) : undefined;
    return { results, supplier: after.supplier, epoch, cursor };
  });

/** Applies a batch. Its effects, outcomes and history commit together or not at all. */
export const push: typeof commitBatch = (db, caller, batch) =>
  commitBatch(db, caller, batch).catch((error: Error) => {
    const { cause } = error;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION)) throw error;
    // Another supplier took one of the ids in the meantime, which a second try sees and refuses.
    return commitBatch(db, caller, batch);
  });

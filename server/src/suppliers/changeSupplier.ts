import type { Supplier } from '@stockbed/domain';
import { eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connect';
import { readSupplierState } from './supplierState';
import { suppliers } from './tables';

/** Every commit that changed a supplier's synced rows sends the supplier's id on this channel. */
export const CHANGES_CHANNEL = 'supplier_changes';

export interface SupplierChange {
  tx: Transaction;
  supplier: Supplier;
  epoch: string;
  now: string;
  /** The `seq` for one written row. No two rows share one, so a page can end after any of them. */
  nextSeq(): number;
  /** The number of the supplier's latest change, this one's rows included. */
  lastSeq(): number;
}

/**
 * The one way to write rows that phones sync. It holds the supplier's counter from before `write`
 * reads until the commit, so changes commit in the order of their numbers and a cursor never
 * passes one that commits late. Inside `write`, query through `tx` alone.
 */
export function changeSupplier<Result>(
  db: Database,
  supplierId: string,
  write: (change: SupplierChange) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const {
      supplier,
      epoch,
      seq: before,
    } = await readSupplierState(tx, supplierId, { lock: true });
    let seq = before;
    const now = new Date().toISOString();
    const result = await write({
      tx,
      supplier,
      epoch,
      now,
      nextSeq: () => ++seq,
      lastSeq: () => seq,
    });
    if (seq > before) {
      await tx
        .update(suppliers)
        .set({ seq })
        .where(eq(suppliers.id, supplierId))
        .returning({ sent: sql`pg_notify(${CHANGES_CHANNEL}, ${supplierId})` });
    }
    return result;
  });
}

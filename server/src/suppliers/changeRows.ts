import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { arrayOf } from '../database/sets';
import type { SupplierChange } from './changeSupplier';

/** Makes one assignment in each of the supplier's matching rows, and numbers each as a change. */
export async function changeRows(
  { tx, supplier, nextSeq }: SupplierChange,
  table: PgTable & Record<'id' | 'supplierId' | 'seq', PgColumn>,
  { set, where }: { set: SQL; where: SQL | undefined },
): Promise<void> {
  const rows = await tx
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.supplierId, supplier.id), where));
  const ids = rows.map(({ id }) => id);
  await tx.execute(sql`
    update ${table} set ${set}, seq = given.seq
    from unnest(${arrayOf('uuid', ids)}, ${arrayOf('bigint', ids.map(nextSeq))}) as given (id, seq)
    where ${table.id} = given.id`);
}

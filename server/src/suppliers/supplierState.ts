import type { Supplier } from '@stockbed/domain';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { epochs } from '../database/tables';
import { notFound } from '../http/errors';
import { suppliers } from './tables';

export function toSupplier(row: typeof suppliers.$inferSelect): Supplier {
  const { id, orgId, name, email, currency, primaryLocationId } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, orgId, name, email, role: 'supplier', currency, primaryLocationId, createdAt };
}

/** A supplier with the number of its latest change, and the epoch in which that number counts. */
export async function readSupplierState(db: Queryable, supplierId: string, { lock = false } = {}) {
  const query = db.select().from(suppliers).crossJoin(epochs).where(eq(suppliers.id, supplierId));
  const [row] = await (lock ? query.for('no key update', { of: suppliers }) : query);
  if (!row) throw notFound();
  return {
    supplier: toSupplier(row.suppliers),
    seq: row.suppliers.seq,
    epoch: row.epochs.id,
    epochStartedAt: row.epochs.startedAt.toISOString(),
  };
}

export type SupplierState = Awaited<ReturnType<typeof readSupplierState>>;

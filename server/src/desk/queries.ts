import { and, count, eq, min, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { listings } from '../listings/tables';
import { differsOnlyInPrice, type QueueItem } from '../review/queue';
import { approvals } from '../review/tables';
import { suppliers } from '../suppliers/tables';

const isWaiting = (supplierId?: string) =>
  and(eq(listings.status, 'pending'), supplierId ? eq(listings.supplierId, supplierId) : undefined);

/** The nurseries with listings in the queue, the one that has waited longest first. */
export const readWaitingNurseries = (db: Queryable, { onlyPrices = false } = {}) =>
  db
    .select({ id: suppliers.id, name: suppliers.name, waiting: count() })
    .from(listings)
    .innerJoin(suppliers, eq(suppliers.id, listings.supplierId))
    .leftJoin(approvals, eq(approvals.listingId, listings.id))
    .where(and(isWaiting(), onlyPrices ? differsOnlyInPrice : undefined))
    .groupBy(suppliers.id)
    .orderBy(min(listings.statusSince));

export type WaitingNursery = Awaited<ReturnType<typeof readWaitingNurseries>>[number];

/** The listing behind `item` in the queue, so that one that was skipped does not come straight back. */
export async function findNextId(db: Queryable, item: QueueItem, supplierId?: string) {
  const isBehind = sql`(${listings.statusSince}, ${listings.id}) > (${item.statusSince}, ${item.id})`;
  const [next] = await db
    .select({ id: listings.id })
    .from(listings)
    .where(and(isWaiting(supplierId), isBehind))
    .orderBy(listings.statusSince, listings.id)
    .limit(1);
  return next?.id;
}

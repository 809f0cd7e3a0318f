import { REVIEWED_FIELDS } from '@stockbed/domain';
import { and, count, eq, min, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { arrayOf } from '../database/sets';
import { epochs } from '../database/tables';
import { parseListing } from '../listings/records';
import { listings } from '../listings/tables';
import type { QueueItem } from '../review/queue';
import { approvals } from '../review/tables';
import { suppliers } from '../suppliers/tables';

const isWaiting = (supplierId?: string) =>
  and(eq(listings.status, 'pending'), supplierId ? eq(listings.supplierId, supplierId) : undefined);

/** A different `reviewedAt` means a rejection since the approval, and that needs a proper look. */
const differsOnlyInPrice = sql`array(
  select key
  from jsonb_each(${listings.record}::jsonb) offered
  join jsonb_each(${approvals.record}::jsonb) approved using (key)
  where key = any(${arrayOf('text', [...REVIEWED_FIELDS, 'reviewedAt'])})
    and offered.value <> approved.value
) = '{unitPrice}'`;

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

/** Waiting listings that are as last approved but for their price, oldest first. */
export async function readPriceChanges(db: Queryable, limit: number, supplierId?: string) {
  const rows = await db
    .select({
      offered: listings.record,
      approved: approvals.record,
      since: listings.statusSince,
      nurseryName: suppliers.name,
      epoch: sql<string>`(select ${epochs.id} from ${epochs})`,
    })
    .from(listings)
    .innerJoin(approvals, eq(approvals.listingId, listings.id))
    .innerJoin(suppliers, eq(suppliers.id, listings.supplierId))
    .where(and(isWaiting(supplierId), differsOnlyInPrice))
    .orderBy(listings.statusSince, listings.id)
    .limit(limit);
  return rows.map(({ offered, approved, since, ...rest }) => ({
    ...parseListing(offered),
    approvedPrice: parseListing(approved).unitPrice,
    statusSince: since.toISOString(),
    ...rest,
  }));
}

export type PriceChange = Awaited<ReturnType<typeof readPriceChanges>>[number];

import {
  differIn,
  idSchema,
  listingSchema,
  REVIEWED_FIELDS,
  timestampSchema,
  type ListingStatus,
} from '@stockbed/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../database/connect';
import { epochs } from '../database/tables';
import { readCursor, toPage, type PageQuery } from '../http/paging';
import { parseListing } from '../listings/records';
import { listings } from '../listings/tables';
import { suppliers } from '../suppliers/tables';
import { approvals } from './tables';

export const queueItemSchema = z
  .object({
    ...listingSchema.shape,
    nurseryName: z.string(),
    statusSince: timestampSchema,
    /** Sent back with the decision, beside `version`. */
    epoch: z.string(),
    lastApproved: z.union([listingSchema, z.null()]),
    /** The reviewed fields that differ from `lastApproved`; none for a listing never approved. */
    changedFields: z.array(z.enum(REVIEWED_FIELDS)),
  })
  .meta({ id: 'QueueItem' });
export type QueueItem = z.infer<typeof queueItemSchema>;

const positionSchema = z.object({ since: timestampSchema.startsWith('2'), id: idSchema });

export const differsOnlyInPrice = eq(listings.contentDigest, approvals.contentDigest);

const selectItems = (db: Queryable) =>
  db
    .select({
      id: listings.id,
      record: listings.record,
      since: listings.statusSince,
      nurseryName: suppliers.name,
      approved: approvals.record,
      epoch: sql<string>`(select ${epochs.id} from ${epochs})`,
    })
    .from(listings)
    .innerJoin(suppliers, eq(suppliers.id, listings.supplierId))
    .leftJoin(approvals, eq(approvals.listingId, listings.id));

type Row = Awaited<ReturnType<typeof selectItems>>[number];

function toItem(
  { record, since, nurseryName, approved, epoch }: Row,
  publicUrl: string,
): QueueItem {
  const listing = parseListing(record, publicUrl);
  const lastApproved = approved ? parseListing(approved, publicUrl) : null;
  const changedFields = REVIEWED_FIELDS.filter(
    (field) => lastApproved && differIn(lastApproved, listing, [field]),
  );
  const statusSince = since.toISOString();
  return { ...listing, nurseryName, statusSince, epoch, lastApproved, changedFields };
}

interface QueueQuery extends PageQuery {
  status: ListingStatus;
  supplierId?: string;
  onlyPrices?: boolean;
}

/** Listings of one status, those that have had it longest first. */
export async function readQueue(
  db: Queryable,
  publicUrl: string,
  { status, supplierId, onlyPrices, cursor, limit }: QueueQuery,
) {
  const from = readCursor(positionSchema, cursor);
  const rows = await selectItems(db)
    .where(
      and(
        eq(listings.status, status),
        supplierId ? eq(listings.supplierId, supplierId) : undefined,
        onlyPrices ? differsOnlyInPrice : undefined,
        from &&
          sql`(${listings.statusSince}, ${listings.id}) >= (${new Date(from.since)}, ${from.id})`,
      ),
    )
    .orderBy(listings.statusSince, listings.id)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: (row) => toItem(row, publicUrl),
    position: ({ since, id }) => ({ since, id }),
  });
}

/** One listing as the queue shows it. A draft is the nursery's own business, and is not found. */
export async function findQueueItem(db: Queryable, publicUrl: string, id: string) {
  const [row] = await selectItems(db).where(and(eq(listings.id, id), ne(listings.status, 'draft')));
  return row && toItem(row, publicUrl);
}

import { LISTING_STATUSES } from '@stockbed/domain';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { changeNumber, instant } from '../database/columns';
import { ownerId } from '../suppliers/tables';

/** `record` is the listing. The other columns are derived from it as it is stored, for queries. */
export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey(),
    supplierId: ownerId(),
    seq: changeNumber(),
    status: text({ enum: LISTING_STATUSES }).notNull(),
    statusSince: instant().notNull(),
    locationId: uuid(),
    searchName: text().notNull(),
    /** From `contentDigestOf`, while a listing waits for a review that is not its first. */
    contentDigest: text(),
    /** JSON as it travels, but for relative photo addresses. Sync sends it on without parsing it. */
    record: text().notNull(),
  },
  (table) => [
    index('listings_by_change').on(table.supplierId, table.seq),
    index('listings_pending')
      .on(table.statusSince, table.id)
      .where(sql`status = 'pending'`),
    index('listings_pending_by_supplier')
      .on(table.supplierId, table.statusSince, table.id)
      .where(sql`status = 'pending'`),
    index('listings_approved')
      .on(table.searchName, table.id)
      .where(sql`status = 'approved'`),
  ],
);

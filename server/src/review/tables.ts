import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { listings } from '../listings/tables';

/** Each listing as it was last approved, to show an administrator what has changed since. */
export const approvals = pgTable('approvals', {
  listingId: uuid()
    .primaryKey()
    .references(() => listings.id, { onDelete: 'cascade' }),
  contentDigest: text().notNull(),
  record: text().notNull(),
});

import { integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../database/columns';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    supplierId: ownerId(),
    /** Of the bytes as uploaded, so that a repeated upload gets the same key. */
    digest: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [unique('media_by_digest').on(table.supplierId, table.digest)],
);

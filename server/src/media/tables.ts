import { integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { ownerId } from '../suppliers/tables';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    supplierId: ownerId(),
    /** Of the bytes as uploaded, so that a repeat gets the same key. Null once a restore lost it. */
    digest: text(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** When the nightly sweep first found no listing with this photo. */
    unusedSince: instant(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [unique('media_by_digest').on(table.supplierId, table.digest)],
);

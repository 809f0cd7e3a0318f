import { REQUEST_STATUSES } from '@stockbed/domain';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { changeNumber, instant } from '../database/columns';
import { ownerId } from '../suppliers/tables';

/**
 * Every `searchName` that was ever approved. Nurseries grow the same plants, so a search reads far
 * fewer names than listings, and a sale never has to update a text index.
 */
export const plantNames = pgTable('plant_names', { name: text().primaryKey() }, (table) => [
  index('plant_names_by_trigram').using('gin', table.name.op('gin_trgm_ops')),
]);

export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    supplierId: ownerId(),
    seq: changeNumber(),
    /** No foreign key: a request outlives its listing. */
    listingId: uuid().notNull(),
    buyerId: uuid()
      .notNull()
      .references(() => accounts.id),
    plantName: text().notNull(),
    projectName: text().notNull(),
    quantity: integer().notNull(),
    neededBy: date().notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('requests_by_change').on(table.supplierId, table.seq),
    index('requests_by_listing').on(table.listingId),
  ],
);

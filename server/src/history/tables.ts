import type { StockEvent } from '@stockbed/domain';
import { integer, json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

export const stockEvents = pgTable(
  'stock_events',
  {
    /** No foreign key, which would cost a look-up for every op. `forgetHistory` does its job. */
    listingId: uuid().notNull(),
    version: integer().notNull(),
    event: json().$type<StockEvent>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.listingId, table.version] })],
);

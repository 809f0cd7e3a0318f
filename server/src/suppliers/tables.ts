import type { Site } from '@stockbed/domain';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { changeNumber, instant } from '../database/columns';

export const organizations = pgTable('organizations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
});

export const suppliers = pgTable('suppliers', {
  id: uuid().primaryKey().defaultRandom(),
  orgId: uuid()
    .notNull()
    .references(() => organizations.id),
  name: text().notNull(),
  email: text().notNull(),
  currency: text().notNull(),
  primaryLocationId: uuid(),
  /** The counter that numbers this supplier's changes. Only `changeSupplier` moves it. */
  seq: changeNumber().default(0),
  createdAt: instant().notNull().defaultNow(),
});

/** The column by which a supplier owns a row. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => suppliers.id);

export const sites = pgTable(
  'sites',
  {
    id: uuid().primaryKey(),
    supplierId: ownerId(),
    seq: changeNumber(),
    /** Its `isPrimary` means nothing: derive that from the supplier. */
    record: json().$type<Site>().notNull(),
  },
  (table) => [index('sites_by_change').on(table.supplierId, table.seq)],
);

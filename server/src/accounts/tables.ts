import { LANGUAGES, ROLES } from '@stockbed/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    name: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    supplierId: uuid().references(() => suppliers.id),
    /** Null until an invitation is accepted. */
    passwordHash: text(),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    emailDigest: boolean().notNull().default(true),
    disabledAt: instant(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index('accounts_by_supplier').on(table.supplierId),
    check('accounts_supplier_role', sql`(role = 'supplier') = (supplier_id is not null)`),
  ],
);

export const sessions = pgTable('sessions', {
  id: uuid().primaryKey().defaultRandom(),
  accountId: uuid()
    .notNull()
    .references(() => accounts.id),
  accessHash: text().notNull().unique(),
  accessExpiresAt: instant().notNull(),
  refreshHash: text().notNull().unique(),
  refreshExpiresAt: instant().notNull(),
});

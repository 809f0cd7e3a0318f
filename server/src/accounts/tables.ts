import { LANGUAGES, ROLES } from '@stockbed/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { suppliers } from '../suppliers/tables';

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

const accountId = () =>
  uuid()
    .notNull()
    .references(() => accounts.id);

/** One sign-in, on one phone or browser. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: accountId(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_by_account').on(table.accountId)],
);

/** The column of a row that ends with its session. */
export const sessionId = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' });

export const sessionTokens = pgTable(
  'session_tokens',
  {
    refreshHash: text().primaryKey(),
    accessHash: text().notNull().unique(),
    accessExpiresAt: instant().notNull(),
    sessionId: sessionId(),
    /** How many refreshes lie between the sign-in and this pair. */
    generation: integer().notNull(),
  },
  (table) => [index('session_tokens_by_session').on(table.sessionId)],
);

export const passwordCodes = pgTable(
  'password_codes',
  { accountId: accountId(), codeHash: text().notNull(), expiresAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.codeHash] })],
);

/** rate-limiter-flexible writes this table, and needs these columns in this order. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

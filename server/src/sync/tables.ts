import { ENTITIES, type ApiError, type Site, type StoredOutcome } from '@stockbed/domain';
import { boolean, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { changeNumber, instant } from '../database/columns';

/** Holds one row, which a restore renews. */
export const epochs = pgTable('epochs', {
  current: boolean().primaryKey().default(true),
  id: uuid().notNull().defaultRandom(),
  startedAt: instant().notNull().defaultNow(),
});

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

export const tombstones = pgTable(
  'tombstones',
  {
    id: uuid().notNull(),
    supplierId: ownerId(),
    seq: changeNumber(),
    entity: text({ enum: ENTITIES }).notNull(),
    name: text(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.supplierId] }),
    index('tombstones_by_change').on(table.supplierId, table.seq),
  ],
);

export const opOutcomes = pgTable(
  'op_outcomes',
  {
    /** No foreign key: it would cost a look-up for every op, of a row that the writer has locked. */
    supplierId: uuid().notNull(),
    opId: uuid().notNull(),
    outcome: text().$type<StoredOutcome['outcome']>().notNull(),
    error: json().$type<ApiError>(),
  },
  (table) => [primaryKey({ columns: [table.opId, table.supplierId] })],
);

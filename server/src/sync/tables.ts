import { ENTITIES, type ApiError, type StoredOutcome } from '@stockbed/domain';
import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { changeNumber } from '../database/columns';
import { ownerId } from '../suppliers/tables';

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

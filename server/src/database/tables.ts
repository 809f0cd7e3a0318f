import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Holds one row, which a restore renews. */
export const epochs = pgTable('epochs', {
  current: boolean().primaryKey().default(true),
  id: uuid().notNull().defaultRandom(),
  startedAt: instant().notNull().defaultNow(),
});

import { NOTIFICATION_TYPES, type Notification } from '@stockbed/domain';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { changeNumber, instant } from '../database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    supplierId: ownerId(),
    seq: changeNumber(),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    refId: uuid().notNull(),
    facts: jsonb().$type<Notification['facts']>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index('notifications_by_change').on(table.supplierId, table.seq)],
);

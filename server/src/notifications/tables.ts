import { NOTIFICATION_TYPES, type Device, type Notification } from '@stockbed/domain';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessionId } from '../accounts/tables';
import { changeNumber, instant } from '../database/columns';
import { ownerId } from '../suppliers/tables';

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
    digestedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notifications_by_change').on(table.supplierId, table.seq),
    index('notifications_by_age').on(table.supplierId, table.createdAt, table.id),
    index('notifications_by_digest').on(table.digestedAt, table.read),
  ],
);

export const devices = pgTable(
  'devices',
  {
    token: text().primaryKey(),
    sessionId: sessionId(),
    platform: text().$type<Device['platform']>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index('devices_by_session').on(table.sessionId)],
);

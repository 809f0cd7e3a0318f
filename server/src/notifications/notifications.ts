import { randomUUID } from 'node:crypto';
import { idSchema, wordNotification, type Notification } from '@stockbed/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { isAnyOf } from '../database/sets';
import { readCursor, toPage, type PageQuery } from '../http/paging';
import { changeRows } from '../suppliers/changeRows';
import { changeSupplier, type SupplierChange } from '../suppliers/changeSupplier';
import { pushSender } from './pushSender';
import { notifications } from './tables';

export function toNotification(row: typeof notifications.$inferSelect): Notification {
  const { id, supplierId, type, refId, facts, read } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, supplierId, type, refId, ...wordNotification(row, 'en'), facts, read, createdAt };
}

/** Commits together with the review or request that it tells of. */
export async function addNotification(
  { tx, supplier, now, nextSeq }: SupplierChange,
  news: Pick<Notification, 'type' | 'refId' | 'facts'>,
): Promise<void> {
  const notification = { ...news, id: randomUUID(), supplierId: supplier.id };
  await tx
    .insert(notifications)
    .values({ ...notification, seq: nextSeq(), createdAt: new Date(now) });
  await pushSender.send(tx, notification);
}

export async function findNotification(db: Database, id: string) {
  const [row] = await db.select().from(notifications).where(eq(notifications.id, id));
  return row && toNotification(row);
}

/** Newest first. */
export async function readFeed(db: Database, supplierId: string, { cursor, limit }: PageQuery) {
  const { createdAt, id } = notifications;
  const isOwned = eq(notifications.supplierId, supplierId);
  const firstId = readCursor(idSchema, cursor);
  const first =
    firstId &&
    db
      .select({ createdAt, id })
      .from(notifications)
      .where(and(isOwned, eq(id, firstId)));
  const rows = await db
    .select()
    .from(notifications)
    .where(and(isOwned, first ? sql`(${createdAt}, ${id}) <= ${first}` : undefined))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  return toPage(rows, limit, { item: toNotification, position: (row) => row.id });
}

/** Each mark is a change that colleagues' phones pull. Ids of others' notifications do nothing. */
export const markRead = (db: Database, supplierId: string, ids: string[]) =>
  changeSupplier(db, supplierId, (change) =>
    changeRows(change, notifications, {
      set: sql`read = true`,
      where: and(isAnyOf(notifications.id, ids), eq(notifications.read, false)),
    }),
  );

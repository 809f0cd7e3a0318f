import type { Notification } from '@stockbed/domain';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from './database/database';
import { notifications } from './database/schema';
import { isAmong } from './database/statements';
import type { Writer } from './outbox/writer';

const unreadOnServer = eq(notifications.readOnServer, false);
const isUnread = and(unreadOnServer, eq(notifications.readHere, false));

/** Read marks that the server has not heard of. */
export async function unsentReadMarks(db: Db, limit: number): Promise<string[]> {
  const rows = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(unreadOnServer, eq(notifications.readHere, true)))
    .limit(limit);
  return rows.map(({ id }) => id);
}

export async function confirmReadMarks(db: Db, ids: string[]) {
  await db.update(notifications).set({ readOnServer: true }).where(isAmong(notifications.id, ids));
}

export function createNotificationFeed({ database, commit }: Writer) {
  return {
    /** Newest first. */
    async list(limit: number): Promise<Notification[]> {
      const rows = await database.read((db) =>
        db.select().from(notifications).orderBy(desc(notifications.createdAt)).limit(limit),
      );
      return rows.map((row) => ({ ...row.notification, read: row.readOnServer || row.readHere }));
    },

    countUnread: (): Promise<number> => database.read((db) => db.$count(notifications, isUnread)),

    /** Marks those given, or all. It works offline. */
    markRead: (ids?: string[]) =>
      commit({}, async (db) => {
        await db
          .update(notifications)
          .set({ readHere: true })
          .where(and(isUnread, ids && isAmong(notifications.id, ids)));
      }),

    /** Gives each unread notification once, oldest first, and never a first sync's backlog. */
    async claimUnannounced(): Promise<Notification[]> {
      const claim = (db: Db) =>
        db
          .update(notifications)
          .set({ announced: true })
          .where(and(isUnread, eq(notifications.announced, false)))
          .returning({ notification: notifications.notification });
      const rows = await database.write(claim, { quiet: true });
      return rows
        .map(({ notification }) => notification)
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    },
  };
}

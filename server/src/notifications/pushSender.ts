import type { Notification } from '@stockbed/domain';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';

/** Takes a notification to its supplier's registered devices, if and when `tx` commits. */
interface PushSender {
  send(tx: Transaction, notification: Pick<Notification, 'id' | 'supplierId'>): Promise<void>;
}

/** Carries a supplier's id and a notification's, with a space between. */
export const NOTIFICATIONS_CHANNEL = 'new_notifications';

/** Tells every process, and each delivers to the devices whose event streams it holds. */
export const pushSender: PushSender = {
  async send(tx, { supplierId, id }) {
    await tx.execute(sql`select pg_notify(${NOTIFICATIONS_CHANNEL}, ${`${supplierId} ${id}`})`);
  },
};

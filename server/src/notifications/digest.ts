import { and, desc, eq, gt, isNull, lte, notInArray, sql } from 'drizzle-orm';
import { findActiveAccount } from '../accounts/accounts';
import { accounts } from '../accounts/tables';
import type { ServerParts } from '../context';
import { ago, NOW } from '../database/clock';
import type { Database } from '../database/connect';
import { isAnyOf } from '../database/sets';
import { queueJob, type JobPayloads } from '../jobs/queue';
import { writeDigestMail } from '../mail/messages';
import { notifications } from './tables';

/** Also the least time between a nursery's digests, so that a run of reviews is not a run of mails. */
const DIGEST_DELAY = '15 minutes';

const isUnread = eq(notifications.read, false);

/** Marks what is due and queues its mails in one commit, so nothing goes into two digests. */
export const queueDigests = (db: Database) =>
  db.transaction(async (tx) => {
    const justMailed = tx
      .select({ supplierId: notifications.supplierId })
      .from(notifications)
      .where(gt(notifications.digestedAt, ago(DIGEST_DELAY)));
    const isDue = and(
      isUnread,
      isNull(notifications.digestedAt),
      lte(notifications.createdAt, ago(DIGEST_DELAY)),
      notInArray(notifications.supplierId, justMailed),
    );
    const due = tx
      .$with('due')
      .as(tx.update(notifications).set({ digestedAt: NOW }).where(isDue).returning());

    const digests = await tx
      .with(due)
      .select({ accountId: accounts.id, notificationIds: sql<string[]>`json_agg(${due.id})` })
      .from(due)
      .innerJoin(accounts, eq(accounts.supplierId, due.supplierId))
      .groupBy(accounts.id);
    for (const digest of digests) await queueJob(tx, 'mailDigest', digest);
  });

/** Decides as it sends, since by the time of a retry the news may be read or the digest off. */
export async function mailDigest(
  { db, mailer }: ServerParts,
  { accountId, notificationIds }: JobPayloads['mailDigest'],
): Promise<void> {
  const account = await findActiveAccount(db, { id: accountId });
  if (!account?.emailDigest) return;
  const unread = await db
    .select()
    .from(notifications)
    .where(and(isAnyOf(notifications.id, notificationIds), isUnread))
    // Approvals ask nothing of the reader, so they come last.
    .orderBy(eq(notifications.type, 'listing_approved'), desc(notifications.createdAt));
  if (unread.length > 0) await mailer.send(writeDigestMail(account, unread));
}

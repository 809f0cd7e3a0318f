import { wordNotification, type Language, type Notification } from '@stockbed/domain';
import type { Services } from '..';
import type { NotificationCenter } from '../../types/device';

/** An administrator can approve hundreds of prices at once. The rest are left to the feed. */
const MAX_APPROVALS_AT_ONCE = 10;

function withoutFlood(news: Notification[]) {
  const approvals = news.filter(({ type }) => type === 'listing_approved');
  const surplus = new Set(approvals.slice(0, -MAX_APPROVALS_AT_ONCE));
  return news.filter((notification) => !surplus.has(notification));
}

/**
 * Raises what syncing has brought since the last call. The database hands each notification out
 * once, so the stream, a routine pull and the background task may all call this.
 */
export async function announceNews(
  { notifications }: Pick<Services, 'notifications'>,
  center: Pick<NotificationCenter, 'permissionState' | 'show'>,
  language: Language,
) {
  const news = await notifications.claimUnannounced();
  if (news.length === 0 || (await center.permissionState()) !== 'granted') return;

  for (const notification of withoutFlood(news)) {
    const { id, type, refId, facts } = notification;
    await center.show({
      ...wordNotification(notification, language),
      target: { id, type, refId, listingId: facts.listingId },
    });
  }
}

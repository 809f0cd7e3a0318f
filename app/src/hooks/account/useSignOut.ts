import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { confirm, showToast } from '../../stores/overlays';
import { failureMessage } from '../../utils/messages';
import { within } from '../../utils/within';

/** A connection that hangs must not keep the user from leaving. */
const LAST_SYNC_MS = 8_000;

/** Tries to sync, says what would stay unsent, and signs out if the user still wants to. */
export function useSignOut() {
  const { t } = useTranslation();
  const { sync, outbox, session } = useServices();

  async function signOut() {
    await within(LAST_SYNC_MS, sync.syncNow());
    const { waiting, toReview } = await outbox.counts();
    const sentences: string[] = [t('settings.signOut.unsent', { count: waiting + toReview })];
    if (!sync.status.getState().reachable) sentences.push(t('settings.signOut.offline'));

    const sure = await confirm({
      title: t('settings.signOut.title'),
      message: sentences.join(' '),
      confirmLabel: t('settings.signOut.label'),
      destructive: true,
    });
    if (sure) await session.signOut();
  }

  return useMutation({
    mutationFn: signOut,
    onError: (error) => showToast(failureMessage(error), { tone: 'danger' }),
  });
}

import type { Credentials } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { showDialog } from '../../stores/overlays';

/** Signs in, first asking what to do with any unsent work of another user. Throws on failure. */
export function useSignIn() {
  const { t } = useTranslation();
  const { session } = useServices();

  return async function signIn(credentials: Credentials) {
    const handover = await session.signIn(credentials);
    if (!handover) return;

    const { previousUser, unsent, send, discard } = handover;
    const chosen = await showDialog({
      title: t('auth.handover.title', { name: previousUser, count: unsent }),
      message: t(send ? 'auth.handover.colleague' : 'auth.handover.stranger'),
      choices: [
        ...(send ? [{ value: send, label: t('auth.handover.send') }] : []),
        { value: discard, label: t('auth.handover.discard'), variant: 'danger' },
      ],
    });
    await chosen?.();
  };
}

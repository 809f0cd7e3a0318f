import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context';
import { usePreferences } from '../../stores/preferences';
import { useProfile } from './useSession';

/** Sends the selected language to the server when it is reachable, so that e-mails use it too. */
export function useAccountLanguage() {
  const { session, sync } = useServices();
  const { language } = usePreferences();
  const accountLanguage = useProfile()?.account.language;
  // `useSyncStatus` would miss a reconnection while another screen covers the tabs.
  const reachable = useStore(sync.status, (status) => status.reachable);

  useEffect(() => {
    if (!reachable || !accountLanguage || accountLanguage === language) return;
    // A failure is tried again at the next start or reconnection.
    session.updateAccount({ language }).catch(() => undefined);
  }, [session, language, accountLanguage, reachable]);
}

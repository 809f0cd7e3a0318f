import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context';
import { usePreferences } from '../../stores/preferences';
import { useProfile } from './useSession';

/** Tells the server the chosen language whenever it can be reached, so that e-mails use it too. */
export function useAccountLanguage() {
  const { session, sync } = useServices();
  const { language } = usePreferences();
  const known = useProfile()?.account.language;
  // `useSyncStatus` would miss a reconnection while another screen covers the tabs.
  const reachable = useStore(sync.status, (status) => status.reachable);

  useEffect(() => {
    if (!reachable || !known || known === language) return;
    // A failure is tried again at the next start or reconnection.
    session.updateAccount({ language }).catch(() => undefined);
  }, [session, language, known, reachable]);
}

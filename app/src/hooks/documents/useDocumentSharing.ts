import { useMutation } from '@tanstack/react-query';
import moment from 'moment';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useServices, useSupplier } from '../../context';
import { downloadDocument, type DocumentOrder } from '../../services/documents/download';
import { confirm } from '../../stores/overlays';
import { usePreferences } from '../../stores/preferences';
import { useOneAtATime } from '../useOneAtATime';

/** Sends unsent changes, fetches the file and opens the share sheet. Leaving the screen stops it. */
export function useDocumentSharing() {
  const { t } = useTranslation();
  const { api, sync } = useServices();
  const { documents } = useDevice();
  const nurseryName = useSupplier()?.name ?? '';
  const { language } = usePreferences();
  const [stage, setStage] = useState<'syncing' | 'making' | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** Whether to go on. A connection that turns out to be gone is for the screen to report. */
  async function syncFirst(signal: AbortSignal) {
    const isAllSent = await sync.syncNow();
    if (signal.aborted || sync.status.getState().reachable === false) return false;
    if (isAllSent) return true;
    return confirm({
      title: t('documents.unsent.title'),
      message: t('documents.unsent.message'),
      confirmLabel: t('documents.unsent.action'),
    });
  }

  const { mutateAsync, error } = useMutation({
    async mutationFn(order: DocumentOrder) {
      running.current = new AbortController();
      const { signal } = running.current;
      setStage('syncing');
      if (!(await syncFirst(signal))) return;

      setStage('making');
      const naming = { nurseryName, language, date: moment().format('YYYY-MM-DD') };
      await documents.share(await downloadDocument(api.transport, order, naming, signal));
    },
    onSettled: () => setStage(null),
  });

  // A failure reaches the screen as `error`.
  const share = useOneAtATime((order: DocumentOrder) => mutateAsync(order).catch(() => {}));
  return { share, stage, error };
}

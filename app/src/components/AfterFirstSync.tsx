import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context';
import { useSyncStatus } from '../hooks/sync/useSyncStatus';
import { EmptyState, LoadingState } from './ui';

/** Holds back a "nothing yet" until the phone has heard from the server that there is nothing. */
export function AfterFirstSync({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const hasSynced = useSyncStatus(({ lastSyncedAt }) => lastSyncedAt !== null);
  const inTrouble = useSyncStatus(({ trouble }) => trouble !== null);

  if (hasSynced) return children;
  if (!inTrouble) return <LoadingState label={t('inventory.firstSync')} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('inventory.notLoaded')}
      message={t('inventory.notLoadedMessage')}
      action={{ label: t('common.retry'), onPress: sync.syncNow }}
    />
  );
}

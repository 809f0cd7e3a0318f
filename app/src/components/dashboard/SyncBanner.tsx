import { useTranslation } from 'react-i18next';
import { useOutboxCounts } from '../../hooks/sync/useOutboxCounts';
import { useIsOffline, useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Banner, ProgressBar } from '../ui';

/** Says how the phone stands with the server, and nothing when the two agree. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offline = useIsOffline();
  const { waiting } = useOutboxCounts();
  const progress = useSyncStatus(
    ({ pullProgress, lastSyncedAt }) => pullProgress ?? (lastSyncedAt ? null : 0),
  );
  const troubled = useSyncStatus(({ trouble }) => trouble !== null);

  const state = t('dashboard.sync.waiting', { count: waiting });
  const openSync = () => navigation.navigate('Sync');

  if (offline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('dashboard.sync.offline', { state })}
        message={progress === null ? undefined : t('dashboard.sync.notLoaded')}
        onPress={openSync}
      />
    );
  }
  if (troubled)
    return (
      <Banner
        tone="warning"
        title={t('dashboard.sync.delayed')}
        message={waiting > 0 ? state : undefined}
        onPress={openSync}
      />
    );
  if (progress !== null) {
    return (
      <Banner icon="cloud-download-outline" title={t('dashboard.sync.loading')}>
        <ProgressBar label={t('dashboard.sync.loading')} done={progress} total={1} />
      </Banner>
    );
  }
  return waiting > 0 ? (
    <Banner icon="cloud-upload-outline" title={state} onPress={openSync} />
  ) : null;
}

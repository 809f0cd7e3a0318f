import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants';
import { useServices } from '../../context';
import { useOutboxCounts } from '../../hooks/sync/useOutboxCounts';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { showToast } from '../../stores/overlays';
import { Row, Section } from '../ui';

export function SyncSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { sync } = useServices();
  const { waiting, toReview } = useOutboxCounts();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const { mutate, isPending } = useMutation({
    mutationFn: sync.syncNow,
    onSettled: (done) =>
      done
        ? showToast(t('settings.sync.done'))
        : showToast(t('settings.sync.unfinished'), { tone: 'info' }),
  });

  return (
    <Section title={t('settings.sync.title')}>
      <Row
        icon="sync-outline"
        title={t('settings.sync.now')}
        subtitle={
          lastSyncedAt
            ? t('settings.sync.last', { when: format.moment(lastSyncedAt) })
            : t('settings.sync.never')
        }
        trailing={
          isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        }
        onPress={mutate}
      />
      <Row
        icon="cloud-upload-outline"
        title={t('settings.sync.details')}
        subtitle={
          toReview > 0
            ? t('dashboard.attention.review', { count: toReview })
            : t('dashboard.sync.waiting', { count: waiting })
        }
        onPress={() => navigation.navigate('Sync')}
      />
    </Section>
  );
}

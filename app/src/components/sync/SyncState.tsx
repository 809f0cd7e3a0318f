import moment from 'moment';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useFormat } from '../../hooks/useFormat';
import type { SyncStatus } from '../../services';
import type { OutboxCounts } from '../../services/outbox/queue';
import { Banner, ProgressBar, Text, type IconName } from '../ui';

type State = NonNullable<SyncStatus['trouble']> | 'syncing' | 'review' | 'synced';

const LOOKS: Record<State, { icon: IconName; tone: Tone }> = {
  synced: { icon: 'cloud-done-outline', tone: 'info' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  review: { icon: 'git-compare-outline', tone: 'info' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'warning' },
  busy: { icon: 'time-outline', tone: 'warning' },
  keychainLocked: { icon: 'lock-closed-outline', tone: 'warning' },
  signedOut: { icon: 'log-in-outline', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
  storage: { icon: 'alert-circle-outline', tone: 'danger' },
};

/** A routine look for news is not "syncing", or the banner would flicker twice a minute. */
function stateOf(status: SyncStatus, { waiting, toReview }: OutboxCounts): State {
  if (status.trouble) return status.trouble;
  if (status.reachable === false) return 'unreachable';
  if (waiting > 0 || status.pullProgress !== null || !status.lastSyncedAt) return 'syncing';
  return toReview > 0 ? 'review' : 'synced';
}

/** How the phone stands with the server, what is in the way, and when it tries again. */
export function SyncState({ counts }: { counts: OutboxCounts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useSyncStatus((whole) => whole);
  const { lastSyncedAt, nextRetryAt, pullProgress } = status;
  const state = stateOf(status, counts);

  return (
    <View style={styles.state}>
      <Banner
        {...LOOKS[state]}
        title={t(`sync.state.${state}.title`)}
        message={t(`sync.state.${state}.message`)}
      >
        {pullProgress !== null && (
          <ProgressBar label={t('dashboard.sync.loading')} done={pullProgress} total={1} />
        )}
      </Banner>
      <View style={styles.times}>
        <Text variant="caption" color="muted">
          {lastSyncedAt
            ? t('settings.sync.last', { when: format.moment(lastSyncedAt) })
            : t('settings.sync.never')}
        </Text>
        {nextRetryAt !== null && <Countdown key={nextRetryAt} until={nextRetryAt} />}
      </View>
    </View>
  );
}

function Countdown({ until }: { until: number }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.max(0, Math.ceil((until - now) / 1000));
  return (
    <Text variant="captionStrong" color="muted" tabular>
      {t('sync.nextTry', { time: moment.utc(seconds * 1000).format('m:ss') })}
    </Text>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.sm },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

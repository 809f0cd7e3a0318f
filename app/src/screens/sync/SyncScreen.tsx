import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { PhotoProgress } from '../../components/sync/PhotoProgress';
import { ReviewList } from '../../components/sync/ReviewList';
import { SyncState } from '../../components/sync/SyncState';
import { WaitingList } from '../../components/sync/WaitingList';
import { Button, Loaded, Screen, StackHeader } from '../../components/ui';
import { useServices } from '../../context';
import { useLocalQuery } from '../../hooks/useLocalQuery';

export function SyncScreen() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const query = useLocalQuery(['outboxCounts'], ({ outbox }) => outbox.counts());
  const { mutate, isPending } = useMutation({ mutationFn: sync.syncNow });

  return (
    <Screen
      padded
      header={<StackHeader title={t('settings.sync.title')} />}
      footer={
        <Button
          variant="secondary"
          icon="sync-outline"
          label={t('settings.sync.now')}
          busy={isPending}
          onPress={mutate}
        />
      }
    >
      <Loaded query={query}>
        {(counts) => (
          <>
            <SyncState counts={counts} />
            {counts.toReview > 0 && <ReviewList />}
            {counts.waiting > 0 && <PhotoProgress />}
            {counts.waiting > 0 && <WaitingList total={counts.waiting} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

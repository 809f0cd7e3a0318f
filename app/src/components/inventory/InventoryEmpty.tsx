import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { replaceFilter } from '../../stores/inventoryFilter';
import { useSyncStatus } from '../../stores/syncStatus';
import { Button, EmptyState, LoadingState } from '../ui';

/** Why the list has no rows: they have not arrived, none matches, or there are none. */
export function InventoryEmpty() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const navigation = useAppNavigation();
  const hasSynced = useSyncStatus(({ lastSyncedAt }) => lastSyncedAt !== null);
  const inTrouble = useSyncStatus(({ trouble }) => trouble !== null);
  const { data: total } = useLocalQuery(['listingCount'], ({ listings }) => listings.count({}));

  if (total === undefined) return null;
  if (total > 0) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('inventory.noMatches')}
        message={t('inventory.noMatchesMessage')}
        action={{
          variant: 'tinted',
          label: t('inventory.showAll'),
          onPress: () => replaceFilter({ siteId: null }),
        }}
      />
    );
  }
  if (!hasSynced && !inTrouble) return <LoadingState label={t('inventory.firstSync')} />;
  if (!hasSynced) {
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
  return (
    <EmptyState
      icon="leaf-outline"
      title={t('inventory.empty')}
      action={{
        icon: 'add',
        label: t('inventory.addFirst'),
        onPress: () => navigation.navigate('ListingEditor', {}),
      }}
    >
      <Button
        variant="link"
        label={t('inventory.tools.Import.label')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}

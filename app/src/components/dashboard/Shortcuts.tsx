import { useTranslation } from 'react-i18next';
import { useListingTotal } from '../../hooks/listings/useListingTotal';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Row, Section } from '../ui';

/** The field tools, or the first steps for a nursery that has listed nothing yet. */
export function Shortcuts({ hasSite }: { hasSite: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasSynced = useSyncStatus(({ lastSyncedAt }) => lastSyncedAt !== null);
  const listed = useListingTotal();

  if (listed) {
    return (
      <Section title={t('dashboard.field.title')}>
        <Row
          icon="clipboard-outline"
          title={t('dashboard.field.count')}
          subtitle={t('dashboard.field.countHint')}
          onPress={() => navigation.navigate('StockCount')}
        />
        <Row
          icon="scan-outline"
          title={t('dashboard.field.scan')}
          subtitle={t('dashboard.field.scanHint')}
          onPress={() => navigation.navigate('Scan')}
        />
      </Section>
    );
  }

  if (listed === undefined || !hasSynced) return null;
  return (
    <Section title={t('dashboard.start.title')}>
      {!hasSite && (
        <Row
          icon="location-outline"
          title={t('dashboard.start.site')}
          subtitle={t('dashboard.start.siteHint')}
          onPress={() => navigation.navigate('LocationEditor', {})}
        />
      )}
      <Row
        icon="camera-outline"
        title={t('dashboard.start.listing')}
        subtitle={t('dashboard.start.listingHint')}
        onPress={() => navigation.navigate('ListingEditor', {})}
      />
      <Row
        icon="grid-outline"
        title={t('dashboard.start.import')}
        subtitle={t('dashboard.start.importHint')}
        onPress={() => navigation.navigate('Import')}
      />
    </Section>
  );
}

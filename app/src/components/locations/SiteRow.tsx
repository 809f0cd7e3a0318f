import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { LocalSite } from '../../services';
import { activeAt, describePlace } from '../../utils/sites';
import { Badge, Row, SyncBadge } from '../ui';

export function SiteRow({ site, onPress }: { site: LocalSite; onPress(): void }) {
  const { t } = useTranslation();
  const { data: count } = useLocalQuery(['listedAt', site.id], ({ listings }) =>
    listings.count(activeAt(site)),
  );
  const place = describePlace(site);
  const listed = count === undefined ? null : t('common.listings', { count });
  const unsynced = site.syncState !== 'synced' && t(`syncState.${site.syncState}`);

  return (
    <Row
      icon={site.isPrimary ? 'star' : 'location-outline'}
      iconColor={site.isPrimary ? 'accent' : 'muted'}
      title={site.name}
      subtitle={place}
      accessibilityLabel={site.isPrimary ? `${site.name}, ${t('common.primary')}` : site.name}
      accessibilityHint={[place, listed, unsynced].filter(Boolean).join('. ')}
      onPress={onPress}
    >
      <View style={styles.badges}>
        {site.isPrimary && <Badge tone="info" label={t('common.primary')} />}
        {listed !== null && <Badge label={listed} />}
        <SyncBadge state={site.syncState} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});

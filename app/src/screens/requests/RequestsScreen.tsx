import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AfterFirstSync } from '../../components/AfterFirstSync';
import { RequestRow } from '../../components/requests/RequestRow';
import { SiteSwitcher } from '../../components/SiteSwitcher';
import {
  Chip,
  ChipStrip,
  EmptyState,
  ListPanel,
  Loaded,
  Screen,
  TabHeader,
  Text,
} from '../../components/ui';
import { colors, spacing } from '../../constants';
import { usePullToSync } from '../../hooks/sync/usePullToSync';
import { useOpenRequests } from '../../hooks/useOpenRequests';
import { useSelectedSiteId } from '../../hooks/useSelectedSiteId';
import type { TabProps } from '../../navigation/types';
import { changeFilter } from '../../stores/inventoryFilter';

export function RequestsScreen({ route, navigation }: TabProps<'Requests'>) {
  const { t } = useTranslation();
  const beyondStock = route.params?.beyondStock ?? false;
  const filtered = useSelectedSiteId() !== null || beyondStock;
  const query = useOpenRequests({ beyondStock });
  const refreshControl = usePullToSync();
  const count = query.data?.length ?? 0;

  function showAll() {
    changeFilter({ siteId: null });
    navigation.setParams({ beyondStock: false });
  }
  const empty = filtered ? (
    <EmptyState
      icon="funnel-outline"
      title={t('requests.noMatches')}
      action={{ label: t('requests.showAll'), variant: 'tinted', onPress: showAll }}
    />
  ) : (
    <EmptyState
      icon="reader-outline"
      title={t('requests.empty')}
      message={t('requests.emptyHint')}
    />
  );

  return (
    <Screen scroll={false} header={<TabHeader title={t('tab.Requests')} />}>
      <ListPanel>
        <ChipStrip>
          <SiteSwitcher />
          <Chip
            role="checkbox"
            label={t('requests.beyondStock')}
            selected={beyondStock}
            onPress={() => navigation.setParams({ beyondStock: !beyondStock })}
          />
        </ChipStrip>
        {count > 0 && (
          <View style={styles.summary}>
            <Text variant="caption" color="muted">
              {t('requests.count', { count })}
            </Text>
            <Text variant="caption" color="muted">
              {t('requests.soonestFirst')}
            </Text>
          </View>
        )}
        <Loaded query={query}>
          {(requests) =>
            count === 0 ? (
              <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.empty}>
                <AfterFirstSync>{empty}</AfterFirstSync>
              </ScrollView>
            ) : (
              <FlashList
                data={requests}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{ disabled: true }}
                refreshControl={refreshControl}
                renderItem={({ item }) => (
                  <RequestRow
                    request={item}
                    onPress={() => navigation.navigate('ListingDetail', { id: item.listingId })}
                  />
                )}
              />
            )
          }
        </Loaded>
      </ListPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: spacing.gap,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../components/inventory/FilterChips';
import { InventoryEmpty } from '../../components/inventory/InventoryEmpty';
import { InventoryHeader } from '../../components/inventory/InventoryHeader';
import { ListingList } from '../../components/inventory/ListingList';
import { ListingRow } from '../../components/inventory/ListingRow';
import { ListSummary } from '../../components/inventory/ListSummary';
import { QuickAdjustSheet } from '../../components/listing/QuickAdjustSheet';
import { SiteSwitcher } from '../../components/SiteSwitcher';
import { IconButton, Screen, SearchBox } from '../../components/ui';
import { colors, radius, spacing } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePullToSync } from '../../hooks/usePullToSync';
import type { LocalListing } from '../../services';
import { changeFilter, useInventoryFilter } from '../../stores/inventoryFilter';

export function InventoryScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshControl = usePullToSync();
  const { filter, sort } = useInventoryFilter();
  const [adjusting, setAdjusting] = useState<LocalListing | null>(null);

  const open = useCallback(
    ({ id }: LocalListing) => navigation.navigate('ListingDetail', { id }),
    [navigation],
  );

  return (
    <Screen scroll={false} header={<InventoryHeader />}>
      <View style={styles.content}>
        <SearchBox
          label={t('inventory.search')}
          value={filter.search ?? ''}
          onChangeText={(search) => changeFilter({ search })}
          trailing={
            <IconButton
              icon="scan-outline"
              variant="accent"
              label={t('inventory.scan')}
              onPress={() => navigation.navigate('Scan')}
            />
          }
        />
        <View style={styles.panel}>
          <FilterChips filter={filter} onChange={changeFilter}>
            <SiteSwitcher />
          </FilterChips>
          <ListingList
            filter={filter}
            sort={sort}
            renderSummary={(total) => <ListSummary total={total} />}
            renderRow={(listing) => (
              <ListingRow listing={listing} onPress={open} onPressQuantity={setAdjusting} />
            )}
            empty={<InventoryEmpty />}
            refreshControl={refreshControl}
          />
        </View>
      </View>
      {adjusting && <QuickAdjustSheet listing={adjusting} onClose={() => setAdjusting(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  panel: {
    flex: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { FilterChips } from '../../components/inventory/FilterChips';
import { InventoryHeader } from '../../components/inventory/InventoryHeader';
import { InventoryList } from '../../components/inventory/InventoryList';
import { SiteSwitcher } from '../../components/SiteSwitcher';
import { IconButton, Screen, SearchBox } from '../../components/ui';
import { colors, radius, spacing } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePullToSync } from '../../hooks/usePullToSync';
import { changeFilter, useInventoryFilter } from '../../stores/inventoryFilter';

/** Each part follows only its own share of the filter, so that a keystroke redraws little. */
export function InventoryScreen() {
  const refreshControl = usePullToSync();
  return (
    <Screen scroll={false} header={<InventoryHeader />}>
      <View style={styles.content}>
        <Search />
        <View style={styles.panel}>
          <Chips />
          <InventoryList refreshControl={refreshControl} />
        </View>
      </View>
    </Screen>
  );
}

function Search() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const search = useInventoryFilter(({ filter }) => filter.search ?? '');
  return (
    <SearchBox
      label={t('inventory.search')}
      value={search}
      onChangeText={(text) => changeFilter({ search: text })}
      trailing={
        <IconButton
          icon="scan-outline"
          variant="accent"
          label={t('inventory.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      }
    />
  );
}

function Chips() {
  const filter = useInventoryFilter(
    useShallow(({ filter: { statuses, lowStock, soldOut } }) => ({ statuses, lowStock, soldOut })),
  );
  return (
    <FilterChips filter={filter} onChange={changeFilter}>
      <SiteSwitcher />
    </FilterChips>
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

import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { FilterChips } from '../../components/inventory/FilterChips';
import { InventoryHeader } from '../../components/inventory/InventoryHeader';
import { InventoryList } from '../../components/inventory/InventoryList';
import { SiteSwitcher } from '../../components/SiteSwitcher';
import { IconButton, ListPanel, Screen, SearchBox } from '../../components/ui';
import { usePullToSync } from '../../hooks/sync/usePullToSync';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { changeFilter, updateFilter, useInventoryFilter } from '../../stores/inventoryFilter';

/** Each part follows only its own share of the filter, so that a keystroke redraws little. */
export function InventoryScreen() {
  const refreshControl = usePullToSync();
  return (
    <Screen scroll={false} header={<InventoryHeader />}>
      <ListPanel search={<Search />}>
        <Chips />
        <InventoryList refreshControl={refreshControl} />
      </ListPanel>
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
    <FilterChips filter={filter} onChange={updateFilter}>
      <SiteSwitcher />
    </FilterChips>
  );
}

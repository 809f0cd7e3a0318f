import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInventoryFilter } from '../../stores/inventoryFilter';
import { showMenu } from '../../stores/overlays';
import { IconButton, TabHeader } from '../ui';

const TOOLS = [
  { route: 'SelectListings', icon: 'checkbox-outline' },
  { route: 'StockCount', icon: 'clipboard-outline' },
  { route: 'FinishDrafts', icon: 'create-outline' },
  { route: 'Import', icon: 'download-outline' },
  { route: 'Availability', icon: 'document-text-outline' },
  { route: 'ExportInventory', icon: 'share-outline' },
] as const;

export function InventoryHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  async function openTools() {
    const route = await showMenu({
      title: t('inventory.more'),
      items: TOOLS.map(({ route, icon }) => ({
        value: route,
        icon,
        label: t(`inventory.tools.${route}.label`),
        detail: t(`inventory.tools.${route}.detail`),
      })),
    });
    if (route === 'SelectListings') {
      navigation.navigate(route, { filter: useInventoryFilter.getState().filter });
    } else if (route) {
      navigation.navigate(route);
    }
  }

  return (
    <TabHeader
      title={t('tab.Inventory')}
      actions={
        <>
          <IconButton icon="ellipsis-horizontal" label={t('inventory.more')} onPress={openTools} />
          <IconButton
            icon="add"
            variant="filled"
            label={t('inventory.add')}
            onPress={() => navigation.navigate('ListingEditor', {})}
          />
        </>
      }
    />
  );
}

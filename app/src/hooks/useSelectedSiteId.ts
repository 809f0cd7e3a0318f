import { useInventoryFilter } from '../stores/inventoryFilter';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/** The id of the selected site, or null for all sites. */
export const useSelectedSiteId = () =>
  useStoreWhileFocused(useInventoryFilter, ({ filter }) => filter.siteId ?? null);

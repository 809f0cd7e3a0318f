import { useAppNavigation } from '../useAppNavigation';
import { DASHBOARD_FILTERS } from '../../services';
import { replaceFilter, useInventoryFilter } from '../../stores/inventoryFilter';

/** For each figure on the Dashboard, how to open exactly the rows that it counted. */
export function useOpenCounted() {
  const navigation = useAppNavigation();
  const selectedOnly = () => Boolean(useInventoryFilter.getState().filter.siteId);

  const listings = (name: keyof typeof DASHBOARD_FILTERS) => () => {
    replaceFilter(DASHBOARD_FILTERS[name]);
    navigation.navigate('Tabs', { screen: 'Inventory' });
  };
  const requests = (beyondStock: boolean) => () =>
    navigation.navigate('Tabs', { screen: 'Requests', params: { beyondStock } });

  return {
    total: listings('total'),
    pending: listings('pending'),
    rejected: listings('rejected'),
    lowStock: listings('lowStock'),
    soldOut: listings('soldOut'),
    openRequests: requests(false),
    requestsBeyondStock: requests(true),
    sites: () =>
      navigation.navigate('Tabs', {
        screen: 'Locations',
        params: { selectedOnly: selectedOnly() },
      }),
  };
}

import { useEffect } from 'react';
import {
  changeFilter,
  resetInventoryFilter,
  useSelectedSiteId,
} from '../../stores/inventoryFilter';
import { useSites } from '../useSites';

/** Falls back to all sites when the selected one is deleted, and forgets filters at sign-out. */
export function useFilterUpkeep() {
  const siteId = useSelectedSiteId();
  const { data: sites } = useSites();
  const deleted = siteId !== null && sites?.every(({ id }) => id !== siteId);

  useEffect(() => {
    if (deleted) changeFilter({ siteId: null });
  }, [deleted]);

  useEffect(() => resetInventoryFilter, []);
}

import { useEffect } from 'react';
import {
  changeFilter,
  resetInventoryFilter,
  useInventoryFilter,
} from '../../stores/inventoryFilter';
import { useSites } from '../locations/useSites';

/** Falls back to all sites when the selected one is deleted, and forgets filters at sign-out. */
export function useFilterUpkeep() {
  const { data: sites } = useSites();
  const deleted = useInventoryFilter(({ filter: { siteId } }) =>
    Boolean(siteId && sites?.every(({ id }) => id !== siteId)),
  );

  useEffect(() => {
    if (deleted) changeFilter({ siteId: null });
  }, [deleted]);

  useEffect(() => resetInventoryFilter, []);
}

import { useCallback, useState, type ComponentProps } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalListing } from '../../services';
import { useInventoryFilter } from '../../stores/inventoryFilter';
import { QuickAdjustSheet } from '../listing/QuickAdjustSheet';
import { InventoryEmpty } from './InventoryEmpty';
import { ListingList } from './ListingList';
import { ListingRow } from './ListingRow';
import { ListSummary } from './ListSummary';

type InventoryListProps = Pick<ComponentProps<typeof ListingList>, 'refreshControl'>;

/** A tap on a row opens its listing, and a tap on its quantity opens Quick adjust. */
export function InventoryList({ refreshControl }: InventoryListProps) {
  const navigation = useAppNavigation();
  const { filter, sort } = useInventoryFilter();
  const [adjusting, setAdjusting] = useState<LocalListing | null>(null);
  const open = useCallback(
    ({ id }: LocalListing) => navigation.navigate('ListingDetail', { id }),
    [navigation],
  );
  const renderRow = useCallback(
    (listing: LocalListing) => (
      <ListingRow listing={listing} onPress={open} onPressQuantity={setAdjusting} />
    ),
    [open],
  );

  return (
    <>
      <ListingList
        filter={filter}
        sort={sort}
        renderSummary={(total) => <ListSummary total={total} />}
        renderRow={renderRow}
        empty={<InventoryEmpty />}
        refreshControl={refreshControl}
      />
      {adjusting && <QuickAdjustSheet listing={adjusting} onClose={() => setAdjusting(null)} />}
    </>
  );
}

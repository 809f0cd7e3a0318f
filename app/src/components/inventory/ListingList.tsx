import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useListingWindow } from '../../hooks/listings/useListingWindow';
import type { ListingFilter, ListingSort, LocalListing } from '../../services';
import { Loaded } from '../ui';
import { ListingRowPlaceholder } from './ListingRow';

/** Two rows or so past each edge: a search redraws every one of them on each keystroke. */
const DRAW_DISTANCE = 180;
const AS_SOON_AS_SEEN = { minimumViewTime: 0, itemVisiblePercentThreshold: 1 };

interface RowsProps extends Pick<FlashListProps<number>, 'refreshControl'> {
  /** Rows are recycled, so they must keep no state of their own. */
  renderRow(listing: LocalListing): ReactElement;
}

interface ListingListProps extends RowsProps {
  filter: ListingFilter;
  sort: ListingSort;
  /** Stays above the rows while there are any. */
  renderSummary?(total: number): ReactNode;
  empty: ReactNode;
}

/** Every matching listing, of which only those near the screen are in memory. */
export function ListingList({ filter, sort, renderSummary, empty, ...rows }: ListingListProps) {
  const { query, moveTo } = useListingWindow(filter, sort);
  return (
    <Loaded query={query}>
      {(window) =>
        window.total === 0 ? (
          <ScrollView
            refreshControl={rows.refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.empty}
          >
            {empty}
          </ScrollView>
        ) : (
          <>
            {renderSummary?.(window.total)}
            <Rows {...rows} window={window} onMove={moveTo} />
          </>
        )
      }
    </Loaded>
  );
}

interface WindowProps extends RowsProps {
  window: { view: string; offset: number; rows: LocalListing[]; total: number };
  onMove(firstVisible: number): void;
}

/** FlashList measures itself whenever it is drawn, so it is left alone until new rows arrive. */
const Rows = memo(function Rows({ window, onMove, renderRow, refreshControl }: WindowProps) {
  const { view, offset, rows, total } = window;
  const list = useRef<FlashListRef<number>>(null);
  // FlashList places unseen rows by the heights that it has measured. Given them all before it has
  // measured any, it guesses, and a jump down the list lands in a gap.
  const [measured, setMeasured] = useState(false);
  const length = measured ? total : offset + rows.length;
  const positions = useMemo(() => Array.from({ length }, (_, position) => position), [length]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  return (
    <FlashList
      ref={list}
      data={positions}
      keyExtractor={String}
      drawDistance={DRAW_DISTANCE}
      renderItem={({ item }) => {
        const listing = rows[item - offset];
        return listing ? renderRow(listing) : <ListingRowPlaceholder />;
      }}
      onLoad={() => setMeasured(true)}
      viewabilityConfig={AS_SOON_AS_SEEN}
      onViewableItemsChanged={({ viewableItems: [first] }) => first && onMove(first.item)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});

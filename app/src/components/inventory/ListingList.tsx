import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useDeferredValue,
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

/** A row is known by its position, so none ever moves and there is nothing to make up for. */
const ROWS_KEEP_THEIR_PLACE = { disabled: true };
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
  const deferred = useDeferredValue(query.data);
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
            <Rows
              {...rows}
              window={window}
              lagging={deferred && deferred.view !== window.view ? deferred : window}
              onMove={moveTo}
            />
          </>
        )
      }
    </Loaded>
  );
}

interface WindowProps extends RowsProps {
  window: { view: string; offset: number; rows: LocalListing[]; total: number };
  /** For the rows past the first screenful, which change once a new view's first have shown. */
  lagging: WindowProps['window'];
  onMove(firstVisible: number): void;
}

/** FlashList measures itself whenever it is drawn, so it is left alone until new rows arrive. */
const Rows = memo(function Rows(props: WindowProps) {
  const { window, lagging, onMove, renderRow, refreshControl } = props;
  const { view, offset, rows, total } = window;
  const [screenful, setScreenful] = useState(0);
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
      maintainVisibleContentPosition={ROWS_KEEP_THEIR_PLACE}
      renderItem={({ item }) => {
        const source = item < screenful ? window : lagging;
        const listing = source.rows[item - source.offset];
        return listing ? renderRow(listing) : <ListingRowPlaceholder />;
      }}
      onLoad={() => setMeasured(true)}
      viewabilityConfig={AS_SOON_AS_SEEN}
      onViewableItemsChanged={({ viewableItems: inSight }) => {
        if (inSight[0]) onMove(inSight[0].item);
        if (inSight.length > screenful) setScreenful(inSight.length);
      }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});

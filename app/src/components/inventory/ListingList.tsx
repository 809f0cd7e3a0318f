import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { replaceEqualDeep } from '@tanstack/react-query';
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

/** Short at the top, where each key of a search redraws the rows, and long ahead of a fling. */
const DRAW_DISTANCE = { atTop: 140, scrolled: 450 };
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
  const [scrolled, setScrolled] = useState(false);
  const list = useRef<FlashListRef<number>>(null);
  // FlashList places unseen rows by the heights that it has measured. Given them all before it has
  // measured any, it guesses, and a jump down the list lands in a gap.
  const [measured, setMeasured] = useState(false);
  const length = measured ? total : offset + rows.length;
  const positions = useMemo(() => Array.from({ length }, (_, position) => position), [length]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  function follow(inSight: number[]) {
    const [first] = inSight;
    if (first === undefined) return;
    onMove(first);
    setScrolled(first > 0);
    setScreenful(Math.max(screenful, inSight.length));
  }

  return (
    <FlashList
      ref={list}
      data={positions}
      keyExtractor={String}
      drawDistance={scrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      renderItem={({ item }) => {
        const source = item < screenful ? window : lagging;
        return <Row listing={source.rows[item - source.offset]} renderRow={renderRow} />;
      }}
      onLoad={() => setMeasured(true)}
      viewabilityConfig={AS_SOON_AS_SEEN}
      onViewableItemsChanged={({ viewableItems }) => follow(viewableItems.map(({ item }) => item))}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

type RowProps = Pick<RowsProps, 'renderRow'> & { listing: LocalListing | undefined };

/** Each read makes new objects, most of them for rows that are already drawn just so. */
const Row = memo(
  function Row({ listing, renderRow }: RowProps) {
    return listing ? renderRow(listing) : <ListingRowPlaceholder />;
  },
  (drawn, next) =>
    drawn.renderRow === next.renderRow &&
    replaceEqualDeep(drawn.listing, next.listing) === drawn.listing,
);

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});

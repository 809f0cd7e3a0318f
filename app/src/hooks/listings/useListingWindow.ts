import { useCallback, useState } from 'react';
import type { ListingFilter, ListingSort } from '../../services';
import { useLocalQuery } from '../useLocalQuery';

/** The window moves once per this many rows scrolled. */
const STEP = 20;
const ROWS_BEHIND = 40;
const ROWS_AHEAD = 70;

/** Counts the matching listings, and reads only those around the first visible row. */
export function useListingWindow(filter: ListingFilter, sort: ListingSort) {
  const view = JSON.stringify([filter, sort]);
  const [anchor, setAnchor] = useState(0);
  const [anchoredView, setAnchoredView] = useState(view);
  if (anchoredView !== view) {
    setAnchoredView(view);
    setAnchor(0);
  }

  const query = useLocalQuery(
    ['listingWindow', view, anchor],
    async ({ listings }) => {
      const offset = Math.max(0, anchor - ROWS_BEHIND);
      const limit = anchor + ROWS_AHEAD - offset;
      return { view, offset, ...(await listings.window(filter, { sort, offset, limit })) };
    },
    { keepPrevious: true },
  );

  const moveTo = useCallback(
    (firstVisible: number) => setAnchor(firstVisible - (firstVisible % STEP)),
    [],
  );
  return { query, moveTo };
}

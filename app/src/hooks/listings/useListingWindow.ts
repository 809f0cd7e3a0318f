import type { QueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { ListingFilter, ListingSort, LocalListing } from '../../services';
import { updateRefetchingQueries } from '../../utils/localQueries';
import { useLocalQuery } from '../useLocalQuery';

const QUERY_NAME = 'listingWindow';

/** The window moves once per this many rows scrolled. */
const STEP = 20;
const ROWS_BEHIND = 40;
const ROWS_AHEAD = 70;

export interface ListingWindow {
  /** The serialised filter and sort. */
  view: string;
  /** The index of `rows[0]` among all matches. */
  offset: number;
  rows: LocalListing[];
  /** The number of all matches. */
  total: number;
}

/** Replaces the row of a just-committed `listing` in the focused list, ahead of its refetch. */
export function updateListingRow(client: QueryClient, listing: LocalListing) {
  updateRefetchingQueries<ListingWindow>(client, [QUERY_NAME], (window) => ({
    ...window,
    rows: window.rows.map((row) => (row.id === listing.id ? listing : row)),
  }));
}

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
    [QUERY_NAME, view, anchor],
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

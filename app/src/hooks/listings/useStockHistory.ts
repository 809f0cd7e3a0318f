import type { StockEvent } from '@stockbed/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../context';
import type { LocalListing } from '../../services';
import { useIsOffline } from '../sync/useSyncStatus';
import { useLocalQuery } from '../useLocalQuery';

/** Newest first: from the server when it answers, and otherwise as it was last loaded. */
export function useStockHistory({ id, version, syncState }: LocalListing) {
  const { api, scratch } = useServices();
  const offline = useIsOffline();
  const key = `history:${id}` as const;

  const remembered = useLocalQuery([key], () => scratch.get<StockEvent[]>(key));
  const loaded = useInfiniteQuery({
    queryKey: ['stockHistory', id, version],
    async queryFn({ pageParam }) {
      const page = await api.stockHistory(id, pageParam || undefined);
      if (!pageParam) await scratch.set(key, page.items);
      return page;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    // The server may not know a listing that has unsent changes.
    enabled: !offline && syncState === 'synced',
  });

  function shortfall() {
    if (offline) return 'offline';
    if (syncState !== 'synced') return 'unsent';
    return loaded.isError ? 'failed' : null;
  }

  return {
    events: loaded.data?.pages.flatMap((page) => page.items) ?? remembered.data ?? null,
    /** Why the events may not be the latest. */
    shortfall: shortfall(),
    hasEarlier: loaded.hasNextPage && !offline,
    loadEarlier: loaded.fetchNextPage,
    retry: loaded.refetch,
  } as const;
}

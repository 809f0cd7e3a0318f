import { notifyManager, QueryClient, queryOptions, type QueryKey } from '@tanstack/react-query';

const LOCAL = 'local';

// A result is drawn as it arrives. The usual timer would let a sync's next page go first.
notifyManager.setScheduler(queueMicrotask);

/**
 * SQLite is the cache, so a result is dropped as soon as nothing shows it, and a form never opens
 * on an old one. Connectivity is only a hint, and never holds a call back.
 */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', gcTime: 0, retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** A read of the phone's database, which stays fresh until the next commit. */
export const localQuery = <Data>(key: QueryKey, read: () => Promise<Data>) =>
  queryOptions({ queryKey: [LOCAL, ...key], queryFn: () => read(), staleTime: Infinity });

/**
 * Applies `updater` to the cached results under `key` that are being refetched, so that a committed
 * write renders before the refetch ends. Idle queries are skipped: setting their data would clear
 * their invalidation, and an unfocused screen would then not refetch when it regains focus.
 */
export function updateRefetchingQueries<Data>(
  client: QueryClient,
  key: QueryKey,
  updater: (data: Data) => Data,
) {
  client.setQueriesData<Data>(
    { queryKey: [LOCAL, ...key], fetchStatus: 'fetching' },
    (data) => data && updater(data),
  );
}

/**
 * A read that is under way finishes and then runs again. Cancelling it would leave screens empty
 * for as long as a first sync keeps committing pages.
 */
export function rereadLocalQueries(client: QueryClient) {
  // Reads take turns, and the newest are those of the screen that the user is looking at.
  const queries = client.getQueryCache().findAll({ queryKey: [LOCAL] });
  for (const query of queries.reverse()) {
    const reread = () =>
      client.invalidateQueries({ predicate: (each) => each === query }, { cancelRefetch: false });
    if (query.state.fetchStatus === 'fetching') void query.promise?.then(reread, reread);
    else void reread();
  }
}

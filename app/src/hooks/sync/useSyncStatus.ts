import { useServices } from '../../context';
import type { SyncStatus } from '../../services';
import { useStoreWhileFocused } from '../useStoreWhileFocused';

/** Keep `selector` narrow: the status changes many times in one sync. */
export const useSyncStatus = <Selected>(selector: (status: SyncStatus) => Selected) =>
  useStoreWhileFocused(useServices().sync.status, selector);

/** The server did not answer when last asked. */
export const useIsOffline = () => useSyncStatus(({ reachable }) => reachable === false);

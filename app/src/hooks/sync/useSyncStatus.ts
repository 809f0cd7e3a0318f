import { useStore } from 'zustand';
import { useServices } from '../../context';
import type { SyncStatus } from '../../services';

/** Pick only what is shown: the status changes many times in one sync. */
export const useSyncStatus = <Part>(pick: (status: SyncStatus) => Part) =>
  useStore(useServices().sync.status, pick);

/** The server did not answer when last asked. */
export const useIsOffline = () => useSyncStatus(({ reachable }) => reachable === false);

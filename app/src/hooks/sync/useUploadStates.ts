import type { UploadState } from '../../services/outbox/queue';
import { useLocalQuery } from '../useLocalQuery';
import { useIsOffline, useSyncStatus } from './useSyncStatus';

/** The state of each photo that still has to go up, by key. */
export function useUploadStates(): Record<string, UploadState> {
  const offline = useIsOffline();
  const uploadingKey = useSyncStatus((status) => status.uploadingKey);
  const { data = {} } = useLocalQuery(
    ['uploadStates', uploadingKey],
    ({ outbox }) => outbox.uploadStates(uploadingKey),
    { keepPrevious: true },
  );
  // The engine tries even with no signal. To a grower that is waiting, not a failure.
  return offline ? Object.fromEntries(Object.keys(data).map((key) => [key, 'local'])) : data;
}

import { useSyncStatus } from '../../stores/syncStatus';
import { useLocalQuery } from '../useLocalQuery';

/** The state of each photo that still has to go up, by key. */
export function useUploadStates() {
  const uploadingKey = useSyncStatus((status) => status.uploadingKey);
  const { data = {} } = useLocalQuery(
    ['uploadStates', uploadingKey],
    ({ outbox }) => outbox.uploadStates(uploadingKey),
    { keepPrevious: true },
  );
  return data;
}

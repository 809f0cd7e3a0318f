import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useServices } from '../context';
import type { Services } from '../services';
import { localQuery } from '../utils/localQueries';

interface Options {
  enabled?: boolean;
  /** Goes on showing the last result while that of a new key is read. */
  keepPrevious?: boolean;
  /** Keeps the result while nothing shows it, for the next screen to open with. */
  remember?: boolean;
}

/**
 * Reads the phone's database, and again after each commit. A screen that is out of sight catches
 * up when it returns. `key` must hold everything that `read` depends on.
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  read: (services: Services) => Promise<Data>,
  { enabled = true, keepPrevious = false, remember = false }: Options = {},
) {
  const services = useServices();
  const focused = useIsFocused();
  return useQuery({
    ...localQuery(key, () => read(services)),
    enabled: enabled && focused,
    gcTime: remember ? Infinity : 0,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

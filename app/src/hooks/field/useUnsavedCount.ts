import { useIsFocused } from '@react-navigation/native';
import { readLines } from '../../services/field/count';
import { useLocalQuery } from '../useLocalQuery';

/** How many lines have been counted on this phone and not saved yet. */
export function useUnsavedCount() {
  // Lines are stored without telling screens, so this starts afresh at each return.
  return useLocalQuery(['unsavedCount', useIsFocused()], readLines).data?.size ?? 0;
}

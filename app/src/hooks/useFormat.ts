import { useSupplier } from '../context';
import { usePreferences } from '../stores/preferences';
import { formatFor } from '../utils/format';

/** Writes figures, prices, sizes and dates in the user's language and units. */
export function useFormat() {
  const { language, units } = usePreferences();
  return formatFor(language, units, useSupplier()?.currency);
}

/**
 * Compares strings in the device locale, with digit runs by value: `Field 2` before `Field 10`.
 * The collator is shared because `localeCompare` constructs one per call on Android.
 */
export const compareText = new Intl.Collator(undefined, { numeric: true }).compare;

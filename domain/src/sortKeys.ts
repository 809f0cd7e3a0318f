// Sort keys compare by code point, so SQLite can order by them without a custom collation.
// The phone stores them: after a format change, append a phone migration to trigger a rebuild.
import type { ListingFields } from './listings/listing';
import { fold } from './names';

const DECIMAL_NUMBER = /(\d+)(?:[.,](\d+))?/g;
const INTEGER_DIGITS = 5;
const FRACTION_DIGITS = 3;

/** Sorts before every printable character, and never occurs in the output of `fold`. */
const KEY_SEPARATOR = '\t';

/** Pads each number in `text` to a fixed width, so that `7L` < `7.5L` < `10L`. */
function getTextSortKey(text: string | null): string {
  if (!text) return '';
  return fold(text).replace(
    DECIMAL_NUMBER,
    (_match, integer: string, fraction = '') =>
      integer.padStart(INTEGER_DIGITS, '0') + fraction.padEnd(FRACTION_DIGITS, '0'),
  );
}

function getIntegerSortKey(value: number | null): string {
  return value === null ? '' : String(value).padStart(INTEGER_DIGITS, '0');
}

/** Builds a composite key. Earlier elements of `keys` take precedence. */
export function joinSortKeys(keys: string[]): string {
  return keys.join(KEY_SEPARATOR);
}

export function compareSortKeys(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Orders by ascending size. A null field sorts first. */
export function getSizeSortKey(listing: ListingFields): string {
  return joinSortKeys([
    getIntegerSortKey(listing.heightCm),
    getTextSortKey(listing.containerSize),
    getIntegerSortKey(listing.caliperMm),
    getTextSortKey(listing.grade),
  ]);
}

/** Orders by `commonName`, then `botanicalName`, then size. */
export function getNameSortKey(listing: ListingFields): string {
  return joinSortKeys([
    getTextSortKey(listing.commonName),
    getTextSortKey(listing.botanicalName),
    getSizeSortKey(listing),
  ]);
}

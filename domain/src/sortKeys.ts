// Sort keys compare by code point, so SQLite can order by them without a custom collation.
// The phone stores them: after a format change, append a phone migration to trigger a rebuild.
import type { ListingFields } from './listings/listing';
import { fold } from './names';

const DECIMAL_NUMBER = /(\d+)(?:[.,](\d+))?/g;
const GROUPED_THOUSANDS = /([1-9]\d*)[.,](\d00)(?!\d)/g;
const MIXED_FRACTION = /(\d)(?: (1\/4|1\/2|3\/4)| ?([¼½¾]))/g;
const DECIMALS_BY_FRACTION: Record<string, string> = {
  '1/4': '25',
  '¼': '25',
  '1/2': '5',
  '½': '5',
  '3/4': '75',
  '¾': '75',
};
const INTEGER_DIGITS = 8;
const FRACTION_DIGITS = 3;

/** The ASCII unit separator. It sorts before every printable character, and `fold` keeps it. */
const FIELD_SEPARATOR = '\x1f';

/** Rewrites `1,000` as `1000`, and `2 1/2` or `2½` as `2.5`. */
function normalizeNumbers(text: string): string {
  return text
    .replace(GROUPED_THOUSANDS, '$1$2')
    .replace(
      MIXED_FRACTION,
      (_match, digit: string, slashed: string | undefined, glyph: string) => {
        return `${digit}.${DECIMALS_BY_FRACTION[slashed ?? glyph]}`;
      },
    );
}

function padNumber(_match: string, integer: string, fraction = ''): string {
  return integer.padStart(INTEGER_DIGITS, '0') + fraction.padEnd(FRACTION_DIGITS, '0');
}

/**
 * Builds a key that orders by each of `values` in turn, with null first.
 * Numbers are padded to a fixed width, so that `7L` < `7.5L` < `10L`.
 */
export function buildSortKey(values: (string | number | null)[]): string {
  const text = fold(values.join(FIELD_SEPARATOR));
  return normalizeNumbers(text).replace(DECIMAL_NUMBER, padNumber);
}

export function compareSortKeys(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Returns the size fields of `listing` in order of sort precedence. */
export function getSizeValues(listing: ListingFields) {
  return [listing.heightCm, listing.containerSize, listing.caliperMm, listing.grade];
}

/** Orders by `commonName`, then `botanicalName`, then ascending size. */
export function getNameSortKey(listing: ListingFields): string {
  return buildSortKey([listing.commonName, listing.botanicalName, ...getSizeValues(listing)]);
}

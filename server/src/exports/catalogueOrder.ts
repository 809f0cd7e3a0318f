import {
  buildSortKey,
  CATEGORIES,
  compareSortKeys,
  fold,
  getSizeValues,
  type Category,
  type Listing,
} from '@stockbed/domain';

const { compare } = new Intl.Collator('en', { numeric: true });

/** A draft may have no category yet. */
export const categoryOf = (listing: Listing): Category => listing.category ?? 'other';

/** Sorts by category, then botanical name, then ascending size. */
export function sortCatalogue(listings: Listing[]): Listing[] {
  return listings
    .map((listing) => ({
      listing,
      category: CATEGORIES.indexOf(categoryOf(listing)),
      name: fold(listing.botanicalName ?? listing.commonName),
      sizeKey: buildSortKey(getSizeValues(listing)),
      tieBreaker: [listing.locationId, listing.id].join(' '),
    }))
    .sort(
      (a, b) =>
        a.category - b.category ||
        compare(a.name, b.name) ||
        compareSortKeys(a.sizeKey, b.sizeKey) ||
        compare(a.tieBreaker, b.tieBreaker),
    )
    .map(({ listing }) => listing);
}

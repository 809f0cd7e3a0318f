import {
  CATEGORIES,
  compareSortKeys,
  fold,
  getSizeSortKey,
  joinSortKeys,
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
      sizeKey: joinSortKeys([getSizeSortKey(listing), listing.locationId ?? '', listing.id]),
    }))
    .sort(
      (a, b) =>
        a.category - b.category || compare(a.name, b.name) || compareSortKeys(a.sizeKey, b.sizeKey),
    )
    .map(({ listing }) => listing);
}

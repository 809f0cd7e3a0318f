import { CATEGORIES, fold, type Category, type Listing } from '@stockbed/domain';

const { compare } = new Intl.Collator('en', { numeric: true });

/** A draft may have no category yet. */
export const categoryOf = (listing: Listing): Category => listing.category ?? 'other';

/** As the trade lists plants: by category, then by botanical name, then from small to large. */
export function inCatalogueOrder(listings: Listing[]): Listing[] {
  return listings
    .map((listing) => ({
      listing,
      category: CATEGORIES.indexOf(categoryOf(listing)),
      name: fold(listing.botanicalName ?? listing.commonName),
      height: listing.heightCm ?? 0,
      size: [listing.containerSize, listing.grade, listing.locationId, listing.id].join(' '),
    }))
    .sort(
      (a, b) =>
        a.category - b.category ||
        compare(a.name, b.name) ||
        a.height - b.height ||
        compare(a.size, b.size),
    )
    .map(({ listing }) => listing);
}

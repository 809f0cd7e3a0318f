import { fold, getNameSortKey, isLowStock, toCents, type Listing } from '@stockbed/domain';
import { isLocalPhoto } from './localPhotos';

/** Sorts as people walk: bed B2 comes before B10. */
export const bedOrderOf = (bed: string) =>
  fold(bed).replace(/\d+/g, (digits) => digits.padStart(8, '0'));

function getSearchText(listing: Listing) {
  const { commonName, botanicalName, containerSize, grade, sku, barcode, bed } = listing;
  return fold([commonName, botanicalName, containerSize, grade, sku, barcode, bed].join(' '));
}

/** Derives the filter and sort columns. All are null if `listing` is null. */
export function getListingColumns(listing: Listing | null) {
  const cover = listing?.photos[0];
  return {
    status: listing && listing.status,
    siteId: listing && listing.locationId,
    quantity: listing && listing.quantity,
    lowStock: listing && isLowStock(listing),
    priceCents: listing?.unitPrice ? toCents(listing.unitPrice) : null,
    search: listing && getSearchText(listing),
    nameSortKey: listing && getNameSortKey(listing),
    bedOrder: listing?.bed ? bedOrderOf(listing.bed) : null,
    coverKey: cover && !isLocalPhoto(cover) ? cover.key : null,
    createdAt: listing && Date.parse(listing.createdAt),
    updatedAt: listing && Date.parse(listing.updatedAt),
  };
}

import type { Services } from '..';
import type { ListingFilter } from '../inventory/listingFilter';

/** The ids of matching listings, site by site and then bed by bed. Those with no site come last. */
export async function walkingOrder(
  { listings, sites }: Pick<Services, 'listings' | 'sites'>,
  filter: ListingFilter,
): Promise<string[]> {
  const siteIds = filter.siteId ? [] : (await sites.list()).map(({ id }) => id);
  const rounds = await Promise.all(
    [...siteIds, filter.siteId].map((siteId) => listings.ids({ ...filter, siteId }, 'bed')),
  );
  return [...new Set(rounds.flat())];
}

import { isInStock, usualPaper, type AvailabilityQuery } from '@stockbed/domain';
import { parseListing } from '../../listings/records';
import { sortCatalogue } from '../catalogueOrder';
import { siteNameLookup, type Settled, type Stock } from '../stock';
import { WORDING } from '../wording';

/** What an availability list says, whatever its format. */
export function toCatalogue(
  { supplier, sites, records }: Stock,
  query: Settled<AvailabilityQuery>,
) {
  const homeSiteId = query.locationId ?? supplier.primaryLocationId;
  const homeSite = sites.find((site) => site.id === homeSiteId);
  // The country decides how figures and dates are written: 1,150.00 in Texas, 1150,00 in Spain.
  const locale = [query.language, homeSite?.country].filter(Boolean).join('-');
  const longDate = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });

  return {
    ...query,
    supplier,
    /** The site whose address heads the list. */
    homeSite,
    paper: query.paper ?? usualPaper(homeSite?.country),
    listings: sortCatalogue(records.map((record) => parseListing(record)).filter(isInStock)),
    siteName: siteNameLookup(sites),
    words: WORDING[query.language],
    longDate: longDate.format(new Date(query.date)),
    counts: new Intl.NumberFormat(locale),
    prices: new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: supplier.currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: 2,
    }),
  };
}

export type Catalogue = ReturnType<typeof toCatalogue>;

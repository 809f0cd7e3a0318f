import { isRootForm, splitContainer } from '../cells/containers';
import { splitClosingPrice } from '../cells/numbers';
import { withRole, type Column } from '../layout/column';
import { mentions } from '../layout/siteRoles';
import { siteInTitle, sizeInTitle } from '../layout/titles';

/** A size or a site that titles columns of its own. A line gives a row for each that it fills. */
export interface Offer {
  size?: string;
  isPot?: boolean;
  site?: string;
  /** The price in a title such as `1 gal $6.00`. */
  titlePrice?: string;
  prices?: Column;
  quantities?: Column;
  reserved?: Column;
}

function sizesOf(columns: Column[]): Offer[] {
  const sizes = new Map<string, Offer & { size: string }>();
  for (const column of withRole(columns, 'priceOfSize', 'quantityOfSize')) {
    const size = sizeInTitle(column.title) ?? column.title;
    sizes.set(size.toLowerCase(), {
      size,
      titlePrice: splitClosingPrice(column.title).price,
      [column.role === 'priceOfSize' ? 'prices' : 'quantities']: column,
      ...sizes.get(size.toLowerCase()),
    });
  }
  // Sizes grow from left to right, so a `4"` that stands before a pot is a pot too.
  const all = [...sizes.values()];
  const lastPot = all.findLastIndex(
    ({ size }) => splitContainer(size).rest.trim() === '' && !isRootForm(size),
  );
  return all.map((each, position) => ({ ...each, isPot: position <= lastPot }));
}

function sitesOf(columns: Column[]): Offer[] {
  const sites = withRole(columns, 'quantityAtSite').map((quantities) => {
    const site = siteInTitle(quantities.title) || quantities.title;
    const own = columns.filter(({ title }) => mentions(title, site));
    const [[prices], [reserved]] = [withRole(own, 'unitPrice'), withRole(own, 'reserved')];
    return { site, quantities, prices, reserved };
  });
  // A plain quantity that the user leaves beside them is that of the usual site.
  const usual = withRole(columns, 'quantity').map((quantities) => ({ quantities }));
  return sites.length > 0 ? [...usual, ...sites] : [];
}

export const offersOf = (columns: Column[]) => [...sizesOf(columns), ...sitesOf(columns)];

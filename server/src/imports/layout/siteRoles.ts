import { isCount } from '../cells/numbers';
import { isTotal } from '../cells/remarks';
import { assign, isHidden, isMostly, undecided, type Column } from './column';
import { LATER_STOCK_RANK } from './titleRules';
import { isPlace, siteInTitle, titleWords } from './titles';

export const mentions = (text: string, name: string) =>
  ` ${titleWords(text)} `.includes(` ${titleWords(name) || name} `);

/** The columns that could each be the stock for sale at one site. */
function partialCounts(columns: Column[]): Column[] {
  // Beside reserved stock, only what is called available is all for sale.
  const rankBelow = undecided(columns, 'reserved').length > 0 ? 1 : LATER_STOCK_RANK;
  return undecided(columns, 'quantity', 'onHand', undefined)
    .filter(
      ({ title, meaning }) =>
        siteInTitle(title) && !isTotal(title) && (meaning?.rank ?? 1) < rankBelow,
    )
    .filter((column) => !isHidden(column) && (!column.sample[0] || isMostly(column, isCount)));
}

/** A count whose title names a site, and those worded like it: `Qty Dayton | Qty Boring`. */
function titledBySites(counts: Column[], siteNames: string[]): Column[] {
  const namesSite = ({ title }: Column) =>
    isPlace(title) ||
    siteNames.some((name) => mentions(title, name) || mentions(name, siteInTitle(title)));
  const wordingOf = ({ title }: Column) =>
    titleWords(title)
      .replace(titleWords(siteInTitle(title)), '')
      .trim();
  const named = counts
    .filter(namesSite)
    .sort((a, b) => (a.meaning?.rank ?? 1) - (b.meaning?.rank ?? 1));
  const wording = named[0] && wordingOf(named[0]);
  return (wording ? counts : named).filter((column) => wordingOf(column) === wording);
}

/** Finds a quantity column for each site, and the sites' own prices and reserved stock. */
export function assignSitesAsColumns(columns: Column[], siteNames: string[]) {
  const counts = partialCounts(columns);
  const sites = titledBySites(counts, siteNames);
  const areFilled = sites.some(({ sample }) => sample.length > 0);
  if (sites.length < 2 || !areFilled || undecided(columns, 'location').length > 0) return;

  for (const column of undecided(columns, 'quantity', 'onHand')) assign(column, 'ignore');
  for (const site of sites) {
    assign(site, 'quantityAtSite');
    const own = columns.filter(({ title }) => mentions(title, siteInTitle(site.title)));
    for (const role of ['unitPrice', 'reserved'] as const) assign(undecided(own, role)[0], role);
  }
  // Counts under an unknown title next to the sites may be one more of them.
  for (const column of undecided(counts, undefined)) {
    column.isPassedOver = sites.some(({ index }) => Math.abs(index - column.index) === 1);
  }
}

import { isFullPlantName } from '../cells/names';
import { isFigure, isMoney, isTick, splitClosingPrice } from '../cells/numbers';
import { assign, hasRole, isHidden, isMostly, undecided, withRole, type Column } from './column';
import { sizeInTitle } from './titles';

/** Beside other sizes this is one too. Alone, it says what its column measures or counts. */
const KIND_OF_SIZE = /^(gal|gallon|flat|tray)s?\.?$/i;

/** Girths and heights such as `8-10 | 10-12` share their bounds, which price tiers do not. */
function titledByRanges(columns: Column[]): Column[] {
  const ranges = columns.flatMap((column) => {
    const [, low = 0, high = 0] = /^(\d+) ?[-/] ?(\d+)$/.exec(column.title)?.map(Number) ?? [];
    return low < high && high <= 2 * low ? { column, low, high } : [];
  });
  const adjoin = ranges.some(({ high }) => ranges.some(({ low }) => low === high));
  return adjoin ? ranges.map(({ column }) => column) : [];
}

/** In `1 gal | Price | 5 gal | Price`, each price is that of the size before it. */
function nameAfterSizes(columns: Column[]) {
  for (const kind of ['unitPrice', 'quantity'] as const) {
    const followers = undecided(columns, kind).flatMap((column) => {
      const size = sizeInTitle(columns[columns.indexOf(column) - 1]?.title ?? '');
      return size && !sizeInTitle(column.title) ? { column, size } : [];
    });
    if (followers.length < 2) continue;
    for (const { column, size } of followers) column.title = `${size} ${column.title}`;
  }
}

function titledBySizes(columns: Column[]): Column[] {
  const ranges = titledByRanges(columns);
  const holdsNames = (column: Column) =>
    isMostly(column, (cell) =>
      column === columns[0] ? !isFigure(cell) : isFullPlantName(cell.text),
    );
  const sized = columns
    .filter((column) => sizeInTitle(column.title) ?? ranges.includes(column))
    .filter((column) => !column.role && !isHidden(column) && !holdsNames(column));
  const certain = sized
    .filter(({ title }) => !KIND_OF_SIZE.test(sizeInTitle(title) ?? ''))
    .filter(
      ({ title, sample }) => /\d/.test(title) || sample.some(isFigure) || sample.every(isTick),
    );
  // Beside a size column, a lone `Liner price` is just another price.
  const hasSizeColumn = undecided(columns, 'size', 'containerSize').some(
    (column) => !sized.includes(column),
  );
  return certain.length >= (hasSizeColumn ? 2 : 1) ? sized : [];
}

const saysPrice = ({ meaning, title }: Column) =>
  meaning?.kind === 'unitPrice' || /[$€£]/.test(splitClosingPrice(title).rest);

/** Finds the columns whose title is a size, and whether they hold its prices or its quantities. */
export function assignSizesAsColumns(columns: Column[], isPriceList: boolean) {
  nameAfterSizes(columns);
  const sized = titledBySizes(columns);
  const others = columns.filter((column) => !sized.includes(column));

  for (const column of sized.filter(saysPrice)) assign(column, 'priceOfSize');
  for (const column of undecided(sized, 'quantity')) assign(column, 'quantityOfSize');
  const bare = sized.filter(({ role }) => !role);
  const counted = withRole(sized, 'quantityOfSize').map(({ title }) => sizeInTitle(title));
  const holdPrices =
    bare.some(({ title, sample }) => sample.some(isMoney) || counted.includes(title)) ||
    (isPriceList && undecided(others, 'unitPrice').length === 0 && !hasRole(sized, 'priceOfSize'));
  for (const column of bare) assign(column, holdPrices ? 'priceOfSize' : 'quantityOfSize');

  // Among the prices of sizes, an unknown title is the nursery's own word for a pot.
  const ownPots = undecided(others, undefined).filter(
    (column) => column.title && isMostly(column, isMoney),
  );
  if (holdPrices && bare.length > 1) for (const column of ownPots) assign(column, 'priceOfSize');
}

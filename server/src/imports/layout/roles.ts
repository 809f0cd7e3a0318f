import {
  DIMENSIONS,
  idSchema,
  INVENTORY_COLUMNS,
  type ColumnRole,
  type LengthUnit,
} from '@stockbed/domain';
import { isGroupName } from '../cells/categories';
import { findMeasures } from '../cells/measures';
import { isOnlySize } from '../cells/names';
import { isAmount, isCount, isMoney } from '../cells/numbers';
import type { Cell } from '../files/sheet';
import { assign, hasRole, isMostly, undecided, withRole, type Column } from './column';
import { assignNames, isCode } from './nameRoles';
import { isPriceTier, sizeInTitle, titleWords, unitInTitle } from './titles';

/** Of the columns in each group, one is read. */
const RIVALS: ColumnRole[][] = [
  ['quantity', 'onHand'],
  ['unitPrice'],
  ['reserved'],
  ['botanicalName'],
  ['commonName'],
  ['category'],
  ['containerSize'],
  ['heightCm'],
  ['spreadCm'],
  ['caliperMm'],
  ['lowStockThreshold'],
  ['sku'],
  ['barcode'],
  ['location'],
  ['listingId'],
  ['stamp'],
];
/** Every column of these kinds is read, and their cells are joined. */
const JOINED: ColumnRole[] = ['size', 'grade', 'notes', 'bed', 'ignore'];

const GROWING_ADVICE = /\b(sun|light|exposure|soil|moisture|water|bloom (time|season))\b/;

const isSize = ({ text }: Cell) => isOnlySize(text);
const isGroup = ({ text }: Cell) => isGroupName(text);
const isFigure = (cell: Cell) => isAmount(cell) || isCount(cell);

function assignOwnExport(columns: Column[]) {
  if (undecided(columns, 'listingId', 'stamp').length === 0) return;
  for (const { key, en, es } of INVENTORY_COLUMNS) {
    const titles = [titleWords(en), titleWords(es)];
    const column = columns.find(({ title }) => titles.includes(titleWords(title)));
    assign(column, key === 'status' ? 'ignore' : key);
  }
}

function assignSizesAsColumns(columns: Column[], isPriceList: boolean) {
  const titled = columns.filter(({ role, title }) => !role && sizeInTitle(title));
  const sized = titled.filter(
    (column) => column.sample.length === 0 || column.sample.some(isFigure),
  );
  const others = columns.filter((column) => !sized.includes(column));
  // Beside a size column, a lone `Flat price` is just another price.
  if (sized.length < 2 && undecided(others, 'size', 'containerSize').length > 0) return;

  for (const column of undecided(sized, 'unitPrice')) assign(column, 'priceOfSize');
  for (const column of undecided(sized, 'quantity')) assign(column, 'quantityOfSize');
  const bare = sized.filter(({ role }) => !role);
  const holdPrices =
    bare.some(({ sample }) => sample.some(isMoney)) ||
    (isPriceList && undecided(others, 'unitPrice').length === 0 && !hasRole(sized, 'priceOfSize'));
  for (const column of bare) assign(column, holdPrices ? 'priceOfSize' : 'quantityOfSize');

  // Among the prices of sizes, an unknown title is the nursery's own word for a pot.
  const ownPots = undecided(others, undefined).filter(
    (column) => column.title && isMostly(column, isMoney),
  );
  if (holdPrices && bare.length > 1) for (const column of ownPots) assign(column, 'priceOfSize');
}

/** Some titles are used for two things, which cells or neighbours tell apart. */
function correctByContent(columns: Column[]) {
  // Among growing advice, and beside the size sold, a height is that of the grown plant.
  const advises = columns.some(({ title }) => GROWING_ADVICE.test(titleWords(title)));
  if (advises && undecided(columns, 'size', 'containerSize').length > 0) {
    for (const column of undecided(columns, 'heightCm', 'spreadCm')) assign(column, 'ignore');
  }
  for (const column of undecided(columns, 'sku')) {
    if (isMostly(column, ({ text }) => idSchema.safeParse(text).success))
      assign(column, 'listingId');
  }
  for (const column of undecided(columns, 'category', 'grade')) {
    const isGirth = column.meaning?.kind === 'grade' && !/^(grade|form)/i.test(column.title);
    if (!isGirth && isMostly(column, isSize)) assign(column, 'size');
  }
  if (undecided(columns, 'category').length === 0) {
    assign(
      undecided(columns, 'grade').find((column) => isMostly(column, isGroup)),
      'category',
    );
  }
  for (const column of undecided(columns, 'location')) {
    const places = new Set(column.sample.map(({ text }) => text));
    if (places.size > 20 || (places.size > 3 && isMostly(column, isCode))) assign(column, 'bed');
  }
}

/** Lower is better: a column with figures in it, the best title, then the smallest price tier. */
function standing({ meaning, sample, title }: Column): number {
  const needsFigures = ['quantity', 'onHand', 'unitPrice'].includes(meaning?.kind ?? '');
  const isUseless = needsFigures ? !sample.some(isFigure) : sample.length === 0;
  // An empty Available column means unknown, and on hand is no substitute for it.
  const isBlankAvailable =
    meaning?.kind === 'quantity' && meaning.rank === 0 && sample.length === 0;
  const tier = meaning?.kind === 'unitPrice' ? Number(/(\d+) ?[-+–]/.exec(title)?.[1] ?? 0) : 0;
  return (isUseless && !isBlankAvailable ? 10 : 0) + (meaning?.rank ?? 0) + tier / 1e6;
}

function assignByTitle(columns: Column[]) {
  for (const roles of RIVALS) {
    const rivals = undecided(columns, ...roles).sort((a, b) => standing(a) - standing(b));
    for (const column of rivals) {
      const role = roles.find((kind) => kind === column.meaning?.kind);
      assign(column, role && !hasRole(columns, ...roles) ? role : 'ignore');
    }
  }
  for (const role of JOINED) {
    for (const column of undecided(columns, role)) assign(column, role);
  }
}

const countsLines = ({ sample }: Column) =>
  sample.length > 1 && sample.slice(0, 5).every(({ text }, index) => text === String(index + 1));

/** Fills the roles that no title gave from columns whose title is missing or unknown. */
function assignByContent(columns: Column[]) {
  const holding = (test: (cell: Cell) => boolean) =>
    undecided(columns, undefined).filter((column) => isMostly(column, test));
  const lacks = (...roles: ColumnRole[]) => !hasRole(columns, ...roles);

  const ranges = holding(({ text }) => /^\d+[-/]\d+$/.test(text)).filter(({ title }) => !title);
  if (lacks('size')) [...holding(isSize), ...ranges].forEach((column) => assign(column, 'size'));
  const tiers = holding(isAmount).filter(({ title }) => isPriceTier(title));
  const prices = tiers.some(({ title }) => title.endsWith('+')) ? tiers : holding(isMoney);
  if (lacks('unitPrice', 'priceOfSize')) assign(prices[0], 'unitPrice');
  if (lacks('category')) assign(holding(isGroup)[0], 'category');
  if (lacks('sku')) {
    assign(holding((cell) => isCode(cell) && /^0\d+$|^[a-z]/i.test(cell.text))[0], 'sku');
  }
  // Of two columns of whole numbers, nothing says which is the stock.
  const [counts, rival] = holding(isCount).filter((column) => !countsLines(column));
  if (!rival && lacks('quantity', 'onHand', 'quantityOfSize')) assign(counts, 'quantity');
}

/** Gives every column of one table its role, by title first and then by content. */
export function assignRoles(columns: Column[], isPriceList: boolean) {
  assignOwnExport(columns);
  assignSizesAsColumns(columns, isPriceList);
  correctByContent(columns);
  assignByTitle(columns);
  assignNames(columns);
  assignByContent(columns);
}

function unitOfCells({ role, sample }: Column): LengthUnit | undefined {
  const measures = sample.flatMap(({ text }) => findMeasures(text));
  const units = measures.flatMap((measure) => measure.unit ?? []);
  const [unit, other] = new Set(units);
  if (unit) return !other && units.length > measures.length / 2 ? unit : undefined;
  // No tree is sold by a trunk of a few millimetres.
  return role === 'caliperMm' && measures.every(({ low }) => low <= 8) ? 'in' : undefined;
}

/** Finds the unit of the lengths that name none: the title's, or the one their neighbours use. */
export function assignUnits(columns: Column[]) {
  for (const column of withRole(columns, 'size')) column.unit ??= unitInTitle(column.title);
  for (const column of withRole(columns, ...DIMENSIONS)) {
    column.unit ??= unitInTitle(column.title) ?? unitOfCells(column);
  }
}

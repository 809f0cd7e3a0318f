import {
  DIMENSIONS,
  idSchema,
  INVENTORY_COLUMNS,
  type ColumnRole,
  type LengthUnit,
} from '@stockbed/domain';
import { isGroupName } from '../cells/categories';
import { splitContainer } from '../cells/containers';
import { findMeasures } from '../cells/measures';
import { isOnlySize } from '../cells/names';
import { isAmount, isCount, isFigure, isMoney } from '../cells/numbers';
import type { Cell } from '../sheet';
import {
  assign,
  countsLines,
  hasRole,
  isHidden,
  isMostly,
  undecided,
  withRole,
  type Column,
} from './column';
import { assignNames, isCode } from './nameRoles';
import { assignSitesAsColumns } from './siteRoles';
import { assignSizesAsColumns } from './sizeRoles';
import { LATER_STOCK_RANK } from './titleRules';
import { isPriceTier, titleWords, unitInTitle } from './titles';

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

const GROWING_ADVICE = /\b(sun|light|exposure|soil|moisture|water|bloom (time|season|period))\b/;
const TRAYS = /\b(tray|flat)s?\b/;

const isSize = ({ text }: Cell) => isOnlySize(text);
const namesPot = ({ text }: Cell) => splitContainer(text).container !== undefined;
const isGroup = ({ text }: Cell) => isGroupName(text);

const countDistinct = ({ sample }: Column) => new Set(sample.map(({ text }) => text)).size;

const titledWith = (columns: Column[], words: RegExp) =>
  columns.filter(({ title }) => words.test(titleWords(title)));

function assignOwnExport(columns: Column[]) {
  if (undecided(columns, 'listingId', 'stamp').length === 0) return;
  for (const { key, en, es } of INVENTORY_COLUMNS) {
    const titles = [titleWords(en), titleWords(es)];
    const column = columns.find(({ title }) => titles.includes(titleWords(title)));
    assign(column, key === 'status' ? 'ignore' : key);
  }
}

/** Among growing advice, or beside a zone and the size sold, a height is that of the grown plant. */
function ignoreGrownSizes(columns: Column[]) {
  const hasZoneAndSize =
    titledWith(columns, /\b(zones?|hardiness)\b/).length > 0 &&
    undecided(columns, 'size').length > 0;
  if (!hasZoneAndSize && titledWith(columns, GROWING_ADVICE).length === 0) return;
  for (const column of undecided(columns, 'heightCm', 'spreadCm')) assign(column, 'ignore');
}

/** On an order form, a `Qty` of zeros that feeds a total is for the buyer to fill in. */
function ignoreBuyersQuantity(columns: Column[]) {
  if (titledWith(columns, /^(line |sub)?total|^ext/).length === 0) return;
  for (const column of titledWith(undecided(columns, 'quantity'), /^(qty|quantity)$/)) {
    if (column.sample.every(({ text }) => text === '0')) assign(column, 'ignore');
  }
}

/** A count and its price are both of plants, or else both of trays. */
function assignTrays(columns: Column[]) {
  const [counts, prices] = [undecided(columns, 'quantity'), undecided(columns, 'unitPrice')];
  const [[count], [price]] = [titledWith(counts, TRAYS), titledWith(prices, TRAYS)];
  if (!count || !price || (counts.length > 1 && prices.length > 1)) return;
  assign(count, 'quantity');
  assign(price, 'unitPrice');
}

/** Some titles are used for two things, which cells or neighbours tell apart. */
function correctByContent(columns: Column[]) {
  for (const column of undecided(columns, 'quantity')) {
    const isTier = isPriceTier(column.title.replace(/^\D+/, ''));
    if (isTier && isMostly(column, isMoney)) column.meaning = { kind: 'unitPrice', rank: 1 };
  }
  for (const column of undecided(columns, 'sku')) {
    if (isMostly(column, ({ text }) => idSchema.safeParse(text).success))
      assign(column, 'listingId');
    else if (column.meaning?.rank !== 0 && countsLines(column)) assign(column, 'ignore');
  }
  for (const column of undecided(columns, 'category', 'grade')) {
    const isGirth = column.meaning?.kind === 'grade' && !/^(grade|form)/i.test(column.title);
    if (!isGirth && isMostly(column, isSize)) assign(column, 'size');
  }
  // A German or Dutch quality, such as `H 3xv mDb 16-18`, is the whole size.
  for (const column of titledWith(undecided(columns, 'grade'), /^(qualit|kwalit)/)) {
    if (isMostly(column, namesPot)) assign(column, 'size');
  }
  if (undecided(columns, 'category').length === 0) {
    assign(
      undecided(columns, 'grade').find((column) => isMostly(column, isGroup)),
      'category',
    );
  }
  for (const column of undecided(columns, 'location')) {
    const places = countDistinct(column);
    if (places > 20 || (places > 3 && isMostly(column, isCode))) assign(column, 'bed');
  }
}

/** Lower is better: a column with figures in it, the best title, not hidden, the smallest tier. */
function standing(column: Column): number {
  const { meaning, sample, title } = column;
  const needsFigures = ['quantity', 'onHand', 'unitPrice'].includes(meaning?.kind ?? '');
  const isUseless = needsFigures ? !sample.some(isFigure) : sample.length === 0;
  // An empty Available column means unknown, and on hand is no substitute for it.
  const isBlankAvailable =
    meaning?.kind === 'quantity' && meaning.rank === 0 && sample.length === 0;
  const tier = meaning?.kind === 'unitPrice' ? Number(/(\d+) ?[-+–]/.exec(title)?.[1] ?? 0) : 0;
  const hidden = isHidden(column) ? 0.5 : 0;
  return (isUseless && !isBlankAvailable ? 10 : 0) + (meaning?.rank ?? 0) + hidden + tier / 1e6;
}

function markPassedOverCounts(columns: Column[]) {
  const counts = undecided(columns, 'quantity', 'onHand');
  const best = Math.min(...counts.map(standing));
  if (best >= LATER_STOCK_RANK) return;
  const [, ...others] = counts.filter((column) => standing(column) === best);
  for (const column of others) column.isPassedOver = true;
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

/** Fills the roles that no title gave from columns whose title is missing or unknown. */
function assignByContent(columns: Column[]) {
  const holding = (test: (cell: Cell) => boolean) =>
    undecided(columns, undefined).filter((column) => !isHidden(column) && isMostly(column, test));
  const lacks = (...roles: ColumnRole[]) => !hasRole(columns, ...roles);

  const ranges = holding(({ text }) => /^\d+[-/]\d+$/.test(text)).filter(({ title }) => !title);
  if (lacks('size')) [...holding(isSize), ...ranges].forEach((column) => assign(column, 'size'));
  const tiers = holding(isAmount).filter(({ title }) => isPriceTier(title));
  const prices = tiers.some(({ title }) => title.endsWith('+')) ? tiers : holding(isMoney);
  if (lacks('unitPrice', 'priceOfSize')) assign(prices[0], 'unitPrice');
  if (lacks('category')) assign(holding(isGroup)[0], 'category');
  if (lacks('sku')) {
    const codes = holding((cell) => isCode(cell) && /^0\d+$|^[a-z]/i.test(cell.text));
    assign(
      codes.find((column) => countDistinct(column) > column.sample.length / 2),
      'sku',
    );
  }
  // Of two columns of whole numbers, nothing says which is the stock.
  const [counts, rival] = holding(isCount).filter((column) => !countsLines(column));
  if (!rival && lacks('quantity', 'onHand', 'quantityOfSize', 'quantityAtSite'))
    assign(counts, 'quantity');
}

export interface RoleHints {
  isPriceList: boolean;
  siteNames: string[];
}

/** Gives every column of one table its role, by title first and then by content. */
export function assignRoles(columns: Column[], { isPriceList, siteNames }: RoleHints) {
  assignOwnExport(columns);
  assignSizesAsColumns(columns, isPriceList);
  ignoreGrownSizes(columns);
  ignoreBuyersQuantity(columns);
  assignTrays(columns);
  assignSitesAsColumns(columns, siteNames);
  correctByContent(columns);
  markPassedOverCounts(columns);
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

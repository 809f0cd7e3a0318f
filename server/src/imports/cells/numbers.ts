import { fold, fromCents, type Doubt } from '@stockbed/domain';
import type { Cell } from '../sheet';

export type DecimalMark = '.' | ',';

/** A value, a doubt, both when the value deserves a look, or neither when the cell says nothing. */
export interface Reading<Value> {
  value?: Value;
  doubt?: Doubt;
}

const CURRENCY =
  /(?:\b(?:us|ca|au|nz|c|a))?\$|[€£]|zł|(?<![a-z])(?:usd|cad|aud|nzd|mxn|eur|gbp|chf|pln)(?:os?)?(?![a-z])/i;
const CURRENCY_OF_SIGN: Record<string, string> = { '€': 'EUR', '£': 'GBP', ZŁ: 'PLN' };
const PER_PLANT = /(?:\/|per )?\s*(?:ea|each|pc|plant|unit|st|stk|stuk|ud|c\/u)\.?$|[.,]-+$|\*+$/i;
const AT_LEAST_OR_ABOUT = /^(?:>=?|[≥~+]|over|approx\.?|about|ca\.?)|\+|\*+$/gi;
const PLANTS =
  /(?:ea|each|pcs?|plants?|pots?|units?|st|stk|stuks?|stück|uds?|unidades|avail\w*)\.?$/i;
const SOLD_OUT =
  /^\W*(sold[ -]?out|sold|out|out of stock|oos|s\/o|none|nil|agotad[oa]s?|uitverkocht|ausverkauft|epuisee?s?)\W*$/;
const DASH = /^[$€£\s]*[-–—_.]+$/;

const NUMBER_WITH: Record<DecimalMark, RegExp> = {
  '.': /^(-?(?:\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+))(?:\.(\d+))?$/,
  ',': /^(-?(?:\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+))(?:,(\d+))?$/,
};

function numberWith(mark: DecimalMark, text: string): number | undefined {
  const [, whole, fraction = '0'] = NUMBER_WITH[mark].exec(text) ?? [];
  if (whole === undefined || !/\d/.test(text)) return undefined;
  return Number(`${whole.replace(/[^-\d]/g, '')}.${fraction}`);
}

/** What the text can mean: nothing, one number, or two for the likes of `1.250`. */
const readingsOf = (text: string) =>
  [...new Set([numberWith('.', text), numberWith(',', text)])].filter((n) => n !== undefined);

const bareAmount = (text: string) =>
  text.replace(CURRENCY, '').trim().replace(PER_PLANT, '').trim();

const bareCount = (text: string) => text.replace(AT_LEAST_OR_ABOUT, '').replace(PLANTS, '').trim();

export const isAmount = ({ text }: Cell) => readingsOf(bareAmount(text)).length > 0;

export const isMoney = (cell: Cell) =>
  isAmount(cell) && (CURRENCY.test(cell.text) || /[.,]\d\d?$/.test(cell.text));

export const isCount = (cell: Cell) => !isMoney(cell) && readQuantity(cell).value !== undefined;

/** The two figures in a cell such as `40 @ $6.00`. */
export function splitCountAtPrice(cell?: Cell): { count: Cell; price: Cell } | undefined {
  const [, count, price] =
    /^(\d[^@]{0,15}?)\s*(?:@|\bat\b|à)\s*(.+)$/i.exec(cell?.text ?? '') ?? [];
  return count && price && isAmount({ text: price })
    ? { count: { text: count }, price: { text: price } }
    : undefined;
}

export const isFigure = (cell: Cell) =>
  isAmount(cell) || isCount(cell) || splitCountAtPrice(cell) !== undefined;

const CLOSING_PRICE =
  /\s(?:@ ?(.*\d.*)|\(([$€£] ?\d[\d.,]*)\)|([$€£] ?\d+[.,]\d\d)(?: ea\.?| each)?)$/i;

/** Parts a heading or title such as `1 gal $6.00`, `#3 ($18)` or `P9 @ 1,50` from its price. */
export function splitClosingPrice(text: string): { rest: string; price?: string } {
  const match = CLOSING_PRICE.exec(text);
  return { rest: text.slice(0, match?.index), price: match?.slice(1).find(Boolean) };
}

/** Says that there are some, but not how many. */
export const isTick = ({ text }: Cell) => /^(?:[xy✓✔√•*]|yes|in stock|available)$/i.test(text);

/** The decimal mark on which all the telling cells agree. */
export function decimalMarkOf(cells: Cell[]): DecimalMark | undefined {
  const marks = new Set<DecimalMark>();
  for (const { text, number } of cells) {
    if (number !== undefined) continue;
    const amount = bareAmount(text);
    const [point, comma] = [numberWith('.', amount), numberWith(',', amount)];
    if (point !== undefined && comma === undefined) marks.add('.');
    if (comma !== undefined && point === undefined) marks.add(',');
    if (/^[$£]\s*\d+,\d{3}$/.test(text)) marks.add('.');
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

export function readQuantity(cell: Cell, mark?: DecimalMark): Reading<number> {
  if (cell.number !== undefined) {
    const isDate = /\d[-/.]\d+[-/.]\d|\d[-/:]\w|[a-z]{3}[- ]\d/i.test(cell.text);
    return Number.isInteger(cell.number) && !isDate
      ? { value: cell.number }
      : { doubt: 'not_a_quantity' };
  }
  if (DASH.test(cell.text) || isTick(cell)) return {};

  const text = bareCount(cell.text);
  const readings = readingsOf(text);
  // Plants come whole, so `1.250` is 1250, unless this list uses that mark for decimals.
  if (readings.length > 1 && mark && text.includes(mark)) return { doubt: 'ambiguous_number' };
  const value = Math.max(...readings);
  if (Number.isInteger(value)) return { value };
  return SOLD_OUT.test(fold(cell.text)) ? { value: 0 } : { doubt: 'not_a_quantity' };
}

function isOtherCurrency(text: string, currency: string): boolean {
  const sign = CURRENCY.exec(text)?.[0].toUpperCase();
  if (sign === undefined) return false;
  if (sign.endsWith('$')) return Object.values(CURRENCY_OF_SIGN).includes(currency);
  return !(CURRENCY_OF_SIGN[sign] ?? sign).startsWith(currency);
}

function readAmount(text: string, mark?: DecimalMark): Reading<number> {
  const readings = readingsOf(text);
  if (readings.length < 2) return { value: readings[0] };
  const marksThousands = mark !== undefined && !text.includes(mark);
  return marksThousands ? { value: numberWith(mark, text) } : { doubt: 'ambiguous_number' };
}

export function readPrice(cell: Cell, currency: string, mark?: DecimalMark): Reading<string> {
  if (DASH.test(cell.text)) return {};
  const amount: Reading<number> =
    cell.number === undefined ? readAmount(bareAmount(cell.text), mark) : { value: cell.number };
  if (amount.value === undefined || amount.value <= 0) {
    return { doubt: amount.doubt ?? 'not_a_price' };
  }
  // Fifteen digits are what a spreadsheet keeps, so a formula's 1.005 rounds up as it does there.
  const value = fromCents(Math.round(Number((amount.value * 100).toPrecision(15))));
  return isOtherCurrency(cell.text, currency) ? { value, doubt: 'other_currency' } : { value };
}

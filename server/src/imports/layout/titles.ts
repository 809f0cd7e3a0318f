import { fold, type LengthUnit } from '@stockbed/domain';
import { isOnlySize } from '../cells/names';
import { splitClosingPrice } from '../cells/numbers';
import {
  AVAILABLE,
  PRICE,
  QUANTITY,
  STOCK,
  TITLE_RULES,
  UNSOLD,
  type TitleMeaning,
} from './titleRules';

const LONGEST_TITLE = 60;

/** A title as lower-case words, so that `Qty.`, `QTY` and `unitPrice` need no rules of their own. */
export const titleWords = (title: string) =>
  fold(title.replace(/(\p{Ll}{2})(\p{Lu})(?=\p{Ll}{2}|[dm]$)/gu, '$1 $2'))
    .replace('ß', 'ss')
    .replace('ł', 'l')
    .replace(/[/&+] ?(?=size)/, ' and ')
    .replace(/\/ ?(?=((100|1[,.]?000)( ?\p{L}+\.?)?|m|tray|flat|case|box)$)/u, ' per ')
    .replace(/(?<=[a-z])(?=\d)/g, ' ')
    .replace(/[#$€£]/g, ' $& ')
    .replace(/[^a-z\d#$€£]+/g, ' ')
    .trim();

export function meaningOfTitle(title: string): TitleMeaning | undefined {
  if (title.length > LONGEST_TITLE || !/[\p{L}$€£]/u.test(title)) return undefined;
  // The 1 under `In stock?` is a yes.
  if (title.endsWith('?')) return { kind: 'ignore', rank: 0 };
  const words = titleWords(title);
  return TITLE_RULES.find(({ pattern }) => pattern.test(words))?.meaning;
}

const STOCK_WORDS = new RegExp(
  `\\b(?:${PRICE}|${AVAILABLE}|${QUANTITY}|stock|each|wholesale)(?![a-z])\\.?|[$€£()_]`,
  'gi',
);

const LOOSE_ENDS = /^[\s:/–-]+|[\s:/–-]+$/g;

/** The size that a title such as `5 gallon` or `#3 price` stands for. */
export function sizeInTitle(title: string): string | undefined {
  const size = splitClosingPrice(title).rest.replace(STOCK_WORDS, '').replace(LOOSE_ENDS, '');
  return isOnlySize(size) && !/^(pack|cell)s?$/i.test(size) ? size : undefined;
}

const COUNT_WORDS = new RegExp(
  `\\b(?:${AVAILABLE}|${QUANTITY}|${STOCK}|${UNSOLD}|in stock|bestand|on ?hand)\\b\\.?(?: (?:at|in|en) )?|[()@]`,
  'gi',
);

/** What is left of a title such as `Qty Dayton` to name a site. */
export const siteInTitle = (title: string) =>
  title.replaceAll('_', ' ').replace(COUNT_WORDS, '').replace(LOOSE_ENDS, '');

/** Says by itself that it is a site, as `North Farm` or `Yard 2` does. */
export const isPlace = (title: string) =>
  title.includes(' ') &&
  /\b(farm|yard|nursery|field|ranch|site|location|branch|finca|vivero|rancho|kwekerij|locatie|standort|betrieb)\b/i.test(
    title,
  );

const UNITS: [LengthUnit, RegExp][] = [
  ['cm', /\bcm\b/],
  ['mm', /\bmm\b/],
  ['m', /\b(m|met(er|re|ro)s?)\b/],
  ['ft', /\b(ft|feet|pies)\b/],
  ['in', /\b(in|inch(es)?|pulgadas)\b/],
];

export function unitInTitle(title: string): LengthUnit | undefined {
  const words = titleWords(title.replace(/["”]/, ' in').replace(/['’]\)?$/, ' ft'));
  return UNITS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** `1-9` or `10+`: how many plants a price is for. */
export const isPriceTier = (title: string) => /^\d+ ?(\+|(-|to) ?\d+)$/.test(title);

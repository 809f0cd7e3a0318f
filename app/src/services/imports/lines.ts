import { fingerprint, fold, type ImportRow, type SheetFields } from '@stockbed/domain';
import type { ImportLine } from './types';

const SPELLINGS: [RegExp, string][] = [
  [/''|[”“″]/g, '"'],
  [/[’‘′]/g, "'"],
  [/[–—/]/g, '-'],
  [/(\d),(\d)/g, '$1.$2'],
  [/\s|,|\.(?!\d)/g, ''],
  [/(\d)gal(lon)?s?/g, '$1g'],
  [/(\d)(ltr?|lit(re|er))s?/g, '$1l'],
  [/b[-+]b/g, 'b&b'],
];

/** A size as it is compared: `3 GAL.` is `3g`, but `6/7'` is not `6/7"`. */
export const comparableSize = (text?: string | null) =>
  text ? SPELLINGS.reduce((size, [from, to]) => size.replace(from, to), text.toLowerCase()) : '';

/** Stars, flowers and `(new)`, which come and go beside a name from week to week. */
const PASSING_MARKS = /[(*]new!?[)*]|[*†•\u2600-\u27bf]|\ufe0f|[\u{1f300}-\u{1faff}]/giu;

export const comparableText = (text?: string | null) =>
  text ? fold(text.replace(PASSING_MARKS, ' ')) : '';

/** In a code every sign counts: `AR15*` may be another item than `AR15`. */
export const comparableCode = (code?: string | null) => fold(code ?? '');

export const sizeKey = ({ containerSize, grade }: SheetFields) =>
  comparableSize(containerSize) + comparableSize(grade);

/** What tells apart two lines of one plant and size, such as a height written in the notes. */
export const detailKey = ({ notes, bed }: SheetFields) =>
  `${comparableText(notes)}|${comparableText(bed)}`;

function identityOf(fields: SheetFields, siteId = ''): string {
  const { sku, botanicalName, commonName, heightCm, spreadCm, caliperMm } = fields;
  const wording = [comparableCode(sku), comparableText(botanicalName), comparableText(commonName)];
  return [fingerprint(siteId), ...wording, sizeKey(fields), heightCm, spreadCm, caliperMm].join(
    '|',
  );
}

/** Indexes of the names among the `|`-separated segments of a key from `identityOf`. */
const BOTANICAL_NAME_INDEX = 2;
const COMMON_NAME_INDEX = 3;

/** False if the common name in `key` is a copy of its botanical name. */
export function hasOwnCommonName(key: string): boolean {
  const segments = key.split('|');
  return segments[COMMON_NAME_INDEX] !== segments[BOTANICAL_NAME_INDEX];
}

/** Blanks the common name in `key`. Returns undefined if `key` has no botanical name. */
export function omitCommonName(key: string): string | undefined {
  const segments = key.split('|');
  segments[COMMON_NAME_INDEX] = '';
  return segments[BOTANICAL_NAME_INDEX] ? segments.join('|') : undefined;
}

export function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string | undefined) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!key) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Gives each row its site and its key. Only lines that are alike need their details and order. */
export function placeRows(
  rows: ImportRow[],
  siteOf: (row: ImportRow) => string | undefined,
): ImportLine[] {
  const lines = rows.map((row) => {
    const siteId = siteOf(row);
    return { ...row, siteId, key: identityOf(row.fields, siteId) };
  });
  const alike = () =>
    [...groupBy(lines, ({ key }) => key).values()].filter(({ length }) => length > 1);
  for (const line of alike().flat()) line.key += `|${fingerprint(detailKey(line.fields))}`;
  for (const twins of alike()) {
    twins.forEach((line, index) => (line.key += `|${index + 1}/${twins.length}`));
  }
  return lines;
}

/** Whether an earlier line of the file says the very same plant. */
export const isRepeat = ({ key }: ImportLine) => /\|(?!1\/)\d+\/\d+$/.test(key);

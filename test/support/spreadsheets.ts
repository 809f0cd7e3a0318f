import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';
import type { ImportChoices } from '@stockbed/domain';
import { readSpreadsheet } from '../../server/src/imports/readSpreadsheet';

/** Reads a file's bytes, or text as a UTF-8 file. */
export const readList = (
  file: string | Uint8Array,
  choices: ImportChoices = {},
  siteNames: string[] = [],
) => readSpreadsheet({ bytes: Buffer.from(file), choices, currency: 'USD', siteNames });

/** A tab-separated file from lines whose cells are parted by `|`. */
export const table = (...lines: string[]) =>
  lines.map((line) => line.replace(/ *\| */g, '\t')).join('\n');

export function workbook(
  sheets: Record<string, unknown[][] | WorkSheet>,
  bookType: BookType = 'xlsx',
) {
  const book = utils.book_new();
  for (const [name, sheet] of Object.entries(sheets)) {
    utils.book_append_sheet(book, Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet, name);
  }
  return write(book, { type: 'buffer', bookType, compression: true }) as Buffer;
}

const SIZES = ['#3', "15 GAL 5/6'", '2/2.5" B&B', 'C5 60-80cm', '1G'];

/** A header and `count` different plants. */
export const stockList = (count: number) => [
  ['Plant Code', 'Botanical Name', 'Common Name', 'Size', 'On Order', 'Available', 'Price'],
  ...Array.from({ length: count }, (_, n) => [
    `P-${n}`,
    `Acer rubrum 'Clone ${n}'`,
    'Red maple',
    SIZES[n % SIZES.length],
    n % 7,
    n % 900,
    10.25 + (n % 90),
  ]),
];

/** Each row as `name / container / quantity / price`, followed by any further fields asked for. */
export const summary = (file: string | Uint8Array, ...more: string[]) =>
  readList(file).rows.map(({ fields }) =>
    [fields.botanicalName ?? fields.commonName]
      .concat(
        ['containerSize', 'quantity', 'unitPrice', ...more].map((name) => fields[name] ?? '?'),
      )
      .join(' / '),
  );

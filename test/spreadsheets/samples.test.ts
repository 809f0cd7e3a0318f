import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readList, workbook } from '../support/spreadsheets';

const sample = (name: string) => readFileSync(new URL(`samples/${name}`, import.meta.url));

const SAMPLES = [
  { file: 'letterhead.csv', encoding: 'utf8', delimiter: ',' },
  { file: 'semicolons-windows.csv', encoding: 'cp1252', delimiter: ';' },
  { file: 'size-in-name.tsv', encoding: 'utf16', delimiter: '\t' },
  { file: 'continued-rows.csv', encoding: 'utf8', delimiter: ',' },
  { file: 'sizes-as-columns.csv', encoding: 'utf8', delimiter: ',' },
];

/** An empty cell is unknown, and `*` is free. */
const { data: EXPECTED } = Papa.parse<Record<string, string>>(sample('expected.tsv').toString(), {
  header: true,
  skipEmptyLines: true,
});

const TITLE_ROWS = [
  ['Smith, Jones & Sons, Wholesale Growers'],
  ['Availability list', '', 'Prices as of 4 January'],
  ['Phone', '5035550100'],
  [],
];

describe.each(SAMPLES)('$file', ({ file, encoding, delimiter }) => {
  const { data: cells } = Papa.parse<string[]>(iconv.decode(sample(file), encoding), { delimiter });

  function expectRightReading(bytes, recase = (text: string) => text) {
    const expected = EXPECTED.filter((row) => row.file === file).map(({ file, ...fields }) =>
      Object.entries(fields).filter(([, value]) => value !== '*'),
    );
    const read = readList(bytes).rows.map(({ fields }, index) =>
      expected[index]?.map(([name]) => [name, recase(String(fields[name] ?? ''))]),
    );
    expect(read).toEqual(expected.map((row) => row.map(([name, value]) => [name, recase(value)])));
  }

  test('reads as expected', () => expectRightReading(sample(file)));

  test.each([',', ';', '\t', '|'])(
    'reads the same with %j, in any encoding and line end',
    (delimiter) => {
      for (const newline of ['\n', '\r\n', '\r']) {
        for (const rows of [cells, [...TITLE_ROWS, ...cells]]) {
          const text = Papa.unparse(rows, { delimiter, newline });
          expectRightReading(text);
          expectRightReading(`sep=${delimiter}${newline}${text}`);
          expectRightReading(iconv.encode(text, 'cp1252'));
          for (const unicode of ['utf8', 'utf16le', 'utf16be']) {
            expectRightReading(iconv.encode(text, unicode, { addBOM: true }));
          }
        }
      }
    },
  );

  test.each(['toUpperCase', 'toLowerCase'])('reads the same after %s', (method) => {
    expectRightReading(Papa.unparse(cells)[method](), (text) => text[method]());
  });

  test('reads the same with a margin, padded cells and blank lines', () => {
    const loose = cells.flatMap((row) => [['', ...row.map((cell) => ` ${cell}\u00a0`)], []]);
    expectRightReading(Papa.unparse(loose));
  });

  test.each(['xlsx', 'xls', 'ods', 'xlml', 'html'] as const)('reads the same as %s', (type) => {
    expectRightReading(workbook({ Sheet1: cells }, type));
  });
});

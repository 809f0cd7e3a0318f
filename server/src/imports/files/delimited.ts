import { FORMULA_START } from '@stockbed/domain';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { meaningOfTitle } from '../layout/titles';
import { RefusedFile } from '../refusals';
import { cellOf, linesOf, MAX_LINES, type Sheet } from '../sheet';

const SEPARATORS = ['\t', ';', ',', '|'];

/**
 * Letterheads and decimal commas mislead a count of separators, so the one that uncovers the
 * most column titles wins, and the count only breaks a tie.
 */
function findSeparator(text: string): string | undefined {
  const declared = /^"?sep=([^"\r\n])/i.exec(text)?.[1];
  if (declared) return declared;

  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, 20_000), { delimiter, preview: 60 });
    const titles = data.map((row) => row.filter((cell) => meaningOfTitle(cell)).length);
    return { delimiter, titles: Math.max(1, ...titles), cells: data.flat().length };
  });
  return trials.sort((a, b) => b.titles - a.titles || b.cells - a.cells)[0]?.delimiter;
}

/** Undoes the two ways in which a CSV tells a spreadsheet that a cell is text. */
function unescaped(text: string): string {
  if (text.startsWith("'") && FORMULA_START.test(text)) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** More than Excel has rows, all of which it may write out as empty lines. */
const MAX_EMPTY_LINES = 1_100_000;

/** Decoding takes seconds on a huge list. This allows for cells that hold line breaks. */
function isFarTooLong(bytes: Buffer): boolean {
  const lines = bytes.toString('latin1').split(/\r\n?|\n/, MAX_EMPTY_LINES);
  return (
    lines.length === MAX_EMPTY_LINES ||
    lines.filter((line) => /\w/.test(line)).length > 2 * MAX_LINES
  );
}

export function readDelimited(bytes: Buffer): Sheet {
  if (isFarTooLong(bytes)) throw new RefusedFile('too_many_rows');
  const text = iconv.decode(bytes, detect(bytes) ?? 'utf8');
  if (text.slice(0, 1_000).split('\0').length > 3) throw new RefusedFile('not_a_spreadsheet');

  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter: findSeparator(text),
    newline: '\n',
  });
  // A stray quotation mark does harm only when it swallows the lines after it.
  const runaway = errors.find(({ row = 0 }) => data[row]?.some((cell) => cell.includes('\n')));
  if (runaway) throw new RefusedFile('unclosed_quote', (runaway.row ?? 0) + 1);

  const lines = linesOf(data.map((row) => row.map((cell) => cellOf(unescaped(cell)))));
  return { name: 'Sheet1', hidden: false, lines };
}

import { IMPORT_LIMITS, type ImportChoices, type ImportPreview } from '@stockbed/domain';
import { openFile } from './files/openFile';
import { readSheet, type Nursery } from './readSheet';
import { RefusedFile } from './refusals';
import { MAX_LINES, type Sheet } from './sheet';

interface Upload extends Nursery {
  bytes: Uint8Array;
  choices: ImportChoices;
}

const isTooWide = ({ lines }: Sheet) =>
  lines.some(({ cells }) => cells.length > IMPORT_LIMITS.maxColumns);

/** The first visible sheet that lists stock, which passes over a cover page or terms of sale. */
function likeliestSheet(sheets: Sheet[], nursery: Nursery): Sheet | undefined {
  if (sheets.length < 2) return sheets[0];
  const merits = sheets.map((sheet) => {
    if (isTooWide(sheet)) return -1;
    const lines = sheet.lines.filter(({ hidden }) => !hidden).slice(0, 150);
    const { rows } = readSheet({ ...sheet, lines }, [], nursery);
    const fields = (['botanicalName', 'containerSize', 'quantity', 'unitPrice'] as const).filter(
      (field) => rows.some((row) => row.fields[field] !== undefined),
    );
    return Math.min(2, fields.length) - (sheet.hidden ? 1.5 : 0);
  });
  return sheets[merits.indexOf(Math.max(...merits))];
}

/** Reads one sheet of a nursery's file. Throws `RefusedFile` when there is none to read. */
export function readSpreadsheet({ bytes, choices, ...nursery }: Upload): ImportPreview {
  const sheets = openFile(bytes);
  if (sheets.length === 0) throw new RefusedFile('empty');
  const sheet =
    choices.sheet === undefined
      ? likeliestSheet(sheets, nursery)
      : sheets.find(({ name }) => name === choices.sheet);
  if (!sheet) throw new RefusedFile('no_such_sheet');
  if (sheet.lines.length > MAX_LINES) throw new RefusedFile('too_many_rows');
  if (isTooWide(sheet)) throw new RefusedFile('too_many_columns');

  const reading = readSheet(sheet, choices.columns ?? [], nursery);
  return { ...reading, sheets: sheets.map(({ name }) => name), sheet: sheet.name };
}

/** A worker's task. It gives finished JSON, so that the main thread handles no row. */
export function previewSpreadsheet(upload: Upload) {
  try {
    return { json: JSON.stringify(readSpreadsheet(upload)) };
  } catch (error) {
    if (error instanceof RefusedFile) return { refusal: error.reason, line: error.line };
    throw error;
  }
}

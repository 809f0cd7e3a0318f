import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { IMPORT_LIMITS } from '@stockbed/domain';
import { RefusedFile } from '../refusals';
import { cellOf, linesOf, MAX_LINES, type Cell, type Line, type Sheet } from '../sheet';

/** `raw` keeps an HTML table's cells from being read as dates. Styles say what is hidden. */
const OPTIONS = { dense: true, raw: true, cellStyles: true, cellFormula: false, cellHTML: false };

function toCell(cell: CellObject | undefined): Cell | undefined {
  if (cell?.v === undefined || cell.t === 'z') return undefined;
  if (cell.t === 'e') return cellOf(cell.w ?? '#VALUE!');
  if (typeof cell.v !== 'number') return cellOf(String(cell.v));
  // A format may add zeros or a unit, but the general one shortens a barcode to 8.71235E+12.
  return cellOf(cell.w?.trim() && !cell.w.includes('E+') ? cell.w : String(cell.v), cell.v);
}

function toLines(sheet: WorkSheet): Line[] {
  const data: (CellObject | undefined)[][] = sheet['!data'] ?? [];
  const rows = data.map((row) =>
    Array.from(row, (source, index) => {
      const cell = toCell(source);
      return cell && sheet['!cols']?.[index]?.hidden ? { ...cell, hidden: true } : cell;
    }),
  );
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const first = rows[start.r]?.[start.c];
    if (!first) continue;
    rows.slice(start.r + 1, end.r + 1).forEach((row) => {
      if (row.some(Boolean)) row[start.c] = { ...first, merged: true };
    });
  }
  return linesOf(rows).map((line) => ({
    ...line,
    hidden: sheet['!rows']?.[line.number - 1]?.hidden,
  }));
}

function parse(bytes: Buffer, sheetRows?: number): WorkBook {
  try {
    return read(bytes, { ...OPTIONS, sheetRows });
  } catch (error) {
    // The library's errors carry no code.
    throw new RefusedFile(/password|encrypt/i.test(String(error)) ? 'locked' : 'damaged');
  }
}

const sheetsOf = (book: WorkBook): Sheet[] =>
  book.SheetNames.map((name, index) => ({
    name,
    hidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
    lines: toLines(book.Sheets[name] ?? {}),
  }));

/** A sheet of more than `MAX_LINES` is cut just past that, so that refusing it is quick. */
export function readWorkbook(bytes: Buffer): Sheet[] {
  const book = parse(bytes, MAX_LINES + 1_000);
  const sheets = sheetsOf(book);
  const mayHoldMore = ({ name, lines }: Sheet) =>
    lines.length <= MAX_LINES &&
    (book.Sheets[name]?.['!fullref'] ||
      (lines.at(-1)?.number ?? 0) > IMPORT_LIMITS.maxRows + 1_000);
  return sheets.some(mayHoldMore) ? sheetsOf(parse(bytes)) : sheets;
}

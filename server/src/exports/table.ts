import { utils, write, type CellObject } from '@e965/xlsx';
import { FORMULA_START, type TableFormat } from '@stockbed/domain';
import Papa from 'papaparse';

export type Cell = string | number | null;

interface Column {
  title: string;
  /** Its cells are decimal text, which a workbook holds as numbers. */
  isPrice?: boolean;
  /** In characters. By default the column fits its contents. */
  width?: number;
}

export interface Table {
  sheetName: string;
  columns: Column[];
  rows: Cell[][];
}

const MAX_FITTED_WIDTH = 48;
/** Leaves room for a title's filter button. */
const WIDTH_PADDING = 3;
/** Without it Excel reads a CSV in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

function toCsv({ columns, rows }: Table): Uint8Array {
  const titles = columns.map((column) => column.title);
  const text = Papa.unparse([titles, ...rows], { escapeFormulae: FORMULA_START });
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}

/** A workbook reads `_x0041_` as the letter A, and SheetJS writes such text unescaped. */
const escapeCharacterCodes = (text: string) => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

/** The Text format keeps `00417` and `=A1` as they are, even after someone edits the cell. */
function toWorkbookCell(cell: Cell | undefined, { isPrice }: Column): CellObject | null {
  if (cell == null) return null;
  if (isPrice) return { t: 'n', v: Number(cell), z: '0.00' };
  return typeof cell === 'number'
    ? { t: 'n', v: cell }
    : { t: 's', v: escapeCharacterCodes(cell), z: '@' };
}

function fittedWidth(title: string, cells: (Cell | undefined)[]): number {
  const longest = cells.reduce<number>(
    (most, cell) => Math.max(most, String(cell ?? '').length),
    title.length,
  );
  return Math.min(longest + WIDTH_PADDING, MAX_FITTED_WIDTH);
}

function toXlsx({ sheetName, columns, rows }: Table): Uint8Array {
  const titles = columns.map((column) => column.title);
  const body = rows.map((row) => columns.map((column, at) => toWorkbookCell(row[at], column)));
  const sheet = utils.aoa_to_sheet([titles, ...body], { dense: true });
  sheet['!cols'] = columns.map(({ title, width }, at) => {
    const cells = rows.map((row) => row[at]);
    return { wch: width ?? fittedWidth(title, cells) };
  });
  sheet['!autofilter'] = {
    ref: utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 }),
  };
  // Numbers and the iPhone's preview show text only when it is in the shared strings table.
  return write(utils.book_new(sheet, sheetName), {
    type: 'buffer',
    bookSST: true,
    compression: true,
  });
}

const WRITERS = { csv: toCsv, xlsx: toXlsx };

/** Titles on the first row and nothing else around the cells, so that any program can read it. */
export const writeTable = (table: Table, format: TableFormat) => WRITERS[format](table);

import { IMPORT_LIMITS } from '@stockbed/domain';

export interface Cell {
  /** As a spreadsheet shows it, trimmed. Never empty: an empty cell is absent. */
  text: string;
  /** A workbook's own number, which needs no reading. */
  number?: number;
  /** Repeats the cell above, with which it is merged. */
  merged?: boolean;
  /** Stands in a hidden column, which tends to hold workings or last year's figures. */
  hidden?: boolean;
}

export interface Line {
  /** Counted from 1, as in a spreadsheet. */
  number: number;
  cells: (Cell | undefined)[];
  /** Hidden by hand or by a filter. */
  hidden?: boolean;
}

export interface Sheet {
  name: string;
  hidden: boolean;
  /** Only the lines that hold something. */
  lines: Line[];
}

/** Leaves room for the headings and totals among the most rows allowed. */
export const MAX_LINES = IMPORT_LIMITS.maxRows * 1.25;

export const filledCells = (cells: Line['cells']) => cells.filter((cell) => cell !== undefined);

export function linesOf(rows: Line['cells'][]): Line[] {
  return rows.flatMap((cells, index) => {
    const width = cells.findLastIndex(Boolean) + 1;
    return width === 0 ? [] : { number: index + 1, cells: cells.slice(0, width) };
  });
}

/** Control characters other than tabs and line ends, zero-width spaces, and broken Unicode. */
const INVISIBLE = /[^\P{Cc}\t\r\n]|[\u200b\ufeff\p{Cs}]/gu;

/** Twice what any field holds. It bounds the work that one cell can cause. */
const LONGEST_CELL = 1_000;

export function cellOf(raw: string, number?: number): Cell | undefined {
  const text = raw.slice(0, LONGEST_CELL).replace(INVISIBLE, '').trim();
  return text === '' ? undefined : { text, number };
}

/** A cell's text on one line. */
export const textOf = (cell: Cell | undefined) => cell?.text.replace(/\s{2,}|[^\S ]/g, ' ') ?? '';

export const isFormulaError = ({ text }: Cell) => /^#(N\/A|[A-Z/0]+[!?]|#{2,})$/i.test(text);

/** Values that represent an empty cell. */
const EMPTY_PLACEHOLDER = /^(?:[-–—_.]+|n\/a|null|default title)$/i;

/** Returns the text of `cell` on one line, or '' for a placeholder or a formula error. */
export const readCellText = (cell: Cell | undefined) =>
  !cell || EMPTY_PLACEHOLDER.test(cell.text) || isFormulaError(cell) ? '' : textOf(cell);

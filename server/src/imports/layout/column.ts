import type { ColumnRole, LengthUnit } from '@stockbed/domain';
import { isFullPlantName } from '../cells/names';
import { isTotal } from '../cells/remarks';
import { filledCells, type Cell } from '../sheet';
import type { Section } from './sections';
import type { TitleMeaning } from './titleRules';
import { meaningOfTitle } from './titles';

export interface Column {
  index: number;
  title: string;
  meaning?: TitleMeaning;
  /** Filled cells from all along the column, by which its content is judged. */
  sample: Cell[];
  /** Absent while undecided. */
  role?: ColumnRole;
  unit?: LengthUnit;
  /** An ignored count with as good a claim as the one that is read. */
  isPassedOver?: boolean;
}

const SAMPLE_SIZE = 200;

/** The section's columns that have a title or any content, with no role yet. */
export function columnsOf({ titles, lines }: Section): Column[] {
  const width = Math.max(titles.length, ...lines.map(({ cells }) => cells.length));
  // Headings, footnotes and totals say nothing about a column, unless it holds nothing else.
  const plantLines = lines.filter(({ cells }) => {
    const [first, second] = filledCells(cells);
    return first && (second ? !isTotal(first.text) : isFullPlantName(first.text));
  });

  return Array.from({ length: width }, (_, index) => {
    const title = titles[index] ?? '';
    const isFilled = plantLines.some((line) => !title || line.cells[index]);
    const cells = filledCells((isFilled ? plantLines : lines).map((line) => line.cells[index]));
    const step = Math.ceil(cells.length / SAMPLE_SIZE);
    const sample = cells.filter((_, position) => position < 5 || position % step === 0);
    return { index, title, meaning: meaningOfTitle(title), sample };
  }).filter(({ title, sample }) => title !== '' || sample.length > 0);
}

/** The part of a column's cells, from 0 to 1, that pass the test. */
export const shareOf = ({ sample }: Column, test: (cell: Cell) => unknown) =>
  sample.filter(test).length / Math.max(1, sample.length);

export const isMostly = (column: Column, test: (cell: Cell) => unknown) =>
  shareOf(column, test) >= 0.5;

export const isHidden = ({ sample }: Column) => sample[0]?.hidden === true;

/** Such numbers are neither stock nor codes: they pass to other plants when a line is deleted. */
export const countsLines = ({ sample }: Column) =>
  sample.length > 1 && sample.slice(0, 5).every(({ text }, index) => text === String(index + 1));

export const undecided = (columns: Column[], ...kinds: (TitleMeaning['kind'] | undefined)[]) =>
  columns.filter(({ role, meaning }) => !role && kinds.includes(meaning?.kind));

export const withRole = (columns: Column[], ...roles: ColumnRole[]) =>
  columns.filter(({ role }) => role && roles.includes(role));

export const hasRole = (columns: Column[], ...roles: ColumnRole[]) =>
  withRole(columns, ...roles).length > 0;

export function assign(column: Column | undefined, role: ColumnRole) {
  if (column) column.role = role;
}

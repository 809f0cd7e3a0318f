import {
  shorten,
  type CellProblem,
  type Doubt,
  type SheetField,
  type SkipCode,
  type SkippedLine,
} from '@stockbed/domain';
import { filledCells, textOf, type Line } from '../sheet';

const REASONS: Record<SkipCode, string> = {
  letterhead: 'Stands above the column titles.',
  header: 'Holds column titles.',
  heading: 'A heading for the lines under it.',
  total: 'A total, not a plant.',
  note: 'A note, not a plant.',
  no_name: 'Has no plant name.',
  other_name: 'The other name of the plant on the line above or below.',
  hidden: 'Hidden or filtered out in the workbook.',
};

const DOUBTS: Record<Doubt, string> = {
  not_a_quantity: 'is not a number of plants, so it is left unknown.',
  not_a_price: 'is not a price, so it is left unknown.',
  ambiguous_number:
    'could be thousands or decimals, so it is left unknown. Write it without a thousands mark.',
  other_currency: "is not in the nursery's currency. The figure is not converted.",
  unclear_size: 'can be read in more than one way, so it is kept as wording.',
  no_unit: 'has no unit, so it is kept as wording. Choose a unit for its column.',
  date_for_size:
    'looks like a size that the spreadsheet turned into a date. Format its column as text.',
  rounded_code:
    'is a code that the spreadsheet rounded, so it is left out. Format its column as text.',
  cell_error: "is a formula's error, so it is left unknown.",
  out_of_range: 'is outside what a listing can hold, so it is left unknown.',
  too_long: 'is too long for its field, so it is left out.',
  shortened: 'is too long for its field, so it is shortened.',
  extra_cells:
    'stands past the last column. The cells may have shifted, so the figures are left unknown.',
  other_quantity: 'is in a second quantity column, so it is not counted.',
  maybe_same_plant: 'is read as a plant of its own, but may be another name for the one above it.',
};

/** As much of a cell or line as a preview quotes. */
export const excerpt = (text: string) => shorten(text, 120);

export function skippedLine({ number, cells }: Line, code: SkipCode): SkippedLine {
  const text = excerpt(filledCells(cells).map(textOf).join(' · '));
  return { line: number, code, reason: REASONS[code], text };
}

export function cellProblem(code: Doubt, text: string, field?: SheetField): CellProblem {
  const value = excerpt(text);
  return { field, code, value, message: `“${value}” ${DOUBTS[code]}` };
}

import {
  limitsOf,
  sheetFieldsSchema,
  shorten,
  type Doubt,
  type ImportRow,
  type SheetField,
  type SheetFields,
} from '@stockbed/domain';
import { cellProblem } from './messages';

/** Part of one of these is still of use, which part of a code is not. */
const SHORTENED: SheetField[] = ['commonName', 'botanicalName', 'grade', 'notes'];

export function flag(row: ImportRow, doubt: Doubt | undefined, text: string, field?: SheetField) {
  if (doubt) row.problems.push(cellProblem(doubt, text, field));
}

/** Sets a field to a value that a listing can hold, or flags the cell, whose text is `source`. */
export function put<Field extends SheetField>(
  row: ImportRow,
  field: Field,
  value: SheetFields[Field],
  source = String(value),
) {
  if (value === undefined || value === '') return;
  if (sheetFieldsSchema.shape[field].safeParse(value).success) {
    row.fields[field] = value;
  } else if (typeof value !== 'string' || field === 'unitPrice') {
    flag(row, 'out_of_range', source, field);
  } else if (SHORTENED.includes(field)) {
    Object.assign(row.fields, { [field]: shorten(value, limitsOf(field).max) });
    flag(row, 'shortened', source, field);
  } else {
    flag(row, 'too_long', source, field);
  }
}

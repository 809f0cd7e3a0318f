import {
  baselineOfStamp,
  DIMENSIONS,
  FIELD_LIMITS,
  fingerprint,
  idSchema,
  SHEET_FIELDS,
  standInName,
  type Doubt,
  type ImportRow,
  type SheetField,
} from '@stockbed/domain';
import { rangeBehindDate } from '../cells/dates';
import { readPrice, readQuantity } from '../cells/numbers';
import { readDateAsSize, readDimension } from '../cells/sizes';
import type { Column } from '../layout/column';
import { cellOf, type Line } from '../sheet';
import { namesOf, type Plant } from './plants';
import { putSizes } from './putSizes';
import { flag, put } from './rowDraft';
import { isFormulaError, wordingOf, wordingsAt, type SizeColumns, type Table } from './table';

const ROUNDED_CODE = /^\d([.,]\d+)?E\+\d+$/i;

function usableCell(line: Line, column: Column | undefined) {
  const cell = column && line.cells[column.index];
  return cell && !isFormulaError(cell) ? cell : undefined;
}

function putFigures(row: ImportRow, table: Table, line: Line, plant: Plant, size?: SizeColumns) {
  const { byRole, decimalMark, currency } = table;
  const putCount = (
    field: 'quantity' | 'reserved' | 'lowStockThreshold',
    column?: Column,
    less = 0,
  ) => {
    const cell = usableCell(line, column);
    // A count that is merged over several lines is not each line's own.
    if (!cell || cell.merged) return;
    const { value, doubt } = readQuantity(cell, decimalMark);
    flag(row, doubt, cell.text, field);
    if (value !== undefined)
      put(row, field, value - less, less ? `${cell.text} − ${less}` : cell.text);
  };
  putCount('reserved', byRole.reserved?.[0]);
  putCount('lowStockThreshold', byRole.lowStockThreshold?.[0]);
  const available = size?.quantityOfSize ?? byRole.quantity?.[0];
  if (available) putCount('quantity', available);
  else putCount('quantity', byRole.onHand?.[0], row.fields.reserved ?? 0);

  const prices = size?.priceOfSize ?? byRole.unitPrice?.[0];
  const cell = prices ? usableCell(line, prices) : cellOf(plant.price ?? '');
  if (!cell) return;
  const price = readPrice(cell, currency, decimalMark);
  flag(row, price.doubt, cell.text, 'unitPrice');
  put(row, 'unitPrice', price.value, cell.text);
}

function putWording(row: ImportRow, table: Table, line: Line, plant: Plant) {
  const { botanicalName, commonName } = namesOf(plant);
  const hasCommonName = commonName.length >= FIELD_LIMITS.commonName.min;
  put(row, 'commonName', hasCommonName ? commonName : standInName(botanicalName));
  put(row, 'botanicalName', botanicalName);
  put(row, 'notes', wordingsAt(table, line, 'notes').join('; '));
  put(row, 'bed', wordingsAt(table, line, 'bed').join(' '));
  for (const field of ['sku', 'barcode'] as const) {
    const [code = ''] = wordingsAt(table, line, field);
    if (ROUNDED_CODE.test(code)) flag(row, 'rounded_code', code, field);
    else put(row, field, code.replace(/^'(?=\d)/, ''));
  }
}

const TEXT_FIELDS = [
  'commonName',
  'botanicalName',
  'containerSize',
  'grade',
  'notes',
  'bed',
  'sku',
  'barcode',
] as const;

/** What Excel does to a CSV's text merely by opening and saving it. */
function damageTo(field: SheetField, text: string): Doubt | undefined {
  if (ROUNDED_CODE.test(text)) return 'rounded_code';
  const isSize = field === 'grade' || field === 'containerSize';
  return isSize && rangeBehindDate(text) ? 'date_for_size' : undefined;
}

/** Stockbed's own export holds each field as the listing has it, so nothing is interpreted. */
function putExportedText(row: ImportRow, table: Table, line: Line) {
  const exported = baselineOfStamp(row.stamp ?? '');
  for (const field of TEXT_FIELDS) {
    const text = usableCell(line, table.byRole[field]?.[0])?.text ?? '';
    const damage = exported?.[field] === fingerprint(text) ? undefined : damageTo(field, text);
    flag(row, damage, text, field);
    if (!damage && text.length >= FIELD_LIMITS[field].min) put(row, field, text);
  }
  for (const dimension of DIMENSIONS) {
    const [column] = table.byRole[dimension] ?? [];
    const text = wordingOf(usableCell(line, column));
    if (text === '') continue;
    const size = readDateAsSize(text) ?? readDimension(dimension, text, column?.unit);
    flag(row, size.doubt, text, dimension);
    put(row, dimension, size[dimension], text);
  }
}

export const listingIdOn = (table: Table, line: Line) =>
  table.byRole.listingId && idSchema.safeParse(wordingsAt(table, line, 'listingId')[0]).data;

/** Reads a line as one row: of the given size, where the table has sizes as columns. */
export function readRow(table: Table, line: Line, plant: Plant, size?: SizeColumns): ImportRow {
  const row: ImportRow = {
    line: line.number,
    fields: {},
    problems: [],
    location: wordingsAt(table, line, 'location')[0],
    listingId: listingIdOn(table, line),
    stamp: wordingsAt(table, line, 'stamp')[0],
  };
  if (row.listingId) {
    putExportedText(row, table, line);
  } else {
    putWording(row, table, line, plant);
    putSizes(row, table, line, plant, size);
  }
  put(row, 'category', plant.category);
  putFigures(row, table, line, plant, size);

  for (const { index, role = 'ignore' } of table.columns) {
    const cell = line.cells[index];
    if (!cell || role === 'ignore' || !isFormulaError(cell)) continue;
    flag(
      row,
      'cell_error',
      cell.text,
      SHEET_FIELDS.find((field) => field === role),
    );
  }
  return row;
}

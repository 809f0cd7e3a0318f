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
import { readDateAsSize, readDimension } from '../cells/sizes';
import { isFormulaError, readCellText, type Line } from '../sheet';
import type { Offer } from './offers';
import { nameOf, namesOf, type Plant } from './plants';
import { putFigures } from './putFigures';
import { putSizes } from './putSizes';
import { flag, put } from './rowDraft';
import { usableCell, wordingsAt, type Table } from './table';

const ROUNDED_CODE = /^\d([.,]\d+)?E\+\d+$/i;

function putTextFields(row: ImportRow, table: Table, line: Line, plant: Plant) {
  const { botanicalName, commonName } = namesOf(plant);
  const hasCommonName = commonName.length >= FIELD_LIMITS.commonName.min;
  put(row, 'commonName', hasCommonName ? commonName : standInName(botanicalName));
  put(row, 'botanicalName', botanicalName);
  if (plant.isAmbiguous) flag(row, 'maybe_same_plant', nameOf(plant));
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
    const text = readCellText(usableCell(line, column));
    if (text === '') continue;
    const size = readDateAsSize(text) ?? readDimension(dimension, text, column?.unit);
    flag(row, size.doubt, text, dimension);
    put(row, dimension, size[dimension], text);
  }
}

export const listingIdOn = (table: Table, line: Line) =>
  table.byRole.listingId && idSchema.safeParse(wordingsAt(table, line, 'listingId')[0]).data;

/** Reads a line as one row: of the given size or site, where the table has those as columns. */
export function readRow(table: Table, line: Line, plant: Plant, offer: Offer = {}): ImportRow {
  const row: ImportRow = {
    line: line.number,
    fields: {},
    problems: [],
    location: offer.site ?? wordingsAt(table, line, 'location')[0] ?? plant.site,
    listingId: listingIdOn(table, line),
    stamp: wordingsAt(table, line, 'stamp')[0],
  };
  if (row.listingId) {
    putExportedText(row, table, line);
  } else {
    putTextFields(row, table, line, plant);
    putSizes(row, table, line, plant, offer);
  }
  put(row, 'category', plant.category);
  putFigures(row, table, line, plant, offer);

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

import { DIMENSIONS, type ImportRow, type LengthUnit, type SheetField } from '@stockbed/domain';
import { readContainer, readDateAsSize, readDimension, readSize, type Size } from '../cells/sizes';
import type { Column } from '../layout/column';
import { readCellText, type Line } from '../sheet';
import type { Offer } from './offers';
import type { Plant } from './plants';
import { flag, put } from './rowDraft';
import type { Table } from './table';

/** `3` under `Gallons`, or `45` under `Pot (L)`, says little without its title. */
function withPotUnit(text: string, { title }: Column): string {
  if (!/^[\d.,]+$/.test(text)) return text;
  if (/\bgal/i.test(title)) return `${text} gal`;
  return /\b(l|ltrs?|lit(re|er)s?)\b/i.test(title) ? `${text}L` : text;
}

/** A column of its own outranks a size column, which outranks a size in a name or title. */
export function putSizes(row: ImportRow, table: Table, line: Line, plant: Plant, offer: Offer) {
  const { category } = plant;
  const sizes: Size[] = [];
  const container = () => sizes.find((size) => size.containerSize)?.containerSize;
  const add = (text: string, field: SheetField, read: (text: string) => Size) => {
    if (text === '') return;
    const size = readDateAsSize(text) ?? read(text);
    flag(row, size.doubt, text, field);
    sizes.push(size);
  };
  const readPot = (text: string) => readContainer(text, { category });
  const readColumnText = ({ index }: Column) => readCellText(line.cells[index]);

  for (const column of table.byRole.containerSize ?? []) {
    add(withPotUnit(readColumnText(column), column), 'containerSize', readPot);
  }
  for (const dimension of DIMENSIONS) {
    for (const column of table.byRole[dimension] ?? []) {
      add(readColumnText(column), dimension, (text) => readDimension(dimension, text, column.unit));
    }
  }
  const readAnySize = (text: string, unit?: LengthUnit) =>
    readSize(text, { category, container: container(), unit, isAmongPots: table.sellsOnlyPots });
  for (const column of table.byRole.size ?? []) {
    add(readColumnText(column), 'grade', (text) => readAnySize(text, column.unit));
  }
  add(offer.size ?? '', 'grade', offer.isPot ? readPot : readAnySize);
  add(plant.size, 'grade', readAnySize);
  for (const column of table.byRole.grade ?? [])
    add(readColumnText(column), 'grade', (grade) => ({ grade }));

  const [pot, ...otherPots] = new Set(sizes.flatMap((size) => size.containerSize ?? []));
  const wordings = new Set([...sizes.flatMap((size) => size.grade ?? []), ...otherPots]);
  put(row, 'containerSize', pot);
  put(row, 'grade', [...wordings].join(', '));
  for (const dimension of DIMENSIONS) {
    put(row, dimension, sizes.find((size) => size[dimension] !== undefined)?.[dimension]);
  }
}

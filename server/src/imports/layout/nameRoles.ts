import { isGroupName } from '../cells/categories';
import { isFullPlantName, isOnlySize, startsWithGenus } from '../cells/names';
import type { Cell } from '../sheet';
import { assign, countsLines, hasRole, isMostly, shareOf, undecided, type Column } from './column';

export const isCode = ({ text }: Cell) => /^(?=.*\d)[\w./:*-]+$/.test(text) && !isOnlySize(text);

const isProse = ({ text }: Cell) => text.split(' ').length > 6 || /[a-z]{4}[.!]$|,.*,/.test(text);

const isWording = (cell: Cell) =>
  /\p{L}{3}/u.test(cell.text) && !isCode(cell) && !isOnlySize(cell.text) && !isGroupName(cell.text);

const latinScore = (column: Column) =>
  shareOf(column, ({ text }) => startsWithGenus(text)) +
  shareOf(column, ({ text }) => startsWithGenus(text) && isFullPlantName(text));

/** Decides the columns titled `Item`, `Description` or `Variety`, and finds untitled names. */
export function assignNames(columns: Column[]) {
  for (const column of undecided(columns, 'name')) {
    if (isMostly(column, isCode))
      assign(column, hasRole(columns, 'sku') || countsLines(column) ? 'ignore' : 'sku');
  }
  for (const column of undecided(columns, 'description')) {
    if (isMostly(column, ({ text }) => isOnlySize(text))) assign(column, 'size');
  }

  const titled = undecided(columns, 'name', 'description', 'variety');
  const namesNoPlant = titled.length === 0 && !hasRole(columns, 'botanicalName', 'commonName');
  const unknown = undecided(columns, undefined).filter((column) => isMostly(column, isWording));

  if (!hasRole(columns, 'botanicalName')) {
    const latin = [...titled, ...unknown]
      .filter((column) => latinScore(column) > (column.meaning || namesNoPlant ? 0.7 : 1.2))
      .sort((a, b) => latinScore(b) - latinScore(a));
    assign(latin[0], 'botanicalName');
  }
  if (!hasRole(columns, 'commonName')) {
    const isNamed = hasRole(columns, 'botanicalName');
    const candidates = [
      ...undecided(columns, 'name'),
      ...(isNamed ? [] : undecided(columns, 'variety')),
      ...undecided(columns, 'description'),
      ...(namesNoPlant ? undecided(unknown, undefined) : []),
    ];
    const fits = (column: Column) => !isNamed || shareOf(column, isProse) < 0.3;
    assign(candidates.filter(({ sample }) => sample.length > 0).find(fits), 'commonName');
  }
  for (const column of undecided(columns, 'variety')) assign(column, 'variety');
  for (const column of undecided(columns, 'description')) assign(column, 'notes');
}

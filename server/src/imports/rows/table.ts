import type { ColumnRole } from '@stockbed/domain';
import { isRootForm } from '../cells/containers';
import { splitSizeFromName } from '../cells/names';
import { decimalMarkOf, type DecimalMark } from '../cells/numbers';
import { readSize } from '../cells/sizes';
import { withRole, type Column } from '../layout/column';
import { isFormulaError, readCellText, type Line } from '../sheet';
import { offersOf, type Offer } from './offers';
import { findNamePairs, type NamePairs } from './namePairs';

/** One table's columns, arranged for reading line after line. */
export interface Table {
  columns: Column[];
  byRole: Partial<Record<ColumnRole, Column[]>>;
  offers: Offer[];
  namePairs: NamePairs;
  /** Says how many plants each line's price is for. */
  priceUnits?: Column;
  sellsOnlyPots: boolean;
  decimalMark?: DecimalMark;
  currency: string;
}

/** A list that has trees of `4"` has thinner ones too, or says how they are dug. */
function sellsOnlyPots(columns: Column[]): boolean {
  const sizes = withRole(columns, 'size', 'botanicalName', 'commonName').flatMap(
    ({ role, sample }) =>
      sample.map(({ text }) =>
        readSize(role === 'size' ? text : splitSizeFromName(text).size, { category: 'tree' }),
      ),
  );
  return (
    sizes.some(({ containerSize }) => containerSize) &&
    !sizes.some(
      ({ containerSize = '', caliperMm = Infinity }) =>
        isRootForm(containerSize) || caliperMm < 100,
    )
  );
}

const PRICE_UNIT = /^(per|price unit|preiseinheit|prijseenheid)$/i;

export function tableOf(columns: Column[], lines: Line[], currency: string): Table {
  const byRole: Table['byRole'] = {};
  for (const column of columns) (byRole[column.role ?? 'ignore'] ??= []).push(column);
  const figures = withRole(columns, 'unitPrice', 'priceOfSize', 'quantity', 'onHand');
  const decimalMark = decimalMarkOf(figures.flatMap(({ sample }) => sample));
  return {
    columns,
    byRole,
    offers: offersOf(columns),
    namePairs: findNamePairs(columns, lines),
    priceUnits: columns.find(({ title }) => PRICE_UNIT.test(title)),
    sellsOnlyPots: sellsOnlyPots(columns),
    decimalMark,
    currency,
  };
}

/** The wording of each filled cell that has this role. */
export const wordingsAt = (table: Table, line: Line, role: ColumnRole) =>
  table.byRole[role]?.map(({ index }) => readCellText(line.cells[index])).filter(Boolean) ?? [];

export function usableCell(line: Line, column: Column | undefined) {
  const cell = column && line.cells[column.index];
  return cell && !isFormulaError(cell) ? cell : undefined;
}

export const filledOn = (line: Line, columns: (Column | undefined)[]) =>
  columns
    .filter((column) => column !== undefined)
    .filter(({ index }) => readCellText(line.cells[index]));

export const offersOn = ({ offers }: Table, line: Line) =>
  offers.filter(({ prices, quantities }) => filledOn(line, [prices, quantities]).length > 0);

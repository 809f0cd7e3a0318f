import type { ColumnRole } from '@stockbed/domain';
import { isRootForm, splitContainer } from '../cells/containers';
import { splitSizeFromName } from '../cells/names';
import { decimalMarkOf, type DecimalMark } from '../cells/numbers';
import { readSize } from '../cells/sizes';
import { withRole, type Column } from '../layout/column';
import { sizeInTitle } from '../layout/titles';
import { textOf, type Cell, type Line } from '../sheet';

/** A size that titles columns, with the columns of its price and quantity. */
export interface SizeColumns {
  size: string;
  isPot?: boolean;
  priceOfSize?: Column;
  quantityOfSize?: Column;
}

/** One table's columns, arranged for reading line after line. */
export interface Table {
  columns: Column[];
  byRole: Partial<Record<ColumnRole, Column[]>>;
  sizes: SizeColumns[];
  sellsOnlyPots: boolean;
  decimalMark?: DecimalMark;
  currency: string;
}

function sizesOf(columns: Column[]): SizeColumns[] {
  const sizes = new Map<string, SizeColumns>();
  for (const role of ['priceOfSize', 'quantityOfSize'] as const) {
    for (const column of withRole(columns, role)) {
      const size = sizeInTitle(column.title) ?? column.title;
      sizes.set(size.toLowerCase(), { size, [role]: column, ...sizes.get(size.toLowerCase()) });
    }
  }
  // Sizes grow from left to right, so a `4"` that stands before a pot is a pot too.
  const all = [...sizes.values()];
  const lastPot = all.findLastIndex(
    ({ size }) => splitContainer(size).rest.trim() === '' && !isRootForm(size),
  );
  return all.map((each, position) => ({ ...each, isPot: position <= lastPot }));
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

export function tableOf(columns: Column[], currency: string): Table {
  const byRole: Table['byRole'] = {};
  for (const column of columns) (byRole[column.role ?? 'ignore'] ??= []).push(column);
  const figures = withRole(columns, 'unitPrice', 'priceOfSize', 'quantity', 'onHand');
  const decimalMark = decimalMarkOf(figures.flatMap(({ sample }) => sample));
  return {
    columns,
    byRole,
    sizes: sizesOf(columns),
    sellsOnlyPots: sellsOnlyPots(columns),
    decimalMark,
    currency,
  };
}

export const isFormulaError = ({ text }: Cell) => /^#(N\/A|[A-Z/0]+[!?]|#{2,})$/i.test(text);

/** Dashes, ditto marks and programs' placeholders, which stand for an empty cell. */
const FILLER = /^(?:[-–—_.]+|["”“〃]|''|,,|ditto|idem|n\/a|null|default title)$/i;

/** A cell's wording on one line, or '' when it says nothing. */
export const wordingOf = (cell: Cell | undefined) =>
  !cell || FILLER.test(cell.text) || isFormulaError(cell) ? '' : textOf(cell);

/** The wording of each filled cell that has this role. */
export const wordingsAt = (table: Table, line: Line, role: ColumnRole) =>
  table.byRole[role]?.map(({ index }) => wordingOf(line.cells[index])).filter(Boolean) ?? [];

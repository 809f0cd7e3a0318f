import type { ColumnChoice, ColumnRole } from '@stockbed/domain';
import { columnsOf, hasRole, withRole, type Column } from './column';
import { assignRoles, assignUnits, type RoleHints } from './roles';
import { NAME_KINDS, type Section } from './sections';
import { titleWords } from './titles';

const PLANT_KINDS = [...NAME_KINDS, 'size', 'containerSize'];

/** Where each run of the same titles starts, in a list that is printed two or three abreast. */
function blockStarts(columns: Column[]): number[] {
  const titles = columns.map(({ title }) => titleWords(title));
  const positionsOf = (title?: string) =>
    titles.flatMap((other, at) => (other === title ? at : []));
  const repeated = columns.filter(
    ({ meaning }, position) => meaning && positionsOf(titles[position]).length > 1,
  );
  const [first] = repeated;
  const namesPlants = repeated.some(({ meaning }) => PLANT_KINDS.includes(meaning?.kind ?? ''));
  return first && namesPlants && repeated.length >= 4 ? positionsOf(titleWords(first.title)) : [];
}

function splitBlocks(columns: Column[]): { shared: Column[]; blocks: Column[][] } {
  const starts = blockStarts(columns);
  const [first, second] = starts;
  if (first === undefined || second === undefined) return { shared: [], blocks: [columns] };

  // In `Trees | Size | Qty | Shrubs | Size | Qty` each block starts before its repeated titles.
  const lead = first === 1 && !columns[0]?.meaning && !columns[second - 1]?.meaning ? 1 : 0;
  const edges = [0, ...starts.slice(1).map((start) => start - lead)];
  return {
    shared: columns.slice(0, first - lead),
    blocks: edges.map((edge, position) => columns.slice(edge, edges[position + 1])),
  };
}

const SHARED_ROLES: ColumnRole[] = [
  'size',
  'grade',
  'notes',
  'bed',
  'variety',
  'priceOfSize',
  'quantityOfSize',
  'quantityAtSite',
];

/** A chosen role takes the place of the column that the reader had picked for it. */
function applyChoices(columns: Column[], choices: ColumnChoice[]) {
  const choiceOf = (column: Column) => choices.find(({ index }) => index === column.index);
  for (const column of columns) {
    const choice = choiceOf(column);
    if (!choice) continue;
    if (!SHARED_ROLES.includes(choice.role)) {
      const rivals = withRole(
        columns,
        choice.role,
        choice.role === 'onHand' ? 'quantity' : choice.role,
      );
      for (const rival of rivals) if (!choiceOf(rival)) rival.role = 'ignore';
    }
    column.role = choice.role;
    column.unit = choice.unit;
    column.isPassedOver = false;
  }
}

/** A section's columns with their roles, and the tables, side by side, that they form. */
export function findTables(section: Section, choices: ColumnChoice[], hints: RoleHints) {
  const columns = columnsOf(section);
  const { shared, blocks } = splitBlocks(columns);
  const tables = blocks.map((block, position) => {
    assignRoles(block, hints);
    applyChoices(block, choices);
    assignUnits(block);
    // In `Name | Size | Price | Size | Price` the one name serves every block.
    const isNamed = position === 0 || hasRole(block, 'botanicalName', 'commonName');
    return isNamed ? block : [...shared, ...block];
  });
  return { columns, tables };
}

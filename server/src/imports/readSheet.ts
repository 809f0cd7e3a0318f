import {
  IMPORT_LIMITS,
  type ColumnChoice,
  type ImportColumn,
  type ImportPreview,
  type ImportRow,
} from '@stockbed/domain';
import { categoryOf, isGroupName } from './cells/categories';
import { isAmount } from './cells/numbers';
import { hasRole, withRole, type Column } from './layout/column';
import { pageMargins } from './layout/pages';
import { findSections, type Section } from './layout/sections';
import { findTables } from './layout/tables';
import { RefusedFile } from './refusals';
import { withoutDittos } from './rows/dittos';
import { headingOf, isSiteName, sizeInHeading } from './rows/headings';
import { cellProblem, excerpt, skippedLine } from './rows/messages';
import { tableOf } from './rows/table';
import { TableReader } from './rows/tableReader';
import { filledCells, textOf, type Line, type Sheet } from './sheet';

type SheetReading = Pick<ImportPreview, 'rows' | 'skipped' | 'columns'>;

export interface Nursery {
  /** To notice prices in another. */
  currency: string;
  /** To notice the columns that they title. */
  siteNames: string[];
}

interface Block {
  reader: TableReader;
  /** The columns that it does not share with the block before it. */
  own: Column[];
}

function describeColumn({ index, title, role = 'ignore', unit, sample }: Column): ImportColumn {
  const samples = [...new Set(sample.map((cell) => excerpt(textOf(cell))))].slice(0, 3);
  return { index, title: excerpt(title), role, unit, samples };
}

function loneText(line: Line | undefined): string {
  const [cell, other] = filledCells(line?.cells ?? []);
  return other ? '' : textOf(cell);
}

/** `Shade trees` or `1 Gallon` heads a table, but `Big Trees Ltd` is a letterhead. */
const headsTable = (text: string) =>
  sizeInHeading(text) ??
  (isGroupName(text) && categoryOf(text) && !/nurser|farm|inc\b|ltd/i.test(text));

/** An unquoted `1,200` in a CSV becomes two cells, and pushes a figure past the last title. */
function withoutShiftedFigures(row: ImportRow, line: Line, width: number): ImportRow {
  const extra = line.cells[width];
  if (!extra || !isAmount(extra)) return row;
  const { quantity, reserved, unitPrice, ...fields } = row.fields;
  return { ...row, fields, problems: [...row.problems, cellProblem('extra_cells', extra.text)] };
}

/** How many columns most lines stay within. */
function usualWidth({ titles, lines }: Section): number {
  const longer = lines.filter(({ cells }) => cells.length > titles.length);
  return titles.length === 0 || longer.length > Math.max(1, lines.length / 2)
    ? Infinity
    : titles.length;
}

function readLines(section: Section, blocks: Block[], reading: SheetReading) {
  const columnCount = usualWidth(section);
  section.lines.forEach((line, lineIndex) => {
    const outcomes = blocks.map(({ reader, own: columns }) =>
      columns.some(({ index }) => line.cells[index])
        ? reader.readLine(line, section.lines[lineIndex + 1])
        : undefined,
    );
    // A heading that is the only cell of its line applies to every block.
    if (outcomes[0] === 'heading' && loneText(line)) {
      for (const { reader } of blocks.slice(1)) reader.enter(loneText(line));
    }
    const rows = outcomes.flatMap((outcome) => (Array.isArray(outcome) ? outcome : []));
    // Hidden lines are still parsed, because later lines inherit their name. A hidden line with a
    // `listingId` is kept, because it may hold an edit.
    if (line.hidden && rows.some(({ listingId }) => !listingId)) {
      reading.skipped.push(skippedLine(line, 'hidden'));
      return;
    }
    reading.rows.push(...rows.map((row) => withoutShiftedFigures(row, line, columnCount)));
    if (reading.rows.length > IMPORT_LIMITS.maxRows) throw new RefusedFile('too_many_rows');
    if (rows.length > 0) return;

    const code = outcomes.find((outcome) => typeof outcome === 'string');
    const isMarginHeading = code === undefined && isGroupName(loneText(line));
    if (isMarginHeading) for (const { reader } of blocks) reader.enter(loneText(line));
    reading.skipped.push(skippedLine(line, code ?? (isMarginHeading ? 'heading' : 'note')));
  });
}

/** Every line of the sheet ends up in `rows` or in `skipped`. `columns` are the first table's. */
export function readSheet(sheet: Sheet, choices: ColumnChoice[], nursery: Nursery): SheetReading {
  const { currency, siteNames } = nursery;
  const { letterhead, sections } = findSections(sheet.lines);
  const skipped = letterhead.map((line) => skippedLine(line, 'letterhead'));
  const reading: SheetReading = { rows: [], skipped, columns: [] };
  const banner = [sheet.name, ...skipped.map(({ text }) => text)].join(' ');
  const isPriceList = /pric|precio|prijs|preis|prix/i.test(banner) && !/avail|stock/i.test(banner);
  const lineAbove = new Map(sheet.lines.map((line, index) => [line, sheet.lines[index - 1]]));
  const margins = pageMargins(
    sections.flatMap(({ lines }) => lines),
    letterhead.filter((line) => !headsTable(loneText(line)) && !isSiteName(loneText(line))),
  );
  for (const line of margins) reading.skipped.push(skippedLine(line, 'letterhead'));

  for (const section of sections) {
    const chosen = choices.filter(
      ({ index }) => section.titles[index] === sections[0]?.titles[index],
    );
    const { columns, tables } = findTables(section, chosen, { isPriceList, siteNames });
    if (section === sections[0]) reading.columns = columns.map(describeColumn);

    const body = section.lines.filter((line) => !margins.has(line));
    const lines = hasRole(columns, 'listingId') ? body : withoutDittos(body);
    const [header] = section.headerLines;
    const above = header && lineAbove.get(header);
    const blocks = tables.map((table, position) => {
      const reader = new TableReader(tableOf(table, lines, currency), headingOf(sheet.name));
      // A table's heading stands just over its titles, or is the title of its names.
      const titles = withRole(table, 'botanicalName', 'commonName').map(({ title }) => title);
      const overTable = above && { ...above, cells: table.map(({ index }) => above.cells[index]) };
      const heading = [...titles, loneText(above), loneText(overTable)].find(headsTable);
      if (heading) reader.enter(heading);
      return { reader, own: table.filter((column) => !tables[position - 1]?.includes(column)) };
    });
    reading.skipped.push(...section.headerLines.map((line) => skippedLine(line, 'header')));
    readLines({ ...section, lines }, blocks, reading);
  }
  reading.skipped.sort((a, b) => a.line - b.line);
  return reading;
}

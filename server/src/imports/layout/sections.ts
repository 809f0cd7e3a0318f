import { isFullPlantName, isOnlySize } from '../cells/names';
import { isAmount, isCount, isFigure, isMoney } from '../cells/numbers';
import { filledCells, textOf, type Cell, type Line } from '../sheet';
import {
  isPlace,
  isPriceTier,
  meaningOfTitle,
  sizeInTitle,
  titleWords,
  unitInTitle,
} from './titles';

/** Lines that stand under one set of column titles. */
export interface Section {
  /** Empty in a list that has no header. */
  titles: string[];
  headerLines: Line[];
  lines: Line[];
}

const HEADER_WITHIN_LINES = 100;
export const NAME_KINDS = ['botanicalName', 'commonName', 'name', 'description', 'variety'];

/** A year may title a column of future stock. Any other number is data. */
const isDatum = (cell: Cell) => isAmount(cell) && !/^20[2-9]\d$/.test(cell.text);

const namesAPlant = (line: Line) =>
  filledCells(line.cells).some(({ text }) => isFullPlantName(text) && !meaningOfTitle(text));

const holdsData = (line: Line) =>
  filledCells(line.cells).findLast(isDatum) !== undefined || namesAPlant(line);

const kindsOf = (line: Line) =>
  filledCells(line.cells).flatMap(({ text }) =>
    sizeInTitle(text) ? [] : (meaningOfTitle(text)?.kind ?? []),
  );

const titlesAName = (line: Line) => kindsOf(line).some((kind) => NAME_KINDS.includes(kind));

/** A size is a title when numbers stand under it, not more sizes. */
function countSizeTitles(line: Line, below: Line[]): number {
  return line.cells.filter((cell, index) => {
    if (!cell || cell.hidden || !sizeInTitle(cell.text)) return false;
    const under = filledCells(below.map(({ cells }) => cells[index]));
    return under.some(isFigure) && !under.slice(0, 1).some(({ text }) => isOnlySize(text));
  }).length;
}

/** How many different things the line at this position gives titles to. 0 for data. */
function headerScore(lines: Line[], position: number): number {
  const line = lines[position];
  // Beside a title for the names, numbers are titles too: of weeks, say.
  if (!line || (holdsData(line) && (namesAPlant(line) || !titlesAName(line)))) return 0;
  const kinds = new Set(kindsOf(line).filter((kind) => kind !== 'ignore'));
  const score = kinds.size + countSizeTitles(line, lines.slice(position + 1, position + 20));
  return score > 1 || titlesAName(line) ? score : 0;
}

/** Where too few titles are known: the last line of several cells that stands over the data. */
function findUnknownHeader(lines: Line[]): number {
  const start = lines.findIndex(
    (line) => holdsData(line) || filledCells(line.cells).some(({ text }) => isOnlySize(text)),
  );
  const wide = lines.filter(({ cells }, position) => position < start && filledCells(cells)[1]);
  const header = wide.at(-1);
  // Many such lines are plants without figures, and `Availability list` is a letterhead.
  const isLikely = header && wide.length <= 2 && !meaningOfTitle(textOf(header.cells[0]));
  return isLikely ? lines.indexOf(header) : -1;
}

function findFirstHeader(lines: Line[]): number {
  const top = lines.slice(0, HEADER_WITHIN_LINES);
  const scores = top.map((_, index) => headerScore(lines, index));
  // A letterhead may hold a word or two that could be titles, but hardly three.
  const enough = Math.min(3, Math.max(...scores));
  return enough > 0 ? scores.findIndex((score) => score >= enough) : findUnknownHeader(top);
}

const countShared = (titles: string[], others: string[]) =>
  titles.filter((title, index) => title && titleWords(title) === titleWords(others[index] ?? ''))
    .length;

const textsOf = (line: Line) => Array.from(line.cells, textOf);

/** Stricter than the first, since `Ice plant | Pot | Available` could be a plant. */
function isLaterHeader(lines: Line[], position: number, section: Section): boolean {
  const line = lines[position];
  if (!line) return false;
  if (section.headerLines[0]?.cells.every((cell, at) => cell?.text === line.cells[at]?.text))
    return true;
  if (holdsData(line) || headerScore(lines, position) === 0) return false;

  const cells = filledCells(line.cells);
  const repeats = (header: Line) =>
    countShared(textsOf(line), textsOf(header)) >= Math.min(2, filledCells(header.cells).length);
  return (
    section.headerLines.slice(0, 2).some(repeats) ||
    (titlesAName(line) && kindsOf(line).length >= Math.max(2, cells.length * 0.7)) ||
    (section.titles.some(sizeInTitle) && cells.some(({ text }) => sizeInTitle(text)))
  );
}

const isTitlePart = ({ text }: Cell) =>
  text.split(' ').length <= 3 &&
  (isPlace(text) ||
    Boolean(meaningOfTitle(text) ?? sizeInTitle(text) ?? unitInTitle(text) ?? isPriceTier(text)));

/** `Price | Qty` under a size are titles, whatever captions or sums stand beside them. */
function dividesSizes(header: Line, line: Line): boolean {
  const kinds = kindsOf(line);
  return (
    kinds.includes('unitPrice') &&
    kinds.includes('quantity') &&
    line.cells.some(
      (cell, at) => cell && isTitlePart(cell) && sizeInTitle(textOf(header.cells[at])),
    )
  );
}

/** Whether the line under a header finishes its titles, as `1-9 | 10+` does under `Price`. */
function continuesHeader(header: Line, line: Line): boolean {
  if (line.number !== header.number + 1 || namesAPlant(line)) return false;
  if (dividesSizes(header, line)) return true;
  if (holdsData(line)) return false;
  const cells = filledCells(line.cells).filter(({ merged }) => !merged);
  const first = line.cells[header.cells.findIndex(Boolean)];
  if (first && !first.merged && (cells.length === 1 || !meaningOfTitle(first.text))) return false;
  if (cells.some((cell) => isCount(cell) && !isTitlePart(cell))) return false;
  return cells.filter(isTitlePart).length >= cells.length * 0.75;
}

/** Whether the line over a header groups its titles, as `5 gal` does over `Qty | Price`. */
function groupsHeader(line: Line, header: Line): boolean {
  const cells = filledCells(line.cells);
  const isLetterhead =
    cells.length === 1 && meaningOfTitle(textOf(header.cells[line.cells.length - 1]));
  return (
    line.number === header.number - 1 &&
    line.cells.length > 1 &&
    !holdsData(line) &&
    (!isLetterhead || Boolean(sizeInTitle(textOf(header.cells[line.cells.length - 1])))) &&
    cells.every((cell) => isTitlePart(cell) && !/:|\d{4}/.test(cell.text))
  );
}

function joinTitles(upper: Line, lower: Line): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, index) => {
    const above = textOf(upper.cells[index]);
    const below = lower.cells[index]?.merged ? '' : textOf(lower.cells[index]);
    if (above || (!below && !sizeInTitle(group))) group = above;
    // A merged title is stored in its first cell only. It reaches over the titles that need it.
    const standsAlone =
      meaningOfTitle(below) && !sizeInTitle(below) && !sizeInTitle(group) && !isPlace(group);
    return above === below ? above : `${standsAlone ? above : group} ${below}`.trim();
  });
}

function openSection(upper: Line, lower?: Line): Section {
  return lower
    ? { titles: joinTitles(upper, lower), headerLines: [upper, lower], lines: [] }
    : { titles: textsOf(upper), headerLines: [upper], lines: [] };
}

/** A line of nothing but prices under sizes says what each costs, so they join the titles. */
function withPricesOfSizes(header: Line, line: Line): Section | undefined {
  const prices = line.cells.filter(
    (cell, at) => cell && isMoney(cell) && sizeInTitle(textOf(header.cells[at])),
  );
  const isPriceLine = filledCells(line.cells).every(
    (cell) =>
      prices.includes(cell) || (cell.merged ?? meaningOfTitle(cell.text)?.kind === 'unitPrice'),
  );
  if (prices.length === 0 || !isPriceLine) return undefined;
  const titles = textsOf(header).map((title, at) =>
    prices.includes(line.cells[at]) ? `${title} @ ${textOf(line.cells[at])}` : title,
  );
  return { titles, headerLines: [header, line], lines: [] };
}

function sectionAt(header: Line, below?: Line, above?: Line): Section {
  const priced = below && withPricesOfSizes(header, below);
  if (priced) return priced;
  if (below && continuesHeader(header, below)) return openSection(header, below);
  return above && groupsHeader(above, header) ? openSection(above, header) : openSection(header);
}

/** Parts a sheet into its letterhead and its tables. A header repeated on each page opens none. */
export function findSections(lines: Line[]): { letterhead: Line[]; sections: Section[] } {
  const start = findFirstHeader(lines);
  const header = lines[start];
  if (!header) return { letterhead: [], sections: [{ titles: [], headerLines: [], lines }] };

  let section = sectionAt(header, lines[start + 1], lines[start - 1]);
  const sections = [section];
  const letterhead = lines.slice(0, start).filter((line) => !section.headerLines.includes(line));

  lines.forEach((line, position) => {
    if (position <= start || section.headerLines.at(-1) === line) return;
    if (!isLaterHeader(lines, position, section)) {
      section.lines.push(line);
      return;
    }
    const next = sectionAt(line, lines[position + 1]);
    if (countShared(next.titles, section.titles) === next.titles.filter(Boolean).length) {
      section.headerLines.push(...next.headerLines);
    } else {
      section = next;
      sections.push(section);
    }
  });
  return { letterhead, sections };
}

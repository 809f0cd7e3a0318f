import { isAmount } from '../cells/numbers';
import { filledCells, type Line } from '../sheet';

const PAGE_NUMBER = /\b(page|p[aá]gina|seite|blad) \d+( ?(\/|of|de|v[oa]n) ?\d+)?/i;

const wordingOf = ({ cells }: Line) =>
  filledCells(cells)
    .map(({ text }) => text)
    .join(' ');

/** `Page 2 of 5`, since a plain `page 12` may say where a catalogue shows the plant. */
const countsPages = (line: Line) =>
  PAGE_NUMBER.exec(wordingOf(line))?.[2] !== undefined && !filledCells(line.cells).some(isAmount);

/** The lines that head or foot a printed page, rather than belong to the list. */
export function pageMargins(lines: Line[], letterhead: Line[]): Set<Line> {
  const pageless = (line: Line) => wordingOf(line).replace(PAGE_NUMBER, '');
  const known = new Set(letterhead.map(pageless));
  return new Set(lines.filter((line) => known.has(pageless(line)) || countsPages(line)));
}

import { isOnlySize, splitSizeFromName } from '../cells/names';
import { cellOf, textOf, type Cell, type Line } from '../sheet';

const DITTOS = /^(?:(?:["”“„〃]|''|,,|-"-|ditto|dito|dto\.|do\.|idem)(?:\s+|$))+/i;

/** A mark stands for the cell above, for its name in `" #15`, or for one word in `" rubrum`. */
function spelledOut(cell: Cell, above: Cell | undefined): Cell | undefined {
  const marks = DITTOS.exec(cell.text)?.[0];
  if (!marks) return cell;
  const rest = cell.text.slice(marks.length);
  if (!rest) return above;
  const words = splitSizeFromName(textOf(above)).name.split(' ');
  const repeated = isOnlySize(rest) ? words : words.slice(0, marks.trim().split(/\s+/).length);
  return cellOf([...repeated, rest].join(' '));
}

/** The lines with each ditto mark replaced by what it repeats. */
export function withoutDittos(lines: Line[]): Line[] {
  const latest: Line['cells'] = [];
  return lines.map((line) => ({
    ...line,
    cells: line.cells.map((cell, at) => cell && (latest[at] = spelledOut(cell, latest[at]))),
  }));
}

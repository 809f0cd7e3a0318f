import { fold } from '@stockbed/domain';
import { isGroupName } from '../cells/categories';
import { hasEpithet, isFullPlantName, splitSizeFromName, startsWithGenus } from '../cells/names';
import { isNote, isTotal } from '../cells/remarks';
import { withRole, type Column } from '../layout/column';
import { textOf, type Line } from '../sheet';
import { isSiteName } from './headings';

/** The lines of a list that writes a plant's two names one under the other, in one column. */
export interface NamePairs {
  /** Both names, for each of the two lines. */
  names: Map<Line, { botanicalName: string; commonName: string }>;
  /** The line of a pair that says nothing but its name. */
  spare: Set<Line>;
  /** Common names under botanical ones, where too little tells pairs from neighbours. */
  doubtful: Set<Line>;
}

interface Name {
  line: Line;
  text: string;
  /** 2 for `Acer rubrum`, 0 for `Red maple`, and 1 for `Virginia creeper` or `Ginkgo biloba`. */
  latinity: number;
  isAlone: boolean;
}

type Pair = Record<'upper' | 'lower' | 'botanical' | 'common', Name>;

const isClear = ({ common }: Pair) => common.latinity === 0 && !isFullPlantName(common.text);

const TITLES_BOTH = /(bot|latin|scien).*common|common.*(bot|latin|scien)/;
const BRACKETED = /^\((.*)\)$/;

const latinityOf = (text: string) =>
  startsWithGenus(text)
    ? 1 + Number(isFullPlantName(text) || / [x×] /.test(text))
    : Number(hasEpithet(text));

function namesIn(column: Column, columns: Column[], lines: Line[]): Name[] {
  const names = lines.flatMap((line) => {
    const text = textOf(line.cells[column.index]).replace(BRACKETED, '$1');
    const isAlone = columns.every((other) => {
      const cell = line.cells[other.index];
      return other === column || !cell || cell.merged;
    });
    const isHeading =
      isAlone &&
      (isGroupName(text) || isSiteName(text) || isNote(text) || /^\S+[^uis]s$|:$/i.test(text));
    if (!/^\p{L}.*\p{L}{2}/u.test(text) || isHeading || isTotal(text)) return [];
    return { line, text, latinity: latinityOf(text), isAlone };
  });
  return names.filter(({ text }, position) => text !== names[position - 1]?.text);
}

function pairsAmong(names: Name[], isLatinFirst: boolean): Pair[] {
  const pairs = names.flatMap((upper, position) => {
    const lower = names[position + 1];
    if (lower?.line.number !== upper.line.number + 1) return [];
    const [botanical, common] = isLatinFirst ? [upper, lower] : [lower, upper];
    const isPair = botanical.latinity > common.latinity && botanical.text.includes(' ');
    return isPair && !splitSizeFromName(lower.text).size ? { upper, lower, botanical, common } : [];
  });
  return pairs.filter(({ lower }, position) => pairs[position + 1]?.upper !== lower);
}

/** Pairs are the layout when the title says so, or when they are too regular for chance. */
function isLayout(pairs: Pair[], names: Name[], { title }: Column): boolean {
  const share = (pairs.length * 2) / names.length;
  const clear = pairs.filter(isClear).length;
  if (TITLES_BOTH.test(fold(title)) || clear >= 5) return clear > pairs.length / 2 && share >= 0.6;
  return clear >= 2 && share === 1 && pairs.some(({ lower }) => lower.isAlone);
}

/** Finds the pairs, in whichever order gives more, in a table that has one column of names. */
export function findNamePairs(columns: Column[], lines: Line[]): NamePairs {
  const found: NamePairs = { names: new Map(), spare: new Set(), doubtful: new Set() };
  const [column, other] = withRole(columns, 'botanicalName', 'commonName', 'variety');
  if (!column || other) return found;

  const names = namesIn(column, columns, lines);
  const [latinFirst, commonFirst] = [pairsAmong(names, true), pairsAmong(names, false)];
  const pairs = commonFirst.length > latinFirst.length ? commonFirst : latinFirst;
  if (!isLayout(pairs, names, column)) {
    const suspects = latinFirst.filter(isClear).map(({ lower }) => lower.line);
    const commonNames = names.filter(({ latinity }) => latinity === 0);
    const isHabit = suspects.length >= Math.max(2, commonNames.length * 0.6, names.length * 0.2);
    return { ...found, doubtful: new Set(isHabit ? suspects : []) };
  }
  for (const { upper, lower, botanical, common } of pairs) {
    const both = { botanicalName: botanical.text, commonName: common.text };
    found.names.set(upper.line, both).set(lower.line, both);
    const spare = [upper, lower].find(({ isAlone }) => isAlone);
    if (spare) found.spare.add(spare.line);
  }
  return found;
}

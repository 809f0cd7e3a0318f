import { fold } from '@stockbed/domain';
import { splitSizeFromName } from '../cells/names';
import { withRole, type Column } from '../layout/column';
import { hasSameSize, isBlank, isCommonName, type NameEntry } from './nameEntries';

export type Pair = Record<'upper' | 'lower' | 'botanical' | 'common', NameEntry>;

const TITLE_WITH_BOTH_NAMES = /(bot|latin|scien).*common|common.*(bot|latin|scien)/;

export function createPair(upper: NameEntry, lower: NameEntry): Pair {
  const [botanical, common] = upper.score >= lower.score ? [upper, lower] : [lower, upper];
  return { upper, lower, botanical, common };
}

function findAdjacentPairs(entries: NameEntry[], botanicalPosition: 'upper' | 'lower'): Pair[] {
  const pairs = entries.flatMap((lower) => {
    if (lower.previous?.line.number !== lower.line.number - 1) return [];
    const pair = createPair(lower.previous, lower);
    const { botanical, common } = pair;
    const isPair =
      pair[botanicalPosition] === botanical &&
      !common.isMultiColumn &&
      botanical.score > common.score &&
      botanical.text.includes(' ') &&
      /^\p{L}/u.test(common.text);
    return isPair && !splitSizeFromName(lower.text).size ? pair : [];
  });
  return pairs.filter(({ lower }, index) => pairs[index + 1]?.upper !== lower);
}

/** True if `pairs` cover enough of `entries` to be the layout of the whole table. */
function isRegular(pairs: Pair[], entries: NameEntry[], hasBothInTitle: boolean): boolean {
  const coverage = (pairs.length * 2) / entries.length;
  const certainCount = pairs.filter(({ common }) => isCommonName(common)).length;
  if (hasBothInTitle || certainCount >= 5)
    return certainCount > pairs.length / 2 && coverage >= 0.6;
  return certainCount >= 2 && coverage === 1 && pairs.some(({ lower }) => lower.isNameOnly);
}

/** True if `pairs` are more likely to be adjacent plants of a list that mixes both name types. */
function isCoincidental(pairs: Pair[], entries: NameEntry[]): boolean {
  const paired = new Set(
    pairs.flatMap(({ upper, lower }) => (hasSameSize(upper, lower) ? [] : [upper, lower])),
  );
  if (paired.size === entries.length) return false;
  // A name-only line in a pair is evidence for the layout. An unpaired one is evidence against it,
  // and so is an unpaired common name.
  const counterexampleCount = entries.filter(
    (entry) => !paired.has(entry) && (isCommonName(entry) || isBlank(entry)),
  ).length;
  const nameOnlyCount = Math.max(
    pairs.filter(({ upper }) => upper.isNameOnly).length,
    pairs.filter(({ lower }) => lower.isNameOnly).length,
  );
  // Without sizes or prices, a plant has no use for a second line with a quantity.
  const hasOnlyQuantities = !entries.some((entry) => entry.hasSizeOrPrice);
  if (hasOnlyQuantities && nameOnlyCount < pairs.length) return true;
  return counterexampleCount >= nameOnlyCount;
}

/** Returns the pairs of a table that writes most plants' two names on consecutive lines, else []. */
export function findLayoutPairs(columns: Column[], entries: NameEntry[]): Pair[] {
  const [column, secondColumn] = withRole(columns, 'botanicalName', 'commonName', 'variety');
  if (!column || secondColumn) return [];

  const botanicalFirst = findAdjacentPairs(entries, 'upper');
  const commonFirst = findAdjacentPairs(entries, 'lower');
  const pairs = commonFirst.length > botanicalFirst.length ? commonFirst : botanicalFirst;
  const hasBothInTitle = TITLE_WITH_BOTH_NAMES.test(fold(column.title));
  if (!isRegular(pairs, entries, hasBothInTitle)) return [];
  return hasBothInTitle || !isCoincidental(pairs, entries) ? pairs : [];
}

/** Returns the pairs of a table whose botanical and common names strictly alternate, else []. */
export function findAlternatingPairs(entries: NameEntry[]): Pair[] {
  const pairs = findAdjacentPairs(entries, 'upper');
  return pairs.length >= 2 && pairs.length * 2 === entries.length ? pairs : [];
}

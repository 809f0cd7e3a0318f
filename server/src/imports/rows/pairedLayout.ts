import { fold, NAME_ROLES } from '@stockbed/domain';
import { splitSizeFromName } from '../cells/names';
import { withRole, type Column } from '../layout/column';
import { hasSameSize, isBlank, isCommonName, type NameEntry } from './nameEntries';

/** Two consecutive entries, by position and by name type. */
export type Pair = Record<'upper' | 'lower' | 'botanical' | 'common', NameEntry>;

const TITLE_WITH_BOTH_NAMES = /(bot|latin|scien).*common|common.*(bot|latin|scien)/;
/** The fraction of a table's entries that its pairs must include. */
const MIN_COVERAGE = 0.6;
/** Higher if both lines of every pair have stock, because a wrong merge moves that stock. */
const MIN_COVERAGE_WITH_STOCK = 0.8;
/** With fewer common names than this, the pairs must include every entry. */
const MIN_COMMON_NAME_COUNT = 5;

export function createPair(upper: NameEntry, lower: NameEntry): Pair {
  const [botanical, common] = upper.score >= lower.score ? [upper, lower] : [lower, upper];
  return { upper, lower, botanical, common };
}

export const hasBothNameTypes = ({ botanical, common }: Pair) =>
  botanical.score > common.score && /^\p{L}/u.test(common.text);

function findAdjacentPairs(entries: NameEntry[], botanicalPosition: 'upper' | 'lower'): Pair[] {
  const pairs = entries.flatMap((lower) => {
    if (lower.previous?.line.number !== lower.line.number - 1) return [];
    const pair = createPair(lower.previous, lower);
    const isPair =
      hasBothNameTypes(pair) &&
      pair.botanical === pair[botanicalPosition] &&
      pair.botanical.text.includes(' ') &&
      !splitSizeFromName(lower.text).size;
    return isPair ? pair : [];
  });
  // An entry that is in two pairs stays in the later one.
  return pairs.filter(({ lower }, index) => pairs[index + 1]?.upper !== lower);
}

const getCoverage = (pairs: Pair[], entries: NameEntry[]) => (pairs.length * 2) / entries.length;

/** True if `pairs` cover enough of `entries` to be the layout of the whole table. */
function isRegular(pairs: Pair[], entries: NameEntry[], hasBothInTitle: boolean): boolean {
  const coverage = getCoverage(pairs, entries);
  const commonNameCount = pairs.filter(({ common }) => isCommonName(common)).length;
  if (hasBothInTitle || commonNameCount >= MIN_COMMON_NAME_COUNT) {
    return commonNameCount > pairs.length / 2 && coverage >= MIN_COVERAGE;
  }
  return commonNameCount >= 2 && coverage === 1 && pairs.some(({ lower }) => lower.isNameOnly);
}

/** True if `pairs` are more likely to be adjacent plants of a list that mixes both name types. */
function isCoincidental(pairs: Pair[], entries: NameEntry[]): boolean {
  const nameOnlyCount = Math.max(
    pairs.filter(({ upper }) => upper.isNameOnly).length,
    pairs.filter(({ lower }) => lower.isNameOnly).length,
  );
  if (nameOnlyCount === 0 && getCoverage(pairs, entries) < MIN_COVERAGE_WITH_STOCK) return true;

  // Without sizes or prices, a plant has no use for a second line with a quantity.
  const hasOnlyQuantities = !entries.some((entry) => entry.hasSizeOrPrice);
  if (hasOnlyQuantities && nameOnlyCount < pairs.length) return true;

  // A name-only line in a pair is evidence for the layout. An unpaired one is evidence against it,
  // and so is an unpaired common name.
  const pairedEntries = new Set(
    pairs.flatMap(({ upper, lower }) => (hasSameSize(upper, lower) ? [] : [upper, lower])),
  );
  const counterexampleCount = entries.filter(
    (entry) => !pairedEntries.has(entry) && (isCommonName(entry) || isBlank(entry)),
  ).length;
  return counterexampleCount > 0 && counterexampleCount >= nameOnlyCount;
}

/** Returns the pairs of a table that writes most plants' two names on consecutive lines, else []. */
export function findLayoutPairs(columns: Column[], entries: NameEntry[]): Pair[] {
  const [column, secondColumn] = withRole(columns, ...NAME_ROLES);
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
  if (entries.some((entry) => entry.isMultiColumn)) return [];
  const pairs = findAdjacentPairs(entries, 'upper');
  return pairs.length >= 2 && getCoverage(pairs, entries) === 1 ? pairs : [];
}

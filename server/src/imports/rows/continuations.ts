import { isLikelyCommonName, isPlausibleName, NameScore } from '../cells/commonNames';
import { hasQuotedCultivar } from '../cells/names';
import { isUpperCase } from '../cells/remarks';
import { hasSameSize, isAdjacent, isBlank, isCommonName, type NameEntry } from './nameEntries';
import type { Pair } from './pairedLayout';

/** How the lower entry of a pair relates to the upper one. */
type Relation = 'continuation' | 'ambiguous' | 'separate';

/** The conventions that a table's unambiguous entries follow. */
interface Conventions {
  /** Some plants have a size or a price. */
  hasSizesOrPrices: boolean;
  /** Some plants have no size, price or quantity. */
  hasBlankPlants: boolean;
  /** Some plants are listed by their common name. */
  hasCommonNamePlants: boolean;
  /** Both of the above, so a blank common name is an ordinary plant. */
  allowsBlankCommonNames: boolean;
  /** Some headings are common names, such as `Maple` over the `Acer` lines. */
  hasCommonNameHeadings: boolean;
  /** Some headings are marked by neither upper case nor a preceding blank row. */
  hasUnmarkedHeadings: boolean;
}

const PLURAL_SUFFIX = /[^uis]s$/i;

const followsBotanicalName = ({ score, previous }: NameEntry) =>
  previous !== undefined && previous.score > score;

function isBlankPlant(entry: NameEntry, next: NameEntry | undefined): boolean {
  if (!isBlank(entry) || entry.isBracketed || followsBotanicalName(entry)) return false;
  if (entry.score === NameScore.botanical) {
    const hasCommonNameBelow = next !== undefined && followsBotanicalName(next);
    const hasCommonNameAbove =
      entry.previous && isCommonName(entry.previous) && !isBlank(entry.previous);
    return !hasCommonNameBelow && !hasCommonNameAbove;
  }
  const { previous } = entry;
  return isCommonName(entry) && !!previous && isBlank(previous) && !followsBotanicalName(previous);
}

function isCommonNamePlant(entry: NameEntry): boolean {
  if (!isCommonName(entry) || isBlank(entry) || entry.isBracketed) return false;
  return !entry.previous || !followsBotanicalName(entry) || hasSameSize(entry.previous, entry);
}

/** True for a blank common name with no adjacent entry above it that it could continue. */
const isCommonNameHeading = (entry: NameEntry) =>
  isBlank(entry) && !isAdjacent(entry) && isCommonName(entry) && !isHeadingStyle(entry);

export function detectConventions(entries: NameEntry[], inlineHeadings: string[]): Conventions {
  const hasBlankPlants = entries.some((entry, index) => isBlankPlant(entry, entries[index + 1]));
  const hasCommonNamePlants = entries.some(isCommonNamePlant);
  const allowsBlankCommonNames = hasBlankPlants && hasCommonNamePlants;
  return {
    hasSizesOrPrices: entries.some((entry) => entry.hasSizeOrPrice),
    hasBlankPlants,
    hasCommonNamePlants,
    allowsBlankCommonNames,
    hasCommonNameHeadings: !allowsBlankCommonNames && entries.some(isCommonNameHeading),
    hasUnmarkedHeadings: inlineHeadings.some((text) => !isUpperCase(text)),
  };
}

/** True for a plural, and for upper case after an entry that is not in upper case. */
const isHeadingStyle = ({ text, previous }: NameEntry) =>
  PLURAL_SUFFIX.test(text) || (isUpperCase(text) && !isUpperCase(previous?.text ?? ''));

/** True if `entry` is a plant's name, whether its own plant's or the previous one's. */
export const isNonHeading = (entry: NameEntry, conventions: Conventions) =>
  entry.isBracketed ||
  ((isAdjacent(entry) || conventions.allowsBlankCommonNames) &&
    !conventions.hasCommonNameHeadings &&
    !isHeadingStyle(entry) &&
    isPlausibleName(entry.text) &&
    (entry.score === NameScore.common || entry.text.includes(' ')));

/** True if the pair has one name of each type, and merging it discards or duplicates nothing. */
const isMergeable = ({ upper, lower, botanical, common }: Pair) =>
  botanical.score > common.score &&
  /^\p{L}/u.test(common.text) &&
  isLikelyCommonName(common.text) &&
  !hasSameSize(upper, lower) &&
  [upper, lower].every((entry) => !entry.isMultiColumn && (entry.isNameOnly || !isBlank(entry)));

/** True for a name-only common name in a table whose plants all have botanical names and stock. */
function isCertainContinuation(pair: Pair, conventions: Conventions): boolean {
  const { upper, lower } = pair;
  return (
    isMergeable(pair) &&
    upper.score === NameScore.botanical &&
    lower.isNameOnly &&
    isCommonName(lower) &&
    isNonHeading(lower, conventions) &&
    (upper.hasSizeOrPrice || lower.hasSizeOrPrice) &&
    !conventions.hasBlankPlants &&
    !conventions.hasCommonNamePlants &&
    !conventions.hasUnmarkedHeadings
  );
}

/** For a pair with a blank entry: true unless blank entries like it are normal in the table. */
function isPossibleContinuation(pair: Pair, conventions: Conventions): boolean {
  const { upper, lower, botanical, common } = pair;
  if (botanical.score === NameScore.botanical && isCommonName(common)) {
    const lacksOnlyQuantity = !upper.hasSizeOrPrice && !lower.hasSizeOrPrice;
    return !(lacksOnlyQuantity && conventions.allowsBlankCommonNames);
  }
  if (lower.isMultiColumn) return false;
  if (!isBlank(lower)) {
    return (
      upper.score === NameScore.botanical && lower.hasSizeOrPrice && !conventions.hasBlankPlants
    );
  }
  if (upper.score > lower.score) return upper.hasSizeOrPrice || !conventions.hasBlankPlants;
  const isCompleteName = lower.score === NameScore.botanical || hasQuotedCultivar(lower.text);
  return !isCompleteName && conventions.hasSizesOrPrices && !conventions.hasBlankPlants;
}

/** For a pair with stock on both entries: true if `lower` may hold the second size of `upper`. */
const isPossibleSecondSize = ({ upper, lower }: Pair, conventions: Conventions) =>
  lower.line.number === upper.line.number + 1 &&
  !upper.isMultiColumn &&
  !lower.isMultiColumn &&
  isCommonName(lower) &&
  !conventions.hasCommonNamePlants;

export function classifyPair(pair: Pair, conventions: Conventions): Relation {
  const { upper, lower } = pair;
  if (lower.isBracketed) return isMergeable(pair) ? 'continuation' : 'ambiguous';
  if (!isBlank(upper) && !isBlank(lower)) {
    return isPossibleSecondSize(pair, conventions) ? 'ambiguous' : 'separate';
  }
  const hasDistinctSkus = upper.sku !== '' && lower.sku !== '' && upper.sku !== lower.sku;
  // A botanical name with stock starts a plant, whatever precedes it.
  if (hasDistinctSkus || (!isBlank(lower) && !followsBotanicalName(lower))) return 'separate';
  if (isCertainContinuation(pair, conventions)) return 'continuation';
  return isPossibleContinuation(pair, conventions) ? 'ambiguous' : 'separate';
}

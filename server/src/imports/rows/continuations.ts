import { hasPlantWord, isCapitalizedName, isPlausibleName, NameScore } from '../cells/commonNames';
import { isUpperCase } from '../cells/remarks';
import { hasSameSize, isAdjacent, isBlank, isCommonName, type NameEntry } from './nameEntries';
import { hasBothNameTypes, type Pair } from './pairedLayout';

/** How a table writes its plants and headings. */
interface Conventions {
  /** Some plants have a size or a price. */
  hasSizesOrPrices: boolean;
  /** Some plants have no size, price or quantity. */
  hasBlankPlants: boolean;
  /** Some plants are listed by their common name. */
  hasCommonNamePlants: boolean;
  /** Both of the above, and no sizes or prices: a blank entry only lacks its quantity. */
  allowsBlankCommonNames: boolean;
  /** Some botanical names have a name such as `Red Maple` alone under them. */
  hasContinuations: boolean;
  /** Some headings are common names, such as `Maple` over the `Acer` lines. */
  hasCommonNameHeadings: boolean;
  /** Headings are formatted like continuation lines, or are at least as frequent. */
  hasAmbiguousHeadings: boolean;
}

const PLURAL_SUFFIX = /[^uis]s$/i;

const isBotanicalName = ({ score }: NameEntry) => score === NameScore.botanical;

/** True if the previous name is more likely to be botanical than this one. */
const followsBotanicalName = ({ score, previous }: NameEntry) =>
  previous !== undefined && previous.score > score;

/** True for a plural, and for upper case after an entry that is not in upper case. */
const isHeadingStyle = ({ text, previous }: NameEntry) =>
  PLURAL_SUFFIX.test(text) || (isUpperCase(text) && !isUpperCase(previous?.text ?? ''));

/** True for a blank entry that cannot be one half of a pair. */
function isBlankPlant(entry: NameEntry, next: NameEntry | undefined): boolean {
  if (!isBlank(entry) || entry.isBracketed || followsBotanicalName(entry)) return false;
  const { previous } = entry;
  if (isBotanicalName(entry)) {
    const hasCommonNameAbove = previous && isCommonName(previous) && !isBlank(previous);
    const hasCommonNameBelow = next && followsBotanicalName(next);
    return !hasCommonNameAbove && !hasCommonNameBelow;
  }
  // One blank common name may be a synonym of the plant above it, but a second one is a plant.
  return isCommonName(entry) && previous !== undefined && isBlank(previous);
}

/** True for a common name with stock that cannot be a second size of the previous plant. */
function isCommonNamePlant(entry: NameEntry): boolean {
  if (!isCommonName(entry) || isBlank(entry) || entry.isBracketed) return false;
  return !entry.previous || !followsBotanicalName(entry) || hasSameSize(entry.previous, entry);
}

/** True for a blank common name with no adjacent entry above it that it could continue. */
const isCommonNameHeading = (entry: NameEntry) =>
  isBlank(entry) && !isAdjacent(entry) && isCommonName(entry) && !isHeadingStyle(entry);

const isTypicalContinuation = (entry: NameEntry) =>
  entry.isNameOnly && followsBotanicalName(entry) && hasPlantWord(entry.text);

export function detectConventions(entries: NameEntry[], headings: NameEntry[]): Conventions {
  const hasSizesOrPrices = entries.some((entry) => entry.hasSizeOrPrice);
  const hasBlankPlants = entries.some((entry, index) => isBlankPlant(entry, entries[index + 1]));
  const hasCommonNamePlants = entries.some(isCommonNamePlant);
  const continuationCount = entries.filter(isTypicalContinuation).length;
  const hasUnmarkedHeadings = headings.some(
    (heading) => isAdjacent(heading) && !isUpperCase(heading.text),
  );
  return {
    hasSizesOrPrices,
    hasBlankPlants,
    hasCommonNamePlants,
    allowsBlankCommonNames: hasBlankPlants && hasCommonNamePlants && !hasSizesOrPrices,
    hasContinuations: continuationCount > 0,
    hasCommonNameHeadings: !hasCommonNamePlants && entries.some(isCommonNameHeading),
    hasAmbiguousHeadings: hasUnmarkedHeadings || headings.length >= continuationCount,
  };
}

/** True if `entry` is a plant's name, whether its own plant's or the previous one's. */
export function isNonHeading(entry: NameEntry, conventions: Conventions): boolean {
  if (entry.isBracketed) return true;
  const canContinuePrevious = isAdjacent(entry) && !entry.previous?.isMultiColumn;
  if (!canContinuePrevious && !conventions.allowsBlankCommonNames) return false;
  if (isHeadingStyle(entry) || conventions.hasCommonNameHeadings) return false;
  const isGenusOnly = entry.score === NameScore.uncertain && !entry.text.includes(' ');
  return !isGenusOnly && isPlausibleName(entry.text);
}

/** True if the pair has one name of each type, and merging it discards or duplicates nothing. */
const isMergeable = (pair: Pair) =>
  hasBothNameTypes(pair) &&
  !pair.upper.isMultiColumn &&
  !hasSameSize(pair.upper, pair.lower) &&
  [pair.upper, pair.lower].every((entry) => entry.isNameOnly || !isBlank(entry));

/** `Summersweet` is formatted like `Best Seller`, so it needs evidence from other lines. */
function hasLikelyCommonName({ botanical, common }: Pair, conventions: Conventions): boolean {
  if (hasPlantWord(common.text)) return true;
  return isCapitalizedName(common.text) && (botanical.isBracketed || conventions.hasContinuations);
}

/** True if `pair.lower` is the other name of `pair.upper`, and can be merged without a flag. */
export function isCertainContinuation(pair: Pair, conventions: Conventions): boolean {
  const { upper, lower } = pair;
  if (!isMergeable(pair) || !hasLikelyCommonName(pair, conventions)) return false;
  if (lower.isBracketed) return true;

  const mayBePlant = conventions.hasBlankPlants || conventions.hasCommonNamePlants;
  const mayBeHeading = conventions.hasAmbiguousHeadings || !isNonHeading(lower, conventions);
  if (mayBePlant || mayBeHeading) return false;

  const hasOneSetOfSizes = upper.hasSizeOrPrice !== lower.hasSizeOrPrice;
  return hasOneSetOfSizes && isBotanicalName(upper) && isCommonName(lower) && lower.isNameOnly;
}

/** True if `pair.lower` could be either a separate plant or a part of `pair.upper`. */
export function isPossibleContinuation(pair: Pair, conventions: Conventions): boolean {
  const { upper, lower, botanical, common } = pair;
  if (lower.isBracketed) return true;
  if (!isBlank(upper) && !isBlank(lower)) {
    // A common name may share its line with the plant's second size.
    return isCommonName(lower) && !upper.isMultiColumn && !conventions.hasCommonNamePlants;
  }
  if (conventions.allowsBlankCommonNames) return false;
  // A botanical name with stock starts a plant, whatever precedes it.
  if (!isBlank(lower) && !followsBotanicalName(lower)) return false;

  if (isBotanicalName(botanical) && isCommonName(common)) return true;
  // This may be a description, or a common name that looks Latin, such as `Atlas Cedar`.
  if (followsBotanicalName(lower)) return upper.hasSizeOrPrice || !conventions.hasBlankPlants;

  // Any other blank entry is ambiguous only if the table's plants are never blank.
  return !isBotanicalName(lower) && conventions.hasSizesOrPrices && !conventions.hasBlankPlants;
}

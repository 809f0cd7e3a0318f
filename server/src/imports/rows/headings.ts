import type { Category } from '@stockbed/domain';
import { categoryOf, isGroupName } from '../cells/categories';
import { isOnlySize, startsWithGenus } from '../cells/names';
import { splitClosingPrice } from '../cells/numbers';
import { isUpperCase } from '../cells/remarks';

/** What the headings over a line say about its plant. */
export interface Heading {
  category?: Category;
  size?: string;
  price?: string;
  genus?: string;
  site?: string;
  /** A heading in capitals outranks the others, as `TREES` does `Flowering`. */
  isUpperCase?: boolean;
}

export const isSiteName = (text: string) => /\S (farm|yard|ranch)$/i.test(text);

/** The size in a heading such as `1 Gallon` or `4" Perennials`. */
export function sizeInHeading(text: string): string | undefined {
  const size = splitClosingPrice(text)
    .rest.split(' ')
    .filter((word) => !isGroupName(word) && !/^(material|stock)$/i.test(word))
    .join(' ')
    .replace(/^[\s:–-]+|[\s:–-]+$/g, '');
  return isOnlySize(size) ? size : undefined;
}

export function headingOf(text: string): Heading {
  const { rest, price } = splitClosingPrice(text);
  return { category: categoryOf(rest), size: sizeInHeading(text), price };
}

/** A genus, a size or a letter keeps what the headings before it said. A new group does not. */
export function nextHeading(before: Heading, text: string, ofSheet: Heading): Heading {
  if (isSiteName(text)) return { ...ofSheet, site: text };
  const { category, size, price } = headingOf(text);
  const genus = !isGroupName(text) && startsWithGenus(text) ? text : undefined;
  const isLesser = genus || size || text.length === 1 || (before.isUpperCase && !isUpperCase(text));
  const outer = isLesser ? before : ofSheet;
  return {
    category: category ?? outer.category,
    size: size ?? outer.size,
    price: price ?? (size || category ? undefined : outer.price),
    genus,
    site: before.site,
    isUpperCase: category || !isLesser ? isUpperCase(text) : before.isUpperCase,
  };
}

/** For a `text` that may be a heading: clears the values of `current` that it would replace. */
export function applyPossibleHeading(
  current: Heading,
  text: string,
  sheetHeading: Heading,
): Heading {
  if (current.isUpperCase && !isUpperCase(text)) return current;
  const alternative = nextHeading(current, text, sheetHeading);
  return {
    ...current,
    category: current.category === alternative.category ? current.category : undefined,
    size: current.size === alternative.size ? current.size : undefined,
    price: current.price === alternative.price ? current.price : undefined,
  };
}

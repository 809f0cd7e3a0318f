import type { Category } from '@stockbed/domain';
import { categoryOf, isGroupName } from '../cells/categories';
import { isOnlySize, startsWithGenus } from '../cells/names';
import { isUpperCase } from '../cells/remarks';

/** What the headings over a line say about its plant. */
export interface Heading {
  category?: Category;
  size?: string;
  price?: string;
  genus?: string;
  /** A heading in capitals outranks the others, as `TREES` does `Flowering`. */
  isUpperCase?: boolean;
}

const CLOSING_PRICE = /\s([$€£] ?\d+[.,]\d\d)(?: ea\.?| each)?$/i;

/** The size in a heading such as `1 Gallon` or `4" Perennials`. */
export function sizeInHeading(text: string): string | undefined {
  const size = text
    .replace(CLOSING_PRICE, '')
    .split(' ')
    .filter((word) => !isGroupName(word) && !/^(material|stock)$/i.test(word))
    .join(' ')
    .replace(/^[\s:–-]+|[\s:–-]+$/g, '');
  return isOnlySize(size) ? size : undefined;
}

export const headingOf = (text: string): Heading => ({
  category: categoryOf(text.replace(CLOSING_PRICE, '')),
  size: sizeInHeading(text),
  price: CLOSING_PRICE.exec(text)?.[1],
});

/** A genus, a size or a letter keeps what the headings before it said. A new group does not. */
export function nextHeading(before: Heading, text: string, ofSheet: Heading): Heading {
  const { category, size, price } = headingOf(text);
  const genus = !isGroupName(text) && startsWithGenus(text) ? text : undefined;
  const isLesser = genus || size || text.length === 1 || (before.isUpperCase && !isUpperCase(text));
  const outer = isLesser ? before : ofSheet;
  return {
    category: category ?? outer.category,
    size: size ?? outer.size,
    price: price ?? (size || category ? undefined : outer.price),
    genus,
    isUpperCase: category || !isLesser ? isUpperCase(text) : before.isUpperCase,
  };
}

import { fold, type SkipCode } from '@stockbed/domain';
import { isGroupName } from '../cells/categories';
import { isFullPlantName, startsWithGenus } from '../cells/names';
import { isMostly, type Column } from '../layout/column';

const TOTAL_WORDS =
  '(?:grand |sub[ -]?)?tota(?:ls?|al|les|ux)|(?:gesamt|zwischen)?summe|gesamt|suma';
const TOTAL = new RegExp(`^\\W*(?:${TOTAL_WORDS})\\b|\\b(?:${TOTAL_WORDS})\\W*$|^sum\\W*$`);

const NOTE =
  /^\*|@|www\.|https?:|\d{3}\W{1,2}\d{3}\W\d{4}|\b20\d\d\b|^sep=|\b(prices?|subject to|please|call|terms|orders?|delivery|availab\w+|page \d+|notes?|thank|nursery|wholesale|continued|end of|precios|prijzen|preise|prix|vat|iva|btw|mwst)\b/;

export const isTotal = (text: string) => TOTAL.test(fold(text));

export const isNote = (text: string) => NOTE.test(fold(text)) && !isFullPlantName(text);

export const isUpperCase = (text: string) => /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);

/**
 * What text is that stands alone on its line, when it is not a plant whose other cells are blank.
 * `isNameList` tells that the table has nothing but names, so that every plant stands alone.
 */
export function kindOfLoneText(
  text: string,
  column: Column,
  isNameList: boolean,
): SkipCode | undefined {
  const isInNameColumn = column.role === 'botanicalName' || column.role === 'commonName';
  if (isInNameColumn && isFullPlantName(text) && !isGroupName(text.replace(/['‘"“].*/, ''))) {
    return undefined;
  }
  if (text.split(' ').length > 8) return 'note';
  if (isGroupName(text) && !/[.!]$/.test(text)) return 'heading';
  if (isNote(text)) return 'note';
  if (!/\p{L}/u.test(text)) return 'no_name';
  if (!isInNameColumn || text.length === 1 || text.endsWith(':')) return 'heading';
  if (isUpperCase(text) && !isMostly(column, (cell) => isUpperCase(cell.text))) return 'heading';
  if (isNameList) return undefined;

  const isGenus = startsWithGenus(text);
  const isPlant = text.includes(' ')
    ? isGenus || column.role === 'commonName'
    : !isGenus && column.role === 'commonName';
  return isPlant ? undefined : 'heading';
}

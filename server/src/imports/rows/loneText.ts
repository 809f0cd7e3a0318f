import { fold, type SkipCode } from '@stockbed/domain';
import { isGroupName } from '../cells/categories';
import { hasEpithet, isFullPlantName, startsWithGenus } from '../cells/names';
import { isNote, isUpperCase } from '../cells/remarks';
import { isMostly, type Column } from '../layout/column';
import { isSiteName } from './headings';
import { isRestOfName } from './plants';

const LONGEST_NAME_IN_WORDS = 8;

/** `Maples`, or `Acer` over `Acer rubrum`, `A. rubrum` or `rubrum`. */
const headsPlants = (word: string, nextName: string) =>
  /[^uis]s$/i.test(word) ||
  fold(nextName).includes(fold(word)) ||
  nextName.startsWith(`${word[0]}.`) ||
  isRestOfName(word, nextName);

/** What text is that stands alone on its line. Undefined for a plant whose other cells are blank. */
export function kindOfLoneText(
  text: string,
  column: Column,
  nextName: string,
): SkipCode | undefined {
  const isInNameColumn = column.role === 'botanicalName' || column.role === 'commonName';
  if (isInNameColumn && isFullPlantName(text) && !isGroupName(text.replace(/['‘"“].*/, ''))) {
    return undefined;
  }
  if (text.split(' ').length > LONGEST_NAME_IN_WORDS) return 'note';
  if (isGroupName(text) && !/[.!]$/.test(text)) return 'heading';
  if (isNote(text)) return 'note';
  if (!/\p{L}/u.test(text)) return 'no_name';
  if (!isInNameColumn || text.length === 1 || text.endsWith(':') || isSiteName(text))
    return 'heading';
  if (isUpperCase(text) && !isMostly(column, (cell) => isUpperCase(cell.text))) return 'heading';

  const fitsColumn = column.role === 'commonName' || startsWithGenus(text) || hasEpithet(text);
  return fitsColumn && (text.includes(' ') || !headsPlants(text, nextName)) ? undefined : 'heading';
}

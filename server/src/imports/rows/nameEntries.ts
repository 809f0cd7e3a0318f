import {
  NAME_ROLES,
  PRICE_ROLES,
  QUANTITY_ROLES,
  SIZE_ROLES,
  type SkipCode,
} from '@stockbed/domain';
import { isGroupName } from '../cells/categories';
import { getNameScore, hasSynonymPrefix, isPlausibleName, NameScore } from '../cells/commonNames';
import { hasQuotedCultivar, isFullPlantName, splitSizeFromName } from '../cells/names';
import { isNote, isTotal } from '../cells/remarks';
import { withRole, type Column } from '../layout/column';
import { readCellText, type Line } from '../sheet';
import { isSiteName } from './headings';

/** A line that has a name, grouped with the following lines that omit or repeat that name. */
export interface NameEntry {
  line: Line;
  lastLineNumber: number;
  /** The name without enclosing brackets or a leading bullet. */
  text: string;
  /** A value of `NameScore`. */
  score: number;
  /** The lower-case size on `line`, or '' if it has none. */
  size: string;
  isBracketed: boolean;
  /** True if the name spans several columns, such as botanical and common. */
  isMultiColumn: boolean;
  /** True if skipping `line` discards no value other than the name. */
  isNameOnly: boolean;
  hasSizeOrPrice: boolean;
  hasQuantity: boolean;
  /** Undefined for the first entry of the table, and for the first after a heading or total. */
  previous?: NameEntry;
}

const BRACKETED = /^[([]([^()[\]]*)[)\]]$/;
const BULLET = /^[-–—•] ?/;
const PLURAL_WORD_OR_LABEL = /^\S+[^uis]s$|:$/i;

function groupColumns(columns: Column[]) {
  const grouped = {
    name: NAME_ROLES.flatMap((role) => withRole(columns, role)),
    size: withRole(columns, ...SIZE_ROLES),
    price: withRole(columns, ...PRICE_ROLES),
    quantity: withRole(columns, ...QUANTITY_ROLES),
  };
  const groupedColumns = Object.values(grouped).flat();
  const other = columns.filter((column) => !groupedColumns.includes(column));
  return { ...grouped, other };
}

type ColumnGroups = ReturnType<typeof groupColumns>;

const readValues = (line: Line, columns: Column[]) =>
  columns.map(({ index }) => readCellText(line.cells[index])).filter(Boolean);

/** Excludes merged cells, whose value belongs to the line above. */
const findFilledColumns = (line: Line, columns: Column[]) =>
  columns.filter(({ index }) => readCellText(line.cells[index]) && !line.cells[index]?.merged);

function readEntry(line: Line, columns: ColumnGroups, previous?: NameEntry): NameEntry {
  const hasOwnValue = (group: Column[]) => findFilledColumns(line, group).length > 0;
  const [rawName = '', secondName] = readValues(line, columns.name);
  const text = rawName.replace(BRACKETED, '$1').replace(BULLET, '').trim();
  const sizeInColumns = readValues(line, columns.size).join(' ');
  const sizeInName = sizeInColumns ? '' : splitSizeFromName(text).size;
  const hasSizeOrPrice =
    sizeInName !== '' || hasOwnValue(columns.size) || hasOwnValue(columns.price);
  const hasQuantity = hasOwnValue(columns.quantity);
  const repeatsOtherValues = findFilledColumns(line, columns.other).every(
    ({ index }) => line.cells[index]?.text === previous?.line.cells[index]?.text,
  );
  return {
    line,
    lastLineNumber: line.number,
    text,
    score: getNameScore(text),
    size: (sizeInColumns || sizeInName).toLowerCase(),
    isBracketed: BRACKETED.test(rawName),
    isMultiColumn: secondName !== undefined,
    isNameOnly: !hasSizeOrPrice && !hasQuantity && repeatsOtherValues,
    hasSizeOrPrice,
    hasQuantity,
    previous,
  };
}

/** A plural such as `Chives` is a name, not a heading, if the next line has a size and no name. */
function isHeading(entry: NameEntry, nextLine: Line | undefined, columns: ColumnGroups): boolean {
  const { text } = entry;
  if (!entry.isNameOnly) return false;
  if (isGroupName(text) || isSiteName(text) || text.length === 1) return true;
  const hasSizeBelow =
    nextLine !== undefined &&
    readValues(nextLine, columns.name).length === 0 &&
    readValues(nextLine, columns.size).length > 0;
  return PLURAL_WORD_OR_LABEL.test(text) && !entry.isBracketed && !hasSizeBelow;
}

/** Returns the skip code of a synonym or bracketed remark under a plant, else undefined. */
function classifyRemark(entry: NameEntry): SkipCode | undefined {
  const { text } = entry;
  if (!entry.previous || !entry.isNameOnly) return undefined;
  if (hasSynonymPrefix(text)) return 'other_name';
  if (!entry.isBracketed || isFullPlantName(text)) return undefined;
  return isNote(text) || !isPlausibleName(text) ? 'note' : undefined;
}

/** False for small print, and for a line that omits or repeats the previous name. */
function hasNewName({ text, previous, isNameOnly }: NameEntry): boolean {
  if (text === previous?.text || (isNameOnly && isNote(text))) return false;
  return /\p{L}{2}/u.test(splitSizeFromName(text).name);
}

/** Groups `lines` into `entries` and `headings`. `remarks` are lines that only annotate a plant. */
export function readNameEntries(columns: Column[], lines: Line[]) {
  const columnGroups = groupColumns(columns);
  const entries: NameEntry[] = [];
  const headings: NameEntry[] = [];
  const remarks = new Map<Line, SkipCode>();
  let previous: NameEntry | undefined;
  for (const [index, line] of lines.entries()) {
    const entry = readEntry(line, columnGroups, previous);
    const remarkCode = classifyRemark(entry);
    if (remarkCode) remarks.set(line, remarkCode);
    if (isTotal(entry.text)) {
      previous = undefined;
    } else if (isHeading(entry, lines[index + 1], columnGroups)) {
      headings.push(entry);
      previous = undefined;
    } else if (!remarkCode && hasNewName(entry)) {
      entries.push(entry);
      previous = entry;
    } else if (previous) {
      previous.lastLineNumber = line.number;
      previous.hasSizeOrPrice ||= entry.hasSizeOrPrice;
      previous.hasQuantity ||= entry.hasQuantity;
    }
  }
  return { entries, headings, remarks };
}

/** True if no blank row separates the entry from the previous one. */
export const isAdjacent = ({ line, previous }: NameEntry) =>
  previous?.lastLineNumber === line.number - 1;

/** True if no line of the entry has a size, price or quantity. */
export const isBlank = (entry: NameEntry) => !entry.hasSizeOrPrice && !entry.hasQuantity;

/** True for `Red Maple`, and false for a cultivar, a description or a possible botanical name. */
export const isCommonName = ({ score, text }: NameEntry) =>
  score === NameScore.common &&
  /^\p{L}/u.test(text) &&
  !hasQuotedCultivar(text) &&
  isPlausibleName(text);

const hasOwnStock = (entry: NameEntry) => !entry.isNameOnly && !isBlank(entry);

/** A plant's second line has a different size, so stock in the same size indicates two plants. */
export const hasSameSize = (upper: NameEntry, lower: NameEntry) =>
  hasOwnStock(upper) && hasOwnStock(lower) && upper.size === lower.size;

import { fold, type Category, type ColumnRole } from '@stockbed/domain';
import { categoryOf } from '../cells/categories';
import { splitContainer } from '../cells/containers';
import { splitSizeFromName } from '../cells/names';
import type { Line } from '../sheet';
import { wordingsAt, type Table } from './table';

/** What a line says about which plant it is. Text that it lacks is ''. */
export interface Plant {
  botanical: string;
  common: string;
  /** The species or cultivar, where it has a column of its own. */
  variety: string;
  /** A size that was written inside a name. */
  size: string;
  category?: Category;
  /** True if the name may be a continuation of the previous plant's name. */
  isAmbiguous: boolean;
  /** These two come from a heading. */
  price?: string;
  site?: string;
}

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** `Malus P22` or `Selection #2` ends in no pot when the line gives another. */
function splitName(text: string, table: Table, line: Line) {
  const parts = splitSizeFromName(text);
  if (!parts.name || !/^[#a-z]-?\d+$/i.test(parts.size)) return parts;
  const sizes = [...wordingsAt(table, line, 'containerSize'), ...wordingsAt(table, line, 'size')];
  const { container = parts.size } = splitContainer(sizes.join(' '));
  return digitsOf(container) === digitsOf(parts.size) ? parts : { name: text, size: '' };
}

export function readPlant(table: Table, line: Line): Plant {
  const pairedNames = table.namePairs.names.get(line);
  const readName = (role: ColumnRole, text = wordingsAt(table, line, role).join(' ')) =>
    splitName(text, table, line);
  const botanical = readName('botanicalName', pairedNames?.botanicalName);
  const common = readName('commonName', pairedNames?.commonName);
  const variety = readName('variety');
  return {
    botanical: botanical.name,
    common: common.name,
    variety: variety.name,
    size: botanical.size || common.size || variety.size,
    category: table.byRole.category && categoryOf(wordingsAt(table, line, 'category').join(' ')),
    isAmbiguous: table.namePairs.ambiguousLines.has(line),
  };
}

export const nameOf = (plant: Plant) => plant.botanical || plant.common || plant.variety;

const CULTIVAR_ALONE = /^['‘"“].*['’"”]$/;
const CONTINUED = /[ ,–-]+\(?cont(?:inued|['’]?d)?\.?\)?$/i;

/** Fills in what a line leaves out because the line above has said it. */
export function continuing(above: Plant, plant: Plant): Plant {
  const category = plant.category ?? above.category;
  if (!nameOf(plant)) return { ...above, size: plant.size, category };
  if (plant.variety && !plant.botanical) {
    const common = plant.common || (above.botanical ? '' : above.common);
    return { ...plant, botanical: above.botanical, common, category };
  }
  if (CULTIVAR_ALONE.test(plant.botanical) && /^\p{L}/u.test(above.botanical)) {
    const species = above.botanical.replace(/ ['‘"“].*/, '');
    return { ...plant, botanical: `${species} ${plant.botanical}`, category };
  }
  const isSame = (part: 'botanical' | 'common') =>
    ['', above.botanical, above.common].includes(plant[part].replace(CONTINUED, ''));
  return isSame('botanical') && isSame('common') && plant.variety === above.variety
    ? { ...above, size: plant.size, category }
    : plant;
}

/** Under the heading `Acer`, `rubrum` and `'Bloodgood'` are the rest of a name. */
export const isRestOfName = (genus: string, name: string) =>
  /^['‘"“]/.test(name) || (/^\p{Ll}/u.test(name) && /^\p{Lu}/u.test(genus));

export function underGenus(genus: string, plant: Plant): Plant {
  const name = plant.botanical || plant.common;
  if (!isRestOfName(genus, name) || fold(name).startsWith(fold(genus))) return plant;
  return { ...plant, botanical: `${genus} ${name}`, common: plant.botanical && plant.common };
}

function withVariety(name: string, variety: string): string {
  if (!variety || ` ${fold(name)} `.includes(` ${fold(variety)} `)) return name;
  return fold(variety).startsWith(fold(name)) ? variety : `${name} ${variety}`;
}

export function namesOf({ botanical, common, variety }: Plant) {
  return botanical
    ? { botanicalName: withVariety(botanical, variety), commonName: common }
    : { botanicalName: '', commonName: withVariety(common, variety) };
}

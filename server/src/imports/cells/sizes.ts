import { DIMENSIONS, type Category, type Doubt, type LengthUnit } from '@stockbed/domain';
import { isMetricPot, isRootForm, litresOf, splitContainer } from './containers';
import { rangeBehindDate } from './dates';
import { convert, findMeasures, type Measure } from './measures';

type Dimension = (typeof DIMENSIONS)[number];

export interface Size extends Partial<Record<Dimension, number>> {
  containerSize?: string;
  /** The wording that the numbers cannot hold, such as a range's upper bound or a plant form. */
  grade?: string;
  doubt?: Doubt;
}

/** What the rest of the line and the column's title say. */
export interface SizeHints {
  category?: Category;
  container?: string;
  unit?: LengthUnit;
  /** The list sells pots, and nothing dug or by caliper. */
  isAmongPots?: boolean;
}

interface Clues extends SizeHints {
  hasTrunk: boolean;
  isHerbaceous: boolean;
}

/** `wording` is understood but has no field, as a girth. `unclear` gets flagged. */
type Meaning = Dimension | 'pot' | 'wording' | 'unclear';

const MEANING_OF_LABEL: Record<NonNullable<Measure['label']>, Meaning> = {
  height: 'heightCm',
  spread: 'spreadCm',
  caliper: 'caliperMm',
  other: 'wording',
  w: 'wording',
};

const TREE_FORM = /\b(tf|tree form|std|stnd|standard|esp|espal\w*|ho|hoogstam|hochstamm|tige)\b/i;

/** Nurseries sell nothing taller, so `36/42'` is a slip for inches. */
const TALLEST_FEET = 30;

function meaningOfInchRange(low: number, high: number, clues: Clues): Meaning {
  if (low < 6 && high - low <= 1) return clues.isHerbaceous ? 'unclear' : 'caliperMm';
  return low >= 12 || (low >= 6 && high - low >= 3) ? 'heightCm' : 'unclear';
}

function meaningOfInches({ low, high, isFraction }: Measure, clues: Clues): Meaning {
  if (high !== undefined) return meaningOfInchRange(low, high, clues);
  const { container, category } = clues;
  if (container && low >= 12) return 'heightCm';
  if (clues.isHerbaceous) return container || low < 2 || low > 14 ? 'unclear' : 'pot';
  if (clues.isAmongPots && !container && !clues.hasTrunk && low >= 4 && low <= 8) return 'pot';
  if (category === 'shrub' && low >= 18) return 'heightCm';

  const isDug = container !== undefined && isRootForm(container) && category !== 'shrub';
  if (low <= 6 && (clues.hasTrunk || isDug)) return 'caliperMm';
  const isNoPot = low < 2 || ((isFraction || container !== undefined) && low <= 3);
  return isNoPot && low >= 0.5 ? 'caliperMm' : 'unclear';
}

function meaningOfCentimetres({ low, high }: Measure, clues: Clues): Meaning {
  // Only a girth is as little as 25 cm on a plant in 200 litres.
  if (litresOf(clues.container) > low) return 'wording';
  if (high !== undefined) {
    // Girth goes up in steps of 2 cm, then of 5, as the heights of small shrubs do.
    if (high - low <= (clues.hasTrunk ? 5 : 2)) return 'wording';
    const mayBeTree = !clues.category && isRootForm(clues.container ?? '');
    return mayBeTree && high - low <= 5 ? 'unclear' : 'heightCm';
  }
  if (low > 35 || (clues.container && !clues.hasTrunk)) return 'heightCm';
  return clues.isHerbaceous ? 'pot' : 'unclear';
}

function meaningOfMillimetres({ low, high }: Measure, { container, hasTrunk }: Clues): Meaning {
  if (high !== undefined && low >= 200) return 'heightCm';
  return low <= 120 && container && (hasTrunk || isRootForm(container)) ? 'caliperMm' : 'unclear';
}

const MEANING_BY_UNIT: Record<LengthUnit, (measure: Measure, clues: Clues) => Meaning> = {
  in: meaningOfInches,
  cm: meaningOfCentimetres,
  ft: ({ low, high = low }) => (high <= TALLEST_FEET ? 'heightCm' : 'unclear'),
  m: ({ low }) => (low <= 15 ? 'heightCm' : 'unclear'),
  mm: meaningOfMillimetres,
};

const isOrdered = ({ low, high = Infinity }: Measure) => low > 0 && low < high;

function meaningOf(measure: Measure, clues: Clues): Meaning {
  if (!measure.unit) return 'wording';
  if (!isOrdered(measure)) return 'unclear';
  return measure.label
    ? MEANING_OF_LABEL[measure.label]
    : MEANING_BY_UNIT[measure.unit](measure, clues);
}

/** Beside a metric pot, `60/80` is in centimetres: it is too wide a range for a girth. */
function withImpliedUnit(measure: Measure, container = ''): Measure {
  const { low, high = low, unit } = measure;
  return !unit && high - low >= 10 && isMetricPot(container) ? { ...measure, unit: 'cm' } : measure;
}

const lengthOf = (dimension: Dimension, length: number, unit: LengthUnit) =>
  convert(length, unit, dimension === 'caliperMm' ? 'mm' : 'cm');

const tidy = (text: string) =>
  text
    .replace(/\(\s*\)/g, '')
    .replace(/\s*([,;])[\s,;]*\s/g, '$1 ')
    .replace(/^[\s,;/–-]+|[\s,;/–-]+$/g, '')
    .replace(/\s+/g, ' ') || undefined;

/** The size that a spreadsheet turned into this date, if the text is one. */
export function readDateAsSize(text: string): Size | undefined {
  const range = rangeBehindDate(text);
  return range ? { grade: range, doubt: 'date_for_size' } : undefined;
}

/** Reads any size wording. A number is filled only where the text or the hints decide it. */
export function readSize(text: string, hints: SizeHints = {}): Size {
  const { container, rest } = splitContainer(text);
  const size: Size = { containerSize: container, grade: tidy(rest) };
  if (/\d[^a-z]*(?:cm|ft|in)? ?[x×] ?\d/i.test(rest)) return { ...size, doubt: 'unclear_size' };

  const pot = container ?? hints.container;
  const measures = findMeasures(rest, hints.unit).map((found) => withImpliedUnit(found, pot));
  const clues: Clues = {
    ...hints,
    container: pot,
    isHerbaceous: hints.category !== undefined && !['tree', 'shrub'].includes(hints.category),
    hasTrunk:
      hints.category === 'tree' || TREE_FORM.test(rest) || measures.some((m) => m.unit === 'ft'),
  };
  const meanings = measures.map((measure) => meaningOf(measure, clues));
  if (meanings.length === 1 && meanings[0] === 'pot') return { containerSize: text };
  if (meanings.includes('unclear')) size.doubt = 'unclear_size';

  for (const dimension of DIMENSIONS) {
    const [measure, rival] = measures.filter((_, index) => meanings[index] === dimension);
    if (rival) size.doubt = 'unclear_size';
    else if (measure?.unit) size[dimension] = lengthOf(dimension, measure.low, measure.unit);
  }
  return size;
}

/** Reads a cell under a title such as Pot, where a lone `4"` or an unknown word is the pot. */
export function readContainer(text: string, hints: SizeHints): Size {
  const size = readSize(text, hints);
  const isPlantSize = findMeasures(size.grade ?? '').some(
    ({ high, unit }) => unit === 'ft' || high !== undefined || (unit && size.containerSize),
  );
  return isPlantSize ? size : { containerSize: text };
}

/** Reads a cell under a title such as Height. `columnUnit` serves a cell that names none. */
export function readDimension(dimension: Dimension, text: string, columnUnit?: LengthUnit): Size {
  // Here `60mm` is a length, not a pot.
  const { container, rest } = /\d ?mm/i.test(text) ? { rest: text } : splitContainer(text);
  const wording: Size = { containerSize: container, grade: tidy(rest) };
  const [measure, other] = findMeasures(rest, columnUnit);
  if (!measure) return container ? wording : { ...wording, doubt: 'unclear_size' };
  if (other || (measure.label && measure.label !== 'w'))
    return readSize(text, { unit: columnUnit });
  if (measure.low === 0 && measure.high === undefined) return {};
  if (!measure.unit) return { ...wording, doubt: 'no_unit' };

  const isSlip = measure.unit === 'ft' && (dimension === 'caliperMm' || measure.low > TALLEST_FEET);
  const isWidth = measure.label === 'w' && dimension !== 'spreadCm';
  if (isSlip || isWidth || !isOrdered(measure)) return { ...wording, doubt: 'unclear_size' };
  return {
    containerSize: container,
    grade:
      measure.high === undefined && !/ [a-z]{2}(?<!cm|mm|in|ft|fe)/i.test(rest)
        ? undefined
        : wording.grade,
    [dimension]: lengthOf(dimension, measure.low, measure.unit),
  };
}

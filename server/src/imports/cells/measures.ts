import type { LengthUnit } from '@stockbed/domain';

/** A length or a range of lengths, as written in a size. */
export interface Measure {
  low: number;
  high?: number;
  unit?: LengthUnit;
  /** Written as `3/4"` or `2½"`. */
  isFraction: boolean;
  /** What a word beside it says that it measures. A lone W may be wide or weeping. */
  label?: keyof typeof LABELS;
}

export const INCH = String.raw`(?:["”“″]|['’′]{2}|in(?:ch(?:es)?)?(?![a-z]))`;
const FOOT = String.raw`(?:['’‘′´]|f(?:ee|oo)?t(?![a-z]))`;
const UNIT = String.raw`(?:${INCH}|${FOOT}|[cm]?m(?![a-z]))`;
const PART = String.raw`(?:1/2|[13]/4|[1357]/8)(?!\d)`;
const NUMBER = String.raw`(?:\d+[ -]${PART}|(?:\d+ ?)?[¼½¾⅛⅜⅝⅞]|${PART}(?= ?${INCH}? ?[-–])|(?<=[-–] ?)${PART}|\d+(?:[.,]\d+)?|\.\d+)`;

const MEASURE = new RegExp(
  String.raw`(?<![\d.])(?:(?<feet>\d+) ?${FOOT} ?(?<inches>1[01]|\d)${INCH}(?<!\s\d+.)|` +
    String.raw`(?<low>${NUMBER})(?: ?(?<lowUnit>${UNIT}))?` +
    String.raw`(?: ?(?:[-–—/]|to) ?(?<high>${NUMBER})(?: ?(?<highUnit>${UNIT}))?)?)`,
  'gi',
);

const LABELS = {
  height: 'h|ht|hgt|high|tall|height',
  spread: 'wide|width|spr|sprd|spread',
  caliper: 'c|cal|calip|call?iper',
  other: 'girth|gth|circ|stu|ct|clear trunk|stem|stam|pa|graft|dia|diam|diameter|ø|ball',
  w: 'w',
};
const LABEL_PATTERNS = (['height', 'spread', 'caliper', 'other', 'w'] as const).map((label) => ({
  label,
  after: new RegExp(`^[+. ]*(?:${LABELS[label]})(?![a-z\\d/]| ?\\d+(?:[.,]\\d)? ?(?:l|$))`, 'i'),
  before: new RegExp(`(?:^|[,;(] ?)(?:${LABELS[label]})[.: ]*$`, 'i'),
}));

const MILLIMETRES: Record<LengthUnit, number> = { mm: 1, cm: 10, m: 1_000, in: 25.4, ft: 304.8 };

export const convert = (length: number, from: LengthUnit, to: LengthUnit) =>
  Math.round(Number(((length * MILLIMETRES[from]) / MILLIMETRES[to]).toFixed(6)));

const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['in', new RegExp(`^${INCH}`, 'i')],
  ['ft', new RegExp(`^${FOOT}`, 'i')],
  ['mm', /^mm/i],
  ['cm', /^cm/i],
  ['m', /^m/i],
];

const unitOf = (text = '') => UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];

function valueOf(text: string): number {
  const spelled = text.replace(/[¼½¾⅛⅜⅝⅞]/, (sign) => ` ${sign.normalize('NFKD')}`);
  const [, whole = '0', top, bottom] = /^(?:(\d+)[ -])? *(\d)[/⁄](\d)$/.exec(spelled) ?? [];
  if (top) return Number(whole) + Number(top) / Number(bottom);
  return Number(text.replace(/,(?=\d{3}$)/, '').replace(',', '.'));
}

function measureOf(groups: Partial<Record<string, string>>): Measure {
  const { feet, inches, low = '', high, lowUnit, highUnit } = groups;
  if (feet) return { low: Number(feet) + Number(inches) / 12, unit: 'ft', isFraction: false };

  const unit = unitOf(lowUnit ?? highUnit);
  const topUnit = unitOf(highUnit) ?? unit;
  const scale = unit && topUnit ? MILLIMETRES[topUnit] / MILLIMETRES[unit] : 1;
  return {
    low: valueOf(low),
    high: high === undefined ? undefined : valueOf(high) * scale,
    unit,
    isFraction: /[^\d.,]/.test(low),
  };
}

/** `3/4"` is a fraction where `3/4'` is a range. `7/8"` could be either, so it stays a range. */
const INCH_FRACTION = /^(?:1\/2|[13]\/4|[135]\/8|(?:[13579]|1[135])\/16)(?![\d.]|.*\d)/;

/** Every measure in the text. One that names no unit takes `usualUnit`. */
export function findMeasures(text: string, usualUnit?: LengthUnit): Measure[] {
  return [...text.matchAll(MEASURE)].map((match) => {
    const measure = measureOf(match.groups ?? {});
    const unit = measure.unit ?? usualUnit;
    const [head, tail] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
    const label = LABEL_PATTERNS.find(
      ({ before, after }) => after.test(tail) || before.test(head),
    )?.label;
    return unit === 'in' && measure.high && INCH_FRACTION.test(match[0])
      ? { low: measure.low / measure.high, unit, label, isFraction: true }
      : { ...measure, unit, label };
  });
}

export const withoutMeasures = (text: string) => text.replace(MEASURE, ' ');

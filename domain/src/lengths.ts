import type { ListingFields } from './listings/listing';

export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export const toInches = (cm: number) => Math.max(1, Math.round(cm / CM_PER_INCH));

/** To the nearest quarter inch. */
export const toCaliperInches = (mm: number) =>
  Math.max(1, Math.round((mm / 10 / CM_PER_INCH) * 4)) / 4;

/** A height or spread: `175 cm`, or `5' 9"`. */
export function formatLength(cm: number, units: Units): string {
  if (units === 'metric') return `${cm} cm`;
  const total = toInches(cm);
  const feet = Math.floor(total / INCHES_PER_FOOT);
  const inches = total % INCHES_PER_FOOT;
  return [feet && `${feet}'`, inches && `${inches}"`].filter(Boolean).join(' ');
}

/** A trunk caliper: `64 mm`, or `2.5"`. */
export function formatCaliper(mm: number, units: Units): string {
  if (units === 'metric') return `${mm} mm`;
  return `${toCaliperInches(mm)}"`;
}

/** The short size by which growers tell a plant's listings apart, such as `45L · 175 cm`. */
export function describeSize(
  listing: Pick<ListingFields, 'containerSize' | 'grade' | 'heightCm'>,
  units: Units,
): string {
  const height = listing.heightCm === null ? null : formatLength(listing.heightCm, units);
  // A grade with a figure in it, such as 6/7' or 12/14, is how the nursery itself states the size.
  const gradeGivesSize = /\d/.test(listing.grade ?? '');
  return [listing.containerSize, listing.grade, gradeGivesSize ? null : height]
    .filter(Boolean)
    .join(' · ');
}

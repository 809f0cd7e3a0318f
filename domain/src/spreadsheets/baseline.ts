import type { Listing, ListingField } from '../listings/listing';

/** Exported files hold their fingerprints in this order, so add to the end only. */
export const BASELINE_FIELDS = [
  'quantity',
  'reserved',
  'unitPrice',
  'commonName',
  'botanicalName',
  'category',
  'containerSize',
  'grade',
  'heightCm',
  'spreadCm',
  'caliperMm',
  'lowStockThreshold',
  'locationId',
  'bed',
  'sku',
  'barcode',
  'notes',
] as const satisfies ListingField[];
export type BaselineField = (typeof BASELINE_FIELDS)[number];

/**
 * A fingerprint of each cell of a line, as it was last imported or exported. It tells a cell that
 * was changed in the file from one that was changed in the app.
 */
export type Baseline = Partial<Record<BaselineField, string>>;

/** A number stands for itself, an empty field is '', and text is shortened by FNV-1a. */
export function fingerprint(value: string | number | null): string {
  if (typeof value !== 'string') return String(value ?? '');
  let hash = 0x811c9dc5;
  for (let index = 0; index < value.length; index++) {
    hash = Math.imul(hash ^ value.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/** A listing's baseline as one cell, so that an export can be imported on any phone. */
export const stampOf = (listing: Pick<Listing, 'version' | BaselineField>) =>
  [`v${listing.version}`, ...BASELINE_FIELDS.map((field) => fingerprint(listing[field]))].join('_');

/** Null for a cell that is not a whole stamp. */
export function baselineOfStamp(stamp: string): Baseline | null {
  const [version = '', ...prints] = stamp.toLowerCase().split('_');
  if (!/^v\d+$/.test(version) || prints.length !== BASELINE_FIELDS.length) return null;
  return Object.fromEntries(BASELINE_FIELDS.map((field, index) => [field, prints[index]]));
}

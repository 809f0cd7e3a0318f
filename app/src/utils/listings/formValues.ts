import {
  BLANK_LISTING,
  CM_PER_INCH,
  INCHES_PER_FOOT,
  listingFieldsSchema,
  submissionProblems,
  toCaliperInches,
  toInches,
  type ListingField,
  type ListingFields,
  type Units,
} from '@stockbed/domain';
import { z } from 'zod';
import { decimalText, parseCount, parseDecimal } from '../numbers';

type Chosen = 'photos' | 'category' | 'locationId';
export type TypedField = Exclude<ListingField, Chosen>;
export type LengthField = 'heightCm' | 'spreadCm' | 'caliperMm';

/** A listing as its form holds it: whatever is typed stays text until it is saved. */
export type ListingValues = Pick<ListingFields, Chosen> & Record<TypedField, string>;

/** Stands between the feet and the inches of a length, which are typed in two boxes. */
export const FEET_MARK = "'";

const MM_PER_INCH = CM_PER_INCH * 10;

interface Notation {
  write(length: number): string;
  read(text: string): number | null;
}

const WHOLE: Notation = { write: String, read: parseCount };

const FEET_AND_INCHES: Notation = {
  write(cm) {
    const inches = toInches(cm);
    return [Math.floor(inches / INCHES_PER_FOOT), inches % INCHES_PER_FOOT].join(FEET_MARK);
  },
  read(text) {
    const [feet = null, inches = null] = text.split(FEET_MARK).map(parseDecimal);
    if (feet === null && inches === null) return null;
    return Math.round(((feet ?? 0) * INCHES_PER_FOOT + (inches ?? 0)) * CM_PER_INCH);
  },
};

const INCHES: Notation = {
  write: (mm) => String(toCaliperInches(mm)),
  read(text) {
    const inches = parseDecimal(text);
    return inches === null ? null : Math.round(inches * MM_PER_INCH);
  },
};

const NOTATIONS: Record<Units, Record<LengthField, Notation>> = {
  metric: { heightCm: WHOLE, spreadCm: WHOLE, caliperMm: WHOLE },
  imperial: { heightCm: FEET_AND_INCHES, spreadCm: FEET_AND_INCHES, caliperMm: INCHES },
};

function lengthText(fields: ListingFields, name: LengthField, units: Units) {
  const length = fields[name];
  return length === null ? '' : NOTATIONS[units][name].write(length);
}

const textOf = (value: string | number | null) => String(value ?? '');

/** In the order of the editor, which is how its first error is found. */
export const toValues = (fields: ListingFields, units: Units): ListingValues => ({
  photos: fields.photos,
  commonName: fields.commonName,
  botanicalName: textOf(fields.botanicalName),
  category: fields.category,
  containerSize: textOf(fields.containerSize),
  heightCm: lengthText(fields, 'heightCm', units),
  spreadCm: lengthText(fields, 'spreadCm', units),
  caliperMm: lengthText(fields, 'caliperMm', units),
  unitPrice: textOf(fields.unitPrice),
  quantity: textOf(fields.quantity),
  lowStockThreshold: textOf(fields.lowStockThreshold),
  locationId: fields.locationId,
  notes: textOf(fields.notes),
  grade: textOf(fields.grade),
  sku: textOf(fields.sku),
  barcode: textOf(fields.barcode),
  bed: textOf(fields.bed),
  reserved: textOf(fields.reserved),
});

/** What a form was opened with. */
export interface FormOrigin {
  start: ListingFields;
  units: Units;
}

/** What was typed, as field values that have not been checked. */
function toFields(values: ListingValues, { start, units }: FormOrigin): ListingFields {
  // Inches are coarser than what is stored, so a length that was left alone is not converted back.
  const length = (name: LengthField) =>
    values[name] === lengthText(start, name, units)
      ? start[name]
      : NOTATIONS[units][name].read(values[name]);
  return {
    ...values,
    heightCm: length('heightCm'),
    spreadCm: length('spreadCm'),
    caliperMm: length('caliperMm'),
    unitPrice: decimalText(values.unitPrice),
    quantity: parseCount(values.quantity),
    lowStockThreshold: parseCount(values.lowStockThreshold) ?? BLANK_LISTING.lowStockThreshold,
    reserved: parseCount(values.reserved),
  };
}

/** `complete` also asks for all that a review needs. Every problem is reported at once. */
export function parseValues(
  values: ListingValues,
  origin: FormOrigin,
  complete = false,
): z.ZodSafeParseResult<ListingFields> {
  const fields = toFields(values, origin);
  const result = listingFieldsSchema.safeParse(fields);
  const lacking = Object.entries(complete ? submissionProblems(fields) : {}).map(
    ([field, message]): z.core.$ZodIssue => ({ code: 'custom', path: [field], message }),
  );
  if (lacking.length === 0) return result;
  const error = new z.ZodError([...(result.error?.issues ?? []), ...lacking]);
  return { success: false, error: error as z.ZodError<ListingFields> };
}

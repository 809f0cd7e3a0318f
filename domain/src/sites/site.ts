import countries from 'i18n-iso-countries/codes.json' with { type: 'json' };
import { z } from 'zod';
import { FIELD_LIMITS as LIMITS } from '../limits';
import {
  asProblem,
  idSchema,
  missingOr,
  nullAs,
  optionalText,
  requiredText,
  timestampSchema,
  trimmedText,
  versionSchema,
} from '../values';

const COUNTRY_CODES = new Set(countries.map(([alpha2]) => alpha2));

const degrees = ({ min, max }: { min: number; max: number }) =>
  z
    .number(missingOr('out_of_range'))
    .min(min, asProblem('out_of_range'))
    .max(max, asProblem('out_of_range'));

/** A field often has no street or postcode, so every line but the country may be empty. */
const addressSchema = z.object({
  addressLine1: trimmedText(LIMITS.addressLine1.max),
  addressLine2: optionalText(LIMITS.addressLine2.max),
  city: trimmedText(LIMITS.city.max),
  region: trimmedText(LIMITS.region.max),
  postcode: trimmedText(LIMITS.postcode.max),
  country: z
    .string(missingOr('unknown_country'))
    .min(1, asProblem('required'))
    .toUpperCase()
    .refine((code) => COUNTRY_CODES.has(code), asProblem('unknown_country')),
});
export type Address = z.infer<typeof addressSchema>;

export const BLANK_ADDRESS = {
  addressLine1: '',
  addressLine2: null,
  city: '',
  region: '',
  postcode: '',
};

const lines = addressSchema.shape;

/** An address as it travels, where a line may be null or left out. */
export const sentAddressSchema = addressSchema.extend({
  addressLine1: nullAs('', lines.addressLine1),
  addressLine2: lines.addressLine2.optional(),
  city: nullAs('', lines.city),
  region: nullAs('', lines.region),
  postcode: nullAs('', lines.postcode),
});

const positionSchema = z.object({ lat: degrees(LIMITS.lat), lng: degrees(LIMITS.lng) });
export type Position = z.infer<typeof positionSchema>;

export const geocodedSchema = positionSchema.extend({ precision: z.enum(['street', 'town']) });
export type Geocoded = z.infer<typeof geocodedSchema>;

export const siteFieldsSchema = z.object({
  name: requiredText(LIMITS.name.max),
  ...addressSchema.shape,
  ...positionSchema.shape,
});
export type SiteFields = z.infer<typeof siteFieldsSchema>;

export const SITE_FIELDS = siteFieldsSchema.keyof().options;

/** A nursery site. The API calls it a location. */
export const siteSchema = siteFieldsSchema
  .extend({
    id: idSchema,
    supplierId: idSchema,
    /** Derived from the supplier's `primaryLocationId`, so moving it raises no other version. */
    isPrimary: z.boolean(),
    version: versionSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Location' });
export type Site = z.infer<typeof siteSchema>;

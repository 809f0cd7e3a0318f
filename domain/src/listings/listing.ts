import { z } from 'zod';
import { FIELD_LIMITS as LIMITS } from '../limits';
import { priceSchema } from '../money';
import {
  asProblem,
  idSchema,
  optionalText,
  requiredText,
  timestampSchema,
  versionSchema,
  wholeNumber,
} from '../values';

export const CATEGORIES = ['tree', 'shrub', 'perennial', 'grass', 'climber', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const LISTING_STATUSES = ['draft', 'pending', 'approved', 'rejected', 'withdrawn'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const photoSchema = z
  .object({ key: z.string(), url: z.string(), width: z.int(), height: z.int() })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

export const photoListOf = <Item extends z.ZodType>(item: Item) =>
  z.array(item).max(LIMITS.photos.max, asProblem('too_many_photos'));

/** What a supplier may write. A draft needs only a common name. */
export const listingFieldsSchema = z.object({
  commonName: requiredText(LIMITS.commonName.max).min(
    LIMITS.commonName.min,
    asProblem('too_short'),
  ),
  botanicalName: optionalText(LIMITS.botanicalName.max),
  category: z.enum(CATEGORIES).nullable(),
  heightCm: wholeNumber(LIMITS.heightCm).nullable(),
  spreadCm: wholeNumber(LIMITS.spreadCm).nullable(),
  caliperMm: wholeNumber(LIMITS.caliperMm).nullable(),
  containerSize: optionalText(LIMITS.containerSize.max),
  grade: optionalText(LIMITS.grade.max),
  unitPrice: priceSchema.nullable(),
  quantity: wholeNumber(LIMITS.quantity).nullable(),
  reserved: wholeNumber(LIMITS.reserved).nullable(),
  lowStockThreshold: wholeNumber(LIMITS.lowStockThreshold),
  locationId: idSchema.nullable(),
  photos: photoListOf(photoSchema),
  notes: optionalText(LIMITS.notes.max),
  sku: optionalText(LIMITS.sku.max),
  barcode: optionalText(LIMITS.barcode.max),
  bed: optionalText(LIMITS.bed.max),
});
export type ListingFields = z.infer<typeof listingFieldsSchema>;
export type ListingField = keyof ListingFields;

export const LISTING_FIELDS = listingFieldsSchema.keyof().options;

export const BLANK_LISTING: ListingFields = {
  commonName: '',
  botanicalName: null,
  category: null,
  heightCm: null,
  spreadCm: null,
  caliperMm: null,
  containerSize: null,
  grade: null,
  unitPrice: null,
  quantity: null,
  reserved: null,
  lowStockThreshold: 5,
  locationId: null,
  photos: [],
  notes: null,
  sku: null,
  barcode: null,
  bed: null,
};

/** What an administrator judges. Changing any of it needs a new approval. */
export const REVIEWED_FIELDS = [
  'commonName',
  'botanicalName',
  'category',
  'heightCm',
  'spreadCm',
  'caliperMm',
  'containerSize',
  'grade',
  'notes',
  'unitPrice',
  'photos',
] as const satisfies ListingField[];

const statusSchema = z.enum(LISTING_STATUSES);

export const listingSchema = listingFieldsSchema
  .extend({
    id: idSchema,
    supplierId: idSchema,
    currency: z.string(),
    status: statusSchema,
    rejectionReason: z.string().nullable(),
    reviewedAt: timestampSchema.nullable(),
    /** Oldest first. */
    statusHistory: z.array(
      z.object({ status: statusSchema, at: timestampSchema, reason: z.string().optional() }),
    ),
    version: versionSchema,
    /** The version at which reviewed content last changed, or the listing was last submitted. */
    contentVersion: versionSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;

/** An unknown quantity is not low: unknown is never 0. */
export const isLowStock = (listing: Pick<Listing, 'quantity' | 'lowStockThreshold'>) =>
  listing.quantity !== null && listing.quantity <= listing.lowStockThreshold;

import type { z } from 'zod';
import { listingFieldsSchema } from '../listings/listing';

/** What a spreadsheet line can say about a listing. A field that it leaves unknown is absent. */
export const sheetFieldsSchema = listingFieldsSchema
  .omit({ photos: true, locationId: true })
  .partial();
export type SheetFields = z.infer<typeof sheetFieldsSchema>;
export type SheetField = keyof SheetFields;

export const SHEET_FIELDS = sheetFieldsSchema.keyof().options;

/** The fields that hold a length, so that their columns have a unit. */
export const DIMENSIONS = ['heightCm', 'spreadCm', 'caliperMm'] as const;

/** What a column can be read as. */
export const COLUMN_ROLES = [
  ...SHEET_FIELDS,
  /** Any size wording, such as `15 GAL 5/6'`. Each part goes to its own field. */
  'size',
  /** The rest of a botanical name that is spread over columns: species, cultivar. */
  'variety',
  /** Everything that stands in the nursery, sold or not. */
  'onHand',
  /** The column's title is a size, and its cells are that size's prices or quantities. */
  'priceOfSize',
  'quantityOfSize',
  /** The column's title names a site, and its cells are the quantities there. */
  'quantityAtSite',
  'location',
  'listingId',
  'stamp',
  'ignore',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** In order of precedence: a line's primary name is in the first of these that it fills. */
export const NAME_ROLES: ColumnRole[] = ['botanicalName', 'variety', 'commonName'];
export const SIZE_ROLES: ColumnRole[] = ['size', 'containerSize', 'grade', ...DIMENSIONS];
export const PRICE_ROLES: ColumnRole[] = ['unitPrice', 'priceOfSize'];
export const QUANTITY_ROLES: ColumnRole[] = [
  'quantity',
  'onHand',
  'quantityOfSize',
  'quantityAtSite',
];

import { z } from 'zod';
import { LANGUAGES, type Language } from './accounts';
import { UNITS } from './lengths';
import type { Listing, ListingStatus } from './listings/listing';
import { fold } from './names';
import { idSchema } from './values';

export const AVAILABILITY_FORMATS = ['pdf', 'xlsx', 'csv'] as const;
export type DocumentFormat = (typeof AVAILABILITY_FORMATS)[number];

export const INVENTORY_FORMATS = ['xlsx', 'csv'] as const;
export type TableFormat = (typeof INVENTORY_FORMATS)[number];

export const DOCUMENT_MIME_TYPES: Record<DocumentFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** The most listings that one file is made from. A larger nursery makes one for each site. */
export const MAX_LISTINGS_PER_FILE: Record<DocumentFormat, number> = {
  pdf: 10_000,
  xlsx: 20_000,
  csv: 20_000,
};

export const MAX_LABELS_PER_FILE = 5_000;

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PR', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'VE'];

export const usualPaper = (country = ''): Paper =>
  LETTER_COUNTRIES.includes(country) ? 'letter' : 'a4';

/** The label stock that each paper size is laid out for. */
export const LABEL_STOCKS: Record<Paper, { name: string; columns: number; rows: number }> = {
  a4: { name: 'Avery L7160', columns: 3, rows: 7 },
  letter: { name: 'Avery 5160', columns: 3, rows: 10 },
};

export const labelsPerSheet = (paper: Paper) =>
  LABEL_STOCKS[paper].columns * LABEL_STOCKS[paper].rows;

const unitsSchema = z.enum(UNITS).default('metric');

const namingShape = {
  language: z.enum(LANGUAGES).optional().describe("By default the account's"),
  date: z.iso.date().optional().describe("The nursery's calendar date. By default today in UTC"),
};

const siteSchema = idSchema.optional().describe('By default every location');

export const availabilityQuerySchema = z.object({
  format: z.enum(AVAILABILITY_FORMATS).default('pdf'),
  locationId: siteSchema,
  includePending: z.stringbool().default(false),
  includeDrafts: z.stringbool().default(false),
  units: unitsSchema,
  paper: z.enum(PAPERS).optional().describe("By default the size used in the nursery's country"),
  ...namingShape,
});
export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;

export const inventoryQuerySchema = z.object({
  format: z.enum(INVENTORY_FORMATS).default('xlsx'),
  locationId: siteSchema,
  ...namingShape,
});
export type InventoryExportQuery = z.infer<typeof inventoryQuerySchema>;

export const labelOrderSchema = z
  .object({
    listingIds: z.array(idSchema).min(1).describe('In the order of printing'),
    paper: z.enum(PAPERS),
    copies: z.int().min(1).default(1).describe('Labels for each listing'),
    skip: z.int().min(0).default(0).describe('Labels already peeled off the first sheet'),
    units: unitsSchema,
    ...namingShape,
  })
  .refine(({ skip, paper }) => skip < labelsPerSheet(paper), {
    path: ['skip'],
    error: 'Skip fewer labels than one sheet holds.',
  });
export type LabelOrder = z.infer<typeof labelOrderSchema>;

/** An availability list holds the listings that have one of these statuses and are in stock. */
export function availableStatuses(
  choices: Pick<AvailabilityQuery, 'includePending' | 'includeDrafts'>,
): ListingStatus[] {
  const statuses: ListingStatus[] = ['approved'];
  if (choices.includePending) statuses.push('pending');
  if (choices.includeDrafts) statuses.push('draft');
  return statuses;
}

/** Stock that nobody has counted is not promised to a buyer. */
export const isInStock = ({ quantity }: Pick<Listing, 'quantity'>) => (quantity ?? 0) > 0;

const FILE_WORDS = {
  availability: { en: 'availability', es: 'disponibilidad' },
  inventory: { en: 'inventory', es: 'inventario' },
  labels: { en: 'labels', es: 'etiquetas' },
} satisfies Record<string, Record<Language, string>>;

export type DocumentKind = keyof typeof FILE_WORDS;

/** Such as `alder-creek-availability-2027-03-01.pdf`: safe in a header and on any file system. */
export function documentFileName(file: {
  kind: DocumentKind;
  format: DocumentFormat;
  nurseryName: string;
  language: Language;
  date: string;
}): string {
  const nursery = fold(file.nurseryName).match(/[a-z0-9]+/g) ?? [];
  return `${[...nursery, FILE_WORDS[file.kind][file.language], file.date].join('-')}.${file.format}`;
}

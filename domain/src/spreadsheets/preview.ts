import { z } from 'zod';
import { COLUMN_ROLES, SHEET_FIELDS, sheetFieldsSchema } from './columns';

export const IMPORT_LIMITS = {
  maxBytes: 10 * 1024 * 1024,
  maxUnpackedBytes: 100 * 1024 * 1024,
  maxRows: 20_000,
  maxColumns: 200,
} as const;

/** Why a whole file is refused. It is the `reason` of the API error. */
export const FILE_REFUSALS = [
  'file_too_large',
  'too_many_rows',
  'too_many_columns',
  'unpacks_too_large',
  'locked',
  'pdf',
  'not_a_spreadsheet',
  'damaged',
  'unclosed_quote',
  'empty',
  'no_such_sheet',
] as const;
export type FileRefusal = (typeof FILE_REFUSALS)[number];

/** Why a line that is not empty gave no row. */
const SKIP_CODES = [
  'letterhead',
  'header',
  'heading',
  'total',
  'note',
  'no_name',
  'other_name',
  'hidden',
] as const;
export type SkipCode = (typeof SKIP_CODES)[number];

/** Why a cell was left unknown, or deserves a look. */
const DOUBTS = [
  'not_a_quantity',
  'not_a_price',
  'ambiguous_number',
  'other_currency',
  'unclear_size',
  'no_unit',
  'date_for_size',
  'rounded_code',
  'cell_error',
  'out_of_range',
  'too_long',
  'shortened',
  'extra_cells',
  'other_quantity',
  'maybe_same_plant',
] as const;
export type Doubt = (typeof DOUBTS)[number];

export const LENGTH_UNITS = ['cm', 'm', 'mm', 'in', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

const roleSchema = z.enum(COLUMN_ROLES);

const columnChoiceSchema = z.object({
  /** Counted from 0. */
  index: z.int().min(0).max(IMPORT_LIMITS.maxColumns),
  role: roleSchema,
  /** For a height, spread or caliper column whose cells name no unit. */
  unit: z.enum(LENGTH_UNITS).optional(),
});
export type ColumnChoice = z.infer<typeof columnChoiceSchema>;

/** What the user may decide about reading a file. The reader works out the rest. */
export const importChoicesSchema = z.object({
  sheet: z.string().max(200).optional(),
  columns: z.array(columnChoiceSchema).max(IMPORT_LIMITS.maxColumns).optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

const cellProblemSchema = z.object({
  field: z.enum(SHEET_FIELDS).optional(),
  code: z.enum(DOUBTS),
  /** The cell as the file has it. */
  value: z.string(),
  message: z.string(),
});
export type CellProblem = z.infer<typeof cellProblemSchema>;

const importRowSchema = z.object({
  /** The sheet's row number. A line with several sizes or sites gives several rows. */
  line: z.int(),
  fields: sheetFieldsSchema,
  problems: z.array(cellProblemSchema),
  /** The site's name, where a column gives it. */
  location: z.string().optional(),
  /** These two come from Stockbed's own inventory export. */
  listingId: z.string().optional(),
  stamp: z.string().optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const skippedLineSchema = z.object({
  line: z.int(),
  code: z.enum(SKIP_CODES),
  reason: z.string(),
  text: z.string(),
});
export type SkippedLine = z.infer<typeof skippedLineSchema>;

const importColumnSchema = columnChoiceSchema.extend({
  title: z.string(),
  samples: z.array(z.string()),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importPreviewSchema = z
  .object({
    rows: z.array(importRowSchema),
    skipped: z.array(skippedLineSchema),
    columns: z.array(importColumnSchema),
    /** The names of the sheets that hold anything, and the one that was read. */
    sheets: z.array(z.string()),
    sheet: z.string(),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

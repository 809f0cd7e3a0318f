import { z } from 'zod';
import { timestampSchema, versionSchema } from '../values';
import { STOCK_REASONS } from './edit';

const changeOf = <Value extends z.ZodType>(value: Value) =>
  z.object({ from: value.nullable(), to: value.nullable() }).optional();

/** One change of a listing's quantity, price or site. Only what changed is present. */
export const stockEventSchema = z
  .object({
    /** The version of the listing that this change made. */
    version: versionSchema,
    at: timestampSchema,
    accountName: z.string(),
    reason: z.enum(STOCK_REASONS).nullable(),
    quantity: changeOf(z.int()),
    unitPrice: changeOf(z.string()),
    locationId: changeOf(z.string()),
  })
  .meta({ id: 'StockEvent' });
export type StockEvent = z.infer<typeof stockEventSchema>;

import { z } from 'zod';
import { FIELD_LIMITS } from './limits';
import { idSchema, requiredText, timestampSchema } from './values';

export const REQUEST_STATUSES = ['open', 'accepted', 'declined', 'closed'] as const;

export const newRequestSchema = z.object({
  listingId: idSchema,
  projectName: requiredText(FIELD_LIMITS.projectName.max),
  quantity: z.int().min(1).max(FIELD_LIMITS.quantity.max),
  /** A calendar date, which reads the same in every time zone. */
  neededBy: z.iso.date().refine((date) => date >= '2000', 'Give a date from the year 2000 on.'),
});
export type NewRequest = z.infer<typeof newRequestSchema>;

export const buyerRequestSchema = newRequestSchema
  .extend({
    id: idSchema,
    supplierId: idSchema,
    /** Kept here, so that a request still reads well after its listing is deleted. */
    plantName: z.string(),
    status: z.enum(REQUEST_STATUSES),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Request' });
export type BuyerRequest = z.infer<typeof buyerRequestSchema>;

import { z } from 'zod';
import { supplierSchema } from '../accounts';
import { apiErrorSchema } from '../errors';
import { MAX_OPS_PER_BATCH } from '../limits';
import { listingSchema } from '../listings/listing';
import { notificationSchema } from '../notifications';
import { buyerRequestSchema } from '../requests';
import { siteSchema } from '../sites/site';
import { epochSchema, idSchema, timestampSchema, versionSchema } from '../values';

export const ENTITIES = ['listing', 'location'] as const;
export type Entity = (typeof ENTITIES)[number];

const outboxOpSchema = z
  .object({
    id: idSchema,
    entity: z.enum(ENTITIES),
    entityId: idSchema,
    op: z.enum(['create', 'update', 'delete']),
    /** Checked op by op, so that a bad one is refused alone and the rest of its batch applies. */
    payload: z.unknown().optional(),
    baseVersion: versionSchema,
    /** The unsent op of the same entity that this one builds on. */
    after: idSchema.nullish(),
    epoch: epochSchema,
    createdAt: z.iso.datetime({ offset: true }).nullish(),
    attempts: versionSchema.nullish(),
  })
  .meta({ id: 'OutboxOp' });
export type OutboxOp = z.infer<typeof outboxOpSchema>;

export const outboxBatchSchema = z.object({
  ops: z.array(outboxOpSchema).max(MAX_OPS_PER_BATCH),
  /** The sender's cursor, which the reply may move past this batch. */
  since: z.string().nullish(),
});
export type OutboxBatch = z.infer<typeof outboxBatchSchema>;

const opResultSchema = z.object({
  id: idSchema,
  outcome: z.enum(['applied', 'conflict', 'refused', 'skipped']),
  /** The server's record. A conflict without one means that the server has no such record. */
  record: z.union([listingSchema, siteSchema]).optional(),
  error: apiErrorSchema.optional(),
});
export type OpResult = z.infer<typeof opResultSchema>;

export const outboxReplySchema = z.object({
  results: z.array(opResultSchema),
  supplier: supplierSchema,
  epoch: z.string(),
  /** Given when `results` hold all that changed after `since`, so that no pull repeats them. */
  cursor: z.string().optional(),
});
export type OutboxReply = z.infer<typeof outboxReplySchema>;

const tombstoneSchema = z.object({
  entity: z.enum(ENTITIES),
  id: idSchema,
  /** A deleted site's name, which the withdrawn listings that stood there go on showing. */
  name: z.string().optional(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const syncPageSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** How much of this pull is done after this page, from 0 to 1. */
  progress: z.number(),
  /** Renewed by a restore. A cursor of another epoch is answered from the beginning. */
  epoch: z.string(),
  epochStartedAt: timestampSchema,
  supplier: supplierSchema,
  listings: z.array(listingSchema),
  locations: z.array(siteSchema),
  requests: z.array(buyerRequestSchema),
  notifications: z.array(notificationSchema),
  deleted: z.array(tombstoneSchema),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

import {
  accountSchema,
  geocodedSchema,
  outboxReplySchema,
  pageSchema,
  photoSchema,
  stockEventSchema,
  syncPageSchema,
  type AccountPreferences,
  type Address,
  type Device,
  type Listing,
  type OpResult,
  type OutboxBatch,
} from '@stockbed/domain';
import { z } from 'zod';
import type { Call, Transport } from './transport';

type Limits = Pick<Call, 'signal' | 'timeout'>;

// The rest of each reply proves that it is our server's. Listings are stored as they come, so
// that a field from a newer server is still there when the app catches up.
const pageReply = syncPageSchema.extend({ listings: z.custom<Listing[]>(Array.isArray) });
const batchReply = outboxReplySchema.extend({ results: z.custom<OpResult[]>(Array.isArray) });

export type Api = ReturnType<typeof createApi>;

/** The routes that a signed-in phone calls. Imports and exports build theirs on `transport`. */
export function createApi(transport: Transport) {
  return {
    transport,

    pull: (params: { since?: string; limit: number }, limits: Limits) =>
      transport.json({ url: '/sync', params, ...limits }, pageReply),

    push: (data: OutboxBatch, limits: Limits) =>
      transport.json({ method: 'POST', url: '/outbox', data, ...limits }, batchReply),

    uploadPhoto(file: Blob, limits: Limits) {
      const data = new FormData();
      data.append('file', file);
      return transport.json({ method: 'POST', url: '/media', data, ...limits }, photoSchema);
    },

    markRead: (ids: string[], limits: Limits) =>
      transport.noContent({ method: 'POST', url: '/notifications/read', data: { ids }, ...limits }),

    geocode: (data: Partial<Address>) =>
      transport.json({ method: 'POST', url: '/geocode', data }, geocodedSchema),

    /** Newest first. */
    stockHistory: (listingId: string, cursor?: string) =>
      transport.json(
        { url: `/listings/${listingId}/history`, params: { cursor } },
        pageSchema(stockEventSchema),
      ),

    updateAccount: (data: Partial<AccountPreferences>) =>
      transport.json({ method: 'PATCH', url: '/account', data }, accountSchema),

    registerDevice: (data: Device) => transport.noContent({ method: 'PUT', url: '/devices', data }),

    openEvents: (signal: AbortSignal) => transport.eventStream({ url: '/events', signal }),
  };
}

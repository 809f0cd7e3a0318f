import { idSchema, listingSchema, pageSchema, reviewDecisionSchema } from '@stockbed/domain';
import type { ServerContext } from '../context';
import { jsonText } from '../http/jsonText';
import { pageQuerySchema } from '../http/paging';
import { createRouter, idParams, jsonBody, jsonReply, route } from '../http/router';
import { withPublicUrls } from '../listings/records';
import { decide } from './decide';
import { queueItemSchema, readQueue } from './queue';

const queue = route({
  method: 'get',
  path: '/admin/listings',
  access: 'admin',
  summary: 'The review queue',
  request: {
    query: pageQuerySchema.extend({
      status: listingSchema.shape.status.exclude(['draft']).default('pending'),
      supplierId: idSchema.optional(),
    }),
  },
  responses: { 200: jsonReply(pageSchema(queueItemSchema), 'Listings, oldest first') },
});

const review = route({
  method: 'post',
  path: '/admin/listings/{id}/review',
  access: 'admin',
  summary: 'Approve or reject a pending listing',
  request: { params: idParams, body: jsonBody(reviewDecisionSchema) },
  responses: { 200: jsonReply(listingSchema, 'The reviewed listing') },
});

export const reviewRoutes = ({ db, settings: { publicUrl } }: ServerContext) =>
  createRouter()
    .openapi(queue, async (c) => c.json(await readQueue(db, publicUrl, c.req.valid('query')), 200))
    .openapi(review, async (c) => {
      const listing = await decide(db, c.req.valid('param').id, c.req.valid('json'));
      return jsonText(c, withPublicUrls(JSON.stringify(listing), publicUrl), 200);
    });

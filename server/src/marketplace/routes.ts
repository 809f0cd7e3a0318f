import {
  buyerRequestSchema,
  FIELD_LIMITS,
  newRequestSchema,
  pageSchema,
  trimmedText,
} from '@stockbed/domain';
import type { ServerContext } from '../context';
import { pageQuerySchema } from '../http/paging';
import { createRouter, idParams, jsonBody, jsonReply, route } from '../http/router';
import { placeRequest, setRequestStatus } from './requests';
import { offerSchema, searchOffers } from './search';

const search = route({
  method: 'get',
  path: '/marketplace/listings',
  access: 'buyer',
  summary: 'Search approved listings by name',
  request: { query: pageQuerySchema.extend({ q: trimmedText(FIELD_LIMITS.q.max).default('') }) },
  responses: { 200: jsonReply(pageSchema(offerSchema), 'Listings in the order of their names') },
});

const place = route({
  method: 'post',
  path: '/marketplace/requests',
  access: 'buyer',
  summary: 'Request plants from an approved listing',
  request: { body: jsonBody(newRequestSchema) },
  responses: { 200: jsonReply(buyerRequestSchema, 'The new request') },
});

const settle = route({
  method: 'patch',
  path: '/marketplace/requests/{id}',
  access: 'buyer',
  summary: "Change the status of one's own request",
  request: { params: idParams, body: jsonBody(buyerRequestSchema.pick({ status: true })) },
  responses: { 200: jsonReply(buyerRequestSchema, 'The changed request') },
});

export const marketplaceRoutes = ({ db, settings }: ServerContext) =>
  createRouter()
    .openapi(search, async (c) =>
      c.json(await searchOffers(db, settings.publicUrl, c.req.valid('query')), 200),
    )
    .openapi(place, async (c) =>
      c.json(await placeRequest(db, c.var.caller.account.id, c.req.valid('json')), 200),
    )
    .openapi(settle, async (c) => {
      const { id } = c.req.valid('param');
      const { status } = c.req.valid('json');
      return c.json(await setRequestStatus(db, c.var.caller.account.id, id, status), 200);
    });

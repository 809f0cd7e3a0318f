import { pageSchema, stockEventSchema } from '@stockbed/domain';
import type { ServerContext } from '../context';
import { notFound } from '../http/errors';
import { pageQuerySchema } from '../http/paging';
import { createRouter, idParams, jsonReply, route } from '../http/router';
import { readListing } from '../listings/changeListing';
import { readHistory } from './history';

const history = route({
  method: 'get',
  path: '/listings/{id}/history',
  access: 'supplier',
  summary: "Who changed a listing's quantity, price or location, when and why",
  request: { params: idParams, query: pageQuerySchema },
  responses: { 200: jsonReply(pageSchema(stockEventSchema), 'Changes, newest first') },
});

export const historyRoutes = ({ db }: ServerContext) =>
  createRouter().openapi(history, async (c) => {
    const listing = await readListing(db, c.req.valid('param').id);
    if (listing.supplierId !== c.var.caller.supplierId) throw notFound();
    return c.json(await readHistory(db, listing.id, c.req.valid('query')), 200);
  });

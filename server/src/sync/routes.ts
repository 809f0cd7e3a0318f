import {
  batchStatus,
  outboxBatchSchema,
  outboxReplySchema,
  SYNC_PAGE,
  syncPageSchema,
} from '@stockbed/domain';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { jsonText } from '../http/jsonText';
import { MB } from '../http/limits';
import { limitSchema } from '../http/paging';
import { createRouter, jsonBody, jsonReply, route } from '../http/router';
import { withPublicUrls } from '../listings/records';
import { pull } from './pull';
import { push } from './push';

const sync = route({
  method: 'get',
  path: '/sync',
  access: 'supplier',
  summary: 'Pull the records that changed after a cursor',
  request: { query: z.object({ since: z.string().optional(), limit: limitSchema(SYNC_PAGE) }) },
  responses: { 200: jsonReply(syncPageSchema, 'One page of changes') },
});

const outbox = route({
  method: 'post',
  path: '/outbox',
  access: 'supplier',
  summary: 'Apply ops in order, each at most once',
  // Holds a full batch with every text at its longest.
  maxBodyBytes: 8 * MB,
  request: { body: jsonBody(outboxBatchSchema) },
  responses: {
    200: jsonReply(outboxReplySchema, 'No op conflicted or was refused'),
    409: jsonReply(outboxReplySchema, 'At least one op conflicted'),
    422: jsonReply(outboxReplySchema, 'At least one op was refused, and none conflicted'),
  },
});

export const syncRoutes = ({ db, settings: { publicUrl } }: ServerContext) =>
  createRouter()
    .openapi(sync, async (c) => {
      const page = await pull(db, c.var.caller.supplierId, c.req.valid('query'));
      return jsonText(c, withPublicUrls(page, publicUrl), 200);
    })
    .openapi(outbox, async (c) => {
      const reply = await push(db, c.var.caller, c.req.valid('json'));
      const json = withPublicUrls(JSON.stringify(reply), publicUrl);
      return jsonText(c, json, batchStatus(reply.results));
    });

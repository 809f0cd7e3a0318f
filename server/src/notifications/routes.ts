import { deviceSchema, idSchema, notificationSchema, pageSchema } from '@stockbed/domain';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { MB } from '../http/limits';
import { pageQuerySchema } from '../http/paging';
import { createRouter, jsonBody, jsonReply, route } from '../http/router';
import { registerDevice } from './devices';
import { markRead, readFeed } from './notifications';

const MAX_MARKS = 20_000;

const feed = route({
  method: 'get',
  path: '/notifications',
  access: 'supplier',
  summary: "The nursery's notifications, newest first",
  request: { query: pageQuerySchema },
  responses: { 200: jsonReply(pageSchema(notificationSchema), 'A page of the feed') },
});

const read = route({
  method: 'post',
  path: '/notifications/read',
  access: 'supplier',
  summary: 'Mark notifications as read, for the whole nursery',
  maxBodyBytes: MB,
  request: { body: jsonBody(z.object({ ids: z.array(idSchema).max(MAX_MARKS) })) },
  responses: { 204: { description: 'Marked' } },
});

const device = route({
  method: 'put',
  path: '/devices',
  access: 'supplier',
  summary: "Register this session's device, so that its event streams get notifications",
  request: { body: jsonBody(deviceSchema) },
  responses: { 204: { description: 'Registered' } },
});

export const notificationRoutes = ({ db }: ServerContext) =>
  createRouter()
    .openapi(feed, async (c) =>
      c.json(await readFeed(db, c.var.caller.supplierId, c.req.valid('query')), 200),
    )
    .openapi(read, async (c) => {
      await markRead(db, c.var.caller.supplierId, c.req.valid('json').ids);
      return c.body(null, 204);
    })
    .openapi(device, async (c) => {
      await registerDevice(db, c.var.caller.sessionId, c.req.valid('json'));
      return c.body(null, 204);
    });

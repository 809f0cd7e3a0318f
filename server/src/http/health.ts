import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from './errors';
import { createRouter, jsonReply, route } from './router';

const health = route({
  method: 'get',
  path: '/health',
  access: 'public',
  summary: 'Whether the server can reach its database',
  responses: { 200: jsonReply(z.object({ status: z.literal('ok') }), 'Ready') },
});

export const healthRoutes = ({ db }: ServerContext) =>
  createRouter().openapi(health, async (c) => {
    await db.execute(sql`select 1`).catch(() => {
      throw new HttpError('unavailable', 'The database cannot be reached.');
    });
    return c.json({ status: 'ok' as const }, 200);
  });

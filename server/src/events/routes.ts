import { z } from 'zod';
import type { ServerContext } from '../context';
import { createRouter, route } from '../http/router';
import { startLiveEvents } from './liveEvents';

const events = route({
  method: 'get',
  path: '/events',
  access: 'supplier',
  summary: "The nursery's live events",
  responses: {
    200: {
      description:
        'Server-sent events: `changed` at once and whenever there is something to sync, and, once ' +
        'the session has registered a device, `notification` with a Notification as its data.',
      content: { 'text/event-stream': { schema: z.string() } },
    },
  },
});

/** The second keeps nginx from holding events back. */
const HEADERS = { 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' };

export async function eventRoutes(context: ServerContext) {
  const live = await startLiveEvents(context);
  return createRouter().openapi(events, async (c) => {
    // Hono answers HEAD with this handler and drops the body, which would leave a stream open.
    if (c.req.method === 'HEAD') return c.body(null, 200, HEADERS);
    return c.body(await live.open(c.var.caller, c.req.raw.signal), 200, HEADERS);
  });
}

import { setMaxListeners } from 'node:events';
import { compress } from 'hono/compress';
import { findCaller } from './accounts/sessions';
import { accountRoutes } from './accounts/routes';
import { startBackgroundWork } from './backgroundWork';
import type { ServerContext, ServerParts } from './context';
import { deskRoutes, leadStraysToQueue } from './desk/routes';
import { eventRoutes } from './events/routes';
import { exportRoutes } from './exports/routes';
import { geocodingRoutes } from './geocoding/routes';
import { historyRoutes } from './history/routes';
import { handleErrors, HttpError } from './http/errors';
import { healthRoutes } from './http/health';
import type { Listener } from './http/listen';
import { logRequests } from './http/logRequests';
import { createRouter, type Router } from './http/router';
import { importRoutes } from './imports/routes';
import { marketplaceRoutes } from './marketplace/routes';
import { mediaRoutes } from './media/routes';
import { notificationRoutes } from './notifications/routes';
import { reviewRoutes } from './review/routes';
import { syncRoutes } from './sync/routes';
import { createWorkerPool } from './workers/pool';

const SUBJECTS: ((context: ServerContext) => Router | Promise<Router>)[] = [
  healthRoutes,
  accountRoutes,
  syncRoutes,
  historyRoutes,
  reviewRoutes,
  marketplaceRoutes,
  mediaRoutes,
  eventRoutes,
  notificationRoutes,
  geocodingRoutes,
  importRoutes,
  exportRoutes,
  deskRoutes,
];

async function createApp(context: ServerContext) {
  const app = createRouter();
  app.onError(handleErrors(context.log));
  app.notFound(() => {
    throw new HttpError('not_found', 'There is no such route.');
  });
  app.use(logRequests(context.log), compress());
  app.use((c, next) => {
    c.set('findCaller', (accessToken) => findCaller(context.db, accessToken));
    c.header('X-Content-Type-Options', 'nosniff');
    c.header('Cache-Control', 'no-store');
    return next();
  });
  for (const routesOf of SUBJECTS) app.route('/', await routesOf(context));
  app.use(leadStraysToQueue);

  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Stockbed', version: '1.0.0' },
    servers: [{ url: context.settings.publicUrl }],
  });
  return app;
}

/** Builds the server on a migrated database, which stays the caller's to end after `close`. */
export async function createServer(parts: ServerParts) {
  const stop = new AbortController();
  // Every open event stream listens.
  setMaxListeners(0, stop.signal);
  const workers = createWorkerPool(parts.workerEntry);
  const releases: (() => unknown)[] = [workers.close];
  const context: ServerContext = {
    ...parts,
    workers,
    stopping: stop.signal,
    onClose: (release) => releases.unshift(release),
  };
  await startBackgroundWork(context);
  return {
    app: await createApp(context),
    /** Ends open streams, lets the listener's requests finish, then stops background work. */
    async close(listener?: Listener) {
      stop.abort();
      await listener?.drain();
      for (const release of releases) await release();
    },
  };
}

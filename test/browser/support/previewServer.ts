import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { PREVIEW_EXPORT_DIR } from '../../../dev/expo';
import { listen } from '../../../server/src/http/listen';
import { startTestServer } from '../../support/server';

/** The exported preview and the real server on one origin, with a database of their own. */
export async function startPreviewServer(options?: Parameters<typeof startTestServer>[0]) {
  const site = new Hono();
  const listener = await listen(site.fetch, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${listener.port}`;
  const server = await startTestServer({ ...options, settings: { publicUrl: url } });
  site.get('*', serveStatic({ root: PREVIEW_EXPORT_DIR }));
  site.all('*', (c) => server.app.fetch(c.req.raw, c.env));
  return {
    ...server,
    url,
    close: () => Promise.all([listener.drain(), server.close()]),
  };
}

export type PreviewServer = Awaited<ReturnType<typeof startPreviewServer>>;

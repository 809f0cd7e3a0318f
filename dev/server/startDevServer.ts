import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createServer } from '../../server/src/createServer';
import { listen } from '../../server/src/http/listen';
import { createLog } from '../../server/src/log';
import type { Mailer } from '../../server/src/mail/mailer';
import { explainTakenPort, printTable } from '../command';
import { printLogins } from '../sample/logins';
import { seedOnce } from '../sample/seedOnce';
import { settings } from '../settings';
import { openDevDatabase } from './openDevDatabase';

const printingMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
};

interface Options {
  host: string;
  publicUrl: string;
  /** The web pages that may call the API. A phone needs no such leave. */
  pageOrigins?: string[];
}

/** The real server on the sample data, with a mailer that prints. */
export async function startDevServer({ host, publicUrl, pageOrigins = [] }: Options) {
  const { PORT: port, MEDIA_DIR: mediaDir, GEOCODER_URL: geocoderUrl } = settings;
  const db = await openDevDatabase();
  const parts = {
    db,
    mediaDir,
    mailer: printingMailer,
    log: createLog('warn'),
    workerEntry: new URL('sourceWorker.js', import.meta.url),
    settings: { publicUrl, geocoderUrl, trustedProxies: 0 },
  };
  await seedOnce(parts);

  const server = await createServer(parts);
  const front = new Hono()
    .use(cors({ origin: pageOrigins, exposeHeaders: ['*'], maxAge: 7_200 }))
    .all('*', (c) => server.app.fetch(c.req.raw, c.env));
  const listener = await listen(front.fetch, { host, port }).catch(explainTakenPort(port, 'PORT'));

  return {
    async announce(addresses: Record<string, string> = {}) {
      printTable('Stockbed is ready. Ctrl-C stops it.', {
        ...addresses,
        'Review desk': `${publicUrl}/admin`,
        API: publicUrl,
      });
      await printLogins(db);
    },
    async close() {
      await server.close(listener);
      await db.$client.end();
    },
  };
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ServerParts } from '../../server/src/context';
import { createServer } from '../../server/src/createServer';
import { openDatabase } from '../../server/src/database/connect';
import { migrateDatabase } from '../../server/src/database/migrate';
import { listen } from '../../server/src/http/listen';
import { createLog } from '../../server/src/log';
import type { Mail } from '../../server/src/mail/mailer';
import { renewEpoch } from '../../server/src/sync/renewEpoch';
import { accountMakers } from './accounts';
import { createClient } from './client';
import { createTestDatabase } from './database';

interface Options extends Partial<Omit<ServerParts, 'db' | 'settings'>> {
  settings?: Partial<ServerParts['settings']>;
  /** Another test server's database, to stand for a second process. */
  databaseUrl?: string;
}

/** The real server in this process, on a free loopback port, with its own database and media. */
export async function startTestServer({ databaseUrl, settings, ...parts }: Options = {}) {
  const database = databaseUrl ? { url: databaseUrl, drop() {} } : await createTestDatabase();
  const db = openDatabase(database.url);
  await migrateDatabase(db);
  const scratch = await mkdtemp(join(tmpdir(), 'stockbed-media-'));
  const mediaDir = parts.mediaDir ?? scratch;
  const mails: Mail[] = [];

  const listener = await listen((request, env) => server.app.fetch(request, env), {
    host: '127.0.0.1',
    port: 0,
  });
  const url = `http://127.0.0.1:${listener.port}`;
  const server = await createServer({
    db,
    mediaDir,
    mailer: { send: async (mail) => void mails.push(mail) },
    log: createLog('error'),
    workerEntry: new URL('../../dev/server/sourceWorker.js', import.meta.url),
    settings: { publicUrl: url, trustedProxies: 0, ...settings },
    ...parts,
  });

  return {
    url,
    app: server.app,
    db,
    databaseUrl: database.url,
    mediaDir,
    mails,
    anonymous: createClient({ url }),
    ...accountMakers(db, { url }),
    renewEpoch: () => renewEpoch(db),
    async close() {
      await server.close(listener);
      await db.$client.end();
      await database.drop();
      await rm(scratch, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

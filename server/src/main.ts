import { once } from 'node:events';
import { createServer } from './createServer';
import { openDatabase } from './database/connect';
import { migrateDatabase } from './database/migrate';
import { listen } from './http/listen';
import { createLog } from './log';
import { createSmtpMailer } from './mail/smtpMailer';
import { readSettings, SettingsError } from './settings';

const log = createLog();

async function serve() {
  const settings = readSettings(process.env);
  const db = openDatabase(settings.databaseUrl, log);
  await migrateDatabase(db);
  const mailer = createSmtpMailer(settings);
  const server = await createServer({ db, mailer, mediaDir: settings.mediaDir, log, settings });
  const listener = await listen(server.app.fetch, settings);
  const signalled = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info({ host: settings.host, port: listener.port }, 'Listening');

  await signalled;
  log.info('Finishing the requests under way');
  await server.close(listener);
  await db.$client.end();
}

try {
  await serve();
} catch (err) {
  if (err instanceof SettingsError) console.error(err.message);
  else log.fatal({ err }, 'The server cannot run');
  process.exit(1);
}

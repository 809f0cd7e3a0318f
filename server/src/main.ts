import { createServer } from './createServer';
import { openDatabase } from './database/connect';
import { migrateDatabase } from './database/migrate';
import { listen } from './http/listen';
import { createLog } from './log';
import { createSmtpMailer } from './mail/smtpMailer';
import { prepareMediaDir, readSettings, SettingsError } from './settings';

const log = createLog();

async function serve() {
  const settings = readSettings(process.env);
  await prepareMediaDir(settings.mediaDir);
  const db = openDatabase(settings.databaseUrl, log);
  await migrateDatabase(db);
  const mailer = createSmtpMailer(settings);
  const { mediaDir } = settings;
  const workerEntry = new URL('worker.js', import.meta.url);
  const server = await createServer({ db, mailer, mediaDir, log, workerEntry, settings });
  const listener = await listen(server.app.fetch, settings);
  // The listeners stay, because npm passes on a signal that its whole process group also got.
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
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

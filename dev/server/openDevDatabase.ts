import pg from 'pg';
import { openDatabase, withUser } from '../../server/src/database/connect';
import { migrateDatabase } from '../../server/src/database/migrate';
import { fail } from '../command';
import { settings } from '../settings';

const NO_SUCH_DATABASE = '3D000';

async function runOn(url: URL, statement: string) {
  const connectionString = withUser(url.href);
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createIfMissing(url: URL) {
  try {
    await runOn(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    const maintenance = Object.assign(new URL(url), { pathname: '/postgres' });
    await runOn(maintenance, `create database ${name} template template0 encoding 'UTF8'`);
  }
}

/** The database at DATABASE_URL, created if need be, and migrated. */
export async function openDevDatabase() {
  const url = new URL(settings.DATABASE_URL);
  if (url.pathname.length <= 1) url.pathname = '/stockbed_dev';
  await createIfMissing(url).catch((error: NodeJS.ErrnoException) =>
    fail(
      error.code === 'ECONNREFUSED'
        ? `PostgreSQL is not running at ${url.host}. Start it, or set DATABASE_URL.`
        : `Cannot use PostgreSQL at ${url.host} (${error.message}). Set DATABASE_URL to postgres://USER:PASSWORD@HOST/stockbed_dev.`,
    ),
  );
  const db = openDatabase(url.href);
  await migrateDatabase(db);
  return db;
}

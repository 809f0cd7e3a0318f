import { openDatabase, type Database } from '../database/connect';
import { migrateDatabase } from '../database/migrate';
import { readDatabaseUrl } from '../settings';

/** Migrates first, so that a command also works before the server's first start. */
export async function withDatabase<Result>(work: (db: Database) => Promise<Result>) {
  const db = openDatabase(readDatabaseUrl(process.env));
  try {
    await migrateDatabase(db);
    return await work(db);
  } finally {
    await db.$client.end();
  }
}

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { MIGRATIONS_DIR } from '../paths';
import { queriesOn, type Database } from './connect';
import { epochs } from './tables';

/** Brings the database up to date. Of processes that start together, one migrates and the rest wait. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    const session = queriesOn(client);
    await session.execute(sql`select pg_advisory_lock(hashtext('stockbed migrations'))`);
    // drizzle-kit generates neither extensions nor rows.
    await session.execute(sql`create extension if not exists pg_trgm`);
    await migrate(session, { migrationsFolder: MIGRATIONS_DIR });
    await session.insert(epochs).values({}).onConflictDoNothing();
    await runMigrations({ pgPool: db.$client });
  } finally {
    // Closing the connection frees the lock, whatever state a failure left it in.
    client.release(true);
  }
}

import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '../log';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Either of the two, for a query that runs inside or outside a transaction. */
export type Queryable = Database | Transaction;

/** For a transaction whose reads must all show the same moment. */
export const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** `pg` takes its default user from $USER, which a service or a container may not set. */
export function withUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) return databaseUrl;
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

export const queriesOn = <Client extends pg.Pool | pg.PoolClient>(client: Client) =>
  drizzle({ client, casing: 'snake_case' });

/** Connects on first use. End it with `db.$client.end()`. */
export function openDatabase(databaseUrl: string, log?: Log): Database {
  const pool = new pg.Pool({
    connectionString: withUser(databaseUrl),
    application_name: 'stockbed',
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    // A process that vanishes in a transaction must not hold a supplier's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
  });
  // An unheard error event ends the process. The pool replaces a cut connection by itself.
  const noteCut = (err: Error) => log?.warn({ err }, 'A database connection was cut');
  pool.on('error', noteCut).on('connect', (client) => client.on('error', noteCut));

  // Drizzle's own never gives a connection back when BEGIN fails on it, so ten cuts drain the pool.
  const transaction: Database['transaction'] = async (work, config) => {
    const client = await pool.connect();
    return queriesOn(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return Object.assign(queriesOn(pool), { transaction });
}

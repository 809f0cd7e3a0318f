import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '../platform';
import { MIGRATIONS } from './migrations';
import { createTurns } from './turns';

/** The connection, for as long as one `read` or `write` holds it. */
export type Db = SqliteRemoteDatabase & { connection: SqlConnection };

export interface Database {
  read<Result>(query: (db: Db) => Promise<Result>): Promise<Result>;
  /** One transaction, on disk when it resolves. A `quiet` one changes nothing that screens show. */
  write<Result>(change: (db: Db) => Promise<Result>, options?: { quiet: boolean }): Promise<Result>;
  /**
   * A long write that does not keep the user waiting. It is one transaction unless something else
   * wants the database, which then gets its turn after the parts so far are committed. Listeners
   * hear of it once, when it has ended or failed.
   */
  writeInParts<Part extends object>(
    parts: Part[],
    change: (db: Db, part: Part) => Promise<void>,
    options?: { quiet: boolean },
  ): Promise<void>;
  /** Returns how to stop listening. */
  onCommit(listener: () => void): () => void;
}

// `synchronous = full` makes a commit outlast a flat battery, not only a killed app.
const PRAGMAS = `
  pragma page_size = 8192;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma cache_size = -16000;
  pragma temp_store = memory;
`;

async function transact<Result>(connection: SqlConnection, work: () => Promise<Result>) {
  await connection.query('begin immediate', []);
  try {
    const result = await work();
    await connection.query('commit', []);
    return result;
  } catch (error) {
    // A full disk rolls back by itself. The second rollback's complaint must not hide the cause.
    await connection.query('rollback', []).catch(() => undefined);
    throw error;
  }
}

type AfterMigrations = (db: Db) => Promise<void>;

/** Runs the pending scripts and `afterMigrations` in one transaction. */
async function runMigrations(db: Db, afterMigrations: AfterMigrations) {
  const { connection } = db;
  const [row] = await connection.query('pragma user_version', []);
  const storedVersion = Number(row?.[0]);
  const latestVersion = MIGRATIONS.length;
  if (storedVersion === latestVersion) return;
  if (storedVersion > latestVersion) {
    throw new Error(
      `Database user_version ${storedVersion} exceeds the latest supported version ${latestVersion}.`,
    );
  }
  await transact(connection, async () => {
    for (const script of MIGRATIONS.slice(storedVersion)) await connection.execute(script);
    await afterMigrations(db);
    await connection.execute(`pragma user_version = ${latestVersion}`);
  });
}

/** `afterMigrations` runs on the latest schema, and only if a migration was pending. */
export async function openDatabase(
  connection: SqlConnection,
  afterMigrations: AfterMigrations,
): Promise<Database> {
  const queries = drizzle(async (statement, parameters) => ({
    rows: await connection.query(statement, parameters),
  }));
  const db = Object.assign(queries, { connection });
  await connection.execute(PRAGMAS);
  await runMigrations(db, afterMigrations);

  // Statements on one connection share its transaction, so reads also acquire the mutex.
  const mutex = createTurns();
  const listeners = new Set<() => void>();

  const runTransaction = <Result>(change: () => Promise<Result>) =>
    mutex.take(() => transact(connection, change));

  function notifyListeners(options = { quiet: false }) {
    if (!options.quiet) listeners.forEach((listener) => listener());
  }

  return {
    read: (query) => mutex.take(() => query(db)),
    async write(change, options) {
      const result = await runTransaction(() => change(db));
      notifyListeners(options);
      return result;
    },
    async writeInParts(parts, change, options) {
      const remainingParts = [...parts];
      async function writePartsUntilContended() {
        for (let part = remainingParts.shift(); part; part = remainingParts.shift()) {
          await change(db, part);
          if (mutex.isAwaited()) return;
        }
      }
      try {
        while (remainingParts.length > 0) await runTransaction(writePartsUntilContended);
      } finally {
        notifyListeners(options);
      }
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

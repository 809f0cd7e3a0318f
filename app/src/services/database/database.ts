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

async function migrate(connection: SqlConnection) {
  const [row] = await connection.query('pragma user_version', []);
  const version = Number(row?.[0]);
  if (version > MIGRATIONS.length) throw new Error('A newer Stockbed wrote this database.');
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await transact(connection, () =>
      connection.execute(`${script}; pragma user_version = ${index + 1}`),
    );
  }
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execute(PRAGMAS);
  await migrate(connection);

  const queries = drizzle(async (statement, parameters) => ({
    rows: await connection.query(statement, parameters),
  }));
  const db = Object.assign(queries, { connection });
  // Statements on one connection share its transaction, so reads take turns with writes too.
  const turns = createTurns();
  const listeners = new Set<() => void>();

  const commit = <Result>(change: () => Promise<Result>) =>
    turns.take(() => transact(connection, change));

  function announce(options = { quiet: false }) {
    if (!options.quiet) listeners.forEach((listener) => listener());
  }

  return {
    read: (query) => turns.take(() => query(db)),
    async write(change, options) {
      const result = await commit(() => change(db));
      announce(options);
      return result;
    },
    async writeInParts(parts, change, options) {
      const left = [...parts];
      async function writeUntilAwaited() {
        for (let part = left.shift(); part; part = left.shift()) {
          await change(db, part);
          if (turns.isAwaited()) return;
        }
      }
      try {
        while (left.length > 0) await commit(writeUntilAwaited);
      } finally {
        announce(options);
      }
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

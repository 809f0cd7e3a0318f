import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../platform';

const DATABASE_NAME = 'stockbed.db';
const MAX_PREPARED_STATEMENTS = 100;

/**
 * Uses only expo-sqlite's async API, which also works in a browser. Each of its calls crosses to
 * another thread, so keeping statements prepared makes a write one crossing instead of three.
 */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  /** By their SQL, least recently used first. */
  const prepared = new Map<string, SQLiteStatement>();

  async function take(sql: string) {
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.delete(sql);
    return statement;
  }

  async function putBack(sql: string, statement: SQLiteStatement) {
    prepared.set(sql, statement);
    for (const [oldestSql, oldest] of prepared) {
      if (prepared.size <= MAX_PREPARED_STATEMENTS) break;
      prepared.delete(oldestSql);
      await oldest.finalizeAsync();
    }
  }

  return {
    execute: (script) => database.execAsync(script),

    async query(sql, parameters) {
      const statement = await take(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        const rows = await result.getAllAsync();
        await putBack(sql, statement);
        return rows;
      } catch (error) {
        // SQLite repeats a statement's error when it is reset or finalized, so it is not reused.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}

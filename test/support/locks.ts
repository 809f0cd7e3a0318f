import { expect, onTestFinished } from 'vitest';
import type { Database } from '../../server/src/database/connect';

/** Stalls every transaction where it writes to `table`, until the returned function is called. */
export async function stallAt(db: Database, table: string, { readsToo = false } = {}) {
  const client = await db.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${table} in ${readsToo ? 'access' : ''} exclusive mode`);
  return () => client.query('commit');
}

export function untilStalled(db: Database, transactions: number) {
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return expect
    .poll(async () => (await db.$client.query(waiting)).rowCount, { timeout: 60_000 })
    .toBeGreaterThanOrEqual(transactions);
}

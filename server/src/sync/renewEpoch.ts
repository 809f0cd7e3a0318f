import { randomUUID } from 'node:crypto';
import type { Queryable } from '../database/connect';
import { epochs } from '../database/tables';

/**
 * Run after a restore, before the server starts. The restored database will use versions and
 * change numbers again, so every cursor, op and review from before must stop counting.
 */
export async function renewEpoch(db: Queryable): Promise<void> {
  await db.update(epochs).set({ id: randomUUID(), startedAt: new Date() });
}

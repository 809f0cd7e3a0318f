import type { LoginReply, Supplier } from '@stockbed/domain';
import type { Db } from './database';
import * as tables from './schema';
import { prepared, upsertAll } from './statements';

export type Profile = Pick<LoginReply, 'account' | 'organization'>;

export interface StoredState {
  /** Whose data this database holds. It outlasts a sign-out, as their unsent work does. */
  profile: Profile;
  signedIn: boolean;
  supplier: Supplier;
  cursor: string;
  epoch: string;
  /** True from meeting a restored server until all of it has been pulled and compared. */
  recovering: boolean;
  lastSyncedAt: string;
}

const selectState = prepared((db) => db.select().from(tables.state).prepare());

export async function readState(db: Db): Promise<Partial<StoredState>> {
  const rows = await selectState(db).all();
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

export function writeState(db: Db, changes: Partial<StoredState>) {
  const rows = Object.entries(changes).map(([key, value]) => ({ key, value }));
  return upsertAll(db, tables.state, tables.state.key, rows);
}

export async function eraseEverything(db: Db) {
  for (const table of Object.values(tables)) await db.delete(table);
}

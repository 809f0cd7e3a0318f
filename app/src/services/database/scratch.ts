import { eq, like, or } from 'drizzle-orm';
import type { Database, Db } from './database';
import { scratch } from './schema';
import { isAmong, upsertAll } from './statements';

/** Forms and counts are unfinished work. The other kinds only remember what is known elsewhere. */
export type ScratchKey = `${'form' | 'count' | 'import' | 'history'}:${string}`;

/** Values to store as JSON. Null removes a key. */
export type ScratchChanges = Partial<Record<ScratchKey, unknown>>;

export async function writeScratch(db: Db, changes: ScratchChanges) {
  const rows = Object.entries(changes).map(([key, value]) => ({ key, value }));
  const removed = rows.filter(({ value }) => value == null).map(({ key }) => key);
  if (removed.length > 0) await db.delete(scratch).where(isAmong(scratch.key, removed));
  const stored = rows.filter(({ value }) => value != null);
  await upsertAll(db, scratch, scratch.key, stored);
}

export const countUnfinished = (db: Db): Promise<number> =>
  db.$count(scratch, or(like(scratch.key, 'form:%'), like(scratch.key, 'count:%')));

/** Storage for screens. A photo file is kept for as long as a value here names its key. */
export function createScratch(database: Database) {
  const set = (key: ScratchKey, value: unknown) =>
    database.write((db) => writeScratch(db, { [key]: value }), { quiet: true });

  return {
    /** `Value` is the type that the caller stored under this key. */
    async get<Value>(key: ScratchKey): Promise<Value | null> {
      const [row] = await database.read((db) =>
        db.select().from(scratch).where(eq(scratch.key, key)),
      );
      return row ? (row.value as Value) : null;
    },
    /** Everything whose key starts with `prefix`. */
    async list<Value>(prefix: ScratchKey) {
      const hasPrefix = like(scratch.key, `${prefix}%`);
      const rows = await database.read((db) => db.select().from(scratch).where(hasPrefix));
      return rows as { key: ScratchKey; value: Value }[];
    },
    set,
    remove: (key: ScratchKey) => set(key, null),
  };
}

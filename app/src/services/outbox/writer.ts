import type { Database, Db } from '../database/database';
import { writeScratch, type ScratchChanges } from '../database/scratch';
import { queuedOps } from './view';
import { openWrite } from './writeContext';

export interface WriteOptions {
  /** Stored in the same transaction: a form is forgotten exactly when its change is saved. */
  scratch?: ScratchChanges;
  /** The listing or site whose conflict draft this write takes the place of. */
  replacesReviewOf?: string;
}

export type Writer = ReturnType<typeof createWriter>;

async function discardDraft(db: Db, id: string, newId: () => string) {
  const { entries } = await openWrite(db, [id], newId);
  const entry = entries.stored.find((stored) => stored.id === id);
  if (entry) entry.ops = queuedOps(entry);
  await entries.save();
}

/** Runs the user's writes, and calls `onQueued` after each so that its ops are sent. */
export function createWriter(database: Database, newId: () => string, onQueued: () => void) {
  async function commit<Result>(options: WriteOptions, change: (db: Db) => Promise<Result>) {
    const result = await database.write(async (db) => {
      if (options.replacesReviewOf) await discardDraft(db, options.replacesReviewOf, newId);
      if (options.scratch) await writeScratch(db, options.scratch);
      return change(db);
    });
    onQueued();
    return result;
  }
  return { database, newId, commit };
}

import type { Database, Db } from '../database/database';
import { writeScratch, type ScratchChanges } from '../database/scratch';
import { openWrite } from './writeContext';

/** A conflict draft as the user was shown it. Ops that joined it later are no part of this. */
export interface ShownDraft {
  entityId: string;
  opIds: string[];
}

export interface WriteOptions {
  /** Stored in the same transaction: a form is forgotten exactly when its change is saved. */
  scratch?: ScratchChanges;
  /** The draft that this write takes the place of. */
  replacesDraft?: ShownDraft;
}

export type Writer = ReturnType<typeof createWriter>;

async function discardDraft(db: Db, { entityId, opIds }: ShownDraft, newId: () => string) {
  const { entries } = await openWrite(db, [entityId], newId);
  const entry = entries.stored.find((stored) => stored.id === entityId);
  if (entry) entry.ops = entry.ops.filter(({ id }) => !opIds.includes(id));
  await entries.save();
}

/** Runs the user's writes, and calls `onQueued` after each so that its ops are sent. */
export function createWriter(database: Database, newId: () => string, onQueued: () => void) {
  async function commit<Result>(options: WriteOptions, change: (db: Db) => Promise<Result>) {
    const result = await database.write(async (db) => {
      if (options.replacesDraft) await discardDraft(db, options.replacesDraft, newId);
      if (options.scratch) await writeScratch(db, options.scratch);
      return change(db);
    });
    onQueued();
    return result;
  }
  return { database, newId, commit };
}

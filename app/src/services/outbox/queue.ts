import {
  and,
  count,
  countDistinct,
  eq,
  isNotNull,
  lte,
  not,
  notExists,
  or,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Db } from '../database/database';
import { outbox, records, uploads } from '../database/schema';
import { isAmong, prepared } from '../database/statements';
import { localPhotosOf } from './localPhotos';
import type { LocalOp, StockRecord } from './types';

const isQueued = not(outbox.held);

/**
 * The next ops to send, first in first out. A listing that waits for its photos holds up only its
 * own ops and later site deletions, which may depend on its moving away.
 */
export function nextBatch(db: Db, size: number) {
  const earlier = alias(outbox, 'earlier');
  const waitsForPhoto = and(
    isNotNull(earlier.awaitedPhoto),
    not(earlier.held),
    lte(earlier.sequence, outbox.sequence),
  );
  const ownPhotosAreUp = notExists(
    db
      .select({ id: earlier.id })
      .from(earlier)
      .where(and(eq(earlier.entityId, outbox.entityId), waitsForPhoto)),
  );
  const allPhotosAreUp = notExists(
    db.select({ id: earlier.id }).from(earlier).where(waitsForPhoto),
  );
  return db
    .select({ op: outbox.op, attempts: outbox.attempts })
    .from(outbox)
    .where(and(isQueued, ownPhotosAreUp, or(not(outbox.deletesSite), allPhotosAreUp)))
    .orderBy(outbox.sequence)
    .limit(size);
}

/** Those that failed least come first, so that one stubborn photo does not keep the rest waiting. */
function opsAwaitingPhotos(db: Db) {
  return db
    .select({ op: outbox.op })
    .from(outbox)
    .where(and(isQueued, isNotNull(outbox.awaitedPhoto)))
    .orderBy(outbox.attempts, outbox.sequence);
}

const selectNextUpload = prepared((db) => opsAwaitingPhotos(db).limit(1).prepare());

export const nextOpAwaitingPhoto = async (db: Db) => (await selectNextUpload(db).all())[0]?.op;

export async function entitiesWithPhoto(db: Db, localKey: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: outbox.entityId })
    .from(outbox)
    .where(and(isNotNull(outbox.awaitedPhoto), sql`instr(${outbox.op}, ${localKey})`));
  return rows.map(({ id }) => id);
}

export async function entitiesInReview(db: Db): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: outbox.entityId })
    .from(outbox)
    .where(eq(outbox.held, true));
  return rows.map(({ id }) => id);
}

export async function countAttempt(db: Db, opIds: string[]) {
  await db
    .update(outbox)
    .set({ attempts: sql`${outbox.attempts} + 1` })
    .where(isAmong(outbox.id, opIds));
}

export interface OutboxCounts {
  /** Changes on their way to the server. */
  waiting: number;
  /** Listings and sites whose changes need the user's review. */
  toReview: number;
}

export async function countOutbox(db: Db): Promise<OutboxCounts> {
  const [counts = { waiting: 0, toReview: 0 }] = await db
    .select({
      waiting: sql<number>`${count()} filter (where ${isQueued})`.as('waiting'),
      toReview: sql<number>`${countDistinct(outbox.entityId)} filter (where ${outbox.held})`.as(
        'to_review',
      ),
    })
    .from(outbox);
  return counts;
}

export interface WaitingChange {
  op: LocalOp;
  /** The listing or site that it changes, where the phone still knows it. */
  subject: StockRecord | null;
}

export async function waitingChanges(db: Db, limit: number): Promise<WaitingChange[]> {
  const rows = await db
    .select({ op: outbox.op, edited: records.edited, record: records.record })
    .from(outbox)
    .innerJoin(records, eq(records.id, outbox.entityId))
    .where(isQueued)
    .orderBy(outbox.sequence)
    .limit(limit);
  return rows.map(({ op, edited, record }) => ({ op, subject: edited ?? record }));
}

export type UploadState = 'local' | 'uploading' | 'done' | 'failed';

/** The state of each photo that still has to go up, by key. Any other photo is `done`. */
export async function uploadStates(db: Db, uploadingKey: string | null) {
  const tried = new Set((await db.select().from(uploads)).map(({ localKey }) => localKey));
  const states: Record<string, UploadState> = {};
  for (const { op } of await opsAwaitingPhotos(db)) {
    for (const { key } of localPhotosOf(op.edit)) states[key] = tried.has(key) ? 'failed' : 'local';
  }
  if (uploadingKey && states[uploadingKey]) states[uploadingKey] = 'uploading';
  return states;
}

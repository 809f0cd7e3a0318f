import { and, desc, isNotNull, notInArray } from 'drizzle-orm';
import { USUAL_TIMEOUT_MS } from '../api/transport';
import type { Db } from '../database/database';
import { keptThumbnails, records } from '../database/schema';
import { isAmong } from '../database/statements';
import { thumbnailOf } from '../photos';
import type { SyncContext } from './types';

const AT_ONCE = 4;

const hasCover = and(isNotNull(records.status), isNotNull(records.coverKey));

async function missingKeys(db: Db): Promise<string[]> {
  const rows = await db
    .select({ key: records.coverKey })
    .from(records)
    .where(and(hasCover, notInArray(records.coverKey, db.select().from(keptThumbnails))))
    .orderBy(desc(records.createdAt));
  return [...new Set(rows.flatMap(({ key }) => key ?? []))];
}

async function unusedKeys(db: Db): Promise<string[]> {
  const covers = db.select({ key: records.coverKey }).from(records).where(hasCover);
  const rows = await db.select().from(keptThumbnails).where(notInArray(keptThumbnails.key, covers));
  return rows.map(({ key }) => key);
}

/** Keeps a thumbnail of every listing's first photo, so that rows never scrolled to show offline. */
export function createThumbnailKeeper({ database, platform }: SyncContext) {
  const failedBefore = new Set<string>();

  async function download(keys: string[], stop: AbortSignal): Promise<string[]> {
    const limit = new AbortController();
    const abort = () => limit.abort();
    const timer = setTimeout(abort, USUAL_TIMEOUT_MS);
    stop.addEventListener('abort', abort);
    const outcomes = await Promise.allSettled(
      keys.map((key) => platform.thumbnails.keep(thumbnailOf(platform.apiUrl, key), limit.signal)),
    );
    clearTimeout(timer);
    stop.removeEventListener('abort', abort);
    return keys.filter((_, index) => outcomes[index]?.status === 'fulfilled');
  }

  async function dropUnused() {
    const keys = await database.read(unusedKeys);
    if (keys.length === 0) return;
    const forget = (db: Db) => db.delete(keptThumbnails).where(isAmong(keptThumbnails.key, keys));
    await database.write(forget, { quiet: true });
    for (const key of keys) await platform.thumbnails.remove(key);
  }

  return async function keepThumbnails(signal: AbortSignal) {
    await dropUnused();
    // Those that failed before go last, so that a broken photo never stands in the way.
    const missing = await database.read(missingKeys);
    missing.sort((a, b) => Number(failedBefore.has(a)) - Number(failedBefore.has(b)));

    let keptCount = 0;
    for (let start = 0; start < missing.length && !signal.aborted; start += AT_ONCE) {
      const keys = missing.slice(start, start + AT_ONCE);
      const kept = await download(keys, signal);
      for (const key of keys) if (!kept.includes(key)) failedBefore.add(key);
      if (kept.length === 0) break;
      const rows = kept.map((key) => ({ key }));
      await database.write((db) => db.insert(keptThumbnails).values(rows), { quiet: true });
      keptCount += kept.length;
    }
    if (keptCount < missing.length) throw new Error('Some thumbnails could not be fetched.');
  };
}

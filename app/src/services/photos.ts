import type { Photo } from '@stockbed/domain';
import { and, inArray, isNotNull, notInArray, sql } from 'drizzle-orm';
import type { Database, Db } from './database/database';
import { keptThumbnails, outbox, records, scratch, uploads } from './database/schema';
import { isAmong } from './database/statements';
import { fileNameOf, isLocalPhoto, localKeyOf } from './outbox/localPhotos';
import type { Platform } from './platform';

/** Built from the key, so that photos come from wherever this phone reaches the server. */
const urlOf = (apiUrl: string, key: string) => `${apiUrl}/media/${key}`;

export const thumbnailOf = (apiUrl: string, key: string) => ({
  key,
  url: `${urlOf(apiUrl, key)}?size=thumb`,
});

/** The local key of each uploaded photo whose file is still here, by its key on the server. */
export type Originals = Map<string, string>;

export async function loadOriginals(database: Database, platform: Platform, originals: Originals) {
  const hasFile = isAmong(uploads.localKey, (await platform.photoFiles.list()).map(localKeyOf));
  const rows = await database.read((db) => db.select().from(uploads).where(hasFile));
  originals.clear();
  for (const { localKey, photo } of rows) if (photo) originals.set(photo.key, localKey);
}

function coversWithoutThumbnail(db: Db) {
  const key = sql`${uploads.photo} ->> 'key'`;
  const covers = db
    .select({ key: records.coverKey })
    .from(records)
    .where(isNotNull(records.status));
  return db
    .select({ localKey: uploads.localKey })
    .from(uploads)
    .where(and(inArray(key, covers), notInArray(key, db.select().from(keptThumbnails))));
}

async function unusedAmong(db: Db, keys: string[]) {
  const ops = await db.select({ op: outbox.op }).from(outbox).where(isNotNull(outbox.awaitedPhoto));
  const forms = await db
    .select()
    .from(scratch)
    .where(sql`instr(${scratch.value}, ${localKeyOf('')})`);
  const mentions = JSON.stringify([ops, forms, await coversWithoutThumbnail(db)]);
  return keys.filter((key) => !mentions.includes(key));
}

export function createPhotos(platform: Platform, originals: Originals) {
  const { apiUrl, photoFiles, thumbnails } = platform;
  return {
    /** Stores a cropped JPEG safely, and gives the photo to put in a listing's `photos`. */
    async keep(image: { uri: string; width: number; height: number }): Promise<Photo> {
      const name = `${platform.newId()}.jpg`;
      await photoFiles.keep(image.uri, name);
      return { key: localKeyOf(name), url: '', width: image.width, height: image.height };
    },

    /** Where an image view finds a photo, uploaded or not. */
    uriOf(photo: Pick<Photo, 'key'>, size: 'thumb' | 'full'): string {
      const localKey = isLocalPhoto(photo) ? photo.key : originals.get(photo.key);
      if (localKey) return photoFiles.uriOf(fileNameOf(localKey));
      return size === 'thumb'
        ? thumbnails.uriOf(thumbnailOf(apiUrl, photo.key))
        : urlOf(apiUrl, photo.key);
    },
  };
}

/**
 * Removes the files that no op, saved form or list needs. It must run before any screen opens,
 * since an open form may hold a photo that it has not saved yet.
 */
export async function sweepPhotoFiles(database: Database, { photoFiles }: Platform) {
  const keys = (await photoFiles.list()).map(localKeyOf);
  if (keys.length === 0) return;
  const unused = await database.read((db) => unusedAmong(db, keys));
  const forget = (db: Db) => db.delete(uploads).where(isAmong(uploads.localKey, unused));
  // Tidying is tried again at the next start, and must not keep a full phone from opening.
  await Promise.allSettled([
    ...unused.map((key) => photoFiles.remove(fileNameOf(key))),
    database.write(forget, { quiet: true }),
  ]);
}

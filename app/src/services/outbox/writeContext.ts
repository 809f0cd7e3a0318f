import type { ListingContext, Photo, Supplier } from '@stockbed/domain';
import type { Db } from '../database/database';
import { uploads } from '../database/schema';
import { readState } from '../database/state';
import { isAmong } from '../database/statements';
import { loadEntries, type Entries } from './entries';
import { localPhotosOf } from './localPhotos';
import type { FieldValues } from './types';
import { expectedRecord } from './view';

/** What a local write knows for the length of its transaction. */
export interface WriteContext extends ListingContext {
  supplier: Supplier;
  epoch: string | undefined;
  entries: Entries;
  newId(): string;
}

export async function openWrite(db: Db, ids: string[], newId: () => string): Promise<WriteContext> {
  const { supplier, epoch } = await readState(db);
  if (!supplier) throw new Error('Nobody has signed in on this phone.');
  const entries = await loadEntries(db, ids, supplier);
  return {
    supplier,
    epoch,
    entries,
    newId,
    now: new Date().toISOString(),
    hasSite: (id) => expectedRecord(entries.get('location', id), supplier) !== null,
  };
}

/** An open form goes on naming a photo by its local key after the upload has given it another. */
export async function uploadedPhotoSwapper(db: Db, everyValues: FieldValues[]) {
  const keys = everyValues.flatMap(localPhotosOf).map(({ key }) => key);
  const rows =
    keys.length > 0 ? await db.select().from(uploads).where(isAmong(uploads.localKey, keys)) : [];
  const uploaded = new Map(rows.map(({ localKey, photo }) => [localKey, photo]));
  const swap = (photo: Photo) => uploaded.get(photo.key) ?? photo;
  return <Values extends FieldValues>(values: Values): Values =>
    values.photos ? { ...values, photos: values.photos.map(swap) } : values;
}

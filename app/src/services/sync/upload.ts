import type { Photo } from '@stockbed/domain';
import { contentRefusalOf } from '../api/failure';
import type { Db } from '../database/database';
import { uploads } from '../database/schema';
import { upsertAll } from '../database/statements';
import { fileNameOf, localPhotosOf } from '../outbox/localPhotos';
import { countAttempt, entitiesWithPhoto, nextOpAwaitingPhoto } from '../outbox/queue';
import type { Entry, FieldValues, LocalOp } from '../outbox/types';
import { holdFrom, queuedOps } from '../outbox/view';
import { openWrite } from '../outbox/writeContext';
import type { SyncContext } from './types';

const SETUP_MS = 20_000;

/** About 50 kbit/s. An upload slower than this has stalled. */
const SLOWEST_BYTES_PER_MS = 6;

/** An op that names a local photo has never been sent, so it may still be altered. */
function swapPhoto(entry: Entry, localKey: string, uploaded: Photo) {
  const swapIn = <Values extends FieldValues>(values: Values): Values => {
    const photos = values.photos?.map((photo) => (photo.key === localKey ? uploaded : photo));
    return photos ? { ...values, photos } : values;
  };
  entry.ops = entry.ops.map((op) => ({ ...op, edit: swapIn(op.edit), seen: swapIn(op.seen) }));
}

function holdForLostPhoto(entry: Entry, key: string) {
  const first = queuedOps(entry).find(({ edit }) =>
    edit.photos?.some((photo) => photo.key === key),
  );
  if (first) holdFrom(entry, first.id, { cause: 'photoLost', key });
}

export function createUploader({ database, api, platform, originals, status }: SyncContext) {
  async function changeEntriesWith(db: Db, localKey: string, change: (entry: Entry) => void) {
    const ids = await entitiesWithPhoto(db, localKey);
    const { entries } = await openWrite(db, ids, platform.newId);
    for (const id of ids) change(entries.get('listing', id));
    await entries.save();
  }

  const remember = (db: Db, localKey: string, photo: Photo | null) =>
    upsertAll(db, uploads, uploads.localKey, [{ localKey, photo }]);

  /** Null when the photo can never go up: its file is gone, or the server will not take it. */
  async function send(op: LocalOp, localKey: string, signal: AbortSignal): Promise<Photo | null> {
    status.setState({ uploadingKey: localKey });
    try {
      const file = await platform.photoFiles.open(fileNameOf(localKey));
      if (!file) return null;
      const timeout = SETUP_MS + Math.ceil(file.size / SLOWEST_BYTES_PER_MS);
      return await api.uploadPhoto(file, { signal, timeout });
    } catch (error) {
      if (contentRefusalOf(error)) return null;
      await database.write(async (db) => {
        await countAttempt(db, [op.id]);
        await remember(db, localKey, null);
      });
      throw error;
    } finally {
      status.setState({ uploadingKey: null });
    }
  }

  /** Uploads waiting photos one at a time, and reports each so that its listing can be sent. */
  return async function upload(signal: AbortSignal, onUploaded: () => void) {
    for (;;) {
      const op = await database.read(nextOpAwaitingPhoto);
      const localKey = op && localPhotosOf(op.edit)[0]?.key;
      if (!localKey) return;

      const photo = await send(op, localKey, signal);
      if (photo) originals.set(photo.key, localKey);
      await database.write(async (db) => {
        await remember(db, localKey, photo);
        await changeEntriesWith(db, localKey, (entry) =>
          photo ? swapPhoto(entry, localKey, photo) : holdForLostPhoto(entry, localKey),
        );
      });
      onUploaded();
    }
  };
}

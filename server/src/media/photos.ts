import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { digestOf } from '../accounts/secrets';
import type { ServerParts } from '../context';
import { suppliers } from '../suppliers/tables';
import {
  isPhotoKey,
  listStoredKeys,
  newPhotoKey,
  photoPath,
  unlessMissing,
  writePhotoFiles,
  type PhotoSize,
} from './photoFiles';
import { processPhoto } from './processPhoto';
import { media } from './tables';

export type PhotoStore = Pick<ServerParts, 'db' | 'mediaDir'>;

/** The row settles the key, which nobody learns until the files exist. A repeat mends lost files. */
export async function savePhoto({ db, mediaDir }: PhotoStore, supplierId: string, upload: Buffer) {
  const { width, height, files } = await processPhoto(upload);
  const [photo] = await db
    .insert(media)
    .values({ key: newPhotoKey(), supplierId, digest: digestOf(upload), width, height })
    .onConflictDoUpdate({ target: [media.supplierId, media.digest], set: { unusedSince: null } })
    .returning();
  if (!photo) throw new Error('Saving a photo gave no row.');
  await writePhotoFiles(mediaDir, photo, files);
  return { key: photo.key, width, height };
}

export async function readPhoto({ db, mediaDir }: PhotoStore, key: string, size: PhotoSize) {
  if (!isPhotoKey(key)) return undefined;
  const [photo] = await db.select().from(media).where(eq(media.key, key));
  return photo && readFile(photoPath(mediaDir, photo, size)).catch(unlessMissing);
}

/** Gives back their rows to photos uploaded after a backup, since phones still hold their keys. */
export async function adoptStoredPhotos({ db, mediaDir }: PhotoStore) {
  const outcome = { adopted: 0, unreadable: 0 };
  for (const { id: supplierId } of await db.select({ id: suppliers.id }).from(suppliers)) {
    const rows = await db
      .select({ key: media.key })
      .from(media)
      .where(eq(media.supplierId, supplierId));
    const known = new Set(rows.map(({ key }) => key));
    for (const key of await listStoredKeys(mediaDir, supplierId)) {
      if (known.has(key)) continue;
      const photo = { supplierId, key };
      const size = await sharp(photoPath(mediaDir, photo, 'full'))
        .metadata()
        .catch(() => undefined);
      if (size)
        await db
          .insert(media)
          .values({ ...photo, width: size.width, height: size.height })
          .onConflictDoNothing();
      outcome[size ? 'adopted' : 'unreadable']++;
    }
  }
  return outcome;
}

import { readFile } from 'node:fs/promises';
import type { Listing } from '@stockbed/domain';
import sharp from 'sharp';
import { photoPath, unlessMissing } from '../../media/photoFiles';

/** About 220 dots an inch as printed, and small enough that a thousand go in one e-mail. */
const SIDE_PX = 128;
const JPEG_QUALITY = 72;

/** Each listing's first photo by key, as a `data:` address, which PDFKit embeds only once. */
export type Thumbnails = Map<string, string>;

async function shrink(photo: Buffer): Promise<string> {
  const jpeg = sharp(photo).resize(SIDE_PX, SIDE_PX).jpeg({ quality: JPEG_QUALITY });
  return `data:image/jpeg;base64,${(await jpeg.toBuffer()).toString('base64')}`;
}

/** A photo whose file is gone is left out: the list is worth sending without it. */
export async function loadThumbnails(mediaDir: string, listings: Listing[]): Promise<Thumbnails> {
  const thumbnails: Thumbnails = new Map();
  // One at a time, because sign-ins and uploads share the threads that sharp works on.
  for (const { supplierId, photos } of listings) {
    const key = photos[0]?.key;
    if (!key || thumbnails.has(key)) continue;
    const path = photoPath(mediaDir, { supplierId, key }, 'thumb');
    const stored = await readFile(path).catch(unlessMissing);
    if (stored) thumbnails.set(key, await shrink(stored));
  }
  return thumbnails;
}

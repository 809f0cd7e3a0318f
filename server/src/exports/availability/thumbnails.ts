import { readFile } from 'node:fs/promises';
import type { Listing } from '@stockbed/domain';
import { photoPath, unlessMissing } from '../../media/photoFiles';

/** Each listing's first photo by key, as a `data:` address, which PDFKit embeds only once. */
export type Thumbnails = Map<string, string>;

/** A photo whose file is gone is left out: the list is worth sending without it. */
export async function loadThumbnails(mediaDir: string, listings: Listing[]): Promise<Thumbnails> {
  const thumbnails: Thumbnails = new Map();
  for (const { supplierId, photos } of listings) {
    const key = photos[0]?.key;
    if (!key || thumbnails.has(key)) continue;
    const path = photoPath(mediaDir, { supplierId, key }, 'print');
    const stored = await readFile(path, 'base64').catch(unlessMissing);
    if (stored) thumbnails.set(key, `data:image/jpeg;base64,${stored}`);
  }
  return thumbnails;
}

import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

export const PHOTO_SIZES = ['print', 'thumb', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const ENDINGS: Record<PhotoSize, string> = {
  print: '.print.jpg',
  thumb: '.thumb.jpg',
  full: '.jpg',
};

interface OwnedPhoto {
  supplierId: string;
  key: string;
}

export const newPhotoKey = () => randomBytes(16).toString('hex');

export const isPhotoKey = (text: string) => /^[0-9a-f]{32}$/.test(text);

/** The folder names the owner, so the files alone say whose they are after a restore. */
export const photoPath = (mediaDir: string, { supplierId, key }: OwnedPhoto, size: PhotoSize) =>
  join(mediaDir, supplierId, key + ENDINGS[size]);

/** For `catch`: a missing file gives undefined, and any other failure stays one. */
export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function writeAtomically(path: string, bytes: Buffer) {
  const partial = `${path}.${randomUUID()}.part`;
  try {
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

/** A new name survives a power cut only once its folder is flushed, which Windows does not offer. */
async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Resolves once every size is safely on disk. The full size appears last. */
export async function writePhotoFiles(
  mediaDir: string,
  photo: OwnedPhoto,
  files: Record<PhotoSize, Buffer>,
) {
  const folder = join(mediaDir, photo.supplierId);
  const isNewFolder = await mkdir(folder, { recursive: true });
  if (isNewFolder) await flushFolder(mediaDir);
  for (const size of PHOTO_SIZES) {
    await writeAtomically(photoPath(mediaDir, photo, size), files[size]);
  }
  await flushFolder(folder);
}

export async function removePhotoFiles(mediaDir: string, photo: OwnedPhoto) {
  for (const size of PHOTO_SIZES.toReversed()) {
    await rm(photoPath(mediaDir, photo, size), { force: true });
  }
}

export async function listStoredKeys(mediaDir: string, supplierId: string): Promise<string[]> {
  const names = (await readdir(join(mediaDir, supplierId)).catch(unlessMissing)) ?? [];
  return names.map((name) => basename(name, ENDINGS.full)).filter(isPhotoKey);
}

import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { Thumbnails } from '../platform';
import { deleteIfPresent, moveInto } from './files';

const folder = new Directory(Paths.document, 'thumbnails');
const fileOf = (key: string) => new File(folder, `${key}.jpg`);

const isJpeg = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;

export const thumbnails: Thumbnails = {
  async keep({ key, url }, signal) {
    const downloadUri = new File(Paths.cache, `${key}.download`).uri;
    try {
      const download = await File.downloadFileAsync(url, new File(downloadUri), { signal });
      // A captive portal answers every address with its own page.
      if (!isJpeg(await download.bytes())) throw new Error('The reply is not a JPEG.');
      await moveInto(download, fileOf(key));
    } finally {
      deleteIfPresent(new File(downloadUri));
    }
  },
  uriOf({ key, url }) {
    const file = fileOf(key);
    return file.exists ? file.uri : url;
  },
  remove: async (key) => deleteIfPresent(fileOf(key)),
  async clear() {
    deleteIfPresent(folder);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

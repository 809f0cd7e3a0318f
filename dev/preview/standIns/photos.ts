import type { PhotoFiles, Thumbnails } from '../../../app/src/services/platform';
import { fetchOverRadio } from './airplaneMode';
import { openFolder } from './folder';

const MISSING_FILE = 'data:,';

export async function openPhotoFiles(): Promise<PhotoFiles> {
  const folder = await openFolder('photos');
  return {
    async keep(temporaryUri, name) {
      const response = await fetch(temporaryUri);
      await folder.write(name, await response.blob());
    },
    open: async (name) => folder.read(name) ?? null,
    uriOf: (name) => folder.uriOf(name) ?? MISSING_FILE,
    list: async () => folder.names(),
    remove: folder.remove,
  };
}

export async function openThumbnails(): Promise<Thumbnails> {
  const folder = await openFolder('thumbnails');
  return {
    async keep({ key, url }, signal) {
      if (folder.read(key)) return;
      const response = await fetchOverRadio(url, { signal });
      if (!response.ok) throw new Error(`A thumbnail was answered with ${response.status}.`);
      await folder.write(key, await response.blob());
    },
    uriOf: ({ key, url }) => folder.uriOf(key) ?? url,
    remove: folder.remove,
    clear: folder.clear,
  };
}

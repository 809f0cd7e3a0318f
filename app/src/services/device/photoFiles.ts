import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../platform';
import { deleteIfPresent, moveInto } from './files';

const folder = new Directory(Paths.document, 'photos');
const fileOf = (name: string) => new File(folder, name);

export const photoFiles: PhotoFiles = {
  keep: async (temporaryUri, name) => moveInto(new File(temporaryUri), fileOf(name)),
  async open(name) {
    const file = fileOf(name);
    return file.exists ? file : null;
  },
  uriOf: (name) => fileOf(name).uri,
  list: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
  remove: async (name) => deleteIfPresent(fileOf(name)),
};

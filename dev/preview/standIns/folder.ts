import { clear, createStore, del, entries, set } from 'idb-keyval';

/** Files in IndexedDB. Opening reads their handles, so that `uriOf` can answer at once. */
export async function openFolder(folderName: string) {
  const store = createStore(`preview.${folderName}`, 'files');
  const files = new Map(await entries<string, Blob>(store));
  const uris = new Map<string, string>();

  function forget(name: string) {
    const uri = uris.get(name);
    if (uri) URL.revokeObjectURL(uri);
    uris.delete(name);
    files.delete(name);
  }

  return {
    names: () => [...files.keys()],
    read: (name: string) => files.get(name),
    uriOf(name: string) {
      const file = files.get(name);
      if (file && !uris.has(name)) uris.set(name, URL.createObjectURL(file));
      return uris.get(name);
    },
    async write(name: string, file: Blob) {
      await set(name, file, store);
      files.set(name, file);
    },
    async remove(name: string) {
      await del(name, store);
      forget(name);
    },
    async clear() {
      await clear(store);
      [...files.keys()].forEach(forget);
    },
  };
}

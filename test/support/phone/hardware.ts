import sqlite from 'node-sqlite3-wasm';
import type { Platform, SqlConnection } from '../../../app/src/services/platform';

function connect(database: sqlite.Database): SqlConnection {
  return {
    execute: async (script) => database.exec(script),
    query: async (statement, parameters) => database.all(statement, parameters).map(Object.values),
  };
}

/** What outlasts the app on a phone: its SQLite database, its keychain and its files. */
export function createHardware(databaseFile?: string) {
  const database = new sqlite.Database(databaseFile);
  const keychain = { items: new Map<string, string>(), locked: false };
  const files = {
    folder: '/first-install',
    temporary: new Map<string, Uint8Array>(),
    photos: new Map<string, Uint8Array>(),
    thumbnails: new Set<string>(),
  };

  function unlocked() {
    if (keychain.locked) throw new Error('User interaction is not allowed.');
    return keychain.items;
  }

  const services = (fetch: Platform['fetch']) => ({
    connection: connect(database),
    secureStore: {
      get: async (key) => unlocked().get(key) ?? null,
      set: async (key, value) => void unlocked().set(key, value),
      remove: async (key) => void unlocked().delete(key),
    } satisfies Platform['secureStore'],
    photoFiles: {
      keep: async (uri, name) => void files.photos.set(name, files.temporary.get(uri)),
      open: async (name) =>
        files.photos.has(name)
          ? new File([files.photos.get(name)], name, { type: 'image/jpeg' })
          : null,
      uriOf: (name) => `file://${files.folder}/${name}`,
      list: async () => [...files.photos.keys()],
      remove: async (name) => void files.photos.delete(name),
    } satisfies Platform['photoFiles'],
    thumbnails: {
      async keep({ key, url }, signal) {
        const reply = await fetch(url, { signal });
        await reply.arrayBuffer();
        if (reply.headers.get('Content-Type') !== 'image/jpeg') throw new Error('Not a photo');
        files.thumbnails.add(key);
      },
      uriOf: ({ key, url }) => (files.thumbnails.has(key) ? `file://${files.folder}/${key}` : url),
      remove: async (key) => void files.thumbnails.delete(key),
      clear: async () => files.thumbnails.clear(),
    } satisfies Platform['thumbnails'],
  });

  return { database, keychain, files, services };
}

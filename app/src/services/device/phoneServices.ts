import { randomUUID } from 'expo-crypto';
import { openServices, type Services } from '..';
import { phoneFetch } from './phoneFetch';
import { photoFiles } from './photoFiles';
import { secureStore } from './secureStore';
import { openSqlConnection } from './sqlConnection';
import { thumbnails } from './thumbnails';

/** Gives every caller the same services, so that one outbox has one sender. A failure is not kept. */
export function createServicesOpener(apiUrl: string) {
  let opening: Promise<Services> | null = null;

  return () =>
    (opening ??= openServices({
      apiUrl,
      fetch: phoneFetch,
      openDatabase: openSqlConnection,
      secureStore,
      photoFiles,
      thumbnails,
      newId: randomUUID,
    }).catch((error: unknown) => {
      opening = null;
      throw error;
    }));
}

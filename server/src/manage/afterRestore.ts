import { adoptStoredPhotos, type PhotoStore } from '../media/photos';
import { renewEpoch } from '../sync/renewEpoch';

/** Readies a restored database for phones that have seen a later state. Safe to run again. */
export async function afterRestore(store: PhotoStore) {
  await renewEpoch(store.db);
  return adoptStoredPhotos(store);
}

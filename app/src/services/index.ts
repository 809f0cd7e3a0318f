import type { AccountPreferences } from '@stockbed/domain';
import { createApi } from './api/endpoints';
import { openDatabase, type Db } from './database/database';
import { createScratch } from './database/scratch';
import { readState } from './database/state';
import { countDashboard } from './inventory/dashboard';
import * as listingReads from './inventory/listingReads';
import { createListingWrites } from './inventory/listingWrites';
import { openRequests } from './inventory/requestReads';
import { listSites, siteNames } from './inventory/siteReads';
import { createSiteWrites } from './inventory/siteWrites';
import { createNotificationFeed } from './notificationFeed';
import { countOutbox, uploadStates, waitingChanges } from './outbox/queue';
import { createWriter } from './outbox/writer';
import { createPhotos, loadOriginals, sweepPhotoFiles, type Originals } from './photos';
import type { Platform } from './platform';
import { createReviews } from './reviews/reviews';
import { openSession } from './session/session';
import { createSyncEngine, type SyncEngine } from './sync/engine';

export { failureOf } from './api/failure';
export type { ScratchKey } from './database/scratch';
export { DASHBOARD_FILTERS, type DashboardCounts } from './inventory/dashboard';
export type { ListingChange } from './inventory/listingChanges';
export {
  ACTIVE_STATUSES,
  LISTING_SORTS,
  type ListingFilter,
  type ListingSort,
} from './inventory/listingFilter';
export type { PlantName } from './inventory/listingReads';
export type { OpenRequest } from './inventory/requestReads';
export { RefusedError } from './outbox/enqueue';
export type { LocalListing, LocalSite } from './outbox/types';
export type { Review } from './reviews/review';
export type { SyncStatus } from './sync/types';

export type Services = Awaited<ReturnType<typeof openServices>>;

/** Everything that the app does without a screen. It opens offline, and runs unchanged in Node. */
export async function openServices(platform: Platform) {
  const database = await openDatabase(await platform.openDatabase());
  const reading =
    <Args extends unknown[], Result>(query: (db: Db, ...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      database.read((db) => query(db, ...args));

  const { transport, storeAccount, ...session } = await openSession(database, platform, () =>
    engine.settle(),
  );
  const api = createApi(transport);
  const isSignedIn = () => session.state.getState().profile !== null;
  const originals: Originals = new Map();
  const engine: SyncEngine = createSyncEngine({ database, api, platform, originals }, isSignedIn);
  const { onQueued, settle, ...sync } = engine;
  const writer = createWriter(database, platform.newId, onQueued);

  async function resume() {
    await loadOriginals(database, platform, originals);
    const { lastSyncedAt = null } = await database.read(readState);
    sync.status.setState({ lastSyncedAt });
    sync.wake();
  }
  await sweepPhotoFiles(database, platform);
  await resume();
  session.state.subscribe((now, before) => {
    // Should the read fail, the engine meets the same fault and reports it in its status.
    if (now.profile && !before.profile) resume().catch(sync.wake);
  });

  return {
    api,
    sync,
    newId: platform.newId,
    /** Called after each commit that may change what a screen shows. Returns how to stop. */
    onChange: database.onCommit,
    session: {
      ...session,
      /** Needs a connection. */
      updateAccount: async (changes: Partial<AccountPreferences>) =>
        storeAccount(await api.updateAccount(changes)),
    },
    supplier: async () => (await database.read(readState)).supplier ?? null,
    dashboard: reading(countDashboard),
    listings: {
      find: reading(listingReads.findListings),
      count: reading(listingReads.countListings),
      window: reading(listingReads.readWindow),
      ids: reading(listingReads.listingIds),
      get: reading(listingReads.getListing),
      findByCode: reading(listingReads.findByCode),
      suggestNames: reading(listingReads.suggestNames),
      beds: reading(listingReads.listBeds),
      ...createListingWrites(writer),
    },
    sites: { list: reading(listSites), names: reading(siteNames), ...createSiteWrites(writer) },
    requests: { open: reading(openRequests) },
    notifications: createNotificationFeed(writer),
    outbox: {
      counts: reading(countOutbox),
      waiting: reading(waitingChanges),
      uploadStates: reading(uploadStates),
    },
    reviews: createReviews(writer),
    photos: createPhotos(platform, originals),
    scratch: createScratch(database),
  };
}

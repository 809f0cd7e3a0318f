import type { AccountPreferences } from '@stockbed/domain';
import { createApi } from './api/endpoints';
import { openDatabase, type Db } from './database/database';
import { createScratch } from './database/scratch';
import { readState } from './database/state';
import { countDashboard } from './inventory/dashboard';
import * as listingReads from './inventory/listingReads';
import { createListingWrites } from './inventory/listingWrites';
import { rebuildListingColumns } from './inventory/rebuildListingColumns';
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

/** Opens the database and creates the non-UI services. Needs no network, and also runs in Node. */
export async function openServices(platform: Platform) {
  const database = await openDatabase(await platform.openDatabase(), rebuildListingColumns);
  const bindQuery =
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

  async function resumeSession() {
    await loadOriginals(database, platform, originals);
    const { lastSyncedAt = null } = await database.read(readState);
    sync.status.setState({ lastSyncedAt });
    sync.wake();
  }
  await sweepPhotoFiles(database, platform);
  await resumeSession();
  session.state.subscribe((state, previousState) => {
    // If the read fails, the engine's own read fails too and sets `sync.status`.
    if (state.profile && !previousState.profile) resumeSession().catch(sync.wake);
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
    dashboard: bindQuery(countDashboard),
    listings: {
      find: bindQuery(listingReads.findListings),
      count: bindQuery(listingReads.countListings),
      window: bindQuery(listingReads.readWindow),
      ids: bindQuery(listingReads.listingIds),
      get: bindQuery(listingReads.getListing),
      findByCode: bindQuery(listingReads.findByCode),
      suggestNames: bindQuery(listingReads.suggestNames),
      beds: bindQuery(listingReads.listBeds),
      ...createListingWrites(writer),
    },
    sites: { list: bindQuery(listSites), names: bindQuery(siteNames), ...createSiteWrites(writer) },
    requests: { open: bindQuery(openRequests) },
    notifications: createNotificationFeed(writer),
    outbox: {
      counts: bindQuery(countOutbox),
      waiting: bindQuery(waitingChanges),
      uploadStates: bindQuery(uploadStates),
    },
    reviews: createReviews(writer),
    photos: createPhotos(platform, originals),
    scratch: createScratch(database),
  };
}

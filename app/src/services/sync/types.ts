import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/endpoints';
import type { ApiFailure } from '../api/failure';
import type { Database } from '../database/database';
import type { Turns } from '../database/turns';
import type { Originals } from '../photos';
import type { Platform } from '../platform';

export interface SyncStatus {
  /** Whether the server answered when last asked. Null until it has been asked. */
  reachable: boolean | null;
  syncing: boolean;
  /** Why the last attempt stopped. `storage` is this phone's own, such as a full disk. */
  trouble: ApiFailure['kind'] | 'storage' | null;
  /** When unsent work is next tried, in milliseconds since 1970. */
  nextRetryAt: number | null;
  /** Null until a first sync has finished. */
  lastSyncedAt: string | null;
  /** From 0 to 1 during a pull of several pages. */
  pullProgress: number | null;
  /** The key of the photo that is going up. */
  uploadingKey: string | null;
}

export interface SyncContext {
  database: Database;
  api: Api;
  platform: Platform;
  originals: Originals;
  status: StoreApi<SyncStatus>;
  /**
   * Held from sending a batch or asking for a page until its reply is stored, so that replies are
   * stored in the order in which the server made them.
   */
  exchange: Turns;
}

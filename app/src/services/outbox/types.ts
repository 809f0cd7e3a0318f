import type {
  ApiError,
  Entity,
  Listing,
  ListingEdit,
  ListingFields,
  OutboxOp,
  Site,
  SiteEdit,
  SiteFields,
} from '@stockbed/domain';

export type SyncState = 'synced' | 'pending' | 'conflict';

/** A record as screens show it: the server's, with this phone's unsent edits laid over it. */
export type LocalListing = Listing & { syncState: SyncState };
export type LocalSite = Site & { syncState: SyncState };

export type StockRecord = Listing | Site;

/** Listings and sites share no field, so one type holds the values, or an edit, of either. */
export type FieldValues = Partial<ListingFields & SiteFields>;
export type Edit = ListingEdit & SiteEdit;

/** Why an op waits for the user instead of the server. */
export type Hold =
  | { cause: 'conflict' }
  | { cause: 'refused'; error?: ApiError }
  | { cause: 'photoLost'; key: string }
  /** `lostByServer` marks work that had been sent, rebuilt by comparing records. */
  | { cause: 'restored'; lostByServer: boolean };

export interface LocalOp extends Omit<OutboxOp, 'payload' | 'attempts'> {
  createdAt: string;
  edit: Edit;
  /** What the user saw in the fields that they changed. */
  seen: FieldValues;
  hold?: Hold;
}

export interface VersionRun {
  from: number;
  to: number;
}

/** All that the phone holds of one listing or site. */
export interface Entry {
  id: string;
  entity: Entity;
  /** The server's latest. It stays after a deletion, so that an edit can be saved as new. */
  record: StockRecord | null;
  deleted: boolean;
  /** The epoch that `record` is from, while it waits to be compared with a restored server. */
  formerEpoch: string | null;
  /** The latest unbroken run of versions that this phone's acknowledged ops made. */
  ownVersions: VersionRun | null;
  /** Oldest first. Replace an op to change it. */
  ops: readonly Readonly<LocalOp>[];
}

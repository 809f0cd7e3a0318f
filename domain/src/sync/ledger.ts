import type { Supplier } from '../accounts';
import type { ApiError } from '../errors';
import type { Listing, Photo } from '../listings/listing';
import type { Site } from '../sites/site';
import type { Tombstone } from './protocol';

/** What is kept of an op for ever, so that a repeat gets the same answer. */
export interface StoredOutcome {
  outcome: 'applied' | 'conflict' | 'refused';
  error?: ApiError;
}

/**
 * As much of one supplier's data as a batch of ops touches. The caller fills it under the
 * supplier's lock, `applyBatch` changes it in place, and the caller stores what changed.
 */
export interface Ledger {
  supplier: Supplier;
  /** Every live site. */
  sites: Map<string, Site>;
  /** At least the listings, tombstones, photos and outcomes that the batch names. */
  listings: Map<string, Listing>;
  tombstones: Map<string, Tombstone>;
  photos: Map<string, Photo>;
  outcomes: Map<string, StoredOutcome>;
  /** For each site that the batch deletes, its non-withdrawn listings that are not in `listings`. */
  otherListingsAt: Map<string, number>;
  /** Ids that the batch would create but another supplier holds. */
  foreignIds: Set<string>;
}

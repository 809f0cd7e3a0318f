import { randomUUID } from 'node:crypto';
import { unsavedListing, type Listing } from '@stockbed/domain';
import type { Database } from '../../server/src/database/connect';
import { insertListings } from '../../server/src/listings/storeListings';
import { makeSearchable } from '../../server/src/marketplace/search';
import { changeSupplier } from '../../server/src/suppliers/changeSupplier';
import { listingFields } from './ops';

/** Stores listings of any status past the rules, up to some 50,000 in a call. */
export const seedListings = (db: Database, supplierId: string, changes: Partial<Listing>[]) =>
  changeSupplier(db, supplierId, async (change) => {
    const listings = changes.map((fields) => ({
      ...unsavedListing(randomUUID(), change.supplier, change.now),
      ...listingFields({ version: 1, contentVersion: 1, ...fields }),
    })) as Listing[];
    await insertListings(change, listings);
    await makeSearchable(change.tx, listings);
    return listings;
  });

import { reviewListing, type Listing, type ReviewDecision } from '@stockbed/domain';
import type { Database, Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import { changeListing } from '../listings/changeListing';
import { contentDigestOf, updateListings } from '../listings/storeListings';
import { makeSearchable } from '../marketplace/search';
import { addNotification } from '../notifications/notifications';
import { approvals } from './tables';

async function keepApproval(tx: Transaction, listing: Listing) {
  const approval = { contentDigest: contentDigestOf(listing), record: JSON.stringify(listing) };
  await tx
    .insert(approvals)
    .values({ listingId: listing.id, ...approval })
    .onConflictDoUpdate({ target: approvals.listingId, set: approval });
}

/**
 * Approves or rejects a listing and notifies its supplier, in one commit. Throws `conflict` when
 * the listing is no longer what the administrator saw. Gives the listing as it is stored.
 */
export const decide = (db: Database, listingId: string, review: ReviewDecision): Promise<Listing> =>
  changeListing(db, listingId, async (change, before) => {
    const listing = reviewListing(before, review, change);
    if (!listing) {
      const cause =
        before.status === 'pending'
          ? 'has changed since you saw it'
          : `is ${before.status}, not pending`;
      throw new HttpError('conflict', `This listing ${cause}.`);
    }
    await updateListings(change, [listing]);

    const approved = listing.status === 'approved';
    if (approved) {
      await keepApproval(change.tx, listing);
      await makeSearchable(change.tx, [listing]);
    }
    await addNotification(change, {
      type: approved ? 'listing_approved' : 'listing_rejected',
      refId: listing.id,
      facts: {
        listingId: listing.id,
        plantName: listing.commonName,
        reason: listing.rejectionReason ?? undefined,
      },
    });
    return listing;
  });

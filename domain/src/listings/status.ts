import type { Listing, ListingStatus } from './listing';

export const LISTING_ACTIONS = ['submit', 'takeDown', 'relist'] as const;
export type ListingAction = (typeof LISTING_ACTIONS)[number];

const TRANSITIONS: Record<ListingAction, { from: ListingStatus[]; to: ListingStatus }> = {
  submit: { from: ['draft', 'rejected'], to: 'pending' },
  takeDown: { from: ['approved'], to: 'withdrawn' },
  relist: { from: ['withdrawn'], to: 'pending' },
};

/** A listing travels whole with every change, so its history is bounded. */
const HISTORY_LENGTH = 50;

export const canAct = (status: ListingStatus, action: ListingAction) =>
  TRANSITIONS[action].from.includes(status);

export const statusAfter = (action: ListingAction) => TRANSITIONS[action].to;

export const canDelete = (status: ListingStatus) => status === 'draft' || status === 'rejected';

/** On the marketplace or waiting to be, and therefore always complete. */
export const isOffered = (status: ListingStatus) => status === 'pending' || status === 'approved';

/** Whether to ask "Take down now?". */
export const isSoldOut = (listing: Pick<Listing, 'status' | 'quantity'>) =>
  listing.status === 'approved' && listing.quantity === 0;

export function withStatus(
  listing: Listing,
  status: ListingStatus,
  at: string,
  reason?: string,
): Listing {
  const entry = reason === undefined ? { status, at } : { status, at, reason };
  return {
    ...listing,
    status,
    rejectionReason: reason ?? null,
    statusHistory: [...listing.statusHistory, entry].slice(-HISTORY_LENGTH),
  };
}

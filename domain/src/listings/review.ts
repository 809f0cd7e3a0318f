import { z } from 'zod';
import { FIELD_LIMITS } from '../limits';
import { asProblem, epochSchema, optionalText, versionSchema } from '../values';
import type { Listing } from './listing';
import { withStatus } from './status';

export const reviewDecisionSchema = z
  .object({
    decision: z.enum(['approve', 'reject']),
    reason: optionalText(FIELD_LIMITS.reason.max).optional(),
    /** The version that the administrator saw. */
    version: versionSchema,
    epoch: epochSchema,
  })
  .refine((review) => review.decision === 'approve' || Boolean(review.reason), {
    path: ['reason'],
    ...asProblem('required'),
  });
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

/**
 * The reviewed listing, or null when the decision is out of date: the listing no longer waits, or
 * its reviewed content is not what the administrator saw. A sale in the meantime does not matter.
 */
export function reviewListing(
  listing: Listing,
  review: ReviewDecision,
  { now, epoch }: { now: string; epoch: string },
): Listing | null {
  const sawThisContent =
    (review.epoch ?? epoch) === epoch &&
    review.version >= listing.contentVersion &&
    review.version <= listing.version;
  if (listing.status !== 'pending' || !sawThisContent) return null;

  const reviewed = { ...listing, version: listing.version + 1, reviewedAt: now, updatedAt: now };
  return review.decision === 'approve'
    ? withStatus(reviewed, 'approved', now)
    : withStatus(reviewed, 'rejected', now, review.reason ?? undefined);
}

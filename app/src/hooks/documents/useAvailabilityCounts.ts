import type { ListingStatus } from '@stockbed/domain';
import { ACTIVE_STATUSES } from '../../services';
import { useLocalQuery } from '../useLocalQuery';

/** What a list of these statuses holds and leaves out. Withdrawn listings count as neither. */
export function useAvailabilityCounts(siteId: string | null, chosen: ListingStatus[]) {
  return useLocalQuery(
    ['availabilityCounts', siteId, chosen],
    async ({ listings }) => {
      const countInStock = (statuses: ListingStatus[]) =>
        listings.count({ siteId, statuses, inStock: true });
      const [total, inStock, included, pending, drafts] = await Promise.all([
        listings.count({ siteId, statuses: ACTIVE_STATUSES }),
        countInStock(ACTIVE_STATUSES),
        countInStock(chosen),
        countInStock(['pending']),
        countInStock(['draft']),
      ]);
      return {
        included,
        notApproved: inStock - included,
        noStock: total - inStock,
        pending,
        drafts,
      };
    },
    { keepPrevious: true },
  );
}

export type AvailabilityCounts = NonNullable<ReturnType<typeof useAvailabilityCounts>['data']>;

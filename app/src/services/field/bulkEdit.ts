import {
  allow,
  fromCents,
  toCents,
  type Listing,
  type ListingEdit,
  type Refusal,
} from '@stockbed/domain';
import type { Services } from '..';
import type { ListingChange } from '../inventory/listingChanges';
import type { LocalListing } from '../outbox/types';
import { reprice, type PriceChange } from './repricing';

/** How many listings are planned between two reports of progress. */
const STEP = 500;

/** One thing to do to many listings. */
export type BulkEdit =
  | { kind: 'edit'; edit: ListingEdit }
  | { kind: 'reprice'; change: PriceChange }
  | { kind: 'delete' };

type SkipReason = Refusal | 'unchanged' | 'noPrice' | 'inReview';

export interface BulkPlan {
  /** `after` is null for a deletion. */
  changed: { before: Listing; after: Listing | null; change: ListingChange }[];
  skipped: { listing: Listing; reason: SkipReason }[];
}

const skip = (reason: SkipReason) => ({ reason });

function changeFor(seen: LocalListing, bulk: BulkEdit): ListingChange | { reason: SkipReason } {
  if (seen.syncState === 'conflict') return skip('inReview');
  if (bulk.kind === 'delete') return { kind: 'delete', seen };
  if (bulk.kind === 'edit') return { kind: 'update', seen, edit: bulk.edit };

  if (seen.unitPrice === null) return skip('noPrice');
  const cents = reprice(toCents(seen.unitPrice), bulk.change);
  if (cents <= 0) return skip({ code: 'invalid', problems: { unitPrice: 'price_too_low' } });
  return { kind: 'update', seen, edit: { unitPrice: fromCents(cents) } };
}

async function addToPlan(
  plan: BulkPlan,
  some: LocalListing[],
  bulk: BulkEdit,
  preview: Services['listings']['preview'],
) {
  const tried: { before: Listing; change: ListingChange }[] = [];
  for (const listing of some) {
    const change = changeFor(listing, bulk);
    if ('reason' in change) plan.skipped.push({ listing, reason: change.reason });
    else tried.push({ before: listing, change });
  }

  const rulings = await preview(tried.map(({ change }) => change));
  tried.forEach(({ before, change }, index) => {
    const ruling = rulings[index] ?? allow(before);
    if (!ruling.ok) plan.skipped.push({ listing: before, reason: ruling.refusal });
    else if (ruling.value?.version === before.version)
      plan.skipped.push({ listing: before, reason: 'unchanged' });
    else plan.changed.push({ before, after: ruling.value, change });
  });
}

/** What the rules would make of an edit of these listings, in order of name. Stores nothing. */
export async function planBulkEdit(
  { listings }: Pick<Services, 'listings'>,
  selected: readonly string[],
  bulk: BulkEdit,
  onProgress?: (fraction: number) => void,
): Promise<BulkPlan> {
  const ids = await listings.ids({ ids: selected }, 'name');
  const plan: BulkPlan = { changed: [], skipped: [] };
  for (let from = 0; from < ids.length; from += STEP) {
    const some = await listings.find({ ids: ids.slice(from, from + STEP) }, { sort: 'name' });
    await addToPlan(plan, some, bulk, listings.preview);
    onProgress?.((from + some.length) / ids.length);
  }
  return plan;
}

/** Whether buyers lose sight of the listing until it is approved again. */
export const goesBackToReview = ({ before, after }: BulkPlan['changed'][number]) =>
  before.status === 'approved' && after?.status === 'pending';

import type { Listing, ListingEdit } from '@stockbed/domain';
import type { Services } from '..';

/** Saves a quantity or price. `back` is the edit of `saved` that undoes it, where one can. */
export async function quickAdjust(
  { listings }: Pick<Services, 'listings'>,
  seen: Listing,
  edit: ListingEdit,
) {
  // `seen` may have missed an earlier edit of this phone, which Undo must leave standing.
  const { quantity, unitPrice, status } = (await listings.get(seen.id)) ?? seen;
  const saved = await listings.update(seen, edit);
  const { quantityMode } = edit;
  const back: ListingEdit = { quantity, unitPrice, quantityMode, stockReason: 'undo' };
  // The old price would not bring an approval back, so that change has no Undo.
  return { saved, back: saved?.status === status ? back : undefined };
}

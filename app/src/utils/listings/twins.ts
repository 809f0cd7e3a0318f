import { fold, type Listing } from '@stockbed/domain';

const SAME_WORDS = ['containerSize', 'grade'] as const;
const SAME_LENGTHS = ['heightCm', 'caliperMm'] as const;

/** An import lets the botanical name stand in for a missing common name. */
export const plantNameOf = (listing: Listing) => listing.botanicalName ?? listing.commonName;

/** Whether another listing is the same plant in the same size, as far as both sizes are known. */
const isTwin = (draft: Listing, other: Listing) =>
  fold(plantNameOf(draft)) === fold(plantNameOf(other)) &&
  SAME_WORDS.every((field) => fold(draft[field] ?? '') === fold(other[field] ?? '')) &&
  SAME_LENGTHS.every((field) => !draft[field] || !other[field] || draft[field] === other[field]);

/** The listing whose photos would serve for a draft. Those that passed a review come first. */
export function photoDonorFor(draft: Listing, others: Listing[]): Listing | null {
  const twins = others.filter(
    (other) => other.photos.length > 0 && other.status !== 'rejected' && isTwin(draft, other),
  );
  return twins.find(({ status }) => status === 'approved') ?? twins[0] ?? null;
}

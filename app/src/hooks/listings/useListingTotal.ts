import { useLocalQuery } from '../useLocalQuery';

/** How many listings the nursery has, whatever their site or status. Undefined until it is read. */
export const useListingTotal = () =>
  useLocalQuery(['listingTotal'], ({ listings }) => listings.count({})).data;

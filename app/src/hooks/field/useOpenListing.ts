import type { LocalListing } from '../../services';
import { useLocalQuery } from '../useLocalQuery';
import type { Walk } from './useWalk';

const READ_AHEAD = 10;

/**
 * The listing at the count's place, or null when there is nothing to count. It is never the one
 * before, which would take the keys meant for this one. So that the keypad need not wait for a busy
 * database, the coming lines are read ahead, and `inHand` is a listing just scanned or picked.
 */
export function useOpenListing(walk: Walk, inHand: LocalListing | undefined) {
  const { order } = walk;
  const [first = ''] = order;
  const place = walk.count.place ?? first;
  const position = order.indexOf(place);
  const neighbours = order.slice(Math.max(0, position - 1), position + 2);
  const ids = [place, first, ...neighbours, ...walk.uncountedAfter(place).slice(0, READ_AHEAD)];
  const { data, isPlaceholderData, isError, refetch } = useLocalQuery(
    ['countLines', ids],
    ({ listings }) => listings.find({ ids }),
    { keepPrevious: true, enabled: walk.query.isFetched },
  );

  const withId = (wanted: string) => data?.find(({ id }) => id === wanted);
  const isRead = data !== undefined && !isPlaceholderData;
  const meanwhile = inHand?.id === place ? inHand : undefined;
  // When the listing has been deleted, the count goes back to its first line.
  const otherwise = isRead ? (withId(first) ?? null) : meanwhile;
  return { data: withId(place) ?? otherwise, isError, refetch };
}

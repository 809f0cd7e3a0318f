import type { StockEvent } from '@stockbed/domain';
import type { Services } from '..';
import type { Review } from './review';

type Server = Pick<Services, 'api'>;

/** The changes of quantity that the user had not seen, newest first. Only the server knows them. */
export async function changesElsewhere({ api }: Server, review: Review): Promise<StockEvent[]> {
  const { items } = await api.stockHistory(review.entityId);
  return items.filter(({ version, quantity }) => quantity && version > review.seenVersion);
}

/**
 * The reviews whose quantity was changed elsewhere by other counts and nothing else. Taking either
 * side of those cannot undo a recorded sale.
 */
export async function countedTwice(server: Server, reviews: Review[]): Promise<Review[]> {
  const found: Review[] = [];
  // One at a time, because a whole bed's requests at once would time out on a weak signal.
  for (const review of reviews) {
    const changes = await changesElsewhere(server, review);
    const oldest = changes.at(-1)?.quantity;
    const isWholeStory = oldest !== undefined && oldest.from === review.was.quantity;
    if (isWholeStory && changes.every(({ reason }) => reason === 'recount')) found.push(review);
  }
  return found;
}

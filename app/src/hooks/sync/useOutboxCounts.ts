import { useLocalQuery } from '../useLocalQuery';

/** How many changes wait for the server, and how many for the user's review. */
export function useOutboxCounts() {
  const { data } = useLocalQuery(['outboxCounts'], ({ outbox }) => outbox.counts());
  return data ?? { waiting: 0, toReview: 0 };
}

import { useMemo, useState } from 'react';
import { useServices } from '../../context';
import { filterOf, keepLine, keepPlace, readLines, type Count } from '../../services/field/count';
import type { CountLine } from '../../services/field/countLine';
import { useLocalQuery } from '../useLocalQuery';
import { useLocalWrite } from '../useLocalWrite';

export type Walk = ReturnType<typeof useWalk>;

/** A count in progress: its lines in walking order, what has been found, and where the user is. */
export function useWalk(resumed: Count) {
  const services = useServices();
  const write = useLocalWrite();
  const [count, setCount] = useState(resumed);
  const { scope, lines } = count;
  const query = useLocalQuery(['countOrder', scope], ({ listings }) =>
    listings.ids(filterOf(scope), 'bed'),
  );
  const inScope = useMemo(() => new Set(query.data), [query.data]);
  // A plant that was scanned out of its place, or has been moved since, comes last.
  const order = useMemo(
    () => (query.data ?? []).concat([...lines.keys()].filter((id) => !inScope.has(id))),
    [query.data, inScope, lines],
  );

  /** Shows at once, since the next key will not wait. A failure goes back to what is stored. */
  async function record(listingId: string, line: CountLine | null) {
    setCount((before) => {
      const after = new Map(before.lines);
      if (line) after.set(listingId, line);
      else after.delete(listingId);
      return { ...before, lines: after };
    });
    if ((await write(() => keepLine(services, listingId, line))).ok) return;
    const stored = await readLines(services);
    setCount((before) => ({ ...before, lines: stored, place: listingId }));
  }

  function goTo(place: string) {
    setCount((before) => ({ ...before, place }));
    void write(() => keepPlace(services, place));
  }

  /** The later lines that are still to count. After null, that is all of them. */
  function uncountedAfter(listingId: string | null) {
    const position = listingId === null ? -1 : order.indexOf(listingId);
    return order.filter((id, index) => index > position && !lines.has(id));
  }

  return { query, count, order, inScope, record, goTo, uncountedAfter };
}

import { useLocalQuery } from '../useLocalQuery';

/** The nursery's sites, by name. */
export const useSites = () => useLocalQuery(['sites'], ({ sites }) => sites.list());

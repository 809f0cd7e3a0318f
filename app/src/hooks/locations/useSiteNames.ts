import { useLocalQuery } from '../useLocalQuery';

/** Names by id, deleted sites included. */
export const useSiteNames = () =>
  useLocalQuery(['siteNames'], ({ sites }) => sites.names(), { remember: true }).data ?? {};

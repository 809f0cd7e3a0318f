import { useLocalQuery } from './useLocalQuery';
import { useSelectedSiteId } from './useSelectedSiteId';

/** The open requests at the selected site, soonest needed first. */
export function useOpenRequests({ beyondStock }: { beyondStock: boolean }) {
  const filter = { siteId: useSelectedSiteId(), beyondStock };
  return useLocalQuery(['openRequests', filter], ({ requests }) => requests.open(filter), {
    keepPrevious: true,
  });
}

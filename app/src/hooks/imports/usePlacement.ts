import { fold } from '@stockbed/domain';
import { useMemo } from 'react';
import { needsUsualSite, unknownLocations, type Placement } from '../../services/imports/placement';
import type { Reading } from '../../services/imports/reading';
import { useLocalQuery } from '../useLocalQuery';
import { useSelectedSiteId } from '../useSelectedSiteId';

/** What must be asked about a file's locations, with the answers so far. Null while loading. */
export function usePlacement({ preview, placement: given }: Reading) {
  const selectedId = useSelectedSiteId();
  const { data } = useLocalQuery(['importSites'], async ({ sites }) => ({
    sites: await sites.list(),
    names: Object.values(await sites.names()),
  }));

  return useMemo(() => {
    if (!data) return null;
    const { sites, names } = data;
    const live = (id?: string | null) => sites.find((site) => site.id === id);
    const usual =
      live(given.siteId) ??
      sites.find(({ name }) => fold(name) === fold(preview.sheet)) ??
      live(selectedId) ??
      sites.find(({ isPrimary }) => isPrimary);
    const unknown = unknownLocations(preview.rows, sites, names);
    const onlySite = sites.length === 1 ? usual : undefined;
    const placement: Placement = {
      siteId: usual?.id,
      byName: Object.fromEntries(
        unknown.map(({ key }) => [key, (live(given.byName[key]) ?? onlySite)?.id]),
      ),
    };
    return {
      sites,
      placement,
      unknown,
      asksUsualSite: needsUsualSite(preview.rows),
      isComplete: usual !== undefined && Object.values(placement.byName).every(Boolean),
    };
  }, [data, given, preview, selectedId]);
}

export type PlacementForm = NonNullable<ReturnType<typeof usePlacement>>;

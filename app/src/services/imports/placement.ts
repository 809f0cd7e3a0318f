import { fold, type ImportRow, type Listing, type Site } from '@stockbed/domain';

/** Where the user says that a file's stock stands. */
export interface Placement {
  /** For the rows that name no location. */
  siteId?: string;
  /** For the locations that go by another name in the file, by that name folded. */
  byName: Partial<Record<string, string>>;
}

type NamedSite = Pick<Site, 'id' | 'name'>;

/** An exported row may name a site that is gone. It needs no other: it stays where it is. */
export function unknownLocations(rows: ImportRow[], sites: NamedSite[], formerNames: string[]) {
  const live = new Set(sites.map(({ name }) => fold(name)));
  const former = new Set(formerNames.map(fold));
  const unknown = new Map<string, string>();
  for (const { location, listingId } of rows) {
    const key = fold(location ?? '');
    if (location && !live.has(key) && !(listingId && former.has(key))) unknown.set(key, location);
  }
  return [...unknown].map(([key, name]) => ({ key, name }));
}

export const needsUsualSite = (rows: ImportRow[]) =>
  rows.some(({ location, listingId }) => !location && !listingId);

/** Finds each row's site. Of two sites with one name, an exported row keeps its listing's. */
export function siteFinder(placement: Placement, sites: NamedSite[], listings: Listing[]) {
  const chosen = new Map(Object.entries(placement.byName));
  const named = sites.map(({ id, name }) => ({ id, key: fold(name) }));
  const homes = new Map(listings.map(({ id, locationId }) => [id, locationId]));

  return ({ location, listingId = '' }: ImportRow) => {
    if (!location) return listingId ? undefined : placement.siteId;
    const key = fold(location);
    const ids = named.filter((site) => site.key === key).map(({ id }) => id);
    return ids.find((id) => id === homes.get(listingId)) ?? ids[0] ?? chosen.get(key);
  };
}

import type { Language, Site, Supplier } from '@stockbed/domain';

/** What a file is made from. */
export interface Stock {
  supplier: Supplier;
  sites: Site[];
  /** Listings as stored. They are parsed on the worker's thread, where that delays nobody. */
  records: string[];
}

/** A request with the defaults filled in that depend on who asks, and when. */
export type Settled<Request> = Request & { language: Language; date: string };

/** What a worker is given to write one file. */
export interface Job<Request> {
  stock: Stock;
  request: Settled<Request>;
}

/** A withdrawn listing may name a site that has been deleted, and a draft may name none. */
export function siteNameLookup(sites: Site[]) {
  const names = new Map<string | null, string>(sites.map((site) => [site.id, site.name]));
  return (siteId: string | null) => names.get(siteId) ?? null;
}

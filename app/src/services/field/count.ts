import { isSoldOut } from '@stockbed/domain';
import type { Services } from '..';
import type { ScratchChanges, ScratchKey } from '../database/scratch';
import type { ListingChange } from '../inventory/listingChanges';
import { ACTIVE_STATUSES, type ListingFilter } from '../inventory/listingFilter';
import { standingOf, type CountLine } from './countLine';
import { findDifferences, type Opening } from './countPlan';

type Stores = Pick<Services, 'listings' | 'scratch'>;

/** Without `bed` it is the whole site. A null one is the listings that have no bed. */
export interface CountScope {
  siteId: string;
  bed?: string | null;
}

interface CountStart {
  scope: CountScope;
  opening: Opening;
}

/** The count in progress. A phone has one at a time. */
export interface Count extends CountStart {
  lines: ReadonlyMap<string, CountLine>;
  /** The listing that was last open. */
  place: string | null;
}

// Each line has a key of its own, so a tap costs the same however long the count is.
const START = 'count:start';
const PLACE = 'count:place';
const LINE = 'count:line:';
const lineKey = (listingId: string): ScratchKey => `${LINE}${listingId}`;

export const filterOf = (scope: CountScope): ListingFilter => ({
  ...scope,
  statuses: ACTIVE_STATUSES,
});

export async function startCount({ listings, scratch }: Stores, scope: CountScope): Promise<Count> {
  const standing = await listings.find(filterOf(scope));
  const opening = Object.fromEntries(standing.map((listing) => [listing.id, standingOf(listing)]));
  await scratch.remove(PLACE);
  await scratch.set(START, { scope, opening } satisfies CountStart);
  return { scope, opening, lines: new Map(), place: null };
}

export async function readLines({ scratch }: Stores): Promise<Count['lines']> {
  const stored = await scratch.list<CountLine>(LINE);
  return new Map(stored.map(({ value }) => [value.listingId, value]));
}

export async function readCount(stores: Stores): Promise<Count | null> {
  const start = await stores.scratch.get<CountStart>(START);
  if (!start) return null;
  const place = await stores.scratch.get<string>(PLACE);
  return { ...start, place, lines: await readLines(stores) };
}

/** Null makes the listing uncounted again. */
export const keepLine = ({ scratch }: Stores, listingId: string, line: CountLine | null) =>
  scratch.set(lineKey(listingId), line);

export const keepPlace = ({ scratch }: Stores, listingId: string) => scratch.set(PLACE, listingId);

/** Sets the stored count beside the listings as they are now. */
export async function reviewCount(stores: Stores) {
  const count = (await readCount(stores)) ?? { lines: new Map<string, CountLine>(), opening: {} };
  const counted = await stores.listings.find({ ids: [...count.lines.keys()] }, { sort: 'bed' });
  const differences = findDifferences(count, counted);
  return {
    differences,
    unchanged: counted.length - differences.length,
    deleted: count.lines.size - counted.length,
  };
}

/**
 * Stores the changes and forgets the count in one transaction. With no changes that discards it.
 * Gives the listings as saved, and the counted listings that are now sold out.
 */
export async function finishCount(
  { listings, scratch }: Stores,
  changes: ListingChange[],
  onProgress?: (fraction: number) => void,
) {
  const stored = await scratch.list<CountLine>(LINE);
  const cleared: ScratchChanges = { [START]: null, [PLACE]: null };
  for (const { key } of stored) cleared[key] = null;
  const saved = await listings.write(changes, { scratch: cleared, onProgress });

  const empty = await listings.find({
    ids: stored.map(({ value }) => value.listingId),
    soldOut: true,
  });
  return {
    saved,
    soldOut: empty.filter((listing) => isSoldOut(listing) && listing.syncState !== 'conflict'),
  };
}

import { QUANTITY_ROLES, type Listing } from '@stockbed/domain';
import type { Services } from '..';
import { placeRows } from './lines';
import { matchLines } from './matching';
import { siteFinder } from './placement';
import { habitsOf, type Reading } from './reading';
import { remapStoredKeys } from './remapStoredKeys';
import type { Comparison, ImportLine, ImportMemory, ImportPlan } from './types';

const MEMORY_KEY = 'import:memory';

function withoutDeleted(memory: ImportMemory | null, listings: Listing[]): ImportMemory {
  const ids = new Set(listings.map(({ id }) => id));
  const kept = <Value>(byId: Partial<Record<string, Value>> = {}) =>
    Object.fromEntries(Object.entries(byId).filter(([id]) => ids.has(id)));
  return {
    lines: kept(memory?.lines),
    exports: kept(memory?.exports),
    leftOut: memory?.leftOut ?? [],
  };
}

/** Pulls from the server, then matches the rows of `preview` to the stored listings. */
export async function compareWithInventory(
  services: Services,
  { preview, placement }: Reading,
): Promise<Comparison> {
  await services.sync.pullNow();
  const listings = await services.listings.find({}, { sort: 'name' });
  const sites = await services.sites.list();
  const storedMemory = await services.scratch.get<ImportMemory>(MEMORY_KEY);
  const lines = placeRows(preview.rows, siteFinder(placement, sites, listings));
  const memory = remapStoredKeys(withoutDeleted(storedMemory, listings), lines);
  const ids = new Map<ImportLine, string>();

  return {
    sheet: preview.sheet,
    sheets: preview.sheets,
    lines,
    skipped: preview.skipped,
    listings,
    siteIds: sites.map(({ id }) => id),
    memory,
    matches: matchLines(lines, listings, memory),
    hasQuantities: preview.columns.some(({ role }) => QUANTITY_ROLES.includes(role)),
    idFor(line) {
      const id = ids.get(line) ?? services.newId();
      ids.set(line, id);
      return id;
    },
  };
}

export interface ImportOutcome {
  added: number;
  updated: number;
  /** Changes to listings that someone else changed meanwhile. They wait under Review changes. */
  inReview: number;
}

/** Stores the changes, their ops and what the next import must know, all in one transaction. */
export async function applyImport(
  services: Services,
  reading: Reading,
  { changes, memory }: ImportPlan,
  onProgress?: (fraction: number) => void,
): Promise<ImportOutcome> {
  const scratch = { ...habitsOf(reading), [MEMORY_KEY]: memory };
  const written = await services.listings.write(changes, { scratch, onProgress });
  const added = changes.filter(({ kind }) => kind === 'create').length;
  const inReview = written.filter((listing) => listing?.syncState === 'conflict').length;
  return { added, updated: changes.length - added - inReview, inReview };
}

import { fold, listingIdOfLabel, searchTerms, type ListingFields } from '@stockbed/domain';
import { count, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { records } from '../database/schema';
import { prepared } from '../database/statements';
import type { LocalListing, StockRecord, SyncState } from '../outbox/types';
import { isListing } from '../outbox/view';
import { matching, ORDER_BY, type ListingFilter, type ListingSort } from './listingFilter';

const shown = sql`coalesce(${records.edited}, ${records.record})`;

export const shownListing = {
  view: shown.mapWith(records.record).as('view'),
  syncState: records.syncState,
};

export function toLocalListing(row: { view: StockRecord | null; syncState: SyncState | null }) {
  const { view, syncState } = row;
  return view && syncState && isListing(view) ? { ...view, syncState } : null;
}

export interface ListingWindow {
  sort?: ListingSort;
  offset?: number;
  /** Without one, every match is read. */
  limit?: number;
}

export async function findListings(
  db: Db,
  filter: ListingFilter,
  { sort = 'newest', offset = 0, limit = Number.MAX_SAFE_INTEGER }: ListingWindow = {},
): Promise<LocalListing[]> {
  // The window is found in the index alone. Only its own rows are then read whole.
  const window = db
    .select({ rowid: sql`rowid` })
    .from(records)
    .where(matching(filter))
    .orderBy(ORDER_BY[sort])
    .limit(limit)
    .offset(offset);
  const rows = await db
    .select(shownListing)
    .from(records)
    .where(inArray(sql`rowid`, window))
    .orderBy(ORDER_BY[sort]);
  return rows.flatMap((row) => toLocalListing(row) ?? []);
}

export const countListings = (db: Db, filter: ListingFilter): Promise<number> =>
  db.$count(records, matching(filter));

/** A window's rows and the number of all matches, in one turn so that no sync comes between. */
export async function readWindow(db: Db, filter: ListingFilter, window: Required<ListingWindow>) {
  const rows = await findListings(db, filter, window);
  const holdsEveryMatch = window.offset === 0 && rows.length < window.limit;
  return { rows, total: holdsEveryMatch ? rows.length : await countListings(db, filter) };
}

export async function listingIds(
  db: Db,
  filter: ListingFilter,
  sort: ListingSort = 'newest',
): Promise<string[]> {
  // One cell crosses from SQLite's thread far quicker than thousands of rows.
  const ids = sql<string>`json_group_array(${records.id} order by ${ORDER_BY[sort]})`.as('ids');
  const [row] = await db.select({ ids }).from(records).where(matching(filter));
  return JSON.parse(row?.ids ?? '[]');
}

const selectListing = prepared((db) =>
  db
    .select(shownListing)
    .from(records)
    .where(eq(records.id, sql.placeholder('id')))
    .prepare(),
);

export async function getListing(db: Db, id: string): Promise<LocalListing | null> {
  const [row] = await selectListing(db).all({ id });
  return row ? toLocalListing(row) : null;
}

/** Scanners differ on whether a 12-digit UPC gets the leading zero of its 13-digit form. */
const comparableCode = (code: string) =>
  /^\d{12,14}$/.test(code) ? code.replace(/^0+/, '') : code.toLowerCase();

/** The listings that a scanned label, barcode or SKU names. One SKU can stand at several sites. */
export async function findByCode(db: Db, scanned: string): Promise<LocalListing[]> {
  const id = listingIdOfLabel(scanned.trim());
  if (id) return findListings(db, { ids: [id] });

  const code = comparableCode(scanned.trim());
  if (code === '') return [];
  const candidates = await findListings(db, { search: code }, { sort: 'name' });
  return candidates.filter(({ barcode, sku }) =>
    [barcode, sku].some((own) => own !== null && comparableCode(own) === code),
  );
}

export type PlantName = Pick<ListingFields, 'commonName' | 'botanicalName' | 'category'>;

const SUGGESTIONS = 5;
const SUGGESTION_CANDIDATES = 100;

/** Plants that the nursery already lists, whose names hold the words typed so far. */
export async function suggestNames(db: Db, typed: string): Promise<PlantName[]> {
  const terms = searchTerms(typed);
  if (terms.length === 0) return [];
  const window = { sort: 'name', limit: SUGGESTION_CANDIDATES } as const;
  const plants = new Map<string, PlantName>();
  for (const listing of await findListings(db, { search: typed }, window)) {
    const { commonName, botanicalName, category } = listing;
    const names = fold(`${commonName} ${botanicalName ?? ''}`);
    if (terms.every((term) => names.includes(term)) && !plants.get(names)?.category) {
      plants.set(names, { commonName, botanicalName, category });
    }
  }
  return [...plants.values()].slice(0, SUGGESTIONS);
}

/** The beds that matching listings stand in, in walking order. Null is "no bed". */
export async function listBeds(db: Db, filter: ListingFilter) {
  // Beds are counted in the index alone. One listing of each is then read for its spelling.
  const beds = db
    .select({ first: sql`min(rowid)`.as('first'), listings: count().as('listings') })
    .from(records)
    .where(matching(filter))
    .groupBy(records.bedOrder)
    .as('beds');
  return db
    .select({ bed: sql<string | null>`${shown} ->> 'bed'`.as('bed'), listings: beds.listings })
    .from(beds)
    .innerJoin(records, eq(sql`${records}.rowid`, beds.first))
    .orderBy(sql`${records.bedOrder} nulls last`);
}

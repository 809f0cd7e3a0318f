import type { BuyerRequest } from '@stockbed/domain';
import { and, count, eq, gt } from 'drizzle-orm';
import type { Db } from '../database/database';
import { records, requests } from '../database/schema';
import type { LocalListing } from '../outbox/types';
import { shownListing, toLocalListing } from './listingReads';

export interface RequestFilter {
  /** A request follows its listing's site. */
  siteId?: string | null;
  listingId?: string;
  beyondStock?: boolean;
}

export interface OpenRequest extends BuyerRequest {
  listing: LocalListing | null;
  /** It asks for more than is in stock. */
  beyondStock: boolean;
}

const asksForMoreThanStock = () => gt(requests.quantity, records.quantity);
const itsListing = eq(records.id, requests.listingId);

const matching = ({ siteId, listingId, beyondStock }: RequestFilter) =>
  and(
    eq(requests.open, true),
    siteId ? eq(records.siteId, siteId) : undefined,
    listingId ? eq(requests.listingId, listingId) : undefined,
    beyondStock ? asksForMoreThanStock() : undefined,
  );

/** Soonest needed first. */
export async function openRequests(db: Db, filter: RequestFilter): Promise<OpenRequest[]> {
  const beyondStock = asksForMoreThanStock().mapWith(Boolean).as('beyond_stock');
  const rows = await db
    .select({ request: requests.request, beyondStock, ...shownListing })
    .from(requests)
    .leftJoin(records, itsListing)
    .where(matching(filter))
    .orderBy(requests.neededBy, requests.id);
  return rows.map((row) => ({
    ...row.request,
    listing: toLocalListing(row),
    beyondStock: row.beyondStock === true,
  }));
}

export async function countOpenRequests(db: Db, filter: RequestFilter): Promise<number> {
  const [row] = await db
    .select({ total: count() })
    .from(requests)
    .leftJoin(records, itsListing)
    .where(matching(filter));
  return row?.total ?? 0;
}

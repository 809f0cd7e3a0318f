import { LISTING_STATUSES, searchTerms, type ListingStatus } from '@stockbed/domain';
import { and, eq, gt, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { records } from '../database/schema';
import { isAmong } from '../database/statements';
import { bedOrderOf } from '../outbox/listingColumns';

/** Every part that is given must hold. An empty filter matches every listing. */
export interface ListingFilter {
  siteId?: string | null;
  /** Any of these. None means any status. */
  statuses?: readonly ListingStatus[];
  lowStock?: boolean;
  soldOut?: boolean;
  inStock?: boolean;
  /** Words to find, in any order, in the names, size, SKU, barcode or bed. */
  search?: string;
  /** Null matches the listings that have no bed. */
  bed?: string | null;
  ids?: readonly string[];
}

export const ACTIVE_STATUSES = LISTING_STATUSES.filter((status) => status !== 'withdrawn');

const inBed = (bed: string | null) =>
  bed === null ? isNull(records.bedOrder) : eq(records.bedOrder, bedOrderOf(bed));

export function matching(filter: ListingFilter): SQL | undefined {
  const { siteId, statuses, lowStock, soldOut, inStock, search = '', bed, ids } = filter;
  return and(
    isNotNull(records.status),
    siteId ? eq(records.siteId, siteId) : undefined,
    statuses?.length ? inArray(records.status, statuses) : undefined,
    lowStock ? eq(records.lowStock, true) : undefined,
    soldOut ? eq(records.quantity, 0) : undefined,
    inStock ? gt(records.quantity, 0) : undefined,
    bed === undefined ? undefined : inBed(bed),
    ids && isAmong(records.id, ids),
    ...searchTerms(search).map((term) => sql`instr(${records.search}, ${term})`),
  );
}

export const LISTING_SORTS = ['newest', 'updated', 'name', 'quantity', 'price', 'bed'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

/** Each ends in the row id, so that pages never overlap. Unknown values come last. */
export const ORDER_BY: Record<ListingSort, SQL> = {
  newest: sql`${records.createdAt} desc, rowid`,
  updated: sql`${records.updatedAt} desc, rowid`,
  name: sql`${records.nameSortKey}, rowid`,
  quantity: sql`${records.quantity} nulls last, rowid`,
  price: sql`${records.priceCents} desc, rowid`,
  bed: sql`${records.bedOrder} nulls last, ${records.nameSortKey}, rowid`,
};

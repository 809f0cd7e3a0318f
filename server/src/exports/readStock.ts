import type { ListingStatus } from '@stockbed/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { ONE_SNAPSHOT, type Database } from '../database/connect';
import { isAnyOf } from '../database/sets';
import { HttpError, notFound } from '../http/errors';
import { listings } from '../listings/tables';
import { readSupplierState } from '../suppliers/supplierState';
import { sites } from '../suppliers/tables';
import type { Stock } from './stock';

export interface Selection {
  locationId?: string;
  statuses?: ListingStatus[];
  ids?: string[];
}

/** Reads listings and sites as they stood at one moment, or refuses more than `max`. */
export function readStock(
  db: Database,
  supplierId: string,
  selection: Selection,
  max: number,
): Promise<Stock> {
  const { locationId, statuses, ids } = selection;
  const selected = and(
    eq(listings.supplierId, supplierId),
    locationId ? eq(listings.locationId, locationId) : undefined,
    statuses && inArray(listings.status, statuses),
    ids && isAnyOf(listings.id, ids),
  );

  return db.transaction(async (tx) => {
    const siteRows = await tx.select().from(sites).where(eq(sites.supplierId, supplierId));
    if (locationId && !siteRows.some((site) => site.id === locationId)) throw notFound();
    if ((await tx.$count(listings, selected)) > max) {
      throw new HttpError(
        'too_large',
        `This kind of file holds at most ${max} listings. Choose one location at a time.`,
      );
    }
    const { supplier } = await readSupplierState(tx, supplierId);
    const rows = await tx.select({ record: listings.record }).from(listings).where(selected);
    if (ids && rows.length < new Set(ids).size) throw notFound();
    return {
      supplier,
      sites: siteRows.map((row) => row.record),
      records: rows.map((row) => row.record),
    };
  }, ONE_SNAPSHOT);
}

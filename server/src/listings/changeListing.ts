import type { Listing } from '@stockbed/domain';
import { eq } from 'drizzle-orm';
import type { Database, Queryable } from '../database/connect';
import { notFound } from '../http/errors';
import { changeSupplier, type SupplierChange } from '../suppliers/changeSupplier';
import { parseListing } from './records';
import { listings } from './tables';

export async function readListing(db: Queryable, id: string): Promise<Listing> {
  const [row] = await db
    .select({ record: listings.record })
    .from(listings)
    .where(eq(listings.id, id));
  if (!row) throw notFound();
  return parseListing(row.record);
}

/** `changeSupplier` for a caller who knows only the listing, which is read again under the lock. */
export async function changeListing<Result>(
  db: Database,
  id: string,
  write: (change: SupplierChange, listing: Listing) => Promise<Result>,
): Promise<Result> {
  const { supplierId } = await readListing(db, id);
  return changeSupplier(db, supplierId, async (change) =>
    write(change, await readListing(change.tx, id)),
  );
}

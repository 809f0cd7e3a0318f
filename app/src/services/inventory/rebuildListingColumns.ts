import type { Db } from '../database/database';
import { records } from '../database/schema';
import { isAmong, upsertAll } from '../database/statements';
import { getListingColumns } from '../outbox/listingColumns';
import { listingIds, shownListing, toLocalListing } from './listingReads';

/** Limits the number of parsed listings in memory. */
const BATCH_SIZE = 500;

/** Recomputes each listing's filter and sort columns. It does not modify stored JSON or ops. */
export async function rebuildListingColumns(db: Db): Promise<void> {
  const ids = await listingIds(db, {});
  for (let offset = 0; offset < ids.length; offset += BATCH_SIZE) {
    const rows = await db
      .select({ id: records.id, entity: records.entity, deleted: records.deleted, ...shownListing })
      .from(records)
      .where(isAmong(records.id, ids.slice(offset, offset + BATCH_SIZE)));
    const updatedRows = rows.map((row) => ({
      id: row.id,
      // An upsert requires the NOT NULL columns even when the row exists.
      entity: row.entity,
      deleted: row.deleted,
      ...getListingColumns(toLocalListing(row)),
    }));
    await upsertAll(db, records, records.id, updatedRows);
  }
}

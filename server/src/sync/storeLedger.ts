import type { Ledger, Site, StoredOutcome, Tombstone } from '@stockbed/domain';
import { eq, sql } from 'drizzle-orm';
import { arrayOf, isAnyOf } from '../database/sets';
import { forgetHistory } from '../history/history';
import { insertListings, updateListings } from '../listings/storeListings';
import { listings } from '../listings/tables';
import { closeRequests } from '../marketplace/requests';
import type { SupplierChange } from '../suppliers/changeSupplier';
import { sites, suppliers } from '../suppliers/tables';
import { opOutcomes, tombstones } from './tables';

/** The rules replace a record and never alter one, so identity tells what changed. */
const changedEntries = <Value>(before: Map<string, Value>, after: Map<string, Value>) =>
  [...after].filter(([id, value]) => before.get(id) !== value);

export const changedValues = <Value>(before: Map<string, Value>, after: Map<string, Value>) =>
  changedEntries(before, after).map(([, value]) => value);

/** An upsert could overwrite a site that another supplier has just made with the same id. */
async function replaceSites({ tx, supplier, nextSeq }: SupplierChange, old: Site[], fresh: Site[]) {
  const oldIds = old.map((site) => site.id);
  const rows = fresh.map((record) => ({
    id: record.id,
    supplierId: supplier.id,
    seq: nextSeq(),
    record,
  }));
  if (oldIds.length > 0) await tx.delete(sites).where(isAnyOf(sites.id, oldIds));
  if (rows.length > 0) await tx.insert(sites).values(rows);
}

async function deleteListings(change: SupplierChange, ids: string[]) {
  if (ids.length === 0) return;
  await change.tx.delete(listings).where(isAnyOf(listings.id, ids));
  await forgetHistory(change.tx, ids);
  await closeRequests(change, ids);
}

async function insertTombstones({ tx, supplier, nextSeq }: SupplierChange, deleted: Tombstone[]) {
  const rows = deleted.map((entry) => ({ ...entry, supplierId: supplier.id, seq: nextSeq() }));
  if (rows.length > 0) await tx.insert(tombstones).values(rows);
}

async function insertOutcomes(
  { tx, supplier }: SupplierChange,
  decided: [string, StoredOutcome][],
) {
  if (decided.length === 0) return;
  const ids = decided.map(([id]) => id);
  const outcomes = decided.map(([, { outcome }]) => outcome);
  const errors = decided.map(([, { error }]) => JSON.stringify(error));
  await tx.execute(sql`
    insert into ${opOutcomes} (supplier_id, op_id, outcome, error)
    select ${supplier.id}, * from unnest(
      ${arrayOf('uuid', ids)}, ${arrayOf('text', outcomes)}, ${arrayOf('json', errors)}
    )`);
}

/** Stores the difference between a ledger as it was loaded and as a batch left it. */
export async function storeLedger(change: SupplierChange, before: Ledger, after: Ledger) {
  await replaceSites(
    change,
    changedValues(after.sites, before.sites),
    changedValues(before.sites, after.sites),
  );
  const { id, primaryLocationId } = after.supplier;
  if (primaryLocationId !== before.supplier.primaryLocationId) {
    await change.tx.update(suppliers).set({ primaryLocationId }).where(eq(suppliers.id, id));
  }

  const written = changedValues(before.listings, after.listings);
  const created = written.filter((listing) => !before.listings.has(listing.id));
  const edited = written.filter((listing) => before.listings.has(listing.id));
  const deletedIds = [...before.listings.keys()].filter((key) => !after.listings.has(key));
  await insertListings(change, created);
  await updateListings(change, edited);
  await deleteListings(change, deletedIds);

  await insertTombstones(change, changedValues(before.tombstones, after.tombstones));
  await insertOutcomes(change, changedEntries(before.outcomes, after.outcomes));
}

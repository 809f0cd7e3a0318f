import { fold, type Listing } from '@stockbed/domain';
import { sql } from 'drizzle-orm';
import { arrayOf, type ElementType } from '../database/sets';
import type { SupplierChange } from '../suppliers/changeSupplier';
import { listings } from './tables';

export const searchNameOf = ({ commonName, botanicalName }: Listing) =>
  fold(`${commonName} ${botanicalName ?? ''}`);

function asRows(records: Listing[], nextSeq: () => number) {
  const column = (type: ElementType, read: (listing: Listing) => unknown) =>
    arrayOf(type, records.map(read));
  // JSON holds no line break, and splitting on one is far cheaper than escaping every quote.
  const lines = records.map((listing) => JSON.stringify(listing)).join('\n');
  return sql`unnest(
    ${column('uuid', (listing) => listing.id)},
    ${column('bigint', nextSeq)},
    ${column('text', (listing) => listing.status)},
    ${column('timestamptz', (listing) => listing.statusHistory.at(-1)?.at)},
    ${column('uuid', (listing) => listing.locationId)},
    ${column('text', searchNameOf)},
    string_to_array(${lines}, chr(10))
  ) as given (id, seq, status, status_since, location_id, search_name, record)`;
}

/** Adds any number of listings in one statement. */
export async function insertListings(
  { tx, supplier, nextSeq }: SupplierChange,
  records: Listing[],
) {
  if (records.length === 0) return;
  await tx.execute(sql`
    insert into ${listings}
      (supplier_id, id, seq, status, status_since, location_id, search_name, record)
    select ${supplier.id}, given.* from ${asRows(records, nextSeq)}`);
}

/** Replaces any number of listings in one statement. */
export async function updateListings({ tx, nextSeq }: SupplierChange, records: Listing[]) {
  if (records.length === 0) return;
  await tx.execute(sql`
    update ${listings}
    set seq = given.seq, status = given.status, status_since = given.status_since,
      location_id = given.location_id, search_name = given.search_name, record = given.record
    from ${asRows(records, nextSeq)}
    where ${listings.id} = given.id`);
}

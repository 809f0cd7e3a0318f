import { fold, REVIEWED_FIELDS, type Listing } from '@stockbed/domain';
import { sql } from 'drizzle-orm';
import { digestOf } from '../accounts/secrets';
import { arrayOf, type ElementType } from '../database/sets';
import type { SupplierChange } from '../suppliers/changeSupplier';
import { listings } from './tables';

export const searchNameOf = ({ commonName, botanicalName }: Listing) =>
  fold(`${commonName} ${botanicalName ?? ''}`);

/** `reviewedAt` counts, because a listing rejected since its approval needs a proper look. */
const DIGESTED = [...REVIEWED_FIELDS.filter((name) => name !== 'unitPrice'), 'reviewedAt'] as const;

/** Equal for a listing and its approval when only the price is new, which SQL can then tell cheaply. */
export const contentDigestOf = (listing: Listing) =>
  digestOf(JSON.stringify(DIGESTED.map((name) => listing[name])));

const waitsAgain = ({ status, reviewedAt }: Listing) => status === 'pending' && reviewedAt !== null;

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
    ${column('text', (listing) => (waitsAgain(listing) ? contentDigestOf(listing) : null))},
    string_to_array(${lines}, chr(10))
  ) as given (id, seq, status, status_since, location_id, search_name, content_digest, record)`;
}

/** Adds any number of listings in one statement. */
export async function insertListings(
  { tx, supplier, nextSeq }: SupplierChange,
  records: Listing[],
) {
  if (records.length === 0) return;
  await tx.execute(sql`
    insert into ${listings}
      (supplier_id, id, seq, status, status_since, location_id, search_name, content_digest, record)
    select ${supplier.id}, given.* from ${asRows(records, nextSeq)}`);
}

/** Replaces any number of listings in one statement. */
export async function updateListings({ tx, nextSeq }: SupplierChange, records: Listing[]) {
  if (records.length === 0) return;
  await tx.execute(sql`
    update ${listings}
    set seq = given.seq, status = given.status, status_since = given.status_since,
      location_id = given.location_id, search_name = given.search_name,
      content_digest = given.content_digest, record = given.record
    from ${asRows(records, nextSeq)}
    where ${listings.id} = given.id`);
}

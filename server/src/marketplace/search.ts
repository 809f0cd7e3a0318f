import { idSchema, isStorable, listingSchema, searchTerms, type Listing } from '@stockbed/domain';
import { and, eq, gte, like, sql, type Column } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../database/connect';
import { readCursor, toPage, type PageQuery } from '../http/paging';
import { parseListing } from '../listings/records';
import { searchNameOf } from '../listings/storeListings';
import { listings } from '../listings/tables';
import { sites, suppliers } from '../suppliers/tables';
import { plantNames } from './tables';

const FIRST_ID = '00000000-0000-0000-0000-000000000000';

/** All that a buyer sees. Parsing drops the rest, so a new field is private until named here. */
export const offerSchema = listingSchema
  .pick({
    id: true,
    supplierId: true,
    status: true,
    commonName: true,
    botanicalName: true,
    category: true,
    heightCm: true,
    spreadCm: true,
    caliperMm: true,
    containerSize: true,
    grade: true,
    notes: true,
    unitPrice: true,
    currency: true,
    quantity: true,
    photos: true,
    locationId: true,
    updatedAt: true,
  })
  .extend({
    nurseryName: z.string(),
    location: z.object({ city: z.string(), region: z.string(), country: z.string() }),
  })
  .meta({ id: 'Offer' });

const positionSchema = z.object({ name: z.string().refine(isStorable), id: idSchema });
type Position = z.infer<typeof positionSchema>;

const containing = (term: string) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

/** Call as listings are approved. Their names cannot change without another approval. */
export async function makeSearchable(db: Queryable, approved: Listing[]): Promise<void> {
  // Sorted, so that two transactions with the same new names cannot each wait for the other.
  const rows = approved
    .map(searchNameOf)
    .sort()
    .map((name) => ({ name }));
  await db.insert(plantNames).values(rows).onConflictDoNothing();
}

/**
 * What the trigram index finds is sorted here, so that listings are read for only as many names as
 * fill the page. Shorter words have no trigram, and are found sooner by reading names in order.
 */
function namesMatching(db: Queryable, q: string, from: Position) {
  const { name } = plantNames;
  const terms = searchTerms(q);
  const holdsWords = terms.map((term) => like(name, containing(term)));
  const names = db
    .select()
    .from(plantNames)
    .where(and(gte(name, from.name), ...holdsWords));
  return (terms.some((term) => term.length >= 3) ? names.orderBy(name) : names).as('names');
}

function listingsNamed(db: Queryable, name: Column, from: Position, count: number) {
  const { id, supplierId, locationId, record, status, searchName } = listings;
  const firstId = sql`(case ${name} when ${from.name} then ${from.id} else ${FIRST_ID} end)::uuid`;
  return db
    .select({ id, supplierId, locationId, record })
    .from(listings)
    .where(and(eq(status, 'approved'), eq(searchName, name), gte(id, firstId)))
    .orderBy(id)
    .limit(count)
    .as('offers');
}

/** Approved listings whose names hold every word of `q`, in the order of their names. */
export async function searchOffers(
  db: Queryable,
  publicUrl: string,
  { q, cursor, limit }: PageQuery & { q: string },
) {
  const from = readCursor(positionSchema, cursor) ?? { name: '', id: FIRST_ID };
  const names = namesMatching(db, q, from);
  const offers = listingsNamed(db, names.name, from, limit + 1);
  const nurseryName = db
    .select({ name: suppliers.name })
    .from(suppliers)
    .where(eq(suppliers.id, offers.supplierId));
  const site = db
    .select({ record: sites.record })
    .from(sites)
    .where(eq(sites.id, offers.locationId));
  const rows = await db
    .select({
      name: names.name,
      id: offers.id,
      record: offers.record,
      nurseryName: sql`${nurseryName}`,
      location: sql`${site}`,
    })
    .from(names)
    .crossJoinLateral(offers)
    .orderBy(names.name, offers.id)
    .limit(limit + 1);

  return toPage(rows, limit, {
    item: (row) => offerSchema.parse({ ...row, ...parseListing(row.record, publicUrl) }),
    position: ({ name, id }): Position => ({ name, id }),
  });
}

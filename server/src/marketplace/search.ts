import { idSchema, isStorable, listingSchema, searchTerms, type Listing } from '@stockbed/domain';
import { and, eq, gte, like, sql } from 'drizzle-orm';
import { z } from 'zod';
import { suppliers } from '../accounts/tables';
import type { Queryable } from '../database/connect';
import { readCursor, toPage, type PageQuery } from '../http/paging';
import { parseListing } from '../listings/records';
import { searchNameOf } from '../listings/storeListings';
import { listings } from '../listings/tables';
import { sites } from '../sync/tables';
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

const containing = (term: string) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

/** Call as listings are approved. Their names cannot change without another approval. */
export async function makeSearchable(db: Queryable, approved: Listing[]): Promise<void> {
  const rows = approved.map((listing) => ({ name: searchNameOf(listing) }));
  await db.insert(plantNames).values(rows).onConflictDoNothing();
}

/** Approved listings whose names hold every word of `q`, in the order of their names. */
export async function searchOffers(
  db: Queryable,
  publicUrl: string,
  { q, cursor, limit }: PageQuery & { q: string },
) {
  const from = readCursor(positionSchema, cursor) ?? { name: '', id: FIRST_ID };
  const { name } = plantNames;
  const offersOfName = db
    .select({
      id: listings.id,
      supplierId: listings.supplierId,
      siteId: listings.locationId,
      record: listings.record,
    })
    .from(listings)
    .where(
      and(
        eq(listings.status, 'approved'),
        eq(listings.searchName, name),
        gte(
          listings.id,
          sql`(case ${name} when ${from.name} then ${from.id} else ${FIRST_ID} end)::uuid`,
        ),
      ),
    )
    .orderBy(listings.id)
    .limit(limit + 1)
    .as('offers');

  const rows = await db
    .select({
      name,
      id: offersOfName.id,
      record: offersOfName.record,
      nurseryName: suppliers.name,
      location: sites.record,
    })
    .from(plantNames)
    .crossJoinLateral(offersOfName)
    .innerJoin(suppliers, eq(suppliers.id, offersOfName.supplierId))
    .innerJoin(sites, eq(sites.id, offersOfName.siteId))
    .where(and(gte(name, from.name), ...searchTerms(q).map((term) => like(name, containing(term)))))
    .orderBy(name, offersOfName.id)
    .limit(limit + 1);

  return toPage(rows, limit, {
    item: ({ record, nurseryName, location }) =>
      offerSchema.parse({ ...parseListing(record, publicUrl), nurseryName, location }),
    position: (row) => ({ name: row.name, id: row.id }),
  });
}

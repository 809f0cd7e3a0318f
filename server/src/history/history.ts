import { versionSchema } from '@stockbed/domain';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../database/connect';
import { arrayOf, isAnyOf } from '../database/sets';
import { readCursor, toPage, type PageQuery } from '../http/paging';
import type { ListingEvent } from './stockEvents';
import { stockEvents } from './tables';

export async function addHistory(tx: Transaction, entries: ListingEvent[]): Promise<void> {
  if (entries.length === 0) return;
  const ids = entries.map(({ listingId }) => listingId);
  const versions = entries.map(({ event }) => event.version);
  const events = entries.map(({ event }) => JSON.stringify(event));
  await tx.execute(sql`
    insert into ${stockEvents} (listing_id, version, event)
    select * from unnest(
      ${arrayOf('uuid', ids)}, ${arrayOf('bigint', versions)}, ${arrayOf('json', events)}
    )`);
}

export async function forgetHistory(tx: Transaction, listingIds: string[]): Promise<void> {
  await tx.delete(stockEvents).where(isAnyOf(stockEvents.listingId, listingIds));
}

/** Newest first. No event is dated before the one that it builds on, however slow a phone's clock. */
export async function readHistory(db: Queryable, listingId: string, { cursor, limit }: PageQuery) {
  const { event, version } = stockEvents;
  const from = readCursor(versionSchema, cursor);
  const rows = await db
    .select({ event, at: sql<string>`max(${event} ->> 'at') over (order by ${version})` })
    .from(stockEvents)
    .where(and(eq(stockEvents.listingId, listingId), from ? lte(version, from) : undefined))
    .orderBy(desc(version))
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: (row) => ({ ...row.event, at: row.at }),
    position: (row) => row.event.version,
  });
}

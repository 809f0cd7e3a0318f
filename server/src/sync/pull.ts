import { withPrimary, type SyncPage } from '@stockbed/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { ONE_SNAPSHOT, type Database, type Transaction } from '../database/connect';
import { listings } from '../listings/tables';
import { toRequest } from '../marketplace/requests';
import { requests } from '../marketplace/tables';
import { toNotification } from '../notifications/notifications';
import { notifications } from '../notifications/tables';
import { readSupplierState, type SupplierState } from '../suppliers/supplierState';
import { sites } from '../suppliers/tables';
import { cursorAt, positionOf, type Position } from './position';
import { tombstones } from './tables';

const SYNCED_TABLES = [listings, sites, requests, notifications, tombstones];
type SyncedTable = (typeof SYNCED_TABLES)[number];

type Changes = Pick<SyncPage, 'locations' | 'requests' | 'notifications' | 'deleted'> & {
  /** The listings' JSON as it is stored, with commas between. */
  listings: string;
};

const NO_CHANGES: Changes = {
  listings: '',
  locations: [],
  requests: [],
  notifications: [],
  deleted: [],
};

/** A position of another epoch, or one that the counter has not reached, is from before a restore. */
const startOf = (position: Position | undefined, { epoch, seq }: SupplierState): Position =>
  position?.epoch === epoch && position.seq <= seq ? position : { epoch, seq: 0, from: 0 };

/** The last change number that fits a page of `limit` rows. */
async function findEnd(tx: Transaction, state: SupplierState, start: number, limit: number) {
  if (state.seq - start <= limit) return state.seq;
  const numbers = SYNCED_TABLES.map(
    (table) => sql`(
      select seq from ${table} where supplier_id = ${state.supplier.id} and seq > ${start}
      order by seq limit ${limit + 1})`,
  );
  const { rows } = await tx.execute<{ seq: string }>(
    sql`${sql.join(numbers, sql` union all `)} order by seq offset ${limit} limit 1`,
  );
  return rows[0] ? Number(rows[0].seq) - 1 : state.seq;
}

async function readChanges(
  tx: Transaction,
  { supplier }: SupplierState,
  start: number,
  end: number,
): Promise<Changes> {
  const onPage = (table: SyncedTable) =>
    and(eq(table.supplierId, supplier.id), gt(table.seq, start), lte(table.seq, end));
  const joined = sql<string | null>`string_agg(${listings.record}, ',')`;
  const rows = {
    listings: await tx.select({ joined }).from(listings).where(onPage(listings)),
    sites: await tx.select().from(sites).where(onPage(sites)).orderBy(sites.seq),
    requests: await tx.select().from(requests).where(onPage(requests)).orderBy(requests.seq),
    news: await tx
      .select()
      .from(notifications)
      .where(onPage(notifications))
      .orderBy(notifications.seq),
    deleted: await tx.select().from(tombstones).where(onPage(tombstones)).orderBy(tombstones.seq),
  };
  return {
    listings: rows.listings[0]?.joined ?? '',
    locations: rows.sites.map(({ record }) => withPrimary(record, supplier.primaryLocationId)),
    requests: rows.requests.map(toRequest),
    notifications: rows.news.map(toNotification),
    deleted: rows.deleted.map(({ entity, id, name }) => ({ entity, id, name: name ?? undefined })),
  };
}

function writePage(state: SupplierState, start: Position, end: number, changes: Changes): string {
  const { supplier, epoch, epochStartedAt } = state;
  const { listings: records, ...others } = changes;
  const hasMore = end < state.seq;
  const rest: Omit<SyncPage, 'listings'> = {
    cursor: cursorAt({ epoch, seq: end, from: hasMore ? start.from : end }),
    hasMore,
    progress: hasMore ? (end - start.from) / (state.seq - start.from) : 1,
    epoch,
    epochStartedAt,
    supplier,
    ...others,
  };
  return `${JSON.stringify(rest).slice(0, -1)},"listings":[${records}]}`;
}

/** The JSON of a `SyncPage`: up to `limit` rows that changed after `since`, from one snapshot. */
export async function pull(
  db: Database,
  supplierId: string,
  { since, limit }: { since?: string; limit: number },
): Promise<string> {
  const position = positionOf(since);

  // Most pulls find nothing new, which one query can tell.
  const latest = await readSupplierState(db, supplierId);
  const known = startOf(position, latest);
  if (known.seq === latest.seq) return writePage(latest, known, latest.seq, NO_CHANGES);

  return db.transaction(async (tx) => {
    const state = await readSupplierState(tx, supplierId);
    const start = startOf(position, state);
    const end = await findEnd(tx, state, start.seq, limit);
    return writePage(state, start, end, await readChanges(tx, state, start.seq, end));
  }, ONE_SNAPSHOT);
}

import { randomUUID } from 'node:crypto';
import type { BuyerRequest, NewRequest } from '@stockbed/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { isAnyOf } from '../database/sets';
import { HttpError, notFound } from '../http/errors';
import { changeListing } from '../listings/changeListing';
import { listings } from '../listings/tables';
import { addNotification } from '../notifications/notifications';
import { changeRows } from '../suppliers/changeRows';
import { changeSupplier, type SupplierChange } from '../suppliers/changeSupplier';
import { requests } from './tables';

export function toRequest(row: typeof requests.$inferSelect): BuyerRequest {
  const { seq, buyerId, createdAt, ...request } = row;
  return { ...request, createdAt: createdAt.toISOString() };
}

/** Stores a request and notifies the supplier, in one commit. */
export const placeRequest = (db: Database, buyerId: string, wanted: NewRequest) =>
  changeListing(
    db,
    wanted.listingId,
    async (change, { status, supplierId, commonName: plantName }) => {
      if (status !== 'approved') throw notFound();
      const row = {
        ...wanted,
        id: randomUUID(),
        supplierId,
        seq: change.nextSeq(),
        buyerId,
        plantName,
        status: 'open' as const,
        createdAt: new Date(change.now),
      };
      await change.tx.insert(requests).values(row);

      const { listingId, projectName, quantity } = wanted;
      await addNotification(change, {
        type: 'request_new',
        refId: row.id,
        facts: { listingId, plantName, projectName, quantity },
      });
      return toRequest(row);
    },
  );

export async function setRequestStatus(
  db: Database,
  buyerId: string,
  id: string,
  status: BuyerRequest['status'],
) {
  const own = and(eq(requests.id, id), eq(requests.buyerId, buyerId));
  const [row] = await db.select().from(requests).where(own);
  if (!row) throw notFound();

  return changeSupplier(db, row.supplierId, async ({ tx, nextSeq }) => {
    const listingIsGone = (await tx.$count(listings, eq(listings.id, row.listingId))) === 0;
    if (listingIsGone && status !== 'closed') {
      throw new HttpError(
        'wrong_status',
        'The listing was deleted, so this request can only be closed.',
      );
    }
    await tx.update(requests).set({ status, seq: nextSeq() }).where(own);
    return toRequest({ ...row, status });
  });
}

/** Closes the open requests of deleted listings. Those already settled keep their outcome. */
export const closeRequests = (change: SupplierChange, listingIds: string[]) =>
  changeRows(change, requests, {
    set: sql`status = 'closed'`,
    where: and(isAnyOf(requests.listingId, listingIds), eq(requests.status, 'open')),
  });

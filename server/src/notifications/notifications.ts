import { wordNotification, type Notification } from '@stockbed/domain';
import type { SupplierChange } from '../sync/changeSupplier';
import { notifications } from './tables';

export function toNotification(row: typeof notifications.$inferSelect): Notification {
  const { id, supplierId, type, refId, facts, read } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, supplierId, type, refId, ...wordNotification(row, 'en'), facts, read, createdAt };
}

/** Commits together with the review or request that it tells of. */
export async function addNotification(
  { tx, supplier, now, nextSeq }: SupplierChange,
  news: Pick<Notification, 'type' | 'refId' | 'facts'>,
): Promise<void> {
  await tx
    .insert(notifications)
    .values({ ...news, supplierId: supplier.id, seq: nextSeq(), createdAt: new Date(now) });
}

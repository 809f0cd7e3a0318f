import { and, eq, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';
import { ago, NOW } from '../database/clock';
import { listings } from '../listings/tables';
import { approvals } from '../review/tables';
import { changeSupplier, type SupplierChange } from '../suppliers/changeSupplier';
import { removePhotoFiles } from './photoFiles';
import type { PhotoStore } from './photos';
import { media } from './tables';

/** A phone that is offline may hold an op that names a photo which no listing here has. */
const KEEP_UNUSED_FOR = '180 days';

/** A listing's last approval counts too: the review desk shows it beside the change. */
const isUsedBy = (supplierId: string) => sql`(${media.key} in (
  select jsonb_array_elements(kept.record::jsonb -> 'photos') ->> 'key'
  from ${listings}
  left join ${approvals} on ${approvals.listingId} = ${listings.id}
  cross join unnest(array[${listings.record}, ${approvals.record}]) as kept (record)
  where ${listings.supplierId} = ${supplierId}))`;

/** Runs under the supplier's lock, so that no op attaches a photo as it goes. */
async function sweep({ tx, supplier }: SupplierChange) {
  const isOwned = eq(media.supplierId, supplier.id);
  const isUsed = isUsedBy(supplier.id);
  await tx
    .update(media)
    .set({ unusedSince: null })
    .where(and(isOwned, isNotNull(media.unusedSince), isUsed));
  await tx
    .update(media)
    .set({ unusedSince: NOW })
    .where(and(isOwned, isNull(media.unusedSince), not(isUsed)));
  return tx
    .delete(media)
    .where(and(isOwned, lt(media.unusedSince, ago(KEEP_UNUSED_FOR))))
    .returning();
}

export async function removeUnusedPhotos(
  { db, mediaDir }: PhotoStore,
  stopping?: AbortSignal,
): Promise<void> {
  const owners = await db.selectDistinct({ supplierId: media.supplierId }).from(media);
  for (const { supplierId } of owners) {
    stopping?.throwIfAborted();
    for (const photo of await changeSupplier(db, supplierId, sweep)) {
      await removePhotoFiles(mediaDir, photo);
    }
  }
}

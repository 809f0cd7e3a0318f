import { z } from 'zod';
import { listingEditSchema } from '../listings/edit';
import { BLANK_LISTING, photoListOf } from '../listings/listing';
import { siteEditSchema } from '../sites/edit';
import { sentAddressSchema } from '../sites/site';
import { nullAs } from '../values';
import type { OutboxOp } from './protocol';

const photoKeysSchema = photoListOf(z.object({ key: z.string().regex(/^[\w.-]{1,100}$/) }));

const edit = listingEditSchema.shape;

/** A number is read by its digits, so 45.1 is "45.10" and a float's stray decimals are refused. */
const asDigits = (price: unknown) => (typeof price === 'number' ? String(price) : price);

/** An edit as it travels: photos are named by key alone. */
export const listingPayloadSchema = listingEditSchema.extend({
  photos: nullAs([], photoKeysSchema),
  unitPrice: z.preprocess(asDigits, edit.unitPrice).optional(),
  currency: nullAs(undefined, z.string().toUpperCase().optional()),
  lowStockThreshold: nullAs(BLANK_LISTING.lowStockThreshold, edit.lowStockThreshold),
  action: nullAs(undefined, edit.action),
  quantityMode: nullAs(undefined, edit.quantityMode),
  stockReason: nullAs(undefined, edit.stockReason),
});

export const sitePayloadSchema = siteEditSchema
  .extend({ ...sentAddressSchema.shape, isPrimary: nullAs(false, z.boolean()) })
  .partial();

/** The photos that a batch names, for filling its ledger. */
export function photoKeysOf(ops: OutboxOp[]): string[] {
  return ops.flatMap(({ payload }) => {
    if (!(payload instanceof Object && 'photos' in payload)) return [];
    return photoKeysSchema.safeParse(payload.photos).data?.map(({ key }) => key) ?? [];
  });
}

import {
  BLANK_LISTING,
  differIn,
  listingPayloadSchema,
  type Listing,
  type OpResult,
  type OutboxOp,
  type StockEvent,
} from '@stockbed/domain';
import { z } from 'zod';

const TRACKED_FIELDS = ['quantity', 'unitPrice', 'locationId'] as const;
const LONGEST_OFFLINE_MS = 365 * 24 * 60 * 60 * 1000;

const reasonSchema = z.object({ stockReason: listingPayloadSchema.shape.stockReason });

export interface ListingEvent {
  listingId: string;
  event: StockEvent;
}

/** The phone's time for a change, unless its clock is plainly wrong. */
function timeOf({ createdAt }: OutboxOp, now: string): string {
  const made = new Date(createdAt ?? now);
  const age = Date.parse(now) - made.getTime();
  return age > 0 && age < LONGEST_OFFLINE_MS ? made.toISOString() : now;
}

const changeOf = <Value>(from: Value, to: Value) => (from === to ? undefined : { from, to });

/** One event for each op of a batch that changed a listing's quantity, price or site. */
export function stockEventsOf(
  listingsBefore: Map<string, Listing>,
  ops: OutboxOp[],
  results: OpResult[],
  { accountName, now }: { accountName: string; now: string },
): ListingEvent[] {
  const latest = new Map(listingsBefore);
  return ops.flatMap((op, index) => {
    const after = results[index]?.record;
    if (!after || !('quantity' in after)) return [];
    const before = latest.get(after.id) ?? BLANK_LISTING;
    latest.set(after.id, after);
    if (!differIn(before, after, TRACKED_FIELDS)) return [];

    const event: StockEvent = {
      version: after.version,
      at: timeOf(op, now),
      accountName,
      reason: reasonSchema.parse(op.payload).stockReason ?? null,
      quantity: changeOf(before.quantity, after.quantity),
      unitPrice: changeOf(before.unitPrice, after.unitPrice),
      locationId: changeOf(before.locationId, after.locationId),
    };
    return { listingId: after.id, event };
  });
}

import { randomUUID } from 'node:crypto';
import {
  applyBatch,
  withPrimary,
  wordNotification,
  type BuyerRequest,
  type Ledger,
  type Notification,
  type OutboxOp,
  type Supplier,
} from '@stockbed/domain';

/** All of one supplier's data: a ledger that holds everything, and so needs no loading. */
export interface Nursery extends Ledger {
  requests: Map<string, BuyerRequest>;
  notifications: Map<string, Notification>;
  counter: number;
  /** Each record's change number. Records are replaced, never altered, so a changed one has none. */
  numbers: Map<object, number>;
}

export const emptyNursery = (supplier: Supplier): Nursery => ({
  supplier,
  sites: new Map(),
  listings: new Map(),
  tombstones: new Map(),
  photos: new Map(),
  outcomes: new Map(),
  otherListingsAt: new Map(),
  foreignIds: new Set(),
  requests: new Map(),
  notifications: new Map(),
  counter: 0,
  numbers: new Map(),
});

export const holdsId = ({ listings, sites, tombstones }: Nursery, id: string) =>
  listings.has(id) || sites.has(id) || tombstones.has(id);

export function applyOps(
  nursery: Nursery,
  ops: OutboxOp[],
  moment: { now: string; epoch: string },
) {
  const results = applyBatch(nursery, ops, moment);
  for (const request of nursery.requests.values()) {
    if (request.status === 'open' && !nursery.listings.has(request.listingId)) {
      nursery.requests.set(request.id, { ...request, status: 'closed' });
    }
  }
  return results;
}

export function notify(
  nursery: Nursery,
  news: Pick<Notification, 'type' | 'refId' | 'facts' | 'createdAt'>,
) {
  const id = randomUUID();
  const wording = wordNotification(news, 'en');
  nursery.notifications.set(id, {
    ...news,
    ...wording,
    id,
    supplierId: nursery.supplier.id,
    read: false,
  });
}

/** Gives each record that has changed its number, and returns all of them. */
export function numberRecords(nursery: Nursery) {
  const { sites, listings, requests, notifications, tombstones, numbers } = nursery;
  const records = [sites, listings, requests, notifications, tombstones].flatMap<object>((kind) => [
    ...kind.values(),
  ]);
  for (const record of records) {
    if (!numbers.has(record)) numbers.set(record, ++nursery.counter);
  }
  return records;
}

/** Up to `limit` records that changed after `start`, and the change number where they end. */
export function changesAfter(nursery: Nursery, start: number, limit: number) {
  const { sites, listings, requests, notifications, tombstones, numbers, supplier } = nursery;
  const records = numberRecords(nursery);
  const numberOf = (record: object) => numbers.get(record) ?? 0;
  const unseen = records.map(numberOf).filter((number) => number > start);
  const end = unseen.length > limit ? unseen.sort((a, b) => a - b)[limit - 1] : nursery.counter;
  const onPage = <Record extends object>(kind: Map<string, Record>) =>
    [...kind.values()].filter((record) => numberOf(record) > start && numberOf(record) <= end);

  return {
    end,
    listings: onPage(listings),
    locations: onPage(sites).map((site) => withPrimary(site, supplier.primaryLocationId)),
    requests: onPage(requests),
    notifications: onPage(notifications),
    deleted: onPage(tombstones),
  };
}

import type { Entity, SyncPage } from '@stockbed/domain';
import { eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import { deletedSites, notifications, requests } from '../database/schema';
import { readState, writeState } from '../database/state';
import { upsertAll } from '../database/statements';
import { loadEntries } from '../outbox/entries';
import type { StockRecord } from '../outbox/types';
import { adoptRecord } from './adopt';
import {
  beginRecovery,
  compareWithRestored,
  offerLostRecord,
  uncomparedIds,
  type Restore,
} from './restore';

/** As many listings as a slow phone stores in a moment too short to notice. */
const LISTINGS_PER_PART = 128;

/**
 * Cuts a page into smaller ones that can be committed in turn. Only the last moves the cursor on,
 * so a phone that stops halfway pulls the page again.
 */
export function partsOf(page: SyncPage, formerCursor = ''): SyncPage[] {
  const unfinished = {
    cursor: formerCursor,
    hasMore: true,
    requests: [],
    notifications: [],
    deleted: [],
  };
  const parts: SyncPage[] = [];
  const left = [...page.listings];
  while (left.length > LISTINGS_PER_PART) {
    parts.push({ ...page, ...unfinished, listings: left.splice(0, LISTINGS_PER_PART) });
  }
  return [...parts, { ...page, listings: left }];
}

async function storeRecords(db: Db, page: SyncPage, restore: Restore) {
  const ids = [...page.locations, ...page.listings, ...page.deleted].map(({ id }) => id);
  const entries = await loadEntries(db, ids, page.supplier);
  const take = (entity: Entity, record: StockRecord) => {
    const entry = entries.get(entity, record.id);
    if (entry.formerEpoch) compareWithRestored(entry, record, restore);
    else adoptRecord(entry, record);
  };
  for (const site of page.locations) take('location', site);
  for (const listing of page.listings) take('listing', listing);
  for (const { entity, id } of page.deleted) {
    Object.assign(entries.get(entity, id), { deleted: true, formerEpoch: null });
  }
  await entries.save();

  const names = page.deleted.flatMap(({ id, name }) => (name ? { id, name } : []));
  await upsertAll(db, deletedSites, deletedSites.id, names);
}

async function storeFeeds(db: Db, page: SyncPage) {
  const requestRows = page.requests.map((request) => {
    const { id, listingId, quantity, neededBy } = request;
    return { id, listingId, quantity, neededBy, open: request.status === 'open', request };
  });
  await upsertAll(db, requests, requests.id, requestRows);

  const notificationRows = page.notifications.map((notification) => {
    const { id, createdAt, read } = notification;
    return { id, createdAt, readOnServer: read, notification };
  });
  await upsertAll(db, notifications, notifications.id, notificationRows);
}

async function finishRecovery(db: Db, page: SyncPage, restore: Restore) {
  const entries = await loadEntries(db, await uncomparedIds(db), page.supplier);
  for (const entry of entries.stored) if (entry.formerEpoch) offerLostRecord(entry, restore);
  await entries.save();
}

/** Stores a page together with its cursor. The caller makes it one transaction. */
export async function storePage(db: Db, page: SyncPage, now: string, newId: () => string) {
  const before = await readState(db);
  const { cursor, epoch, supplier, hasMore } = page;
  const restore = { at: page.epochStartedAt, newId };
  const formerEpoch = before.epoch !== epoch && before.epoch;
  if (formerEpoch) await beginRecovery(db, formerEpoch, before.supplier ?? supplier);
  const recovering = Boolean(formerEpoch || before.recovering);

  await storeRecords(db, page, restore);
  await storeFeeds(db, page);
  if (recovering && !hasMore) await finishRecovery(db, page, restore);

  const isBacklog = recovering || !before.lastSyncedAt;
  if (isBacklog) {
    await db
      .update(notifications)
      .set({ announced: true })
      .where(eq(notifications.announced, false));
  }
  await writeState(db, {
    cursor,
    epoch,
    supplier,
    recovering: recovering && hasMore,
    ...(!hasMore && { lastSyncedAt: now }),
  });
}

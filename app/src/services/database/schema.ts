import type { BuyerRequest, Entity, ListingStatus, Notification, Photo } from '@stockbed/domain';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { LocalOp, StockRecord, SyncState, VersionRun } from '../outbox/types';

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull();
const json = <Value>(name: string) => text(name, { mode: 'json' }).$type<Value>();

/** Listings and sites. Only `record` is the server's; what follows it is derived by `viewOf`. */
export const records = sqliteTable('records', {
  id: text('id').primaryKey(),
  entity: text('entity').$type<Entity>().notNull(),
  deleted: flag('deleted'),
  formerEpoch: text('former_epoch'),
  ownVersions: json<VersionRun>('own_versions'),
  record: json<StockRecord>('record'),
  /** The record with this phone's unsent edits, or null when it has none. */
  edited: json<StockRecord>('edited'),
  /** Null for a record that screens do not show. */
  syncState: text('sync_state').$type<SyncState>(),

  // What lists filter and sort by. All null, except for a listing that screens show.
  status: text('status').$type<ListingStatus>(),
  siteId: text('site_id'),
  quantity: integer('quantity'),
  lowStock: integer('low_stock', { mode: 'boolean' }),
  priceCents: integer('price_cents'),
  search: text('search'),
  nameSortKey: text('name_sort_key'),
  bedOrder: text('bed_order'),
  coverKey: text('cover_key'),
  createdAt: integer('created_at'),
  updatedAt: integer('updated_at'),
});

export const deletedSites = sqliteTable('deleted_sites', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
});

export const outbox = sqliteTable('outbox', {
  /** The order of sending. The clock has no say in it. */
  sequence: integer('sequence').primaryKey(),
  id: text('id').notNull().unique(),
  entityId: text('entity_id').notNull(),
  /** Waiting for the user's review, not for the server. */
  held: flag('held'),
  awaitedPhoto: text('awaited_photo'),
  deletesSite: flag('deletes_site'),
  attempts: integer('attempts').notNull().default(0),
  op: json<LocalOp>('op').notNull(),
});

/** What became of each photo taken here. `photo` is null while its last upload has failed. */
export const uploads = sqliteTable('uploads', {
  localKey: text('local_key').primaryKey(),
  photo: json<Photo>('photo'),
});

export const keptThumbnails = sqliteTable('kept_thumbnails', { key: text('key').primaryKey() });

export const requests = sqliteTable('requests', {
  id: text('id').primaryKey(),
  listingId: text('listing_id').notNull(),
  open: flag('open'),
  quantity: integer('quantity').notNull(),
  neededBy: text('needed_by').notNull(),
  request: json<BuyerRequest>('request').notNull(),
});

export const notifications = sqliteTable('notifications', {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
  readOnServer: flag('read_on_server'),
  readHere: flag('read_here').default(false),
  announced: flag('announced').default(false),
  notification: json<Notification>('notification').notNull(),
});

/** Single values that the services keep: the session and the sync position. */
export const state = sqliteTable('state', {
  key: text('key').primaryKey(),
  value: json<unknown>('value').notNull(),
});

/** What screens keep across a restart, such as a half-filled form. */
export const scratch = sqliteTable('scratch', {
  key: text('key').primaryKey(),
  value: json<unknown>('value').notNull(),
});

/**
 * Script N takes a database from `user_version` N to N + 1. Released scripts never change: add
 * one, and have it rewrite any stored JSON whose shape changes, waiting ops included.
 * Derived listing columns need no backfill here: `rebuildListingColumns` runs after the scripts.
 */
export const MIGRATIONS = [
  `
  create table records (
    id text primary key,
    entity text not null,
    deleted integer not null,
    former_epoch text,
    own_versions text,
    sync_state text,
    status text,
    site_id text,
    quantity integer,
    low_stock integer,
    price_cents integer,
    search text,
    bed_order text,
    cover_key text,
    created_at integer,
    updated_at integer,
    edited text,
    record text
  );
  -- Covers every filter and sort, so that no list or count reads the records' JSON.
  create index records_listed on records (
    created_at, status, site_id, low_stock, quantity, updated_at, price_cents, bed_order, search,
    cover_key, id
  ) where status is not null;
  create index records_sites on records (entity) where entity = 'location';
  create table deleted_sites (id text primary key, name text not null) without rowid;

  create table outbox (
    sequence integer primary key,
    id text not null unique,
    entity_id text not null,
    held integer not null,
    awaited_photo text,
    deletes_site integer not null,
    attempts integer not null default 0,
    op text not null
  );
  create index outbox_entity on outbox (entity_id);
  create index outbox_awaiting_photo on outbox (attempts) where awaited_photo is not null;

  create table uploads (local_key text primary key, photo text) without rowid;
  create table kept_thumbnails (key text primary key) without rowid;

  create table requests (
    id text primary key,
    listing_id text not null,
    open integer not null,
    quantity integer not null,
    needed_by text not null,
    request text not null
  );
  create index requests_open on requests (open, needed_by);

  create table notifications (
    id text primary key,
    created_at text not null,
    read_on_server integer not null,
    read_here integer not null default 0,
    announced integer not null default 0,
    notification text not null
  );
  create index notifications_newest on notifications (created_at);
  create index notifications_unread on notifications (read_on_server, read_here, announced);

  create table state (key text primary key, value text not null) without rowid;
  create table scratch (key text primary key, value text not null);
  `,
  `
  alter table records add column name_sort_key text;
  drop index records_listed;
  create index records_listed on records (
    created_at, status, site_id, low_stock, quantity, updated_at, price_cents, bed_order, search,
    name_sort_key, cover_key, id
  ) where status is not null;
  `,
];

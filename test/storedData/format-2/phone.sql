CREATE TABLE records (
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
  , name_sort_key text);
CREATE INDEX records_sites on records (entity) where entity = 'location';
CREATE TABLE deleted_sites (id text primary key, name text not null) without rowid;
CREATE TABLE outbox (
    sequence integer primary key,
    id text not null unique,
    entity_id text not null,
    held integer not null,
    awaited_photo text,
    deletes_site integer not null,
    attempts integer not null default 0,
    op text not null
  );
CREATE INDEX outbox_entity on outbox (entity_id);
CREATE INDEX outbox_awaiting_photo on outbox (attempts) where awaited_photo is not null;
CREATE TABLE uploads (local_key text primary key, photo text) without rowid;
CREATE TABLE kept_thumbnails (key text primary key) without rowid;
CREATE TABLE requests (
    id text primary key,
    listing_id text not null,
    open integer not null,
    quantity integer not null,
    needed_by text not null,
    request text not null
  );
CREATE INDEX requests_open on requests (open, needed_by);
CREATE TABLE notifications (
    id text primary key,
    created_at text not null,
    read_on_server integer not null,
    read_here integer not null default 0,
    announced integer not null default 0,
    notification text not null
  );
CREATE INDEX notifications_newest on notifications (created_at);
CREATE INDEX notifications_unread on notifications (read_on_server, read_here, announced);
CREATE TABLE state (key text primary key, value text not null) without rowid;
CREATE TABLE scratch (key text primary key, value text not null);
CREATE INDEX records_listed on records (
    created_at, status, site_id, low_stock, quantity, updated_at, price_cents, bed_order, search,
    name_sort_key, cover_key, id
  ) where status is not null;
insert into records values ('e2a1a05f-5c83-493f-873b-f0d3510caeb6', 'location', 0, NULL, NULL, 'synced', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"name":"North Field","addressLine1":"1200 Orchard Road","addressLine2":null,"city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"id":"e2a1a05f-5c83-493f-873b-f0d3510caeb6","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","isPrimary":true,"version":1,"createdAt":"2027-01-09T10:34:27.435Z","updatedAt":"2027-01-09T10:34:27.435Z"}', NULL);
insert into records values ('483b0366-1f69-4e45-98ce-3796f6a0ac45', 'listing', 0, NULL, NULL, 'pending', 'pending', 'e2a1a05f-5c83-493f-873b-f0d3510caeb6', 15, 0, 4750, 'japanese maple acer palmatum bloodgood 45l 00417 b2', 'b00000002', 'cd1ce498c1478095bb5b0e2f8ecc2ad5', 1799490867561, 1799490868253, '{"id":"483b0366-1f69-4e45-98ce-3796f6a0ac45","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"47.50","quantity":15,"reserved":null,"lowStockThreshold":5,"locationId":"e2a1a05f-5c83-493f-873b-f0d3510caeb6","photos":[{"key":"cd1ce498c1478095bb5b0e2f8ecc2ad5","url":"http://127.0.0.1:38715/media/cd1ce498c1478095bb5b0e2f8ecc2ad5","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"pending","rejectionReason":null,"reviewedAt":"2027-01-09T10:34:27.595Z","statusHistory":[{"status":"draft","at":"2027-01-09T10:34:27.561Z"},{"status":"pending","at":"2027-01-09T10:34:27.561Z"},{"status":"approved","at":"2027-01-09T10:34:27.595Z"},{"status":"pending","at":"2027-01-09T10:34:28.253Z"}],"version":4,"contentVersion":4,"createdAt":"2027-01-09T10:34:27.561Z","updatedAt":"2027-01-09T10:34:28.253Z"}', '{"id":"483b0366-1f69-4e45-98ce-3796f6a0ac45","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":15,"reserved":null,"lowStockThreshold":5,"locationId":"e2a1a05f-5c83-493f-873b-f0d3510caeb6","photos":[{"key":"cd1ce498c1478095bb5b0e2f8ecc2ad5","url":"http://127.0.0.1:38715/media/cd1ce498c1478095bb5b0e2f8ecc2ad5","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T10:34:27.595Z","statusHistory":[{"status":"draft","at":"2027-01-09T10:34:27.561Z"},{"status":"pending","at":"2027-01-09T10:34:27.561Z"},{"status":"approved","at":"2027-01-09T10:34:27.595Z"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T10:34:27.561Z","updatedAt":"2027-01-09T10:34:28.193Z"}', 'japanese mapleacer palmatum bloodgood0000018000000000045000l');
insert into records values ('815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce', 'listing', 0, NULL, NULL, 'conflict', 'rejected', 'e2a1a05f-5c83-493f-873b-f0d3510caeb6', 30, 0, 4500, 'tejo comun acer palmatum bloodgood 45l', NULL, '2f4659edc97607c2ab620d7b579d02a8', 1799490867701, 1799490868098, NULL, '{"id":"815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce","commonName":"Tejo común","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":30,"reserved":null,"lowStockThreshold":5,"locationId":"e2a1a05f-5c83-493f-873b-f0d3510caeb6","photos":[{"key":"2f4659edc97607c2ab620d7b579d02a8","url":"http://127.0.0.1:38715/media/2f4659edc97607c2ab620d7b579d02a8","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"rejected","rejectionReason":"Photo unclear","reviewedAt":"2027-01-09T10:34:27.731Z","statusHistory":[{"status":"draft","at":"2027-01-09T10:34:27.701Z"},{"status":"pending","at":"2027-01-09T10:34:27.701Z"},{"status":"rejected","at":"2027-01-09T10:34:27.731Z","reason":"Photo unclear"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T10:34:27.701Z","updatedAt":"2027-01-09T10:34:28.098Z"}', 'tejo comunacer palmatum bloodgood0000018000000000045000l');
insert into records values ('846ecba8-535b-4e6f-b2b6-73d797b04443', 'listing', 0, NULL, NULL, 'synced', 'withdrawn', 'b6c684d0-6771-44ed-b7c5-f7f51746ea93', 20, 0, 4500, 'box acer palmatum bloodgood 45l', NULL, '026d1d15930ecb6870b7fa355b56619a', 1799490867818, 1799490867868, NULL, '{"id":"846ecba8-535b-4e6f-b2b6-73d797b04443","commonName":"Box","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"b6c684d0-6771-44ed-b7c5-f7f51746ea93","photos":[{"key":"026d1d15930ecb6870b7fa355b56619a","url":"http://127.0.0.1:38715/media/026d1d15930ecb6870b7fa355b56619a","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"withdrawn","rejectionReason":null,"reviewedAt":"2027-01-09T10:34:27.847Z","statusHistory":[{"status":"draft","at":"2027-01-09T10:34:27.818Z"},{"status":"pending","at":"2027-01-09T10:34:27.818Z"},{"status":"approved","at":"2027-01-09T10:34:27.847Z"},{"status":"withdrawn","at":"2027-01-09T10:34:27.868Z"}],"version":3,"contentVersion":3,"createdAt":"2027-01-09T10:34:27.818Z","updatedAt":"2027-01-09T10:34:27.868Z"}', 'boxacer palmatum bloodgood0000018000000000045000l');
insert into records values ('b6c684d0-6771-44ed-b7c5-f7f51746ea93', 'location', 1, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
insert into records values ('605cda2c-51d7-49c6-97bf-d79a9f43319e', 'location', 0, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id":"605cda2c-51d7-49c6-97bf-d79a9f43319e","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","name":"South","addressLine1":"1200 Orchard Road","addressLine2":null,"city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"isPrimary":false,"version":1,"createdAt":"2027-01-09T10:34:28.257Z","updatedAt":"2027-01-09T10:34:28.257Z"}', NULL, NULL);
insert into records values ('ebf639f5-bc38-440e-bb12-c0055335eb65', 'listing', 0, NULL, NULL, 'pending', 'pending', '605cda2c-51d7-49c6-97bf-d79a9f43319e', 20, 0, 4500, 'ash acer palmatum bloodgood 45l', NULL, NULL, 1799490868264, 1799490868264, '{"id":"ebf639f5-bc38-440e-bb12-c0055335eb65","commonName":"Ash","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"605cda2c-51d7-49c6-97bf-d79a9f43319e","photos":[{"key":"local:4d78d5a0-20e7-4679-9268-f9f1f38545cc.jpg","url":"","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"pending","rejectionReason":null,"reviewedAt":null,"statusHistory":[{"status":"draft","at":"2027-01-09T10:34:28.264Z"},{"status":"pending","at":"2027-01-09T10:34:28.264Z"}],"version":1,"contentVersion":1,"createdAt":"2027-01-09T10:34:28.264Z","updatedAt":"2027-01-09T10:34:28.264Z"}', NULL, 'ashacer palmatum bloodgood0000018000000000045000l');
insert into deleted_sites values ('b6c684d0-6771-44ed-b7c5-f7f51746ea93', 'Old Yard');
insert into outbox values (1, 'db54db01-32b8-4647-be78-7bbe47a9f4a7', '815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce', 1, NULL, 0, 0, '{"id":"db54db01-32b8-4647-be78-7bbe47a9f4a7","entity":"listing","entityId":"815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce","op":"update","edit":{"quantity":18,"quantityMode":"adjust"},"seen":{"quantity":20},"baseVersion":2,"epoch":"b70af861-6703-4719-9203-2779c7ccaa57","createdAt":"2027-01-09T10:34:28.120Z","hold":{"cause":"conflict"}}');
insert into outbox values (2, '4204e76c-867a-4716-adca-1cd3dcf31ace', '483b0366-1f69-4e45-98ce-3796f6a0ac45', 0, NULL, 0, 1, '{"id":"4204e76c-867a-4716-adca-1cd3dcf31ace","entity":"listing","entityId":"483b0366-1f69-4e45-98ce-3796f6a0ac45","op":"update","edit":{"quantity":15,"stockReason":"sold","quantityMode":"adjust"},"seen":{"quantity":20},"baseVersion":2,"epoch":"b70af861-6703-4719-9203-2779c7ccaa57","createdAt":"2027-01-09T10:34:28.180Z"}');
insert into outbox values (3, 'ea915ee6-78cb-4e20-88b0-db6ada095fc1', '483b0366-1f69-4e45-98ce-3796f6a0ac45', 0, NULL, 0, 0, '{"id":"ea915ee6-78cb-4e20-88b0-db6ada095fc1","entity":"listing","entityId":"483b0366-1f69-4e45-98ce-3796f6a0ac45","op":"update","edit":{"unitPrice":"47.50"},"seen":{"unitPrice":"45.00"},"baseVersion":3,"after":"4204e76c-867a-4716-adca-1cd3dcf31ace","epoch":"b70af861-6703-4719-9203-2779c7ccaa57","createdAt":"2027-01-09T10:34:28.253Z"}');
insert into outbox values (4, 'ae0ea393-e9a2-4d61-a0b0-59462b48c783', '605cda2c-51d7-49c6-97bf-d79a9f43319e', 0, NULL, 0, 0, '{"id":"ae0ea393-e9a2-4d61-a0b0-59462b48c783","entity":"location","entityId":"605cda2c-51d7-49c6-97bf-d79a9f43319e","op":"create","edit":{"name":"South","addressLine1":"1200 Orchard Road","city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"isPrimary":true},"seen":{},"baseVersion":0,"epoch":"b70af861-6703-4719-9203-2779c7ccaa57","createdAt":"2027-01-09T10:34:28.257Z"}');
insert into outbox values (5, '26ea447c-aa2f-473c-b906-f95d85df2794', 'ebf639f5-bc38-440e-bb12-c0055335eb65', 0, 'local:4d78d5a0-20e7-4679-9268-f9f1f38545cc.jpg', 0, 0, '{"id":"26ea447c-aa2f-473c-b906-f95d85df2794","entity":"listing","entityId":"ebf639f5-bc38-440e-bb12-c0055335eb65","op":"create","edit":{"commonName":"Ash","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"containerSize":"45L","unitPrice":"45.00","quantity":20,"locationId":"605cda2c-51d7-49c6-97bf-d79a9f43319e","photos":[{"key":"local:4d78d5a0-20e7-4679-9268-f9f1f38545cc.jpg","url":"","width":64,"height":48}],"action":"submit","quantityMode":"set"},"seen":{"commonName":"","botanicalName":null,"category":null,"heightCm":null,"spreadCm":null,"containerSize":null,"unitPrice":null,"quantity":null,"locationId":null,"photos":[]},"baseVersion":0,"epoch":"b70af861-6703-4719-9203-2779c7ccaa57","createdAt":"2027-01-09T10:34:28.264Z"}');
insert into kept_thumbnails values ('026d1d15930ecb6870b7fa355b56619a');
insert into kept_thumbnails values ('2f4659edc97607c2ab620d7b579d02a8');
insert into kept_thumbnails values ('cd1ce498c1478095bb5b0e2f8ecc2ad5');
insert into requests values ('f1b2f817-6364-4b06-aa33-ee3f2f34b0f8', '483b0366-1f69-4e45-98ce-3796f6a0ac45', 1, 12, '2031-04-01', '{"listingId":"483b0366-1f69-4e45-98ce-3796f6a0ac45","projectName":"Riverside Park","quantity":12,"neededBy":"2031-04-01","id":"f1b2f817-6364-4b06-aa33-ee3f2f34b0f8","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","plantName":"Japanese Maple","status":"open","createdAt":"2027-01-09T10:34:27.634Z"}');
insert into notifications values ('bcf6daa7-bcad-47c6-be1a-56920a4284ff', '2027-01-09T10:34:27.595Z', 0, 1, 1, '{"id":"bcf6daa7-bcad-47c6-be1a-56920a4284ff","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","type":"listing_approved","refId":"483b0366-1f69-4e45-98ce-3796f6a0ac45","title":"Listing approved","body":"Japanese Maple is now on the marketplace.","facts":{"listingId":"483b0366-1f69-4e45-98ce-3796f6a0ac45","plantName":"Japanese Maple"},"read":false,"createdAt":"2027-01-09T10:34:27.595Z"}');
insert into notifications values ('9b3531e4-72f7-4b72-8f94-0b2e938d87a8', '2027-01-09T10:34:27.634Z', 0, 1, 1, '{"id":"9b3531e4-72f7-4b72-8f94-0b2e938d87a8","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","type":"request_new","refId":"f1b2f817-6364-4b06-aa33-ee3f2f34b0f8","title":"New request","body":"12 × Japanese Maple for Riverside Park","facts":{"listingId":"483b0366-1f69-4e45-98ce-3796f6a0ac45","plantName":"Japanese Maple","projectName":"Riverside Park","quantity":12},"read":false,"createdAt":"2027-01-09T10:34:27.634Z"}');
insert into notifications values ('ff8d800f-3975-46aa-9b2f-fe848c5ddd45', '2027-01-09T10:34:27.731Z', 0, 1, 1, '{"id":"ff8d800f-3975-46aa-9b2f-fe848c5ddd45","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","type":"listing_rejected","refId":"815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce","title":"Listing rejected","body":"Tejo común: Photo unclear","facts":{"listingId":"815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce","plantName":"Tejo común","reason":"Photo unclear"},"read":false,"createdAt":"2027-01-09T10:34:27.731Z"}');
insert into notifications values ('10c38ed8-a305-4cc4-8289-d2ae64b2fbdc', '2027-01-09T10:34:27.847Z', 0, 1, 1, '{"id":"10c38ed8-a305-4cc4-8289-d2ae64b2fbdc","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","type":"listing_approved","refId":"846ecba8-535b-4e6f-b2b6-73d797b04443","title":"Listing approved","body":"Box is now on the marketplace.","facts":{"listingId":"846ecba8-535b-4e6f-b2b6-73d797b04443","plantName":"Box"},"read":false,"createdAt":"2027-01-09T10:34:27.847Z"}');
insert into state values ('cursor', '"b70af861-6703-4719-9203-2779c7ccaa57.17.17"');
insert into state values ('epoch', '"b70af861-6703-4719-9203-2779c7ccaa57"');
insert into state values ('lastSyncedAt', '"2027-01-09T10:34:28.250Z"');
insert into state values ('profile', '{"account":{"id":"a218ad9f-97bd-4831-8193-8d1863ac6a8a","name":"Ana Reyes","email":"supplier-2c23effe-ce17-42d7-8e59-b1056dfb644f@example.test","role":"supplier","language":"en","emailDigest":true},"organization":{"id":"e07df85f-c306-4a27-b07c-0147efb535fc","name":"Alder Creek Nursery"}}');
insert into state values ('recovering', 'false');
insert into state values ('signedIn', 'true');
insert into state values ('supplier', '{"id":"7c4277cf-40a6-4da3-ae36-67c093ec437f","orgId":"e07df85f-c306-4a27-b07c-0147efb535fc","name":"Alder Creek Nursery","email":"office-d7e05be9-8c37-4e9b-9169-043c874984a9@example.test","role":"supplier","currency":"USD","primaryLocationId":"e2a1a05f-5c83-493f-873b-f0d3510caeb6","createdAt":"2027-01-09T10:34:27.137Z"}');
pragma user_version = 2;

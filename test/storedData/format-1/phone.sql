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
  );
CREATE INDEX records_listed on records (
    created_at, status, site_id, low_stock, quantity, updated_at, price_cents, bed_order, search,
    cover_key, id
  ) where status is not null;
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
insert into records values ('1b261e89-68af-4053-b24b-dbee275024e0', 'location', 0, NULL, NULL, 'synced', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"name":"North Field","addressLine1":"1200 Orchard Road","addressLine2":null,"city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"id":"1b261e89-68af-4053-b24b-dbee275024e0","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","isPrimary":true,"version":1,"createdAt":"2027-01-09T07:34:04.270Z","updatedAt":"2027-01-09T07:34:04.270Z"}');
insert into records values ('a8790eff-bc43-475a-906f-1b9023935b99', 'listing', 0, NULL, NULL, 'pending', 'pending', '1b261e89-68af-4053-b24b-dbee275024e0', 15, 0, 4750, 'japanese maple acer palmatum bloodgood 45l 00417 b2', 'b00000002', 'd120d1d2fe91e0bd5437ee06f5aa335e', 1799480044494, 1799480045059, '{"id":"a8790eff-bc43-475a-906f-1b9023935b99","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"47.50","quantity":15,"reserved":null,"lowStockThreshold":5,"locationId":"1b261e89-68af-4053-b24b-dbee275024e0","photos":[{"key":"d120d1d2fe91e0bd5437ee06f5aa335e","url":"http://127.0.0.1:33563/media/d120d1d2fe91e0bd5437ee06f5aa335e","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"pending","rejectionReason":null,"reviewedAt":"2027-01-09T07:34:04.519Z","statusHistory":[{"status":"draft","at":"2027-01-09T07:34:04.494Z"},{"status":"pending","at":"2027-01-09T07:34:04.494Z"},{"status":"approved","at":"2027-01-09T07:34:04.519Z"},{"status":"pending","at":"2027-01-09T07:34:05.059Z"}],"version":4,"contentVersion":4,"createdAt":"2027-01-09T07:34:04.494Z","updatedAt":"2027-01-09T07:34:05.059Z"}', '{"id":"a8790eff-bc43-475a-906f-1b9023935b99","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":15,"reserved":null,"lowStockThreshold":5,"locationId":"1b261e89-68af-4053-b24b-dbee275024e0","photos":[{"key":"d120d1d2fe91e0bd5437ee06f5aa335e","url":"http://127.0.0.1:33563/media/d120d1d2fe91e0bd5437ee06f5aa335e","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T07:34:04.519Z","statusHistory":[{"status":"draft","at":"2027-01-09T07:34:04.494Z"},{"status":"pending","at":"2027-01-09T07:34:04.494Z"},{"status":"approved","at":"2027-01-09T07:34:04.519Z"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T07:34:04.494Z","updatedAt":"2027-01-09T07:34:04.986Z"}');
insert into records values ('10ef41fe-f510-4fb3-ad3d-e2074dd5f1da', 'listing', 0, NULL, NULL, 'conflict', 'rejected', '1b261e89-68af-4053-b24b-dbee275024e0', 30, 0, 4500, 'tejo comun acer palmatum bloodgood 45l', NULL, 'caa9b44239a3e4c2b39a2560bc6006bc', 1799480044592, 1799480044878, NULL, '{"id":"10ef41fe-f510-4fb3-ad3d-e2074dd5f1da","commonName":"Tejo común","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":30,"reserved":null,"lowStockThreshold":5,"locationId":"1b261e89-68af-4053-b24b-dbee275024e0","photos":[{"key":"caa9b44239a3e4c2b39a2560bc6006bc","url":"http://127.0.0.1:33563/media/caa9b44239a3e4c2b39a2560bc6006bc","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"rejected","rejectionReason":"Photo unclear","reviewedAt":"2027-01-09T07:34:04.610Z","statusHistory":[{"status":"draft","at":"2027-01-09T07:34:04.592Z"},{"status":"pending","at":"2027-01-09T07:34:04.592Z"},{"status":"rejected","at":"2027-01-09T07:34:04.610Z","reason":"Photo unclear"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T07:34:04.592Z","updatedAt":"2027-01-09T07:34:04.878Z"}');
insert into records values ('cc0b1272-41c0-4fbf-b4b6-a9570a63127a', 'listing', 0, NULL, NULL, 'synced', 'withdrawn', 'bdea361b-92b7-4e5b-86b5-95342787b483', 20, 0, 4500, 'box acer palmatum bloodgood 45l', NULL, '26b042c0b4ff84f5a496630a768a1b97', 1799480044678, 1799480044712, NULL, '{"id":"cc0b1272-41c0-4fbf-b4b6-a9570a63127a","commonName":"Box","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"bdea361b-92b7-4e5b-86b5-95342787b483","photos":[{"key":"26b042c0b4ff84f5a496630a768a1b97","url":"http://127.0.0.1:33563/media/26b042c0b4ff84f5a496630a768a1b97","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"withdrawn","rejectionReason":null,"reviewedAt":"2027-01-09T07:34:04.698Z","statusHistory":[{"status":"draft","at":"2027-01-09T07:34:04.678Z"},{"status":"pending","at":"2027-01-09T07:34:04.678Z"},{"status":"approved","at":"2027-01-09T07:34:04.698Z"},{"status":"withdrawn","at":"2027-01-09T07:34:04.712Z"}],"version":3,"contentVersion":3,"createdAt":"2027-01-09T07:34:04.678Z","updatedAt":"2027-01-09T07:34:04.712Z"}');
insert into records values ('bdea361b-92b7-4e5b-86b5-95342787b483', 'location', 1, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
insert into records values ('e28867c4-ad6b-487b-adbf-e616976eeb51', 'location', 0, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id":"e28867c4-ad6b-487b-adbf-e616976eeb51","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","name":"South","addressLine1":"1200 Orchard Road","addressLine2":null,"city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"isPrimary":false,"version":1,"createdAt":"2027-01-09T07:34:05.075Z","updatedAt":"2027-01-09T07:34:05.075Z"}', NULL);
insert into records values ('1ffaf4fa-b010-4726-a197-92610c79c2e5', 'listing', 0, NULL, NULL, 'pending', 'pending', 'e28867c4-ad6b-487b-adbf-e616976eeb51', 20, 0, 4500, 'ash acer palmatum bloodgood 45l', NULL, NULL, 1799480045084, 1799480045084, '{"id":"1ffaf4fa-b010-4726-a197-92610c79c2e5","commonName":"Ash","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"e28867c4-ad6b-487b-adbf-e616976eeb51","photos":[{"key":"local:c7e45323-a2d2-4b3b-9437-c17282a89f95.jpg","url":"","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"pending","rejectionReason":null,"reviewedAt":null,"statusHistory":[{"status":"draft","at":"2027-01-09T07:34:05.084Z"},{"status":"pending","at":"2027-01-09T07:34:05.084Z"}],"version":1,"contentVersion":1,"createdAt":"2027-01-09T07:34:05.084Z","updatedAt":"2027-01-09T07:34:05.084Z"}', NULL);
insert into deleted_sites values ('bdea361b-92b7-4e5b-86b5-95342787b483', 'Old Yard');
insert into outbox values (1, 'e72bf7d3-8fdb-4891-89e6-9968608c7abe', '10ef41fe-f510-4fb3-ad3d-e2074dd5f1da', 1, NULL, 0, 0, '{"id":"e72bf7d3-8fdb-4891-89e6-9968608c7abe","entity":"listing","entityId":"10ef41fe-f510-4fb3-ad3d-e2074dd5f1da","op":"update","edit":{"quantity":18,"quantityMode":"adjust"},"seen":{"quantity":20},"baseVersion":2,"epoch":"8e5e31f1-f36f-47a2-84fa-b3aff7f1c60b","createdAt":"2027-01-09T07:34:04.909Z","hold":{"cause":"conflict"}}');
insert into outbox values (2, 'e87e827e-5605-4acb-be40-f96a9a6f4854', 'a8790eff-bc43-475a-906f-1b9023935b99', 0, NULL, 0, 1, '{"id":"e87e827e-5605-4acb-be40-f96a9a6f4854","entity":"listing","entityId":"a8790eff-bc43-475a-906f-1b9023935b99","op":"update","edit":{"quantity":15,"stockReason":"sold","quantityMode":"adjust"},"seen":{"quantity":20},"baseVersion":2,"epoch":"8e5e31f1-f36f-47a2-84fa-b3aff7f1c60b","createdAt":"2027-01-09T07:34:04.967Z"}');
insert into outbox values (3, '3c166ce2-3552-4d1f-aae2-2106db714c74', 'a8790eff-bc43-475a-906f-1b9023935b99', 0, NULL, 0, 0, '{"id":"3c166ce2-3552-4d1f-aae2-2106db714c74","entity":"listing","entityId":"a8790eff-bc43-475a-906f-1b9023935b99","op":"update","edit":{"unitPrice":"47.50"},"seen":{"unitPrice":"45.00"},"baseVersion":3,"after":"e87e827e-5605-4acb-be40-f96a9a6f4854","epoch":"8e5e31f1-f36f-47a2-84fa-b3aff7f1c60b","createdAt":"2027-01-09T07:34:05.059Z"}');
insert into outbox values (4, '8d386e6d-1aa0-43b8-b16a-880d3098897f', 'e28867c4-ad6b-487b-adbf-e616976eeb51', 0, NULL, 0, 0, '{"id":"8d386e6d-1aa0-43b8-b16a-880d3098897f","entity":"location","entityId":"e28867c4-ad6b-487b-adbf-e616976eeb51","op":"create","edit":{"name":"South","addressLine1":"1200 Orchard Road","city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"isPrimary":true},"seen":{},"baseVersion":0,"epoch":"8e5e31f1-f36f-47a2-84fa-b3aff7f1c60b","createdAt":"2027-01-09T07:34:05.075Z"}');
insert into outbox values (5, '3d78fce9-732c-43eb-b53e-e5eb8186f360', '1ffaf4fa-b010-4726-a197-92610c79c2e5', 0, 'local:c7e45323-a2d2-4b3b-9437-c17282a89f95.jpg', 0, 0, '{"id":"3d78fce9-732c-43eb-b53e-e5eb8186f360","entity":"listing","entityId":"1ffaf4fa-b010-4726-a197-92610c79c2e5","op":"create","edit":{"commonName":"Ash","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"containerSize":"45L","unitPrice":"45.00","quantity":20,"locationId":"e28867c4-ad6b-487b-adbf-e616976eeb51","photos":[{"key":"local:c7e45323-a2d2-4b3b-9437-c17282a89f95.jpg","url":"","width":64,"height":48}],"action":"submit","quantityMode":"set"},"seen":{"commonName":"","botanicalName":null,"category":null,"heightCm":null,"spreadCm":null,"containerSize":null,"unitPrice":null,"quantity":null,"locationId":null,"photos":[]},"baseVersion":0,"epoch":"8e5e31f1-f36f-47a2-84fa-b3aff7f1c60b","createdAt":"2027-01-09T07:34:05.084Z"}');
insert into kept_thumbnails values ('26b042c0b4ff84f5a496630a768a1b97');
insert into kept_thumbnails values ('caa9b44239a3e4c2b39a2560bc6006bc');
insert into kept_thumbnails values ('d120d1d2fe91e0bd5437ee06f5aa335e');
insert into requests values ('4a3c9798-138f-4a2a-a06e-1331846f42a9', 'a8790eff-bc43-475a-906f-1b9023935b99', 1, 12, '2031-04-01', '{"listingId":"a8790eff-bc43-475a-906f-1b9023935b99","projectName":"Riverside Park","quantity":12,"neededBy":"2031-04-01","id":"4a3c9798-138f-4a2a-a06e-1331846f42a9","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","plantName":"Japanese Maple","status":"open","createdAt":"2027-01-09T07:34:04.544Z"}');
insert into notifications values ('bee49d4b-080a-4978-9f81-d4d5b84235b3', '2027-01-09T07:34:04.519Z', 0, 1, 1, '{"id":"bee49d4b-080a-4978-9f81-d4d5b84235b3","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","type":"listing_approved","refId":"a8790eff-bc43-475a-906f-1b9023935b99","title":"Listing approved","body":"Japanese Maple is now on the marketplace.","facts":{"listingId":"a8790eff-bc43-475a-906f-1b9023935b99","plantName":"Japanese Maple"},"read":false,"createdAt":"2027-01-09T07:34:04.519Z"}');
insert into notifications values ('5ac59143-0800-4a41-a8b6-f7fdfd5ccbd9', '2027-01-09T07:34:04.544Z', 0, 1, 1, '{"id":"5ac59143-0800-4a41-a8b6-f7fdfd5ccbd9","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","type":"request_new","refId":"4a3c9798-138f-4a2a-a06e-1331846f42a9","title":"New request","body":"12 × Japanese Maple for Riverside Park","facts":{"listingId":"a8790eff-bc43-475a-906f-1b9023935b99","plantName":"Japanese Maple","projectName":"Riverside Park","quantity":12},"read":false,"createdAt":"2027-01-09T07:34:04.544Z"}');
insert into notifications values ('22d303f5-2224-497d-a6c1-6afe5bb703a3', '2027-01-09T07:34:04.610Z', 0, 1, 1, '{"id":"22d303f5-2224-497d-a6c1-6afe5bb703a3","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","type":"listing_rejected","refId":"10ef41fe-f510-4fb3-ad3d-e2074dd5f1da","title":"Listing rejected","body":"Tejo común: Photo unclear","facts":{"listingId":"10ef41fe-f510-4fb3-ad3d-e2074dd5f1da","plantName":"Tejo común","reason":"Photo unclear"},"read":false,"createdAt":"2027-01-09T07:34:04.610Z"}');
insert into notifications values ('d1138bc9-ae36-48cd-8519-265f51c2a8a7', '2027-01-09T07:34:04.698Z', 0, 1, 1, '{"id":"d1138bc9-ae36-48cd-8519-265f51c2a8a7","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","type":"listing_approved","refId":"cc0b1272-41c0-4fbf-b4b6-a9570a63127a","title":"Listing approved","body":"Box is now on the marketplace.","facts":{"listingId":"cc0b1272-41c0-4fbf-b4b6-a9570a63127a","plantName":"Box"},"read":false,"createdAt":"2027-01-09T07:34:04.698Z"}');
insert into state values ('cursor', '"8e5e31f1-f36f-47a2-84fa-b3aff7f1c60b.17.17"');
insert into state values ('epoch', '"8e5e31f1-f36f-47a2-84fa-b3aff7f1c60b"');
insert into state values ('lastSyncedAt', '"2027-01-09T07:34:05.050Z"');
insert into state values ('profile', '{"account":{"id":"c6fdaf8d-19e5-4906-8c5a-50f3af837334","name":"Ana Reyes","email":"supplier-356b516a-6769-4616-a993-bd128d482477@example.test","role":"supplier","language":"en","emailDigest":true},"organization":{"id":"21211a71-1c30-4c72-a88b-0f5622bf0365","name":"Alder Creek Nursery"}}');
insert into state values ('recovering', 'false');
insert into state values ('signedIn', 'true');
insert into state values ('supplier', '{"id":"8730b2b9-267d-4075-b51c-9633afeacbd2","orgId":"21211a71-1c30-4c72-a88b-0f5622bf0365","name":"Alder Creek Nursery","email":"office-3414a0a5-dcbd-49e9-b568-6346efa58248@example.test","role":"supplier","currency":"USD","primaryLocationId":"1b261e89-68af-4053-b24b-dbee275024e0","createdAt":"2027-01-09T07:34:04.045Z"}');
pragma user_version = 1;

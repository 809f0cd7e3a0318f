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
insert into records values ('6f999b5b-048b-4cf7-a436-cf8e906f6b89', 'location', 0, NULL, NULL, 'synced', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"name":"North Field","addressLine1":"1200 Orchard Road","addressLine2":null,"city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"id":"6f999b5b-048b-4cf7-a436-cf8e906f6b89","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","isPrimary":true,"version":1,"createdAt":"2027-01-09T06:56:55.041Z","updatedAt":"2027-01-09T06:56:55.041Z"}');
insert into records values ('f313b1c2-4074-4926-bb93-d14168b0beb5', 'listing', 0, NULL, NULL, 'pending', 'pending', '6f999b5b-048b-4cf7-a436-cf8e906f6b89', 15, 0, 4750, 'japanese maple acer palmatum bloodgood 45l 00417 b2', 'b00000002', 'a53c4095eb32fbe59bef3e37724f5981', 1799477815189, 1799477815821, '{"id":"f313b1c2-4074-4926-bb93-d14168b0beb5","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"47.50","quantity":15,"reserved":null,"lowStockThreshold":5,"locationId":"6f999b5b-048b-4cf7-a436-cf8e906f6b89","photos":[{"key":"a53c4095eb32fbe59bef3e37724f5981","url":"http://127.0.0.1:45831/media/a53c4095eb32fbe59bef3e37724f5981","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"pending","rejectionReason":null,"reviewedAt":"2027-01-09T06:56:55.223Z","statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.189Z"},{"status":"pending","at":"2027-01-09T06:56:55.189Z"},{"status":"approved","at":"2027-01-09T06:56:55.223Z"},{"status":"pending","at":"2027-01-09T06:56:55.821Z"}],"version":4,"contentVersion":4,"createdAt":"2027-01-09T06:56:55.189Z","updatedAt":"2027-01-09T06:56:55.821Z"}', '{"id":"f313b1c2-4074-4926-bb93-d14168b0beb5","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":15,"reserved":null,"lowStockThreshold":5,"locationId":"6f999b5b-048b-4cf7-a436-cf8e906f6b89","photos":[{"key":"a53c4095eb32fbe59bef3e37724f5981","url":"http://127.0.0.1:45831/media/a53c4095eb32fbe59bef3e37724f5981","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T06:56:55.223Z","statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.189Z"},{"status":"pending","at":"2027-01-09T06:56:55.189Z"},{"status":"approved","at":"2027-01-09T06:56:55.223Z"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T06:56:55.189Z","updatedAt":"2027-01-09T06:56:55.746Z"}');
insert into records values ('5261b944-c227-489f-932a-722c69879560', 'listing', 0, NULL, NULL, 'conflict', 'rejected', '6f999b5b-048b-4cf7-a436-cf8e906f6b89', 30, 0, 4500, 'tejo comun acer palmatum bloodgood 45l', NULL, 'cbf36b6c045181d4913e1ffd26ae6ce4', 1799477815309, 1799477815658, NULL, '{"id":"5261b944-c227-489f-932a-722c69879560","commonName":"Tejo común","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":30,"reserved":null,"lowStockThreshold":5,"locationId":"6f999b5b-048b-4cf7-a436-cf8e906f6b89","photos":[{"key":"cbf36b6c045181d4913e1ffd26ae6ce4","url":"http://127.0.0.1:45831/media/cbf36b6c045181d4913e1ffd26ae6ce4","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"rejected","rejectionReason":"Photo unclear","reviewedAt":"2027-01-09T06:56:55.333Z","statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.309Z"},{"status":"pending","at":"2027-01-09T06:56:55.309Z"},{"status":"rejected","at":"2027-01-09T06:56:55.333Z","reason":"Photo unclear"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T06:56:55.309Z","updatedAt":"2027-01-09T06:56:55.658Z"}');
insert into records values ('15b1e613-9612-4e06-8ca4-4ce7656c8bec', 'listing', 0, NULL, NULL, 'synced', 'withdrawn', '136620aa-3c94-4b82-b942-ddc909275819', 20, 0, 4500, 'box acer palmatum bloodgood 45l', NULL, '7bb5127f992163738e4d0024a267e40d', 1799477815407, 1799477815458, NULL, '{"id":"15b1e613-9612-4e06-8ca4-4ce7656c8bec","commonName":"Box","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"136620aa-3c94-4b82-b942-ddc909275819","photos":[{"key":"7bb5127f992163738e4d0024a267e40d","url":"http://127.0.0.1:45831/media/7bb5127f992163738e4d0024a267e40d","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"withdrawn","rejectionReason":null,"reviewedAt":"2027-01-09T06:56:55.434Z","statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.407Z"},{"status":"pending","at":"2027-01-09T06:56:55.407Z"},{"status":"approved","at":"2027-01-09T06:56:55.434Z"},{"status":"withdrawn","at":"2027-01-09T06:56:55.458Z"}],"version":3,"contentVersion":3,"createdAt":"2027-01-09T06:56:55.407Z","updatedAt":"2027-01-09T06:56:55.458Z"}');
insert into records values ('136620aa-3c94-4b82-b942-ddc909275819', 'location', 1, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
insert into records values ('69042445-50ed-4350-8bab-5fb650dac6ca', 'location', 0, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id":"69042445-50ed-4350-8bab-5fb650dac6ca","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","name":"South","addressLine1":"1200 Orchard Road","addressLine2":null,"city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"isPrimary":false,"version":1,"createdAt":"2027-01-09T06:56:55.827Z","updatedAt":"2027-01-09T06:56:55.827Z"}', NULL);
insert into records values ('21c29170-e64f-4d35-b615-6c7b5a5c10cf', 'listing', 0, NULL, NULL, 'pending', 'pending', '69042445-50ed-4350-8bab-5fb650dac6ca', 20, 0, 4500, 'ash acer palmatum bloodgood 45l', NULL, NULL, 1799477815833, 1799477815833, '{"id":"21c29170-e64f-4d35-b615-6c7b5a5c10cf","commonName":"Ash","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"69042445-50ed-4350-8bab-5fb650dac6ca","photos":[{"key":"local:88c2f3a8-48dd-4ccd-8d9b-ff68fb434ef5.jpg","url":"","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"pending","rejectionReason":null,"reviewedAt":null,"statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.833Z"},{"status":"pending","at":"2027-01-09T06:56:55.833Z"}],"version":1,"contentVersion":1,"createdAt":"2027-01-09T06:56:55.833Z","updatedAt":"2027-01-09T06:56:55.833Z"}', NULL);
insert into deleted_sites values ('136620aa-3c94-4b82-b942-ddc909275819', 'Old Yard');
insert into outbox values (1, '605e77f1-ccf6-47d6-89a5-c581dce3a086', '5261b944-c227-489f-932a-722c69879560', 1, NULL, 0, 0, '{"id":"605e77f1-ccf6-47d6-89a5-c581dce3a086","entity":"listing","entityId":"5261b944-c227-489f-932a-722c69879560","op":"update","edit":{"quantity":18,"quantityMode":"adjust"},"seen":{"quantity":20},"baseVersion":2,"epoch":"0c0c86a9-03b3-476e-bc73-474e8995d25b","createdAt":"2027-01-09T06:56:55.677Z","hold":{"cause":"conflict"}}');
insert into outbox values (2, 'b1d7a311-e05e-4437-8d6b-09fd97abfdd7', 'f313b1c2-4074-4926-bb93-d14168b0beb5', 0, NULL, 0, 1, '{"id":"b1d7a311-e05e-4437-8d6b-09fd97abfdd7","entity":"listing","entityId":"f313b1c2-4074-4926-bb93-d14168b0beb5","op":"update","edit":{"quantity":15,"stockReason":"sold","quantityMode":"adjust"},"seen":{"quantity":20},"baseVersion":2,"epoch":"0c0c86a9-03b3-476e-bc73-474e8995d25b","createdAt":"2027-01-09T06:56:55.731Z"}');
insert into outbox values (3, 'bc8db55e-4d14-426c-8a5a-13cd1a8f0002', 'f313b1c2-4074-4926-bb93-d14168b0beb5', 0, NULL, 0, 0, '{"id":"bc8db55e-4d14-426c-8a5a-13cd1a8f0002","entity":"listing","entityId":"f313b1c2-4074-4926-bb93-d14168b0beb5","op":"update","edit":{"unitPrice":"47.50"},"seen":{"unitPrice":"45.00"},"baseVersion":3,"after":"b1d7a311-e05e-4437-8d6b-09fd97abfdd7","epoch":"0c0c86a9-03b3-476e-bc73-474e8995d25b","createdAt":"2027-01-09T06:56:55.821Z"}');
insert into outbox values (4, '95eccd4e-f9ae-4602-8241-4a407eb0103e', '69042445-50ed-4350-8bab-5fb650dac6ca', 0, NULL, 0, 0, '{"id":"95eccd4e-f9ae-4602-8241-4a407eb0103e","entity":"location","entityId":"69042445-50ed-4350-8bab-5fb650dac6ca","op":"create","edit":{"name":"South","addressLine1":"1200 Orchard Road","city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"isPrimary":true},"seen":{},"baseVersion":0,"epoch":"0c0c86a9-03b3-476e-bc73-474e8995d25b","createdAt":"2027-01-09T06:56:55.827Z"}');
insert into outbox values (5, '43b672ae-6490-4c4b-b3cb-854bfd659eab', '21c29170-e64f-4d35-b615-6c7b5a5c10cf', 0, 'local:88c2f3a8-48dd-4ccd-8d9b-ff68fb434ef5.jpg', 0, 0, '{"id":"43b672ae-6490-4c4b-b3cb-854bfd659eab","entity":"listing","entityId":"21c29170-e64f-4d35-b615-6c7b5a5c10cf","op":"create","edit":{"commonName":"Ash","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"containerSize":"45L","unitPrice":"45.00","quantity":20,"locationId":"69042445-50ed-4350-8bab-5fb650dac6ca","photos":[{"key":"local:88c2f3a8-48dd-4ccd-8d9b-ff68fb434ef5.jpg","url":"","width":64,"height":48}],"action":"submit","quantityMode":"set"},"seen":{"commonName":"","botanicalName":null,"category":null,"heightCm":null,"spreadCm":null,"containerSize":null,"unitPrice":null,"quantity":null,"locationId":null,"photos":[]},"baseVersion":0,"epoch":"0c0c86a9-03b3-476e-bc73-474e8995d25b","createdAt":"2027-01-09T06:56:55.833Z"}');
insert into kept_thumbnails values ('7bb5127f992163738e4d0024a267e40d');
insert into kept_thumbnails values ('a53c4095eb32fbe59bef3e37724f5981');
insert into kept_thumbnails values ('cbf36b6c045181d4913e1ffd26ae6ce4');
insert into requests values ('b3c2973b-8e0e-49d3-9909-b4ab675bacf0', 'f313b1c2-4074-4926-bb93-d14168b0beb5', 1, 12, '2031-04-01', '{"listingId":"f313b1c2-4074-4926-bb93-d14168b0beb5","projectName":"Riverside Park","quantity":12,"neededBy":"2031-04-01","id":"b3c2973b-8e0e-49d3-9909-b4ab675bacf0","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","plantName":"Japanese Maple","status":"open","createdAt":"2027-01-09T06:56:55.255Z"}');
insert into notifications values ('0b9bfb61-89e5-4d1a-982e-21e16425774b', '2027-01-09T06:56:55.223Z', 0, 1, 1, '{"id":"0b9bfb61-89e5-4d1a-982e-21e16425774b","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","type":"listing_approved","refId":"f313b1c2-4074-4926-bb93-d14168b0beb5","title":"Listing approved","body":"Japanese Maple is now on the marketplace.","facts":{"listingId":"f313b1c2-4074-4926-bb93-d14168b0beb5","plantName":"Japanese Maple"},"read":false,"createdAt":"2027-01-09T06:56:55.223Z"}');
insert into notifications values ('d1a07d93-90df-4d70-801d-80c982c7c4ba', '2027-01-09T06:56:55.255Z', 0, 1, 1, '{"id":"d1a07d93-90df-4d70-801d-80c982c7c4ba","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","type":"request_new","refId":"b3c2973b-8e0e-49d3-9909-b4ab675bacf0","title":"New request","body":"12 × Japanese Maple for Riverside Park","facts":{"listingId":"f313b1c2-4074-4926-bb93-d14168b0beb5","plantName":"Japanese Maple","projectName":"Riverside Park","quantity":12},"read":false,"createdAt":"2027-01-09T06:56:55.255Z"}');
insert into notifications values ('aa2ad1b9-0482-445a-a72b-89a0ff301723', '2027-01-09T06:56:55.333Z', 0, 1, 1, '{"id":"aa2ad1b9-0482-445a-a72b-89a0ff301723","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","type":"listing_rejected","refId":"5261b944-c227-489f-932a-722c69879560","title":"Listing rejected","body":"Tejo común: Photo unclear","facts":{"listingId":"5261b944-c227-489f-932a-722c69879560","plantName":"Tejo común","reason":"Photo unclear"},"read":false,"createdAt":"2027-01-09T06:56:55.333Z"}');
insert into notifications values ('6428e27f-2a96-45b1-b878-8de0af81ca70', '2027-01-09T06:56:55.434Z', 0, 1, 1, '{"id":"6428e27f-2a96-45b1-b878-8de0af81ca70","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","type":"listing_approved","refId":"15b1e613-9612-4e06-8ca4-4ce7656c8bec","title":"Listing approved","body":"Box is now on the marketplace.","facts":{"listingId":"15b1e613-9612-4e06-8ca4-4ce7656c8bec","plantName":"Box"},"read":false,"createdAt":"2027-01-09T06:56:55.434Z"}');
insert into state values ('cursor', '"WyIwYzBjODZhOS0wM2IzLTQ3NmUtYmM3My00NzRlODk5NWQyNWIiLDE3LDE3XQ"');
insert into state values ('epoch', '"0c0c86a9-03b3-476e-bc73-474e8995d25b"');
insert into state values ('lastSyncedAt', '"2027-01-09T06:56:55.817Z"');
insert into state values ('profile', '{"account":{"id":"6ec6ad57-fdbd-4f24-a8d0-d6e1ec603bdd","name":"Ana Reyes","email":"supplier-55ac8ef7-a49e-47e0-981c-f33cfa1de093@example.test","role":"supplier","language":"en","emailDigest":true},"organization":{"id":"94d5930c-64f5-48c7-a24b-7bbba990e486","name":"Alder Creek Nursery"}}');
insert into state values ('recovering', 'false');
insert into state values ('signedIn', 'true');
insert into state values ('supplier', '{"id":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","orgId":"94d5930c-64f5-48c7-a24b-7bbba990e486","name":"Alder Creek Nursery","email":"office-9b13787c-2296-4c16-8835-b5ae245d75d7@example.test","role":"supplier","currency":"USD","primaryLocationId":"6f999b5b-048b-4cf7-a436-cf8e906f6b89","createdAt":"2027-01-09T06:56:54.847Z"}');
pragma user_version = 1;

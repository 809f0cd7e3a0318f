CREATE SCHEMA drizzle;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
COMMENT ON EXTENSION pg_trgm IS 'text similarity measurement and index searching based on trigrams';
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    name text NOT NULL,
    role text NOT NULL,
    supplier_id uuid,
    password_hash text,
    language text DEFAULT 'en'::text NOT NULL,
    email_digest boolean DEFAULT true NOT NULL,
    disabled_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    CONSTRAINT accounts_supplier_role CHECK (((role = 'supplier'::text) = (supplier_id IS NOT NULL)))
);
CREATE TABLE public.approvals (
    listing_id uuid NOT NULL,
    content_digest text NOT NULL,
    record text NOT NULL
);
CREATE TABLE public.attempts (
    key text NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.devices (
    token text NOT NULL,
    session_id uuid NOT NULL,
    platform text NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.epochs (
    current boolean DEFAULT true NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    started_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.listings (
    id uuid NOT NULL,
    supplier_id uuid NOT NULL,
    seq bigint NOT NULL,
    status text NOT NULL,
    status_since timestamp(3) with time zone NOT NULL,
    location_id uuid,
    search_name text NOT NULL,
    content_digest text,
    record text NOT NULL
);
CREATE TABLE public.media (
    key text NOT NULL,
    supplier_id uuid NOT NULL,
    digest text,
    width integer NOT NULL,
    height integer NOT NULL,
    unused_since timestamp(3) with time zone,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    supplier_id uuid NOT NULL,
    seq bigint NOT NULL,
    type text NOT NULL,
    ref_id uuid NOT NULL,
    facts jsonb NOT NULL,
    read boolean DEFAULT false NOT NULL,
    digested_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.op_outcomes (
    supplier_id uuid NOT NULL,
    op_id uuid NOT NULL,
    outcome text NOT NULL,
    error json
);
CREATE TABLE public.organizations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL
);
CREATE TABLE public.password_codes (
    account_id uuid NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.plant_names (
    name text NOT NULL
);
CREATE TABLE public.requests (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    supplier_id uuid NOT NULL,
    seq bigint NOT NULL,
    listing_id uuid NOT NULL,
    buyer_id uuid NOT NULL,
    plant_name text NOT NULL,
    project_name text NOT NULL,
    quantity integer NOT NULL,
    needed_by date NOT NULL,
    status text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.session_tokens (
    refresh_hash text NOT NULL,
    access_hash text NOT NULL,
    access_expires_at timestamp(3) with time zone NOT NULL,
    session_id uuid NOT NULL,
    generation integer NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    account_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sites (
    id uuid NOT NULL,
    supplier_id uuid NOT NULL,
    seq bigint NOT NULL,
    record json NOT NULL
);
CREATE TABLE public.stock_events (
    listing_id uuid NOT NULL,
    version integer NOT NULL,
    event json NOT NULL
);
CREATE TABLE public.suppliers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    org_id uuid NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    currency text NOT NULL,
    primary_location_id uuid,
    seq bigint DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.tombstones (
    id uuid NOT NULL,
    supplier_id uuid NOT NULL,
    seq bigint NOT NULL,
    entity text NOT NULL,
    name text
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '2df23721250f66065edcfe3cd57ddc3a874545ff6dff0bd0815551336eb8d701', 1799475114733);
INSERT INTO public.accounts VALUES ('a218ad9f-97bd-4831-8193-8d1863ac6a8a', 'supplier-2c23effe-ce17-42d7-8e59-b1056dfb644f@example.test', 'Ana Reyes', 'supplier', '7c4277cf-40a6-4da3-ae36-67c093ec437f', '$argon2id$v=19$m=19456,t=2,p=1$o4r7hbU704eGnJZo4H6O+A$NNlAjePdX7uA7wjIkgGjyUT9+D95aSo5V/jTEbrSLaA', 'en', true, NULL, '2027-01-09 10:34:27.197+00');
INSERT INTO public.accounts VALUES ('5f16cced-c092-4d75-958e-c7f4b1144dae', 'admin-ffbdd9e1-4bb5-4099-9f05-90c0571164b1@example.test', 'Iris Novak', 'admin', NULL, '$argon2id$v=19$m=19456,t=2,p=1$o4r7hbU704eGnJZo4H6O+A$NNlAjePdX7uA7wjIkgGjyUT9+D95aSo5V/jTEbrSLaA', 'en', true, NULL, '2027-01-09 10:34:27.294+00');
INSERT INTO public.accounts VALUES ('33a202a4-cbac-4bac-b536-fc6b8c4a6c04', 'buyer-b5fda196-f03f-4e5d-b2fa-c6c7c5cb5c55@example.test', 'Tom Hale', 'buyer', NULL, '$argon2id$v=19$m=19456,t=2,p=1$o4r7hbU704eGnJZo4H6O+A$NNlAjePdX7uA7wjIkgGjyUT9+D95aSo5V/jTEbrSLaA', 'en', true, NULL, '2027-01-09 10:34:27.614+00');
INSERT INTO public.approvals VALUES ('483b0366-1f69-4e45-98ce-3796f6a0ac45', 'VohNKtyHN25PZ9x52BX0npVQ8mXfOTQ8PoC_kuS4JD8', '{"id":"483b0366-1f69-4e45-98ce-3796f6a0ac45","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"e2a1a05f-5c83-493f-873b-f0d3510caeb6","photos":[{"key":"cd1ce498c1478095bb5b0e2f8ecc2ad5","url":"/media/cd1ce498c1478095bb5b0e2f8ecc2ad5","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T10:34:27.595Z","statusHistory":[{"status":"draft","at":"2027-01-09T10:34:27.561Z"},{"status":"pending","at":"2027-01-09T10:34:27.561Z"},{"status":"approved","at":"2027-01-09T10:34:27.595Z"}],"version":2,"contentVersion":1,"createdAt":"2027-01-09T10:34:27.561Z","updatedAt":"2027-01-09T10:34:27.595Z"}');
INSERT INTO public.approvals VALUES ('846ecba8-535b-4e6f-b2b6-73d797b04443', 'nWwWXpgiEZszjvyB1TyMXNJG-G8hgjSTtKkaYZPeU0g', '{"id":"846ecba8-535b-4e6f-b2b6-73d797b04443","commonName":"Box","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"b6c684d0-6771-44ed-b7c5-f7f51746ea93","photos":[{"key":"026d1d15930ecb6870b7fa355b56619a","url":"/media/026d1d15930ecb6870b7fa355b56619a","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T10:34:27.847Z","statusHistory":[{"status":"draft","at":"2027-01-09T10:34:27.818Z"},{"status":"pending","at":"2027-01-09T10:34:27.818Z"},{"status":"approved","at":"2027-01-09T10:34:27.847Z"}],"version":2,"contentVersion":1,"createdAt":"2027-01-09T10:34:27.818Z","updatedAt":"2027-01-09T10:34:27.847Z"}');
INSERT INTO public.epochs VALUES (true, 'b70af861-6703-4719-9203-2779c7ccaa57', '2027-01-09 10:34:26.925+00');
INSERT INTO public.listings VALUES ('846ecba8-535b-4e6f-b2b6-73d797b04443', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 14, 'withdrawn', '2027-01-09 10:34:27.868+00', 'b6c684d0-6771-44ed-b7c5-f7f51746ea93', 'box acer palmatum bloodgood', NULL, '{"id":"846ecba8-535b-4e6f-b2b6-73d797b04443","commonName":"Box","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"b6c684d0-6771-44ed-b7c5-f7f51746ea93","photos":[{"key":"026d1d15930ecb6870b7fa355b56619a","url":"/media/026d1d15930ecb6870b7fa355b56619a","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"withdrawn","rejectionReason":null,"reviewedAt":"2027-01-09T10:34:27.847Z","statusHistory":[{"status":"draft","at":"2027-01-09T10:34:27.818Z"},{"status":"pending","at":"2027-01-09T10:34:27.818Z"},{"status":"approved","at":"2027-01-09T10:34:27.847Z"},{"status":"withdrawn","at":"2027-01-09T10:34:27.868Z"}],"version":3,"contentVersion":3,"createdAt":"2027-01-09T10:34:27.818Z","updatedAt":"2027-01-09T10:34:27.868Z"}');
INSERT INTO public.listings VALUES ('815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 16, 'rejected', '2027-01-09 10:34:27.731+00', 'e2a1a05f-5c83-493f-873b-f0d3510caeb6', 'tejo comun acer palmatum bloodgood', NULL, '{"id":"815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce","commonName":"Tejo común","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":30,"reserved":null,"lowStockThreshold":5,"locationId":"e2a1a05f-5c83-493f-873b-f0d3510caeb6","photos":[{"key":"2f4659edc97607c2ab620d7b579d02a8","url":"/media/2f4659edc97607c2ab620d7b579d02a8","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"rejected","rejectionReason":"Photo unclear","reviewedAt":"2027-01-09T10:34:27.731Z","statusHistory":[{"status":"draft","at":"2027-01-09T10:34:27.701Z"},{"status":"pending","at":"2027-01-09T10:34:27.701Z"},{"status":"rejected","at":"2027-01-09T10:34:27.731Z","reason":"Photo unclear"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T10:34:27.701Z","updatedAt":"2027-01-09T10:34:28.098Z"}');
INSERT INTO public.listings VALUES ('483b0366-1f69-4e45-98ce-3796f6a0ac45', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 17, 'approved', '2027-01-09 10:34:27.595+00', 'e2a1a05f-5c83-493f-873b-f0d3510caeb6', 'japanese maple acer palmatum bloodgood', NULL, '{"id":"483b0366-1f69-4e45-98ce-3796f6a0ac45","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":15,"reserved":null,"lowStockThreshold":5,"locationId":"e2a1a05f-5c83-493f-873b-f0d3510caeb6","photos":[{"key":"cd1ce498c1478095bb5b0e2f8ecc2ad5","url":"/media/cd1ce498c1478095bb5b0e2f8ecc2ad5","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T10:34:27.595Z","statusHistory":[{"status":"draft","at":"2027-01-09T10:34:27.561Z"},{"status":"pending","at":"2027-01-09T10:34:27.561Z"},{"status":"approved","at":"2027-01-09T10:34:27.595Z"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T10:34:27.561Z","updatedAt":"2027-01-09T10:34:28.193Z"}');
INSERT INTO public.media VALUES ('cd1ce498c1478095bb5b0e2f8ecc2ad5', '7c4277cf-40a6-4da3-ae36-67c093ec437f', '2uU5pb0zVVfXrv7PMK0t9E97WCUrmpNYia6Rzg-af3U', 64, 48, NULL, '2027-01-09 10:34:27.528+00');
INSERT INTO public.media VALUES ('2f4659edc97607c2ab620d7b579d02a8', '7c4277cf-40a6-4da3-ae36-67c093ec437f', '0ZjrKkbxD7aY06XoEsGLLueKuVC5txFOCojnlbXXrV0', 64, 48, NULL, '2027-01-09 10:34:27.676+00');
INSERT INTO public.media VALUES ('026d1d15930ecb6870b7fa355b56619a', '7c4277cf-40a6-4da3-ae36-67c093ec437f', '26KVKkyIuC04sRw0gKIcn5eo9opdI_9rkE7fweM0eZ4', 64, 48, NULL, '2027-01-09 10:34:27.793+00');
INSERT INTO public.notifications VALUES ('bcf6daa7-bcad-47c6-be1a-56920a4284ff', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 4, 'listing_approved', '483b0366-1f69-4e45-98ce-3796f6a0ac45', '{"listingId": "483b0366-1f69-4e45-98ce-3796f6a0ac45", "plantName": "Japanese Maple"}', false, NULL, '2027-01-09 10:34:27.595+00');
INSERT INTO public.notifications VALUES ('9b3531e4-72f7-4b72-8f94-0b2e938d87a8', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 6, 'request_new', 'f1b2f817-6364-4b06-aa33-ee3f2f34b0f8', '{"quantity": 12, "listingId": "483b0366-1f69-4e45-98ce-3796f6a0ac45", "plantName": "Japanese Maple", "projectName": "Riverside Park"}', false, NULL, '2027-01-09 10:34:27.634+00');
INSERT INTO public.notifications VALUES ('ff8d800f-3975-46aa-9b2f-fe848c5ddd45', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 9, 'listing_rejected', '815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce', '{"reason": "Photo unclear", "listingId": "815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce", "plantName": "Tejo común"}', false, NULL, '2027-01-09 10:34:27.731+00');
INSERT INTO public.notifications VALUES ('10c38ed8-a305-4cc4-8289-d2ae64b2fbdc', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 13, 'listing_approved', '846ecba8-535b-4e6f-b2b6-73d797b04443', '{"listingId": "846ecba8-535b-4e6f-b2b6-73d797b04443", "plantName": "Box"}', false, NULL, '2027-01-09 10:34:27.847+00');
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', '665e85d2-f166-485f-96a7-2a22318fc2ec', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', 'ccaa9784-2d0a-47a7-8c33-c10db6a4069b', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', 'd19366e3-f16a-440d-afbb-0e4ef554349a', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', '3f6adba1-d307-4afb-a790-fb32f21ecfa6', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', 'e31f21db-ca34-4f53-862e-4a7aaaecd5b6', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', '9a96e645-501a-4962-84f6-24a955c8ccc9', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', '92c29251-5e7d-4aa8-93cf-b7afa1d749de', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', '8421c5e3-b920-4eab-9d54-0d0dd2d7885e', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', 'db54db01-32b8-4647-be78-7bbe47a9f4a7', 'conflict', NULL);
INSERT INTO public.op_outcomes VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', '4204e76c-867a-4716-adca-1cd3dcf31ace', 'applied', NULL);
INSERT INTO public.organizations VALUES ('e07df85f-c306-4a27-b07c-0147efb535fc', 'Alder Creek Nursery');
INSERT INTO public.plant_names VALUES ('japanese maple acer palmatum bloodgood');
INSERT INTO public.plant_names VALUES ('box acer palmatum bloodgood');
INSERT INTO public.requests VALUES ('f1b2f817-6364-4b06-aa33-ee3f2f34b0f8', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 5, '483b0366-1f69-4e45-98ce-3796f6a0ac45', '33a202a4-cbac-4bac-b536-fc6b8c4a6c04', 'Japanese Maple', 'Riverside Park', 12, '2031-04-01', 'open', '2027-01-09 10:34:27.634+00');
INSERT INTO public.session_tokens VALUES ('JuaDBGzJKo21P9Qmr_ytzFTc39Ddj9Wk5W5xZ1w6qZE', 'xjhCKydO8dHn6t0lx-MsN7wf9wUugy66f-EuFQLVE1c', '2027-01-09 11:34:27.207+00', 'd89f1d52-5b81-4dc7-976f-1970faeeb7cb', 0);
INSERT INTO public.session_tokens VALUES ('6icdiPrPmwTYrFgnNhRbmZARrN9mSBjZ_VzQ_Wr4xzU', 'eoFKIMagnZ09y7Tjwr19a3e_7GEJLK3AGNbxQsmNW84', '2027-01-09 11:34:27.304+00', '2b2275e4-329c-4e63-988d-b63be8b049fa', 0);
INSERT INTO public.session_tokens VALUES ('_gepJbeIrPtiRIq_768YV1EUQItZX3NzkeA84cNf3yU', 'fcEDAbse-5aSHt8XL6A-6nNYAkMMzX3dzpIoKPz0iro', '2027-01-09 11:34:27.618+00', 'e5a347b4-c211-47c3-af71-5f82580f21be', 0);
INSERT INTO public.session_tokens VALUES ('7rXJfpzOx_EJzd-1dEuQmOKqA8_wpU0rNPtZnQb-pi4', 'QPg_9syk5pv4PCZVNi_Nq2pGvFS0IDka_yKYryMxfsA', '2027-01-09 11:34:27.985+00', '2533e8d1-4975-47b6-84d1-55f0f308bdfe', 0);
INSERT INTO public.sessions VALUES ('d89f1d52-5b81-4dc7-976f-1970faeeb7cb', 'a218ad9f-97bd-4831-8193-8d1863ac6a8a', '2027-04-09 10:34:27.203+00');
INSERT INTO public.sessions VALUES ('2b2275e4-329c-4e63-988d-b63be8b049fa', '5f16cced-c092-4d75-958e-c7f4b1144dae', '2027-04-09 10:34:27.3+00');
INSERT INTO public.sessions VALUES ('e5a347b4-c211-47c3-af71-5f82580f21be', '33a202a4-cbac-4bac-b536-fc6b8c4a6c04', '2027-04-09 10:34:27.616+00');
INSERT INTO public.sessions VALUES ('2533e8d1-4975-47b6-84d1-55f0f308bdfe', 'a218ad9f-97bd-4831-8193-8d1863ac6a8a', '2027-04-09 10:34:27.985+00');
INSERT INTO public.sites VALUES ('e2a1a05f-5c83-493f-873b-f0d3510caeb6', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 1, '{"id":"e2a1a05f-5c83-493f-873b-f0d3510caeb6","supplierId":"7c4277cf-40a6-4da3-ae36-67c093ec437f","name":"North Field","addressLine1":"1200 Orchard Road","addressLine2":null,"city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"isPrimary":false,"version":1,"createdAt":"2027-01-09T10:34:27.435Z","updatedAt":"2027-01-09T10:34:27.435Z"}');
INSERT INTO public.stock_events VALUES ('483b0366-1f69-4e45-98ce-3796f6a0ac45', 1, '{"version":1,"at":"2027-01-09T10:34:27.561Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":null,"to":20},"unitPrice":{"from":null,"to":"45.00"},"locationId":{"from":null,"to":"e2a1a05f-5c83-493f-873b-f0d3510caeb6"}}');
INSERT INTO public.stock_events VALUES ('815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce', 1, '{"version":1,"at":"2027-01-09T10:34:27.701Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":null,"to":20},"unitPrice":{"from":null,"to":"45.00"},"locationId":{"from":null,"to":"e2a1a05f-5c83-493f-873b-f0d3510caeb6"}}');
INSERT INTO public.stock_events VALUES ('846ecba8-535b-4e6f-b2b6-73d797b04443', 1, '{"version":1,"at":"2027-01-09T10:34:27.818Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":null,"to":20},"unitPrice":{"from":null,"to":"45.00"},"locationId":{"from":null,"to":"b6c684d0-6771-44ed-b7c5-f7f51746ea93"}}');
INSERT INTO public.stock_events VALUES ('815f5e0f-e0a0-4a3c-bce8-59bb1b9a43ce', 3, '{"version":3,"at":"2027-01-09T10:34:28.098Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":20,"to":30}}');
INSERT INTO public.stock_events VALUES ('483b0366-1f69-4e45-98ce-3796f6a0ac45', 3, '{"version":3,"at":"2027-01-09T10:34:28.180Z","accountName":"Ana Reyes","reason":"sold","quantity":{"from":20,"to":15}}');
INSERT INTO public.suppliers VALUES ('7c4277cf-40a6-4da3-ae36-67c093ec437f', 'e07df85f-c306-4a27-b07c-0147efb535fc', 'Alder Creek Nursery', 'office-d7e05be9-8c37-4e9b-9169-043c874984a9@example.test', 'USD', 'e2a1a05f-5c83-493f-873b-f0d3510caeb6', 17, '2027-01-09 10:34:27.137+00');
INSERT INTO public.tombstones VALUES ('b6c684d0-6771-44ed-b7c5-f7f51746ea93', '7c4277cf-40a6-4da3-ae36-67c093ec437f', 15, 'location', 'Old Yard');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_unique UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.approvals
    ADD CONSTRAINT approvals_pkey PRIMARY KEY (listing_id);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (token);
ALTER TABLE ONLY public.epochs
    ADD CONSTRAINT epochs_pkey PRIMARY KEY (current);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_by_digest UNIQUE (supplier_id, digest);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.op_outcomes
    ADD CONSTRAINT op_outcomes_op_id_supplier_id_pk PRIMARY KEY (op_id, supplier_id);
ALTER TABLE ONLY public.organizations
    ADD CONSTRAINT organizations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.password_codes
    ADD CONSTRAINT password_codes_account_id_code_hash_pk PRIMARY KEY (account_id, code_hash);
ALTER TABLE ONLY public.plant_names
    ADD CONSTRAINT plant_names_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT "session_tokens_accessHash_unique" UNIQUE (access_hash);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_pkey PRIMARY KEY (refresh_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sites
    ADD CONSTRAINT sites_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stock_events
    ADD CONSTRAINT stock_events_listing_id_version_pk PRIMARY KEY (listing_id, version);
ALTER TABLE ONLY public.suppliers
    ADD CONSTRAINT suppliers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_id_supplier_id_pk PRIMARY KEY (id, supplier_id);
CREATE INDEX accounts_by_supplier ON public.accounts USING btree (supplier_id);
CREATE INDEX devices_by_session ON public.devices USING btree (session_id);
CREATE INDEX listings_approved ON public.listings USING btree (search_name, id) WHERE (status = 'approved'::text);
CREATE INDEX listings_by_change ON public.listings USING btree (supplier_id, seq);
CREATE INDEX listings_pending ON public.listings USING btree (status_since, id) WHERE (status = 'pending'::text);
CREATE INDEX listings_pending_by_supplier ON public.listings USING btree (supplier_id, status_since, id) WHERE (status = 'pending'::text);
CREATE INDEX notifications_by_age ON public.notifications USING btree (supplier_id, created_at, id);
CREATE INDEX notifications_by_change ON public.notifications USING btree (supplier_id, seq);
CREATE INDEX notifications_by_digest ON public.notifications USING btree (digested_at, read);
CREATE INDEX plant_names_by_trigram ON public.plant_names USING gin (name public.gin_trgm_ops);
CREATE INDEX requests_by_change ON public.requests USING btree (supplier_id, seq);
CREATE INDEX requests_by_listing ON public.requests USING btree (listing_id);
CREATE INDEX session_tokens_by_session ON public.session_tokens USING btree (session_id);
CREATE INDEX sessions_by_account ON public.sessions USING btree (account_id);
CREATE INDEX sites_by_change ON public.sites USING btree (supplier_id, seq);
CREATE INDEX tombstones_by_change ON public.tombstones USING btree (supplier_id, seq);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_supplier_id_suppliers_id_fk FOREIGN KEY (supplier_id) REFERENCES public.suppliers(id);
ALTER TABLE ONLY public.approvals
    ADD CONSTRAINT approvals_listing_id_listings_id_fk FOREIGN KEY (listing_id) REFERENCES public.listings(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_supplier_id_suppliers_id_fk FOREIGN KEY (supplier_id) REFERENCES public.suppliers(id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_supplier_id_suppliers_id_fk FOREIGN KEY (supplier_id) REFERENCES public.suppliers(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_supplier_id_suppliers_id_fk FOREIGN KEY (supplier_id) REFERENCES public.suppliers(id);
ALTER TABLE ONLY public.password_codes
    ADD CONSTRAINT password_codes_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_buyer_id_accounts_id_fk FOREIGN KEY (buyer_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_supplier_id_suppliers_id_fk FOREIGN KEY (supplier_id) REFERENCES public.suppliers(id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.sites
    ADD CONSTRAINT sites_supplier_id_suppliers_id_fk FOREIGN KEY (supplier_id) REFERENCES public.suppliers(id);
ALTER TABLE ONLY public.suppliers
    ADD CONSTRAINT suppliers_org_id_organizations_id_fk FOREIGN KEY (org_id) REFERENCES public.organizations(id);
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_supplier_id_suppliers_id_fk FOREIGN KEY (supplier_id) REFERENCES public.suppliers(id);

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
INSERT INTO public.accounts VALUES ('c6fdaf8d-19e5-4906-8c5a-50f3af837334', 'supplier-356b516a-6769-4616-a993-bd128d482477@example.test', 'Ana Reyes', 'supplier', '8730b2b9-267d-4075-b51c-9633afeacbd2', '$argon2id$v=19$m=19456,t=2,p=1$UvVHTzkBfmLHhlUbgYQnhw$/kAG9jhrQYihHs1CakZuUFS46lvm/DJJzfyCA/mz3bY', 'en', true, NULL, '2027-01-09 07:34:04.082+00');
INSERT INTO public.accounts VALUES ('ae97877b-3ef7-40a8-b474-90bb51803bda', 'admin-f10bf986-04d9-4087-a903-cac7a5cc5a90@example.test', 'Iris Novak', 'admin', NULL, '$argon2id$v=19$m=19456,t=2,p=1$UvVHTzkBfmLHhlUbgYQnhw$/kAG9jhrQYihHs1CakZuUFS46lvm/DJJzfyCA/mz3bY', 'en', true, NULL, '2027-01-09 07:34:04.153+00');
INSERT INTO public.accounts VALUES ('5ce53f6a-43e6-475a-985c-d4401c98e9a8', 'buyer-2632e00b-8da7-45cc-842b-b495706a94dd@example.test', 'Tom Hale', 'buyer', NULL, '$argon2id$v=19$m=19456,t=2,p=1$UvVHTzkBfmLHhlUbgYQnhw$/kAG9jhrQYihHs1CakZuUFS46lvm/DJJzfyCA/mz3bY', 'en', true, NULL, '2027-01-09 07:34:04.534+00');
INSERT INTO public.approvals VALUES ('a8790eff-bc43-475a-906f-1b9023935b99', 'FOl7ZmFIC9kenFQvKDQ-urpfKetfsX_Rv2d5bw4wQwQ', '{"id":"a8790eff-bc43-475a-906f-1b9023935b99","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"1b261e89-68af-4053-b24b-dbee275024e0","photos":[{"key":"d120d1d2fe91e0bd5437ee06f5aa335e","url":"/media/d120d1d2fe91e0bd5437ee06f5aa335e","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T07:34:04.519Z","statusHistory":[{"status":"draft","at":"2027-01-09T07:34:04.494Z"},{"status":"pending","at":"2027-01-09T07:34:04.494Z"},{"status":"approved","at":"2027-01-09T07:34:04.519Z"}],"version":2,"contentVersion":1,"createdAt":"2027-01-09T07:34:04.494Z","updatedAt":"2027-01-09T07:34:04.519Z"}');
INSERT INTO public.approvals VALUES ('cc0b1272-41c0-4fbf-b4b6-a9570a63127a', 'JJPm3V4wzEsvJn-GERl0KnvFKtzehcasJ3sVlbAf4og', '{"id":"cc0b1272-41c0-4fbf-b4b6-a9570a63127a","commonName":"Box","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"bdea361b-92b7-4e5b-86b5-95342787b483","photos":[{"key":"26b042c0b4ff84f5a496630a768a1b97","url":"/media/26b042c0b4ff84f5a496630a768a1b97","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T07:34:04.698Z","statusHistory":[{"status":"draft","at":"2027-01-09T07:34:04.678Z"},{"status":"pending","at":"2027-01-09T07:34:04.678Z"},{"status":"approved","at":"2027-01-09T07:34:04.698Z"}],"version":2,"contentVersion":1,"createdAt":"2027-01-09T07:34:04.678Z","updatedAt":"2027-01-09T07:34:04.698Z"}');
INSERT INTO public.epochs VALUES (true, '8e5e31f1-f36f-47a2-84fa-b3aff7f1c60b', '2027-01-09 07:34:03.891+00');
INSERT INTO public.listings VALUES ('cc0b1272-41c0-4fbf-b4b6-a9570a63127a', '8730b2b9-267d-4075-b51c-9633afeacbd2', 14, 'withdrawn', '2027-01-09 07:34:04.712+00', 'bdea361b-92b7-4e5b-86b5-95342787b483', 'box acer palmatum bloodgood', NULL, '{"id":"cc0b1272-41c0-4fbf-b4b6-a9570a63127a","commonName":"Box","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"bdea361b-92b7-4e5b-86b5-95342787b483","photos":[{"key":"26b042c0b4ff84f5a496630a768a1b97","url":"/media/26b042c0b4ff84f5a496630a768a1b97","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"withdrawn","rejectionReason":null,"reviewedAt":"2027-01-09T07:34:04.698Z","statusHistory":[{"status":"draft","at":"2027-01-09T07:34:04.678Z"},{"status":"pending","at":"2027-01-09T07:34:04.678Z"},{"status":"approved","at":"2027-01-09T07:34:04.698Z"},{"status":"withdrawn","at":"2027-01-09T07:34:04.712Z"}],"version":3,"contentVersion":3,"createdAt":"2027-01-09T07:34:04.678Z","updatedAt":"2027-01-09T07:34:04.712Z"}');
INSERT INTO public.listings VALUES ('10ef41fe-f510-4fb3-ad3d-e2074dd5f1da', '8730b2b9-267d-4075-b51c-9633afeacbd2', 16, 'rejected', '2027-01-09 07:34:04.61+00', '1b261e89-68af-4053-b24b-dbee275024e0', 'tejo comun acer palmatum bloodgood', NULL, '{"id":"10ef41fe-f510-4fb3-ad3d-e2074dd5f1da","commonName":"Tejo común","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":30,"reserved":null,"lowStockThreshold":5,"locationId":"1b261e89-68af-4053-b24b-dbee275024e0","photos":[{"key":"caa9b44239a3e4c2b39a2560bc6006bc","url":"/media/caa9b44239a3e4c2b39a2560bc6006bc","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"rejected","rejectionReason":"Photo unclear","reviewedAt":"2027-01-09T07:34:04.610Z","statusHistory":[{"status":"draft","at":"2027-01-09T07:34:04.592Z"},{"status":"pending","at":"2027-01-09T07:34:04.592Z"},{"status":"rejected","at":"2027-01-09T07:34:04.610Z","reason":"Photo unclear"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T07:34:04.592Z","updatedAt":"2027-01-09T07:34:04.878Z"}');
INSERT INTO public.listings VALUES ('a8790eff-bc43-475a-906f-1b9023935b99', '8730b2b9-267d-4075-b51c-9633afeacbd2', 17, 'approved', '2027-01-09 07:34:04.519+00', '1b261e89-68af-4053-b24b-dbee275024e0', 'japanese maple acer palmatum bloodgood', NULL, '{"id":"a8790eff-bc43-475a-906f-1b9023935b99","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":15,"reserved":null,"lowStockThreshold":5,"locationId":"1b261e89-68af-4053-b24b-dbee275024e0","photos":[{"key":"d120d1d2fe91e0bd5437ee06f5aa335e","url":"/media/d120d1d2fe91e0bd5437ee06f5aa335e","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T07:34:04.519Z","statusHistory":[{"status":"draft","at":"2027-01-09T07:34:04.494Z"},{"status":"pending","at":"2027-01-09T07:34:04.494Z"},{"status":"approved","at":"2027-01-09T07:34:04.519Z"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T07:34:04.494Z","updatedAt":"2027-01-09T07:34:04.986Z"}');
INSERT INTO public.media VALUES ('d120d1d2fe91e0bd5437ee06f5aa335e', '8730b2b9-267d-4075-b51c-9633afeacbd2', 'VsRfSz3r1XLo3F884eFW645uhVhZn2BBrZ5CZsIejQE', 64, 48, NULL, '2027-01-09 07:34:04.464+00');
INSERT INTO public.media VALUES ('caa9b44239a3e4c2b39a2560bc6006bc', '8730b2b9-267d-4075-b51c-9633afeacbd2', '4x1EVOGfAeL8ml_YVvaDApEhjSpvikcisa-B5rSnyRI', 64, 48, NULL, '2027-01-09 07:34:04.57+00');
INSERT INTO public.media VALUES ('26b042c0b4ff84f5a496630a768a1b97', '8730b2b9-267d-4075-b51c-9633afeacbd2', '4JGjh-kqtXAi0k5dHAFj9WxWPgXowDi2whhW0s7d-fo', 64, 48, NULL, '2027-01-09 07:34:04.664+00');
INSERT INTO public.notifications VALUES ('bee49d4b-080a-4978-9f81-d4d5b84235b3', '8730b2b9-267d-4075-b51c-9633afeacbd2', 4, 'listing_approved', 'a8790eff-bc43-475a-906f-1b9023935b99', '{"listingId": "a8790eff-bc43-475a-906f-1b9023935b99", "plantName": "Japanese Maple"}', false, NULL, '2027-01-09 07:34:04.519+00');
INSERT INTO public.notifications VALUES ('5ac59143-0800-4a41-a8b6-f7fdfd5ccbd9', '8730b2b9-267d-4075-b51c-9633afeacbd2', 6, 'request_new', '4a3c9798-138f-4a2a-a06e-1331846f42a9', '{"quantity": 12, "listingId": "a8790eff-bc43-475a-906f-1b9023935b99", "plantName": "Japanese Maple", "projectName": "Riverside Park"}', false, NULL, '2027-01-09 07:34:04.544+00');
INSERT INTO public.notifications VALUES ('22d303f5-2224-497d-a6c1-6afe5bb703a3', '8730b2b9-267d-4075-b51c-9633afeacbd2', 9, 'listing_rejected', '10ef41fe-f510-4fb3-ad3d-e2074dd5f1da', '{"reason": "Photo unclear", "listingId": "10ef41fe-f510-4fb3-ad3d-e2074dd5f1da", "plantName": "Tejo común"}', false, NULL, '2027-01-09 07:34:04.61+00');
INSERT INTO public.notifications VALUES ('d1138bc9-ae36-48cd-8519-265f51c2a8a7', '8730b2b9-267d-4075-b51c-9633afeacbd2', 13, 'listing_approved', 'cc0b1272-41c0-4fbf-b4b6-a9570a63127a', '{"listingId": "cc0b1272-41c0-4fbf-b4b6-a9570a63127a", "plantName": "Box"}', false, NULL, '2027-01-09 07:34:04.698+00');
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', 'ce483d96-3d39-4ae8-b445-02f0804b3d56', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', '92923e3b-0087-4c79-9212-ae607c3f63b4', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', '873fa4a7-bba3-4b06-9544-2aa9616c83f3', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', 'd185915b-2eef-4cbf-975e-ebdee413a575', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', '61c46f28-1546-4357-a67a-91de72616df7', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', 'ee05a785-b5dc-4efe-9fec-b23f5d9f22e4', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', 'e6028000-3a70-45bd-afff-d1ab3fda37cf', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', 'ab5a9234-fb9b-4fb2-8eeb-f188ab3b2144', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', 'e72bf7d3-8fdb-4891-89e6-9968608c7abe', 'conflict', NULL);
INSERT INTO public.op_outcomes VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', 'e87e827e-5605-4acb-be40-f96a9a6f4854', 'applied', NULL);
INSERT INTO public.organizations VALUES ('21211a71-1c30-4c72-a88b-0f5622bf0365', 'Alder Creek Nursery');
INSERT INTO public.plant_names VALUES ('japanese maple acer palmatum bloodgood');
INSERT INTO public.plant_names VALUES ('box acer palmatum bloodgood');
INSERT INTO public.requests VALUES ('4a3c9798-138f-4a2a-a06e-1331846f42a9', '8730b2b9-267d-4075-b51c-9633afeacbd2', 5, 'a8790eff-bc43-475a-906f-1b9023935b99', '5ce53f6a-43e6-475a-985c-d4401c98e9a8', 'Japanese Maple', 'Riverside Park', 12, '2031-04-01', 'open', '2027-01-09 07:34:04.544+00');
INSERT INTO public.session_tokens VALUES ('2CPiMm1xbb-75dWBgRs_P9OtDGHHzjm31Qn3QmoPopE', 'j8wMuvfXuzgP9U_gwZZbOTFVQVcL7aKGbdv6ICmrGPQ', '2027-01-09 08:34:04.086+00', 'e645c83b-a2aa-4ad1-85c5-9301dc1ad950', 0);
INSERT INTO public.session_tokens VALUES ('4EBi0E6-tQkMrZW8NVBpLnvX6DW5yJJl4iZZvJi8HAE', 'Pg9fiWq9Ni8CgDbNUnrslyUZXECPxBnwDMA0vUdXtgE', '2027-01-09 08:34:04.167+00', 'c99f9611-d798-4ce6-a7da-85f4d6adae68', 0);
INSERT INTO public.session_tokens VALUES ('DWdmlOJiD3I3FHe81Rbxp8_FUy_RGJyjMQv3ZIbf1g4', '8DvEQRgJKJ4TGCH9HShZzTAT-EAvIcPO0VVU1re_Y0U', '2027-01-09 08:34:04.536+00', 'b1787f94-476a-4a43-8735-ffecc2dc401b', 0);
INSERT INTO public.session_tokens VALUES ('Ret_8GUoFK-5pYy1ulIBtHrTV390Pm1un5uPYUie-Rw', 'krsQpGI_6EDFd27P8CU5Ee8429iF_YhI75LY8khEP9M', '2027-01-09 08:34:04.767+00', '641a4eb8-11aa-4965-be70-8911be3b5f50', 0);
INSERT INTO public.sessions VALUES ('e645c83b-a2aa-4ad1-85c5-9301dc1ad950', 'c6fdaf8d-19e5-4906-8c5a-50f3af837334', '2027-04-09 07:34:04.084+00');
INSERT INTO public.sessions VALUES ('c99f9611-d798-4ce6-a7da-85f4d6adae68', 'ae97877b-3ef7-40a8-b474-90bb51803bda', '2027-04-09 07:34:04.162+00');
INSERT INTO public.sessions VALUES ('b1787f94-476a-4a43-8735-ffecc2dc401b', '5ce53f6a-43e6-475a-985c-d4401c98e9a8', '2027-04-09 07:34:04.535+00');
INSERT INTO public.sessions VALUES ('641a4eb8-11aa-4965-be70-8911be3b5f50', 'c6fdaf8d-19e5-4906-8c5a-50f3af837334', '2027-04-09 07:34:04.767+00');
INSERT INTO public.sites VALUES ('1b261e89-68af-4053-b24b-dbee275024e0', '8730b2b9-267d-4075-b51c-9633afeacbd2', 1, '{"id":"1b261e89-68af-4053-b24b-dbee275024e0","supplierId":"8730b2b9-267d-4075-b51c-9633afeacbd2","name":"North Field","addressLine1":"1200 Orchard Road","addressLine2":null,"city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"isPrimary":false,"version":1,"createdAt":"2027-01-09T07:34:04.270Z","updatedAt":"2027-01-09T07:34:04.270Z"}');
INSERT INTO public.stock_events VALUES ('a8790eff-bc43-475a-906f-1b9023935b99', 1, '{"version":1,"at":"2027-01-09T07:34:04.494Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":null,"to":20},"unitPrice":{"from":null,"to":"45.00"},"locationId":{"from":null,"to":"1b261e89-68af-4053-b24b-dbee275024e0"}}');
INSERT INTO public.stock_events VALUES ('10ef41fe-f510-4fb3-ad3d-e2074dd5f1da', 1, '{"version":1,"at":"2027-01-09T07:34:04.592Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":null,"to":20},"unitPrice":{"from":null,"to":"45.00"},"locationId":{"from":null,"to":"1b261e89-68af-4053-b24b-dbee275024e0"}}');
INSERT INTO public.stock_events VALUES ('cc0b1272-41c0-4fbf-b4b6-a9570a63127a', 1, '{"version":1,"at":"2027-01-09T07:34:04.678Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":null,"to":20},"unitPrice":{"from":null,"to":"45.00"},"locationId":{"from":null,"to":"bdea361b-92b7-4e5b-86b5-95342787b483"}}');
INSERT INTO public.stock_events VALUES ('10ef41fe-f510-4fb3-ad3d-e2074dd5f1da', 3, '{"version":3,"at":"2027-01-09T07:34:04.878Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":20,"to":30}}');
INSERT INTO public.stock_events VALUES ('a8790eff-bc43-475a-906f-1b9023935b99', 3, '{"version":3,"at":"2027-01-09T07:34:04.967Z","accountName":"Ana Reyes","reason":"sold","quantity":{"from":20,"to":15}}');
INSERT INTO public.suppliers VALUES ('8730b2b9-267d-4075-b51c-9633afeacbd2', '21211a71-1c30-4c72-a88b-0f5622bf0365', 'Alder Creek Nursery', 'office-3414a0a5-dcbd-49e9-b568-6346efa58248@example.test', 'USD', '1b261e89-68af-4053-b24b-dbee275024e0', 17, '2027-01-09 07:34:04.045+00');
INSERT INTO public.tombstones VALUES ('bdea361b-92b7-4e5b-86b5-95342787b483', '8730b2b9-267d-4075-b51c-9633afeacbd2', 15, 'location', 'Old Yard');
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

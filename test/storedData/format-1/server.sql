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
INSERT INTO public.accounts VALUES ('6ec6ad57-fdbd-4f24-a8d0-d6e1ec603bdd', 'supplier-55ac8ef7-a49e-47e0-981c-f33cfa1de093@example.test', 'Ana Reyes', 'supplier', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', '$argon2id$v=19$m=19456,t=2,p=1$ionza30ZNuy2iooxeYG0OQ$P7Q5agbzCU2kRLFrLC6C2F/vp+QmEt5UccMZUXoihAQ', 'en', true, NULL, '2027-01-09 06:56:54.877+00');
INSERT INTO public.accounts VALUES ('0cd05391-c752-4f7b-a8e9-8ee2c149d868', 'admin-747a7f2a-aabe-46ed-affa-7777cc0af96f@example.test', 'Iris Novak', 'admin', NULL, '$argon2id$v=19$m=19456,t=2,p=1$ionza30ZNuy2iooxeYG0OQ$P7Q5agbzCU2kRLFrLC6C2F/vp+QmEt5UccMZUXoihAQ', 'en', true, NULL, '2027-01-09 06:56:54.964+00');
INSERT INTO public.accounts VALUES ('dc5a4c62-511d-42e7-9614-e6ac5f2f6290', 'buyer-afd4d7d4-4f92-40ec-9b62-8ce42d50a525@example.test', 'Tom Hale', 'buyer', NULL, '$argon2id$v=19$m=19456,t=2,p=1$ionza30ZNuy2iooxeYG0OQ$P7Q5agbzCU2kRLFrLC6C2F/vp+QmEt5UccMZUXoihAQ', 'en', true, NULL, '2027-01-09 06:56:55.241+00');
INSERT INTO public.approvals VALUES ('f313b1c2-4074-4926-bb93-d14168b0beb5', 'R9b2U-NCK3XQLS4gqL-FsS1wwx_uH99E-BxRd8eJs6E', '{"id":"f313b1c2-4074-4926-bb93-d14168b0beb5","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"6f999b5b-048b-4cf7-a436-cf8e906f6b89","photos":[{"key":"a53c4095eb32fbe59bef3e37724f5981","url":"/media/a53c4095eb32fbe59bef3e37724f5981","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T06:56:55.223Z","statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.189Z"},{"status":"pending","at":"2027-01-09T06:56:55.189Z"},{"status":"approved","at":"2027-01-09T06:56:55.223Z"}],"version":2,"contentVersion":1,"createdAt":"2027-01-09T06:56:55.189Z","updatedAt":"2027-01-09T06:56:55.223Z"}');
INSERT INTO public.approvals VALUES ('15b1e613-9612-4e06-8ca4-4ce7656c8bec', 'BV6m96GbvpaeM2ADri5guLahck9NTjoLHk7oeQGF4FQ', '{"id":"15b1e613-9612-4e06-8ca4-4ce7656c8bec","commonName":"Box","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"136620aa-3c94-4b82-b942-ddc909275819","photos":[{"key":"7bb5127f992163738e4d0024a267e40d","url":"/media/7bb5127f992163738e4d0024a267e40d","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T06:56:55.434Z","statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.407Z"},{"status":"pending","at":"2027-01-09T06:56:55.407Z"},{"status":"approved","at":"2027-01-09T06:56:55.434Z"}],"version":2,"contentVersion":1,"createdAt":"2027-01-09T06:56:55.407Z","updatedAt":"2027-01-09T06:56:55.434Z"}');
INSERT INTO public.epochs VALUES (true, '0c0c86a9-03b3-476e-bc73-474e8995d25b', '2027-01-09 06:56:54.603+00');
INSERT INTO public.listings VALUES ('15b1e613-9612-4e06-8ca4-4ce7656c8bec', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 14, 'withdrawn', '2027-01-09 06:56:55.458+00', '136620aa-3c94-4b82-b942-ddc909275819', 'box acer palmatum bloodgood', NULL, '{"id":"15b1e613-9612-4e06-8ca4-4ce7656c8bec","commonName":"Box","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":20,"reserved":null,"lowStockThreshold":5,"locationId":"136620aa-3c94-4b82-b942-ddc909275819","photos":[{"key":"7bb5127f992163738e4d0024a267e40d","url":"/media/7bb5127f992163738e4d0024a267e40d","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"withdrawn","rejectionReason":null,"reviewedAt":"2027-01-09T06:56:55.434Z","statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.407Z"},{"status":"pending","at":"2027-01-09T06:56:55.407Z"},{"status":"approved","at":"2027-01-09T06:56:55.434Z"},{"status":"withdrawn","at":"2027-01-09T06:56:55.458Z"}],"version":3,"contentVersion":3,"createdAt":"2027-01-09T06:56:55.407Z","updatedAt":"2027-01-09T06:56:55.458Z"}');
INSERT INTO public.listings VALUES ('5261b944-c227-489f-932a-722c69879560', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 16, 'rejected', '2027-01-09 06:56:55.333+00', '6f999b5b-048b-4cf7-a436-cf8e906f6b89', 'tejo comun acer palmatum bloodgood', NULL, '{"id":"5261b944-c227-489f-932a-722c69879560","commonName":"Tejo común","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":30,"reserved":null,"lowStockThreshold":5,"locationId":"6f999b5b-048b-4cf7-a436-cf8e906f6b89","photos":[{"key":"cbf36b6c045181d4913e1ffd26ae6ce4","url":"/media/cbf36b6c045181d4913e1ffd26ae6ce4","width":64,"height":48}],"notes":null,"sku":null,"barcode":null,"bed":null,"supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"rejected","rejectionReason":"Photo unclear","reviewedAt":"2027-01-09T06:56:55.333Z","statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.309Z"},{"status":"pending","at":"2027-01-09T06:56:55.309Z"},{"status":"rejected","at":"2027-01-09T06:56:55.333Z","reason":"Photo unclear"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T06:56:55.309Z","updatedAt":"2027-01-09T06:56:55.658Z"}');
INSERT INTO public.listings VALUES ('f313b1c2-4074-4926-bb93-d14168b0beb5', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 17, 'approved', '2027-01-09 06:56:55.223+00', '6f999b5b-048b-4cf7-a436-cf8e906f6b89', 'japanese maple acer palmatum bloodgood', NULL, '{"id":"f313b1c2-4074-4926-bb93-d14168b0beb5","commonName":"Japanese Maple","botanicalName":"Acer palmatum ''Bloodgood''","category":"tree","heightCm":180,"spreadCm":90,"caliperMm":null,"containerSize":"45L","grade":null,"unitPrice":"45.00","quantity":15,"reserved":null,"lowStockThreshold":5,"locationId":"6f999b5b-048b-4cf7-a436-cf8e906f6b89","photos":[{"key":"a53c4095eb32fbe59bef3e37724f5981","url":"/media/a53c4095eb32fbe59bef3e37724f5981","width":64,"height":48}],"notes":null,"sku":"00417","barcode":null,"bed":"B2","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","currency":"USD","status":"approved","rejectionReason":null,"reviewedAt":"2027-01-09T06:56:55.223Z","statusHistory":[{"status":"draft","at":"2027-01-09T06:56:55.189Z"},{"status":"pending","at":"2027-01-09T06:56:55.189Z"},{"status":"approved","at":"2027-01-09T06:56:55.223Z"}],"version":3,"contentVersion":1,"createdAt":"2027-01-09T06:56:55.189Z","updatedAt":"2027-01-09T06:56:55.746Z"}');
INSERT INTO public.media VALUES ('a53c4095eb32fbe59bef3e37724f5981', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 'QHOsT0ZHXeS7t9W_GSbD_NDXl497JnV3XbHeNUKXEpc', 64, 48, NULL, '2027-01-09 06:56:55.158+00');
INSERT INTO public.media VALUES ('cbf36b6c045181d4913e1ffd26ae6ce4', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 'jH9dsfgOAEPzbY2vP7w_8kR_j0kUyd1SwFTjTbMKmus', 64, 48, NULL, '2027-01-09 06:56:55.29+00');
INSERT INTO public.media VALUES ('7bb5127f992163738e4d0024a267e40d', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 'zzn0kH5cGAkQUp8tPcu3LeIeykfMlWeStt_PZ5m8JUk', 64, 48, NULL, '2027-01-09 06:56:55.386+00');
INSERT INTO public.notifications VALUES ('0b9bfb61-89e5-4d1a-982e-21e16425774b', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 4, 'listing_approved', 'f313b1c2-4074-4926-bb93-d14168b0beb5', '{"listingId": "f313b1c2-4074-4926-bb93-d14168b0beb5", "plantName": "Japanese Maple"}', false, NULL, '2027-01-09 06:56:55.223+00');
INSERT INTO public.notifications VALUES ('d1a07d93-90df-4d70-801d-80c982c7c4ba', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 6, 'request_new', 'b3c2973b-8e0e-49d3-9909-b4ab675bacf0', '{"quantity": 12, "listingId": "f313b1c2-4074-4926-bb93-d14168b0beb5", "plantName": "Japanese Maple", "projectName": "Riverside Park"}', false, NULL, '2027-01-09 06:56:55.255+00');
INSERT INTO public.notifications VALUES ('aa2ad1b9-0482-445a-a72b-89a0ff301723', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 9, 'listing_rejected', '5261b944-c227-489f-932a-722c69879560', '{"reason": "Photo unclear", "listingId": "5261b944-c227-489f-932a-722c69879560", "plantName": "Tejo común"}', false, NULL, '2027-01-09 06:56:55.333+00');
INSERT INTO public.notifications VALUES ('6428e27f-2a96-45b1-b878-8de0af81ca70', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 13, 'listing_approved', '15b1e613-9612-4e06-8ca4-4ce7656c8bec', '{"listingId": "15b1e613-9612-4e06-8ca4-4ce7656c8bec", "plantName": "Box"}', false, NULL, '2027-01-09 06:56:55.434+00');
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', '7d03e218-b244-4127-a9a6-c3c649d02f32', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', 'a3ea0796-dbfa-4926-95b4-2b5beef92f43', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', 'b63fd4dd-7cbe-4a9f-82ee-f67e10e1f7a1', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', '15e27e5e-6f3c-4dd1-b21b-ce670fd6a149', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', '39d607a2-accf-4da0-a8ca-585099c28364', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', '5e9ca33e-2afc-4039-a677-e6af684897d8', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', 'dc947e21-5714-4031-b2a1-e4ce953ec8b6', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', '08b7f9d1-4ab8-41ab-bebb-0fb7bd7e6dc9', 'applied', NULL);
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', '605e77f1-ccf6-47d6-89a5-c581dce3a086', 'conflict', NULL);
INSERT INTO public.op_outcomes VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', 'b1d7a311-e05e-4437-8d6b-09fd97abfdd7', 'applied', NULL);
INSERT INTO public.organizations VALUES ('94d5930c-64f5-48c7-a24b-7bbba990e486', 'Alder Creek Nursery');
INSERT INTO public.plant_names VALUES ('japanese maple acer palmatum bloodgood');
INSERT INTO public.plant_names VALUES ('box acer palmatum bloodgood');
INSERT INTO public.requests VALUES ('b3c2973b-8e0e-49d3-9909-b4ab675bacf0', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 5, 'f313b1c2-4074-4926-bb93-d14168b0beb5', 'dc5a4c62-511d-42e7-9614-e6ac5f2f6290', 'Japanese Maple', 'Riverside Park', 12, '2031-04-01', 'open', '2027-01-09 06:56:55.255+00');
INSERT INTO public.session_tokens VALUES ('Hzg64jv1pTEIQ3Pow9_s62wqpZuWcBPVCQIsba2Gyjc', '_MfXHxsPmIztnwKa_n6gDaYmPRMyz5uSQ7rHtwnHtPs', '2027-01-09 07:56:54.885+00', '27b8a0fc-4220-45b5-a777-6ce4b40c3d1e', 0);
INSERT INTO public.session_tokens VALUES ('tocJWwFHG48dPLBOtt6QMJrg977NamiD9pLeHwr6Lak', 'PChfk3ygkCZHOIpNp5oY99M1fqzFLMFX7YRRIFMmNvQ', '2027-01-09 07:56:54.97+00', '0a005903-b02e-414e-a89c-d77132e076b9', 0);
INSERT INTO public.session_tokens VALUES ('q-qh12hL35mKKBQEKHXxhRj6qF6_4dN2CDHkhTQ5vk4', 'FiVVquPAZrqO2j3z1W6scoBJhxu7SXftHxrEfkgcSxA', '2027-01-09 07:56:55.244+00', '3997bd9a-139c-4d47-9bae-60ff9bcc09e5', 0);
INSERT INTO public.session_tokens VALUES ('-_BIidI91QoZ3DT3_HBqOvO2q86NCdyLAMG6EPXJqD0', '52DrZgxuw2DwVujskmm8ubOeOtuNUPaV4Q66KU_FAxY', '2027-01-09 07:56:55.56+00', '0ac9fa03-48ca-4cfa-af0a-8755e7c013e2', 0);
INSERT INTO public.sessions VALUES ('27b8a0fc-4220-45b5-a777-6ce4b40c3d1e', '6ec6ad57-fdbd-4f24-a8d0-d6e1ec603bdd', '2027-04-09 06:56:54.881+00');
INSERT INTO public.sessions VALUES ('0a005903-b02e-414e-a89c-d77132e076b9', '0cd05391-c752-4f7b-a8e9-8ee2c149d868', '2027-04-09 06:56:54.968+00');
INSERT INTO public.sessions VALUES ('3997bd9a-139c-4d47-9bae-60ff9bcc09e5', 'dc5a4c62-511d-42e7-9614-e6ac5f2f6290', '2027-04-09 06:56:55.242+00');
INSERT INTO public.sessions VALUES ('0ac9fa03-48ca-4cfa-af0a-8755e7c013e2', '6ec6ad57-fdbd-4f24-a8d0-d6e1ec603bdd', '2027-04-09 06:56:55.56+00');
INSERT INTO public.sites VALUES ('6f999b5b-048b-4cf7-a436-cf8e906f6b89', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 1, '{"id":"6f999b5b-048b-4cf7-a436-cf8e906f6b89","supplierId":"ba95ea15-a23e-487d-bd30-b7fa0185a33f","name":"North Field","addressLine1":"1200 Orchard Road","addressLine2":null,"city":"McMinnville","region":"Oregon","postcode":"97128","country":"US","lat":45.21,"lng":-123.19,"isPrimary":false,"version":1,"createdAt":"2027-01-09T06:56:55.041Z","updatedAt":"2027-01-09T06:56:55.041Z"}');
INSERT INTO public.stock_events VALUES ('f313b1c2-4074-4926-bb93-d14168b0beb5', 1, '{"version":1,"at":"2027-01-09T06:56:55.189Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":null,"to":20},"unitPrice":{"from":null,"to":"45.00"},"locationId":{"from":null,"to":"6f999b5b-048b-4cf7-a436-cf8e906f6b89"}}');
INSERT INTO public.stock_events VALUES ('5261b944-c227-489f-932a-722c69879560', 1, '{"version":1,"at":"2027-01-09T06:56:55.309Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":null,"to":20},"unitPrice":{"from":null,"to":"45.00"},"locationId":{"from":null,"to":"6f999b5b-048b-4cf7-a436-cf8e906f6b89"}}');
INSERT INTO public.stock_events VALUES ('15b1e613-9612-4e06-8ca4-4ce7656c8bec', 1, '{"version":1,"at":"2027-01-09T06:56:55.407Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":null,"to":20},"unitPrice":{"from":null,"to":"45.00"},"locationId":{"from":null,"to":"136620aa-3c94-4b82-b942-ddc909275819"}}');
INSERT INTO public.stock_events VALUES ('5261b944-c227-489f-932a-722c69879560', 3, '{"version":3,"at":"2027-01-09T06:56:55.658Z","accountName":"Ana Reyes","reason":null,"quantity":{"from":20,"to":30}}');
INSERT INTO public.stock_events VALUES ('f313b1c2-4074-4926-bb93-d14168b0beb5', 3, '{"version":3,"at":"2027-01-09T06:56:55.731Z","accountName":"Ana Reyes","reason":"sold","quantity":{"from":20,"to":15}}');
INSERT INTO public.suppliers VALUES ('ba95ea15-a23e-487d-bd30-b7fa0185a33f', '94d5930c-64f5-48c7-a24b-7bbba990e486', 'Alder Creek Nursery', 'office-9b13787c-2296-4c16-8835-b5ae245d75d7@example.test', 'USD', '6f999b5b-048b-4cf7-a436-cf8e906f6b89', 17, '2027-01-09 06:56:54.847+00');
INSERT INTO public.tombstones VALUES ('136620aa-3c94-4b82-b942-ddc909275819', 'ba95ea15-a23e-487d-bd30-b7fa0185a33f', 15, 'location', 'Old Yard');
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

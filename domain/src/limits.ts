/** Each field's bounds: characters for text, the value for numbers, the count for photos. */
export const FIELD_LIMITS = {
  commonName: { min: 2, max: 80 },
  botanicalName: { min: 0, max: 160 },
  heightCm: { min: 1, max: 3_000 },
  spreadCm: { min: 1, max: 3_000 },
  caliperMm: { min: 1, max: 2_000 },
  containerSize: { min: 0, max: 40 },
  grade: { min: 0, max: 80 },
  unitPrice: { min: 0, max: 1_000_000 },
  quantity: { min: 0, max: 100_000 },
  reserved: { min: 0, max: 100_000 },
  lowStockThreshold: { min: 0, max: 100_000 },
  photos: { min: 1, max: 8 },
  notes: { min: 0, max: 500 },
  sku: { min: 0, max: 64 },
  barcode: { min: 0, max: 200 },
  bed: { min: 0, max: 40 },
  name: { min: 1, max: 60 },
  addressLine1: { min: 0, max: 120 },
  addressLine2: { min: 0, max: 120 },
  city: { min: 0, max: 80 },
  region: { min: 0, max: 80 },
  postcode: { min: 0, max: 20 },
  lat: { min: -90, max: 90 },
  lng: { min: -180, max: 180 },
  reason: { min: 1, max: 500 },
  projectName: { min: 1, max: 120 },
  email: { min: 3, max: 254 },
  password: { min: 8, max: 200 },
  code: { min: 1, max: 40 },
  token: { min: 1, max: 200 },
  q: { min: 0, max: 200 },
} as const;

export const PHOTO_LIMITS = { maxBytes: 10 * 1024 * 1024, longEdgePx: 2048 } as const;

export const MAX_OPS_PER_BATCH = 1_000;

export const SYNC_PAGE = { usual: 500, max: 5_000 } as const;

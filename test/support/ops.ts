import { randomUUID } from 'node:crypto';
import type { Entity, OutboxOp } from '@stockbed/domain';

type Versioned = { id: string; version: number };

function opsOn(entity: Entity) {
  const build = (op: OutboxOp['op'], record: Versioned, payload: unknown): OutboxOp => ({
    id: randomUUID(),
    entity,
    entityId: record.id,
    op,
    payload,
    baseVersion: record.version,
  });
  return {
    create: (payload: unknown, id: string = randomUUID()) =>
      build('create', { id, version: 0 }, payload),
    update: (record: Versioned, payload: unknown) => build('update', record, payload),
    delete: (record: Versioned) => build('delete', record, {}),
  };
}

export const listingOp = opsOn('listing');
export const siteOp = opsOn('location');

/** A further edit of the entity of `previous`, made before that op was sent. */
export const chainedOp = (previous: OutboxOp, payload: unknown): OutboxOp => ({
  ...previous,
  id: randomUUID(),
  op: 'update',
  payload,
  baseVersion: previous.baseVersion + 1,
  after: previous.id,
});

export const siteFields = (changes = {}) => ({
  name: 'North Field',
  addressLine1: '1200 Orchard Road',
  city: 'McMinnville',
  region: 'Oregon',
  postcode: '97128',
  country: 'US',
  lat: 45.21,
  lng: -123.19,
  ...changes,
});

/** Complete enough to submit, once given `locationId` and `photos`. */
export const listingFields = (changes = {}) => ({
  commonName: 'Japanese Maple',
  botanicalName: "Acer palmatum 'Bloodgood'",
  category: 'tree',
  heightCm: 180,
  spreadCm: 90,
  containerSize: '45L',
  unitPrice: '45.00',
  quantity: 20,
  ...changes,
});

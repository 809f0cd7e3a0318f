import { photoKeysOf, type Ledger, type OutboxOp } from '@stockbed/domain';
import { and, count, eq, ne, not } from 'drizzle-orm';
import { isAnyOf } from '../database/sets';
import { parseListing, toPhoto } from '../listings/records';
import { listings } from '../listings/tables';
import { media } from '../media/tables';
import type { SupplierChange } from '../suppliers/changeSupplier';
import { sites } from '../suppliers/tables';
import { opOutcomes, tombstones } from './tables';

type Loader = (change: SupplierChange, ops: OutboxOp[], ledger: Ledger) => Promise<void>;

const loadSites: Loader = async ({ tx, supplier }, _ops, ledger) => {
  const rows = await tx.select().from(sites).where(eq(sites.supplierId, supplier.id));
  for (const { id, record } of rows) ledger.sites.set(id, record);
};

const loadListings: Loader = async ({ tx, supplier }, ops, ledger) => {
  const ids = ops.map((op) => op.entityId);
  const rows = await tx
    .select({ record: listings.record })
    .from(listings)
    .where(isAnyOf(listings.id, ids));
  for (const { record } of rows) {
    const listing = parseListing(record);
    if (listing.supplierId === supplier.id) ledger.listings.set(listing.id, listing);
    else ledger.foreignIds.add(listing.id);
  }
};

/** An id that the supplier does not hold is new, deleted or another supplier's. */
const loadAbsentIds: Loader = async ({ tx, supplier }, ops, ledger) => {
  const ids = ops
    .map((op) => op.entityId)
    .filter((id) => !ledger.listings.has(id) && !ledger.sites.has(id));
  if (ids.length === 0) return;

  const deleted = await tx.select().from(tombstones).where(isAnyOf(tombstones.id, ids));
  for (const { id, entity, supplierId } of deleted) {
    if (supplierId === supplier.id) ledger.tombstones.set(id, { entity, id });
    else ledger.foreignIds.add(id);
  }
  const foreignSites = await tx.select({ id: sites.id }).from(sites).where(isAnyOf(sites.id, ids));
  for (const { id } of foreignSites) ledger.foreignIds.add(id);
};

const loadPhotos: Loader = async ({ tx, supplier }, ops, ledger) => {
  const keys = photoKeysOf(ops);
  if (keys.length === 0) return;
  const rows = await tx
    .select({ key: media.key, width: media.width, height: media.height })
    .from(media)
    .where(and(isAnyOf(media.key, keys), eq(media.supplierId, supplier.id)));
  for (const row of rows) ledger.photos.set(row.key, toPhoto(row));
};

const loadOutcomes: Loader = async ({ tx, supplier }, ops, ledger) => {
  const ids = ops.flatMap((op) => (op.after ? [op.id, op.after] : op.id));
  const rows = await tx
    .select()
    .from(opOutcomes)
    .where(and(isAnyOf(opOutcomes.opId, ids), eq(opOutcomes.supplierId, supplier.id)));
  for (const { opId, outcome, error } of rows) {
    ledger.outcomes.set(opId, { outcome, error: error ?? undefined });
  }
};

const countOtherListings: Loader = async ({ tx, supplier }, ops, ledger) => {
  const siteIds = ops
    .filter((op) => op.entity === 'location' && op.op === 'delete')
    .map((op) => op.entityId);
  if (siteIds.length === 0) return;
  const rows = await tx
    .select({ siteId: listings.locationId, standing: count() })
    .from(listings)
    .where(
      and(
        eq(listings.supplierId, supplier.id),
        isAnyOf(listings.locationId, siteIds),
        ne(listings.status, 'withdrawn'),
        not(isAnyOf(listings.id, [...ledger.listings.keys()])),
      ),
    )
    .groupBy(listings.locationId);
  for (const { siteId, standing } of rows) {
    if (siteId) ledger.otherListingsAt.set(siteId, standing);
  }
};

/** Later ones read what earlier ones found. */
const LOADERS = [
  loadSites,
  loadListings,
  loadAbsentIds,
  loadPhotos,
  loadOutcomes,
  countOtherListings,
];

/** Reads what a batch touches, in the same few queries whatever its size. */
export async function loadLedger(change: SupplierChange, ops: OutboxOp[]): Promise<Ledger> {
  const ledger: Ledger = {
    supplier: change.supplier,
    sites: new Map(),
    listings: new Map(),
    tombstones: new Map(),
    photos: new Map(),
    outcomes: new Map(),
    otherListingsAt: new Map(),
    foreignIds: new Set(),
  };
  for (const load of LOADERS) await load(change, ops, ledger);
  return ledger;
}

import { allow, refuseFields, type Ruling } from '../errors';
import { deleteListing, editListing, unsavedListing } from '../listings/edit';
import { problemsOf } from '../problems';
import { choosePrimary, createSite, deleteSite, editSite } from '../sites/edit';
import type { Site } from '../sites/site';
import type { Ledger } from './ledger';
import { listingPayloadSchema, sitePayloadSchema } from './payloads';
import type { OutboxOp } from './protocol';

function applyListingOp(ledger: Ledger, op: OutboxOp, now: string): Ruling<unknown> {
  const id = op.entityId;
  const before = ledger.listings.get(id) ?? unsavedListing(id, ledger.supplier, now);
  if (op.op === 'delete') {
    const ruling = deleteListing(before);
    if (ruling.ok) {
      ledger.listings.delete(id);
      ledger.tombstones.set(id, { entity: 'listing', id });
    }
    return ruling;
  }

  const payload = listingPayloadSchema.safeParse(op.payload);
  if (!payload.success) return refuseFields(problemsOf(payload.error));
  const { photos: keys, currency = before.currency } = payload.data;
  if (currency !== before.currency) return refuseFields({ currency: 'not_writable' });
  const photos = keys?.flatMap(({ key }) => ledger.photos.get(key) ?? []);
  if (photos?.length !== keys?.length) return refuseFields({ photos: 'unknown_photo' });

  const hasSite = (siteId: string) => ledger.sites.has(siteId);
  const ruling = editListing(before, { ...payload.data, photos }, { now, hasSite });
  if (ruling.ok) ledger.listings.set(id, ruling.value);
  return ruling;
}

function settlePrimary(ledger: Ledger, chosenId = ledger.supplier.primaryLocationId) {
  const primaryLocationId = choosePrimary([...ledger.sites.values()], chosenId);
  ledger.supplier = { ...ledger.supplier, primaryLocationId };
}

function removeSite(ledger: Ledger, { id, name }: Site): Ruling<unknown> {
  const standing = [...ledger.listings.values()].filter(
    (listing) => listing.locationId === id && listing.status !== 'withdrawn',
  );
  const ruling = deleteSite(standing.length + (ledger.otherListingsAt.get(id) ?? 0));
  if (ruling.ok) {
    ledger.sites.delete(id);
    ledger.tombstones.set(id, { entity: 'location', id, name });
    settlePrimary(ledger);
  }
  return ruling;
}

/** Sites made in one batch get distinct times, so that "the oldest" is the one made first. */
function afterEverySite(ledger: Ledger, now: string): string {
  const times = [...ledger.sites.values()].map((site) => Date.parse(site.createdAt) + 1);
  return new Date(Math.max(Date.parse(now), ...times)).toISOString();
}

function applySiteOp(ledger: Ledger, op: OutboxOp, now: string): Ruling<unknown> {
  const id = op.entityId;
  const before = ledger.sites.get(id);
  if (before && op.op === 'delete') return removeSite(ledger, before);

  const edit = sitePayloadSchema.safeParse(op.payload);
  if (!edit.success) return refuseFields(problemsOf(edit.error));
  const ruling = before
    ? allow(editSite(before, edit.data, now))
    : createSite({ id, supplierId: ledger.supplier.id }, edit.data, afterEverySite(ledger, now));
  if (ruling.ok) {
    ledger.sites.set(id, ruling.value);
    settlePrimary(ledger, edit.data.isPrimary ? id : undefined);
  }
  return ruling;
}

/** Applies one op whose version is known to match. A refused op leaves the ledger as it was. */
export const applyOp = (ledger: Ledger, op: OutboxOp, now: string) =>
  op.entity === 'listing' ? applyListingOp(ledger, op, now) : applySiteOp(ledger, op, now);

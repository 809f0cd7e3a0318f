import type { OutboxOp } from '@stockbed/domain';
import type { Client } from './client';
import { makeJpeg } from './jpeg';
import { listingFields, listingOp, siteFields, siteOp } from './ops';

async function bodyOf(call: ReturnType<Client['send']>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Sends one op that must apply, and gives the record that it made. */
export const applied = async (supplier: Client, op: OutboxOp) =>
  (await bodyOf(supplier.post('/outbox', { ops: [op] }))).results[0].record;

export const addSite = (supplier: Client, changes = {}) =>
  applied(supplier, siteOp.create(siteFields(changes)));

export const addPhoto = async (supplier: Client) =>
  bodyOf(supplier.upload('/media', await makeJpeg()));

/** A complete draft, with a new site and photo unless given. Add `action: 'submit'` for a pending one. */
export async function addListing(supplier: Client, changes: Record<string, unknown> = {}) {
  const locationId = changes.locationId ?? (await addSite(supplier)).id;
  const photos = changes.photos ?? [{ key: (await addPhoto(supplier)).key }];
  return applied(supplier, listingOp.create(listingFields({ locationId, photos, ...changes })));
}

/** Approves a pending listing, or rejects it when given a reason. */
export const review = (admin: Client, listing: { id: string; version: number }, reason?: string) =>
  bodyOf(
    admin.post(`/admin/listings/${listing.id}/review`, {
      decision: reason ? 'reject' : 'approve',
      reason,
      version: listing.version,
    }),
  );

export const addApprovedListing = async (supplier: Client, admin: Client, changes = {}) =>
  review(admin, await addListing(supplier, { ...changes, action: 'submit' }));

export const addRequest = (buyer: Client, listing: { id: string }, changes = {}) =>
  bodyOf(
    buyer.post('/marketplace/requests', {
      listingId: listing.id,
      projectName: 'Riverside Park',
      quantity: 12,
      neededBy: '2031-04-01',
      ...changes,
    }),
  );

/** Every item of a paged list. `path` already has a query. */
export async function readPages(client: Client, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await bodyOf(client.get(`${path}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

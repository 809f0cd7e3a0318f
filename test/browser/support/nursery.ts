import { MAX_OPS_PER_BATCH, type Listing, type ListingStatus, type Site } from '@stockbed/domain';
import type { Client } from '../../support/client';
import { listingFields, listingOp } from '../../support/ops';
import type { TestServer } from '../../support/server';
import { addPhoto, addSite, applied, review } from '../../support/stock';

type Supplier = Awaited<ReturnType<TestServer['addSupplier']>>;
type Wanted = Record<string, unknown> & { status?: ListingStatus };

/** A supplier's login and API client, with quick ways to stock it behind the app's back. */
export function stockNursery(supplier: Supplier, admin: Client) {
  const sites: Site[] = [];

  async function addOwnSite(changes = {}): Promise<Site> {
    const site = await addSite(supplier, changes);
    sites.push(site);
    return site;
  }

  const edit = (listing: Listing, changes: object): Promise<Listing> =>
    applied(supplier, listingOp.update(listing, changes));

  const bringTo: Record<ListingStatus, (created: Listing) => Listing | Promise<Listing>> = {
    draft: (created) => created,
    pending: (created) => created,
    approved: (created) => review(admin, created),
    rejected: (created) => review(admin, created, 'Photo unclear'),
    withdrawn: async (created) => edit(await review(admin, created), { action: 'takeDown' }),
  };

  /** Each is complete and approved unless it says otherwise, and stands at the first site. */
  async function addListings(wanted: Wanted[]) {
    const locationId = (sites[0] ?? (await addOwnSite())).id;
    const photos = [{ key: (await addPhoto(supplier)).key }];
    const ops = wanted.map(({ status, ...changes }) => {
      const action = status === 'draft' ? undefined : 'submit';
      return listingOp.create(listingFields({ locationId, photos, action, ...changes }));
    });
    const listings: Listing[] = [];
    while (ops.length > 0) {
      const reply = await supplier.post('/outbox', { ops: ops.splice(0, MAX_OPS_PER_BATCH) });
      for (const { record, error } of reply.body.results) {
        if (error) throw new Error(`A listing was refused: ${JSON.stringify(error)}`);
        listings.push(await bringTo[wanted[listings.length].status ?? 'approved'](record));
      }
    }
    return listings;
  }

  /** What the server holds now. */
  async function onServer() {
    const held = { listings: [] as Listing[], sites: [] as Site[] };
    let page;
    do {
      const query = page ? `?since=${encodeURIComponent(page.cursor)}` : '';
      page = (await supplier.get(`/sync${query}`)).body;
      held.listings.push(...page.listings);
      held.sites.push(...page.locations);
    } while (page.hasMore);
    return held;
  }

  return {
    ...supplier,
    addSite: addOwnSite,
    addListings,
    addListing: async (wanted: Wanted = {}) => (await addListings([wanted]))[0],
    edit,
    onServer,
    listingOnServer: async ({ id }: { id: string }) =>
      (await onServer()).listings.find((listing) => listing.id === id),
  };
}

export type Nursery = ReturnType<typeof stockNursery>;

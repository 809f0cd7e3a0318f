import { expect, test } from 'vitest';
import { listingOp } from '../support/ops';
import { addListing, applied, review } from '../support/stock';
import { onBothServers, pull, push } from './servers';

onBothServers((server) => {
  async function withPendingListing() {
    const [supplier, admin] = [await server.addSupplier(), await server.addAdmin()];
    const listing = await addListing(supplier, { action: 'submit' });
    const decide = (changes = {}) =>
      admin.post(`/admin/listings/${listing.id}/review`, {
        decision: 'approve',
        version: listing.version,
        ...changes,
      });
    return { supplier, admin, listing, decide };
  }

  const idsAt = async (client, path) => (await client.get(path)).body.items.map(({ id }) => id);

  test('approval moves a listing from the queue to the marketplace', async () => {
    const { admin, listing } = await withPendingListing();
    const buyer = await server.addBuyer();
    expect(await idsAt(admin, '/admin/listings?status=pending')).toContain(listing.id);
    expect(await idsAt(buyer, '/marketplace/listings')).not.toContain(listing.id);

    expect(await review(admin, listing)).toMatchObject({
      status: 'approved',
      version: 2,
      reviewedAt: expect.any(String),
    });
    expect(await idsAt(admin, '/admin/listings?status=pending')).not.toContain(listing.id);
    expect(await idsAt(buyer, '/marketplace/listings')).toContain(listing.id);
  });

  test('a rejection needs a reason, and arrives together with its notification', async () => {
    const { supplier, admin, listing, decide } = await withPendingListing();
    expect((await decide({ decision: 'reject', reason: ' ' })).body.error.fields).toHaveProperty(
      'reason',
    );

    const { cursor } = await pull(supplier);
    const rejected = await review(admin, listing, 'Photo unclear');
    expect(await pull(supplier, { since: cursor })).toMatchObject({
      listings: [{ ...rejected, status: 'rejected', rejectionReason: 'Photo unclear' }],
      notifications: [
        {
          type: 'listing_rejected',
          refId: listing.id,
          body: 'Japanese Maple: Photo unclear',
          read: false,
        },
      ],
    });
  });

  test('a review of content that has since changed is a conflict', async () => {
    const { supplier, listing, decide } = await withPendingListing();
    await applied(supplier, listingOp.update(listing, { unitPrice: '450' }));
    expect((await decide()).status).toBe(409);
    expect(await pull(supplier)).toMatchObject({
      listings: [{ status: 'pending' }],
      notifications: [],
    });
  });

  test('a sale during the review neither stops it nor is lost', async () => {
    const { supplier, listing, decide } = await withPendingListing();
    await applied(supplier, listingOp.update(listing, { quantity: 15 }));
    expect((await decide()).body).toMatchObject({ status: 'approved', quantity: 15, version: 3 });
  });

  test('of two decisions at once, one counts', async () => {
    const { supplier, decide } = await withPendingListing();
    const replies = await Promise.all([
      decide(),
      decide({ decision: 'reject', reason: 'Too dark' }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await pull(supplier)).notifications).toHaveLength(1);
  });

  test('a review from before a restore is a conflict', async () => {
    const { supplier, decide } = await withPendingListing();
    const { epoch } = await pull(supplier);
    await server.renewEpoch();
    expect((await decide({ epoch })).status).toBe(409);
    expect((await decide({ epoch: (await pull(supplier)).epoch })).status).toBe(200);
  });

  test("an offline edit of a listing reviewed meanwhile meets the server's status", async () => {
    const { supplier, admin, listing } = await withPendingListing();
    const record = await review(admin, listing);
    expect(await push(supplier, listingOp.update(listing, { quantity: 1 }))).toMatchObject({
      status: 409,
      results: [{ record }],
    });
  });

  test('a read mark travels to colleagues, and another supplier cannot set it', async () => {
    const { supplier, admin, listing } = await withPendingListing();
    await review(admin, listing);
    const { cursor } = await pull(supplier);
    const ids = await idsAt(supplier, '/notifications');

    await (await server.addSupplier()).post('/notifications/read', { ids });
    expect((await pull(supplier, { since: cursor })).notifications).toEqual([]);
    expect((await supplier.post('/notifications/read', { ids })).status).toBe(204);
    expect(await pull(await server.addColleague(supplier), { since: cursor })).toMatchObject({
      listings: [],
      notifications: [{ type: 'listing_approved', read: true }],
    });
  });
});

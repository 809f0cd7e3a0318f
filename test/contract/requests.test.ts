import { expect, test } from 'vitest';
import { listingOp } from '../support/ops';
import { addApprovedListing, addListing, addRequest, applied, review } from '../support/stock';
import { onBothServers, pull } from './servers';

onBothServers((server) => {
  async function withOffer() {
    const [supplier, admin, buyer] = [
      await server.addSupplier(),
      await server.addAdmin(),
      await server.addBuyer(),
    ];
    return { supplier, admin, buyer, listing: await addApprovedListing(supplier, admin) };
  }

  const setStatus = (buyer, { id }, status) =>
    buyer.patch(`/marketplace/requests/${id}`, { status });

  test('a request arrives with its notification and leaves the listing alone', async () => {
    const { supplier, buyer, listing } = await withOffer();
    const { cursor } = await pull(supplier);
    const request = await addRequest(buyer, listing, { neededBy: '2031-01-01' });
    expect(request).toMatchObject({
      status: 'open',
      plantName: 'Japanese Maple',
      neededBy: '2031-01-01',
    });

    const page = await pull(supplier, { since: cursor });
    expect(page.requests).toEqual([request]);
    expect(page).toMatchObject({
      listings: [],
      notifications: [{ type: 'request_new', refId: request.id }],
    });
  });

  test('only an approved listing can be requested', async () => {
    const { supplier, buyer } = await withOffer();
    const pending = await addListing(supplier, { action: 'submit' });
    await expect(addRequest(buyer, pending)).rejects.toThrow('404');
    await expect(addRequest(buyer, { id: crypto.randomUUID() })).rejects.toThrow('404');
  });

  test.each([
    ['quantity', 0],
    ['quantity', 2 ** 40],
    ['neededBy', '2031-02-30'],
    ['projectName', 'a\0b'],
  ])('a request with %j set to %j is refused by name', async (field, value) => {
    const placing = addRequest(
      await server.addBuyer(),
      { id: crypto.randomUUID() },
      { [field]: value },
    );
    await expect(placing).rejects.toThrow(new RegExp(`400.*${field}`));
  });

  test('a buyer changes only their own request', async () => {
    const { supplier, buyer, listing } = await withOffer();
    const request = await addRequest(buyer, listing);
    const { cursor } = await pull(supplier);
    const accepted = { ...request, status: 'accepted' };
    expect((await setStatus(await server.addBuyer(), request, 'closed')).status).toBe(404);
    expect((await setStatus(buyer, request, 'accepted')).body).toEqual(accepted);
    expect((await pull(supplier, { since: cursor })).requests).toEqual([accepted]);
  });

  test("deleting a listing closes its open requests for good, and they keep the plant's name", async () => {
    const { supplier, admin, buyer, listing } = await withOffer();
    const open = [await addRequest(buyer, listing), await addRequest(buyer, listing)];
    await setStatus(buyer, await addRequest(buyer, listing), 'declined');
    const renamed = await applied(supplier, listingOp.update(listing, { commonName: 'Maple' }));
    const rejected = await review(admin, renamed, 'Which maple?');
    const { cursor } = await pull(supplier);
    await applied(supplier, listingOp.delete(rejected));

    const { requests } = await pull(supplier, { since: cursor });
    expect(new Set(requests)).toEqual(
      new Set(open.map((request) => ({ ...request, status: 'closed' }))),
    );
    expect((await setStatus(buyer, open[0], 'open')).status).toBe(409);
  });
});

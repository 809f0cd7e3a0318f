import { expect, test } from 'vitest';
import { listingOp, siteFields, siteOp } from '../support/ops';
import { addApprovedListing, addListing, addSite, applied } from '../support/stock';
import { onBothServers, pull, push } from './servers';

onBothServers((server) => {
  test('an address line that is null is empty, and one that is left out stays', async () => {
    const supplier = await server.addSupplier();
    const site = await addSite(supplier, { postcode: null, country: 'us', isPrimary: null });
    expect(await applied(supplier, siteOp.update(site, { region: null }))).toMatchObject({
      city: 'McMinnville',
      region: '',
      postcode: '',
      country: 'US',
    });
  });

  test('the first site is primary, and choosing another raises no other version', async () => {
    const supplier = await server.addSupplier();
    const [north, south] = [await addSite(supplier), await addSite(supplier, { name: 'South' })];
    expect([north.isPrimary, south.isPrimary]).toEqual([true, false]);

    await applied(supplier, siteOp.update(south, { isPrimary: true }));
    expect(await pull(supplier)).toMatchObject({
      supplier: { primaryLocationId: south.id },
      locations: [
        { id: north.id, isPrimary: false, version: 1 },
        { id: south.id, isPrimary: true, version: 2 },
      ],
    });
  });

  test('deleting the primary promotes the oldest remaining site', async () => {
    const supplier = await server.addSupplier();
    const creates = ['A', 'B', 'C', 'D'].map((name) => siteOp.create(siteFields({ name })));
    await push(supplier, ...creates);
    await applied(supplier, siteOp.delete({ id: creates[0].entityId, version: 1 }));
    const { locations } = await pull(supplier);
    expect(locations).toHaveLength(3);
    expect(locations.filter((site) => site.isPrimary)).toMatchObject([{ name: 'B' }]);
  });

  test("a stale edit of a site conflicts, with the server's record", async () => {
    const supplier = await server.addSupplier();
    const site = await addSite(supplier);
    const record = await applied(supplier, siteOp.update(site, { name: 'Top Field' }));
    expect((await push(supplier, siteOp.update(site, { lat: 45 }))).results).toMatchObject([
      { outcome: 'conflict', record },
    ]);
  });

  test('a site that holds listings cannot be deleted until they have moved', async () => {
    const supplier = await server.addSupplier();
    const [site, other] = [await addSite(supplier), await addSite(supplier)];
    const first = await addListing(supplier, { locationId: site.id });
    const second = await addListing(supplier, { locationId: site.id, action: 'submit' });
    const move = (listing) => listingOp.update(listing, { locationId: other.id });
    const deleteAfter = async (...ops) =>
      (await push(supplier, ...ops, siteOp.delete(site))).results.at(-1);

    expect((await deleteAfter()).error.message).toBe('Move or remove 2 listings first.');
    expect((await deleteAfter(move(first))).error.message).toBe('Move or remove 1 listing first.');
    expect((await deleteAfter(move(second))).outcome).toBe('applied');
  });

  test("a withdrawn listing keeps its deleted site's name, and needs a live site to relist", async () => {
    const supplier = await server.addSupplier();
    const site = await addSite(supplier, { name: 'Old Yard' });
    const listing = await addApprovedListing(supplier, await server.addAdmin(), {
      locationId: site.id,
    });
    const withdrawn = await applied(supplier, listingOp.update(listing, { action: 'takeDown' }));
    await applied(supplier, siteOp.delete(site));
    expect(await pull(supplier)).toMatchObject({
      supplier: { primaryLocationId: null },
      locations: [],
      listings: [{ locationId: site.id }],
      deleted: [{ entity: 'location', id: site.id, name: 'Old Yard' }],
    });

    const relist = (fields) =>
      push(supplier, listingOp.update(withdrawn, { ...fields, action: 'relist' }));
    expect((await relist({})).results[0].error?.fields).toHaveProperty('locationId');
    expect((await relist({ locationId: (await addSite(supplier)).id })).status).toBe(200);
  });
});

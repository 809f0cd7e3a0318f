import { BLANK_LISTING, listingPayloadSchema } from '@stockbed/domain';
import { expect, test } from 'vitest';
import { makeJpeg } from '../support/jpeg';
import { listingOp } from '../support/ops';
import {
  addApprovedListing,
  addListing,
  addPhoto,
  addSite,
  applied,
  review,
} from '../support/stock';
import { onBothServers, pull, push } from './servers';

onBothServers((server) => {
  async function withApprovedListing(changes = {}) {
    const supplier = await server.addSupplier();
    const listing = await addApprovedListing(supplier, await server.addAdmin(), changes);
    return {
      supplier,
      listing,
      edit: (payload) => applied(supplier, listingOp.update(listing, payload)),
    };
  }

  const refusedFields = async (supplier, op) => (await push(supplier, op)).results[0].error?.fields;

  test("a draft needs only a common name, and takes its supplier's currency", async () => {
    const supplier = await server.addSupplier({ currency: 'EUR' });
    expect(await applied(supplier, listingOp.create({ commonName: 'Yew' }))).toMatchObject({
      status: 'draft',
      version: 1,
      currency: 'EUR',
      quantity: null,
      lowStockThreshold: 5,
      supplierId: supplier.supplierId,
    });
    expect(await refusedFields(supplier, listingOp.create({ quantity: 3 }))).toHaveProperty(
      'commonName',
    );
  });

  test('null stands for an empty field, and a price may be a number', async () => {
    const nulls = Object.keys(listingPayloadSchema.shape).map((field) => [field, null]);
    const payload = { ...Object.fromEntries(nulls), commonName: 'Yew', unitPrice: 45.1 };
    expect(await applied(await server.addSupplier(), listingOp.create(payload))).toMatchObject({
      ...BLANK_LISTING,
      commonName: 'Yew',
      unitPrice: '45.10',
      currency: 'USD',
    });
  });

  test('an op may have a UUID of any version or case, and null for what is optional', async () => {
    const id = `ABCDEF01-0000-0000-0000-${crypto.randomUUID().slice(-12)}`;
    const optional = { after: null, epoch: null, createdAt: null, attempts: null };
    const op = { ...listingOp.create({ commonName: 'Yew', currency: 'usd' }, id), ...optional };
    expect((await applied(await server.addSupplier(), op)).id).toBe(id.toLowerCase());
  });

  test('submitting names everything that the listing still lacks', async () => {
    const op = listingOp.create({ commonName: 'Yew', action: 'submit' });
    const fields = await refusedFields(await server.addSupplier(), op);
    expect(Object.keys(fields).sort()).toEqual([
      'heightCm',
      'locationId',
      'photos',
      'quantity',
      'unitPrice',
    ]);
    expect(fields.photos).toBe('Add at least one photo');
  });

  test('an edit cannot leave an approved listing incomplete', async () => {
    const { supplier, listing } = await withApprovedListing();
    expect(
      await refusedFields(supplier, listingOp.update(listing, { quantity: null })),
    ).toHaveProperty('quantity');
  });

  test.each([
    { commonName: 'Red Maple' },
    { botanicalName: 'Acer rubrum' },
    { category: 'shrub' },
    { heightCm: 200 },
    { spreadCm: 100 },
    { caliperMm: 40 },
    { containerSize: '70L' },
    { grade: '8-10 cm' },
    { notes: 'Multi-stem' },
    { unitPrice: '46' },
  ])('changing %j sends an approved listing back to review', async (change) => {
    const { edit } = await withApprovedListing();
    expect((await edit(change)).status).toBe('pending');
  });

  test('reordering photos sends an approved listing back to review', async () => {
    const supplier = await server.addSupplier();
    const photos = [await addPhoto(supplier), await addPhoto(supplier)];
    const listing = await addApprovedListing(supplier, await server.addAdmin(), { photos });
    const reordered = [photos[1], photos[0]];
    expect(await applied(supplier, listingOp.update(listing, { photos: reordered }))).toMatchObject(
      { status: 'pending', photos: reordered },
    );
  });

  test('stock, site, private fields and an equal price keep a listing approved', async () => {
    const { supplier, edit } = await withApprovedListing();
    const { id: locationId } = await addSite(supplier);
    const change = {
      quantity: 3,
      lowStockThreshold: 9,
      locationId,
      sku: '00417',
      barcode: '42',
      bed: 'B2',
      reserved: 4,
    };
    expect(await edit({ ...change, unitPrice: '45' })).toMatchObject({
      ...change,
      unitPrice: '45.00',
      status: 'approved',
    });
  });

  test('a listing is taken down, edited while withdrawn, and relisted for review', async () => {
    const { supplier, edit } = await withApprovedListing();
    const withdrawn = await edit({ action: 'takeDown' });
    const edited = await applied(supplier, listingOp.update(withdrawn, { unitPrice: '50' }));
    const relisted = await applied(supplier, listingOp.update(edited, { action: 'relist' }));
    const repriced = await applied(supplier, listingOp.update(relisted, { unitPrice: '55' }));
    expect([withdrawn, edited, relisted, repriced].map(({ status }) => status)).toEqual([
      'withdrawn',
      'withdrawn',
      'pending',
      'pending',
    ]);
  });

  test('resubmitting clears the rejection reason, and the history keeps it', async () => {
    const supplier = await server.addSupplier();
    const pending = await addListing(supplier, { action: 'submit' });
    const rejected = await review(await server.addAdmin(), pending, 'Photo unclear');
    const edited = await applied(supplier, listingOp.update(rejected, { heightCm: 190 }));
    expect(edited).toMatchObject({ status: 'rejected', rejectionReason: 'Photo unclear' });

    const again = await applied(supplier, listingOp.update(edited, { action: 'submit' }));
    expect(again).toMatchObject({ status: 'pending', rejectionReason: null });
    expect(again.statusHistory.at(-2)).toMatchObject({
      status: 'rejected',
      reason: 'Photo unclear',
    });
  });

  test('an approved listing cannot be deleted or submitted', async () => {
    const { supplier, listing } = await withApprovedListing();
    for (const op of [listingOp.delete(listing), listingOp.update(listing, { action: 'submit' })]) {
      expect((await push(supplier, op)).results[0].error?.code).toBe('wrong_status');
    }
  });

  test.each([
    ['status', 'approved'],
    ['rejectionReason', 'None'],
    ['reviewedAt', '2030-01-01T00:00:00Z'],
    ['supplierId', '5d0c1c0e-7f6b-4c59-9a55-0d6f3f1f7a10'],
    ['currency', 'JPY'],
    ['unitPrice', 0.1 + 0.2],
    ['unitPrice', 1e21],
    ['unitPrice', '1000000.01'],
    ['quantity', 2 ** 60],
    ['quantity', -1],
    ['heightCm', 3001],
    ['notes', 'a\0b'],
    ['notes', 'half \ud83c'],
    ['a\0b', 1],
  ])('a listing with %j set to %j is refused by name', async (field, value) => {
    const supplier = await server.addSupplier();
    const op = listingOp.create({ commonName: 'Yew', [field]: value });
    expect(Object.keys(await refusedFields(supplier, op))).toEqual([field]);
    expect((await pull(supplier)).listings).toEqual([]);
  });

  test('text comes back exactly as it was written', async () => {
    const supplier = await server.addSupplier();
    const text = { commonName: 'Ñandú {"a",\\} 🌳', notes: '"url":"/media/x" $& \\n\n\'NULL\'' };
    await applied(supplier, listingOp.create(text));
    expect((await pull(supplier)).listings).toMatchObject([text]);
  });

  test("another supplier's site or photo cannot be used", async () => {
    const [supplier, rival] = [await server.addSupplier(), await server.addSupplier()];
    const { locationId, photos } = await addListing(rival);
    const create = (fields) =>
      refusedFields(supplier, listingOp.create({ commonName: 'Yew', ...fields }));
    expect(await create({ locationId })).toHaveProperty('locationId');
    expect(await create({ photos })).toHaveProperty('photos');
  });

  test("a photo's key repeats only for the same supplier's same bytes", async () => {
    const [supplier, rival] = [await server.addSupplier(), await server.addSupplier()];
    const jpeg = await makeJpeg({ width: 80, height: 60 });
    const { body: photo } = await supplier.upload('/media', jpeg);
    expect(photo).toEqual({
      key: photo.key,
      url: `${server.url}/media/${photo.key}`,
      width: 80,
      height: 60,
    });
    expect((await supplier.upload('/media', jpeg)).body).toEqual(photo);
    expect((await rival.upload('/media', jpeg)).body.key).not.toBe(photo.key);
    expect((await server.anonymous.get(`/media/${photo.key}?size=thumb`)).status).toBe(200);
    expect((await supplier.upload('/media', Buffer.from('not a picture'))).status).toBe(415);
  });
});

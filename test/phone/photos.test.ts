import { expect, test } from 'vitest';
import { listingFields } from '../support/ops';
import { delayReply, healthy, offline, only, pathOf } from '../support/phone/faults';
import { openNursery, serverForThisFile, wholeStock } from '../support/phone/nursery';
import { addListing, addSite } from '../support/stock';

const server = await serverForThisFile();
const patiently = { timeout: 30_000 };

const submit = (phone, site, photos) =>
  phone.app.listings.create(listingFields({ locationId: site.id, photos, action: 'submit' }));

test('a stalled upload holds up only its own listing and later site deletions', async () => {
  const { phone, supplier, site, maple, onServer } = await openNursery(server);
  const yard = await addSite(supplier, { name: 'Yard' });
  const moving = await addListing(supplier, { locationId: yard.id });
  await phone.app.sync.syncNow();
  await phone.edit(moving, { locationId: site.id, photos: [await phone.takePhoto()] });
  await phone.edit(moving, { quantity: 1 });
  await phone.app.sites.delete(yard);
  await phone.edit(maple, { quantity: 2 });

  const stall = delayReply();
  phone.network = only('/media', stall.fault);
  const syncing = phone.app.sync.syncNow();
  await expect.poll(phone.app.outbox.counts, patiently).toEqual({ waiting: 3, toReview: 0 });
  expect((await onServer()).quantity).toBe(2);

  stall.release();
  await syncing;
  expect(await phone.app.outbox.counts()).toEqual({ waiting: 0, toReview: 0 });
  expect((await wholeStock(supplier)).locations).toMatchObject([{ id: site.id }]);
});

test('a failed upload is marked, and goes up on the next try', async () => {
  const { phone, site, onServer } = await openNursery(server);
  const photos = [await phone.takePhoto(), await phone.takePhoto()];
  const listing = await submit(phone, site, photos);
  phone.network = only('/media', offline);
  await phone.app.sync.syncNow();
  expect(Object.values(await phone.app.outbox.uploadStates(null))).toEqual(['failed', 'local']);

  phone.network = healthy;
  await phone.app.sync.syncNow();
  expect(await onServer(listing)).toMatchObject({ status: 'pending', photos: [{}, {}] });
});

test('two listings that share one photo both get it, from one upload', async () => {
  const { phone, site, onServer } = await openNursery(server);
  const photo = await phone.takePhoto();
  const listings = [await submit(phone, site, [photo]), await submit(phone, site, [photo])];
  await phone.app.sync.syncNow();
  listings.push(await submit(phone, site, [photo]));
  await phone.app.sync.syncNow();

  const keys = await Promise.all(listings.map(async (own) => (await onServer(own)).photos[0].key));
  expect(new Set(keys).size).toBe(1);
  expect(phone.calls.filter((path) => path === '/media')).toHaveLength(1);
});

test('a form that was open while its photo went up saves without a conflict', async () => {
  const { phone, site } = await openNursery(server);
  const seen = await submit(phone, site, [await phone.takePhoto()]);
  await phone.app.sync.syncNow();
  await phone.app.listings.update(seen, { photos: seen.photos, quantity: 4 });
  const [{ op }] = await phone.app.outbox.waiting(10);
  expect(op.edit).toEqual({ quantity: 4, quantityMode: 'set' });
});

test.each([
  ['is gone', (files, name) => files.delete(name)],
  ['is refused', (files, name) => files.set(name, Buffer.from('not a JPEG'))],
])(
  'an unsent photo whose file %s sends its listing to review with all else intact',
  async (_, spoil) => {
    const { phone, site, onServer } = await openNursery(server);
    const listing = await submit(phone, site, [await phone.takePhoto()]);
    spoil(phone.files.photos, [...phone.files.photos.keys()][0]);
    await phone.app.sync.syncNow();

    const [review] = await phone.app.reviews.list();
    expect(review.cause).toBe('photoLost');
    await phone.app.reviews.apply(review);
    await phone.app.sync.syncNow();
    expect(await onServer(listing)).toMatchObject({ status: 'draft', quantity: 20, photos: [] });
  },
);

test("unsent photos are found after the app's folder has moved", async () => {
  const { phone, site, onServer } = await openNursery(server);
  const listing = await submit(phone, site, [await phone.takePhoto()]);
  phone.files.folder = '/after-update';
  await phone.restart();

  const [photo] = (await phone.app.listings.get(listing.id)).photos;
  expect(phone.app.photos.uriOf(photo, 'full')).toMatch(/^file:\/\/\/after-update\//);
  await phone.app.sync.syncNow();
  expect((await onServer(listing)).photos).toHaveLength(1);
});

test('a start removes only the photo files that no op or half-filled form needs', async () => {
  const { phone, site } = await openNursery(server);
  const [queued, inForm] = [
    await phone.takePhoto(),
    await phone.takePhoto(),
    await phone.takePhoto(),
  ];
  await submit(phone, site, [queued]);
  await phone.app.scratch.set('form:listing', { photos: [inForm] });
  await phone.restart();
  const kept = [...phone.files.photos.keys()].map((name) => `local:${name}`);
  expect(kept).toEqual([queued.key, inForm.key]);
});

test('thumbnails follow the first photo of each listing, without being scrolled to', async () => {
  const { phone, maple, onServer } = await openNursery(server);
  const kept = () => [...phone.files.thumbnails];
  await expect.poll(kept, patiently).toEqual([maple.photos[0].key]);
  await phone.edit(maple, { photos: [await phone.takePhoto()] });
  await phone.app.sync.syncNow();
  await expect.poll(kept, patiently).toEqual([(await onServer()).photos[0].key]);
});

test('a photo that went up just before the link dropped shows until its thumbnail is kept', async () => {
  const { phone, site } = await openNursery(server);
  const photo = await phone.takePhoto();
  const file = phone.app.photos.uriOf(photo, 'thumb');
  const { id } = await submit(phone, site, [photo]);
  phone.network = (request, deliver) =>
    pathOf(request) === '/media' ? deliver(request) : offline();
  await phone.app.sync.syncNow();

  const [uploaded] = (await phone.app.listings.get(id)).photos;
  expect(uploaded.key).not.toBe(photo.key);
  expect(phone.app.photos.uriOf(uploaded, 'thumb')).toBe(file);
  await phone.restart();
  expect([phone.app.photos.uriOf(uploaded, 'thumb'), phone.files.photos.size]).toEqual([file, 1]);

  phone.network = healthy;
  await phone.app.sync.syncNow();
  const kept = () => phone.database.all('select key from kept_thumbnails');
  await expect.poll(kept, patiently).toContainEqual({ key: uploaded.key });
  await phone.restart();
  expect(phone.app.photos.uriOf(uploaded, 'thumb')).not.toBe(file);
  expect(phone.files.photos.size).toBe(0);
});

import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { listingFields, listingOp, siteFields } from '../support/ops';
import { healthy, offline, only } from '../support/phone/faults';
import { openNursery, serverInMemory, sold, wholeStock } from '../support/phone/nursery';
import { createClient } from '../support/client';
import { startTestServer } from '../support/server';
import { addListing } from '../support/stock';

async function reviewsAfterSync(phone) {
  await phone.app.sync.syncNow();
  return phone.app.reviews.list();
}

test("after a restore from yesterday's pg_dump, the phone offers all that the server lost", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { phone, supplier, maple } = await openNursery(server);
  const { stdout: dump } = await execa('pg_dump', [server.databaseUrl]);

  const yard = await phone.app.sites.create(siteFields({ name: 'Yard' }));
  const photos = [await phone.takePhoto()];
  const yew = await phone.app.listings.create(
    listingFields({ commonName: 'Yew', locationId: yard.id, photos, action: 'submit' }),
  );
  await phone.edit(maple, sold(15));
  await phone.app.sync.syncNow();
  await phone.restart();
  await phone.edit(maple, sold(13));

  const { mediaDir } = server;
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await execa('psql', ['--quiet', database.url], { input: dump });
  await execa('node', ['--import', 'tsx', 'server/src/manage.ts', 'after-restore'], {
    env: { DATABASE_URL: database.url, MEDIA_DIR: mediaDir },
  });
  const restored = await startTestServer({ databaseUrl: database.url, mediaDir });
  onTestFinished(restored.close);
  phone.network = (request) => fetch(request.url.replace(server.url, restored.url), request);

  expect((await reviewsAfterSync(phone)).map(({ cause }) => cause)).toEqual(
    Array(3).fill('restored'),
  );
  expect(await phone.app.reviews.applyStraightforward()).toBe(3);
  expect(await reviewsAfterSync(phone)).toEqual([]);

  const { listings } = await wholeStock(createClient(restored, supplier.accessToken));
  expect(listings.find(({ id }) => id === maple.id).quantity).toBe(13);
  expect(listings.find(({ id }) => id === yew.id)).toMatchObject({
    status: 'pending',
    locationId: yard.id,
    photos: [{ width: 64 }],
  });
});

test('lost sites are sent again before the listings that stand on them', async () => {
  const server = serverInMemory();
  const { phone, supplier } = await openNursery(server);
  const restore = server.backUp();
  for (let n = 0; n < 12; n++) {
    const site = await phone.app.sites.create(siteFields({ name: `Yard ${n}` }));
    await phone.app.listings.create({ commonName: 'Yew', locationId: site.id });
  }
  await phone.app.sync.syncNow();
  restore();
  await phone.app.sync.syncNow();

  expect(await phone.app.reviews.applyStraightforward()).toBe(24);
  expect(await reviewsAfterSync(phone)).toEqual([]);
  expect((await wholeStock(supplier)).listings).toHaveLength(13);
});

test('an unsent edit does not overwrite the version that a restored server has reused', async () => {
  const server = serverInMemory();
  const { phone, maple, editElsewhere, onServer } = await openNursery(server);
  const restore = server.backUp();
  await phone.edit(maple, { quantity: 15 });
  await phone.app.sync.syncNow();
  await phone.edit(maple, { quantity: 14 });
  restore();
  await editElsewhere({ quantity: 70 });

  const [review] = await reviewsAfterSync(phone);
  expect(review).toMatchObject({ mine: { quantity: 14 }, choices: [{ suggested: null }] });
  expect((await onServer()).quantity).toBe(70);
});

test('a phone that was behind the backup offers nothing', async () => {
  const server = serverInMemory();
  const { phone, maple, editElsewhere } = await openNursery(server);
  const { updatedAt } = await editElsewhere({ quantity: 70 });
  await expect.poll(Date.now).toBeGreaterThan(Date.parse(updatedAt));
  server.backUp()();
  expect(await reviewsAfterSync(phone)).toEqual([]);
  expect((await phone.app.listings.get(maple.id)).quantity).toBe(70);
});

test('a lost deletion and a lost take-down are offered again', async () => {
  const server = serverInMemory();
  const { phone, supplier, site, maple } = await openNursery(server);
  const draft = await addListing(supplier, { locationId: site.id });
  const restore = server.backUp();
  await phone.app.sync.syncNow();
  await phone.app.listings.delete(draft);
  await phone.edit(maple, { action: 'takeDown' });
  await phone.app.sync.syncNow();
  restore();

  for (const review of await reviewsAfterSync(phone)) await phone.app.reviews.apply(review);
  await phone.app.sync.syncNow();
  expect((await wholeStock(supplier)).listings).toMatchObject([
    { id: maple.id, status: 'withdrawn' },
  ]);
});

test('two phones that both send a lost listing again make one listing', async () => {
  const server = serverInMemory();
  const { phone, supplier, addPhone } = await openNursery(server);
  const restore = server.backUp();
  await phone.app.listings.create({ commonName: 'Yew' });
  await phone.app.sync.syncNow();
  const phones = [phone, await addPhone()];
  restore();

  for (const each of phones) await each.app.reviews.apply((await reviewsAfterSync(each))[0]);
  for (const each of phones) await each.app.sync.syncNow();
  expect((await wholeStock(supplier)).listings).toHaveLength(2);
});

test('a comparison that is cut off half way goes on after a restart', async () => {
  const server = serverInMemory();
  const { phone, supplier } = await openNursery(server);
  await supplier.post('/outbox', {
    ops: Array.from({ length: 600 }, () => listingOp.create({ commonName: 'Box' })),
  });
  const restore = server.backUp();
  await phone.app.listings.create({ commonName: 'Yew' });
  await phone.app.sync.syncNow();
  restore();

  phone.network = only('/sync', (request, deliver) => {
    phone.network = offline;
    return deliver(request);
  });
  await phone.app.sync.syncNow();
  await phone.restart();
  expect(await phone.app.listings.count({})).toBe(602);

  phone.network = healthy;
  expect(await reviewsAfterSync(phone)).toMatchObject([{ mine: { commonName: 'Yew' } }]);
});

test.each([
  ['listings', listingFields({ commonName: 'Yew' }), { bed: 'C3' }],
  ['sites', siteFields({ name: 'Yard' }), { city: 'Dayton' }],
])('a form that outlives one of the %s can be saved as new, whole', async (kind, fields, edit) => {
  const server = serverInMemory();
  const { phone } = await openNursery(server);
  const restore = server.backUp();
  const { id } = await phone.app[kind].create(fields);
  const shown = [...(await phone.app.listings.find({})), ...(await phone.app.sites.list())];
  const inForm = shown.find((record) => record.id === id);
  await phone.app[kind].delete(inForm);
  await phone.app.sync.syncNow();
  restore();
  await phone.app.sync.syncNow();
  await phone.app[kind].update(inForm, edit);

  const [review] = await reviewsAfterSync(phone);
  expect(review).toMatchObject({ intent: 'recreate', mine: { ...fields, ...edit } });
  await phone.app.reviews.apply(review);
  expect(await reviewsAfterSync(phone)).toEqual([]);
});

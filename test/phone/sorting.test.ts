import { expect, test } from 'vitest';
import { siteFields } from '../support/ops';
import { serverInMemory, signedInPhone } from '../support/phone/nursery';

async function createEmptyApp(server = serverInMemory()) {
  const phone = await signedInPhone(server, await server.addSupplier());
  return phone.app;
}

test.each(['name', 'bed'])('the %s sort orders container sizes numerically', async (sort) => {
  const app = await createEmptyApp();
  for (const containerSize of ['#15', '#7', '#2.5']) {
    await app.listings.create({ commonName: 'Linden', bed: 'A1', containerSize });
  }

  const listings = await app.listings.find({}, { sort });

  expect(listings.map((listing) => listing.containerSize)).toEqual(['#2.5', '#7', '#15']);
});

test('the name sort compares the whole common name before any other field', async () => {
  const app = await createEmptyApp();
  await app.listings.create({ commonName: 'Rose of Sharon', botanicalName: 'Hibiscus syriacus' });
  await app.listings.create({ commonName: 'Rose', botanicalName: 'Rosa rugosa' });

  const listings = await app.listings.find({}, { sort: 'name' });

  expect(listings.map((listing) => listing.commonName)).toEqual(['Rose', 'Rose of Sharon']);
});

test('numbers in site names sort numerically', async () => {
  const app = await createEmptyApp();
  for (const name of ['Field 10', 'Field 2']) await app.sites.create(siteFields({ name }));

  const sites = await app.sites.list();

  expect(sites.map((site) => site.name)).toEqual(['Field 2', 'Field 10']);
});

test('numbers in the names of listings under review sort numerically', async () => {
  const server = serverInMemory();
  const app = await createEmptyApp(server);
  const restoreBackup = server.backUp();
  for (const commonName of ['Gisela 12', 'Gisela 5']) await app.listings.create({ commonName });
  await app.sync.syncNow();
  restoreBackup();
  await app.sync.syncNow();

  const reviews = await app.reviews.list();

  expect(reviews.map((review) => review.subject.commonName)).toEqual(['Gisela 5', 'Gisela 12']);
});

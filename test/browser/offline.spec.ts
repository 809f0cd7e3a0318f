import type { Locator } from '@playwright/test';
import { drawPlant } from '../../dev/sample/pictures/drawPlant';
import { addPhoto, review } from '../support/stock';
import { expect, expectAccessible, test } from './fixtures';
import { addSiteByGps, expectTiles, rowOf, startListing, takePhoto } from './support/steps';

const expectPicture = (row: Locator) =>
  expect
    .poll(() =>
      row
        .locator('img')
        .evaluateAll((images: HTMLImageElement[]) =>
          images.some((image) => image.naturalWidth > 0),
        ),
    )
    .toBe(true);

test('a plant listed with no signal survives a restart and reaches the marketplace', async ({
  phone,
  nursery,
  admin,
  buyer,
}) => {
  const twelveMegapixels = await drawPlant(['standard', 'lobed', 'amber'], 'paperbark', 4_000);
  await phone.signIn();
  await expectTiles(phone, { Locations: 0 });
  await phone.setAirplaneMode(true);

  await addSiteByGps(phone, 'North Field');
  await startListing(phone, 'Paperbark maple');
  await takePhoto(phone, twelveMegapixels);
  await phone.tap('Submit for review');
  await expect(phone.text('Waiting to sync')).toBeVisible();

  await phone.restart();
  await expect(phone.text(/^Offline.* 2 changes/)).toBeVisible();
  await phone.openTab('Inventory');
  const row = rowOf(phone, 'Paperbark maple');
  const badge = row.getByLabel('Waiting to sync');
  await expect(badge).toBeVisible();
  await expectPicture(row);
  await row.click();
  await expect(phone.text('Waiting to upload')).toBeVisible();
  await phone.tap('Back');
  expect(await nursery.onServer()).toEqual({ listings: [], sites: [] });

  await phone.setAirplaneMode(false);
  await expect(badge).toBeHidden();
  const [listing] = (await nursery.onServer()).listings;
  const offer = async () =>
    (await buyer.get('/marketplace/listings?q=paperbark')).body.items.find(
      ({ id }) => id === listing.id,
    );
  expect(await offer()).toBeUndefined();

  await review(admin, listing);
  await expect(row).toContainText('Approved');
  expect(await offer()).toMatchObject({
    unitPrice: '45.00',
    quantity: 20,
    photos: [{ width: 2048, height: 1536 }],
  });
});

test('thumbnails show offline, including those never scrolled to @slow', async ({
  phone,
  nursery,
  page,
}) => {
  const names = Array.from({ length: 40 }, (_, index) => `Fern ${index + 10}`);
  const withOwnPhoto = async (commonName: string) => ({
    commonName,
    status: 'draft' as const,
    photos: [{ key: (await addPhoto(nursery)).key }],
  });
  await nursery.addListings(await Promise.all(names.map(withOwnPhoto)));
  await phone.signIn();
  await expectTiles(phone, { 'Total listings': names.length });
  await expect.poll(phone.countStoredThumbnails).toBe(names.length);

  await phone.setAirplaneMode(true);
  await phone.restart();
  await phone.openTab('Inventory');

  for (const name of ['Fern 10', 'Fern 30', 'Fern 49']) {
    await page.getByRole('searchbox').fill(name);
    await expectPicture(rowOf(phone, name));
  }
});

test('a database that will not open is explained, and opens at the next try', async ({
  phone,
  page,
}) => {
  // In a browser, SQLite runs in a worker.
  await page.addInitScript(() => {
    const { Worker } = window;
    window.Worker = new Proxy(Worker, {
      construct() {
        window.Worker = Worker;
        throw new Error('The disk is full');
      },
    });
  });
  await phone.restart();
  await expect(phone.text('Stockbed could not open your inventory')).toBeVisible();
  await expectAccessible(page);

  await phone.tap('Try again');
  await expect(phone.button('Sign in')).toBeVisible();
});

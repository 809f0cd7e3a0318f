import { review } from '../support/stock';
import { expect, expectAccessible, test } from './fixtures';
import {
  addSiteByGps,
  expectTiles,
  openListing,
  quickAdjust,
  rowOf,
  startListing,
  takePhoto,
} from './support/steps';

const MAPLE = 'Japanese Maple';

test('Empty start: a new account sees every tile at 0 and an empty inventory', async ({
  phone,
}) => {
  await phone.signIn();

  await expectTiles(phone, {
    'Total listings': 0,
    'Pending approvals': 0,
    'Open requests': 0,
    Locations: 0,
  });
  await phone.openTab('Inventory');
  await expect(phone.text('No plants yet — add your first listing.')).toBeVisible();
  await expectAccessible(phone.page);
});

test('First site: a site added by GPS becomes primary', async ({ phone, nursery, geolocation }) => {
  await phone.signIn();

  await addSiteByGps(phone, 'North Field');

  await expect(rowOf(phone, 'North Field, Primary')).toBeVisible();
  await expectTiles(phone, { Locations: 1 });
  await expect.poll(nursery.onServer).toMatchObject({
    sites: [
      {
        name: 'North Field',
        isPrimary: true,
        lat: geolocation.latitude,
        lng: geolocation.longitude,
      },
    ],
  });
});

test('Submit listing: a listing with a photo becomes pending', async ({ phone, nursery }) => {
  const site = await nursery.addSite();
  await phone.signIn();

  await startListing(phone, MAPLE);
  await takePhoto(phone);
  await phone.tap('Submit for review');

  await expect(phone.text('Pending')).toBeVisible();
  await phone.tap('Back');
  await expectTiles(phone, { 'Pending approvals': 1 });
  await expect.poll(nursery.onServer).toMatchObject({
    listings: [{ status: 'pending', unitPrice: '45.00', quantity: 20, locationId: site.id }],
  });
});

test('Missing photo: a listing without one cannot be submitted', async ({ phone, nursery }) => {
  await nursery.addSite();
  await phone.signIn();

  await startListing(phone, MAPLE);
  await phone.tap('Submit for review');

  await expect(phone.text('Add at least one photo')).toBeInViewport();
  await expect(phone.field('Common name')).toHaveValue(MAPLE);
  expect((await nursery.onServer()).listings).toEqual([]);
});

test('Rejection: a push arrives and the detail shows the reason', async ({
  phone,
  nursery,
  admin,
}) => {
  const listing = await nursery.addListing({ status: 'pending' });
  await phone.signIn();
  await expectTiles(phone, { 'Pending approvals': 1 });

  await review(admin, listing, 'Photo unclear');

  await phone.banner.getByText(`${MAPLE}: Photo unclear`).click();
  await expect(phone.text('Reason for rejection')).toBeVisible();
  await expect(phone.text('Rejected').first()).toBeVisible();
  await expect(phone.text('Photo unclear').first()).toBeInViewport();
});

test('Quantity on approved listing: it stays approved and counts as low stock', async ({
  phone,
  nursery,
  page,
}) => {
  const [listing] = await nursery.addListings([{ quantity: 20 }, { commonName: 'Hornbeam' }]);
  await phone.signIn();
  await openListing(phone, MAPLE);

  await quickAdjust(phone, 'Quantity', '3');

  await expect
    .poll(() => nursery.listingOnServer(listing))
    .toMatchObject({ quantity: 3, status: 'approved' });
  await phone.tap('Back');
  await page.getByRole('checkbox', { name: 'Low stock' }).click();
  await expect(rowOf(phone, 'Hornbeam')).toBeHidden();
  await expect(rowOf(phone, MAPLE)).toContainText('Approved');
});

test('Price on approved listing: it goes back to pending', async ({ phone, nursery }) => {
  const listing = await nursery.addListing();
  await phone.signIn();
  await openListing(phone, MAPLE);

  await quickAdjust(phone, 'Unit price', '49.50');

  await expect(phone.text('Pending')).toBeVisible();
  await expect
    .poll(() => nursery.listingOnServer(listing))
    .toMatchObject({ unitPrice: '49.50', status: 'pending' });
});

test('Take down: the listing is withdrawn and leaves the total', async ({ phone, nursery }) => {
  const listing = await nursery.addListing();
  await phone.signIn();
  await expectTiles(phone, { 'Total listings': 1 });
  await openListing(phone, MAPLE);

  await phone.tap('Take down');

  await expect(phone.text('Withdrawn').first()).toBeVisible();
  await phone.tap('Back');
  await expectTiles(phone, { 'Total listings': 0 });
  await expect.poll(() => nursery.listingOnServer(listing)).toMatchObject({ status: 'withdrawn' });
});

test('Offline edit: the badge shows, and clears after reconnecting', async ({ phone, nursery }) => {
  const listing = await nursery.addListing({ quantity: 20 });
  await phone.signIn();
  await openListing(phone, MAPLE);
  await phone.setAirplaneMode(true);

  await quickAdjust(phone, 'Quantity', '14');

  await expect(phone.text('Waiting to sync')).toBeVisible();
  expect(await nursery.listingOnServer(listing)).toMatchObject({ quantity: 20 });

  await phone.setAirplaneMode(false);

  await expect(phone.text('Waiting to sync')).toBeHidden({ timeout: 30_000 });
  expect(await nursery.listingOnServer(listing)).toMatchObject({ quantity: 14 });
});

test('Site with listings: deleting it is blocked, naming the active ones', async ({
  phone,
  nursery,
}) => {
  await nursery.addListings([
    { status: 'approved' },
    { status: 'pending' },
    { status: 'withdrawn' },
  ]);
  await phone.signIn();
  await phone.openTab('Locations');
  await rowOf(phone, 'North Field').click();

  await phone.tap('Delete');

  await expect(phone.text('Move or remove 2 listings first.')).toBeVisible();
  expect((await nursery.onServer()).sites).toHaveLength(1);
});

test('Switch primary: only the chosen site is starred', async ({ phone, nursery, page }) => {
  await nursery.addSite({ name: 'A' });
  await nursery.addSite({ name: 'B' });
  await phone.signIn();
  await phone.openTab('Locations');
  await expect(rowOf(phone, 'A, Primary')).toBeVisible();

  await rowOf(phone, 'B').click();
  await page.getByRole('switch', { name: 'Set as primary' }).click();
  await phone.tap('Save');

  await expect(rowOf(phone, 'B, Primary')).toBeVisible();
  await expect(phone.button(/, Primary/)).toHaveCount(1);
  const primarySites = async () =>
    (await nursery.onServer()).sites.filter((site) => site.isPrimary);
  await expect.poll(primarySites).toMatchObject([{ name: 'B' }]);
});

test('No sign-up: Sign-in offers no way to register', async ({ phone, page }) => {
  await page.goto('/');

  await expect(phone.text('No account? Contact your account manager.')).toBeVisible();
  await expect(page.getByText(/register|sign.?up|create.*account/i)).toHaveCount(0);
  await expect(phone.field('Email')).toBeEmpty();
  await expect(phone.field('Password')).toBeEmpty();
});

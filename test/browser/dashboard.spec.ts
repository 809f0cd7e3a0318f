import type { Route } from '@playwright/test';
import { addRequest } from '../support/stock';
import { expect, expectAccessible, test } from './fixtures';

test('each figure follows the selected site and opens exactly what it counted', async ({
  phone,
  page,
  nursery,
}) => {
  await nursery.addSite();
  const south = await nursery.addSite({ name: 'South Yard' });
  await nursery.addListings([
    { commonName: 'Oak low', quantity: 3 },
    { commonName: 'Oak gone', quantity: 0 },
    { commonName: 'Oak rejected', status: 'rejected' },
    { commonName: 'Oak withdrawn', status: 'withdrawn', quantity: 0 },
    { commonName: 'Oak south', status: 'pending', locationId: south.id },
  ]);
  async function expectToOpen(figure: string | RegExp, names: string[]) {
    await phone.tap(figure);
    for (const name of names) await expect(phone.button(new RegExp(`^Oak ${name}`))).toBeVisible();
    await expect(phone.button(/^Oak /)).toHaveCount(names.length);
    await phone.openTab('Dashboard');
  }

  await phone.signIn();
  await expectToOpen('Total listings: 4', ['low', 'gone', 'rejected', 'south']);
  await expectToOpen('Pending approvals: 1', ['south']);
  await expectToOpen(/^1 listing rejected/, ['rejected']);
  await expectToOpen(/^2 listings low on stock/, ['low', 'gone']);
  await expectToOpen(/^1 listing sold out/, ['gone']);
  await expectAccessible(page);

  await phone.tap('Location: All locations');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'South Yard' }).click();
  await expectToOpen('Total listings: 1', ['south']);
  await expect(phone.text('Needs your attention')).toBeHidden();

  await phone.tap('Locations: 1');
  await expect(phone.button('South Yard')).toBeVisible();
  await expect(phone.button(/^North Field/)).toBeHidden();
  await phone.openTab('Locations');
  await expect(phone.button(/^North Field/)).toBeVisible();
  await expectAccessible(page);
});

test('requests come soonest first, marked when overdue or beyond stock', async ({
  phone,
  page,
  nursery,
  buyer,
}) => {
  const listing = await nursery.addListing();
  await addRequest(buyer, listing, {
    projectName: 'Ring Road',
    quantity: 60,
    neededBy: '2091-04-01',
  });
  await addRequest(buyer, listing, { projectName: 'Old Quay', neededBy: '2020-01-01' });
  const rows = phone.button(/Needed by/);
  async function lookBeforeFirstSync(route: Route) {
    await phone.openTab('Requests');
    await expect(phone.text('Loading your inventory')).toBeVisible();
    await expect(phone.text('No open requests')).toBeHidden();
    await phone.openTab('Dashboard');
    await route.continue();
  }
  await page.route('**/sync*', lookBeforeFirstSync, { times: 1 });

  await phone.signIn();
  await phone.tap('Open requests: 2');
  await expect(rows).toHaveText([
    /45L · 180 cm.*Old Quay.*Needed by 1 Jan 2020.*Open.*Overdue$/,
    /Ring Road.*Needed by 1 Apr 2091.*Open.*Only 20 in stock$/,
  ]);
  await expectAccessible(page);

  await phone.openTab('Dashboard');
  await phone.tap(/^1 request exceeds your stock.*60 wanted, 20 in stock/);
  await expect(rows).toHaveText([/Ring Road/]);
  await rows.click();
  await expect(phone.button('Quick adjust')).toBeVisible();
});

test('the feed works offline and without permission for alerts, and read marks sync later', async ({
  phone,
  page,
  nursery,
}) => {
  await nursery.addListings([{}, { status: 'rejected' }]);
  await page.goto('/');
  await phone.deny('notifications');
  await phone.signIn();
  await phone.tap('Notifications, 2 unread');
  await phone.setAirplaneMode(true);
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(2);
  await expectAccessible(page);

  await phone.tap(/^Listing rejected/);
  await expect(phone.text('Reason for rejection')).toBeVisible();
  await phone.restart();
  await phone.tap('Notifications, 1 unread');
  await phone.tap('Mark all as read');
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);

  await phone.setAirplaneMode(false);
  await expect
    .poll(async () => (await nursery.get('/notifications')).body.items)
    .toMatchObject([{ read: true }, { read: true }]);
  await phone.tap('Back');
  await phone.openTab('Settings');
  await expect(phone.text(/^Off\. Allow them/)).toBeVisible();
});

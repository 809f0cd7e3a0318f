import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Credentials } from '@stockbed/domain';
import { expect, expectAccessible, test } from './fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function signIn(page: Page, { email, password }: Credentials) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await button(page, 'Sign in').click();
}

async function expectFinishedAtEveryWidth(page: Page) {
  await page.waitForLoadState();
  for (const width of [320, 1280]) {
    await page.setViewportSize({ width, height: 900 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    await expectAccessible(page);
  }
}

test('an administrator works through the queue, oldest first', async ({ page, admin, nursery }) => {
  const markup = '<img src=x onerror=alert(1)> & <b>Box</b>';
  const box = await nursery.addListing({ commonName: markup, status: 'pending' });
  const maple = await nursery.edit(await nursery.addListing(), { heightCm: 210 });
  const title = page.getByRole('heading', { level: 1 });
  const reason = page.getByLabel('Reason for rejection');

  await page.goto(`/admin?nursery=${nursery.supplierId}`);
  await expectFinishedAtEveryWidth(page);
  await signIn(page, admin);
  await expect(page.getByRole('listitem')).toContainText([markup, 'Japanese Maple']);
  await expectFinishedAtEveryWidth(page);

  await page.getByRole('link', { name: 'Start reviewing' }).click();
  await expect(title).toHaveText(markup);
  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty(
    'naturalWidth',
    box.photos[0].width,
  );
  await nursery.edit(box, { commonName: 'Common box' });
  await button(page, 'Reject').click();
  await expect(reason).toHaveAccessibleDescription(/^Give a reason/);

  await reason.fill('Photo unclear');
  await button(page, 'Reject').click();
  await expect(page.getByRole('alert')).toContainText('changed while you were looking');
  await expect(title).toHaveText('Common box');
  await expect(reason).toHaveValue('Photo unclear');
  await button(page, 'Reject').click();

  await expect(page.getByRole('status')).toContainText('Common box is rejected');
  await expect(page.getByRole('row', { name: 'Height 180 cm 210 cm' })).toBeVisible();
  await expectFinishedAtEveryWidth(page);
  await button(page, 'Approve').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();

  expect(await nursery.listingOnServer(box)).toMatchObject({ rejectionReason: 'Photo unclear' });
  expect(await nursery.listingOnServer(maple)).toMatchObject({ status: 'approved' });

  await page.goto(`/admin/review/${randomUUID()}`);
  await expect(title).toHaveText('There is no such listing');
  await expectFinishedAtEveryWidth(page);
});

test('price changes are approved together, except those unticked or changed meanwhile', async ({
  page,
  admin,
  nursery,
}) => {
  const names = ['Alder', 'Birch', 'Cedar', 'Dogwood'];
  const repriced = [];
  for (const listing of await nursery.addListings(names.map((commonName) => ({ commonName })))) {
    repriced.push(await nursery.edit(listing, { unitPrice: '49.50' }));
  }
  const box = (name: string) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });

  await page.goto(`/admin/prices?nursery=${nursery.supplierId}`);
  await signIn(page, admin);
  await expect(box('Birch')).toHaveAccessibleName(/\$49\.50 was \$45\.00 \+10%/);
  await expectFinishedAtEveryWidth(page);
  await box('Cedar').uncheck();
  await nursery.edit(repriced[3], { unitPrice: '495.00' });
  await button(page, 'Approve selected').click();

  await expect(page.getByRole('status')).toHaveText('Approved 2 price changes.');
  await expect(page.getByRole('alert')).toContainText('Left out 1 listing');
  await expect(box('Dogwood')).toHaveAccessibleName(/Large: \+1,000%/);
  const now = await Promise.all(repriced.map(nursery.listingOnServer));
  expect(now.map(({ status }) => status)).toEqual(['approved', 'approved', 'pending', 'pending']);
});

test('an administrator sets a password with a mailed code, signs in and signs out', async ({
  page,
  server,
}) => {
  const { email } = await server.addAdmin();
  const password = randomUUID();
  const mailedCode = () => server.mails.find(({ to }) => to === email)?.text.match(/^\w{8}$/m)[0];

  await page.goto('/admin');
  await page.getByRole('link', { name: 'Set or reset your password' }).click();
  await expect(button(page, 'Email me a code')).toBeVisible();
  await expectFinishedAtEveryWidth(page);
  await page.getByLabel('Email').fill(email);
  await button(page, 'Email me a code').click();
  await expect.poll(mailedCode).toBeDefined();

  await page.getByLabel('Code').fill(mailedCode());
  await page.getByLabel('New password').fill('short');
  await button(page, 'Set password').click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await expectFinishedAtEveryWidth(page);
  await page.getByLabel('New password').fill(password);
  await button(page, 'Set password').click();
  await expect(page.getByRole('status')).toContainText('Your password is set');

  await signIn(page, { email, password });
  await button(page, 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

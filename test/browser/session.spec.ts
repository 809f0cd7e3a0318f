import { expect, expectAccessible, test } from './fixtures';
import type { Phone } from './support/phone';

async function trySignIn(phone: Phone, { email, password }) {
  await phone.field('Email').fill(email);
  await phone.field('Password').fill(password);
  await phone.tap('Sign in');
}

async function addSiteOffline(phone: Phone) {
  await expect(phone.text('Get started')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.tap(/^Add your first site/);
  await phone.field('Name').fill('Hill Beds');
  await phone.tap('Use my position');
  await expect(phone.field('Latitude')).not.toBeEmpty();
  await phone.tap('Save');
  await expect(phone.button('Offline · 1 change waiting to sync')).toBeVisible();
}

async function signOutOffline(phone: Phone) {
  await phone.openTab('Settings');
  await phone.tap('Sign out');
  const question = phone.page.getByRole('dialog', { name: 'Sign out?' });
  await expect(question).toContainText('1 change has not been sent.');
  await expect(question).toContainText('signing in again needs a connection');
  await question.getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.setAirplaneMode(false);
}

const siteNames = async (nursery) => (await nursery.onServer()).sites.map(({ name }) => name);

test('Sign-in says what is wrong, and keeps what was typed', async ({
  phone,
  page,
  nursery,
  admin,
}) => {
  await page.goto('/');
  await phone.tap('Sign in');
  await expect(phone.text('This is required')).toHaveCount(2);
  await expect(phone.field('Email')).toBeFocused();

  await trySignIn(phone, admin);
  await expect(phone.text('This account has no supplier access.')).toBeVisible();
  await expectAccessible(page);

  await trySignIn(phone, { email: nursery.email, password: 'not the password' });
  await expect(phone.text('That password is not right.')).toBeVisible();

  await trySignIn(phone, { email: `unknown-${nursery.email}`, password: nursery.password });
  await expect(phone.text('This account has no supplier access.')).toBeVisible();

  await phone.setAirplaneMode(true);
  await trySignIn(phone, nursery);
  await expect(phone.text(/^This needs a connection/)).toBeVisible();
  await phone.setAirplaneMode(false);
  await phone.tap('Sign in');
  await expect(phone.button('Total listings: 0')).toBeVisible();
});

test('a mailed code sets a new password and signs in', async ({ phone, page, nursery, server }) => {
  const { email } = nursery;
  const password = crypto.randomUUID();
  const mailedCode = () =>
    server.mails.find(({ to }) => to === email)?.text.match(/^[A-Z0-9]{8}$/m)?.[0];

  await page.goto('/');
  await phone.field('Email').fill(email);
  await phone.tap('Set or reset your password');
  await phone.tap('Email me a code');

  await phone.field('Code').fill('WRONG');
  await phone.field('New password').fill('short');
  await phone.tap('Save password and sign in');
  await expect(phone.text('Use at least 8 characters')).toBeVisible();

  await phone.field('New password').fill(password);
  await phone.tap('Save password and sign in');
  await expect(phone.text('That code is not right, or it has expired.')).toBeVisible();
  await expectAccessible(page);

  await expect.poll(mailedCode).toBeDefined();
  await phone.field('Code').fill(mailedCode());
  await phone.tap('Save password and sign in');
  await expect(phone.button('Total listings: 0')).toBeVisible();
  expect((await server.anonymous.post('/auth/login', { email, password })).status).toBe(200);
});

test('an expired session returns to Sign-in, and its unsent work goes out afterwards', async ({
  phone,
  nursery,
  server,
}) => {
  await phone.signIn();
  await addSiteOffline(phone);
  const colleague = await server.addColleague(nursery);
  await server.endSessions(nursery);
  await phone.setAirplaneMode(false);
  await expect(phone.text(/^Your session has expired/)).toBeVisible();

  await phone.signIn();
  await expect
    .poll(async () => (await colleague.get('/sync')).body.locations)
    .toMatchObject([{ name: 'Hill Beds' }]);
});

test('a colleague who signs in can send the work that was left on the phone @slow', async ({
  phone,
  page,
  nursery,
  server,
}) => {
  await phone.signIn();
  await addSiteOffline(phone);
  await signOutOffline(phone);

  await trySignIn(phone, await server.addColleague(nursery));
  await expect(phone.text('Ana Reyes has 1 unsent change on this phone')).toBeVisible();
  await expectAccessible(page);
  await phone.tap('Sign in and send it');
  await expect.poll(() => siteNames(nursery)).toEqual(['Hill Beds']);
});

test("another nursery's user must agree before unsent work is erased", async ({
  phone,
  nursery,
  server,
}) => {
  await phone.signIn();
  await addSiteOffline(phone);
  await signOutOffline(phone);

  await trySignIn(phone, await server.addSupplier({ nursery: 'Birch Hollow' }));
  await expect(phone.button('Erase it and sign in')).toBeVisible();
  await expect(phone.button('Sign in and send it')).toBeHidden();
  await phone.tap('Cancel');

  await phone.tap('Sign in');
  await expect(phone.text('Ana Reyes has 1 unsent change on this phone')).toBeVisible();
  await phone.tap('Erase it and sign in');
  await expect(phone.text('Birch Hollow')).toBeVisible();
  await expect(phone.text('Get started')).toBeVisible();
  await expect(phone.button('Locations: 0')).toBeVisible();
  expect(await siteNames(nursery)).toEqual([]);
});

test('Settings syncs on request, and keeps the language, units and digest', async ({
  phone,
  page,
  nursery,
  server,
}) => {
  const { email, password } = nursery;
  const account = async () =>
    (await server.anonymous.post('/auth/login', { email, password })).body.account;
  await nursery.addListing({ heightCm: 175 });
  await phone.signIn();
  await phone.openTab('Settings');
  await expect(phone.text(email)).toBeVisible();
  await phone.tap(/^Sync now/);
  await expect(phone.text('Everything is up to date')).toBeVisible();
  await expect(phone.text(/^Last synced: /)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Email digest' }).click();
  await phone.tap(/^Units/);
  await page.getByRole('radio', { name: 'Feet and inches' }).click();
  await phone.tap(/^Language/);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect.poll(account).toMatchObject({ language: 'es', emailDigest: false });

  await phone.restart();
  await phone.openTab('Inventario');
  await expect(phone.text(/5' 9"/)).toBeVisible();
});

import { siteOp } from '../support/ops';
import { applied } from '../support/stock';
import { expect, expectAccessible, test } from './fixtures';
import type { Phone } from './support/phone';

async function startNewSite(phone: Phone) {
  await phone.openTab('Locations');
  await phone.tap('Add location');
}

test.describe('when the position may not be used', () => {
  test.use({ permissions: [] });

  test('a site is placed by its address and then by the pin', async ({ phone, page, nursery }) => {
    const map = page.getByRole('img', { name: /^Map/ });
    await phone.signIn();
    await startNewSite(phone);
    await phone.field('Name').fill('Hill Beds');
    await phone.tap('Use my position');
    await expect(phone.text('Allow access in Settings')).toBeVisible();

    await phone.field('City').fill('Nowhereatall');
    await phone.tap('Find address on the map');
    await expect(phone.text("Couldn't find that address")).toBeVisible();
    await phone.tap('Save');
    await expect(phone.text(/^Use your position, tap the map/)).toBeInViewport();
    await expectAccessible(page);

    await phone.field('City').fill('Boskoop');
    await phone.tap(/^Country: United States/);
    await expect(page.getByRole('radio').first()).toBeChecked();
    await page.getByRole('searchbox').fill('nether');
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Netherlands' }).click();
    await phone.tap('Find address on the map');
    await expect(phone.text(/^The pin is on the town/)).toBeInViewport();

    const town = await phone.field('Latitude').inputValue();
    await map.click({ position: { x: 60, y: 40 } });
    await expect(phone.field('Latitude')).not.toHaveValue(town);
    const lat = Number(await phone.field('Latitude').inputValue());
    expect(lat).toBeCloseTo(52.07, 1);
    await phone.tap('Save');
    await expect
      .poll(async () => (await nursery.onServer()).sites)
      .toMatchObject([{ name: 'Hill Beds', country: 'NL', lat }]);
  });
});

test('a half-filled site survives a restart, is not left without a question, and saves once @slow', async ({
  phone,
  nursery,
}) => {
  await phone.signIn();
  await startNewSite(phone);
  await phone.field('Name').fill('Hill Beds');
  await phone.field('Latitude').fill('95');
  await phone.field('Longitude').fill('-123,5');
  await phone.tap('Save');
  await expect(phone.text('Enter a number from -90 to 90')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Keep editing');

  // The database takes its work in turn, so the form is on disk by the time a later pull shows.
  await nursery.addSite();
  await expect(phone.text('Your first site is the primary one')).toBeHidden();
  await phone.restart();
  await phone.tap(/^Not saved yet: Hill Beds/);
  await phone.tap('Continue');
  await expect(phone.text('Your unsaved changes are back.')).toBeVisible();
  await phone.field('Latitude').fill('45,25');
  await phone.button('Save').dblclick();
  await expect
    .poll(async () => (await nursery.onServer()).sites)
    .toContainEqual(expect.objectContaining({ name: 'Hill Beds', lat: 45.25, lng: -123.5 }));

  await expect(phone.button('Locations: 2')).toBeVisible();
  await expect(phone.text('Needs your attention')).toBeHidden();
  await phone.openTab('Locations');
  await expect(phone.button('Hill Beds')).toHaveCount(1);
  await phone.tap('Add location');
  await expect(phone.field('Name')).toBeEmpty();
  await phone.field('Name').fill('Second thoughts');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('Add location');
  await expect(phone.field('Name')).toBeEmpty();
});

test('deleting the selected primary site promotes another and shows all sites again @slow', async ({
  phone,
  page,
  nursery,
}) => {
  await nursery.addSite();
  await nursery.addSite({ name: 'South Yard' });
  await phone.signIn();
  await phone.tap('Location: All locations');
  await page.getByRole('radio', { name: 'North Field' }).click();

  await phone.tap('Locations: 1');
  await phone.tap('North Field, Primary');
  await phone.tap('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.button('South Yard, Primary')).toBeVisible();
  await phone.openTab('Dashboard');
  await expect(phone.button('Location: All locations')).toBeVisible();
});

test('a site that a colleague changed meanwhile leads to Review changes @slow', async ({
  phone,
  page,
  nursery,
}) => {
  const site = await nursery.addSite();
  await phone.signIn();
  await phone.tap('Locations: 1');
  await phone.setAirplaneMode(true);
  await phone.tap('North Field, Primary');
  await phone.field('Name').fill('Top Field');
  await phone.tap('Save');
  await expect(phone.button('Top Field, Primary')).toContainText('Waiting to sync');

  await applied(nursery, siteOp.update(site, { city: 'Carlton' }));
  await phone.setAirplaneMode(false);
  await phone.text('Review changes').click();
  await expect(page.getByRole('heading', { name: 'Review changes' })).toBeVisible();
  await phone.tap('Apply');
  await expect
    .poll(async () => (await nursery.onServer()).sites)
    .toMatchObject([{ name: 'Top Field', city: 'Carlton' }]);
});

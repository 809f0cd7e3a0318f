import { expect, expectAccessible, test } from './fixtures';
import type { Phone } from './support/phone';
import { openListing, startListing } from './support/steps';

async function editMaple(phone: Phone) {
  await openListing(phone, 'Japanese Maple');
  await phone.tap('Edit');
}

test('offline, another size of a plant is listed in six taps, and names are suggested', async ({
  nursery,
  phone,
  page,
}) => {
  const maple = await nursery.addListing({ sku: 'ACE-45' });
  const { commonName, botanicalName, category, photos } = maple;
  await phone.signIn();
  await phone.openTab('Inventory');
  await expect(phone.button(/^Japanese Maple/)).toBeVisible();
  await phone.setAirplaneMode(true);

  const taps = await phone.countTaps(async () => {
    await phone.tap(/^Japanese Maple/);
    await phone.tap('Duplicate');
    await expect(phone.field('Container size')).toBeFocused();
    await phone.field('Container size').fill('90L');
    for (const [name, text] of Object.entries({
      'Height, cm': '250',
      'Unit price': '89,50',
      Quantity: '12',
    })) {
      await phone.field(name).click();
      await phone.field(name).fill(text);
    }
    await phone.tap('Submit for review');
  });
  expect(taps).toBe(6);
  await expect(phone.text('Waiting to sync')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Add listing');
  await phone.field('Common name').fill('blood');
  await expect(phone.button(/^Japanese Maple/)).toBeVisible();
  await expectAccessible(page);
  await phone.tap(/^Japanese Maple/);
  await phone.button('Save draft').dblclick();
  await expect(phone.text('Draft saved')).toBeVisible();

  await phone.setAirplaneMode(false);
  const plant = { commonName, botanicalName, category };
  await expect
    .poll(async () => (await nursery.onServer()).listings)
    .toMatchObject([
      { id: maple.id, version: maple.version },
      {
        ...plant,
        photos,
        status: 'pending',
        containerSize: '90L',
        heightCm: 250,
        unitPrice: '89.50',
        quantity: 12,
        sku: null,
      },
      { ...plant, status: 'draft' },
    ]);
});

test('in feet and inches, only a length that was typed over is changed', async ({
  nursery,
  phone,
  page,
}) => {
  const maple = await nursery.addListing({ heightCm: 181, spreadCm: 92, caliperMm: 33 });
  const warning = phone.text(/sends this listing back for review/);
  await phone.signIn();
  await expect(phone.button('Total listings: 1')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.openTab('Settings');
  await phone.tap(/^Units/);
  await page.getByRole('radio', { name: 'Feet and inches' }).click();

  await editMaple(phone);
  await expect(phone.field('Height, ft')).toHaveValue('5');
  await expect(phone.field('Height, in')).toHaveValue('11');
  await expect(warning).toBeHidden();
  await phone.tap('Save changes');

  await phone.tap('Edit');
  await phone.field('Height, ft').fill('7');
  await phone.field('Height, in').fill('');
  await expect(warning).toBeVisible();
  await phone.tap('Save changes');
  await expect(phone.text("7'")).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => nursery.listingOnServer(maple))
    .toMatchObject({
      heightCm: 213,
      spreadCm: 92,
      caliperMm: 33,
      status: 'pending',
      version: maple.version + 1,
    });
});

test('a form survives a kill, and does not overwrite what changed meanwhile @slow', async ({
  nursery,
  phone,
}) => {
  const maple = await nursery.addListing({ quantity: 20 });
  await phone.signIn();
  await editMaple(phone);
  await phone.field('Quantity').fill('18');
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await nursery.edit(maple, { quantity: 7 });
  await phone.restart();
  await phone.openTab('Inventory');
  await expect(phone.button('Adjust quantity of Japanese Maple: 7')).toBeVisible();
  await editMaple(phone);
  await expect(phone.text('Your unsaved changes are back.')).toBeVisible();
  await expect(phone.field('Quantity')).toHaveValue('18');

  await phone.tap('Save changes');
  await expect(phone.button(/^Review changes/)).toBeVisible();
  expect(await nursery.listingOnServer(maple)).toMatchObject({ quantity: 7 });
});

test('a first location can be added from the editor, which keeps what was typed @slow', async ({
  nursery,
  phone,
}) => {
  await phone.signIn();
  await startListing(phone, 'Hornbeam');
  await phone.tap('Add your first location');
  await phone.field('Name').fill('North Field');
  await phone.tap('Use my position');
  await expect(phone.field('Latitude')).not.toBeEmpty();
  await phone.tap('Save');

  await expect(phone.button('Location: North Field')).toBeVisible();
  await phone.tap('Save draft');
  await expect
    .poll(async () => (await nursery.onServer()).listings)
    .toMatchObject([{ commonName: 'Hornbeam', locationId: expect.any(String) }]);
});

test('Finish drafts asks for what each lacks, and offers the same plant’s photos', async ({
  nursery,
  phone,
  page,
}) => {
  const { photos } = await nursery.addListing();
  const yard = await nursery.addSite({ name: 'Yard' });
  const imported = { status: 'draft', photos: [], heightCm: null, locationId: yard.id } as const;
  const [twin, larger] = await nursery.addListings([
    { ...imported, bed: 'B2' },
    { ...imported, bed: 'B10', containerSize: '145L', quantity: null },
  ]);
  await phone.signIn();
  await phone.openTab('Inventory');
  await expect(phone.text('3 listings')).toBeVisible();
  await phone.tap('More actions');
  await phone.tap(/^Finish drafts/);

  await phone.tap('Use this photo');
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await phone.field('Height, cm').fill('170');
  await expectAccessible(page);
  await phone.tap('Submit for review');

  await phone.field('Quantity').fill('4');
  await phone.tap('Submit for review');
  await expect(phone.text('Add at least one photo')).toBeVisible();
  await expect(phone.button('Use this photo')).toBeHidden();
  await phone.tap('Save and skip');
  await expect(phone.text('You submitted 1 listing. 1 draft is left for later.')).toBeVisible();

  await expect
    .poll(() => nursery.listingOnServer(larger))
    .toMatchObject({ status: 'draft', quantity: 4 });
  expect(await nursery.listingOnServer(twin)).toMatchObject({
    status: 'pending',
    heightCm: 170,
    photos,
  });
});

import { addRequest } from '../support/stock';
import { expect, expectAccessible, test } from './fixtures';
import { openListing } from './support/steps';

test('the stock history says who changed what and why, and is still there offline', async ({
  nursery,
  buyer,
  phone,
  page,
}) => {
  const maple = await nursery.addListing({ quantity: 20, sku: '00417' });
  await addRequest(buyer, maple, { projectName: 'Riverside Park' });
  await nursery.edit(maple, { quantity: 17, stockReason: 'loss' });
  async function expectHistory() {
    await openListing(phone, 'Japanese Maple');
    await expect(phone.text('Quantity: 20 → 17')).toBeVisible();
    await expect(phone.text(`Loss · ${nursery.name}`)).toBeVisible();
    await expect(
      page.getByRole('img', { name: 'Quantity over time, from 20 to 17' }),
    ).toBeVisible();
  }

  await phone.signIn();
  await expectHistory();
  await expect(phone.text('Riverside Park')).toBeVisible();
  await expect(phone.text('00417')).toBeVisible();
  await expect(phone.text('Barcode')).toBeHidden();
  await expectAccessible(page);

  await phone.setAirplaneMode(true);
  await phone.restart();
  await expectHistory();
  await expect(phone.text(/as it was last loaded/)).toBeVisible();
});

test('selling out offers to take the listing down, and it can be relisted', async ({
  nursery,
  phone,
  page,
}) => {
  const maple = await nursery.addListing({ quantity: 1 });
  const question = page.getByRole('dialog', { name: 'Take down now?' });
  await phone.signIn();
  await openListing(phone, 'Japanese Maple');

  await phone.tap('Quick adjust');
  await phone.tap('Decrease Quantity');
  await expectAccessible(page);
  await phone.tap('Save');
  await phone.tap('Keep listed');
  await expect
    .poll(() => nursery.listingOnServer(maple))
    .toMatchObject({ quantity: 0, status: 'approved' });

  await phone.tap(/^Take down now\?/);
  await question.getByRole('button', { name: 'Take down' }).click();
  await expect(phone.text('Withdrawn')).toBeVisible();
  await phone.tap('Relist');
  await expect.poll(() => nursery.listingOnServer(maple)).toMatchObject({ status: 'pending' });
});

test('a draft that cannot be submitted says what it lacks, and can be deleted @slow', async ({
  nursery,
  phone,
}) => {
  const draft = await nursery.addListing({
    status: 'draft',
    photos: [],
    heightCm: null,
    unitPrice: null,
  });
  await phone.signIn();
  await openListing(phone, 'Japanese Maple');

  await phone.tap('Submit for review');
  await expect(phone.text('Add at least one photo Fill in: height, unit price')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Cancel');
  await phone.tap('Add a photo');
  await expect(phone.button('Take photo')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Delete');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.text('No plants yet — add your first listing.')).toBeVisible();
  await expect.poll(() => nursery.listingOnServer(draft)).toBeUndefined();
});

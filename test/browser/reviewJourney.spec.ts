import { addRequest } from '../support/stock';
import { expect, test } from './fixtures';
import { expectTiles, startListing, takePhoto } from './support/steps';

test('a listing is rejected at the desk, mended, approved and requested, with no refresh', async ({
  phone,
  nursery,
  otherWindow: desk,
  admin,
  buyer,
}) => {
  const expectPending = (photos: object[]) =>
    expect.poll(nursery.onServer).toMatchObject({ listings: [{ status: 'pending', photos }] });
  const queue = `/admin?nursery=${nursery.supplierId}`;
  await nursery.addSite();
  await phone.signIn();

  await test.step('the supplier submits', async () => {
    await startListing(phone, 'Hornbeam');
    await takePhoto(phone);
    await phone.tap('Submit for review');
    await expectPending([{}]);
    await phone.tap('Back');
  });

  await test.step('the administrator rejects', async () => {
    await desk.goto(queue);
    await desk.getByLabel('Email').fill(admin.email);
    await desk.getByLabel('Password').fill(admin.password);
    await desk.getByRole('button', { name: 'Sign in' }).click();
    await desk.getByRole('link', { name: /^Hornbeam/ }).click();
    await desk.getByRole('textbox', { name: 'Reason for rejection' }).fill('Photo unclear');
    await desk.getByRole('button', { name: 'Reject', exact: true }).click();
  });

  await test.step('a tap on the push shows the reason', async () => {
    await phone.banner.getByText('Listing rejected').click();
    await expect(phone.text('Photo unclear').first()).toBeInViewport();
  });

  await test.step('the supplier adds a photo and submits again', async () => {
    await phone.tap('Edit');
    await takePhoto(phone);
    await phone.tap('Submit for review');
    await expectPending([{}, {}]);
    await expect(phone.text('Pending')).toBeVisible();
    await expect(phone.text('Reason for rejection')).toBeHidden();
  });

  await test.step('the administrator approves', async () => {
    await desk.goto(queue);
    await desk.getByRole('link', { name: /^Hornbeam/ }).click();
    await desk.getByRole('button', { name: 'Approve', exact: true }).click();
    await expect(phone.banner).toContainText('Hornbeam is now on the marketplace.');
    await expect(phone.button('Take down')).toBeVisible();
    await phone.banner.getByLabel('Dismiss').click();
    await phone.tap('Back');
  });

  await test.step('a buyer’s request arrives', async () => {
    await phone.openTab('Requests');
    const [listing] = (await nursery.onServer()).listings;
    await addRequest(buyer, listing, { projectName: 'Riverside Park', quantity: 12 });
    await expect(phone.banner).toContainText('12 × Hornbeam for Riverside Park');
    await expect(phone.button(/^Hornbeam/)).toContainText('Riverside Park');
    await expectTiles(phone, { 'Open requests': 1 });
  });
});

import { addPhoto } from '../support/stock';
import { expect, test } from './fixtures';

test('a second tab says why it cannot open, and starts when the first closes @slow', async ({
  phone,
  context,
}) => {
  await phone.signIn();

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Stockbed is open in another tab')).toBeVisible();

  await phone.page.close();
  await expect(secondTab.getByRole('tablist')).toBeVisible();
});

test('airplane mode breaks the open stream, cuts off photos and survives a reload @slow', async ({
  phone,
  page,
  nursery,
}) => {
  const { url } = await addPhoto(nursery);
  const photoLoads = () =>
    page.evaluate(
      (src) =>
        Object.assign(new Image(), { src })
          .decode()
          .then(
            () => true,
            () => false,
          ),
      `${url}?${Math.random()}`,
    );
  await Promise.all([page.waitForResponse('**/events'), phone.signIn()]);

  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/events')),
    phone.setAirplaneMode(true),
  ]);
  await expect.poll(photoLoads).toBe(false);

  await phone.restart();
  await expect(phone.text(/^Offline/)).toBeVisible();
  expect(await photoLoads()).toBe(false);

  await phone.setAirplaneMode(false);
  await expect.poll(photoLoads).toBe(true);
});

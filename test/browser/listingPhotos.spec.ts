import sharp from 'sharp';
import { makeJpeg } from '../support/jpeg';
import { expect, expectAccessible, test } from './fixtures';
import type { Nursery } from './support/nursery';
import type { Phone } from './support/phone';
import { startListing } from './support/steps';

const COLOURS = { red: [255, 0, 0], green: [0, 255, 0], blue: [0, 0, 255], white: [255, 255, 255] };

const asFile = (buffer: Buffer) => ({ name: 'plant.jpg', mimeType: 'image/jpeg', buffer });

/** Red and green above, blue and white below. */
const quarters = (width: number, height: number) =>
  sharp(Buffer.from(Object.values(COLOURS).flat()), { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .jpeg();

/** A stored photo's size, and the colours of its quarters in reading order. */
async function lookAt({ url }: { url: string }) {
  const image = sharp(await (await fetch(url)).arrayBuffer());
  const { format, width, height } = await image.metadata();
  const pixels = await image.resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  const nameAt = (start: number) =>
    Object.entries(COLOURS).find(([, rgb]) =>
      rgb.every((value, channel) => Math.abs(value - pixels[start + channel]) < 128),
    )?.[0];
  return `${format} ${width}×${height}: ${[0, 3, 6, 9].map(nameAt).join(' ')}`;
}

async function savePhotos(phone: Phone, nursery: Nursery) {
  await phone.setAirplaneMode(true);
  await phone.tap('Save draft');
  await expect(phone.text('Waiting to upload').last()).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect.poll(async () => (await nursery.onServer()).listings).toHaveLength(1);
  await expect(phone.text('Waiting to upload')).toHaveCount(0);
  return (await nursery.onServer()).listings[0].photos;
}

test('what is stored is what the crop frame showed, at no more than 2048 px', async ({
  nursery,
  phone,
  page,
}) => {
  const takePhoto = async (image: ReturnType<typeof quarters>) =>
    phone.pickFile(() => phone.tap('Take photo'), asFile(await image.toBuffer()));
  await phone.signIn();
  await startListing(phone, 'Hornbeam');

  await takePhoto(quarters(2400, 600));
  await phone.tap('Rotate');
  await expectAccessible(page);
  await phone.tap('Use photo');

  await takePhoto(quarters(1000, 625));
  await page.getByRole('radio', { name: 'Square' }).click();
  await phone.button('Zoom in').click({ clickCount: 4 });
  await page.mouse.move(360, 150);
  await page.mouse.down();
  await page.mouse.move(10, 550, { steps: 10 });
  await page.mouse.up();
  await phone.tap('Use photo');

  await takePhoto(quarters(400, 300).withMetadata({ orientation: 6 }));
  await phone.tap('Use photo');

  expect(await Promise.all((await savePhotos(phone, nursery)).map(lookAt))).toEqual([
    'jpeg 512×2048: blue red white green',
    'jpeg 256×256: green green green green',
    'jpeg 300×400: blue red white green',
  ]);
});

test('eight photos at most are kept through a kill, reordered and removed @slow', async ({
  nursery,
  phone,
}) => {
  const widths = [101, 102, 103, 104, 105, 106, 107, 108, 109];
  const files = await Promise.all(widths.map(async (width) => asFile(await makeJpeg({ width }))));
  await phone.signIn();
  await startListing(phone, 'Hornbeam');
  await phone.pickFile(() => phone.tap('Choose from gallery'), files);
  for (let position = 1; position <= 8; position++) {
    await expect(phone.text(`Photo ${position} of 8`)).toBeVisible();
    await phone.tap('Use photo');
  }
  await phone.tap('Photo 8 of 8');
  await expect(phone.button('Move later')).toBeHidden();
  await phone.tap('Close');
  await expect(phone.button('Take photo')).toBeHidden();

  await phone.restart();
  await phone.openTab('Inventory');
  await phone.tap('Add listing');
  await phone.tap('Photo 8 of 8');
  await phone.tap('Make it the cover');
  await phone.tap('Photo 2 of 8');
  await phone.tap('Move later');
  await phone.tap('Photo 4 of 8');
  await phone.tap('Remove photo');

  const photos = await savePhotos(phone, nursery);
  expect(photos.map(({ width }) => width)).toEqual([108, 102, 101, 104, 105, 106, 107]);
});

for (const { permission, refused, other } of [
  { permission: 'camera', refused: 'Take photo', other: 'Choose from gallery' },
  { permission: 'gallery', refused: 'Choose from gallery', other: 'Take photo' },
] as const) {
  test(`with the ${permission} denied, the editor points to Settings and the other source works`, async ({
    phone,
  }) => {
    await phone.signIn();
    await startListing(phone, 'Hornbeam');
    await phone.deny(permission);
    await phone.tap(refused);
    await expect(phone.text('Allow access in Settings')).toBeVisible();

    await phone.pickFile(() => phone.tap(other), asFile(Buffer.from('no photo')));
    await expect(phone.text('That photo could not be opened. Try another.')).toBeVisible();
    await phone.pickFile(() => phone.tap(other), asFile(await makeJpeg()));
    await phone.tap('Use photo');
    await expect(phone.button('Photo 1 of 1')).toBeVisible();
  });
}

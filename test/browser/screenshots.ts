// Takes the README's pictures from the real preview and review desk, on the sample nursery.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { LOGINS } from '../../dev/sample/logins';
import { seedOnce } from '../../dev/sample/seedOnce';
import { openDatabase } from '../../server/src/database/connect';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createTestDatabase } from '../support/database';
import { chromiumOptions } from './support/chromium';
import buildPreview from './support/globalSetup';
import { holdPhone, type Phone } from './support/phone';
import { startPreviewServer } from './support/previewServer';
import { openListing, rowOf } from './support/steps';

const SCREEN = { width: 390, height: 800 };
const PREVIEW_BAR = 32;

const STRIP_STYLE = `
  body { display: flex; width: max-content; gap: 28px; margin: 0; padding: 48px; background: #e8f3ff }
  img { align-self: start; width: ${SCREEN.width}px; border: 8px solid #0c1b33; border-radius: 40px }`;

const save = (name: string, picture: Buffer, width: number) =>
  sharp(picture)
    .resize(width)
    .png({ palette: true, dither: 0.5, effort: 10 })
    .toFile(fileURLToPath(new URL(`../../docs/images/${name}`, import.meta.url)));

const photosShow = (page: Page) =>
  page.waitForFunction(() =>
    [...document.images].every((image) => Object.assign(image, { loading: 'eager' }).complete),
  );

/** The app without the preview's bar, and with room where a phone has its status and home bars. */
async function screenOf({ page }: Phone) {
  await photosShow(page);
  const shot = await page.screenshot({ clip: { x: 0, y: PREVIEW_BAR, ...SCREEN } });
  return sharp(shot).extend({ top: 40, bottom: 24, extendWith: 'copy' }).toBuffer();
}

async function sell(phone: Phone, plants: number) {
  await phone.tap('Quick adjust');
  await phone.page.getByRole('checkbox', { name: 'Sold' }).click();
  await phone.field('Quantity').fill(String(plants));
}

async function* tour(phone: Phone, colleague: Phone) {
  await phone.signIn();
  await phone.text(/wanted, .* in stock/).waitFor();
  yield screenOf(phone);

  await phone.openTab('Inventory');
  await rowOf(phone, 'Bigleaf hydrangea').waitFor();
  yield screenOf(phone);

  await rowOf(phone, 'Japanese maple').first().click();
  await phone.text('Lakeside library garden').waitFor();
  yield screenOf(phone);

  await phone.restart();
  await phone.tap(/^Count stock/);
  await phone.tap('Start counting');
  for (const done of [1, 2, 3, 4, 5, 6]) {
    await phone.tap('Same as before');
    await phone.text(new RegExp(`^${done} of \\d+ counted`)).waitFor();
  }
  for (const digit of '196') await phone.tap(digit);
  await phone.text(/^7 of \d+ counted/).waitFor();
  yield screenOf(phone);

  await phone.restart();
  await openListing(phone, 'Bigleaf hydrangea');
  await phone.setAirplaneMode(true);
  await sell(phone, 25);
  await phone.field('Unit price').fill('19.50');
  await phone.tap('Save');
  await colleague.signIn();
  await openListing(colleague, 'Bigleaf hydrangea');
  await sell(colleague, 10);
  await Promise.all([colleague.page.waitForResponse('**/outbox'), colleague.tap('Save')]);
  await phone.setAirplaneMode(false);
  await phone.tap(/^Review changes/);
  await phone.button('Apply').waitFor();
  await phone.page.getByRole('status').waitFor({ state: 'hidden' });
  yield screenOf(phone);
}

async function saveStrip(page: Page, screens: AsyncIterable<Buffer>) {
  let html = `<!doctype html><style>${STRIP_STYLE}</style>`;
  for await (const screen of screens) {
    html += `<img src="data:image/png;base64,${screen.toString('base64')}">`;
  }
  await page.setContent(html);
  await save('screens.png', await page.locator('body').screenshot(), 2400);
}

async function saveDesk(page: Page) {
  await page.setViewportSize({ width: 1280, height: 850 });
  await page.goto('/admin');
  await page.getByLabel('Email').fill(LOGINS.admin.email);
  await page.getByLabel('Password').fill(LOGINS.admin.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('link', { name: /^Green Giant/ }).click();
  await page.getByAltText(/^Photo 1/).waitFor();
  await photosShow(page);
  await save('desk.png', await page.screenshot(), 1600);
}

async function savePictures(baseURL: string) {
  const browser = await chromium.launch(chromiumOptions());
  const openWindow = () =>
    browser.newPage({
      baseURL,
      viewport: { ...SCREEN, height: SCREEN.height + PREVIEW_BAR },
      deviceScaleFactor: 2,
      locale: 'en-US',
      reducedMotion: 'reduce',
    });
  try {
    const phone = holdPhone(await openWindow(), LOGINS.grower);
    const colleague = holdPhone(await openWindow(), LOGINS.colleague);
    await saveStrip(await openWindow(), tour(phone, colleague));
    await saveDesk(await openWindow());
  } finally {
    await browser.close();
  }
}

await buildPreview();
const database = await createTestDatabase();
const db = openDatabase(database.url);
const mediaDir = await mkdtemp(join(tmpdir(), 'stockbed-media-'));
try {
  // Seeding sets the clock back, which a running server's timers would not survive.
  await migrateDatabase(db);
  await seedOnce({ db, mediaDir });
  const server = await startPreviewServer({ databaseUrl: database.url, mediaDir });
  await savePictures(server.url).finally(server.close);
} finally {
  await db.$client.end();
  await Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);
}

import { expect } from '@playwright/test';
import { makeJpeg } from '../../support/jpeg';
import type { Phone } from './phone';

/** A listing's or a site's row, whose name goes on with its details. */
export const rowOf = (phone: Phone, name: string) => phone.button(new RegExp(`^${name}\\b`));

export async function openListing(phone: Phone, name: string) {
  await phone.openTab('Inventory');
  await rowOf(phone, name).click();
}

export async function expectTiles(phone: Phone, counts: Record<string, number>) {
  await phone.openTab('Dashboard');
  for (const [title, count] of Object.entries(counts)) {
    await expect(phone.button(`${title}: ${count}`)).toBeVisible();
  }
}

export async function addSiteByGps(phone: Phone, name: string) {
  await phone.openTab('Locations');
  await phone.button('Add location').first().click();
  await phone.field('Name').fill(name);
  await phone.tap('Use my position');
  await expect(phone.field('Latitude')).not.toBeEmpty();
  await phone.tap('Save');
  await expect(rowOf(phone, name)).toBeVisible();
}

/** Opens the editor and fills in all that a submission needs, except a photo. */
export async function startListing(phone: Phone, name: string) {
  await phone.openTab('Inventory');
  await phone.button('Add listing').first().click();
  await phone.field('Common name').fill(name);
  await phone.field('Height, cm').fill('175');
  await phone.field('Unit price').fill('45.00');
  await phone.field('Quantity').fill('20');
}

export async function takePhoto(phone: Phone, jpeg?: Buffer) {
  const buffer = jpeg ?? (await makeJpeg({ width: 800, height: 600 }));
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
  await phone.pickFile(() => phone.tap('Take photo'), file);
  await phone.tap('Use photo');
  await expect(phone.button('Use photo')).toBeHidden();
}

export async function quickAdjust(phone: Phone, field: 'Quantity' | 'Unit price', value: string) {
  await phone.tap('Quick adjust');
  await phone.field(field).fill(value);
  await phone.tap('Save');
}

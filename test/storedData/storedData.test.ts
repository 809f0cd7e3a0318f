import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startSession } from '../../server/src/accounts/sessions';
import { openDatabase } from '../../server/src/database/connect';
import { createClient } from '../support/client';
import { createTestDatabase } from '../support/database';
import { createHardware } from '../support/phone/hardware';
import { createPhone } from '../support/phone/phone';
import { startTestServer } from '../support/server';
import { shownByServer, shownOnPhone } from './shown';

// Each folder is what one release stored. They are never edited: migrations must keep them opening.
const FORMATS = readdirSync(import.meta.dirname).filter((name) => name.startsWith('format-'));

async function openServer(folder: string) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const { $client: pool } = openDatabase(database.url);
  await pool.query(readFileSync(join(folder, 'server.sql'), 'utf8'));
  await pool.end();

  const server = await startTestServer({ databaseUrl: database.url });
  onTestFinished(server.close);
  cpSync(join(folder, 'media'), server.mediaDir, { recursive: true });
  return server;
}

async function openPhone(folder: string, server, tokens) {
  const hardware = createHardware();
  hardware.database.exec(readFileSync(join(folder, 'phone.sql'), 'utf8'));
  hardware.keychain.items.set('stockbed.tokens', JSON.stringify(tokens));
  for (const name of readdirSync(join(folder, 'phonePhotos'))) {
    hardware.files.photos.set(name, readFileSync(join(folder, 'phonePhotos', name)));
  }
  const phone = await createPhone(server, hardware);
  onTestFinished(phone.close);
  return phone;
}

test.each(FORMATS)(
  'what was stored in %s opens whole, and its outbox goes through',
  async (format) => {
    const folder = join(import.meta.dirname, format);
    const shown = JSON.parse(readFileSync(join(folder, 'shown.json'), 'utf8'));
    const server = await openServer(folder);
    const tokens = await startSession(server.db, shown.phone.account.id);
    const supplier = createClient(server, tokens.accessToken);
    const { app } = await openPhone(folder, server, tokens);

    expect(await shownByServer(supplier)).toMatchObject(shown.server);
    expect(await shownOnPhone(app)).toMatchObject(shown.phone);
    expect(shown.phone.outbox).toEqual({ waiting: 4, toReview: 1 });

    await app.reviews.apply((await app.reviews.list())[0]);
    expect(await app.sync.syncNow()).toBe(true);
    const listings = await app.listings.find({}, { sort: 'name' });
    expect(listings).toMatchObject([
      { commonName: 'Ash', status: 'pending', syncState: 'synced' },
      { commonName: 'Box', status: 'withdrawn' },
      { commonName: 'Japanese Maple', quantity: 15, unitPrice: '47.50', syncState: 'synced' },
      { commonName: 'Tejo común', quantity: 28, syncState: 'synced' },
    ]);
    for (const { photos } of listings) {
      expect((await supplier.get(`/media/${photos[0].key}`)).status).toBe(200);
    }
  },
);

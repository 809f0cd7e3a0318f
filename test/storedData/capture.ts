// Records what the current code stores, in a new folder beside this file:
//   npx tsx test/storedData/capture.ts format-2
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { listingFields, listingOp, siteFields, siteOp } from '../support/ops';
import { loseReply, only } from '../support/phone/faults';
import { createPhone } from '../support/phone/phone';
import { startTestServer } from '../support/server';
import {
  addApprovedListing,
  addListing,
  addRequest,
  addSite,
  applied,
  review,
} from '../support/stock';
import { shownOnPhone, shownByServer } from './shown';

async function stockTheServer(server, supplier) {
  const admin = await server.addAdmin();
  const at = { locationId: (await addSite(supplier)).id };
  const maple = await addApprovedListing(supplier, admin, { ...at, sku: '00417', bed: 'B2' });
  await addRequest(await server.addBuyer(), maple);
  const yew = await addListing(supplier, { ...at, commonName: 'Tejo común', action: 'submit' });
  await review(admin, yew, 'Photo unclear');

  const yard = await addSite(supplier, { name: 'Old Yard' });
  const box = await addApprovedListing(supplier, admin, { commonName: 'Box', locationId: yard.id });
  await applied(supplier, listingOp.update(box, { action: 'takeDown' }));
  await applied(supplier, siteOp.delete(yard));
  return { maple, yew };
}

/** Leaves a conflict draft, an op whose reply was lost, a chain behind it, and an unsent photo. */
async function workOnThePhone(phone, supplier, { maple, yew }) {
  const { app } = phone;
  await app.session.signIn({ email: supplier.email, password: supplier.password });
  await app.sync.syncNow();
  await applied(supplier, listingOp.update(await app.listings.get(yew.id), { quantity: 30 }));
  await phone.edit(yew, { quantity: 18, quantityMode: 'adjust' });
  await app.sync.syncNow();

  await phone.edit(maple, { quantity: 15, quantityMode: 'adjust', stockReason: 'sold' });
  phone.network = only('/outbox', loseReply);
  await app.sync.syncNow();
  await phone.edit(maple, { unitPrice: '47.50' });
  const { id: locationId } = await app.sites.create(siteFields({ name: 'South', isPrimary: true }));
  const photos = [await phone.takePhoto()];
  await app.listings.create(
    listingFields({ commonName: 'Ash', locationId, photos, action: 'submit' }),
  );
  await app.notifications.markRead();
}

function dumpSqlite(database): string {
  const objects = database.all('select type, name, sql from sqlite_schema where sql is not null');
  const inserts = objects
    .filter(({ type }) => type === 'table')
    .flatMap(({ name }) => {
      const cells = database
        .all(`pragma table_info(${name})`)
        .map((column) => `quote(${column.name})`);
      const rows = database.all(`select ${cells.join()} from ${name}`);
      return rows.map((row) => `insert into ${name} values (${Object.values(row).join(', ')})`);
    });
  const version = `pragma user_version = ${database.get('pragma user_version').user_version}`;
  return [...objects.map(({ sql }) => sql), ...inserts, version, ''].join(';\n');
}

async function dumpPostgres(url: string): Promise<string> {
  const options = '--inserts --no-owner --no-privileges --exclude-schema=graphile_worker';
  const { stdout } = await execa('pg_dump', [...options.split(' '), url]);
  // What is left is plain SQL that any PostgreSQL release reads.
  return stdout.replace(/^(--|\\|SET |SELECT pg_catalog\.set_config|$).*\n/gm, '');
}

const folder = join(import.meta.dirname, process.argv[2]);
await mkdir(folder);
await mkdir(join(folder, 'phonePhotos'));
const server = await startTestServer();
const supplier = await server.addSupplier();
const phone = await createPhone(server);
await workOnThePhone(phone, supplier, await stockTheServer(server, supplier));

const shown = { phone: await shownOnPhone(phone.app), server: await shownByServer(supplier) };
await writeFile(join(folder, 'shown.json'), JSON.stringify(shown));
await writeFile(join(folder, 'phone.sql'), dumpSqlite(phone.database));
await writeFile(join(folder, 'server.sql'), await dumpPostgres(server.databaseUrl));
await cp(server.mediaDir, join(folder, 'media'), { recursive: true });
for (const [name, bytes] of phone.files.photos)
  await writeFile(join(folder, 'phonePhotos', name), bytes);
phone.close();
await server.close();

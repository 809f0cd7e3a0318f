import { afterAll, expect, onTestFinished } from 'vitest';
import { createMemoryServer } from '../../memoryServer/createMemoryServer';
import type { Client } from '../client';
import { listingOp } from '../ops';
import { startTestServer } from '../server';
import { addApprovedListing, addSite, applied } from '../stock';
import { createPhone } from './phone';

/** The real server, for the tests of one file. */
export async function serverForThisFile() {
  const server = await startTestServer();
  afterAll(() => server.close());
  return server;
}

/** The in-memory server, for tests that move the clock. */
export function serverInMemory() {
  const server = createMemoryServer();
  return { ...server, fetch: server.app.fetch };
}

/** Everything that the server holds of a supplier. */
export const wholeStock = async (supplier: Client) => (await supplier.get('/sync?limit=5000')).body;

/** A phone on which this account has signed in and synced. */
export async function signedInPhone(server, { email, password }) {
  const phone = await createPhone(server);
  onTestFinished(phone.close);
  await phone.app.session.signIn({ email, password });
  expect(await phone.app.sync.syncNow()).toBe(true);
  return phone;
}

/** A nursery with one site, twenty approved maples at 45.00, and one phone that has synced. */
export async function openNursery(server) {
  const [supplier, admin] = [await server.addSupplier(), await server.addAdmin()];
  const site = await addSite(supplier);
  const maple = await addApprovedListing(supplier, admin, { locationId: site.id });
  const colleague = await server.addColleague(supplier);
  const onServer = async ({ id } = maple) =>
    (await wholeStock(colleague)).listings.find((listing) => listing.id === id);
  return {
    supplier,
    admin,
    site,
    maple,
    phone: await signedInPhone(server, supplier),
    addPhone: () => signedInPhone(server, supplier),
    onServer,
    editElsewhere: async (changes, listing = maple) =>
      applied(colleague, listingOp.update(await onServer(listing), changes)),
  };
}

export const sold = (left: number) => ({
  quantity: left,
  quantityMode: 'adjust',
  stockReason: 'sold',
});

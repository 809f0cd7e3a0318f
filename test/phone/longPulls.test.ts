import { expect, test, vi } from 'vitest';
import { healthy, offline, only } from '../support/phone/faults';
import { openNursery, serverForThisFile } from '../support/phone/nursery';
import { seedListings } from '../support/seed';

const server = await serverForThisFile();

/** A phone that holds one listing, of the `total` that its nursery has. */
async function phoneBehind(total: number) {
  const nursery = await openNursery(server);
  await seedListings(server.db, nursery.supplier.supplierId, Array(total - 1).fill({}));
  return nursery;
}

/** Counts the listings, asking just as the phone writes the first rows of its next page. */
function countAmidPage({ app, database }) {
  const run = database.all.bind(database);
  return new Promise((resolve) => {
    const spy = vi.spyOn(database, 'all').mockImplementation((statement, parameters) => {
      if (statement.startsWith('insert into records')) {
        spy.mockRestore();
        resolve(app.listings.count({}));
      }
      return run(statement, parameters);
    });
  });
}

test('a read gets its turn in the middle of a page', async () => {
  const { phone } = await phoneBehind(500);
  const pulled = phone.app.sync.pullNow();
  expect(await countAmidPage(phone)).toBeLessThan(500);
  await pulled;
  expect(await phone.app.listings.count({})).toBe(500);
});

test('a phone killed in the middle of a page pulls the rest of it', async () => {
  const { phone } = await phoneBehind(500);
  void phone.app.sync.pullNow();
  await countAmidPage(phone);
  await phone.restart();
  expect(await phone.app.listings.count({})).toBeLessThan(500);
  await phone.app.sync.pullNow();
  expect(await phone.app.listings.count({})).toBe(500);
});

test('a page is kept when the one fetched meanwhile fails', async () => {
  const { phone } = await phoneBehind(3_000);
  const fates = [healthy, healthy, offline];
  phone.network = only('/sync', (...call) => (fates.shift() ?? healthy)(...call));
  expect(await phone.app.sync.syncNow()).toBe(false);
  expect(await phone.app.listings.count({})).toBeGreaterThan(1_000);
  expect(await phone.app.sync.syncNow()).toBe(true);
  expect(await phone.app.listings.count({})).toBe(3_000);
});

test('an edit does not wait for the end of a long pull to be sent', async () => {
  const { phone, maple, onServer } = await phoneBehind(3_000);
  const beforeEachPage = [];
  phone.network = only('/sync', async (request, deliver) => {
    beforeEachPage.push((await onServer()).quantity);
    if (beforeEachPage.length === 2) await phone.edit(maple, { quantity: 7 });
    return deliver(request);
  });
  phone.app.sync.setForeground(true);
  await phone.app.sync.syncNow();
  expect(beforeEachPage.slice(0, 3)).toEqual([20, 20, 7]);
});

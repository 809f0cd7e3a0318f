import { SYNC_PAGE } from '@stockbed/domain';
import { expect, test } from 'vitest';
import { listingOp } from '../support/ops';
import { healthy, only } from '../support/phone/faults';
import { openNursery, serverInMemory, sold } from '../support/phone/nursery';

/** Exceeds the first page size, so that a pull needs a second request. */
const SEEDED_LISTING_COUNT = SYNC_PAGE.usual + 100;

async function seedTwoPages(supplier) {
  const ops = Array.from({ length: SEEDED_LISTING_COUNT }, () =>
    listingOp.create({ commonName: 'Box' }),
  );
  await supplier.post('/outbox', { ops });
}

/**
 * Calls `restoreBackup` between the first page's response and the second request.
 * `syncNow` resets the page size to `SYNC_PAGE.usual`; `pullNow` would not.
 */
async function pullAcrossRestore(phone, restoreBackup) {
  phone.network = only('/sync', async (request, deliverRequest) => {
    const response = await deliverRequest(request);
    restoreBackup();
    phone.network = healthy;
    return response;
  });
  await phone.app.sync.syncNow();
}

test('a pull interrupted by a restore stores every listing of the backup', async () => {
  const server = serverInMemory();
  const { phone, supplier } = await openNursery(server);
  await seedTwoPages(supplier);

  await pullAcrossRestore(phone, server.backUp());

  expect(await phone.app.listings.count({ search: 'Box' })).toBe(SEEDED_LISTING_COUNT);
});

test('a pull interrupted by a restore creates a review for each pulled listing that was lost', async () => {
  const server = serverInMemory();
  const { phone, supplier } = await openNursery(server);
  const restoreBackup = server.backUp();
  await seedTwoPages(supplier);

  await pullAcrossRestore(phone, restoreBackup);

  const reviews = await phone.app.reviews.list();
  expect(reviews.map((review) => review.intent)).toEqual(Array(SYNC_PAGE.usual).fill('recreate'));
});

test('a lost sale is applied once when a second restore interrupts the recovery pull', async () => {
  const server = serverInMemory();
  const { phone, supplier, maple, onServer } = await openNursery(server);
  await seedTwoPages(supplier);
  const restoreBackup = server.backUp();
  await phone.edit(maple, sold(15));
  await phone.app.sync.syncNow();
  restoreBackup();

  await pullAcrossRestore(phone, restoreBackup);
  await phone.app.reviews.applyStraightforward();
  await phone.app.sync.syncNow();

  expect((await onServer()).quantity).toBe(15);
});

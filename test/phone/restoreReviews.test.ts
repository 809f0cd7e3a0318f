import { expect, test } from 'vitest';
import { siteFields } from '../support/ops';
import { healthy, loseReply, offline, only } from '../support/phone/faults';
import { openNursery, serverInMemory, sold, wholeStock } from '../support/phone/nursery';
import { addSite } from '../support/stock';

async function nurseryWithBackup() {
  const server = serverInMemory();
  const nursery = await openNursery(server);
  const { phone } = nursery;

  /** Gives a function that restores this moment and lets the phone find out. */
  function backUp() {
    const restore = server.backUp();
    return async () => {
      restore();
      await phone.app.sync.syncNow();
    };
  }
  async function send(listing, changes) {
    await phone.edit(listing, changes);
    await phone.app.sync.syncNow();
  }
  async function applyAll() {
    phone.network = healthy;
    await phone.app.sync.syncNow();
    await phone.app.reviews.applyStraightforward();
    await phone.app.sync.syncNow();
    expect(await phone.app.outbox.counts()).toEqual({ waiting: 0, toReview: 0 });
  }
  return { ...nursery, server, backUp, restore: backUp(), send, applyAll };
}

test('a sale that was pulled back but never acknowledged counts once after a restore', async () => {
  const { phone, maple, onServer, restore, send, applyAll } = await nurseryWithBackup();
  const yew = await phone.app.listings.create({ commonName: 'Yew', quantity: 20 });
  await phone.app.sync.syncNow();
  phone.network = only('/outbox', loseReply);
  for (const listing of [maple, yew]) await send(listing, sold(15));
  await restore();

  await applyAll();
  for (const listing of [maple, yew]) expect((await onServer(listing)).quantity).toBe(15);
});

test('a second restore, from an older backup, keeps what the first one lost', async () => {
  const { phone, maple, onServer, backUp, restore, send, applyAll } = await nurseryWithBackup();
  const yew = await phone.app.listings.create({ commonName: 'Yew', quantity: 18 });
  await send(maple, sold(18));
  const restoreNewer = backUp();
  for (const listing of [maple, yew]) await send(listing, sold(15));
  await restoreNewer();
  await restore();

  await applyAll();
  for (const listing of [maple, yew]) expect((await onServer(listing)).quantity).toBe(15);
});

test("an unsent sale is not shown as the restored server's figure", async () => {
  const { phone, maple, restore, send } = await nurseryWithBackup();
  await send(maple, sold(15));
  phone.network = only('/outbox', offline);
  await send(maple, sold(13));
  await restore();

  expect(await phone.app.reviews.list()).toMatchObject([
    { subject: { quantity: 20 }, mine: { quantity: 13 } },
  ]);
});

test('a listing that is applied before its lost site brings the site back with it', async () => {
  const { phone, maple, onServer, restore, send } = await nurseryWithBackup();
  const yard = await phone.app.sites.create(siteFields({ name: 'Yard' }));
  const field = await phone.app.sites.create(siteFields({ name: 'Field' }));
  const yew = await phone.app.listings.create({ commonName: 'Yew', locationId: yard.id });
  await send(maple, { locationId: field.id });
  await restore();

  for (const { id } of [yew, maple]) await phone.app.reviews.apply(await phone.app.reviews.get(id));
  await phone.app.sync.syncNow();
  expect(await phone.app.reviews.list()).toEqual([]);
  expect((await onServer(yew)).locationId).toBe(yard.id);
  expect((await onServer(maple)).locationId).toBe(field.id);
});

test('applying all does not relist what a colleague took down after the restore', async () => {
  const { phone, server, editElsewhere } = await nurseryWithBackup();
  await server.renewEpoch();
  await editElsewhere({ action: 'takeDown' });
  await phone.app.sync.syncNow();

  expect(await phone.app.reviews.applyStraightforward()).toBe(0);
});

test('a lost choice of primary site is offered again, and no earlier choice', async () => {
  const { phone, supplier, backUp, applyAll } = await nurseryWithBackup();
  const yard = await addSite(supplier, { name: 'Yard' });
  const restore = backUp();
  await phone.app.sites.create(siteFields({ name: 'Field', isPrimary: true }));
  await phone.app.sync.syncNow();
  await phone.app.sites.update(yard, { isPrimary: true });
  await phone.app.sync.syncNow();
  await restore();

  const choices = (await phone.app.reviews.list()).filter(({ action }) => action);
  expect(choices).toMatchObject([{ entityId: yard.id }]);
  await applyAll();
  expect((await wholeStock(supplier)).supplier.primaryLocationId).toBe(yard.id);
});

import { expect, test } from 'vitest';
import { listingOp } from '../support/ops';
import { healthy, loseReply, only, page } from '../support/phone/faults';
import { openNursery, serverForThisFile } from '../support/phone/nursery';
import { addListing, addRequest, applied, review } from '../support/stock';

const server = await serverForThisFile();

test('the cursor is never saved without its rows, wherever the app is killed', async () => {
  const { phone, maple, editElsewhere } = await openNursery(server);
  let wasKilled = true;
  for (let steps = 0; wasKilled; steps += 1) {
    await editElsewhere({ quantity: 100 + steps });
    phone.killAfter(steps);
    await phone.app.sync.pullNow();
    wasKilled = phone.isDead();
    await phone.restart();
    await phone.app.sync.pullNow();
    expect((await phone.app.listings.get(maple.id)).quantity).toBe(100 + steps);
  }
});

test('a deleted record does not return, nor an older one, when an old page is replayed', async () => {
  const { phone, supplier, site, maple, editElsewhere } = await openNursery(server);
  const draft = await addListing(supplier, { locationId: site.id });
  const oldPage = (await supplier.get('/sync')).body;
  await applied(supplier, listingOp.delete(draft));
  await editElsewhere({ quantity: 3 });
  await phone.app.sync.syncNow();

  phone.network = only('/sync', async () => Response.json(oldPage));
  await phone.app.sync.syncNow();
  expect(await phone.app.listings.find({})).toMatchObject([{ id: maple.id, quantity: 3 }]);
});

test('a deleted record does not return when its create is sent again', async () => {
  const { phone, supplier, onServer } = await openNursery(server);
  const draft = await phone.app.listings.create({ commonName: 'Yew' });
  phone.network = loseReply;
  await phone.app.sync.syncNow();
  await applied(supplier, listingOp.delete(draft));

  phone.network = healthy;
  expect(await phone.app.sync.syncNow()).toBe(true);
  expect([await onServer(draft), await phone.app.listings.get(draft.id)]).toEqual([
    undefined,
    null,
  ]);
});

test('pulling goes on while the outbox is stuck, and never overwrites an unsent edit', async () => {
  const { phone, maple, editElsewhere } = await openNursery(server);
  phone.network = only('/outbox', page(503));
  await phone.edit(maple, { quantity: 15 });
  await editElsewhere({ quantity: 99, bed: 'C3' });
  await phone.app.sync.syncNow();
  expect(await phone.app.listings.get(maple.id)).toMatchObject({
    quantity: 15,
    bed: 'C3',
    syncState: 'pending',
  });
});

test('a first sync shows rows and progress after its first page', async () => {
  const { phone, supplier } = await openNursery(server);
  const ops = Array.from({ length: 900 }, () => listingOp.create({ commonName: 'Box' }));
  await supplier.post('/outbox', { ops });
  const beforeEachPage = [];
  phone.network = only('/sync', async (request, deliver) => {
    beforeEachPage.push([
      await phone.app.listings.count({}),
      phone.app.sync.status.getState().pullProgress,
    ]);
    return deliver(request);
  });
  await phone.app.sync.syncNow();
  expect(beforeEachPage).toEqual([
    [1, null],
    [501, expect.closeTo(0.56, 1)],
  ]);
  expect(await phone.app.listings.count({})).toBe(901);
});

test("a notification is announced once, and a first sync's backlog never", async () => {
  const { phone, maple } = await openNursery(server);
  expect(await phone.app.notifications.countUnread()).toBe(1);
  await addRequest(await server.addBuyer(), maple);
  await phone.app.sync.syncNow();
  expect(await phone.app.notifications.claimUnannounced()).toMatchObject([{ type: 'request_new' }]);
  await phone.restart();
  expect(await phone.app.notifications.claimUnannounced()).toEqual([]);
});

test("read marks made offline reach a colleague's phone", async () => {
  const { phone, addPhone } = await openNursery(server);
  const colleague = await addPhone();
  await phone.app.notifications.markRead();
  await phone.restart();
  expect(await phone.app.notifications.list(10)).toMatchObject([{ read: true }]);

  await phone.app.sync.syncNow();
  await colleague.app.sync.syncNow();
  expect(await colleague.app.notifications.countUnread()).toBe(0);
});

test("a sync does not pull back what it has just sent, and still pulls a colleague's edit", async () => {
  const { phone, supplier, site, maple, editElsewhere } = await openNursery(server);
  const yew = await addListing(supplier, { locationId: site.id });
  await phone.app.sync.syncNow();
  const pulled = [];
  phone.network = only('/sync', async (request, deliver) => {
    const reply = await deliver(request);
    pulled.push(...(await reply.clone().json()).listings);
    return reply;
  });
  await phone.edit(maple, { quantity: 15 });
  await phone.app.sync.syncNow();
  expect(pulled).toEqual([]);

  await editElsewhere({ quantity: 3 }, yew);
  await phone.edit(maple, { quantity: 10 });
  await phone.app.sync.syncNow();
  expect((await phone.app.listings.get(yew.id)).quantity).toBe(3);
});

test("what a phone's own batch changes beside its listings is pulled", async () => {
  const { phone, admin, maple, editElsewhere } = await openNursery(server);
  await addRequest(await server.addBuyer(), maple);
  const rejected = await review(admin, await editElsewhere({ unitPrice: '99.00' }), 'Too dear');
  await phone.app.sync.syncNow();
  expect(await phone.app.requests.open({})).toHaveLength(1);

  await phone.app.listings.delete(rejected);
  await phone.app.sync.syncNow();
  expect(await phone.app.requests.open({})).toEqual([]);
});

import { expect, test } from 'vitest';
import { delayReply, healthy, loseReply, offline, only, page } from '../support/phone/faults';
import { openNursery, serverForThisFile, sold } from '../support/phone/nursery';

const server = await serverForThisFile();

const sessionOf = (phone) => phone.app.session.state.getState();
const signIn = (phone, { email, password }) => phone.app.session.signIn({ email, password });

async function withUnsentSale() {
  const nursery = await openNursery(server);
  await nursery.phone.edit(nursery.maple, sold(15));
  async function expectSaleToArrive() {
    nursery.phone.network = healthy;
    expect(await nursery.phone.app.sync.syncNow()).toBe(true);
    expect((await nursery.onServer()).quantity).toBe(15);
  }
  return { ...nursery, expectSaleToArrive };
}

test('calls that meet the same expired token share one refresh', async () => {
  const { phone, supplier, maple } = await openNursery(server);
  await server.expireAccessTokens(supplier);
  await Promise.all([1, 2, 3].map(() => phone.app.api.stockHistory(maple.id)));
  expect(phone.calls.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('ops are not dropped when the session expires', async () => {
  const { phone, supplier, expectSaleToArrive } = await withUnsentSale();
  await server.endSessions(supplier);
  await phone.app.sync.syncNow();
  expect(sessionOf(phone)).toEqual({ profile: null, expired: true });

  await phone.restart();
  expect(await signIn(phone, supplier)).toBeNull();
  await expectSaleToArrive();
});

test.each([
  ['a lost refresh reply', loseReply],
  ['a refresh that meets a 502', page(502)],
])('%s does not sign the user out', async (_, fault) => {
  const { phone, supplier, expectSaleToArrive } = await withUnsentSale();
  await server.expireAccessTokens(supplier);
  phone.network = only('/auth/refresh', fault);
  expect(await phone.app.sync.syncNow()).toBe(false);
  await phone.restart();
  await expectSaleToArrive();
});

test.each([
  ['is locked during a background run', (phone) => phone.restart()],
  ['locks before new tokens are stored', (_, supplier) => server.expireAccessTokens(supplier)],
])('a keychain that %s does not sign the user out', async (_, setUp) => {
  const { phone, supplier, expectSaleToArrive } = await withUnsentSale();
  phone.keychain.locked = true;
  await setUp(phone, supplier);
  await phone.app.sync.syncNow();
  expect(phone.app.sync.status.getState().trouble).toBe('keychainLocked');

  phone.keychain.locked = false;
  await phone.restart();
  await expectSaleToArrive();
});

test('a database restored to a new phone without its keychain keeps its outbox', async () => {
  const { phone, supplier, expectSaleToArrive } = await withUnsentSale();
  phone.keychain.items.clear();
  await phone.restart();
  await phone.app.sync.syncNow();
  expect(sessionOf(phone).expired).toBe(true);
  await signIn(phone, supplier);
  await expectSaleToArrive();
});

test('signing out offline forgets the tokens and keeps unsent work for the same user', async () => {
  const { phone, supplier, expectSaleToArrive } = await withUnsentSale();
  phone.network = offline;
  await phone.app.session.signOut();
  expect([sessionOf(phone), phone.keychain.items.size]).toEqual([
    { profile: null, expired: false },
    0,
  ]);

  phone.network = healthy;
  await signIn(phone, supplier);
  await expectSaleToArrive();
});

test('a different user is told what would go, and only then is everything wiped', async () => {
  const { phone } = await withUnsentSale();
  await phone.app.scratch.set('form:listing', { photos: [await phone.takePhoto()] });

  const handover = await signIn(phone, await server.addSupplier());
  expect(handover).toMatchObject({ unsent: 2, send: null });
  expect([sessionOf(phone).profile, await phone.app.listings.count({})]).toEqual([null, 1]);

  await handover.discard();
  await phone.app.sync.syncNow();
  expect(await phone.app.dashboard(null)).toMatchObject({ total: 0, sites: 0 });
  expect([phone.files.photos.size, phone.files.thumbnails.size]).toEqual([0, 0]);
  expect(await phone.app.scratch.get('form:listing')).toBeNull();
  expect(await phone.app.notifications.list(10)).toEqual([]);
});

test("a colleague can send the last user's unsent work", async () => {
  const { phone, supplier, expectSaleToArrive } = await withUnsentSale();
  const handover = await signIn(phone, await server.addColleague(supplier));
  await handover.send();
  await expectSaleToArrive();
});

test('a reply still in flight for the old user is dropped', async () => {
  const { phone, editElsewhere } = await openNursery(server);
  const stranger = await server.addSupplier();
  await editElsewhere({ quantity: 1 });
  const late = delayReply();
  phone.network = only('/sync', (request, deliver) => {
    request.signal.addEventListener('abort', late.release);
    return late.fault(new Request(request, { signal: null }), deliver);
  });
  const pulling = phone.app.sync.pullNow();
  await late.reached;

  await Promise.all([signIn(phone, stranger), pulling]);
  expect(await phone.app.listings.count({})).toBe(0);
  expect((await phone.app.supplier()).id).toBe(stranger.supplierId);
});

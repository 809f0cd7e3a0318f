import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { announceNews } from '../../app/src/services/push/announce';
import { listenForPush } from '../../app/src/services/push/listenForPush';
import { createStreamGateway } from '../../app/src/services/push/streamGateway';
import { eventually } from '../support/eventually';
import { healthy, offline } from '../support/phone/faults';
import { createPhone } from '../support/phone/phone';
import { createScriptedPush } from '../support/phone/scriptedPush';
import { startTestServer, type TestServer } from '../support/server';
import { addApprovedListing, addListing, addRequest, readPages, review } from '../support/stock';

let server: TestServer;
let admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.addAdmin();
});
afterAll(() => server.close());

async function phoneOf({ email, password }, { language = 'en', permission = 'granted' } = {}) {
  const phone = await createPhone(server);
  onTestFinished(phone.close);
  await phone.app.session.signIn({ email, password });
  await phone.app.sync.syncNow();

  const shown = [];
  const center = {
    permissionState: async () => permission,
    show: async (one) => void shown.push(one),
  };
  const token = randomUUID();
  const announce = () => announceNews(phone.app, center, language);
  const stream = createStreamGateway(phone.app.api, center, 'ios');
  const listen = (gateway) =>
    onTestFinished(
      listenForPush({
        sync: phone.app.sync,
        gateway,
        installationToken: async () => token,
        announce,
      }),
    );
  return { phone, shown, token, stream, announce, listen };
}

test('a phone that started offline registers, and hears of a rejection in its own language', async () => {
  const grower = await server.addSupplier();
  const listing = await addListing(grower, { commonName: 'Arce', action: 'submit' });
  const { phone, shown, stream, listen } = await phoneOf(grower, { language: 'es' });
  const messages = [];
  let registered = false;
  phone.network = offline;
  listen(stream);
  await eventually(() =>
    expect(phone.calls).toEqual(expect.arrayContaining(['/devices', '/events'])),
  );

  phone.network = async (request, deliver) => {
    const reply = await healthy(request, deliver);
    registered ||= request.url.endsWith('/devices') && reply.ok;
    return reply;
  };
  onTestFinished(stream.onMessage((message) => messages.push(message.kind)));
  await eventually(() =>
    expect({ registered, messages }).toEqual({
      registered: true,
      messages: expect.arrayContaining(['changed']),
    }),
  );
  await review(admin, listing, 'Photo unclear');

  await eventually(() =>
    expect(shown).toMatchObject([
      {
        title: 'Anuncio rechazado',
        body: 'Arce: Photo unclear',
        target: { listingId: listing.id },
      },
    ]),
  );
  expect(await phone.app.listings.get(listing.id)).toMatchObject({ status: 'rejected' });
  await eventually(() => expect(messages).toContain('notification'));
});

test('each notification is raised once across repeated messages, a sync and a restart', async () => {
  const grower = await server.addSupplier();
  const { phone, shown, token, announce, listen } = await phoneOf(grower);
  const push = createScriptedPush();
  listen(push);
  await review(admin, await addListing(grower, { action: 'submit' }), 'Photo unclear');
  await addRequest(await server.addBuyer(), await addApprovedListing(grower, admin));
  const script = await readPages(grower, '/notifications?');

  push.play([...script, ...script]);
  await phone.app.sync.syncNow().then(announce);
  await eventually(() => expect(shown).toHaveLength(3));
  await phone.restart();
  await phone.app.sync.syncNow().then(announce);

  expect(shown.map(({ title }) => title)).toEqual([
    'Listing rejected',
    'Listing approved',
    'New request',
  ]);
  expect(push.tokens).toEqual([token]);
});

test("a first sync's backlog is in the feed but is not raised", async () => {
  const grower = await server.addSupplier();
  await addApprovedListing(grower, admin);
  const { phone, shown, announce } = await phoneOf(grower);

  await announce();

  expect(shown).toEqual([]);
  expect(await phone.app.notifications.countUnread()).toBe(1);
});

test('with notifications refused, the feed still fills', async () => {
  const grower = await server.addSupplier();
  const { phone, shown, announce, listen } = await phoneOf(grower, { permission: 'denied' });
  const push = createScriptedPush('denied');
  listen(push);
  await addApprovedListing(grower, admin);

  push.play(await readPages(grower, '/notifications?'));

  await eventually(async () => expect(await phone.app.notifications.countUnread()).toBe(1));
  await announce();
  expect(shown).toEqual([]);
});

test('a flood of approvals raises ten, and does not drown a rejection', async () => {
  const grower = await server.addSupplier();
  const { phone, shown, announce } = await phoneOf(grower);
  await review(admin, await addListing(grower, { action: 'submit' }), 'Photo unclear');
  for (let n = 0; n < 12; n++) await addApprovedListing(grower, admin);

  await phone.app.sync.syncNow().then(announce);

  expect(shown.map(({ title }) => title)).toEqual([
    'Listing rejected',
    ...Array(10).fill('Listing approved'),
  ]);
  expect(await phone.app.notifications.countUnread()).toBe(13);
});

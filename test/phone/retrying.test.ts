import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { hang, healthy, offline, only, page } from '../support/phone/faults';
import { openNursery, serverInMemory, sold } from '../support/phone/nursery';

afterEach(() => vi.useRealTimers());

/** Moves the pretend clock on, and lets the app finish what each second sets off. */
async function pass(seconds: number) {
  for (let second = 0; second <= seconds; second += 1) {
    await vi.advanceTimersByTimeAsync(second === 0 ? 0 : 1_000);
    for (let turn = 0; turn < 20; turn += 1) await nextTurn();
  }
}

async function openApp() {
  const nursery = await openNursery(serverInMemory());
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] });
  nursery.phone.app.sync.setForeground(true);
  await pass(0);
  return { ...nursery, waiting: async () => (await nursery.phone.app.outbox.counts()).waiting };
}

test('an open app sends an edit unasked', async () => {
  const { phone, maple, onServer } = await openApp();
  await phone.edit(maple, sold(15));
  await pass(0);
  expect((await onServer()).quantity).toBe(15);
});

test('retries come after 2, 4, 8 seconds and so on up to five minutes, whatever is edited meanwhile', async () => {
  const { phone, maple } = await openApp();
  const times = [];
  phone.network = only('/outbox', (request, deliver) => {
    times.push(Date.now());
    return page(503)(request, deliver);
  });
  await phone.edit(maple, sold(15));
  await pass(100);
  await phone.edit(maple, sold(14));
  await pass(1_020);

  const gaps = times.slice(1).map((time, index) => (time - times[index]) / 1_000);
  expect(gaps).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  expect(phone.app.sync.status.getState().nextRetryAt).toBe(times.at(-1) + 300_000);
});

test.each([
  ['reconnecting', (sync) => sync.wake()],
  ['coming to the foreground', (sync) => sync.setForeground(true)],
  ['"Sync now"', (sync) => sync.syncNow()],
])('%s ends the wait', async (_, event) => {
  const { phone, maple, waiting } = await openApp();
  phone.network = only('/outbox', offline);
  await phone.edit(maple, sold(15));
  await pass(70);
  phone.network = healthy;
  event(phone.app.sync);
  await pass(0);
  expect(await waiting()).toBe(0);
});

test.each([
  ['the connection claims to be up and hangs', hang],
  ['a captive portal answers 200', page(200)],
  ['the server is down', offline],
])(
  'when %s, the badge clears within 30 s of its return with no connectivity event',
  async (_, fault) => {
    const { phone, maple, waiting } = await openApp();
    for (const [index, outage] of [1, 20, 600, 607, 613].entries()) {
      phone.network = fault;
      await phone.edit(maple, sold(index));
      await pass(outage);
      expect(await waiting()).toBe(1);
      phone.network = healthy;
      await pass(29);
      expect(await waiting()).toBe(0);
    }
  },
);

test('a batch that gets through ends the report of no connection', async () => {
  const { phone, maple } = await openApp();
  phone.network = offline;
  await pass(60);
  phone.network = healthy;
  await phone.edit(maple, sold(15));
  await pass(0);
  expect(phone.app.sync.status.getState()).toMatchObject({ reachable: true, trouble: null });
});

test('a thumbnail that failed is fetched when the app is opened again', async () => {
  const { phone, maple, onServer } = await openApp();
  phone.network = (request, deliver) =>
    request.url.endsWith('thumb') ? offline() : deliver(request);
  await phone.edit(maple, { photos: [await phone.takePhoto()] });
  await pass(1);
  phone.app.sync.setForeground(false);
  phone.network = healthy;
  phone.app.sync.setForeground(true);
  await pass(1);
  expect([...phone.files.thumbnails]).toEqual([(await onServer()).photos[0].key]);
});

test('an upload that stalls is given up and sent again', async () => {
  const { phone, maple, waiting } = await openApp();
  phone.network = only('/media', hang);
  await phone.edit(maple, { photos: [await phone.takePhoto()] });
  await pass(5);
  phone.network = healthy;
  expect(await waiting()).toBe(1);
  await pass(25);
  expect(await waiting()).toBe(0);
});

test('a link too slow for a full batch gets smaller ones', async () => {
  const { phone, waiting } = await openApp();
  phone.network = only('/outbox', async (request, deliver) =>
    ((await request.clone().json()).ops.length > 20 ? hang : healthy)(request, deliver),
  );
  const edit = { commonName: 'Box' };
  await phone.app.listings.write(
    Array.from({ length: 100 }, () => ({ kind: 'create', id: phone.app.newId(), edit })),
  );
  await pass(300);
  expect(await waiting()).toBe(0);
});

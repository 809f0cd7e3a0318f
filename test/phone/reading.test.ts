import { labelCode } from '@stockbed/domain';
import { expect, test } from 'vitest';
import { DASHBOARD_FILTERS, LISTING_SORTS } from '../../app/src/services';
import { siteFields } from '../support/ops';
import { openNursery, serverForThisFile } from '../support/phone/nursery';
import { addRequest } from '../support/stock';

const server = await serverForThisFile();

async function phoneWith(...drafts) {
  const nursery = await openNursery(server);
  for (const draft of drafts) await nursery.phone.app.listings.create(draft);
  return { ...nursery, app: nursery.phone.app };
}

const names = (listings) => listings.map(({ commonName }) => commonName);

test.each([
  ['blood acer', ['Japanese Maple']],
  ['JAPONES', ['Arce japonés']],
  ['00417', ['Arce japonés']],
  ['100%', ['Mix 100%']],
  ['_', []],
])('searching for %s finds %j', async (search, found) => {
  const { app } = await phoneWith(
    { commonName: 'Arce japonés', sku: '00417' },
    { commonName: 'Mix 100%' },
  );
  expect(names(await app.listings.find({ search }))).toEqual(found);
});

test('beds sort as people walk them, and listings with none come last', async () => {
  const { app } = await phoneWith(
    ...['B10', 'b2', 'A1', 'B10'].map((bed) => ({ commonName: bed, bed })),
  );
  expect(names(await app.listings.find({}, { sort: 'bed' }))).toEqual([
    'A1',
    'b2',
    'B10',
    'B10',
    'Japanese Maple',
  ]);
  expect(await app.listings.beds({})).toEqual([
    { bed: 'A1', listings: 1 },
    { bed: 'b2', listings: 1 },
    { bed: 'B10', listings: 2 },
    { bed: null, listings: 1 },
  ]);
  expect(names(await app.listings.find({ bed: 'B2' }))).toEqual(['b2']);
});

test.each(LISTING_SORTS)(
  'windows sorted by %s neither overlap nor skip equal rows',
  async (sort) => {
    const { app } = await phoneWith(...Array(6).fill({ commonName: 'Box' }));
    const windows = await Promise.all(
      [0, 3, 6].map((offset) => app.listings.window({}, { sort, offset, limit: 3 })),
    );
    const ids = windows.flatMap(({ rows }) => rows.map(({ id }) => id));
    expect(new Set(ids).size).toBe(7);
    expect(ids).toEqual(await app.listings.ids({}, sort));
    expect(windows.map(({ total }) => total)).toEqual([7, 7, 7]);
  },
);

test('each dashboard figure is the length of the list that it opens, at each site', async () => {
  const { app, phone, site, maple } = await phoneWith({ commonName: 'No site yet' });
  await addRequest(await server.addBuyer(), maple, { quantity: 12 });
  await app.sync.syncNow();
  const yard = await app.sites.create(siteFields({ name: 'Yard' }));
  await app.listings.create({ commonName: 'Yew', quantity: 0, locationId: site.id });
  await phone.edit(maple, { quantity: 3, unitPrice: '50', locationId: yard.id });

  expect(await app.dashboard(null)).toMatchObject({
    total: 3,
    pending: 1,
    lowStock: 2,
    soldOut: 1,
    sites: 2,
  });
  expect(await app.dashboard(site.id)).toMatchObject({ total: 1, openRequests: 0, sites: 1 });
  const atYard = await app.dashboard(yard.id);
  expect(atYard).toMatchObject({ openRequests: 1, requestsBeyondStock: 1 });
  expect(await app.requests.open({ siteId: yard.id })).toMatchObject([
    { beyondStock: true, listing: { quantity: 3 } },
  ]);
  for (const [figure, filter] of Object.entries(DASHBOARD_FILTERS)) {
    expect(await app.listings.find({ ...filter, siteId: yard.id })).toHaveLength(atYard[figure]);
  }
});

test("deleting the primary site promotes the oldest, and withdrawn listings keep the site's name", async () => {
  const { app, phone, site, maple, addPhone } = await phoneWith();
  for (const name of ['West', 'East']) await app.sites.create(siteFields({ name }));
  await expect(app.sites.delete(site)).rejects.toMatchObject({
    refusal: { code: 'site_in_use', listings: 1 },
  });
  await phone.edit(maple, { action: 'takeDown' });
  await app.sites.delete(site);
  await app.sync.syncNow();

  for (const { sites } of [app, (await addPhone()).app]) {
    expect(await sites.list()).toMatchObject([
      { name: 'East', isPrimary: false },
      { isPrimary: true },
    ]);
    expect((await sites.names())[site.id]).toBe('North Field');
  }
});

test('a scan finds a listing by its label, its whole SKU, or its barcode in either length', async () => {
  const { app, maple } = await phoneWith({
    commonName: 'Yew',
    sku: 'TAX-15',
    barcode: '036000291452',
  });
  const found = async (code) => names(await app.listings.findByCode(code));
  expect(await found(labelCode(maple.id))).toEqual(['Japanese Maple']);
  expect([await found('tax-15'), await found('0036000291452')]).toEqual([['Yew'], ['Yew']]);
  expect([await found('TAX-1'), await found(' ')]).toEqual([[], []]);
});

test('each plant is suggested once, by its names alone', async () => {
  const { app, maple } = await phoneWith({ commonName: 'Yew', bed: 'Maple row' });
  const { commonName, botanicalName } = maple;
  await app.listings.create({ commonName, botanicalName, containerSize: '3L' });
  expect(await app.listings.suggestNames('mapl')).toEqual([
    { commonName, botanicalName, category: 'tree' },
  ]);
});

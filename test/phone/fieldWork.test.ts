import { expect, test } from 'vitest';
import { goesBackToReview, planBulkEdit } from '../../app/src/services/field/bulkEdit';
import {
  finishCount,
  keepLine,
  readCount,
  reviewCount,
  startCount,
} from '../../app/src/services/field/count';
import { lineOf } from '../../app/src/services/field/countLine';
import { countChanges } from '../../app/src/services/field/countPlan';
import { quickAdjust } from '../../app/src/services/field/quickAdjust';
import { walkingOrder } from '../../app/src/services/field/walkingOrder';
import { countedTwice } from '../../app/src/services/reviews/elsewhere';
import { isDisputedCount } from '../../app/src/services/reviews/review';
import { openNursery, serverForThisFile, sold } from '../support/phone/nursery';
import { addSite } from '../support/stock';

const server = await serverForThisFile();

async function countMaples({ phone, site, maple }, counted: number) {
  await startCount(phone.app, { siteId: site.id });
  await keepLine(phone.app, maple.id, lineOf(maple, counted));
  return countChanges((await reviewCount(phone.app)).differences, {});
}

test('a sale on a phone that this one has not heard from sends the count to review', async () => {
  const nursery = await openNursery(server);
  const { phone, editElsewhere, onServer } = nursery;
  const changes = await countMaples(nursery, 18);
  await editElsewhere(sold(15));
  await finishCount(phone.app, changes);
  await phone.app.sync.syncNow();

  expect(await onServer()).toMatchObject({ quantity: 15 });
  expect(await phone.app.reviews.list()).toMatchObject([
    { bothQuantity: 13, straightforward: false, choices: [{ field: 'quantity', suggested: null }] },
  ]);
});

test.each([
  ['mine', 18],
  ['theirs', 17],
] as const)('disputed counts are settled together as %s, but a sale is not', async (side, kept) => {
  const { phone, editElsewhere, onServer } = await openNursery(server);
  const { listings, reviews, sync } = phone.app;
  const plant = (commonName: string) => listings.create({ commonName, quantity: 20 });
  const [ash, box] = [await plant('Ash'), await plant('Box')];
  const [elm, yew] = [await plant('Elm'), await plant('Yew')];
  await sync.syncNow();
  const counted = (quantity: number) => ({ quantity, stockReason: 'recount' });
  for (const listing of [ash, box, elm]) await phone.edit(listing, counted(18));
  await phone.edit(yew, sold(18));
  for (const listing of [ash, box, elm, yew]) await editElsewhere(counted(17), listing);
  await editElsewhere(sold(3), elm);
  await sync.syncNow();

  const twice = await countedTwice(phone.app, (await reviews.list()).filter(isDisputedCount));
  expect(twice.map(({ entityId }) => entityId)).toEqual([ash.id, box.id]);
  await editElsewhere(sold(3), box);
  await sync.syncNow();
  expect(await reviews.settleCounts(twice, side)).toBe(1);
  await sync.syncNow();
  expect(await onServer(ash)).toMatchObject({ quantity: kept });
  expect((await reviews.list()).map(({ entityId }) => entityId)).toEqual([box.id, elm.id, yew.id]);
});

test('a walk finishes one site before it starts the next', async () => {
  const { phone, supplier, site, maple } = await openNursery(server);
  const yard = await addSite(supplier, { name: 'Yard' });
  await phone.app.sync.syncNow();
  const plant = async (locationId: string | null, bed: string) =>
    (await phone.app.listings.create({ commonName: 'Box', locationId, bed })).id;
  const [nowhere, yardA1] = [await plant(null, 'A1'), await plant(yard.id, 'A1')];
  const [fieldB10, fieldB2] = [await plant(site.id, 'B10'), await plant(site.id, 'B2')];
  expect(await walkingOrder(phone.app, {})).toEqual([fieldB2, fieldB10, maple.id, yardA1, nowhere]);
});

test('killed at any step of its save, a count is either whole or saved', async () => {
  const nursery = await openNursery(server);
  const { phone, maple } = nursery;
  const changes = await countMaples(nursery, 18);

  for (let steps = 0; await readCount(phone.app); steps++) {
    expect((await readCount(phone.app)).lines.size).toBe(1);
    expect(await phone.app.listings.get(maple.id)).toMatchObject({ quantity: 20 });
    phone.killAfter(steps);
    await finishCount(phone.app, changes).catch(() => expect(phone.isDead()).toBe(true));
    await phone.restart();
  }
  expect(await phone.app.listings.get(maple.id)).toMatchObject({ quantity: 18 });
  expect(await phone.app.scratch.list('count:')).toEqual([]);
});

test('a repricing says what it skips and why, and stores nothing', async () => {
  const { phone, maple, editElsewhere } = await openNursery(server);
  const { listings, sync } = phone.app;
  await listings.create({ commonName: 'Ash' });
  await listings.create({ commonName: 'Box', unitPrice: '0.30' });
  await listings.create({ commonName: 'Elm', unitPrice: '9.00' });
  const oak = await listings.create({ commonName: 'Oak', unitPrice: '9.50' });
  await sync.syncNow();
  await phone.edit(oak, { bed: 'A1' });
  await editElsewhere({ bed: 'A2' }, oak);
  await sync.syncNow();
  const cutBy = async (cents: number) =>
    planBulkEdit(phone.app, await listings.ids({}), {
      kind: 'reprice',
      change: { by: 'amount', hundredths: -cents, rounding: 'whole' },
    });

  const { changed, skipped } = await cutBy(100);
  expect(changed.map((line) => [line.after.unitPrice, goesBackToReview(line)])).toEqual([
    ['8.00', false],
    ['44.00', true],
  ]);
  expect(skipped.map(({ listing, reason }) => [listing.commonName, reason])).toEqual([
    ['Ash', 'noPrice'],
    ['Box', { code: 'invalid', problems: { unitPrice: 'price_too_low' } }],
    ['Oak', 'inReview'],
  ]);
  expect((await cutBy(10)).skipped.at(-1)).toMatchObject({
    listing: { id: maple.id },
    reason: 'unchanged',
  });
  expect(await phone.app.outbox.counts()).toMatchObject({ waiting: 0 });
});

test.each(['unsent', 'sent'])(
  'Undo of the second of two %s sales from one screen leaves the first',
  async (state) => {
    const { phone, maple, onServer } = await openNursery(server);
    const sendIfOnline = async () => state === 'sent' && phone.app.sync.syncNow();
    await quickAdjust(phone.app, maple, sold(15));
    await sendIfOnline();
    const { saved, back } = await quickAdjust(phone.app, maple, sold(17));
    await sendIfOnline();

    await phone.app.listings.update(saved, back);
    await phone.app.sync.syncNow();
    expect([saved.quantity, (await onServer()).quantity]).toEqual([12, 15]);
  },
);

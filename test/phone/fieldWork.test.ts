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
import { openNursery, serverForThisFile, sold } from '../support/phone/nursery';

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

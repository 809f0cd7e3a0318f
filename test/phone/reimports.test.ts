import { describe, expect, test } from 'vitest';
import { applyImport, compareWithInventory } from '../../app/src/services/imports/importing';
import { NO_DECISIONS, planImport } from '../../app/src/services/imports/plan';
import { readFile } from '../../app/src/services/imports/reading';
import { siteFields } from '../support/ops';
import { openNursery, serverForThisFile } from '../support/phone/nursery';

const server = await serverForThisFile();

const HEADER = 'Plant,Size,Qty';
const WITHOUT_COMMON_NAME = `${HEADER}\nIlex glabra,#3,40\nItea virginica,#3,9`;
const WITH_COMMON_NAME = `${HEADER}\nIlex glabra,#3,25\n(Inkberry),,\nItea virginica,#3,9`;

async function importCsv({ phone, site }, csv, { excludeFirstLine = false } = {}) {
  const file = new File([csv], 'stock.csv');
  const reading = {
    ...(await readFile(phone.app, { name: file.name, size: file.size, file })),
    placement: { siteId: site.id, byName: {} },
  };
  const comparison = await compareWithInventory(phone.app, reading);
  const additions = excludeFirstLine ? { [comparison.lines[0].key]: false } : {};
  await applyImport(phone.app, reading, planImport(comparison, { ...NO_DECISIONS, additions }));
}

describe.each([
  ['gains', WITHOUT_COMMON_NAME, WITH_COMMON_NAME, 25],
  ['loses', WITH_COMMON_NAME, WITHOUT_COMMON_NAME, 40],
])('a line that %s its common name between imports', (_, firstCsv, secondCsv, expectedQuantity) => {
  test('updates its listing after the listing moved to another site', async () => {
    const nursery = await openNursery(server);
    const { app } = nursery.phone;
    await importCsv(nursery, firstCsv);
    const [listing] = await app.listings.find({ search: 'Ilex' });
    const otherSite = await app.sites.create(siteFields({ name: 'South' }));
    await app.listings.update(listing, { locationId: otherSite.id });

    await importCsv(nursery, secondCsv);

    expect(await app.listings.find({ search: 'Ilex' })).toMatchObject([
      { id: listing.id, locationId: otherSite.id, quantity: expectedQuantity },
    ]);
  });

  test('stays excluded if the first import excluded it', async () => {
    const nursery = await openNursery(server);
    await importCsv(nursery, firstCsv, { excludeFirstLine: true });

    await importCsv(nursery, secondCsv);

    expect(await nursery.phone.app.listings.find({ search: 'Ilex' })).toEqual([]);
  });
});

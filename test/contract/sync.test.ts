import { expect, test } from 'vitest';
import { listingOp } from '../support/ops';
import { addApprovedListing, addListing, addRequest, addSite, applied } from '../support/stock';
import { onBothServers, pull, push } from './servers';

const addDraft = (supplier) => applied(supplier, listingOp.create({ commonName: 'Yew' }));

const idsOf = ({ listings, locations, requests, notifications, deleted }) =>
  [...listings, ...locations, ...requests, ...notifications, ...deleted].map(({ id }) => id);

onBothServers((server) => {
  test('a new nursery has nothing to pull', async () => {
    const page = await pull(await server.addSupplier());
    expect(page).toMatchObject({ hasMore: false, progress: 1 });
    expect(idsOf(page)).toEqual([]);
  });

  test("a colleague's next pull holds only what changed, deletions included", async () => {
    const supplier = await server.addSupplier();
    const colleague = await server.addColleague(supplier);
    const [, edited, deleted] = [
      await addDraft(supplier),
      await addDraft(supplier),
      await addDraft(supplier),
    ];
    const { cursor } = await pull(colleague);
    const record = await applied(supplier, listingOp.update(edited, { quantity: 7 }));
    await applied(supplier, listingOp.delete(deleted));
    expect(await pull(colleague, { since: cursor })).toMatchObject({
      listings: [record],
      deleted: [{ entity: 'listing', id: deleted.id }],
    });
  });

  test('a pull with nothing new is under a kilobyte, and keeps its cursor', async () => {
    const supplier = await server.addSupplier();
    await addListing(supplier);
    const { cursor } = await pull(supplier);
    const page = await pull(supplier, { since: cursor });
    expect(page.cursor).toBe(cursor);
    expect(JSON.stringify(page).length).toBeLessThan(750);
  });

  test.each([1, 2, 3, 7])(
    'pages of %i bring every kind of record once, with rising progress',
    async (limit) => {
      const supplier = await server.addSupplier();
      await addRequest(
        await server.addBuyer(),
        await addApprovedListing(supplier, await server.addAdmin()),
      );
      await applied(supplier, listingOp.delete(await addDraft(supplier)));
      await addDraft(supplier);

      const pages = [await pull(supplier, { limit: String(limit) })];
      while (pages.at(-1).hasMore) {
        pages.push(await pull(supplier, { limit: String(limit), since: pages.at(-1).cursor }));
      }
      expect(pages).toHaveLength(Math.ceil(7 / limit));
      expect(pages.flatMap(idsOf).sort()).toEqual(idsOf(await pull(supplier)).sort());
      const progress = pages.map((page) => page.progress);
      expect(progress).toEqual([...new Set(progress)].sort());
      expect(progress.at(-1)).toBe(1);
    },
  );

  test('what changes between two pages arrives on a later one', async () => {
    const supplier = await server.addSupplier();
    const [first, second, third] = [
      await addDraft(supplier),
      await addDraft(supplier),
      await addDraft(supplier),
    ];
    const { cursor } = await pull(supplier, { limit: '2' });
    await push(supplier, listingOp.delete(first), listingOp.update(second, { quantity: 1 }));
    expect(idsOf(await pull(supplier, { since: cursor })).sort()).toEqual(
      [first.id, second.id, third.id].sort(),
    );
  });

  test("a batch moves its sender's cursor past the listings that its results hold", async () => {
    const supplier = await server.addSupplier();
    const draft = await addDraft(supplier);
    const { cursor: since } = await pull(supplier);
    const ops = [listingOp.update(draft, { quantity: 7 }), listingOp.create({ commonName: 'Box' })];
    const { body } = await supplier.post('/outbox', { ops, since });
    expect(body.cursor).toBe((await pull(supplier)).cursor);
  });

  test('a batch never moves a cursor past a change that its sender has not seen', async () => {
    const supplier = await server.addSupplier();
    const cursorAfter = async (op, meanwhile = () => {}) => {
      const { cursor: since } = await pull(supplier);
      await meanwhile();
      return (await supplier.post('/outbox', { ops: [op], since })).body.cursor;
    };
    const create = () => listingOp.create({ commonName: 'Box' });
    expect(await cursorAfter(create(), () => addDraft(supplier))).toBeUndefined();
    expect(await cursorAfter(create(), server.renewEpoch)).toBeUndefined();
    expect(await cursorAfter(listingOp.delete(await addDraft(supplier)))).toBeUndefined();
  });

  test('a cursor of another epoch is answered from the beginning', async () => {
    const supplier = await server.addSupplier();
    const draft = await addDraft(supplier);
    const before = await pull(supplier);
    await server.renewEpoch();
    const after = await pull(supplier, { since: before.cursor });
    expect(after.epoch).not.toBe(before.epoch);
    expect(after.listings).toEqual([draft]);
  });

  test('a cursor ahead of the counter is answered from the beginning', async () => {
    const [busy, quiet] = [await server.addSupplier(), await server.addSupplier()];
    await addListing(busy);
    const site = await addSite(quiet);
    expect((await pull(quiet, { since: (await pull(busy)).cursor })).locations).toEqual([site]);
  });

  test.each(['since=yesterday', 'since=%00', 'limit=0', 'limit=5001', 'limit=many'])(
    'a pull with %s is refused',
    async (query) => {
      const supplier = await server.addSupplier();
      expect(await supplier.get(`/sync?${query}`)).toMatchObject({
        status: 400,
        body: { error: { code: 'invalid' } },
      });
    },
  );
});

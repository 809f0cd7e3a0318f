import { MAX_OPS_PER_BATCH } from '@stockbed/domain';
import { expect, test } from 'vitest';
import { chainedOp, listingOp, siteFields, siteOp } from '../support/ops';
import { addSite, applied } from '../support/stock';
import { onBothServers, pull, push } from './servers';

const newDraft = (id?: string) => listingOp.create({ commonName: 'Yew', quantity: 20 }, id);

onBothServers((server) => {
  async function withDraft() {
    const supplier = await server.addSupplier();
    return { supplier, draft: await applied(supplier, newDraft()) };
  }

  test('a chain travels in one batch, and each op adds exactly one version', async () => {
    const create = newDraft();
    const sale = chainedOp(create, { quantity: 15 });
    const { status, results } = await push(
      await server.addSupplier(),
      create,
      sale,
      chainedOp(sale, {}),
    );
    expect(status).toBe(200);
    expect(results.map(({ record }) => record?.version)).toEqual([1, 2, 3]);
  });

  test('a repeated op gets the same outcome and changes nothing', async () => {
    const { supplier, draft } = await withDraft();
    const sale = listingOp.update(draft, { quantity: 15 });
    const first = await push(supplier, sale);
    const { cursor } = await pull(supplier);
    expect((await push(supplier, sale, sale)).results).toEqual([
      first.results[0],
      first.results[0],
    ]);
    expect((await pull(supplier, { since: cursor })).listings).toEqual([]);
  });

  test('one op sent five times at once applies once', async () => {
    const { supplier, draft } = await withDraft();
    const sale = listingOp.update(draft, { quantity: 15 });
    const replies = await Promise.all(Array.from({ length: 5 }, () => push(supplier, sale)));
    expect(replies.flatMap(({ outcomes }) => outcomes)).toEqual(Array(5).fill('applied'));
    expect((await pull(supplier)).listings[0].version).toBe(2);
  });

  test('of two phones that write the same value at once, one conflicts', async () => {
    const { supplier, draft } = await withDraft();
    const phones = [supplier, await server.addColleague(supplier)];
    const replies = await Promise.all(
      phones.map((phone) => push(phone, listingOp.update(draft, { quantity: 15 }))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test.each([0, 2])(
    "base version %i of a record at 1 conflicts, with the server's record",
    async (version) => {
      const { supplier, draft } = await withDraft();
      expect(
        await push(supplier, listingOp.update({ ...draft, version }, { quantity: 1 })),
      ).toMatchObject({
        status: 409,
        results: [{ outcome: 'conflict', record: draft }],
      });
    },
  );

  test('a conflict stays one when the version later happens to match', async () => {
    const { supplier, draft } = await withDraft();
    const early = listingOp.update({ ...draft, version: 2 }, { quantity: 1 });
    await push(supplier, early);
    await applied(supplier, listingOp.update(draft, { quantity: 15 }));
    expect((await push(supplier, early)).outcomes).toEqual(['conflict']);
  });

  test('the successor of a conflict is skipped even though its version matches', async () => {
    const { supplier, draft } = await withDraft();
    await applied(supplier, listingOp.update(draft, { quantity: 15 }));
    const first = listingOp.update(draft, { quantity: 10 });
    const second = chainedOp(first, { quantity: 5 });
    expect((await push(supplier, first, second, newDraft())).outcomes).toEqual([
      'conflict',
      'skipped',
      'applied',
    ]);
    expect((await push(supplier, second)).outcomes).toEqual(['skipped']);
    expect((await push(supplier, first, { ...second, after: null })).outcomes).toEqual([
      'conflict',
      'skipped',
    ]);
  });

  test('a skipped op is not stored, and applies once its predecessor has', async () => {
    const supplier = await server.addSupplier();
    const create = newDraft();
    const sale = chainedOp(create, { quantity: 15 });
    expect(await push(supplier, sale)).toMatchObject({ status: 200, outcomes: ['skipped'] });
    await push(supplier, create);
    expect((await push(supplier, sale)).outcomes).toEqual(['applied']);
  });

  test('a refused op holds up no other, and repeats its reason', async () => {
    const supplier = await server.addSupplier();
    const bad = listingOp.create('not an object');
    const first = await push(supplier, bad, newDraft());
    expect(first).toMatchObject({ status: 422, outcomes: ['refused', 'applied'] });
    expect((await push(supplier, bad)).results[0]).toEqual(first.results[0]);
  });

  test('a batch with both a refusal and a conflict answers 409', async () => {
    const { supplier, draft } = await withDraft();
    expect(await push(supplier, listingOp.create({}), newDraft(draft.id))).toMatchObject({
      status: 409,
      outcomes: ['refused', 'conflict'],
    });
  });

  test('a deleted listing never returns', async () => {
    const supplier = await server.addSupplier();
    const create = newDraft();
    const draft = await applied(supplier, create);
    await applied(supplier, listingOp.delete(draft));
    for (const op of [listingOp.update(draft, { quantity: 1 }), newDraft(draft.id)]) {
      expect((await push(supplier, op)).results).toEqual([{ id: op.id, outcome: 'conflict' }]);
    }
    expect((await push(supplier, create)).results).toEqual([{ id: create.id, outcome: 'applied' }]);
    expect((await pull(supplier)).listings).toEqual([]);
  });

  test("another supplier's records are not found, even within one organization", async () => {
    const orgId = crypto.randomUUID();
    const [owner, rival] = [
      await server.addSupplier({ orgId }),
      await server.addSupplier({ orgId }),
    ];
    const [draft, site] = [await applied(owner, newDraft()), await addSite(owner)];
    const attempts = [
      listingOp.update(draft, { quantity: 0 }),
      listingOp.delete(draft),
      newDraft(draft.id),
      newDraft(site.id),
      siteOp.update(site, { name: 'Ours' }),
      siteOp.delete(site),
      siteOp.create(siteFields(), site.id),
    ];
    for (const op of attempts) {
      const error = expect.objectContaining({ code: 'not_found' });
      expect((await push(rival, op)).results).toEqual([{ id: op.id, outcome: 'refused', error }]);
    }
    expect(await pull(rival)).toMatchObject({ listings: [], locations: [] });
    expect(await pull(owner)).toMatchObject({ listings: [draft], locations: [site] });
  });

  test("another supplier's op id means nothing", async () => {
    const [owner, rival] = [await server.addSupplier(), await server.addSupplier()];
    const theirs = newDraft();
    await push(owner, theirs);
    expect((await push(rival, { ...newDraft(), after: theirs.id })).outcomes).toEqual(['skipped']);
    expect((await applied(rival, { ...newDraft(), id: theirs.id })).supplierId).toBe(
      rival.supplierId,
    );
  });

  test('a full batch applies, and one op more is refused whole', async () => {
    const supplier = await server.addSupplier();
    const ops = Array.from({ length: MAX_OPS_PER_BATCH }, () => newDraft());
    const tooMany = await supplier.post('/outbox', { ops: [...ops, newDraft()] });
    expect(tooMany.status).toBe(400);
    expect(tooMany.body.error.fields).toHaveProperty('ops');
    expect((await pull(supplier)).listings).toEqual([]);

    expect((await push(supplier, ...ops)).status).toBe(200);
    expect((await pull(supplier, { limit: '5000' })).listings).toHaveLength(MAX_OPS_PER_BATCH);
  });

  test('an op of an older epoch conflicts unless its outcome is stored', async () => {
    const { supplier, draft } = await withDraft();
    const { epoch } = await pull(supplier);
    const sent = { ...listingOp.update(draft, { quantity: 15 }), epoch };
    await push(supplier, sent);
    await server.renewEpoch();
    const reply = await push(supplier, sent, chainedOp(sent, { quantity: 10 }));
    expect(reply.outcomes).toEqual(['applied', 'conflict']);
    expect(reply.epoch).not.toBe(epoch);
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { APPROVED, exported, HOLLY, nursery } from '../support/importPlans';

describe('a weekly file', () => {
  const saying = (quantity?: number, more = {}) => [{ ...HOLLY, quantity, ...more }];

  function afterSelling30Of100() {
    const stock = nursery();
    const { key } = stock.apply(saying(100)).groups.new[0].line;
    stock.edit(0, { quantity: 70 });
    return { ...stock, key };
  }

  test('that still says 100 does not undo the 30 sold since', () => {
    const { groups, changes } = afterSelling30Of100().plan(saying(100));
    expect([changes, groups.clash, groups.unchanged.length]).toEqual([[], [], 1]);
  });

  test.each([
    ['app', 70],
    ['file', 150],
    ['both', 120],
  ])('changed on both sides is flagged until the answer %s gives %i', (answer, quantity) => {
    const { apply, quantities, key } = afterSelling30Of100();
    expect(apply(saying(150)).changes).toEqual([]);
    expect(apply(saying(150), { clashes: { [key]: answer } }).groups.clash).toHaveLength(1);
    expect(apply(saying(150)).groups.clash).toEqual([]);
    expect(quantities()).toEqual([quantity]);
  });

  test('that this phone has never seen is flagged against a listing edited in the app', () => {
    const { plan, edit } = nursery({ ...HOLLY, quantity: 100 });
    expect(plan(saying(90)).groups.changed).toHaveLength(1);
    edit(0, { quantity: 70 });
    expect(plan(saying(100))).toMatchObject({ changes: [], groups: { clash: [{}] } });
  });

  test('leaves prices for when they are asked for, and counts what goes back to review', () => {
    const { apply, listings } = nursery({ ...HOLLY, ...APPROVED, quantity: 5 });
    apply(saying(5, { unitPrice: '21.00' }));
    const file = saying(8, { unitPrice: '23.00', notes: 'Full' });
    expect(apply(file)).toMatchObject({ offered: { prices: 1, details: 1 }, backToReview: 0 });
    expect(listings[0]).toMatchObject({ quantity: 8, unitPrice: '21.00', status: 'approved' });
    expect(apply(file, { prices: true }).backToReview).toBe(1);
    expect(listings[0]).toMatchObject({ unitPrice: '23.00', notes: null, status: 'pending' });
  });

  test('never replaces a common name with its stand-in', () => {
    expect(
      nursery(HOLLY).plan([{ ...HOLLY, commonName: 'Ilex glabra' }], { details: true }).changes,
    ).toEqual([]);
  });

  test.each([
    ['blank', saying()],
    ['missing', [{ commonName: 'Oak' }]],
  ])('keeps a listing that is %s, unless told otherwise', (_, file) => {
    const { plan, listings } = nursery({ ...HOLLY, ...APPROVED, quantity: 5 });
    const editFor = (answer) =>
      plan(file, { absences: { [listings[0].id]: answer } }).changes.find(
        ({ kind }) => kind === 'update',
      );
    expect(plan(file).groups.absent).toMatchObject([{ answer: 'keep' }]);
    expect(editFor(undefined)).toBeUndefined();
    expect(editFor('zero')).toMatchObject({ edit: { quantity: 0 } });
    expect(editFor('takeDown')).toMatchObject({ edit: { action: 'takeDown' } });
  });

  test('restocks a line that returns with its old figure after it was set to 0', () => {
    const { apply, listings } = nursery();
    apply(saying(50));
    apply(saying(), { absences: { [listings[0].id]: 'zero' } });
    expect(apply(saying(50)).changes).toMatchObject([{ edit: { quantity: 50 } }]);
  });

  test('offers to relist a withdrawn listing that has stock again', () => {
    const { plan, apply, listings } = nursery({
      ...HOLLY,
      ...APPROVED,
      status: 'withdrawn',
      quantity: 0,
    });
    expect(plan(saying(0)).groups.relist).toEqual([]);
    expect(plan(saying(9)).groups.relist).toMatchObject([{ quantity: 9, answer: false }]);
    apply(saying(9), { relists: { [listings[0].id]: true } });
    expect(listings[0]).toMatchObject({ status: 'pending', quantity: 9 });
  });

  test('goes on leaving out a line that was left out', () => {
    const { plan, apply } = nursery();
    const mulch = [{ commonName: 'Mulch' }];
    apply(mulch, { additions: { [plan(mulch).groups.new[0].line.key]: false } });
    expect(plan(mulch)).toMatchObject({ changes: [], groups: { new: [{ isAdded: false }] } });
  });

  test('does not ask again about a repeated line that was left out', () => {
    const { plan, apply } = nursery();
    const [{ line }] = plan([HOLLY, HOLLY]).groups.unsure;
    apply([HOLLY, HOLLY], { matches: { [line.key]: 'out' } });
    expect(plan([HOLLY, HOLLY]).groups.unsure).toMatchObject([{ answer: 'out' }]);
    expect(plan([HOLLY, HOLLY], { matches: { [line.key]: 'new' } }).changes).toHaveLength(1);
  });

  test('does not miss the listings of its other sheets', () => {
    const { apply } = nursery();
    apply([{ commonName: 'Oak' }], { sheet: 'Trees' });
    expect(apply(saying(5)).groups.absent).toEqual([]);
    expect(apply([{ commonName: 'Elm' }], { sheet: 'Trees' }).groups.absent).toHaveLength(1);
  });

  test('misses a listing when each week is a new sheet beside the old ones', () => {
    const { apply, listings } = nursery();
    apply([...saying(5), { commonName: 'Oak', quantity: 9 }], { sheet: 'Week 1' });
    for (const sheet of ['Week 2', 'Week 3']) {
      expect(apply(saying(4), { sheet }).groups.absent).toMatchObject([{ listing: listings[1] }]);
    }
  });

  test('does not restock a listing that was set to 0 for being blank in an export', () => {
    const { apply, listings, quantities } = afterSelling30Of100();
    const absences = { [listings[0].id]: 'zero' };
    apply([exported(listings[0], { quantity: undefined })], { absences });
    apply(saying(100));
    expect(quantities()).toEqual([0]);
  });

  test('is not made to look new by an export imported in between', () => {
    const { apply, listings, quantities } = afterSelling30Of100();
    apply([exported(listings[0])]);
    apply(saying(100));
    expect(quantities()).toEqual([70]);
  });
});

test('an edited export applies once, however often it is imported', () => {
  const { apply, edit, listings, quantities } = nursery({ ...HOLLY, quantity: 100, version: 9 });
  const file = [exported(listings[0], { quantity: 80 })];
  apply(file);
  expect(quantities()).toEqual([80]);
  edit(0, { quantity: 100 });
  expect(apply(file)).toMatchObject({ changes: [], groups: { clash: [] } });
});

test('an export does not bring back a listing that was deleted since', () => {
  const { plan, listings } = nursery(HOLLY, { ...HOLLY, containerSize: '7 gal' });
  const file = [exported(listings[0]), exported(listings.pop(), { containerSize: '7 gal' })];
  expect(plan(file)).toMatchObject({ changes: [], groups: { new: [{ isAdded: false }] } });
  expect(nursery().plan(file).changes).toHaveLength(2);
});

test('importing any file a second time changes nothing, whatever was sold in between', () => {
  const line = fc.record(
    {
      commonName: fc.constantFrom('Oak', 'Elm'),
      sku: fc.constantFrom('A', 'B'),
      containerSize: fc.constantFrom('#1', '#3'),
      notes: fc.constantFrom('2 ft', '4 ft'),
      location: fc.constantFrom('north', 'south'),
      quantity: fc.nat(9),
    },
    { requiredKeys: ['commonName'] },
  );
  const property = fc.property(fc.array(line), (file) => {
    const { apply, edit, listings } = nursery();
    apply(file);
    listings.forEach((_, index) => edit(index, { quantity: 500 + index }));
    expect(apply(file, { prices: true, details: true })).toMatchObject({
      changes: [],
      groups: { clash: [] },
    });
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

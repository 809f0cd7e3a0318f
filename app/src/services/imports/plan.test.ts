import { randomUUID } from 'node:crypto';
import { previewEdit, stampOf, unsavedListing, type Listing } from '@stockbed/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { placeRows } from './lines';
import { matchLines } from './matching';
import { NO_DECISIONS, planImport } from './plan';

const NOW = '2027-01-04T09:00:00.000Z';
const HOLLY = { commonName: 'Inkberry', botanicalName: 'Ilex glabra', containerSize: '3 gal' };
const APPROVED = { status: 'approved', heightCm: 60, unitPrice: '21.00', photos: [{ key: 'a' }] };

const blank = (id: string = randomUUID()) => unsavedListing(id, { id: 's', currency: 'USD' }, NOW);

/** An inventory in memory, into which files are imported one after another. */
function nursery(...stock) {
  const listings: Listing[] = stock.map((fields) => ({
    ...blank(),
    version: 1,
    locationId: 'north',
    ...fields,
  }));
  let memory = { lines: {}, exports: {}, leftOut: [] };

  function plan(lines, decisions = {}) {
    const rows = lines.map(({ location, listingId, stamp, ...fields }, line) => ({
      line,
      fields,
      problems: [],
      location,
      listingId,
      stamp,
    }));
    const placed = placeRows(rows, ({ location }) => location ?? 'north');
    return planImport(
      {
        lines: placed,
        listings,
        memory,
        matches: matchLines(placed, listings, memory),
        skipped: [],
        siteIds: ['north', 'south'],
        hasQuantities: true,
        idFor: () => randomUUID(),
      },
      { ...NO_DECISIONS, ...decisions },
    );
  }

  function apply(lines, decisions = {}) {
    const planned = plan(lines, decisions);
    memory = planned.memory;
    for (const change of planned.changes) {
      if (change.kind === 'create') listings.push(previewEdit(blank(change.id), change.edit, NOW));
      if (change.kind === 'update') edit(listings.indexOf(change.seen), change.edit);
    }
    return planned;
  }

  function edit(index: number, changes) {
    listings[index] = previewEdit(listings[index], changes, NOW);
  }

  return {
    listings,
    plan,
    apply,
    edit,
    quantities: () => listings.map(({ quantity }) => quantity),
  };
}

const exported = (listing: Listing, changes = {}) => ({
  ...HOLLY,
  quantity: listing.quantity,
  listingId: listing.id,
  stamp: stampOf(listing),
  ...changes,
});

describe('matching', () => {
  test('goes by id before SKU, and by SKU before name', () => {
    const { listings, apply, quantities } = nursery(
      { commonName: 'Renamed' },
      { commonName: 'Coded', sku: 'A1' },
      HOLLY,
    );
    apply([
      { ...HOLLY, quantity: 3 },
      { ...HOLLY, sku: 'a1', quantity: 2 },
      { ...HOLLY, sku: 'A1', listingId: listings[0].id, quantity: 1 },
    ]);
    expect(quantities()).toEqual([1, 2, 3]);
  });

  test('keeps one SKU apart at two sites', () => {
    const { apply, quantities } = nursery({ ...HOLLY, sku: 'A1', quantity: 5 });
    const { groups } = apply([{ ...HOLLY, sku: 'A1', location: 'south', quantity: 9 }]);
    expect(quantities()).toEqual([5, 9]);
    expect(groups.absent).toEqual([]);
  });

  test('ignores the spelling of names and sizes, but not feet against inches', () => {
    const { plan } = nursery({
      commonName: 'Box',
      botanicalName: "Buxus × 'Green Velvet'®",
      containerSize: '3 GAL.',
      grade: "6/7'",
    });
    const line = {
      commonName: 'Boxwood',
      botanicalName: 'BUXUS x ‘Green Velvet’',
      containerSize: '3g',
      quantity: 1,
    };
    expect(plan([{ ...line, grade: '6-7’' }]).groups.changed).toHaveLength(1);
    expect(plan([{ ...line, grade: '6/7"' }]).groups.new).toHaveLength(1);
  });

  test('still finds a listing that was renamed, resized and moved in the app', () => {
    const { apply, edit, listings } = nursery();
    apply([{ ...HOLLY, quantity: 5 }]);
    edit(0, { botanicalName: "Ilex glabra 'Shamrock'", grade: '18/24"', locationId: 'south' });
    apply([{ ...HOLLY, quantity: 8 }], { details: true });
    expect(listings).toMatchObject([
      { botanicalName: "Ilex glabra 'Shamrock'", locationId: 'south', quantity: 8 },
    ]);
  });

  test('tells lines apart by their notes, also after one of them is deleted', () => {
    const { apply, quantities } = nursery();
    const [short, tall] = [
      { ...HOLLY, notes: '2 ft' },
      { ...HOLLY, notes: '4 ft' },
    ];
    apply([
      { ...short, quantity: 1 },
      { ...tall, quantity: 2 },
    ]);
    apply([
      { ...tall, quantity: 20 },
      { ...short, quantity: 10 },
    ]);
    apply([{ ...tall, quantity: 30 }]);
    expect(quantities()).toEqual([10, 30]);
  });

  test('asks about a line that fits two listings, and remembers the answer', () => {
    const { plan, apply, listings, quantities } = nursery(
      { ...HOLLY, bed: 'A' },
      { ...HOLLY, bed: 'B' },
    );
    const { groups, changes } = plan([{ ...HOLLY, quantity: 7 }]);
    expect([changes, groups.absent, groups.unsure[0].candidates]).toEqual([[], [], listings]);

    apply([{ ...HOLLY, quantity: 7 }], {
      matches: { [groups.unsure[0].line.key]: listings[1].id },
    });
    apply([{ ...HOLLY, quantity: 6 }]);
    expect(quantities()).toEqual([null, 6]);
  });

  test('asks before adding a near twin of a listing, or a repeated line', () => {
    expect(nursery(HOLLY).plan([{ ...HOLLY, grade: '18/24"' }]).groups.unsure).toHaveLength(1);
    const { groups } = nursery().plan([HOLLY, HOLLY]);
    expect([groups.new.length, groups.unsure.length]).toEqual([1, 1]);
  });

  test('adds an exported row that was copied to make another size', () => {
    const { apply, listings } = nursery({ ...HOLLY, quantity: 5 });
    apply([exported(listings[0], { containerSize: '7 gal', quantity: 2 }), exported(listings[0])]);
    expect(listings).toMatchObject([
      { quantity: 5, version: 1 },
      { containerSize: '7 gal', quantity: 2 },
    ]);
  });
});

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

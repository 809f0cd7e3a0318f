import { describe, expect, test } from 'vitest';
import { exported, HOLLY, nursery } from '../support/importPlans';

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

  test.each(['❀', '🌸', '*', '(NEW)'])('knows a plant whose name gains or loses %s', (mark) => {
    const { apply, quantities } = nursery();
    apply([{ commonName: `Inkberry ${mark}`, quantity: 5 }]);
    apply([{ commonName: 'Inkberry', quantity: 3 }]);
    expect(quantities()).toEqual([3]);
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

  test('does not match a listing of the same species that has a different common name', () => {
    const species = { botanicalName: 'Acer rubrum', containerSize: '#15' };
    const { plan, listings } = nursery({ ...species, commonName: 'October Glory', quantity: 5 });

    const result = plan([{ ...species, commonName: 'Red Sunset', quantity: 80 }]);

    expect(result).toMatchObject({ changes: [], groups: { unsure: [{ candidates: listings }] } });
  });

  test('matches by species when the line has no common name of its own', () => {
    const { apply, quantities } = nursery(HOLLY);
    apply([{ ...HOLLY, commonName: HOLLY.botanicalName, quantity: 8 }]);
    expect(quantities()).toEqual([8]);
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

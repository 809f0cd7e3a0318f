import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_LISTING } from './listings/listing';
import { compareSortKeys, getNameSortKey } from './sortKeys';

function compareListings(firstFields, secondFields) {
  return compareSortKeys(
    getNameSortKey({ ...BLANK_LISTING, ...firstFields }),
    getNameSortKey({ ...BLANK_LISTING, ...secondFields }),
  );
}

test.each([
  ['commonName', 'Álamo', 'Arce'],
  ['commonName', 'ash', 'Birch'],
  ['botanicalName', 'Prunus Gisela 5', 'Prunus Gisela 12'],
  ['heightCm', 90, 120],
  ['heightCm', null, 1],
  ['containerSize', '#7', '#15'],
  ['containerSize', 'C7L', 'C7,5L'],
  ['containerSize', '2.25 gal', '2.5 gal'],
  ['containerSize', '45L', '1,000L'],
  ['containerSize', '2 gal', '2 1/2 gal'],
  ['containerSize', '4.25"', '4½"'],
  ['containerSize', '4½"', '4.75"'],
  ['commonName', 'Clone 99999', 'Clone 100000'],
  ['grade', '1.125"', '2"'],
  ['caliperMm', 64, 102],
  ['grade', '8/10', '10/12'],
])('%s %j sorts before %j', (field, smaller, larger) => {
  expect(compareListings({ [field]: smaller }, { [field]: larger })).toBe(-1);
});

test('caliperMm takes precedence over a fraction in grade', () => {
  const smaller = { caliperMm: 19, grade: '3/4"' };
  const larger = { caliperMm: 25, grade: '1"' };
  expect(compareListings(smaller, larger)).toBe(-1);
});

test('container sizes with the same unit sort by numeric value', () => {
  const volume = fc.integer({ min: 1, max: 200_000 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(volume, volume, (a, b) => {
      const order = compareListings({ containerSize: `${a}L` }, { containerSize: `${b}L` });
      expect(order).toBe(Math.sign(a - b));
    }),
    { seed: 1 },
  );
});

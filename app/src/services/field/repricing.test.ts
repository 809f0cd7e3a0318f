import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reprice, ROUNDINGS } from './repricing';

test.each([
  [4500, 'percent', 1000, 'cent', 4950],
  [1005, 'percent', 1000, 'cent', 1106],
  [115, 'percent', -1000, 'cent', 104],
  [1275, 'percent', 750, 'five', 1370],
  [2850, 'percent', 500, 'half', 3000],
  [4500, 'percent', 1000, 'whole', 5000],
  [4500, 'percent', 1000, 'ninetyNine', 4999],
  [4500, 'amount', -250, 'cent', 4250],
  [620, 'amount', 100, 'ninetyNine', 699],
  [620, 'amount', -700, 'cent', -80],
] as const)('%i cents by %s %i, to the %s, is %i', (cents, by, hundredths, rounding, expected) => {
  expect(reprice(cents, { by, hundredths, rounding })).toBe(expected);
});

test('a price is rounded once, so 10.496 goes to 10 and not by way of 10.50 to 11', () => {
  expect(reprice(820, { by: 'percent', hundredths: 2800, rounding: 'whole' })).toBe(1000);
});

const prices = fc.integer({ min: 1, max: 100_000_000 });
const sizes = fc.integer({ min: -9999, max: 100_000 }).filter((size) => size !== 0);

test('any percentage of any price agrees with exact arithmetic', () => {
  fc.assert(
    fc.property(prices, sizes, (cents, hundredths) => {
      const exact = (BigInt(cents) * BigInt(10_000 + hundredths) + 5000n) / 10_000n;
      expect(reprice(cents, { by: 'percent', hundredths, rounding: 'cent' })).toBe(Number(exact));
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test('rounding never turns a rise into a cut, or a cut into a rise', () => {
  const changes = fc.record({
    by: fc.constantFrom('percent', 'amount'),
    hundredths: sizes,
    rounding: fc.constantFrom(...ROUNDINGS),
  });
  fc.assert(
    fc.property(prices, changes, (cents, change) => {
      const moved = reprice(cents, change) - cents;
      expect(Number.isInteger(moved) && moved * change.hundredths >= 0).toBe(true);
    }),
    { seed: 7, numRuns: 2000 },
  );
  expect(reprice(1020, { by: 'percent', hundredths: 200, rounding: 'whole' })).toBe(1020);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromCents, priceSchema, toCents } from './money';

test('every price survives the trip through cents', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000_000 }), (cents) => {
      expect(toCents(priceSchema.parse(fromCents(cents)))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test.each([
  ['45', '45.00'],
  ['45.5', '45.50'],
  ['0045.07', '45.07'],
  ['1000000', '1000000.00'],
])('the price %s is stored as %s', (given, stored) => {
  expect(priceSchema.parse(given)).toBe(stored);
});

test.each([
  [45, 'not_a_price'],
  ['45.001', 'not_a_price'],
  ['-1', 'not_a_price'],
  ['1e3', 'not_a_price'],
  ['', 'not_a_price'],
  ['1000000.01', 'price_too_high'],
])('the price %j is refused as %s', (given, problem) => {
  expect(priceSchema.safeParse(given).error?.issues[0].message).toBe(problem);
});

import { expect, test } from 'vitest';
import { decimalText, parseCents, parseCount, parseDecimal } from './numbers';

test.each([
  ['45.50', '45.50'],
  ['45,50', '45.50'],
  [' 45, ', '45'],
  [',5', '0.5'],
  ['1,045.50', '1045.50'],
  ['1.045,50', '1045.50'],
  ['', null],
])('the typed decimal "%s" reads as %s', (typed, text) => {
  expect(decimalText(typed)).toBe(text);
});

test.each([
  ['20', 20],
  ['1,150', 1150],
  ['1.150', 1150],
  ['2,5', 2.5],
  ['0.150', 0.15],
  ['  ', null],
  ['1e3', NaN],
  ['0x10', NaN],
  ['twenty', NaN],
])('the typed count "%s" reads as %s', (typed, count) => {
  expect(parseCount(typed)).toBe(count);
});

test('a coordinate with three decimals is not taken for thousands', () => {
  expect(parseDecimal('45,210')).toBe(45.21);
  expect(parseDecimal('-123.198')).toBe(-123.198);
});

test('a price with a third decimal is refused, not guessed', () => {
  expect(parseCents('45,5')).toBe(4550);
  expect(parseCents('45.505')).toBeNaN();
  expect(parseCents('-1')).toBeNaN();
});

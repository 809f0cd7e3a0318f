import { expect, test } from 'vitest';
import { countedOf, openTally, press, turnTo, type Tally, type TallyKey } from './tally';

const after = (tally: Tally, keys: TallyKey[]) =>
  keys.reduce((before: Tally, key) => press(before, key) ?? before, tally);

test.each<[TallyKey[], number | null]>([
  [[], null],
  [[0], 0],
  [[0, 4, 2], 42],
  [[1, 2, 'add', 8, 'add', 5], 25],
  [[1, 2, 'add', 'add'], 12],
  [['add'], null],
  [[1, 2, 'erase'], 1],
  [[7, 'erase'], null],
  [[1, 2, 'add', 8, 'erase', 'erase', 'erase'], 1],
])('the keys %j count %s', (keys, counted) => {
  expect(countedOf(after(openTally(null, 0), keys))).toBe(counted);
});

test('on a counted line a digit starts afresh, and "add to count" builds on it', () => {
  expect(countedOf(after(openTally(30, 0), [5]))).toBe(5);
  expect(countedOf(after(openTally(30, 0), ['add', 5]))).toBe(35);
});

test('typing the reserved figure leaves the count alone', () => {
  const tally = after(turnTo(after(openTally(null, 4), [2, 0]), 'reserved'), [1, 2]);
  expect([countedOf(tally), tally.reserved]).toEqual([20, 12]);
});

test('a key that would pass the largest quantity is refused', () => {
  const full = after(openTally(null, 0), [1, 0, 0, 0, 0, 0]);
  expect(countedOf(full)).toBe(100_000);
  expect(press(full, 0)).toBeNull();
  expect(press(after(full, ['add']), 1)).toBeNull();
});

import { expect, test } from 'vitest';
import { levelsOf, stepPath } from './stockChart';

test('the line steps at each change of quantity, placed by its time', () => {
  const levels = levelsOf([
    { at: '2027-01-05', quantity: { from: 10, to: 0 } },
    { at: '2027-01-03' },
    { at: '2027-01-02', quantity: { from: 20, to: 10 } },
    { at: '2027-01-01', quantity: { from: null, to: 20 } },
  ]);
  expect(stepPath(levels, 100, 40)).toBe('M0 0H23V20H92V40H100');
});

test('stock that was only ever zero, at one instant, is a line along the foot', () => {
  const none = { at: '2027-01-01', quantity: 0 };
  expect(stepPath([none, none], 100, 40)).toBe('M0 40H0V40H100');
});

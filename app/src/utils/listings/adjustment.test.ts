import { expect, test } from 'vitest';
import { editOf, toggleReason } from './adjustment';

const twenty = { quantity: 20 };

test('a typed quantity is a count, and a sum or difference is an adjustment', () => {
  expect(editOf(twenty, { mode: 'set', amount: 15 })).toEqual({
    quantity: 15,
    quantityMode: 'set',
  });
  expect(editOf(twenty, { mode: 'subtract', amount: 5 })).toEqual({
    quantity: 15,
    quantityMode: 'adjust',
  });
  expect(editOf(twenty, { mode: 'add', amount: 5 })).toEqual({
    quantity: 25,
    quantityMode: 'adjust',
  });
});

test('only what was touched is in the edit', () => {
  expect(editOf(twenty, { mode: 'subtract', cents: 4550 })).toEqual({ unitPrice: '45.50' });
});

test('a reason chooses its usual mode, but never changes what a typed number means', () => {
  expect(toggleReason({ mode: 'set' }, 'sold').mode).toBe('subtract');
  expect(toggleReason({ mode: 'set', amount: 15 }, 'sold').mode).toBe('set');
});

test('a second tap on a reason clears it', () => {
  expect(toggleReason({ mode: 'add', reason: 'newStock' }, 'newStock')).toEqual({ mode: 'add' });
});

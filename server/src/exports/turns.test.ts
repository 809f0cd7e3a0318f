import { expect, test, vi } from 'vitest';
import { createTurns } from './turns';

test('work waits for earlier work of its own key only, and runs even if that fails', async () => {
  const inTurn = createTurns();
  let fail;
  const first = inTurn('a', () => new Promise((_, reject) => (fail = reject)));
  const work = vi.fn(async () => 'second');
  const second = inTurn('a', work);

  expect(await inTurn('b', async () => 'other')).toBe('other');
  expect(work).not.toHaveBeenCalled();

  fail(new Error('Out of memory'));
  await expect(first).rejects.toThrow('Out of memory');
  expect(await second).toBe('second');
});

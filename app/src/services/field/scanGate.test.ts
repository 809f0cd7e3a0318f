import { expect, test } from 'vitest';
import { createScanGate } from './scanGate';

const FRAMES = Array.from({ length: 100 }, (_, frame) => frame * 100);

test('a code is read once however long it stays in view, and again after a time away', () => {
  const isNewScan = createScanGate();
  expect([...FRAMES, 20_000].filter((now) => isNewScan('oak', now))).toEqual([0, 20_000]);
});

test('two labels in view together are each read once', () => {
  const isNewScan = createScanGate();
  const read = FRAMES.flatMap((now) => ['oak', 'ash'].filter((code) => isNewScan(code, now)));
  expect(read).toEqual(['oak', 'ash']);
});

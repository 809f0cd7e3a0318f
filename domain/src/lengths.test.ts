import { expect, test } from 'vitest';
import { describeSize, formatCaliper, formatLength } from './lengths';

test.each([
  [175, `5' 9"`],
  [183, `6'`],
  [25, '10"'],
  [1, '1"'],
])('%i cm is %s', (cm, worded) => {
  expect(formatLength(cm, 'imperial')).toBe(worded);
});

test('a caliper is given to the quarter inch', () => {
  expect([19, 64].map((mm) => formatCaliper(mm, 'imperial'))).toEqual(['0.75"', '2.5"']);
});

test('a grade stands in for the height only when it states a size', () => {
  const size = (grade) => describeSize({ containerSize: '45L', heightCm: 183, grade }, 'metric');
  expect([null, 'MS', "6/7'"].map(size)).toEqual([
    '45L · 183 cm',
    '45L · MS · 183 cm',
    "45L · 6/7'",
  ]);
});

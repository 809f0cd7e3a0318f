import { unsavedListing, type Listing } from '@stockbed/domain';
import { expect, test } from 'vitest';
import { lineOf, shortfallOf, standingOf, type CountLine } from './countLine';
import { countChanges, findDifferences } from './countPlan';

const blank = unsavedListing('oak', { id: 'nursery', currency: 'USD' }, '2031-01-01T00:00:00Z');
const oaks = (quantity: number | null, reserved: number | null = null) => ({
  ...blank,
  quantity,
  reserved,
});

const compare = (atStart: Listing, line: CountLine, now = atStart) =>
  findDifferences({ lines: new Map([['oak', line]]), opening: { oak: standingOf(atStart) } }, [
    now,
    { ...now, id: 'uncounted' },
  ]);

test('what is available is what was counted less what is reserved', () => {
  const differences = compare(oaks(20, 4), lineOf(oaks(20, 4), 22, 6));
  expect(countChanges(differences, {})).toEqual([
    {
      kind: 'update',
      seen: oaks(20, 4),
      edit: { quantity: 16, reserved: 6, stockReason: 'recount' },
    },
  ]);
});

test('a blank quantity counted as none becomes 0, and a blank reserve stays blank', () => {
  const changes = countChanges(compare(oaks(null), lineOf(oaks(null), 0)), {});
  expect(changes).toMatchObject([{ edit: { quantity: 0, reserved: null } }]);
});

test('fewer plants than are reserved leave none available, and the orders standing', () => {
  const line = lineOf(oaks(20, 5), 3);
  expect(shortfallOf(line)).toBe(2);
  expect(countChanges(compare(oaks(20, 5), line), {})).toMatchObject([
    { edit: { quantity: 0, reserved: 5 } },
  ]);
});

test('a confirmed line changes nothing, even after a sale', () => {
  const confirmed = lineOf(oaks(20, 4), 24);
  expect(compare(oaks(20, 4), confirmed)).toEqual([]);
  expect(compare(oaks(20, 4), confirmed, oaks(15, 4))).toEqual([]);
});

test.each([
  ['after its line was entered', oaks(20)],
  ['before its line was entered', oaks(15)],
])('a sale recorded %s is asked about, and stands until then', (_, whenCounted) => {
  const differences = compare(oaks(20), lineOf(whenCounted, 18), oaks(15));
  const key = differences[0]?.question?.key ?? '';

  expect(countChanges(differences, {})).toEqual([]);
  expect(countChanges(differences, { [key]: 'theirs' })).toEqual([]);
  expect(countChanges(differences, { [key]: 'both' })).toMatchObject([{ edit: { quantity: 13 } }]);
  expect(countChanges(differences, { [key]: 'mine' })).toMatchObject([{ edit: { quantity: 18 } }]);
});

test('an answer lapses when more is sold', () => {
  const line = lineOf(oaks(20), 18);
  const key = compare(oaks(20), line, oaks(15))[0]?.question?.key ?? '';
  expect(countChanges(compare(oaks(20), line, oaks(12)), { [key]: 'mine' })).toEqual([]);
});

test('plants reserved before their line is entered raise no question, and after it they do', () => {
  const [before] = compare(oaks(20), lineOf(oaks(15, 5), 19), oaks(15, 5));
  expect(before).toMatchObject({ found: { quantity: 14, reserved: 5 }, question: null });

  const [after] = compare(oaks(20), lineOf(oaks(20), 19), oaks(15, 5));
  expect(after?.question?.outcomes.both).toEqual({ quantity: 14, reserved: 5 });
});

import type { ImportChoices } from '@stockbed/domain';
import { describe, expect, test } from 'vitest';
import { readList, summary, table } from '../support/spreadsheets';

describe('sites as columns', () => {
  const read = (titles: string, cells: string, choices: ImportChoices = {}) =>
    readList(table(`Plant | Size | ${titles}`, `Ilex glabra | #3 | ${cells}`), choices, [
      'Dayton Yard',
    ]).rows.map(({ location, fields, problems }) =>
      [location, fields.quantity, fields.unitPrice, problems[0]?.code]
        .filter((part) => part !== undefined)
        .join(' '),
    );

  test.each([
    ['North Farm | Yard 2 | Total', '40 | 0 | 40', ['North Farm 40', 'Yard 2 0']],
    ['Qty Dayton | Qty New Hope | Total Qty', '40 | 25 | 65', ['Dayton 40', 'New Hope 25']],
    ['Dayton | Hill Farm | Price', ' | 25 | 9', ['Hill Farm 25 9.00']],
    [
      'Dayton Qty | Dayton Price | Canby Qty | Canby Price',
      '4 | 9 | 2 | 8',
      ['Dayton 4 9.00', 'Canby 2 8.00'],
    ],
    [
      'Dayton On Hand | Dayton Avail | Canby On Hand | Canby Avail',
      '9 | 4 | 8 | 2',
      ['Dayton 4', 'Canby 2'],
    ],
  ])('give a row for each filled site of %s', (titles, cells, expected) => {
    expect(read(titles, cells)).toEqual(expected);
  });

  test('are not seen in counts of other kinds', () => {
    expect(read('Qty Received | Qty Shipped | Qty Available', '90 | 30 | 60')).toEqual(['60']);
  });

  test('are flagged where a title may name a site, until the user says that it does', () => {
    expect(read('Dayton | Hill Farm | Canby', '4 | | 2')).toEqual(['Dayton 4 other_quantity']);
    const list = ['Qty Salem | Qty Canby', '4 | 2'] as const;
    expect(read(...list)).toEqual(['4 other_quantity']);
    expect(read(...list, { columns: [{ index: 3, role: 'quantityAtSite' }] })).toEqual([
      '4',
      'Canby 2',
    ]);
    expect(read(...list, { columns: [{ index: 3, role: 'ignore' }] })).toEqual(['4']);
  });
});

describe('sizes as columns', () => {
  test.each([
    ['Plant | #1 | #3', 'Ilex glabra | 1,200 @ $6.00 | 12 at $18'],
    ['Plant | #1 $6.00 | #3 ($18)', 'Ilex glabra | 1200 | 12'],
    ['Plant | #1 | #3', ' | $6.00 | $18', 'Ilex glabra | 1200 | 12'],
    ['Plant | #1 | #3', 'Price | 6,00 | 18,00', 'Ilex glabra | 1.200 | 12'],
  ])('give both a count and a price in %s over %s', (...lines) => {
    expect(summary(table(...lines))).toEqual([
      'Ilex glabra / #1 / 1200 / 6.00',
      'Ilex glabra / #3 / 12 / 18.00',
    ]);
  });

  test('flag a cell that they cannot read, and do not take it for the pot', () => {
    expect(readList(table('Plant | #1', 'Ilex glabra | 3 / $10')).rows).toMatchObject([
      { fields: { containerSize: '#1' }, problems: [{ code: 'not_a_quantity' }] },
    ]);
  });
});

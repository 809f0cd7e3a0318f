import { expect, test } from 'vitest';
import { readList, summary, table, workbook } from '../support/spreadsheets';

test('carries a name down from its own line, past ditto marks and to indented sizes', () => {
  const file = table(
    'Plant | Size | Qty',
    'Betula nigra',
    ' | 7 gal | 25',
    "'' | 15 gal | 12",
    '  25 gal | | 3',
  );
  expect(summary(file)).toEqual([
    'Betula nigra / 7 gal / 25 / ?',
    'Betula nigra / 15 gal / 12 / ?',
    'Betula nigra / 25 gal / 3 / ?',
  ]);
});

test('puts together a name spread over columns, or written under its genus', () => {
  const columns = table(
    'Genus | Species | Cultivar | Qty',
    "Acer | palmatum | 'Bloodgood' | 3",
    ' | rubrum | | 4',
  );
  const headings = table('Variety | Qty', 'Acer', "palmatum 'Bloodgood' | 3", 'rubrum | 4');
  const expected = ["Acer palmatum 'Bloodgood' / ? / 3 / ?", 'Acer rubrum / ? / 4 / ?'];
  expect(summary(columns)).toEqual(expected);
  expect(summary(headings)).toEqual(expected);
});

test('tells plants with nothing filled in from headings, notes and totals', () => {
  const { rows, skipped } = readList(
    table(
      'Common name | Size | Qty',
      'ORNAMENTAL GRASSES',
      'Fountain grass',
      'EDIBLES',
      'Total Eclipse tomato | 4" pot | 9',
      'Subtotal edibles | | 9',
      ' | | 9',
      'Prices are subject to change',
    ),
  );
  expect(rows.map(({ fields }) => [fields.commonName, fields.category])).toEqual([
    ['Fountain grass', 'grass'],
    ['Total Eclipse tomato', undefined],
  ]);
  expect(skipped.map(({ code }) => code).join()).toBe('header,heading,heading,total,no_name,note');
});

test('gives the size in a heading to the plants under it', () => {
  const file = table(
    'Plant | Qty',
    '4" PERENNIALS',
    'Salvia nemorosa | 30',
    '1 Gallon',
    'Hosta',
    'SHRUBS',
    'Ilex glabra | 2',
  );
  expect(summary(file, 'category')).toEqual([
    'Salvia nemorosa / 4" / 30 / ? / perennial',
    'Hosta / 1 Gallon / ? / ? / perennial',
    'Ilex glabra / ? / 2 / ? / shrub',
  ]);
});

test.each(['Betula nigra', 'River birch'])(
  'finds %s when every name stands on a line of its own',
  (name) => {
    const file = table('Plant | Size | Qty', name, ' | 7 gal | 25');
    expect(summary(file)).toEqual([`${name} / 7 gal / 25 / ?`]);
  },
);

test('reads a bare column of names, whose pot names the sheet and whose prices end its headings', () => {
  const names = ['Geranium', 'sanguineum', "sanguineum 'Album'", "'Rozanne'", 'Solidago rugosa'];
  const lines = [
    ['Perennials $4.25', 'Order'],
    ...[...names, 'Herbs $3.00', 'Thymus vulgaris'].map((text) => [text]),
  ];
  expect(summary(workbook({ '4" stock': lines }))).toEqual([
    'Geranium sanguineum / 4" / ? / 4.25',
    `Geranium sanguineum 'Album' / 4" / ? / 4.25`,
    `Geranium 'Rozanne' / 4" / ? / 4.25`,
    'Solidago rugosa / 4" / ? / 4.25',
    'Thymus vulgaris / 4" / ? / 3.00',
  ]);
});

test('passes over the letterhead and the sum carried forward on each page', () => {
  const page = (number) => [`Cedar Hollow | | Page ${number} of 2`, 'Plant | Size | Qty'];
  const file = table(
    ...page(1),
    'Cornus florida | #7 | 45',
    ...page(2),
    ' | #15 | 10',
    'Übertrag | | 55',
  );
  expect(summary(file)).toEqual(['Cornus florida / #7 / 45 / ?', 'Cornus florida / #15 / 10 / ?']);
});

test('gives each of two tables side by side the heading over it', () => {
  const file = table(
    'SHRUBS | | GRASSES',
    'Plant | Qty | Plant | Qty',
    'Ilex glabra | 2 | Carex elata | 9',
  );
  expect(readList(file).rows.map(({ fields }) => fields.category)).toEqual(['shrub', 'grass']);
});

test('carries a plant over a page break, and a species down to its cultivars', () => {
  const file = table(
    'Botanical name | Size',
    'Acer palmatum | #7',
    'Cedar Hollow | Page 1 of 2',
    'Acer palmatum (cont.) | #15',
    "'Bloodgood' | #7",
    "'Sango Kaku' | #7",
  );
  expect(readList(file).rows.map(({ fields }) => fields.botanicalName)).toEqual([
    'Acer palmatum',
    'Acer palmatum',
    "Acer palmatum 'Bloodgood'",
    "Acer palmatum 'Sango Kaku'",
  ]);
});

test('puts the plants under a heading that names a farm at that site', () => {
  const file = table(
    'Plant | Qty',
    'NORTH FARM',
    'SHRUBS',
    'Ilex glabra | 2',
    'River Farm',
    'Ilex opaca | 9',
  );
  expect(readList(file).rows.map(({ location }) => location)).toEqual(['NORTH FARM', 'River Farm']);
});

test('takes a group with nothing but a count for a subtotal', () => {
  const file = table('Plant | Size | Qty', 'Acer rubrum | #7 | 50', 'Shade trees | | 50');
  expect(readList(file).skipped[1]).toMatchObject({ line: 3, code: 'total' });
});

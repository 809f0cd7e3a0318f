import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readList, summary, table } from '../support/spreadsheets';

test('joins a header of two rows, and takes the available stock and the first price tier', () => {
  const file = table(
    'Botanical | Pot | Quantity | | Price | ',
    'Name | Size | On hand | Available | 1-9 | 10+',
    'Acer rubrum | #15 | 40 | 31 | 95.00 | 88.00',
  );
  expect(summary(file)).toEqual(['Acer rubrum / #15 / 31 / 95.00']);
});

test('pairs the quantity and price under each size of a two-row header', () => {
  const file = table(
    ' | 1 gal | | 5 gal | ',
    'Plant | Qty | Price | Qty | Price',
    'Salvia apiana | 30 | 7.00 | 4 | 21.00',
    'Ribes aureum | | | 9 | 24.00',
  );
  expect(summary(file)).toEqual([
    'Salvia apiana / 1 gal / 30 / 7.00',
    'Salvia apiana / 5 gal / 4 / 21.00',
    'Ribes aureum / 5 gal / 9 / 24.00',
  ]);
});

test('pairs them across merged cells, and beside captions under the other titles', () => {
  const file = table(
    'Common name | 1 gal | | | 5 gal',
    'What we call it | Price | | Qty | Price | | Qty',
    'Redbud | $14.00 | | 3 | $35.00 | | 8',
  );
  expect(summary(file)).toEqual(['Redbud / 1 gal / 3 / 14.00', 'Redbud / 5 gal / 8 / 35.00']);
});

test.each([
  ['Quart | Gallon', '40 | 12', ['Quart / 40 / ? / ?', 'Gallon / 12 / ? / ?']],
  ['Gallon | Qty', '3 | 12', ['3 gal / 12 / ? / ?']],
  ['1 gal | 5 gal | 15 gal', 'x | | X', ['1 gal / ? / ? / ?', '15 gal / ? / ? / ?']],
  ['1 gal | 5 gal', 'call | $20', ['1 gal / ? / ? / ?', '5 gal / ? / 20.00 / ?']],
  ['Price1gal | Price5gal', '6 | 20', ['1gal / ? / 6.00 / ?', '5gal / ? / 20.00 / ?']],
  ['#1 | Price | #5 | Price', '4 | 6 | 2 | 20', ['#1 / 4 / 6.00 / ?', '#5 / 2 / 20.00 / ?']],
  ['#1 | Qty | #5 | Qty', '6 | 4 | 20 | 2', ['#1 / 4 / 6.00 / ?', '#5 / 2 / 20.00 / ?']],
  ['1G $ | 5G $', '6 | 20', ['1G / ? / 6.00 / ?', '5G / ? / 20.00 / ?']],
  ['8-10 | 10-12', '20 | 30', ['? / 20 / ? / 8-10', '? / 30 / ? / 10-12']],
  ['25-49 | 50-99', '1.10 | 0.90', ['? / ? / 1.10 / ?']],
])('tells which of the titles %s are sizes', (titles, cells, rows) => {
  const file = table(`Name | ${titles}`, `Acer campestre | ${cells}`);
  expect(summary(file, 'grade')).toEqual(rows.map((row) => `Acer campestre / ${row}`));
});

test('reads sizes that stand before the names', () => {
  expect(summary(table('1 gal | Name', '$6.00 | Redbud'))).toEqual(['Redbud / 1 gal / ? / 6.00']);
});

test('takes whole numbers under sizes as stock, unless the sheet calls itself a price list', () => {
  const lines = ['Name | #1 | 24" box', 'Olea europaea | 12 | 300'];
  expect(summary(table(...lines))[1]).toBe('Olea europaea / 24" box / 300 / ?');
  expect(summary(table('Price list', ...lines))[1]).toBe('Olea europaea / 24" box / ? / 300.00');
});

test('reads every pot of a price grid, and does not give one count to each of them', () => {
  const file = table(
    'Name | Form | Qty | 4" | 1 gal | Stubby',
    'Quercus lobata | Tree | 50 | $4 | $12 | $2',
  );
  expect(summary(file, 'grade', 'category')).toEqual([
    'Quercus lobata / 4" / ? / 4.00 / ? / tree',
    'Quercus lobata / 1 gal / ? / 12.00 / ? / tree',
    'Quercus lobata / ? / ? / 2.00 / Stubby / tree',
  ]);
});

test('passes over a header repeated on each page, and follows one that changes the columns', () => {
  const file = table(
    'SHRUBS',
    'Name | Size | Qty | Price',
    'Itea virginica | #3 | 5 | 17.00',
    'Page 1 of 2',
    'Name | Size | Qty | Price',
    ' | #5 | 6 | 27.00',
    'TREES',
    'Name | Caliper | Root | Price | Qty',
    'Acer rubrum | 2" | B&B | 180.00 | 7',
  );
  expect(summary(file, 'category', 'caliperMm')).toEqual([
    'Itea virginica / #3 / 5 / 17.00 / shrub / ?',
    'Itea virginica / #5 / 6 / 27.00 / shrub / ?',
    'Acer rubrum / B&B / 7 / 180.00 / tree / 51',
  ]);
});

test('takes a category that stands in for the title of the names', () => {
  const file = table(
    'GRASSES | Size | Qty',
    'Carex pansa | 1G | 5',
    'VINES | Size | Qty',
    'Vitis californica | 5G | 2',
  );
  expect(summary(file, 'category')).toEqual([
    'Carex pansa / 1G / 5 / ? / grass',
    'Vitis californica / 5G / 2 / ? / climber',
  ]);
});

test('recognises the columns of a list with no header by what they hold', () => {
  const file = table(
    '00417 | Acer rubrum | Red maple | 15 gal | 12 | $95.00',
    '00418 | Ilex glabra | Inkberry | #3 | 250+ | $21.00',
  );
  expect(summary(file, 'commonName', 'sku')).toEqual([
    'Acer rubrum / 15 gal / 12 / 95.00 / Red maple / 00417',
    'Ilex glabra / #3 / 250 / 21.00 / Inkberry / 00418',
  ]);
});

test('takes titles in an unknown language for titles, and judges their columns by content', () => {
  const file = table('Växt | Kruka | Antal | Pris', 'Taxus baccata | C5 | 40 | 12,50');
  expect(summary(file)).toEqual(['Taxus baccata / C5 / 40 / 12.50']);
});

test('keeps the first plant of a list with no header, though it has no figures', () => {
  expect(summary(table('Redbud | #5', 'Pin oak | #7 | 12'))).toHaveLength(2);
});

test('does not guess which of two untitled columns of whole numbers is the stock', () => {
  expect(summary(table('Acer rubrum | 15 gal | 12 | 95'))).toEqual([
    'Acer rubrum / 15 gal / ? / ?',
  ]);
});

test('reads blocks that stand side by side, each under its own headings', () => {
  const file = table(
    'Plant | Size | Qty | | Plant | Size | Qty',
    'TREES | | | | SHRUBS',
    'Acer rubrum | #15 | 4 | | Ilex glabra | #3 | 60',
    ' | | | | | #5 | 20',
  );
  expect(summary(file, 'category')).toEqual([
    'Acer rubrum / #15 / 4 / ? / tree',
    'Ilex glabra / #3 / 60 / ? / shrub',
    'Ilex glabra / #5 / 20 / ? / shrub',
  ]);
});

test('gives one name to the sizes that follow it across the line', () => {
  const file = table(
    'Plant | Size | Price | Size | Price',
    'Ilex glabra | #3 | 21.00 | #5 | 34.00',
    'Itea virginica | #3 | 17.00',
  );
  expect(summary(file)).toEqual([
    'Ilex glabra / #3 / ? / 21.00',
    'Ilex glabra / #5 / ? / 34.00',
    'Itea virginica / #3 / ? / 17.00',
  ]);
});

test('does not take a plant with no figures for a header, nor a header with figures for a plant', () => {
  const file = table(
    'Name | Type | Size | Qty | 14 | 15',
    'Common lilac | Plant | #3 | Available',
    'Ice plant | Plant | #1 | 4',
  );
  expect(summary(file)).toEqual(['Common lilac / #3 / ? / ?', 'Ice plant / #1 / 4 / ?']);
});

test('leaves the figures unknown when an unquoted comma has shifted the cells', () => {
  const { rows } = readList('Name,Qty,Price\nIlex glabra,1,200,21.00\nItea virginica,5,17.00');
  expect(rows.map(({ fields }) => fields.quantity)).toEqual([undefined, 5]);
  expect(rows[0].problems).toMatchObject([{ code: 'extra_cells' }]);
});

test('accounts for every line that is not empty, whatever it holds', () => {
  const words = 'Name,Size,Qty,Price,1 gal,TREES,Total,Acer rubrum,12,4.50,-,call,,,,'.split(',');
  const cell = fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...words) }, fc.string());
  const property = fc.property(fc.array(fc.array(cell, { maxLength: 8 })), (rest) => {
    const lines = [['sep=;'], ...rest];
    const { rows, skipped } = readList(Papa.unparse(lines, { delimiter: ';' }));
    const seen = [...new Set(rows.map(({ line }) => line)), ...skipped.map(({ line }) => line)];
    const filled = lines.flatMap((cells, index) => (cells.join('').trim() ? index + 1 : []));
    expect(seen.sort((a, b) => a - b)).toEqual(filled);
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

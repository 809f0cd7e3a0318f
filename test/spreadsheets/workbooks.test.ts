import { utils } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { readList, summary, workbook } from '../support/spreadsheets';

test.each(['xlsx', 'xls'] as const)('reads the numbers, formats and dates of an %s', (type) => {
  const rows = [
    ['SKU', 'Barcode', 'Name', 'Size', 'Qty', 'Price'],
    [
      { t: 'n', v: 417, z: '00000' },
      8712345678906,
      'Tilia cordata',
      { t: 'n', v: 46307, z: 'd-mmm' },
      { t: 'n', v: 1250, z: '#,##0' },
      { t: 'n', v: 12.345, z: '"$"0' },
    ],
    ['', '', 'Tilia tomentosa', '#15', { t: 'n', v: 46307, z: 'm/d/yy' }, { t: 'e', v: 0x2a }],
  ];
  const [first, second] = readList(workbook({ Stock: rows }, type)).rows;
  expect(first.fields).toMatchObject({
    sku: '00417',
    barcode: '8712345678906',
    grade: '10/12',
    quantity: 1250,
    unitPrice: '12.35',
  });
  expect(first.problems).toMatchObject([{ code: 'date_for_size' }]);
  expect(second.fields.quantity).toBeUndefined();
  expect(second.problems).toMatchObject([{ code: 'not_a_quantity' }, { code: 'cell_error' }]);
});

test('repeats a merged cell on each of its lines, but does not count its plants twice', () => {
  const sheet = utils.aoa_to_sheet([
    ['Name', 'Size', 'Price', 'Qty'],
    ['Hosta sieboldiana', '#1', 6.5, 40],
    ['Hosta plantaginea'],
  ]);
  sheet['!merges'] = ['B2:B3', 'C2:C3', 'D2:D3'].map(utils.decode_range);
  const [, second] = readList(workbook({ Stock: sheet })).rows;
  expect(second.fields).toMatchObject({ containerSize: '#1', unitPrice: '6.50' });
  expect(second.fields.quantity).toBeUndefined();
});

test('reads a hidden column only where no other says the same, and never as a size', () => {
  const sheet = utils.aoa_to_sheet([
    ['Name', 'SKU', 'Price', '5g', 'Price'],
    ['Ilex glabra', 'IG-3', 18, 7, 21],
  ]);
  sheet['!cols'] = [{}, { hidden: true }, { hidden: true }, { hidden: true }];
  expect(summary(workbook({ Stock: sheet }), 'sku')).toEqual([
    'Ilex glabra / ? / ? / 21.00 / IG-3',
  ]);
});

test('opens the first sheet that lists stock, offers the others, and takes a category from its name', () => {
  const list = (name) => [
    ['Name', 'Size', 'Qty'],
    [name, '#5', 3],
  ];
  const file = workbook({
    Terms: [['Orders ship on Mondays.']],
    Blank: [],
    Trees: list('Acer rubrum'),
    Shrubs: list('Ilex glabra'),
  });
  expect(readList(file)).toMatchObject({ sheets: ['Terms', 'Trees', 'Shrubs'], sheet: 'Trees' });
  expect(readList(file, { sheet: 'Shrubs' }).rows).toMatchObject([
    { fields: { botanicalName: 'Ilex glabra', category: 'shrub' } },
  ]);
});

test('finds a line far below the others', () => {
  const sheet = utils.aoa_to_sheet([
    ['Name', 'Qty'],
    ['Acer rubrum', 1],
  ]);
  utils.sheet_add_aoa(sheet, [['Ilex glabra', 2]], { origin: 'A40000' });
  expect(readList(workbook({ Stock: sheet })).rows.map(({ line }) => line)).toEqual([2, 40_000]);
});

test('skips a hidden row and says so, but keeps its name for the rows under it', () => {
  const sheet = utils.aoa_to_sheet([
    ['Name', 'Size', 'Qty'],
    ['Ilex glabra', '#1', 90],
    ['', '#3', 12],
  ]);
  sheet['!rows'] = [{}, { hidden: true }];
  const file = workbook({ Stock: sheet });
  expect(summary(file)).toEqual(['Ilex glabra / #3 / 12 / ?']);
  expect(readList(file).skipped[1]).toMatchObject({ line: 2, code: 'hidden' });
});

test('reads the rows of its own export that a filter was left hiding', () => {
  const listingId = crypto.randomUUID();
  const sheet = utils.aoa_to_sheet([
    ['Common name', 'Quantity', 'Stockbed ID'],
    ['Inkberry', 90, listingId],
  ]);
  sheet['!rows'] = [{}, { hidden: true }];
  expect(readList(workbook({ Stock: sheet })).rows).toMatchObject([
    { listingId, fields: { quantity: 90 } },
  ]);
});

import { expect, test } from 'vitest';
import { readList, summary, table } from '../support/spreadsheets';

test.each([
  'Nombre científico | Maceta | Altura (cm) | Existencias | Precio',
  'Botanische naam | Potmaat | Hoogte in cm | Aantal | Prijs per stuk',
  'Botanischer Name | Topfgröße | Höhe cm | Stück | Einzelpreis',
  'Bezeichnung | Qualität | Höhe cm | Menge | €/Stück',
  'Désignation | Conteneur | Hauteur (cm) | Qté | Prix HT',
  'Nazwa łacińska | Pojemnik | Wysokość [cm] | Ilość | Cena netto',
  'Plant/Size | Plant Size | Height cm | Number in stock | Wholesale',
  'DESCR | CONT | HT (CM) | Current # | Price 10+',
  'botanicalName | containerSize | heightCm | quantity | unit_price',
])('knows the titles %s', (titles) => {
  const file = table(titles, 'Taxus baccata | C7,5 | 60-80 | 1.250 | 12,50');
  expect(summary(file, 'heightCm')).toEqual(['Taxus baccata / C7,5 / 1250 / 12.50 / 60']);
});

test('decides by content what Item and Description hold', () => {
  const roles = (...lines) => readList(table(...lines)).columns.map(({ role }) => role);
  expect(roles('Item | Description', 'AR-15 | Acer rubrum')).toEqual(['sku', 'botanicalName']);
  expect(roles('Item Name | Description', 'Acer rubrum | Red maple')).toEqual([
    'botanicalName',
    'commonName',
  ]);
  expect(
    roles('Item | Description', 'Acer rubrum | A fast shade tree with fine fall colour.'),
  ).toEqual(['botanicalName', 'notes']);
});

test('sells what is available: not future stock, an order column, or what is on order', () => {
  const stock = (titles, cells) =>
    readList(table(`Name | ${titles}`, `Ilex glabra | ${cells}`)).rows[0].fields.quantity;
  expect(stock('Future Available | Available Spring 2031 | Qty', '900 | 500 | 40')).toBe(40);
  expect(stock('Order Qty | Qty | On hand', ' | | 40')).toBe(40);
  expect(stock('Available | Qty', 'Yes | 40')).toBe(40);
  expect(stock('Stock | Reserved | Free', '50 | 10 | 40')).toBe(40);
  expect(stock('Starting Qty | Qty Left', '50 | 40')).toBe(40);
  expect(stock('Qty/Tray | Qty 1-9 | Qty 10+', '72 | 6.00 | 5.00')).toBeUndefined();
  expect(stock('In stock? | Stock', '1 | 40')).toBe(40);
  expect(stock('Price | Qty | Total', '$9.00 | 0 | $0.00')).toBeUndefined();
  expect(stock('On hand | On order', '50 | 10')).toBe(40);
  expect(stock('On hand | Available', '50 | ')).toBeUndefined();
});

test('reads the price of one plant, and stock on hand before stock on a purchase order', () => {
  const read = (titles, cells) => summary(table(`Name | ${titles}`, `Ilex glabra | ${cells}`))[0];
  expect(
    read('Qty on PO | Qty On Hand | Price per flat | Price each', '90 | 12 | 62.50 | 1.25'),
  ).toBe('Ilex glabra / ? / 12 / 1.25');
  expect(read('Price inc VAT | Price ex VAT', '4.20 | 3.50')).toBe('Ilex glabra / ? / ? / 3.50');
  expect(read('Available to order | Price/100', '12 | 85.00')).toBe('Ilex glabra / ? / 12 / ?');
  expect(read('Stock | 1+ | 10+', '12 | 85 | 80')).toBe('Ilex glabra / ? / 12 / 85.00');
});

test.each([
  ['Trays avail | Plants avail | Tray price | Price each', '2 | 64 | 48.00 | 1.50', '64 / 1.50'],
  ['Trays avail | Plants avail | Tray price', '2 | 64 | 48.00', '2 / 48.00'],
  ['Flats available | Price each | Price per flat', '2 | 1.50 | 48.00', '2 / 48.00'],
  ['Qty | Sale price | Regular price', '2 | 40.00 | 48.00', '2 / 48.00'],
])('takes a count and a price that belong together from %s', (titles, cells, figures) => {
  const file = table(`Name | Size | ${titles}`, `Carex pansa | LP32 | ${cells}`);
  expect(summary(file)).toEqual([`Carex pansa / LP32 / ${figures}`]);
});

test.each(['Item #', 'Item', 'ID'])('does not take the line numbers under %s for SKUs', (title) => {
  const { rows } = readList(table(`${title} | Name`, '1 | Acer rubrum', '2 | Ilex glabra'));
  expect(rows.map(({ fields }) => fields.sku)).toEqual([undefined, undefined]);
});

test.each([
  ['Size | Sun', 'Qt | Full'],
  ['Size | Zone', 'Qt | 4-9'],
  ['Qt | Light', 'x | Full'],
])(
  'does not take the height of the grown plant, beside %s, for the height sold',
  (titles, cells) => {
    const file = table(`Name | Height | ${titles}`, `Asclepias tuberosa | 2-3' | ${cells}`);
    expect(summary(file, 'heightCm')).toEqual(['Asclepias tuberosa / Qt / ? / ? / ?']);
  },
);

test('does not take a code that is the same on every line for the SKU', () => {
  const { columns } = readList(table('Name | Report', 'Acer rubrum | v2.1', 'Ilex glabra | v2.1'));
  expect(columns[1].role).toBe('ignore');
});

test('follows corrected columns and units', () => {
  const file = table('Name | Height | Qty | Back field', 'Ilex glabra | 3 | 5 | 70');
  expect(readList(file).rows[0].problems).toMatchObject([{ field: 'heightCm', code: 'no_unit' }]);
  const { rows } = readList(file, {
    columns: [
      { index: 1, role: 'heightCm', unit: 'ft' },
      { index: 3, role: 'quantity' },
    ],
  });
  expect(rows).toMatchObject([{ fields: { heightCm: 91, quantity: 70 }, problems: [] }]);
});

test.each([
  'Preis je 100 Stk.',
  'Prijs/100 st.',
  'Price per 1,000',
  'Price/M',
  'Preis | Preiseinheit',
])("does not take the price of many plants, under %s, for one plant's", (titles) => {
  const file = table(`Name | Qty | ${titles} | Notes`, 'Fagus sylvatica | 900 | 95,00 | 100 Stk');
  expect(summary(file)).toEqual(['Fagus sylvatica / ? / 900 / ?']);
});

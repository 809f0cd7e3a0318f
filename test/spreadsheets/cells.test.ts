import { describe, expect, test } from 'vitest';
import { readList, table } from '../support/spreadsheets';

/** What one cell under this title gives, apart from the plant's name and category. */
function read(title: string, text: string, category = '') {
  const [row] = readList(table(`Name | Category | ${title}`, `Oak | ${category} | ${text}`)).rows;
  const { commonName, category: _, ...fields } = row.fields;
  return { ...fields, doubt: row.problems[0]?.code };
}

describe('a size', () => {
  test.each([
    '#3',
    '#2.5',
    '3 GAL.',
    '15G',
    'Qt',
    '4" 16 Tray',
    '24" Box',
    '45L',
    '100ltr',
    'C7,5L',
    'P9',
    '140mm',
    '40cm/27L',
    'Field-grown',
    'B&B',
    'B/B',
    'BR',
    'RB',
  ])('%s is a container, kept as written', (text) =>
    expect(read('Size', text)).toEqual({ containerSize: text }),
  );

  test.each(
    Object.entries({
      "6/7'": 183,
      "7-8'": 213,
      "3/4'": 91,
      '30/36"': 76,
      '80-100cm': 80,
      '1,5-2m': 150,
      '5\'6"': 168,
      '5 to 6 feet': 152,
      "5' MS": 152,
    }),
  )('%s is a height from %i cm', (grade, heightCm) => {
    expect(read('Size', grade)).toEqual({ grade, heightCm });
  });

  test.each(
    Object.entries({
      '2/2.5"': 51,
      "2/2.5''": 51,
      '2½”': 64,
      '3/4"': 19,
      '1/2"-3/4"': 13,
      '1-1/2"': 38,
      '1 1/2-2"': 38,
      '2.5"/3"': 64,
      '4" cal': 102,
    }),
  )('%s is a caliper from %i mm', (grade, caliperMm) => {
    expect(read('Size', grade)).toEqual({ grade, caliperMm });
  });

  test.each(['12/14', '10-12', '12-14cm', 'EACH', '50LB BAG', "3/3.5' W"])(
    '%s is only wording',
    (grade) => {
      expect(read('Size', grade)).toEqual({ grade });
    },
  );

  test.each(['4"', '7/8"', "36/42'", '500 FT', "12' X 16'", '24/30" (5\')'])(
    '%s is flagged, and fills no number',
    (grade) => {
      expect(read('Size', grade)).toEqual({ grade, doubt: 'unclear_size' });
    },
  );

  test.each(['20-25cm 200L', 'C500 40/50', '25-30cm RB', 'Ø 40cm 10L', '120cm stam C5'])(
    '%s gives no height',
    (text) => expect(read('Size', text)).not.toHaveProperty('heightCm'),
  );

  test('of several parts gives each to its field', () => {
    expect(read('Size', '10 GAL 30/36"')).toEqual({
      containerSize: '10 GAL',
      grade: '30/36"',
      heightCm: 76,
    });
    expect(read('Size', '1.5/2" (8/10\')')).toMatchObject({ caliperMm: 38, heightCm: 244 });
    expect(read('Size', '7 gal, 6-8\', 3/4"')).toMatchObject({
      containerSize: '7 gal',
      heightCm: 183,
      caliperMm: 19,
    });
    expect(read('Size', '60mm WB')).toEqual({ containerSize: 'WB', grade: '60mm', caliperMm: 60 });
    expect(read('Size', '7 Gal TF')).toEqual({ containerSize: '7 Gal', grade: 'TF' });
  });

  test('of bare inches is a pot on a perennial and a caliper on a tree', () => {
    expect(read('Size', '4"', 'Perennials')).toEqual({ containerSize: '4"' });
    expect(read('Size', '4"', 'Trees')).toEqual({ grade: '4"', caliperMm: 102 });
  });

  test.each([
    ['1G', '4"'],
    ['2.5"', undefined],
    ["8' B&B", undefined],
  ])('of bare inches, in a list that also sells %s, has the pot %s', (other, pot) => {
    const { rows } = readList(table('Name | Size', 'Oak | 4"', 'Oak | 5G', `Oak | ${other}`));
    expect(rows[0].fields.containerSize).toBe(pot);
  });

  test.each(['12-Oct', 'Oct-12', '10. Dez', '10/12/2026', '2026-10-12'])(
    'that became the date %s is flagged',
    (text) => {
      expect(read('Size', text)).toEqual({ grade: '10/12', doubt: 'date_for_size' });
    },
  );

  test.each([
    ['Salvia apiana (1G)', 'Salvia apiana', '1G'],
    ["Acer rubrum 'Sun Valley' - #15 6-8'", "Acer rubrum 'Sun Valley'", '#15'],
    ['Rosa Iceberg 5G Patio', 'Rosa Iceberg 5G Patio', '5G'],
    ['Rosa Radrazz PP #11,836', 'Rosa Radrazz PP #11,836', undefined],
    ['(#4) Patio mix', '(#4) Patio mix', undefined],
    ['Salvia apiana D-40', 'Salvia apiana', 'D-40'],
    ['#3 Ilex glabra', 'Ilex glabra', '#3'],
    ["Coreopsis 'Route 66'", "Coreopsis 'Route 66'", undefined],
    ["Ajuga 'Catlin's Giant' Qt", "Ajuga 'Catlin's Giant'", 'Qt'],
  ])('is parted from the name in %s', (text, name, pot) => {
    const { fields } = readList(table('Botanical name | Qty', `${text} | 1`)).rows[0];
    expect([fields.botanicalName, fields.containerSize]).toEqual([name, pot]);
  });
});

describe('a quantity', () => {
  test.each(
    Object.entries({
      '1,200': 1200,
      '1.250': 1250,
      '1 200': 1200,
      '250+': 250,
      '12.00': 12,
      '40 pcs': 40,
      'SOLD OUT': 0,
      agotado: 0,
    }),
  )('%s is %i', (text, quantity) => expect(read('Qty', text)).toEqual({ quantity }));

  test.each([
    ['', undefined],
    ['-', undefined],
    ['In stock', undefined],
    ['limited', 'not_a_quantity'],
    ['50-100', 'not_a_quantity'],
    ['2.5', 'not_a_quantity'],
    ['-4', 'out_of_range'],
    ['100001', 'out_of_range'],
    ['#REF!', 'cell_error'],
  ])('%j is unknown, never 0', (text, doubt) => expect(read('Qty', text)).toEqual({ doubt }));

  test('with three decimals is flagged where the prices show that the point is decimal', () => {
    expect(read('Qty | Price', '25.000 | 12.50')).toEqual({
      unitPrice: '12.50',
      doubt: 'ambiguous_number',
    });
  });
});

describe('a price', () => {
  test.each(
    Object.entries({
      $21: '21.00',
      '$1,185': '1185.00',
      '1.210,00': '1210.00',
      '12,5': '12.50',
      '12,-': '12.00',
      '4.50 ea': '4.50',
      'USD 7.2500': '7.25',
    }),
  )('%s is %s', (text, unitPrice) => expect(read('Price', text)).toEqual({ unitPrice }));

  test.each([
    ['call', 'not_a_price'],
    ['0.00', 'not_a_price'],
    ['$12-15', 'not_a_price'],
    ['1.185', 'ambiguous_number'],
    ['2000000', 'out_of_range'],
  ])('%s is flagged and left unknown', (text, doubt) =>
    expect(read('Price', text)).toEqual({ doubt }),
  );

  test('in another currency is flagged', () => {
    expect(read('Price', '12,50 €')).toEqual({ unitPrice: '12.50', doubt: 'other_currency' });
  });
});

test('a code that a spreadsheet rounded is left out, and a long note is shortened', () => {
  expect(read('Barcode', '8.71235E+12')).toEqual({ doubt: 'rounded_code' });
  expect(read('Notes', 'x'.repeat(501))).toEqual({ notes: 'x'.repeat(500), doubt: 'shortened' });
});

test('what Excel spoiled in an exported CSV is flagged, not taken for an edit', () => {
  const file = table(
    'Common name | Grade | Barcode | Height (cm) | Stockbed ID',
    `Lime | 12-Oct | 8.71235E+12 | 12-Oct | ${crypto.randomUUID()}`,
  );
  const [{ fields, problems }] = readList(file).rows;
  expect(fields).toEqual({ commonName: 'Lime' });
  expect(problems).toMatchObject([
    { code: 'date_for_size' },
    { code: 'rounded_code' },
    { code: 'date_for_size' },
  ]);
});

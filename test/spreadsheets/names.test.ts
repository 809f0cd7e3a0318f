import { describe, expect, test } from 'vitest';
import { readList, summary, table } from '../support/spreadsheets';

describe('two names in one column', () => {
  const maple = ['Acer rubrum / #7 / 30 / ? / Red Maple', 'Acer rubrum / #15 / 12 / ? / Red Maple'];
  const oak = 'Quercus alba / #7 / 18 / ? / White Oak';

  test.each([
    ['Acer rubrum | #7 | 30', 'Red Maple | #15 | 12', 'Quercus alba | #7 | 18', 'White Oak'],
    ['Red Maple | #7 | 30', 'Acer rubrum | #15 | 12', 'White Oak | #7 | 18', '(Quercus alba)'],
    ['Acer rubrum | #7 | 30', 'Red Maple', "'' | #15 | 12", 'Quercus alba', 'White Oak | #7 | 18'],
    [
      'Acer rubrum',
      'Red Maple',
      '| #7 | 30',
      '| #15 | 12',
      'Quercus alba',
      'White Oak',
      '| #7 | 18',
    ],
  ])('are one plant in %s over %s', (...lines) => {
    expect(summary(table('Plant | Size | Qty', ...lines), 'commonName')).toEqual([...maple, oak]);
  });

  test('do not head the plants under them', () => {
    const { rows, skipped } = readList(
      table(
        'Botanical / Common name | Qty',
        'Panicum virgatum | 9',
        'Switch Grass',
        'Ilex glabra | 4',
      ),
    );
    expect(rows.map(({ fields }) => [fields.commonName, fields.category])).toEqual([
      ['Switch Grass', undefined],
      ['Ilex glabra', undefined],
    ]);
    expect(skipped[1]).toMatchObject({ line: 3, code: 'other_name' });
  });

  test('stay two plants, and are flagged, where they may be only neighbours', () => {
    const lines = ['Salvia officinalis | 1', 'Basil | 2', 'Thymus vulgaris | 3', 'Parsley | 4'];
    const { rows } = readList(table('Plant | Qty', ...lines));
    const doubt = 'maybe_same_plant';
    expect(rows.map(({ problems }) => problems[0]?.code)).toEqual([
      undefined,
      doubt,
      undefined,
      doubt,
    ]);
  });
});

test.each([
  ['Prunus Krymsk 86 #5', 'Prunus Krymsk 86', '#5', undefined],
  ['Malus Geneva 41 BR 3/8"', 'Malus Geneva 41', 'BR', '3/8"'],
  ['Malus Geneva 41 3/8"', 'Malus Geneva 41', undefined, '3/8"'],
  ['Prunus Gisela 6 - 15 gal', 'Prunus Gisela 6', '15 gal', undefined],
  ['Vitis 101-14 (1G)', 'Vitis 101-14', '1G', undefined],
  ['M26 | BR', 'M26', 'BR', undefined],
  ['Malus P22 | C5', 'Malus P22', 'C5', undefined],
  ['Ilex glabra #3 | 3 gal', 'Ilex glabra', '3 gal', '#3'],
  ['Taxus baccata 60-80 C5', 'Taxus baccata', 'C5', '60-80'],
  ['Betula nigra 3 stem 15G', 'Betula nigra', '15G', '3 stem'],
  ['Sedum album 2 1/2" pot', 'Sedum album', '2 1/2" pot', undefined],
])("tells a name's closing number from the size in %s", (line, ...expected) => {
  const { fields } = readList(table('Botanical name | Size', line)).rows[0];
  expect([fields.botanicalName, fields.containerSize, fields.grade]).toEqual(expected);
});

test('spells out ditto marks, for a cell or for the first words of a name', () => {
  const file = table(
    'Plant | Pot | Qty | Price',
    "Acer palmatum 'Bloodgood' | 10L | 5 | 35",
    "〃 〃 'Osakazuki' | do. | 8 | ,,",
    'idem | 15L | 2 | 60',
  );
  expect(summary(file)).toEqual([
    "Acer palmatum 'Bloodgood' / 10L / 5 / 35.00",
    "Acer palmatum 'Osakazuki' / 10L / 8 / 35.00",
    "Acer palmatum 'Osakazuki' / 15L / 2 / 60.00",
  ]);
});

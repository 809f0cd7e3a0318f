import { describe, expect, test } from 'vitest';
import { readList, summary, table } from '../support/spreadsheets';

const HEADER = 'Plant | Size | Qty | Price';
const MAPLE = 'Acer rubrum | #7 | 30 | 45';
const BOTANICAL_LINES = [
  'Betula nigra | #7 | 25 | 48',
  'Cercis canadensis | #7 | | 52',
  'Cornus florida | #5 | 14 | 39',
  'Ilex glabra | #3 | 60 | 21',
  'Itea virginica | #3 | 40 | 17',
  'Nyssa sylvatica | #15 | 8 | 95',
];
const COMMON_LINES = ['Basil | #1 | 20 | 4', 'Parsley | #1 | | 4', 'Sweet Woodruff | #1 | 9 | 5'];

const buildBotanicalList = (...lines) => table(HEADER, ...lines, ...BOTANICAL_LINES);
const buildCommonList = (...lines) => table(HEADER, ...lines, ...COMMON_LINES);

const readCommonNames = (file) => readList(file).rows.map(({ fields }) => fields.commonName);

const readFlaggedNames = (file) =>
  readList(file)
    .rows.flatMap(({ problems }) => problems)
    .filter(({ code }) => code === 'maybe_same_plant')
    .map(({ value }) => value);

describe('a continuation row', () => {
  test.each([
    [MAPLE, 'Red Maple'],
    [MAPLE, '(red maple)'],
    [MAPLE, '[Red Maple]'],
    [MAPLE, '- Red Maple'],
    [MAPLE, 'Red Maple | - | - | -'],
    ['Acer rubrum', 'Red Maple', '| #7 | 30 | 45'],
    ['Acer rubrum #7 | | 30 | 45', 'Red Maple'],
    ['Red Maple | #7 | 30 | 45', '(Acer rubrum)'],
  ])('is merged in %s over %s', (...lines) => {
    const [first, ...others] = summary(buildBotanicalList(...lines), 'commonName');
    expect(first.toLowerCase()).toBe('acer rubrum / #7 / 30 / 45.00 / red maple');
    expect(others).toEqual(summary(buildBotanicalList(), 'commonName'));
  });

  test('is reported as skipped', () => {
    const { skipped } = readList(buildBotanicalList(MAPLE, 'Red Maple'));
    expect(skipped[1]).toMatchObject({ line: 3, code: 'other_name' });
  });

  test('is merged when its first word has the suffix of a genus', () => {
    const file = buildBotanicalList('Epilobium canum | #1 | 30 | 7', 'California Fuchsia');
    expect(readCommonNames(file).slice(0, 2)).toEqual(['California Fuchsia', 'Betula nigra']);
  });

  test.each([['| #15 | 12 | 90', 'Red Maple'], ['(Red Maple) | #15 | 12 | 90']])(
    'names both sizes when the second is %s',
    (...lines) => {
      expect(summary(buildBotanicalList(MAPLE, ...lines), 'commonName').slice(0, 2)).toEqual([
        'Acer rubrum / #7 / 30 / 45.00 / Red Maple',
        'Acer rubrum / #15 / 12 / 90.00 / Red Maple',
      ]);
    },
  );

  test('is merged from a separate column of common names', () => {
    const file = table('Botanical name | Common name | Size', 'Acer rubrum | | #7', '| Red Maple');
    expect(summary(file, 'commonName')).toEqual(['Acer rubrum / #7 / ? / ? / Red Maple']);
  });

  test('is merged in a mixed list when it is bracketed', () => {
    const expected = ['Red Maple', 'Basil', 'Parsley', 'Sweet Woodruff'];
    expect(readCommonNames(buildCommonList(MAPLE, '(Red Maple)'))).toEqual(expected);
  });

  test.each([
    ['Maiden Pink', 'Dianthus deltoides'],
    ['Snow in Summer', 'Cerastium tomentosum'],
    ['Forget-me-not', 'Myosotis sylvatica'],
  ])('(%s) is merged, not skipped as a note', (commonName, botanicalName) => {
    const lines = [MAPLE, '(Red Maple)', `${botanicalName} | #1`, `(${commonName})`];
    expect(readCommonNames(buildBotanicalList(...lines))[1]).toBe(commonName);
  });

  test('is merged without a plant noun when another plant has a continuation row', () => {
    const file = buildBotanicalList(MAPLE, 'Red Maple', 'Clethra alnifolia | #3', 'Summersweet');
    expect(readCommonNames(file).slice(0, 2)).toEqual(['Red Maple', 'Summersweet']);
  });

  test('is merged with its own size when all plants but one have such a row', () => {
    const commonNames = ['River Birch', 'Redbud', 'Dogwood', 'Inkberry', 'Sweetspire', 'Black Gum'];
    const lines = BOTANICAL_LINES.flatMap((line, index) => [line, `${commonNames[index]} | #25`]);
    const expected = ['Acer rubrum', ...commonNames.flatMap((name) => [name, name])];
    expect(readCommonNames(table(HEADER, MAPLE, ...lines))).toEqual(expected);
  });

  test('does not change the category of later rows', () => {
    const file = buildBotanicalList('TREES', 'Acer circinatum | #7 | 3 | 45', 'Vine Maple');
    expect(readList(file).rows.at(-1).fields.category).toBe('tree');
  });

  test.each([
    ['(sold out)', 'note'],
    ['(ready in May)', 'note'],
    ['(Limited Supply)', 'note'],
    ['(syn. Acer carolinianum)', 'other_name'],
    ['aka Swamp Maple', 'other_name'],
  ])('%s is skipped as %s', (text, code) => {
    const { rows, skipped } = readList(buildCommonList(MAPLE, text));
    expect(rows[0].fields.commonName).toBe('Acer rubrum');
    expect(skipped[1]).toMatchObject({ line: 3, code });
  });
});

describe('an ambiguous row is flagged', () => {
  test.each([
    ['has another size', ['Red Maple | #15 | 12 | 90']],
    ['has another size below it', ['Red Maple', '| #15 | 12 | 90']],
    ['is in a list with a name-only plant', ['Red Maple', 'Abies alba | #7', 'Quercus alba']],
    ['has stock under a name-only row', ['Quercus alba', 'Red Maple | #7 | 3 | 45']],
    ['is in a mixed list', ['Red Maple', ...COMMON_LINES]],
    ['is formatted like the headings', ['Red Maple', 'Abies alba | #7', 'Shrubs']],
  ])('when it %s', (_, lines) => {
    expect(readFlaggedNames(buildBotanicalList(MAPLE, ...lines))).toEqual(['Red Maple']);
  });

  test.each([
    'Looking good',
    'Best Seller',
    '(Proven Winners)',
    'Field Grown',
    'Atlas Cedar',
    "Red Maple 'October Glory'",
  ])('when it is %s under a botanical name', (text) => {
    expect(readFlaggedNames(buildBotanicalList(MAPLE, text))).toEqual([text]);
  });

  test.each([
    ['Fountain Grass', 'Shade Trees'],
    ['Japanese Maple', 'TREES'],
  ])('when %s may be the next heading after %s', (text, heading) => {
    expect(readFlaggedNames(buildBotanicalList(heading, MAPLE, text))).toEqual([text]);
  });

  test('when it is a plural with a size below it', () => {
    const file = buildBotanicalList('Allium schoenoprasum', 'Chives', '| #1 | 20 | 4');
    expect(readFlaggedNames(file)).toEqual(['Chives']);
  });

  test('when it lacks only a quantity', () => {
    const file = table('Plant | Qty', 'Acer rubrum | 3', 'Basil', 'Ilex glabra | 4');
    expect(readFlaggedNames(file)).toEqual(['Basil']);
  });

  test('when it is a botanical name under a common name in a list without sizes', () => {
    const file = table('Plant | Qty', 'Basil | 3', 'Ocimum basilicum', 'Dill | 4', 'Mint | 2');
    expect(readFlaggedNames(file)).toEqual(['Ocimum basilicum']);
  });

  test('when it is bracketed and repeats the size above it', () => {
    const file = buildBotanicalList(MAPLE, '(Red Maple) | #7 | 5 | 45');
    expect(readFlaggedNames(file)).toEqual(['(Red Maple)']);
  });

  test('when merging would discard its notes', () => {
    const file = table('Plant | Size | Notes', 'Acer rubrum | #7', 'Red Maple | | Staked');
    expect(readFlaggedNames(file)).toEqual(['Red Maple']);
  });

  test('when it may be a wrapped cultivar', () => {
    const file = buildBotanicalList(MAPLE, "'October Glory'");
    expect(readFlaggedNames(file)).toEqual(["Acer rubrum 'October Glory'"]);
  });

  test.each(['Acer rubrum', 'Swamp Maple', 'Great fall color'])(
    'when it is %s under a common name',
    (text) => {
      expect(readFlaggedNames(buildCommonList('Red Maple | #7 | 30 | 45', text))).toEqual([text]);
    },
  );
});

describe('every row stays an unflagged plant', () => {
  const alternatingLines = BOTANICAL_LINES.flatMap((line, index) => [
    line,
    `${['Dill', 'Mint', 'Thyme', 'Fennel', 'Sorrel', 'Lovage'][index]} | #1 | 10 | 4`,
  ]);

  test.each([
    ['a mixed list that mostly alternates', HEADER, [...alternatingLines, ...COMMON_LINES]],
    ['a list with two names in the same size', HEADER, [MAPLE, 'Pawpaw | #7 | | 40']],
    ['a list with a name-only botanical row', HEADER, [MAPLE, 'Quercus alba', ...BOTANICAL_LINES]],
    ['common names with blank quantities', 'Plant | Qty', ['Basil | 2', 'Dill', 'Mint | 4']],
    [
      'a mixed list with blank quantities',
      'Plant | Qty',
      ['Dill | 2', 'Ilex glabra | 4', 'Basil', 'Mint | 4', 'Acer rubrum | 9', 'Quercus alba'],
    ],
  ])('in %s', (_, header, lines) => {
    const file = table(header, ...lines);
    expect(readCommonNames(file)).toEqual(lines.map((line) => line.split(' |')[0]));
    expect(readFlaggedNames(file)).toEqual([]);
  });
});

test.each([
  ['Native Birches', []],
  ['BIRCH', []],
  ['Small Fruit', []],
  ['Betula', []],
  ['Birch', ['Maple']],
])('the heading %s is not a continuation row', (text, linesAbove) => {
  const { skipped } = readList(buildBotanicalList(...linesAbove, MAPLE, text));
  expect(skipped.at(-1)).toMatchObject({ text, code: 'heading' });
});

test('a name-only row under a plant that has both names is a heading', () => {
  const file = table(
    'Botanical name | Common name | Size',
    'Acer rubrum | Red Maple | #7',
    'Ornamental Grass',
    'Panicum virgatum | Switchgrass | #1',
  );
  expect(readList(file).skipped.at(-1)).toMatchObject({ line: 3, code: 'heading' });
});

test('rows after a flagged possible heading do not inherit the previous category', () => {
  const { rows } = readList(buildBotanicalList('Trees', MAPLE, 'Butterfly Garden'));
  expect([rows[0].fields.category, rows.at(-1).fields.category]).toEqual(['tree', undefined]);
});

test('the singular heading Ornamental Grass sets the category of later rows', () => {
  const { rows } = readList(buildBotanicalList('Trees', MAPLE, 'Ornamental Grass'));
  expect(rows.at(-1).fields.category).toBe('grass');
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { botanicalParts, fold, searchTerms } from './names';

test.each([
  ["Acer palmatum 'Bloodgood'", 'ACER  PALMATUM “Bloodgood”'],
  ['Abelia × grandiflora', 'Abelia x grandiflora'],
  ['Abelia ×grandiflora', 'Abelia grandiflora'],
  ['Knock Out® Rose', 'knock out™ rose'],
  ['Arce japonés', 'arce\u00a0japones'],
])('%s matches %s', (a, b) => {
  expect(fold(a)).toBe(fold(b));
});

test('a search is its folded words', () => {
  expect(searchTerms('  Blood  ÁCER ')).toEqual(['blood', 'acer']);
});

const withItalicsMarked = (name) =>
  botanicalParts(name)
    .map(({ text, italic }) => (italic ? `_${text.trim()}_` : text.trim()))
    .join(' ');

test.each([
  "_Acer palmatum_ 'Bloodgood'",
  "_Ajuga reptans_ 'Catlin's Giant'",
  "_Hosta_ 'Praying hands'",
  "_Geranium_ 'Bowles' mauve form'",
  '_Betula utilis_ var. _jacquemontii_',
  '_Abelia_ × _grandiflora_ ‘Kaleidoscope’',
  '_Rosa_ Knock Out®',
])('the italics of %s', (marked) => {
  expect(withItalicsMarked(marked.replaceAll('_', ''))).toBe(marked);
});

test('the parts of a name join to the name as given', () => {
  const name = fc.string().filter((text) => text.trim() !== '');
  fc.assert(
    fc.property(name, (given) => {
      expect(botanicalParts(given).reduce((all, part) => all + part.text, '')).toBe(given);
    }),
    { seed: 1, numRuns: 500 },
  );
});

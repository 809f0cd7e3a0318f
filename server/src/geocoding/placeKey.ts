import { fold } from '@stockbed/domain';

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** Letters that have no accent to take off. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

const KINDS_OF_REGION = new Set([
  'county',
  'co',
  'province',
  'provincia',
  'region',
  'state',
  'of',
  'de',
]);

const wordsOf = (name: string) =>
  fold(name)
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .map((word) => SHORT_FORMS.get(word) ?? word);

/** The same for "St. Paul" and "saint paul", and for "Mc Minnville" and "McMinnville". */
export const townKey = (name: string) => wordsOf(name).join('');

/** Also the same for "Co. Kildare" and "Kildare". Delaware's "DE" stays as it is. */
export const regionKey = (name: string) =>
  wordsOf(name)
    .filter((word) => !KINDS_OF_REGION.has(word))
    .join('') || townKey(name);

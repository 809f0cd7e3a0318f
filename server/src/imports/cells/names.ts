import { fold } from '@stockbed/domain';
import { splitContainer } from './containers';
import { findMeasures, withoutMeasures } from './measures';

const LATIN_GENUS = /^[a-z]{2,}(?:a|us|um|is|ys|[aeioy]x|[^l]es|os|as|ops|[dmgpt]on|dron)$/;
/** Much-grown genera whose endings do not give them away. */
const OTHER_GENERA = new Set(
  `acer agastache agave aloe amelanchier anemone aster bulbine chaenomeles chelone cordyline
  cotoneaster cyclamen daphne erigeron ginkgo hebe juglans leucothoe liquidambar liriope muscari
  papaver silene`.split(/\s+/),
);
const LATIN_EPITHET =
  /^[a-z-]{2,}(?:a|us|um|is|ii?|ens|ans|oides|or|ex|ox|ale|are|ense|on|os|as)$|^spp?\.?$/;
const QUOTED_CULTIVAR = /\s['‘"“].+['’"”]/;

export function startsWithGenus(text: string): boolean {
  const [word = ''] = fold(text).split(/[ ,]/);
  return LATIN_GENUS.test(word) || OTHER_GENERA.has(word);
}

/** Whether the second word is a species, in lower case as a heading's would not be. */
export const hasEpithet = (text: string) => LATIN_EPITHET.test(text.split(' ')[1] ?? '');

export const hasQuotedCultivar = (text: string) => QUOTED_CULTIVAR.test(text);

/** True if `text` has a quoted cultivar, or a genus followed by a species epithet. */
export const isFullPlantName = (text: string) =>
  hasQuotedCultivar(text) || (startsWithGenus(text) && hasEpithet(fold(text)));

const SIZE_WORDS =
  /\b(?:tf|ms|std|stnd|standard|esp|espal\w*|stk|staked|multi\w*|single|stem|clump|heavy|lb|cal|caliper|ht|tall|high|wide|pot|ct|oa|[chwx])\b/gi;

/** Whether the text names a pot or a length, and nothing but size wording besides. */
export function isOnlySize(text: string): boolean {
  if (text.length > 60) return false;
  const { container, rest } = splitContainer(text);
  if (/\p{L}/u.test(withoutMeasures(rest).replace(SIZE_WORDS, ''))) return false;
  return container !== undefined || findMeasures(rest).some(({ unit }) => unit);
}

const SIZE_START =
  /(?<=[\s,(])(?:[#\d]|(?:c|p|pb|d-?|[dlt]p)\d|(?:b ?[&/] ?b|br|rb|bare[ -]?root|qt|quart|gal|liner|plug|flat)\b)/gi;
const PLAIN_POT = String.raw`#\d\d?|\d[\d.]* ?(?:g|gal|gallon|qt|l)`;
const LEADING_POT = new RegExp(String.raw`^(${PLAIN_POT})\.?[\s-]+(\p{L}{3}.*)$`, 'iu');
const INNER_POT = new RegExp(String.raw`(?<=\s\(?)(?:${PLAIN_POT})(?=[\s)]|, )`, 'i');

/** An opened quote, as before the number in `Rosa 'Route 66'`. */
const INSIDE_CULTIVAR = /(?:^|\s)['‘"“](?:[^'’"”]|['’](?=\p{L}))*$/u;

/** Whether the first number is no part of the size after it, as in `Krymsk 86 #5` or `101-14 1G`. */
function opensWithEndOfName(text: string): boolean {
  const [, rest = ''] = /^\d+(?:-\d+)?[,;]?(?: [-–])?( .+)/.exec(text) ?? [];
  const { container, rest: lengths } = splitContainer(text);
  const [measure] = findMeasures(lengths);
  const isSizeNext = rest.search(SIZE_START) === rest.search(/[^ (]/);
  if (!rest || !measure || !isSizeNext) return false;
  const { low, high, isFraction } = measure;
  // `2-0` is a seedling's age, and `2 1/2"` one length, but `41 3/8"` is not.
  const isSize = high === undefined ? isFraction && low < 7 : low < high || low < 4;
  return !isSize && splitContainer(rest).container === container;
}

/** Reads like a pot, but among names it is a Malling rootstock. */
const ROOTSTOCK = /^m-?\d+$/i;

/** Parts `Salvia apiana 1G` into its name and its size. Either may be empty. */
export function splitSizeFromName(text: string): { name: string; size: string } {
  if (ROOTSTOCK.test(text)) return { name: text, size: '' };
  if (/\d/.test(text) && isOnlySize(text)) return { name: '', size: text };
  for (const { index } of text.matchAll(SIZE_START)) {
    const [head, tail] = [text.slice(0, index), text.slice(index)];
    if (!isOnlySize(tail) || INSIDE_CULTIVAR.test(head) || opensWithEndOfName(tail)) continue;
    return {
      name: head.replace(/[\s,;:(–—-]+$/, ''),
      size: head.endsWith('(') ? tail.replace(')', '') : tail,
    };
  }
  const [, size, name = text] = LEADING_POT.exec(text) ?? [];
  // What follows a pot in the middle may be more of the name, so the name stays whole.
  return { name, size: size ?? INNER_POT.exec(text)?.[0] ?? '' };
}

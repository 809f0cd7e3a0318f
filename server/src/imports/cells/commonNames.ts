import { fold } from '@stockbed/domain';
import { hasEpithet, isFullPlantName, startsWithGenus } from './names';

/** `Acer rubrum` is botanical and `Red maple` common. `Hosta` or `Pagoda dogwood` may be either. */
export const NameScore = { common: 0, uncertain: 1, botanical: 2 } as const;

/** Frequent first words of common names that have the suffix of a genus. */
const NON_GENUS_PREFIX =
  /^(alaska|arizona|california|canada|carolina|china|christmas|cinnamon|common|florida|lemon|oregon|pennsylvania|sierra|texas|virginia|washington) /i;

export function getNameScore(text: string): number {
  if (NON_GENUS_PREFIX.test(text)) return NameScore.common;
  if (!startsWithGenus(text)) return hasEpithet(text) ? NameScore.uncertain : NameScore.common;
  return isFullPlantName(text) || / [x×] /.test(text) ? NameScore.botanical : NameScore.uncertain;
}

const NAME_SYNTAX = /^(?:[\p{L}'’.,/&®™-]+ ){0,4}[\p{L}'’/®™*-]+$/u;
const REMARK_WORD = /\b(ready|sold|stock|limited|until|with|for|from|only|see|zones?)\b/;
/** Words that end a description or a heading, but rarely a common name. */
const REMARK_LAST_WORD = new RegExp(
  `\\b(${`new soon sale clearance collection series assorted spring fall autumn winter
    native dwarf male female grafted clump stem form habit grown evergreen fragrant hardy resistant
    tolerant growing colou?r foliage sun shade fruit red white blue yellow purple`
    .split(/\s+/)
    .join('|')})$`,
);

/** False for a description or a status, such as `Deer resistant` or `ready in May`. */
export function isPlausibleName(text: string): boolean {
  const folded = fold(text);
  return NAME_SYNTAX.test(text) && !REMARK_WORD.test(folded) && !REMARK_LAST_WORD.test(folded);
}

const PLANT_NOUN_SUFFIX = new RegExp(
  `(${`alder apple ash aster beech berry birch bud bush cedar cherry cypress daisy elm fern fir
    flower grass gum hazel holly iris ivy juniper laurel lilac lily maple mint myrtle oak palm
    pear pine plant plum poppy rose rush sage sedge spruce thorn tree vine weed willow wood wort yew`
    .split(/\s+/)
    .join('|')})$`,
);
const CAPITALIZED_LAST_WORD = /(?:^| )\p{Lu}\S*$/u;

/** True for `Red maple` and `California Fuchsia`, whose words are typical of common names. */
export const hasPlantWord = (text: string) =>
  isPlausibleName(text) && (PLANT_NOUN_SUFFIX.test(fold(text)) || NON_GENUS_PREFIX.test(text));

/** False for sentence case, which is the style of descriptions: `Looking good`. */
export const isCapitalizedName = (text: string) =>
  isPlausibleName(text) && CAPITALIZED_LAST_WORD.test(text);

export const hasSynonymPrefix = (text: string) =>
  /^(?:=|(?:syn|synonym|a\.?k\.?a|formerly|also known as)[.: ])/i.test(text);

import { CATEGORIES, fold, type Category } from '@stockbed/domain';

const WORDS: Record<Category, RegExp> = {
  tree: /\b(trees?|palms?|arbol(es)?|arbres?|boom|baum|drzewa)\b|(bomen|baume)\b/,
  shrub:
    /\b(shrubs?|bushes|roses|arbustos?|arbustes?|krzewy)\b|(heesters?|struiken|strauch(er)?)\b/,
  perennial:
    /\b(perennials?|herbaceous|ferns?|perennes?|vivaces?|vivaz|vaste plant(en)?|byliny)\b|stauden?\b/,
  grass: /\b(grass(es)?|sedges|bamboos?|gramineas?|graminees?|pastos?|trawy)\b|(grassen|graser)\b/,
  climber:
    /\b(climbers?|climbing|vines?|trepadoras?|enredaderas?|grimpantes?|klimplant(en)?|kletterpflanzen?|pnacza)\b/,
  other:
    /^(others?|otr[oa]s?|overige?|sonstiges?|autres?|misc\w*\.?|herbs|succulents)$|\b(annuals?|anuales)\b/,
};

/** The one category that a heading or cell names. `Trees and shrubs` names none. */
export function categoryOf(text: string): Category | undefined {
  const folded = fold(text);
  const named = CATEGORIES.filter((category) => WORDS[category].test(folded));
  return named.length === 1 ? named[0] : undefined;
}

const OTHER_GROUPS =
  /\b(conifers|evergreens|deciduous|natives|edibles|succulents|herbs|tropicals|aquatics|bulbs|hedging|topiary|ground ?covers?|ornamental grass|plants|specials|coniferas|coniferen|coniferes)\b/;

/** Whether the text names a group, as `Ornamental grasses` does and `Fountain grass` does not. */
export function isGroupName(text: string): boolean {
  const folded = fold(text);
  const plurals = folded.includes(' ')
    ? folded.replace(
        /\b(tree|palm|shrub|fern|grass|bamboo|vine|climbing|perennial|annual|arbol)\b/g,
        '',
      )
    : folded;
  return OTHER_GROUPS.test(folded) || CATEGORIES.some((category) => WORDS[category].test(plurals));
}

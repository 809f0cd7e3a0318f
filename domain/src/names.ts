/**
 * The form in which names are searched and matched: without case, accents, quotes, hybrid signs
 * or trade marks. It is never shown, and never replaces what the user wrote.
 */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'"`´‘’“”®™]/g, '')
    .replace(/×|(?:^|\s)x(?=\s)/g, ' ')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** The words of a search. A listing matches when it holds all of them, in any order. */
export const searchTerms = (query: string) => fold(query).split(' ').filter(Boolean);

export interface NamePart {
  text: string;
  italic: boolean;
}

/** A closing quote ends a word, which tells it from the apostrophe in 'Catlin's Giant'. */
const CULTIVAR_OR_WORD = /\s*(?:['‘"“].*?['’"”](?=[\s®™,)]|$)(?![^'‘"“]*\S['’](?:\s|$))|\S+)\s*/g;
const RANK_OR_HYBRID = /^(?:subsp\.?|ssp\.?|var\.?|f\.|spp?\.|cv\.|[x×])$/i;

/** Splits a botanical name into italic and upright runs, which join to the name as given. */
export function botanicalParts(name: string): NamePart[] {
  const parts: NamePart[] = [];
  let hasGenus = false;
  for (const text of name.match(CULTIVAR_OR_WORD) ?? []) {
    const word = text.trim();
    const latin: RegExp = hasGenus ? /^×?[a-zà-ÿ]/ : /^×?[a-zà-ÿ]/i;
    const italic = latin.test(word) && !RANK_OR_HYBRID.test(word);
    hasGenus ||= italic;
    const last = parts.at(-1);
    if (last?.italic === italic) last.text += text;
    else parts.push({ text, italic });
  }
  return parts;
}

import type { Language } from '@stockbed/domain';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';

const NAMES: Record<Language, Record<string, string | string[]>> = {
  en: en.countries,
  es: es.countries,
};

/** Every country by name. Its other names, such as "UK", come along so that a search finds them. */
export function countryOptions(language: Language) {
  const collator = new Intl.Collator(language);
  return Object.entries(NAMES[language])
    .map(([code, names]) => {
      const [label = code, ...others] = [names].flat();
      return { value: code, label, keywords: others.join(' ') };
    })
    .sort((a, b) => collator.compare(a.label, b.label));
}

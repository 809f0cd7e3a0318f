// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Language } from '@stockbed/domain';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../locales/en.json';
import es from '../locales/es.json';
import { usePreferences } from '../stores/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a string that one language lacks a compile error. */
const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
};

/** Words follow the chosen language, and the look of numbers follows the phone's region. */
export const localeOf = (language: Language) =>
  [language, getLocales()[0].regionCode].filter(Boolean).join('-');

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: localeOf(usePreferences.getState().language),
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }, before) => {
  if (language !== before.language) void i18n.changeLanguage(localeOf(language));
});

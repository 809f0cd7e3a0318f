import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGES, type Language, type Units } from '@stockbed/domain';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  language: Language;
  units: Units;
}

const defaults = (): Preferences => ({
  language: LANGUAGES.find((language) => language === getLocales()[0].languageCode) ?? 'en',
  units: 'metric',
});

/** The settings of this phone, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist(defaults, { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) }),
);

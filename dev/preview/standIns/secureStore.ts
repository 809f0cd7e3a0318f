import type { SecureStore } from '../../../app/src/services/platform';

const itemOf = (key: string) => `preview.keychain.${key}`;

export const secureStore: SecureStore = {
  get: async (key) => localStorage.getItem(itemOf(key)),
  set: async (key, value) => localStorage.setItem(itemOf(key), value),
  remove: async (key) => localStorage.removeItem(itemOf(key)),
};

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tooling = {
  regex: '(^|/)(dev|test)/',
  message: 'Production source never imports dev/ or test/. An entry point hands stand-ins in.',
};
const server = { regex: '^(\\.\\./)+server/', message: 'Share code through @stockbed/domain.' };
const app = { regex: '^(\\.\\./)+app/', message: 'Share code through @stockbed/domain.' };
const phoneRuntime = {
  regex: '^(react|expo|@expo|@react-n|@shopify|@tanstack)|^zustand$',
  message: 'Services run unchanged in Node. Reach the phone through a device service.',
};
const userInterface = {
  regex: '/(components|context|hooks|navigation|screens|stores|i18n)(/|$)',
  message: 'Imports run from screens to components to hooks to services, never back.',
};
const views = { ...userInterface, regex: '/(components|hooks|navigation|screens)(/|$)' };
const components = { ...userInterface, regex: '/components/' };
const storage = {
  regex: '^drizzle-orm|^axios$|/services/database/',
  message: 'Only services talk to SQLite and the network.',
};
const screens = { regex: '/screens/', message: 'Only navigators import screens.' };

/** Each folder of server/src imports only those before it. */
const SERVER_FOLDERS = `database mail jobs http workers suppliers accounts listings history
  notifications marketplace review media sync events geocoding imports exports desk manage`.split(
  /\s+/,
);
const laterServerFolders = (place) => ({
  regex: `^(\\.\\./)+(${SERVER_FOLDERS.slice(place).join('|')})/`,
  message: "The server's folders import one way, in the order of SERVER_FOLDERS.",
});

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: ['**/*.test.*', ...ignores],
  rules: {
    'no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }],
    'no-restricted-syntax': [
      'error',
      {
        selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
        message: 'Production source does not ask whether it is in development.',
      },
    ],
  },
});

const NOT_ON_PHONES = 'Phones lack this. See docs/phone.md.';
const browserGlobals = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'];
const fullIntl = ['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'];
const missingMethods = ['formatRange', 'formatToParts', 'throwIfAborted'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.data/',
    '**/test-results/',
    'app/android/',
    'app/ios/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: {
      globals: { module: 'writable', require: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{app,dev/preview}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{app,domain}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...browserGlobals.map((name) => ({ name, message: NOT_ON_PHONES })),
      ],
      'no-restricted-properties': [
        'error',
        ...fullIntl.map((property) => ({ object: 'Intl', property, message: NOT_ON_PHONES })),
        ...missingMethods.map((property) => ({ property, message: NOT_ON_PHONES })),
        { property: 'localeCompare', message: 'It is slow on Android. Keep one Intl.Collator.' },
      ],
    },
  },
  forbid(['domain/**/*.ts'], [server, app]),
  forbid(['server/**/*.{ts,tsx}'], [app]),
  SERVER_FOLDERS.map((folder, place) =>
    forbid([`server/src/${folder}/**/*.{ts,tsx}`], [app, laterServerFolders(place)]),
  ),
  forbid(['app/**/*.{ts,tsx}'], [server]),
  forbid(['app/src/screens/**/*.{ts,tsx}'], [server, storage]),
  forbid(['app/src/components/**/*.{ts,tsx}'], [server, storage, screens]),
  forbid(['app/src/hooks/**/*.{ts,tsx}'], [server, storage, screens, components]),
  forbid(['app/src/{constants,i18n,stores,utils}/**/*.ts'], [server, storage, views]),
  forbid(
    ['app/src/services/**/*.ts'],
    [server, phoneRuntime, userInterface],
    ['app/src/services/device/**'],
  ),
);

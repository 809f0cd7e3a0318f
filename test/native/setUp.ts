// Jest runs on V8. Take away what Hermes lacks, so that code which needs it fails here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(globalThis, 'crypto');

// The presets leave Node's web classes in place. A phone has React Native's, patched by Expo.
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
const { AbortController, AbortSignal } = jest.requireActual(
  'abort-controller/dist/abort-controller',
);
const { default: FormData } = jest.requireActual('react-native/Libraries/Network/FormData');
Object.assign(globalThis, { Headers, Request, Response, AbortController, AbortSignal, FormData });
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
jest.requireActual('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);

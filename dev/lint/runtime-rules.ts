import type { Linter } from 'eslint';

const CIPHER_CALL = {
  selector:
    'CallExpression > MemberExpression.callee[property.name!="digest"]:matches([object.name="subtle"], [object.property.name="subtle"])',
  message: 'Only core/src/keys may call a cipher.',
};

// Node and Chromium have everything listed here, so no test fails when a phone lacks it. Expo's runtime installs
// TextDecoder, URL, URLSearchParams, DOMException, structuredClone, fetch, streams and AbortSignal.timeout/any.
const message = 'Not available on every phone (Hermes). Browser-only code belongs in a .web.ts file.';

const MISSING_GLOBALS = [
  ...['Buffer', 'process', 'crypto', 'Atomics', 'SharedArrayBuffer', 'WebAssembly', 'Worker'],
  ...['FinalizationRegistry', 'Iterator', 'Temporal', 'CompressionStream', 'DecompressionStream'],
  ...['window', 'document', 'navigator', 'location', 'history', 'matchMedia', 'confirm', 'prompt', 'DOMParser'],
  ...['localStorage', 'sessionStorage', 'indexedDB', 'caches', 'BroadcastChannel', 'MessageChannel', 'Notification'],
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale'],
    ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = [
  ...['toSorted', 'throwIfAborted', 'toWellFormed'],
  ...['formatRange', 'formatRangeToParts', 'formatToParts'],
];

const MISSING_INTL_FEATURES = [
  'Property[key.name=/^(signDisplay|compactDisplay|fractionalSecondDigits)$/]',
  'Property[key.name="notation"][value.value=/^(compact|engineering)$/]',
  // The time zone functions of @internationalized/date call `formatToParts`.
  'ImportDeclaration[source.value="@internationalized/date"] > ImportSpecifier[imported.name=/Zone|Absolute|^(fromDate|now|today)$/]',
  'MemberExpression[property.name="toDate"]',
].map((selector) => ({ selector, message }));

const MISSING_PROPERTIES = [
  ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message })),
  ),
  ...MISSING_METHODS.map((property) => ({ property, message })),
];

/** A later entry replaces an earlier one's `no-restricted-syntax` for the files that both match. */
export const runtimeRules: Linter.Config[] = [
  {
    files: ['{core,server,app}/src/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', CIPHER_CALL] },
  },
  {
    files: ['{core,app}/src/**', 'app/index.tsx'],
    ignores: ['**/*.test.*', '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', CIPHER_CALL, ...MISSING_INTL_FEATURES],
    },
  },
  { files: ['core/src/keys/**'], rules: { 'no-restricted-syntax': ['error', ...MISSING_INTL_FEATURES] } },
];

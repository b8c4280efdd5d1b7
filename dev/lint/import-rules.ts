import type { Linter } from 'eslint';

interface ImportPattern {
  regex: string;
  message: string;
}

const NO_UNSHIPPED: ImportPattern = {
  regex: String.raw`^(\.\./)+(dev|test|bench|integrations)/`,
  message: 'Shipped code must not import dev/, test/, bench/ or integrations/. Hand the part in from an entry point.',
};
const NO_RELATIVE_WORKSPACE: ImportPattern = {
  regex: String.raw`^(\.\./)+(core|server|app)/src/`,
  message: 'Import another workspace by its package name.',
};
const NO_SERVER: ImportPattern = {
  regex: '^(node:|@forum/server)',
  message: 'This code runs on phones and in browsers: it must not import Node or the server.',
};
const NO_APP: ImportPattern = {
  regex: '^(@/|@forum/app|@?expo|@?react|zustand$)',
  message: 'Only app/ may import React, Expo or the app.',
};
const NO_FEATURE: ImportPattern = {
  regex: '(^|/)features/|^@forum/core/registry$',
  message: 'The sync engine and the ui components must not depend on a feature.',
};
const NO_CIPHER_LIBRARY: ImportPattern = {
  regex: '^(react-native-quick-crypto|hash-wasm|expo-crypto|@noble/)',
  message: 'Call core/src/keys instead.',
};
const NO_LIBRARY_ROOT: ImportPattern = {
  regex: '^(lucide-react-native|@expo-google-fonts/[a-z-]+)$',
  message: 'Metro does not tree-shake: import a subpath.',
};
const NO_TOOLKIT_INDEX: ImportPattern = {
  regex: '^es-toolkit(/[a-z]+)?$',
  message: 'Metro does not tree-shake: import one function, as in es-toolkit/array/chunk.',
};
const NO_ZOD_PACKAGE: ImportPattern = {
  regex: '^(zod($|/)|@hookform/resolvers/zod)',
  message: 'This adds all of zod to the app. Import core/src/zod.ts, and add to its exports if needed.',
};
const NO_SCREEN: ImportPattern = {
  regex: '^@/features/',
  message:
    'Whatever a route imports is in the first load. Export the screen from shell/screens.ts and call deferScreen.',
};

const SHIPPED = [NO_UNSHIPPED, NO_RELATIVE_WORKSPACE];
const BUNDLED = [...SHIPPED, NO_SERVER, NO_TOOLKIT_INDEX, NO_ZOD_PACKAGE];
const CORE = [...BUNDLED, NO_APP, NO_CIPHER_LIBRARY];
const SERVER = [...SHIPPED, NO_APP, NO_CIPHER_LIBRARY];
const APP = [...BUNDLED, NO_CIPHER_LIBRARY, { ...NO_LIBRARY_ROOT, allowTypeImports: true }];

const NODE_CIPHERS = {
  name: 'node:crypto',
  importNames: ['default', 'createCipheriv', 'createDecipheriv', 'diffieHellman'],
  message: 'Call core/src/keys instead.',
};

function restrictImports(files: string, patterns: ImportPattern[]): Linter.Config {
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [NODE_CIPHERS] }] },
  };
}

/** A later entry replaces an earlier one for the files that both match. */
export const importRules: Linter.Config[] = [
  restrictImports('core/**', CORE),
  restrictImports('core/src/sync/**', [...CORE, NO_FEATURE]),
  restrictImports('core/src/zod.ts', SHIPPED),
  restrictImports('server/**', SERVER),
  restrictImports('server/src/sync/**', [...SERVER, NO_FEATURE]),
  restrictImports('app/**', APP),
  restrictImports('app/src/app/**', [...APP, NO_SCREEN]),
  restrictImports('app/src/app/(member)/(tabs)/index.tsx', APP),
  restrictImports('app/src/ui/**', [...APP, NO_FEATURE]),
  restrictImports('app/src/device/crypto{,.web}.ts', BUNDLED),
];

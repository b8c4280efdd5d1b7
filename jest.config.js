/** Packages that ship JSX, Flow or only ES modules, by name prefix. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@scure',
  '@shopify/flash-list',
  'csv-',
  'dinero.js',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  const transformer = ['<rootDir>/test/phone/support/transformer.js', babelOptions];
  return {
    // Names the transform cache, which checkouts share.
    id: `private-forum-${platform}`,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app/src', '<rootDir>/test/phone'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/phone/support/environment.ts',
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/app/src/$1',
      // Unlike Node and Metro, Jest matches this subpath to the package's "./*/*" export.
      '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
    },
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, '/@react-native/babel-preset/'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/phone/support/global-setup.ts',
  globalTeardown: '<rootDir>/test/phone/support/global-teardown.ts',
  // A test that fails before it closes a client leaves that client's timers running.
  forceExit: true,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 240_000,
};

import type { KnipConfig } from 'knip';

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  // These use the workspaces' libraries, at the versions that the workspaces declare.
  ignoreIssues: {
    '{bench,dev,test}/**': ['unlisted'],
    '**/*.test.{ts,tsx}': ['unlisted'],
    'jest.config.js': ['unlisted'],
    'scripts/metro-transformer.cjs': ['unlisted'],
  },
  workspaces: {
    '.': {
      entry: [
        'bench/**/{suite,*-process}.ts',
        'dev/ai/encode-slides.ts',
        'test/phone/**/*.test.tsx',
        'test/phone/support/{environment,server-process,setup,transformer,yielding-boundary}.{js,ts,tsx}',
      ],
      paths: { '@/*': ['app/src/*'] },
      // Named in the options of the Jest transformer.
      ignoreDependencies: ['@babel/plugin-transform-dynamic-import'],
    },
    core: { includeEntryExports: true, entry: ['src/**/*.test.ts'] },
    server: { entry: ['migrations/*.ts', 'src/**/*.test.ts'] },
    app: {
      // Metro resolves `.web` files, so nothing imports them by name.
      entry: [
        'plugins/*.ts',
        'service-worker/main.ts',
        'src/app/**/*.tsx',
        'src/**/*.web.{ts,tsx}',
        'src/**/*.test.tsx',
      ],
    },
  },
} satisfies KnipConfig;

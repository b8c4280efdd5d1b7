import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';

const defaultConfig: MetroConfig = getDefaultConfig(__dirname);

const config: MetroConfig = {
  ...defaultConfig,
  transformer: {
    ...defaultConfig.transformer,
    babelTransformerPath: require.resolve('../scripts/metro-transformer.cjs'),
    // With inline requires a module runs at its first use, so starting the app runs no code of an unopened screen.
    getTransformOptions: async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } }),
  },
};

export default config;

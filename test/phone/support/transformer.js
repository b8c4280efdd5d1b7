import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createTransformer as createBabelTransformer } from 'babel-jest';

const presetVersion = createRequire(import.meta.url)('babel-preset-expo/package.json').version;

/**
 * babel-jest with a narrower cache key. Its own key holds absolute paths and the whole Jest configuration, so every
 * checkout and every edit of that configuration would compile React Native again.
 */
export default {
  createTransformer: (babelOptions) => ({
    ...createBabelTransformer(babelOptions),
    getCacheKey(source, filePath, { config, instrument }) {
      const inputs = [presetVersion, babelOptions, instrument, path.relative(config.rootDir, filePath), source];
      return createHash('sha1').update(JSON.stringify(inputs)).digest('hex');
    },
  }),
};

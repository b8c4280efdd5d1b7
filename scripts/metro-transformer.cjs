// Extends Expo's Babel transformer. Metro's workers load this file with `require`, so it cannot be TypeScript.
const path = require('node:path');
const expoTransformer = require('@expo/metro-config/babel-transformer');
const esbuild = require('esbuild');
const zodPackage = require('zod/package.json');

const ZOD_MODULE_PATH = path.join(__dirname, '../core/src/zod.ts');

/** Metro does not tree-shake, and each entry point of zod imports all of its locales and its compiler. */
function bundleZodExports() {
  const { outputFiles } = esbuild.buildSync({
    entryPoints: [ZOD_MODULE_PATH],
    format: 'esm',
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

module.exports = {
  transform(input) {
    const isZodModule = path.resolve(input.options.projectRoot, input.filename) === ZOD_MODULE_PATH;
    return expoTransformer.transform(isZodModule ? { ...input, src: bundleZodExports() } : input);
  },
  getCacheKey: (options) => [expoTransformer.getCacheKey(options), esbuild.version, zodPackage.version].join(),
};

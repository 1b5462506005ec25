const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const babelJest = require('babel-jest');

const esbuildTransformer = require('./transformWithEsbuild');

const BABEL_ONLY_PATTERNS = [
  // React Native's types.
  /@flow/,
  // Hoisted above the imports.
  /jest\.mock\(/,
  // Replaced at compile time.
  /require\.context\(|process\.env\.(EXPO_|APP_MANIFEST)/,
  // Callbacks that are passed to these libraries become worklets.
  /from ['"]react-native-(reanimated|gesture-handler)['"]/,
];

/** A Jest transformer that runs Babel only on the files that need it, and esbuild on the others. */
exports.createTransformer = (babelOptions) => {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: createCacheKeyFunction(
      [module.filename, require.resolve('./transformWithEsbuild'), require.resolve('../package-lock.json')],
      [JSON.stringify(babelOptions)],
    ),
    process(source, sourcePath, options) {
      const needsBabel = BABEL_ONLY_PATTERNS.some((pattern) => pattern.test(source));
      return (needsBabel ? babelTransformer : esbuildTransformer).process(source, sourcePath, options);
    },
  };
};

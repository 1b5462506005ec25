const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const sucraseTransformer = require('@sucrase/jest-plugin');
const babelJest = require('babel-jest');

const SUCRASE_OPTIONS = { jsxRuntime: 'automatic' };
const BABEL_ONLY_PATTERNS = [
  // React Native's Flow syntax is newer than Sucrase's.
  /@flow/,
  // Replaced at compile time.
  /require\.context\(|process\.env\.(EXPO_|APP_MANIFEST)/,
  // Callbacks that are passed to these libraries become worklets.
  /from ['"]react-native-(reanimated|gesture-handler)['"]/,
];

/** A Jest transformer that runs Babel only on the files that need it. Sucrase is many times faster. */
exports.createTransformer = (babelOptions) => {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: createCacheKeyFunction(
      [module.filename, require.resolve('../package-lock.json')],
      [JSON.stringify(babelOptions)],
    ),
    process: (source, sourcePath, options) =>
      BABEL_ONLY_PATTERNS.some((pattern) => pattern.test(source))
        ? babelTransformer.process(source, sourcePath, options)
        : sucraseTransformer.process(source, sourcePath, { ...options, transformerConfig: SUCRASE_OPTIONS }),
  };
};

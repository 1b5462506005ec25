const phonePreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '@noble',
  '@exodus',
  'htmlparser2',
  'entities',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
];

const [packagePattern, ...otherPatterns] = phonePreset.transformIgnorePatterns;
const SOURCE_PATTERN = '\\.[jt]sx?$';
const [, presetBabelOptions] = phonePreset.transform[SOURCE_PATTERN];
const babelOptions = {
  ...presetBabelOptions,
  // As Metro does. Without it, Babel also rewrites classes and async functions.
  caller: { ...presetBabelOptions.caller, engine: 'hermes' },
  // Jest lacks Metro's require.context, which loads the routes.
  plugins: ['require-context-hook'],
};
const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The entry that Metro uses. The package's CommonJS build hides its worklets from the Babel plugin.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`), ...otherPatterns],
  modulePathIgnorePatterns: ['<rootDir>/dev/.*package.json'],
  // Each read of a global crosses Jest's sandbox, unless it is injected.
  sandboxInjectedGlobals: ['Math', 'JSON', 'Object', 'Array', 'Number', 'Error', 'Uint8Array', 'DataView', 'Infinity'],
};

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/SlowestFirstSequencer.js',
  projects: [
    {
      // Plain TypeScript starts several times faster without React Native's setup files.
      ...sharedConfig,
      displayName: 'services',
      testEnvironment: 'node',
      transform: { [SOURCE_PATTERN]: '@sucrase/jest-plugin' },
      setupFiles: ['<rootDir>/test/setUpProperties.ts'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/(node_modules|platform|hooks|components)/'],
    },
    {
      ...sharedConfig,
      displayName: 'phone',
      preset: 'jest-expo',
      transform: { [SOURCE_PATTERN]: ['<rootDir>/test/transformWithBabelOrSucrase.js', babelOptions] },
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setUpNativeLibraries.ts'],
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/{platform,hooks,components}/**/*.test.ts'],
    },
  ],
};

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
const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`), ...otherPatterns],
  modulePathIgnorePatterns: ['<rootDir>/dev/.*package.json'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Plain TypeScript starts several times faster without React Native's setup files.
      ...sharedConfig,
      displayName: 'services',
      testEnvironment: 'node',
      transform: phonePreset.transform,
      testMatch: ['<rootDir>/**/*.test.ts', '!<rootDir>/{platform,hooks,components}/**'],
    },
    {
      ...sharedConfig,
      displayName: 'phone',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setUpNativeLibraries.ts'],
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/{platform,hooks,components}/**/*.test.ts'],
    },
  ],
};

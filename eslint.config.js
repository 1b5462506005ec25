const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const noDirectoryCycle = require('./scripts/eslint/noDirectoryCycle');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DIRECTORIES = 'app components hooks styles services platform modules dev test e2e bench'.split(' ');

/** The directories that each production directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks'],
  components: ['hooks', 'styles', 'services'],
  hooks: ['styles', 'services'],
  styles: [],
  services: [],
  platform: ['services', 'modules'],
  modules: ['services'],
};

const SHARE_RESOLVERS = {
  name: 'expo-sharing',
  importNames: ['useIncomingShare', 'getResolvedSharedPayloadsAsync'],
  message: 'These send an HTTP request to a shared URL. Use getSharedPayloads.',
};

function createImportRule(directory) {
  const forbidden = DIRECTORIES.filter((name) => name !== directory && !ALLOWED_IMPORTS[directory].includes(name));
  // Screens need the type of the platform, and none of its implementations.
  const exception = ['components', 'hooks'].includes(directory) ? '(?!platform/AppPlatform$)' : '';
  const patterns = [
    {
      regex: `^@/${exception}(${forbidden.join('|')})(/|$)`,
      message: 'See the import direction in docs/architecture.md.',
    },
    { regex: '^\\.\\./', message: 'Import through the @/ alias.' },
  ];
  if (directory === 'services') {
    patterns.push({ regex: '^(@?react|@?expo|zustand$)', message: `${directory}/ is plain TypeScript.` });
  }
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [SHARE_RESOLVERS] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['android', 'ios', '**/dist', '**/.expo', 'coverage', 'test-results', 'playwright-report'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  ...Object.keys(ALLOWED_IMPORTS).map(createImportRule),
  {
    files: ['{app,components,hooks,styles,services,platform,modules,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { viewpair: { rules: { 'no-directory-cycle': noDirectoryCycle } } },
    rules: { 'viewpair/no-directory-cycle': 'error' },
  },
  {
    files: ['index.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(@|\\.)/(dev|test|e2e|bench)/' }] }] },
  },
  {
    files: ['services/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'setTimeout',
        'setInterval',
        'setImmediate',
        'performance',
        'Buffer',
        'crypto',
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: 'Use Clock.' },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Use Clock.' },
      ],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['.*([lL]abel|[tT]itle|[hH]int|[mM]essage)', 'placeholder', 'description'] },
        },
      ],
    },
  },
]);

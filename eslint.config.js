const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'database', 'adapters', 'lib', 'locales'];
const NODE_COMPATIBLE_LAYERS = ['services', 'database', 'lib', 'locales'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TEST_GLOBALS = [
  '__dirname',
  'Buffer',
  'afterAll',
  'afterEach',
  'beforeAll',
  'beforeEach',
  'describe',
  'expect',
  'it',
  'jest',
  'setTimeZone',
];

const DEV_IMPORT_PATTERN = {
  regex: '^@/(dev|test|e2e|bench)/',
  message: 'Release code imports nothing from dev/, test/, e2e/ or bench/.',
};
const PARENT_IMPORT_PATTERN = {
  regex: '^\\.\\./',
  message: 'Import other directories through the @/ alias.',
};
const NATIVE_IMPORT_PATTERN = {
  regex: '^@?(react|expo)',
  message: 'This layer also runs in Node, so it imports neither React nor a native module.',
};

const TRANSACTION_RESTRICTIONS = [
  {
    selector: ':function CallExpression[callee.name="defineTransaction"]',
    message: 'Call defineTransaction at module level, where no other context is in scope.',
  },
  {
    selector:
      'CallExpression[callee.property.name="transaction"]:not(FunctionDeclaration[id.name="defineTransaction"] *)',
    message: 'Use defineTransaction.',
  },
];

// The `lib` of tsconfig.json excludes most of what Hermes lacks. These pass the type check.
const HERMES_RESTRICTIONS = [
  { property: 'toSorted', message: 'Hermes lacks it. Use [...items].sort().' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
    message: 'Hermes lacks the rest of Intl.',
  },
  ...['modifyEnd', 'forUpdate'].map((property) => ({
    property,
    message: 'Kysely compiles it with toSorted, which Hermes lacks.',
  })),
  { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it. Test signal.aborted." },
];

function createLayerConfig(layer, layerIndex) {
  const upwardPatterns = LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    regex: `^@/${upperLayer}/`,
    message: `${layer}/ must not import from ${upperLayer}/.`,
  }));
  const nativePatterns = NODE_COMPATIBLE_LAYERS.includes(layer) ? [NATIVE_IMPORT_PATTERN] : [];
  const patterns = [DEV_IMPORT_PATTERN, PARENT_IMPORT_PATTERN, ...upwardPatterns, ...nativePatterns];
  return {
    files: [`${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns, paths: ['@expo/vector-icons', 'date-fns'] }],
      'no-restricted-syntax': ['error', ...TRANSACTION_RESTRICTIONS],
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator', 'localStorage'],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and it also resolves the .ios and .android suffixes.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // tsc does not check these files, so a missing import would otherwise fail only when its line runs.
    files: [...TEST_FILES, '{test,e2e}/**/*.{ts,tsx}'],
    languageOptions: { globals: Object.fromEntries(TEST_GLOBALS.map((name) => [name, 'readonly'])) },
    rules: { 'no-undef': 'error' },
  },
  { files: ['index.ts'], rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT_PATTERN] }] } },
  ...LAYERS.map(createLayerConfig),
]);

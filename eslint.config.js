const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'ui',
  'state',
  'adapters',
  'services',
  'scene',
  'storage',
  'theme',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
  message: `Imports run in one direction: ${LAYERS.join(' > ')}.`,
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Features do not import each other; move shared code to src/components.',
}));

const entryZones = [
  {
    target: LAYERS.slice(0, LAYERS.indexOf('adapters')).map((layer) => `src/${layer}`),
    from: 'src/adapters',
    message: 'Only entry points import adapters.',
  },
  { target: 'src', from: 'dev', message: 'Source does not import the development entry.' },
];

const testZone = { target: 'src', from: 'test', message: 'Source does not import test code.' };
const sharedZones = [...layerZones, ...featureZones, ...entryZones];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // TypeScript reports these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/no-restricted-paths': ['error', { zones: sharedZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...sharedZones, testZone] }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'navigator'],
    },
  },
  {
    files: ['src/{domain,scene,storage}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)($|[-/])', message: 'This layer runs without React or Expo.' },
          ],
        },
      ],
    },
  },
]);

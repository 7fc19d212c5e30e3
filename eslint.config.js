const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From top to bottom. A layer may import from itself and from the layers below it. */
const LAYERS = [
  ['./app'],
  ['./src/pages'],
  ['./src/components'],
  ['./src/hooks', './src/contexts'],
  ['./src/i18n', './src/theme'],
  ['./src/services'],
  ['./src/guidance'],
  ['./src/utils'],
  ['./src/types'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const injectedCodeZone = {
  target: ['./app', './src'],
  from: ['./bench', './dev', './places', './scripts', './test'],
};

module.exports = defineConfig([
  { ignores: ['**/dist*/**', '**/generated/**', '**/.expo/**', 'output/**', 'test-results/**'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, injectedCodeZone] }],
    },
  },
  {
    // The app never logs, so a position cannot reach a log.
    files: ['app/**', 'places/**', 'src/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['src/guidance/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }] },
  },
]);

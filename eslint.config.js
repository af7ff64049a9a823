const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const KITS = ['icon', 'splash', 'assets', 'screenshot', 'text'].map((kitType) => `./src/features/${kitType}-kit`);
const SHARED_FEATURES = ['export', 'help', 'kit-editor', 'preview', 'source-image', 'templates'].map(
  (name) => `./src/features/${name}`,
);
const BASE_MODULES = ['components', 'formats', 'hooks', 'rendering', 'services', 'theme', 'utils'].map(
  (name) => `./src/${name}`,
);

// A layer imports only from the layers after it.
const LAYERS = [['./dev', './test'], ['./src/root'], ['./src/features/home'], KITS, SHARED_FEATURES, BASE_MODULES];
const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() }));
const kitZones = KITS.map((target) => ({ target, from: KITS.filter((kit) => kit !== target) }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@(assets|test)?/' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...kitZones] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);

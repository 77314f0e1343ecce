const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_SOURCE = './apps/mobile/src';

/** A layer imports only from itself and from the layers below it. */
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['stores'],
  ['domain', 'i18n'],
  ['types', 'constants'],
];

const toSourcePath = (name) => `${APP_SOURCE}/${name}`;

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: layer.map(toSourcePath),
  from: [...LAYERS.slice(0, layerIndex).flat(), 'services'].map(toSourcePath),
  message:
    'Imports run one way, and only the entries construct services: see docs/architecture.md.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
    'services/',
    'apps/mobile/{ios,android}/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // TypeScript checks these, without parsing every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['apps/mobile/src/**', 'apps/mobile/index.ts'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: toSourcePath('services'),
              from: LAYERS.slice(0, -2).flat().map(toSourcePath),
            },
            {
              target: [APP_SOURCE, './apps/mobile/index.ts'],
              from: ['./apps/mobile/dev', './apps/mobile/test'],
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

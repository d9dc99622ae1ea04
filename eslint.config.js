const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Each layer imports only the layers that follow it.
const layers = [
  'application',
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'lib',
  'constants',
];

function forbidImports(directory, forbiddenDirectories) {
  const patterns = [
    {
      group: forbiddenDirectories.map((name) => `@/${name}/*`),
      allowTypeImports: true,
      message: `src/${directory} cannot import from this layer.`,
    },
    { group: ['@/dev/*'], message: 'Only test files import from dev/.' },
    { group: ['../*'], message: 'Import from another directory with the @/ alias.' },
  ].filter(({ group }) => group.length > 0);
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const getHigherLayers = (layer) => layers.slice(0, layers.indexOf(layer));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'playwright-report', '**/generated']),
  expoConfig,
  {
    // tsc reports the same faults, and these rules parse every imported package.
    rules: {
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  layers.map((layer) => forbidImports(layer, getHigherLayers(layer))),
  forbidImports('components/design-system', [
    ...getHigherLayers('components'),
    'hooks',
    'stores',
    'services',
  ]),
]);

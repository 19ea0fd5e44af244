const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Directories that each layer must not import at run time. Type-only imports are allowed.
const FORBIDDEN_LAYERS = {
  app: ['services', 'stores', 'storage'],
  components: ['app', 'services', 'stores', 'storage'],
  'components/providers': ['app', 'storage'],
  hooks: ['app', 'components'],
  services: ['app', 'components', 'hooks'],
  stores: ['app', 'components', 'hooks', 'services'],
  storage: ['app', 'components', 'hooks', 'services', 'stores'],
  '{constants,locales,types,utils}': [
    'app',
    'components',
    'hooks',
    'services',
    'stores',
    'storage',
  ],
};

const IGNORED_ARIA_PROP_SELECTORS = [
  'JSXOpeningElement[name.name=/^(ActivityIndicator|ScrollView|Switch)$/] > JSXAttribute[name.name=/^aria-/]',
  "JSXOpeningElement[name.name='Text'] > JSXAttribute[name.name='aria-live']",
  "JSXAttribute[name.name='aria-modal']",
];

function createProductConfig(filePattern, forbiddenLayers) {
  const layerPatterns = forbiddenLayers.map((layer) => ({
    regex: `^(@/|(\\.\\./)+)${layer}(/|$)`,
    allowTypeImports: true,
    message: 'Imports point down: route, component, hook, service, store, storage.',
  }));
  const developmentPattern = {
    regex: '^(@/|\\./|(\\.\\./)+)(dev|tests|e2e|scripts)(/|$)',
    message: 'Product code must not import development code.',
  };
  return {
    files: [filePattern],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [developmentPattern, ...layerPatterns] },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Hand a stand-in to Services from dev/preview instead of branching on the web.',
        },
        ...IGNORED_ARIA_PROP_SELECTORS.map((selector) => ({
          selector,
          message: 'React Native ignores this prop on a phone. Use its accessibility* equivalent.',
        })),
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    '.cache',
    '**/dist',
    '**/.expo',
    'test-results',
    'types/api.generated.ts',
  ]),
  expoConfig,
  {
    // tsc covers these rules, which are slow because they parse every imported package.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  // Playwright requires a destructuring pattern even for a fixture with no dependencies.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  createProductConfig('index.ts', []),
  ...Object.entries(FORBIDDEN_LAYERS).map(([directory, forbiddenLayers]) =>
    createProductConfig(`${directory}/**/*.{ts,tsx}`, forbiddenLayers),
  ),
]);

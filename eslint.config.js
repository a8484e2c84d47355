const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const typescript = require('typescript-eslint');

// A layer may import only the layers in the rows below its own.
const LAYER_ROWS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['api', 'adapters', 'domain'],
  ['lib'],
];
const TEST_FILES = ['**/__tests__/**', 'e2e/**/*.spec.ts'];

const layerZones = LAYER_ROWS.slice(1).map((row, index) => ({
  target: row.map((layer) => `./src/${layer}`),
  from: LAYER_ROWS.slice(0, index + 1)
    .flat()
    .map((layer) => `./src/${layer}`),
}));

const restrictedPackages = [
  { name: 'date-fns', message: 'Import date-fns/<name>: the barrel adds 300 modules.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the barrel adds 2 MB.',
  },
];

module.exports = defineConfig([
  {
    ignores: [
      'server/',
      'src/api/generated*/',
      '**/dist/',
      '**/.expo/',
      'ios/',
      'android/',
      'test-results/',
      'playwright-report/',
    ],
  },
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src'], from: ['./dev', './e2e', './server'] },
            { target: './src/domain', from: './src/api', except: ['./generated'] },
            { target: './src/domain', from: './src/adapters' },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: restrictedPackages }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'src/ is device code. Hand a browser stand-in in from dev/.',
        },
        {
          selector:
            ":matches(JSXElement[openingElement.name.name!='Text'], JSXFragment) > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native renders a string, including a space, only inside <Text>.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // Playwright fixtures must destructure their first argument, and their `use` is not React's.
    files: ['e2e/**', 'dev/bench/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);

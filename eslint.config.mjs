import expoConfig from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test{,.android,.ios}.js', 'jest.setup.js'];

// Each layer of src/ may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'models',
  'services',
  'domain',
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(name => `src/${name}`),
    message: `Imports go one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: 'src/components',
    from: ['src/navigation', 'src/screens', 'src/models', 'src/services'],
    message: 'Components receive their data as props.',
  },
  {
    target: ['src/models', 'src/services', 'src/domain'],
    from: 'src/components',
    message: 'Only the user interface imports components.',
  },
  {
    target: ['src', 'index.js'],
    from: ['benchmarks', 'dev', 'e2e', 'simulation'],
    message: 'Release code must not import development code.',
  },
  {
    target: ['src/*.js', 'src/!(services)/**', 'src/services/!(device)/**'],
    from: 'src/services/device/**',
    message: 'Device adapters reach the app through its services prop.',
  },
];

const ROOT_IMPORTS = ['date-fns', 'iconsax-react-nativejs'].map(name => ({
  name,
  message: 'Import by path: Metro bundles all of a root import.',
}));

const WEB_PLATFORM_TEST = {
  selector:
    "BinaryExpression > Literal[value='web'], CallExpression[callee.property.name='select'] Property[key.name='web']",
  message: 'src/ must not test for the web platform.',
};

const COLOUR_LITERAL = {
  selector:
    ':matches(Literal[value=/#[0-9a-f]{6}\\b|^#[0-9a-f]{3,8}$|rgba?\\(/i], TemplateElement[value.raw=/#[0-9a-f]{6}\\b|rgba?\\(/i])',
  message: 'Use a colour token from src/constants/theme.js.',
};

export default defineConfig([
  globalIgnores(['android', 'ios', 'server', 'build', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-unresolved': 'error',
      'import/no-named-as-default-member': 'off',
    },
    settings: {'import/resolver': {typescript: true}},
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', {allow: ['warn', 'error']}],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'crypto',
      ],
      'no-restricted-imports': ['error', {paths: ROOT_IMPORTS}],
      'no-restricted-syntax': ['error', WEB_PLATFORM_TEST, COLOUR_LITERAL],
      'import/no-extraneous-dependencies': ['error', {devDependencies: false}],
      'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
    },
  },
  {
    files: ['src/constants/theme.js'],
    rules: {'no-restricted-syntax': ['error', WEB_PLATFORM_TEST]},
  },
  {
    files: ['src/{domain,models,services}/**'],
    ignores: [...TEST_FILES, 'src/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ROOT_IMPORTS,
          patterns: [
            {
              group: ['react-native*', '@react-native*', 'expo*'],
              message: 'This layer also runs in Node.',
            },
          ],
        },
      ],
    },
  },
  {
    ignores: ['src/**', 'index.js'],
    languageOptions: {globals: globals.node},
    rules: {
      // These rules guard the variables that Babel inlines into the app.
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: [...TEST_FILES, 'dev/**'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    // A Playwright fixture must destructure its first parameter, and calls its
    // second, `use`, which is not a hook.
    files: ['e2e/**'],
    rules: {'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off'},
  },
]);

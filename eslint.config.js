const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const RELEASE_SOURCE = ['src/**/*.{ts,tsx}', 'modules/**/*.ts', 'App.tsx', 'index.ts'];
const REACT_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];

/** Forbids `files` to import from the named directories, and always from dev/ and test/. */
function restrictImports(files, directories, packageNames = []) {
  const forbiddenDirectories = ['dev', 'test', 'e2e', 'server', ...directories].join('|');
  const patterns = [
    {
      regex: `^(\\./|(\\.\\./)+)(${forbiddenDirectories})(/|$)`,
      message: 'Imports point down the layers; see docs/architecture.md.',
    },
  ];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths: packageNames, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', 'src/generated']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and the rules parse every imported package to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation's route types are registered by extending its interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: [...RELEASE_SOURCE, 'dev/**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(RELEASE_SOURCE, []),
  restrictImports(['src/{components,hooks,context}/**'], ['screens']),
  restrictImports(['src/services/**'], REACT_LAYERS, ['react', 'react-native']),
  restrictImports(['src/{db,lib,config,i18n}/**'], [...REACT_LAYERS, 'services']),
  restrictImports(
    ['src/domain/**'],
    [...REACT_LAYERS, 'services', 'db', 'lib', 'config', 'i18n'],
    ['react', 'react-native'],
  ),
]);

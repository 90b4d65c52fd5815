const productFiles = ['app/**', 'dashboard/**', 'packages/**'];
const testFiles = ['**/__tests__/**', 'e2e/**'];

module.exports = {
  root: true,
  extends: [
    'eslint:recommended',
    '@react-native',
    'plugin:react/jsx-runtime',
    'plugin:jsdoc/recommended-typescript-flavor-error',
  ],
  plugins: ['import', 'i18next'],
  env: {es2022: true},
  ignorePatterns: [
    '*.gen.*',
    'dist/',
    '/build/',
    '/playwright-report/',
    '/server/',
    'app/android/',
    'app/ios/',
  ],
  settings: {
    'import/ignore': ['node_modules'],
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/resolver': {node: {extensions: ['.js', '.jsx', '.mjs']}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'prefer-const': 'error',
    // Every export has a JSDoc comment; tags are needed only where they inform.
    'jsdoc/require-jsdoc': ['error', {publicOnly: true, enableFixer: false}],
    'jsdoc/require-param': 'off',
    'jsdoc/require-param-description': 'off',
    'jsdoc/require-property-description': 'off',
    'jsdoc/require-returns': 'off',
    'jsdoc/require-returns-description': 'off',
    'jsdoc/tag-lines': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
    },
    {
      files: productFiles,
      excludedFiles: testFiles,
      rules: {
        'i18next/no-literal-string': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              {
                target: ['./app', './dashboard', './packages'],
                from: ['./dev', './e2e'],
                message: 'The product never imports dev/ or e2e/.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['app/src/**'],
      excludedFiles: [...testFiles, 'app/src/services/device/**'],
      extends: ['plugin:react-native-a11y/basic'],
      rules: {
        'react-native-a11y/has-accessibility-hint': 'off',
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/device/*'],
                message: 'Only entry points import adapters; call useDevice.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['dashboard/**', 'dev/dashboard/**', 'dev/preview/**'],
      env: {browser: true},
      extends: ['plugin:jsx-a11y/recommended'],
      rules: {
        'react-native/no-inline-styles': 'off',
        // A scrolling region must be focusable for the keyboard to scroll it.
        'jsx-a11y/no-noninteractive-tabindex': ['error', {roles: ['region']}],
      },
    },
    {
      files: ['*.mjs', '*.config.js', '.*.js', ...testFiles],
      env: {node: true},
    },
    {files: ['e2e/**'], env: {browser: true}},
    {files: ['**/__tests__/**'], env: {jest: true}},
  ],
};

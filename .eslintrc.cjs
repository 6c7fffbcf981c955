/** Keeps a folder from importing the listed parts of the project. */
const barred = (...parts) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: parts.map((part) => ({
        group: [`../**/${part}/src/**`, `@livewind/${part}`],
        message: `This layer may not import ${part}.`,
      })),
    },
  ],
});

module.exports = {
  root: true,
  extends: [
    '@react-native',
    'plugin:@typescript-eslint/recommended',
    'prettier',
  ],
  parser: '@typescript-eslint/parser',
  env: { es2022: true, node: true },
  ignorePatterns: ['dist/', 'test-results/', '!.eslintrc.cjs'],
  rules: {
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
    'react-native/no-inline-styles': 'error',
    'react-native/no-color-literals': 'error',
    '@typescript-eslint/consistent-type-imports': [
      'error',
      { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
    ],
    '@typescript-eslint/explicit-function-return-type': [
      'error',
      { allowExpressions: true },
    ],
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    { files: ['core/src/**'], rules: barred('app', 'server', 'standin') },
    { files: ['server/src/**'], rules: barred('app', 'standin') },
    {
      files: ['app/**'],
      excludedFiles: ['app/__tests__/**'],
      rules: barred('server', 'standin'),
    },
    {
      files: ['**/__tests__/**', 'e2e/**', '*.js', '*.cjs', '*.mjs'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        '@typescript-eslint/no-require-imports': 'off',
      },
    },
    { files: ['*.js', '*.cjs', '*.mjs'], parser: '@typescript-eslint/parser' },
  ],
};

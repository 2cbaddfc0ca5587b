import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Forbids imports from other workspaces, whether by package name or by relative path. */
const notFrom = (...workspaces) => {
  const names = workspaces.join('|');
  return {
    regex: `^@evenhouse/(${names})(/|$)|^(\\.\\./)+(${names}|test|bench)/`,
    message: 'Imports run one way: dev → backend, mobile → core.',
  };
};

const notInHermes = 'Hermes, the phones’ JavaScript engine, lacks this.';

const tooLargeWhole = Object.entries({
  'date-fns': 'a subpath',
  'date-fns/locale': 'a subpath',
  '@expo/vector-icons': 'a subpath',
  zod: '@evenhouse/core/zod',
}).map(([name, instead]) => ({
  name,
  allowTypeImports: true,
  message: `Import ${instead}: the bundler would take the whole package.`,
}));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    'mobile/{ios,android}/',
    'dev/public/',
    'test-results/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['mobile/public/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/test/**'],
    languageOptions: { globals: globals.jest },
    // A jest.mock factory is hoisted above the imports, so it has to require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**'],
    // Playwright reads a fixture's needs from its first parameter, which may be `{}`.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    name: 'shipped source',
    files: ['{core,backend,mobile}/src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        // A style sheet's type is its literal.
        { allowExpressions: true, allowedNames: ['createStyles', 'makeStyles'] },
      ],
    },
  },
  {
    name: 'code that runs on a phone',
    files: ['{core,mobile}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: `${notInHermes} Use expo-crypto.` },
        { name: '__DEV__', message: 'The entry point in dev/ hands in what development needs.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: notInHermes },
        { object: 'Object', property: 'groupBy', message: notInHermes },
        { object: 'Map', property: 'groupBy', message: notInHermes },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: notInHermes,
        },
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web.' },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'Property[key.name="signDisplay"]',
          'Property[key.name="notation"][value.value="compact"]',
          'MemberExpression[property.name="formatToParts"][object.callee.property.name="NumberFormat"]',
        ].map((selector) => ({ selector, message: 'Hermes on iOS lacks this.' })),
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: ['core/src/zod.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: tooLargeWhole,
          patterns: [
            notFrom('backend', 'mobile', 'dev'),
            { regex: '^(node:|react|expo)', message: 'core is pure: no I/O and no React.' },
          ],
        },
      ],
    },
  },
  {
    files: ['backend/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [notFrom('mobile', 'dev')] }] },
  },
  {
    files: ['mobile/index.ts', 'mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': [
        'error',
        { paths: tooLargeWhole, patterns: [notFrom('backend', 'dev')] },
      ],
    },
  },
);

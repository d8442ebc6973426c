import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const forbidImports = (regex, message) => ({ regex, message });
const forbidWorkspaces = (...names) =>
  forbidImports(
    `^(@dispatch/|(\\.\\./)+)(${names.join('|')})(/|$)`,
    `This workspace must not import ${names.join(', ')}.`,
  );
const restrictImports = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.ts'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const adapters = forbidImports('/adapters/', 'Only entry points import adapters.');
const serverPatterns = [forbidWorkspaces('mobile', 'dev', 'preview', 'test')];
const mobilePatterns = [
  forbidWorkspaces('server', 'dev', 'preview', 'test'),
  forbidImports('^(react-dom|react-native-web|maplibre-gl)', 'The phone app has no browser code.'),
  {
    ...forbidImports('^lucide-react-native$', 'Import lucide-react-native/icons/<name>.'),
    allowTypeImports: true,
  },
];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '.dev-data', 'dev/preview/public', 'mobile/{android,ios}'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.test.ts', '*.config.ts'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafePromises: [
            { from: 'package', package: 'fastify', name: ['FastifyReply'] },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'window', 'document'] },
  },
  {
    files: ['**/*.cjs', 'test/mobile/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(
    ['common/**'],
    forbidWorkspaces('server', 'mobile', 'dev', 'preview', 'test'),
    forbidImports('^node:', 'common does no I/O and also runs on Hermes.'),
  ),
  restrictImports(['server/**'], ...serverPatterns, adapters),
  restrictImports(['server/src/main.ts', 'server/src/admin/**'], ...serverPatterns),
  restrictImports(['mobile/**'], ...mobilePatterns, adapters),
  restrictImports(['mobile/index.ts'], ...mobilePatterns),
  restrictImports(
    ['mobile/src/services/**'],
    ...mobilePatterns,
    adapters,
    forbidImports('(^|/)(react|expo)|-native', 'Services run in plain Node and in headless tasks.'),
  ),
);

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** Imports go one way: mobile → audio's public entries → core. */
const forbid = (files, message, ...group) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const ACROSS_PACKAGES = ['**/core/src/**', '**/audio/src/**', '**/mobile/src/**'];
const UI = ['react', 'react-*', 'expo', 'expo-*', '@musical-eq/mobile'];

export default tseslint.config(
  { ignores: ['**/dist*/', '**/.expo/', '.cache/', 'packages/mobile/{android,ios}/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(
    ['packages/core/src/**'],
    'core is plain TypeScript, and imports no other package of the project.',
    ...ACROSS_PACKAGES,
    ...UI,
    '@musical-eq/*',
    'node:*',
  ),
  forbid(
    ['packages/audio/src/**'],
    "audio imports core's index, and nothing of the app.",
    ...ACROSS_PACKAGES,
    ...UI,
  ),
  forbid(
    ['packages/mobile/src/**'],
    'The app imports the other packages by their public entries.',
    ...ACROSS_PACKAGES,
  ),
);

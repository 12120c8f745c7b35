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
const SERVICES = 'packages/mobile/src/services/**';
const EDITOR = ['packages/mobile/src/panels/**', 'packages/mobile/src/screens/main-eq/graph/**'];
const PLAYER = [
  '**/player-store',
  '**/track-actions',
  '**/timeline-actions',
  '**/live-actions',
  '**/detect-in-player',
  '**/export-store',
  '**/recent-songs',
  '**/screens/player/**',
  '**/transport/**',
];
const ROOT = '**/connect/**';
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
    ['packages/{mobile,plugin}/src/**'],
    'The app and the plugin import the other packages by their public entries.',
    ...ACROSS_PACKAGES,
  ),
  forbid(
    ['packages/mobile/src/{stores,components,screens,hooks,theme}/**'],
    'Only the app root imports the composition root, and other packages by their public entries.',
    ...ACROSS_PACKAGES,
    ROOT,
  ),
  forbid(
    [SERVICES],
    'A service knows no store and no screen: connect/ joins them.',
    ...ACROSS_PACKAGES,
    ROOT,
    '**/stores/**',
    '**/screens/**',
    '**/panels/**',
  ),
  forbid(
    EDITOR,
    'The graph and the panels also run without the player. Its parts come by usePlayerParts.',
    ...ACROSS_PACKAGES,
    ROOT,
    ...PLAYER,
  ),
);

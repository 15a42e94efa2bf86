import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Imports point one way: apps use packages, and the collector uses the domain. */
const forbidImports = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group, message: 'This layer may not use that one: see docs/architecture.md.' },
        ],
      },
    ],
  },
});
const workspaces = (...names) =>
  names.flatMap((name) => [`@arts-events/${name}/*`, `**/${name}/src/**`]);

export default defineConfig(
  {
    ignores: ['**/dist/', '**/.expo/', '.data/', 'apps/mobile/{android,ios}/', '**/expo-env.d.ts'],
  },
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { 'no-undef': 'off', eqeqeq: ['error', 'always', { null: 'ignore' }] } },
  {
    files: ['{packages,apps,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  // Jest's mock factories and CommonJS config files load their modules with require.
  {
    files: [...TESTS, 'apps/mobile/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(
    ['packages/domain/**'],
    ['node:*', 'react*', ...workspaces('collector', 'server', 'mobile')],
  ),
  forbidImports(['packages/collector/**'], workspaces('server', 'mobile')),
  forbidImports(['apps/server/**'], workspaces('mobile')),
  forbidImports(['apps/mobile/**'], ['node:*', ...workspaces('collector', 'server')]),
  prettier,
);

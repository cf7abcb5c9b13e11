import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbidImports = (files, group, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const frontend = ['@multistop/frontend', '**/frontend/**'];
const backend = ['@multistop/backend', '**/backend/**'];
const hosts = ['node:*', ...builtinModules, 'react', 'react-*', 'expo', 'expo-*'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.data', '**/.expo', 'frontend/{android,ios}']),
  expo,
  {
    settings: {
      // Otherwise every imported package is parsed, to check what the type check has.
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: ['frontend/tsconfig.json'],
          extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx', '.d.ts', '.js', '.json'],
        },
      },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type check covers these, and they parse every dependency to do it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  forbidImports(
    ['core/src/**'],
    [...frontend, ...backend, ...hosts],
    'The core is pure: no app, backend, React or Node.',
  ),
  forbidImports(['frontend/{app,src,constants}/**'], backend, 'The app reaches it over HTTP.'),
  forbidImports(['backend/src/**'], frontend, 'Shared code belongs in the core.'),
]);

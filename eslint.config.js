import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Forbids `workspace` to import `forbiddenWorkspaces`, by package name or by relative path. */
function restrictImports(workspace, forbiddenWorkspaces, extraPatterns = []) {
  const names = forbiddenWorkspaces.join('|');
  const boundary = {
    regex: `^(@sanwen/|(\\.\\./)+)(${names})(/|$)`,
    message: `${workspace}/ may not import ${forbiddenWorkspaces.join(', ')}.`,
  };
  return {
    files: [`${workspace}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [boundary, ...extraPatterns] }] },
  };
}

const TOOLING_DIRECTORIES = ['dev', 'e2e', 'bench', 'scripts'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/']),
  js.configs.recommended,
  {
    files: ['frontend/**', 'dev/app/**', 'dev/index.ts'],
    extends: [expoConfig],
    // tsc resolves imports and checks their names.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/test/**', 'e2e/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  restrictImports('core', ['backend', 'frontend', ...TOOLING_DIRECTORIES]),
  restrictImports(
    'core/src',
    ['backend', 'frontend', ...TOOLING_DIRECTORIES],
    [
      {
        regex: '^(node:|react|expo)',
        message: 'core/ is pure: it runs on the server and the phone.',
      },
    ],
  ),
  restrictImports('backend', ['frontend', ...TOOLING_DIRECTORIES]),
  restrictImports('frontend', ['backend', ...TOOLING_DIRECTORIES]),
);

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** The app's layers, from the top. A layer may import those below it and the domain. */
const LAYERS = [['screens'], ['components', 'hooks'], ['stores'], ['services']];

/** These hold code to what the React Compiler can optimise, and the app does not use it. */
const COMPILER_RULES = [
  'config',
  'error-boundaries',
  'gating',
  'globals',
  'immutability',
  'incompatible-library',
  'preserve-manual-memoization',
  'purity',
  'refs',
  'set-state-in-effect',
  'static-components',
  'unsupported-syntax',
  'use-memo',
];

const folders = (names) => `^(@/|@fieldops/|(\\.\\./)+)(${names.join('|')})(/|$)`;

const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const notServer = { regex: folders(['server']), message: 'Put what both sides need in domain/.' };
const notApp = { regex: folders(['mobile']), message: 'Put what both sides need in domain/.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', 'test-results', 'playwright-report']),
  { files: ['**/*.{js,mjs,ts}'], ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } } },
    rules: Object.fromEntries(COMPILER_RULES.map((rule) => [`react-hooks/${rule}`, 'off'])),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', caughtErrorsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  forbid('domain/**/*.ts', notServer, notApp, {
    regex: '^(node:|react|expo)',
    message: 'The domain is pure: it runs on the server and on the phone.',
  }),
  forbid('server/**/*.ts', notApp),
  forbid('mobile/**/*.{ts,tsx}', notServer),
  LAYERS.slice(1).flatMap((layer, index) =>
    layer.map((name) =>
      forbid(`mobile/${name}/**/*.{ts,tsx}`, notServer, {
        regex: folders(LAYERS.slice(0, index + 1).flat()),
        message: 'Imports run one way: screens → components and hooks → stores → services → domain.',
      }),
    ),
  ),
);

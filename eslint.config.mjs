import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs } from 'typescript-eslint';

/** Imports run one way, from the first of these to the last. */
const LAYERS = ['app', 'src/components', 'src/state', 'src/services', 'src/engine', 'src/types'];
const SHIPPED = ['index.ts', 'app', 'src', 'modules'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: SHIPPED, from: ['dev', 'test', 'scripts'], message: 'This does not ship.' },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1),
              message: `Imports run ${LAYERS.join(' → ')}.`,
            })),
            {
              target: ['app', 'src/components'],
              from: 'src/services',
              message: 'Only src/state calls services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['test/**'],
    extends: [configs.strict],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The engine is handed the time.' },
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: "Hermes' Intl mishandles time zones: use src/engine/zonedTime." },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy|toLocale(Date|Time)?String)$/]',
          message: 'Missing or unreliable on Hermes.',
        },
      ],
    },
  },
);

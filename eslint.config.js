const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports run down this list and never up it.
const layers = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/stores', 'src/services', 'src/capture', 'src/report', 'src/backup', 'src/notes'],
  ['src/storage', 'src/device', 'src/i18n'],
  ['src/lib', 'src/theme'],
  ['src/domain'],
];

const zones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports run one way; see docs/architecture.md.',
  })),
  {
    target: ['index.tsx', 'app', 'src'],
    from: ['dev', 'test', 'bench'],
    message: 'The app ships without its stand-ins.',
  },
  {
    target: [...layers.slice(0, 4).flat(), 'src/Root.tsx'],
    from: ['src/device/phone', 'src/storage/keyValue'],
    message: 'Only an entry picks an adapter; use the services.',
  },
  {
    target: 'src/components/ui',
    from: 'src',
    except: ['./components/ui', './theme'],
    message: 'Of our own code, ui components import only the theme.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'bench/.build', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native refuses bare text outside Text.',
        },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!zod$|date-fns/|\\./)', message: 'Only zod and date-fns.' }] },
      ],
    },
  },
]);

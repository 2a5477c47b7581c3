const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer may import those after it. */
const LAYERS = ['navigation', 'screens', 'store', 'workflows', 'db', 'ports'].map((name) => `./app/${name}`);
const SHIPPED = ['./index.ts', './app', './core', './functions'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: LAYERS.slice(2), from: './app/components' },
  { target: ['./app/components', './app/constants', './app/utils'], from: [...LAYERS, './app/adapters'] },
  {
    target: [...LAYERS, './app/root.tsx'],
    from: './app/adapters',
    message: 'Only an entry imports adapters.',
  },
  { target: './app/adapters', from: [...LAYERS.slice(0, -1), './app/components'] },
  { target: ['./core', './functions'], from: './app' },
  { target: ['./core', './app'], from: './functions' },
  { target: SHIPPED, from: ['./dev', './test', './bench', './scripts'], message: 'This does not ship.' },
];

const forbidPackages = (files, regex, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.cache', 'generated', 'dev/public', 'android', 'ios']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // These parse every imported package to find what tsc already finds.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  forbidPackages(['core/**'], '^(node:|@?react|@?expo|@?firebase)', 'core is plain TypeScript.'),
  forbidPackages(['app/{workflows,db,ports}/**'], '^(node:|@?react|@?expo|@?firebase)', 'Use a port.'),
]);

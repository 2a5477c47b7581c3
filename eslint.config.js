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

const ON_PHONES = 'Node and browsers have this, but a phone’s runtime may not.';
const lacking = (object, properties) =>
  properties.map((property) => ({ object, property, message: ON_PHONES }));

/** The types allow all of these, and neither Jest nor the browser build would notice them. */
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Blob',
      'Buffer',
      'CompressionStream',
      'DecompressionStream',
      'FinalizationRegistry',
      'Iterator',
      'WebAssembly',
      'Worker',
      'crypto',
      'document',
      'localStorage',
      'navigator',
      'window',
    ].map((name) => ({ name, message: ON_PHONES })),
  ],
  'no-restricted-properties': [
    'error',
    ...lacking('Array', ['fromAsync']),
    ...lacking('Intl', [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ]),
    ...lacking('Map', ['groupBy']),
    ...lacking('Object', ['groupBy']),
    ...lacking('Promise', ['try']),
    ...lacking('RegExp', ['escape']),
    ...lacking('Uint8Array', ['fromBase64', 'fromHex']),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'CallExpression[callee.property.name=/^(to(Sorted|Reversed|Spliced|Base64|Hex)|(is|to)WellFormed|throwIfAborted)$/]',
      'CallExpression[callee.property.name=/^(union|intersection|difference|symmetricDifference|is(Sub|Super)setOf|isDisjointFrom)$/]',
      // Iterator helpers, as in `map.values().filter(…)`.
      'CallExpression[callee.property.name!="next"][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
      'CallExpression[callee.property.name!="next"][callee.object.callee.property.name="matchAll"]',
      'MemberExpression[property.name="reason"]:matches([object.name="signal"], [object.property.name="signal"])',
      'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!="utf-8"]',
      'Literal[regex.flags=/v/]',
    ].map((selector) => ({ selector, message: ON_PHONES })),
  ],
};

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
  { files: ['index.ts', '{app,core}/**/*.{ts,tsx}'], rules: hermesRules },
  forbidPackages(['core/**'], '^(node:|@?react|@?expo|@?firebase)', 'core is plain TypeScript.'),
  forbidPackages(['app/{workflows,db,ports}/**'], '^(node:|@?react|@?expo|@?firebase)', 'Use a port.'),
]);

const path = require('node:path');
const { packages } = require('../../package-lock.json');

const rootDir = path.resolve(__dirname, '../..');

/** Jest runs CommonJS, so packages published as ES modules are compiled like our own code. */
const modulePackages = Object.entries(packages)
  .filter(([folder, { optional, link }]) => folder.includes('node_modules/') && !optional && !link)
  .map(([folder]) => require(path.join(rootDir, folder, 'package.json')))
  .filter(({ type }) => type === 'module')
  .map(({ name }) => `${name}/`);

const compileOnly = (names) => [`/node_modules/(?!.*node_modules/|.*\\.mjs$|${names.join('|')})`];

const shared = { rootDir, roots: ['<rootDir>/test'] };

/** The tests in one folder of test/, on plain Node. */
exports.nodeProject = (folder) => ({
  ...shared,
  displayName: folder,
  testMatch: [`<rootDir>/test/${folder}/**/*.test.ts`],
  testEnvironmentOptions: { customExportConditions: ['node', 'module-sync'] },
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: compileOnly(modulePackages),
});

/** Screens and adapters, on a platform's React Native preset. */
exports.phoneProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.db$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: compileOnly([
    ...modulePackages.filter((name) => !name.startsWith('@babel')),
    '@?react-native(?!-reanimated/plugin|-worklets/plugin|/babel-preset)',
    '@?expo',
    '@?firebase',
    '@react-navigation',
    '@shopify',
    '@gorhom',
  ]),
});

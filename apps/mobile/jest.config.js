const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@shopify/flash-list',
  '@noble',
  '@scure',
  '@digitalbazaar',
  'micro-',
  'cborg',
  'otpauth',
  'p-limit',
  'yocto-queue',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  // cborg has only an `import` export condition, which Jest does not resolve.
  moduleNameMapper: { '^cborg$': '<rootDir>/../../node_modules/cborg/cborg.js' },
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

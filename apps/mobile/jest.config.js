const expoPreset = require('jest-expo/jest-preset');

// A zone behind UTC, where a calendar date that is parsed as a timestamp shows the previous day.
process.env.TZ = 'America/Los_Angeles';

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
  'fontkit',
  'brotli',
  'dfa',
  'restructure',
  'unicode-(properties|trie)',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    // cborg has only an `import` export condition, which Jest does not resolve.
    '^cborg$': '<rootDir>/../../node_modules/cborg/cborg.js',
    // Only tests use yaml, so it needs its Node build.
    '^yaml$': require.resolve('yaml'),
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  maxWorkers: 2,
  // A worker keeps some memory from each file that it ran, and would otherwise reach the heap limit.
  workerIdleMemoryLimit: '900MB',
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

// Workers inherit this zone, which has daylight saving. A test cannot set it,
// because Jest gives each test file a copy of process.env.
process.env.TZ = 'Europe/London';

const untranspiledPackages = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@op-engineering',
  '@shopify/flash-list',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/jestSetup.js',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  // With an empty cache, a file's first test also transforms React Native.
  testTimeout: 120000,
};

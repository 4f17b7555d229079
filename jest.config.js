// Packages that publish only ES modules, JSX or Flow.
const packagesToTransform = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@noble',
  '@notifee',
  '@sentry',
  '@scure',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: [
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/dev/testing/setup.ts',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${packagesToTransform.join('|')})/)`,
  ],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
};

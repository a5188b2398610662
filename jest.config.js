const ES_MODULE_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const SHARED_OPTIONS = {
  setupFiles: ['<rootDir>/test/support/idleCallbacks.js'],
  fakeTimers: {doNotFake: ['requestIdleCallback', 'cancelIdleCallback']},
};

module.exports = {
  // With a cold cache, the first test of a file also compiles React Native.
  testTimeout: 180000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
    },
    {
      ...SHARED_OPTIONS,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/app/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/mockNativeModules.js'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};

const { availableParallelism } = require('node:os');

// A zone far from India, with daylight saving time, exposes any use of the phone's local time.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
];

function createProject({ displayName, platform, testMatch }) {
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/client/src', '<rootDir>/tests'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.ts'],
    // Projects with the same id share a cache directory.
    id: platform,
    transform: {
      '\\.[jt]sx?$': [
        '<rootDir>/tests/support/babelTransformer.js',
        { caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/client/src/$1',
      // React Native's XMLHttpRequest has no network in Jest.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
    },
  };
}

const UNIT_TESTS = ['<rootDir>/client/src/**/*.test.ts?(x)'];

module.exports = {
  testTimeout: 90_000,
  // The default leaves one core idle, although the acceptance tests often wait for the server.
  maxWorkers: Math.min(availableParallelism(), 4),
  // V8 lets a worker grow to 2 GB, and freeing that nears the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createProject({ displayName: 'ios', platform: 'ios', testMatch: UNIT_TESTS }),
    createProject({ displayName: 'android', platform: 'android', testMatch: UNIT_TESTS }),
    ...[
      {
        displayName: 'acceptance',
        platform: 'android',
        testMatch: ['<rootDir>/tests/acceptance/**/*.test.ts?(x)'],
      },
      {
        displayName: 'acceptance-ios',
        platform: 'ios',
        testMatch: ['<rootDir>/tests/acceptance/checks/*.test.ts?(x)'],
      },
    ].map((options) => ({
      ...createProject(options),
      globalSetup: '<rootDir>/tests/acceptance/support/globalSetup.js',
      globalTeardown: '<rootDir>/tests/acceptance/support/globalTeardown.js',
    })),
  ],
};

import {availableParallelism} from 'node:os';

// Dates in tests are those of a phone in Japan, wherever the tests run.
process.env.TZ = 'Asia/Tokyo';

// The store imports nothing from React Native, so its tests need no platform preset.
const STORE_DIRECTORY = '<rootDir>/mobile/src/store';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@openspacelabs',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', STORE_DIRECTORY],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpScreenTests.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: {name: 'metro', bundler: 'metro', engine: 'hermes', platform},
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  maxWorkers: Math.min(availableParallelism(), 4),
  // Each screen test file loads the whole app, and a large heap slows a worker down.
  workerIdleMemoryLimit: '1.5GB',
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      roots: ['<rootDir>/core', STORE_DIRECTORY],
      testMatch: ['**/*.test.js'],
      transform: {
        '\\.js$': [
          'babel-jest',
          {plugins: ['@babel/plugin-transform-modules-commonjs']},
        ],
      },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

import {availableParallelism} from 'node:os';

// Dates in tests are those of a phone in Japan, wherever the tests run.
process.env.TZ = 'Asia/Tokyo';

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
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpScreenTests.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: {name: 'metro', bundler: 'metro', platform},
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
  // A worker holds over 1 GB, since each screen test file loads the whole app.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      roots: ['<rootDir>/core'],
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

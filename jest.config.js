const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@flyerhq',
  'marked',
  'github-slugger',
];

const sharedConfig = {
  roots: ['<rootDir>/tests'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup.ts',
      '<rootDir>/tests/support/setup-native.ts',
    ],
  };
}

// A `.test.tsx` file renders and runs on both phone presets. A `.test.ts` file runs once.
module.exports = {
  testTimeout: 300_000,
  // A worker's memory grows with each file that renders the app.
  workerIdleMemoryLimit: '1500MB',
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedConfig,
      displayName: 'logic',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    },
  ],
};

const expoPreset = require('jest-expo/jest-preset');

const [nodeModulesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // kysely ships ES modules only.
  transformIgnorePatterns: [nodeModulesPattern.replace('(?!(', '(?!(kysely|'), ...otherIgnorePatterns],
  setupFilesAfterEnv: ['<rootDir>/test/environment/failOnConsoleOutput.ts'],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '<rootDir>/test/environment/setUpReactNative.ts',
    ],
    testMatch,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/environment/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/adapters/'],
    },
    createPlatformProject('ios', ['<rootDir>/**/*.test.tsx', '<rootDir>/adapters/**/*.test.ts']),
    createPlatformProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
};

const expoPreset = require('jest-expo/jest-preset');

const [nodeModulesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const createTransform = (platform) => ({
  '\\.[jt]sx?$': ['<rootDir>/test/environment/transformer.js', { platform }],
});

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The entry that Metro resolves. The worklets plugin misses the gesture callbacks in the CommonJS build.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // kysely ships ES modules only.
  transformIgnorePatterns: [nodeModulesPattern.replace('(?!(', '(?!(kysely|'), ...otherIgnorePatterns],
  setupFilesAfterEnv: ['<rootDir>/test/environment/failOnConsoleOutput.ts'],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: createTransform(platform),
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '<rootDir>/test/environment/setUpReactNative.ts',
    ],
    testMatch,
  };
}

module.exports = {
  // With a cold cache, the first screen test of a file also transforms React Native's lazy imports.
  testTimeout: 180_000,
  // Each screen test file retains its copy of React Native, and a large worker is too slow to exit cleanly.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transform: createTransform(),
      testEnvironment: '<rootDir>/test/environment/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/adapters/'],
    },
    createPlatformProject('ios', ['<rootDir>/**/*.test.tsx', '<rootDir>/adapters/**/*.test.ts']),
    createPlatformProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
};

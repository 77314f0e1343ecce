const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...COMMON_OPTIONS,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testRegex: '(\\.test\\.tsx|/src/services/.*\\.test\\.ts)$',
    testMatch: null,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPlatform.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...COMMON_OPTIONS,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

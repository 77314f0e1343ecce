const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  clearMocks: true,
};

/** Rendered tests and tests of native adapters. All other tests run once, in plain Node. */
const PLATFORM_TEST_PATTERNS = [
  '\\.test\\.tsx$',
  '/src/services/(?!catalogClient|httpDownload).*\\.test\\.ts$',
];

function createPlatformProject(platform) {
  return {
    ...COMMON_OPTIONS,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testRegex: PLATFORM_TEST_PATTERNS,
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
      setupFilesAfterEnv: ['<rootDir>/test/setUpPropertyTests.ts'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', ...PLATFORM_TEST_PATTERNS],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

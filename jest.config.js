// A zone with an offset and daylight saving exposes code that assumes UTC.
process.env.TZ = 'Europe/Berlin';

const ESM_ONLY_PACKAGES = 'uuid|yaml|@rnmapbox|@rn-primitives|@shopify/flash-list';

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/jest.setup.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/cleanupAfterEach.ts'],
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: require(
      `jest-expo/${platform}/jest-preset`,
    ).transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
    ),
  })),
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Most of a cold run is Babel, which compiles every file once for each platform.
const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch,
  transformIgnorePatterns: [
    ...transformIgnorePatterns,
    '/lib/commonjs/(?!.*NativeComponent).*\\.js$',
  ],
  setupFilesAfterEnv: ['<rootDir>/../test/native/setUp.ts'],
  clearMocks: true,
});

module.exports = {
  projects: [
    project('android', ['**/*.native.test.{ts,tsx}']),
    // The other tests run no code that asks which platform it is on.
    project('ios', ['**/{index,screens,ui}.native.test.tsx']),
  ],
  // More would compile the same files side by side.
  maxWorkers: 1,
  testTimeout: 180_000,
};

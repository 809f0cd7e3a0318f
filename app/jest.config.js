const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['**/*.native.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/../test/native/setUp.ts'],
  clearMocks: true,
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };

/** Tests of what ships to phones: the two release bundles, built once first, and ios/ and android/. */
module.exports = {
  ...require('./node.config'),
  displayName: 'bundles',
  testMatch: ['<rootDir>/test/bundles/**/*.test.{js,ts}'],
  globalSetup: '<rootDir>/test/jest/buildBundles.js',
};

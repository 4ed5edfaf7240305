/** Tests that draw with the real renderer, on CanvasKit's CPU rasteriser. */
module.exports = {
  ...require('./node.config'),
  displayName: 'pixels',
  testMatch: ['<rootDir>/{src,scripts}/**/*.pixels.test.ts'],
  testEnvironment: '<rootDir>/test/jest/pixels.environment.js',
};

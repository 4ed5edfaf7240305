/** Holds ios/ and android/ to what their libraries require, without compiling them. */
module.exports = {
  ...require('./node.config'),
  displayName: 'projects',
  testMatch: ['<rootDir>/test/native/*.test.js'],
};

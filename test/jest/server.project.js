module.exports = {
  ...require('./node.config'),
  displayName: 'server',
  testMatch: ['<rootDir>/server/**/*.test.ts'],
};

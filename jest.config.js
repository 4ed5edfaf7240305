const node = require('./test/jest/node.config');

module.exports = {
  projects: [
    {
      ...node,
      rootDir: '.',
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,contract,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.(pixels|native)\\.test\\.ts$'],
    },
    '<rootDir>/test/jest/*.project.js',
  ],
};

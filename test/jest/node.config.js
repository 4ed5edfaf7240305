/** Plain Node tests: TypeScript is stripped and nothing else is rewritten. */
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  // Looking up a global is slow in Jest's sandbox, and the physics calls Math millions of times.
  sandboxInjectedGlobals: ['Math'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|bench/peers)/'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

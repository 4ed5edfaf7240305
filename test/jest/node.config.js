/** Plain Node tests: TypeScript is stripped and nothing else is rewritten. */
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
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

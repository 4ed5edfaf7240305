const preset = require('@react-native/jest-preset');

/**
 * Runs `*.native.test.ts(x)` as a phone would resolve them. The libraries' own JavaScript runs;
 * only the native modules under it are stand-ins.
 */
module.exports = (platform) => ({
  ...preset,
  rootDir: '../..',
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.native.test.{ts,tsx}'],
  modulePathIgnorePatterns: require('./node.config').modulePathIgnorePatterns,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  transform: {
    ...preset.transform,
    // Without the worklets plugin: Jest has one runtime, where a worklet is a plain function.
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['module:@react-native/babel-preset'],
        plugins: ['@babel/plugin-transform-export-namespace-from'],
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|react-navigation|@shopify|burnt|react-error-boundary))',
  ],
  setupFiles: [...preset.setupFiles, '<rootDir>/test/jest/phone.setup.js'],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
});

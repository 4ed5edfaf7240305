const preset = require('@react-native/jest-preset');

/** Packages that reach React Native as ES modules or as source. */
const COMPILED = 'react-native|react-navigation|react-error-boundary|@shopify|burnt|mobx|nitro';

/** Without the worklets plugin: Jest has one runtime, where a worklet is a plain function. */
const babel = [
  'babel-jest',
  {
    configFile: false,
    presets: ['module:@react-native/babel-preset'],
    plugins: ['@babel/plugin-transform-export-namespace-from'],
  },
];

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
    '\\.(m?js|tsx?)$': babel,
    '\\.(png|webp)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?![^/]*(${COMPILED})|@[^/]+/react-native)`],
  setupFiles: [...preset.setupFiles, '<rootDir>/test/jest/phone.setup.js'],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // A worklet in src/tray loads its relative imports on the UI runtime, as ordinary bytecode.
    [
      'react-native-worklets/plugin',
      { bundleMode: true, importForwarding: { relativePaths: ['src/tray'] } },
    ],
  ],
};

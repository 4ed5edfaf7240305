require('@shopify/flash-list/jestSetup');

Object.assign(require('react-native').NativeModules, require('./nativeModules'));

// MMKV swaps in its own memory store under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-modules-core', () => ({
  requireNativeModule: (name) => require('./nativeModules')[name],
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// There is no UI runtime to draw on, so rolls run unseen. test/bundles runs the real frame loop.
jest.mock('../../src/tray/host/TrayCanvas', () => ({ TrayCanvas: () => null }));
jest.mock('../../src/ads/Banner', () => require('../../src/ads/testing/PlaceholderBanner'));

// Without this a phone's polyfill would find Node's crypto, and never reach the native module.
delete global.crypto;
// Without this it would take Jest for a remote debugger, which cannot make synchronous calls.
global.nativeCallSyncHook = () => {};

// The first render of a file compiles React Native, which is slow with a cold cache.
jest.setTimeout(60_000);

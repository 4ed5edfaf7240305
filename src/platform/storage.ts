import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './services';

const mmkv = createMMKV();

export const storage: KeyValueStorage = {
  get: (key) => mmkv.getString(key),
  set: (key, value) => mmkv.set(key, value),
  // A phone runs one copy of the app, so nothing else ever writes.
  onExternalChange: () => () => {},
};

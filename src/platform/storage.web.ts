import type { KeyValueStorage } from './services';

export const storage: KeyValueStorage = {
  get(key) {
    try {
      return window.localStorage.getItem(key) ?? undefined;
    } catch {
      // With site data blocked, even naming localStorage throws. Nothing can have been saved.
      return undefined;
    }
  },
  set: (key, value) => window.localStorage.setItem(key, value),
  onExternalChange(listener) {
    const onStorage = ({ key }: StorageEvent) => {
      if (key !== null) listener(key);
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};

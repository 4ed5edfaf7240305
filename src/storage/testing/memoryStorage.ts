/** Storage in a Map. Each `openTab()` is a view of it that hears the other views' writes. */
export function memoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  const tabs = [];
  const disk = {
    values,
    full: false,
    openTab() {
      const listeners = new Set();
      tabs.push(listeners);
      return {
        get: (key) => values.get(key),
        set(key, value) {
          if (disk.full) throw new Error('Storage is full');
          values.set(key, value);
          for (const tab of tabs) if (tab !== listeners) tab.forEach((listener) => listener(key));
        },
        onExternalChange(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      };
    },
    /** Stops every open tab from hearing anything, as when the app is killed. */
    closeTabs() {
      tabs.length = 0;
    },
  };
  return disk;
}

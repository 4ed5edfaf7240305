/** Storage in a Map. Each `openTab()` is a view of it that hears the other views' writes. */
export function memoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  const tabs = [];
  /** While tabs act at once, what each has written and the others have yet to see. */
  let unseen;
  const announce = (key, writer) =>
    tabs.filter((tab) => tab !== writer).forEach((tab) => tab.forEach((listener) => listener(key)));

  const disk = {
    values,
    full: false,
    openTab() {
      const tab = new Set();
      tabs.push(tab);
      return {
        get: (key) =>
          unseen?.findLast((write) => write.tab === tab && write.key === key)?.value ??
          values.get(key),
        set(key, value) {
          if (disk.full) throw new Error('Storage is full');
          if (!tabs.includes(tab)) return;
          if (unseen) return void unseen.push({ tab, key, value });
          values.set(key, value);
          announce(key, tab);
        },
        onExternalChange(listener) {
          tab.add(listener);
          return () => tab.delete(listener);
        },
      };
    },
    /** Runs `work` as if in one instant: no tab sees another's writes until the last has won. */
    atOnce(work) {
      const writes = (unseen = []);
      work();
      unseen = undefined;
      for (const { key, value } of writes) values.set(key, value);
      for (const { key, tab } of writes) announce(key, tab);
    },
    /** As when the app is killed: no open tab hears or writes anything more. */
    closeTabs() {
      tabs.length = 0;
    },
    dataOf: (key) => JSON.parse(values.get(key)).data,
  };
  return disk;
}

let ids = 0;

export const saverOn = (disk, onFailure = () => {}) => ({
  storage: disk.openTab(),
  createId: () => `change-${ids++}`,
  onFailure,
});

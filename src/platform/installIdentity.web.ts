import { type IDBPDatabase, openDB } from 'idb';
import { createInstallIdentity, isInstallId } from './createInstallIdentity';
import { secureRandom } from './secureRandom';
import { storage } from './storage';

const KEY = 'dice.installId';
const STORE = 'identity';

async function withDatabase<T>(work: (database: IDBPDatabase) => Promise<T>): Promise<T> {
  const database = await openDB('dice', 1, { upgrade: (fresh) => fresh.createObjectStore(STORE) });
  return work(database).finally(() => database.close());
}

/** A browser writes localStorage to disk up to a minute late. A strict transaction ends on disk. */
async function writeToDisk(id: string): Promise<void> {
  await withDatabase((database) => {
    const transaction = database.transaction(STORE, 'readwrite', { durability: 'strict' });
    return Promise.all([transaction.store.put(id, KEY), transaction.done]);
  });
  // Not awaited: Firefox asks the user, who may never answer.
  void navigator.storage?.persist();
}

/** The copy in localStorage stands in when IndexedDB has no ID, as after release 1.0.0 or damage. */
export const installIdentity = createInstallIdentity(
  {
    async read() {
      const onDisk: unknown = await withDatabase((database) => database.get(STORE, KEY));
      if (isInstallId(onDisk)) return onDisk;
      const copy = storage.get(KEY);
      if (isInstallId(copy)) await writeToDisk(copy);
      return copy;
    },
    async write(id) {
      await writeToDisk(id);
      storage.set(KEY, id);
    },
  },
  secureRandom,
);

import { createInstallIdentity } from './createInstallIdentity';
import { secureRandom } from './secureRandom';
import { storage } from './storage';

const KEY = 'dice.installId';

export const installIdentity = createInstallIdentity(
  { read: async () => storage.get(KEY), write: async (id) => storage.set(KEY, id) },
  secureRandom,
);

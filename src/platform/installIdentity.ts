import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createInstallIdentity } from './createInstallIdentity';
import { secureRandom } from './secureRandom';

const service = 'app.polyhedral.dice.install-id';

export const installIdentity = createInstallIdentity(
  {
    async read() {
      const saved = await getGenericPassword({ service });
      return saved ? saved.password : undefined;
    },
    async write(id) {
      const saved = await setGenericPassword('install', id, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
        // Android's other ciphers ask for a fingerprint on every read.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain did not save the install ID');
    },
  },
  secureRandom,
);

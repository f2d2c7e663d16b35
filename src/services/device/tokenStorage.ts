import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '../tokenStorage';

const service = 'app.tendril.session';

export function createDeviceTokenStorage(): TokenStorage {
  return {
    async read() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async write(token) {
      await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async clear() {
      await resetGenericPassword({ service });
    },
  };
}

import * as Keychain from 'react-native-keychain';
import type {SecureStorage} from './types';

export const secureStorage: SecureStorage = {
  async getSecret(key) {
    const credentials = await Keychain.getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    // Background sync reads the token while the phone is locked.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await Keychain.setGenericPassword(key, value, {service: key, accessible});
  },
  async removeSecret(key) {
    await Keychain.resetGenericPassword({service: key});
  },
};

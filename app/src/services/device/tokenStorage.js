import * as Keychain from 'react-native-keychain';

const service = 'app.saaf.session';

// The iOS keychain survives an uninstall and this marker does not, so a new
// installation ignores the previous one's token.
const markerKey = 'device.hasToken';

/**
 * @param {import('../deviceServices').KeyValueStorage} storage
 * @returns {import('../deviceServices').TokenStorage}
 */
export function createTokenStorage(storage) {
  return {
    async getToken() {
      if (!(await storage.getItem(markerKey))) {
        return null;
      }
      // If Android has invalidated the key, signing in again is the only remedy.
      const credentials = await Keychain.getGenericPassword({service}).catch(
        () => false,
      );
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      await Keychain.setGenericPassword('session', token, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setItem(markerKey, 'true');
    },
    async removeToken() {
      await storage.removeItem(markerKey);
      await Keychain.resetGenericPassword({service});
    },
  };
}

import * as Keychain from 'react-native-keychain';
import {createFakeDevice} from '../../../../../dev/device/createFakeDevice';
import {createTokenStorage} from '../tokenStorage';

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuthentication'},
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: jest.fn(async (username, password) => {
      credentials = {username, password};
    }),
    resetGenericPassword: async () => {
      credentials = false;
    },
  };
});

const installApp = () => createTokenStorage(createFakeDevice().device.storage);

let tokenStorage;

beforeEach(async () => {
  tokenStorage = installApp();
  await tokenStorage.setToken('token-1');
});

test('a stored token is read back', async () => {
  expect(await tokenStorage.getToken()).toBe('token-1');
});

test('the token is readable in the background, with no prompt', () => {
  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'afterFirstUnlock',
    storage: 'noAuthentication',
  });
});

test('removing the token clears the keychain', async () => {
  await tokenStorage.removeToken();

  expect(await Keychain.getGenericPassword()).toBe(false);
});

test('a reinstalled app ignores the token left in the keychain', async () => {
  expect(await installApp().getToken()).toBeNull();
});

test('an undecryptable token counts as absent', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Key invalid'));

  expect(await tokenStorage.getToken()).toBeNull();
});

import * as Keychain from 'react-native-keychain';
import {keyValueStore} from './keyValueStore';
import {tokenStore} from './tokenStore';

jest.mock('./keyValueStore');
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

let credentials;

beforeEach(() => {
  credentials = false;
  Keychain.getGenericPassword.mockImplementation(async () => credentials);
  Keychain.setGenericPassword.mockImplementation(
    async (username, password, options) => {
      credentials = {username, password, ...options};
      return {service: options.service};
    },
  );
  Keychain.resetGenericPassword.mockImplementation(async () => {
    credentials = false;
  });
});

test('returns the stored token', async () => {
  await tokenStore.setToken('token-1');
  expect(await tokenStore.getToken()).toBe('token-1');
});

test('restricts the token to this device', async () => {
  await tokenStore.setToken('token-1');
  expect(credentials.accessible).toBe('thisDeviceOnly');
});

test('returns null after clearToken', async () => {
  await tokenStore.setToken('token-1');
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('erases a token left by a previous installation', async () => {
  await tokenStore.setToken('token-1');
  await keyValueStore.clear();

  expect(await tokenStore.getToken()).toBeNull();
  expect(credentials).toBe(false);
});

test('rejects when the keychain cannot be read', async () => {
  await tokenStore.setToken('token-1');
  Keychain.getGenericPassword.mockRejectedValue(new Error('locked'));
  await expect(tokenStore.getToken()).rejects.toThrow('locked');
});

test('rejects when the keychain reports a failed write', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);
  await expect(tokenStore.setToken('token-1')).rejects.toThrow(
    'setGenericPassword failed',
  );
});

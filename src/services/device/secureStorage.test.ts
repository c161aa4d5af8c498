import * as Keychain from 'react-native-keychain';
import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

it.each([
  [{username: 'session', password: 'token'}, 'token'],
  [false, null],
])('reads the keychain result %j as %s', async (credentials, expected) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await secureStorage.getSecret('session')).toBe(expected);
});

it('stores a secret that is readable while the phone is locked', async () => {
  await secureStorage.setSecret('session', 'token');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'afterFirstUnlock',
  });
});

it('removes only the secret of key', async () => {
  await secureStorage.removeSecret('session');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({service: 'session'});
});

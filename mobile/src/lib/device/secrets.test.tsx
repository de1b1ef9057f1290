import * as SecureStore from 'expo-secure-store';

import { secrets } from './secrets';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const keychain = jest.mocked(SecureStore);

it.each(['a token', null])('reads %j from the keychain', async (stored) => {
  keychain.getItemAsync.mockResolvedValueOnce(stored);

  expect(await secrets.get('credentials')).toBe(stored);
});

it.each([
  ['ERR_DECRYPT', 'Could not parse the encrypted JSON item in SecureStore'],
  ['ERR_KEY_CHAIN', 'User interaction is not allowed.'],
])('starts as a guest when reading fails with %s', async (code, message) => {
  keychain.getItemAsync.mockRejectedValueOnce(Object.assign(new Error(message), { code }));

  expect(await secrets.get('credentials')).toBeNull();
});

it('keeps a secret from moving to another phone', async () => {
  await secrets.set('credentials', 'a token');

  expect(keychain.setItemAsync).toHaveBeenCalledWith('credentials', 'a token', {
    keychainAccessible: 'this device only',
  });
});

it('does not hide a sign-in or a sign-out that the keychain refused', async () => {
  keychain.setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt the value'));
  keychain.deleteItemAsync.mockRejectedValueOnce(new Error('Could not delete the value'));

  await expect(secrets.set('credentials', 'a token')).rejects.toThrow('encrypt');
  await expect(secrets.remove('credentials')).rejects.toThrow('delete');
});

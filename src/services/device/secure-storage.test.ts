import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(async (key: string) => `value of ${key}`),
  setItemAsync: jest.fn(),
}));

it('stores a value for this device only', async () => {
  await secureStorage.setItem('session', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'this-device-only',
  });
});

it('reads a value', async () => {
  expect(await secureStorage.getItem('session')).toBe('value of session');
});

it('deletes a value', async () => {
  await secureStorage.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});

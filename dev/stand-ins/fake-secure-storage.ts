import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/device/secure-storage';

function getStorageKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store would reject the key "${key}"`);
  return `secure.${key}`;
}

/** Stores values unencrypted, under a prefix. */
export class FakeSecureStorage implements SecureStorage {
  async getItem(key: string) {
    return AsyncStorage.getItem(getStorageKey(key));
  }

  async setItem(key: string, value: string) {
    await AsyncStorage.setItem(getStorageKey(key), value);
  }

  async removeItem(key: string) {
    await AsyncStorage.removeItem(getStorageKey(key));
  }
}

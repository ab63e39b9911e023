import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStorage } from './SettingsStorage';

/** Stores each value in AsyncStorage under `<namespace>/<key>`. */
export function createAsyncSettingsStorage(namespace: string): SettingsStorage {
  const keyPrefix = `${namespace}/`;
  return {
    getItem: (key) => AsyncStorage.getItem(keyPrefix + key),
    setItem: (key, value) => AsyncStorage.setItem(keyPrefix + key, value),
    async removeAllItems() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
    },
  };
}

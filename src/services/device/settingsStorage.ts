// The default export, unlike `createAsyncStorage`, is excluded from iOS backups.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStorage } from '../settingsStorage';

export function createDeviceSettingsStorage(): SettingsStorage {
  return {
    readAll: async () => AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
    write: (key, value) => AsyncStorage.setItem(key, value),
    clear: () => AsyncStorage.clear(),
  };
}

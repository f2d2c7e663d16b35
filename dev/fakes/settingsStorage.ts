import type { SettingsStorage } from '@/services/settingsStorage';

export function createFakeSettingsStorage(): SettingsStorage {
  const values = new Map<string, string>();
  return {
    readAll: async () => Object.fromEntries(values),
    write: async (key, value) => void values.set(key, value),
    clear: async () => values.clear(),
  };
}

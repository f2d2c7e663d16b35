import type { SettingsStorage } from '@/services/settingsStorage';

const DATABASE_KEY = 'database';
const SETTINGS_KEY = 'settings';

export function readDatabaseFile(): Uint8Array | undefined {
  const text = localStorage.getItem(DATABASE_KEY);
  return text ? Uint8Array.from(text, (character) => character.charCodeAt(0)) : undefined;
}

export async function writeDatabaseFile(file: Uint8Array): Promise<void> {
  localStorage.setItem(
    DATABASE_KEY,
    Array.from(file, (byte) => String.fromCharCode(byte)).join(''),
  );
}

export function createBrowserSettingsStorage(): SettingsStorage {
  const readValues = () => JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}');
  return {
    readAll: async () => readValues(),
    write: async (key, value) =>
      localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...readValues(), [key]: value })),
    clear: async () => localStorage.removeItem(SETTINGS_KEY),
  };
}

/** Small preferences. Health data belongs in the database. */
export interface SettingsStorage {
  readAll(): Promise<Record<string, string | null>>;
  write(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

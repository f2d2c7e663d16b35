import { useCallback, useMemo } from 'react';
import type { z } from 'zod';

import { useServices } from '@/services/appServices';
import type { SettingsStorage } from '@/services/settingsStorage';

import { createStore } from './createStore';

export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** The JSON text of each stored setting, loaded once at start-up so that reads are synchronous. */
const useSettingsStore = createStore<Record<string, string | null>>({});

export async function loadSettings(storage: SettingsStorage): Promise<void> {
  useSettingsStore.setState(await storage.readAll(), true);
}

function parseSetting<Value>(setting: Setting<Value>, json: string | null | undefined): Value {
  const result = json ? setting.schema.safeParse(JSON.parse(json)) : undefined;
  return result?.success ? result.data : setting.defaultValue;
}

export function readSetting<Value>(setting: Setting<Value>): Value {
  return parseSetting(setting, useSettingsStore.getState()[setting.key]);
}

export async function writeSetting<Value>(
  storage: SettingsStorage,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(value);
  await storage.write(setting.key, json);
  useSettingsStore.setState({ [setting.key]: json });
}

export function useSetting<Value>(
  setting: Setting<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { settingsStorage } = useServices();
  const json = useSettingsStore((state) => state[setting.key]);
  return [
    useMemo(() => parseSetting(setting, json), [setting, json]),
    useCallback(
      (value) => writeSetting(settingsStorage, setting, value),
      [settingsStorage, setting],
    ),
  ];
}

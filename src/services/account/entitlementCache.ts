import { Mutex } from 'async-mutex';

import type { EntitlementCache } from '@/domain/entitlement/types';
import { ENTITLEMENT_SETTING } from '@/store/accountStore';
import { readSetting, writeSetting } from '@/store/settingsStore';

import type { SettingsStorage } from '../settingsStorage';

export type CacheUpdater = (update: (cache: EntitlementCache) => EntitlementCache) => Promise<void>;

/** Returns a function that applies updates one at a time, so that none overwrites another. */
export function createCacheUpdater(settingsStorage: SettingsStorage): CacheUpdater {
  const mutex = new Mutex();
  return (update) =>
    mutex.runExclusive(async () => {
      const cache = readSetting(ENTITLEMENT_SETTING);
      const updatedCache = update(cache);
      if (updatedCache !== cache) {
        await writeSetting(settingsStorage, ENTITLEMENT_SETTING, updatedCache);
      }
    });
}

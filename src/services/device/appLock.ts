import type { AppLock } from '../appLock';

export function createDeviceAppLock(): AppLock {
  return {};
}

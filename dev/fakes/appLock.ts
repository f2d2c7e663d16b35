import type { AppLock } from '@/services/appLock';

export function createFakeAppLock(): AppLock {
  return {};
}

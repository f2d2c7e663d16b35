import type { AppInfo } from '@/services/appInfo';

export function createFakeAppInfo(): AppInfo {
  return {};
}

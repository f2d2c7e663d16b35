import type { AppInfo } from '@/services/appInfo';

export function createFakeAppInfo(): AppInfo {
  return { version: '1.0.0', buildNumber: '1' };
}

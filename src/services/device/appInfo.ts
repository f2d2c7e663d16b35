import type { AppInfo } from '../appInfo';

export function createDeviceAppInfo(): AppInfo {
  return {};
}

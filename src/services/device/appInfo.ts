import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { AppInfo } from '../appInfo';

export function createDeviceAppInfo(): AppInfo {
  return { version: getVersion(), buildNumber: getBuildNumber() };
}

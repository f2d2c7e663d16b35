import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../networkStatus';

export function createDeviceNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

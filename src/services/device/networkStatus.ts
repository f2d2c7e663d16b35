import type { NetworkStatus } from '../networkStatus';

export function createDeviceNetworkStatus(): NetworkStatus {
  return {};
}

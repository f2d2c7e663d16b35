import type { NetworkStatus } from '@/services/networkStatus';

export function createFakeNetworkStatus(): NetworkStatus {
  return {};
}

import type { NetworkStatus } from '@/services/networkStatus';

export interface FakeNetworkStatus extends NetworkStatus {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    isOnline: async () => isCurrentlyOnline,
    subscribe(listener) {
      listeners.add(listener);
      // NetInfo also reports the current state to each new listener.
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      [...listeners].forEach((listener) => listener(isOnline));
    },
  };
}

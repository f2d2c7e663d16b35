import type { AppLifecycle, LifecycleState } from '@/services/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  emit(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (state) => [...listeners].forEach((listener) => listener(state)),
  };
}

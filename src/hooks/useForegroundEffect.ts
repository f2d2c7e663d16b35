import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/appServices';

/** Calls `effect` each time the app returns to the foreground, but not on mount. */
export function useForegroundEffect(effect: () => void): void {
  const { appLifecycle } = useServices();
  const runEffect = useEffectEvent(effect);
  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') {
          runEffect();
        }
      }),
    [appLifecycle],
  );
}

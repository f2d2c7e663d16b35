import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/services/appServices';

/**
 * `isOnline` is null until the first answer. It changes only on request, so that a returning
 * connection does not take away a form that is being filled in.
 */
export function useConnectionCheck(isEnabled: boolean) {
  const { networkStatus } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  const recheckConnection = useCallback(
    () => void networkStatus.isOnline().then(setIsOnline),
    [networkStatus],
  );
  useEffect(() => {
    if (isEnabled) {
      recheckConnection();
    }
  }, [isEnabled, recheckConnection]);
  return { isOnline, recheckConnection };
}

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/appServices';
import { showToast } from '@/store/toastStore';

/**
 * `isOnline` is null until the first answer. It changes only on request, so that a returning
 * connection does not take away a form that is being filled in.
 */
export function useConnectionCheck(isEnabled: boolean) {
  const { t } = useTranslation();
  const { networkStatus } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);

  useEffect(() => {
    if (isEnabled) {
      void networkStatus.isOnline().then(setIsOnline);
    }
  }, [isEnabled, networkStatus]);

  async function recheckConnection(): Promise<void> {
    if (await networkStatus.isOnline()) {
      setIsOnline(true);
    } else {
      showToast({ message: t('scan.problem.stillOffline') });
    }
  }

  return { isOnline, recheckConnection };
}

import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSetting, type Setting } from '@/store/settingsStore';
import { showToast } from '@/store/toastStore';

const SCAN_CONSENT_SETTING: Setting<boolean> = {
  key: 'scanConsent',
  schema: z.boolean(),
  defaultValue: false,
};

/** Whether the user has agreed to photos being sent to the server for reading. */
export function useScanConsent(): [boolean, (hasConsent: boolean) => void] {
  const { t } = useTranslation();
  const [hasConsent, writeConsent] = useSetting(SCAN_CONSENT_SETTING);
  return [
    hasConsent,
    (value) =>
      writeConsent(value).catch(() =>
        showToast({ message: t('common.saveFailed'), isError: true }),
      ),
  ];
}

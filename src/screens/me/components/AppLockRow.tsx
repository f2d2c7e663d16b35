import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useServices } from '@/services/appServices';
import { APP_LOCK_SETTING } from '@/store/privacySettings';
import { useSetting } from '@/store/settingsStore';

export function AppLockRow() {
  const { t } = useTranslation();
  const { appLock } = useServices();
  const [isEnabled, setIsEnabled] = useSetting(APP_LOCK_SETTING);
  // The lock turns on only after the user has passed the prompt once.
  const authentication = useMutation({
    mutationFn: () => appLock.authenticate(t('me.privacy.appLock.prompt')),
    onSuccess: (result) => setIsEnabled(result === 'authenticated'),
  });

  function handleChange(shouldEnable: boolean) {
    if (!shouldEnable) {
      void setIsEnabled(false);
    } else if (!authentication.isPending) {
      authentication.mutate();
    }
  }

  const isUnavailable = authentication.data === 'unavailable';
  return (
    <SwitchRow
      icon="lock-outline"
      title={t('me.privacy.appLock.title')}
      subtitle={t(isUnavailable ? 'me.privacy.appLock.unavailable' : 'me.privacy.appLock.subtitle')}
      subtitleTone={isUnavailable ? 'warning' : undefined}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}

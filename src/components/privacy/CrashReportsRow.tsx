import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { CRASH_REPORTS_SETTING } from '@/store/privacySettings';
import { useSetting } from '@/store/settingsStore';

export function CrashReportsRow() {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting(CRASH_REPORTS_SETTING);
  return (
    <SwitchRow
      icon="bug-outline"
      title={t('me.privacy.crashReports.title')}
      subtitle={t('me.privacy.crashReports.subtitle')}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { LoadingState, TabScreen } from '@/components/ui';

export function TodayScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.today')}>
      <LoadingState />
    </TabScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { LoadingState, TabScreen } from '@/components/ui';

export function DataScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.data')}>
      <LoadingState />
    </TabScreen>
  );
}

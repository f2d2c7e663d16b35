import { useTranslation } from 'react-i18next';

import { LoadingState, TabScreen } from '@/components/ui';

export function CycleScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.cycle')}>
      <LoadingState />
    </TabScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { LoadingState, TabScreen } from '@/components/ui';

export function MedsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.meds')}>
      <LoadingState />
    </TabScreen>
  );
}

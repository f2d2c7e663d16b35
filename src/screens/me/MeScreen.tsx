import { useTranslation } from 'react-i18next';

import { LoadingState, TabScreen } from '@/components/ui';

export function MeScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.me')}>
      <LoadingState />
    </TabScreen>
  );
}

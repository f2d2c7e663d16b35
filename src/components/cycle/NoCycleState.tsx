import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

/** For a tab whose `useSelectedCycle` is null. `message` says what the tab will hold. */
export function NoCycleState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('cycle.empty.title')}
      message={message ?? t('cycle.empty.message')}
      action={{ label: t('cycle.empty.start'), onPress: () => navigation.navigate('NewCycle') }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useOlderMissedDoses } from '@/hooks/queries/useAgenda';

export function MissedDosesBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useOlderMissedDoses().data?.map(({ cycleId, count }) => (
    <Banner
      key={cycleId}
      icon="history"
      title={t('today.missed.title', { count })}
      message={t('today.missed.message')}
      onPress={() => navigation.navigate('DoseHistory', { cycleId })}
    />
  ));
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { DaySource } from '@/domain/today/agenda';

export function MissedDosesBanners({ counts }: { counts: DaySource['olderMissedDoses'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return counts.map(({ cycleId, count }) => (
    <Banner
      key={cycleId}
      icon="history"
      title={t('today.missed.title', { count })}
      message={t('today.missed.message')}
      onPress={() => navigation.navigate('DoseHistory', { cycleId })}
    />
  ));
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { useEntitlement } from '@/hooks/queries/useEntitlement';

interface AddResultSheetProps {
  cycleId: string;
  isVisible: boolean;
  onClose(): void;
}

export function AddResultSheet({ cycleId, isVisible, onClose }: AddResultSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isVip } = useEntitlement();
  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('result.add.title')}
      onClose={onClose}
      actions={[
        {
          icon: 'test-tube',
          title: t('result.add.manual'),
          subtitle: t('result.add.manualDetail'),
          onPress: () => navigation.navigate('EditBloodDraw', { cycleId }),
        },
        {
          icon: 'line-scan',
          tone: isVip ? 'brand' : 'gold',
          title: t('result.add.photo'),
          subtitle: t(isVip ? 'result.add.photoDetail' : 'result.add.photoDetailLocked'),
          onPress: () => navigation.navigate('ScanReport', { cycleId }),
        },
        {
          icon: 'chart-bubble',
          title: t('result.add.follicles'),
          subtitle: t('result.add.folliclesDetail'),
          onPress: () => navigation.navigate('EditFollicleScan', { cycleId }),
        },
      ]}
    />
  );
}

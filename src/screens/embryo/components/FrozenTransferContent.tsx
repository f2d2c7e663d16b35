import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import type { Embryo } from '@/domain/embryo/types';
import { useSaveEmbryo, type EmbryoOverview } from '@/hooks/queries/useEmbryos';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';

import { EmbryoList } from './EmbryoList';

export function FrozenTransferContent(overview: EmbryoOverview) {
  const { cycles, cycleEmbryos, frozenEmbryos } = overview;
  const cycleId = overview.cycle.id;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const saveEmbryo = useSaveEmbryo();
  const [selectedEmbryo, setSelectedEmbryo] = useState<Embryo>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function describeEmbryo(embryo: Embryo): string {
    const source = cycles.find(({ id }) => id === embryo.cycleId);
    return source && source.id !== cycleId
      ? t('embryo.list.source', { month: formatDate(source.startDate, 'month') })
      : t(`embryo.statuses.${embryo.status}`);
  }

  function editEmbryo({ id }: Embryo): void {
    navigation.navigate('EditEmbryo', { cycleId, embryoId: id });
  }

  function chooseEmbryo({ id, number, day, grade, pgtResult }: Embryo): void {
    const message = t('embryo.list.chosen', { name: t('embryo.name', { number }) });
    saveEmbryo.mutate(
      { cycleId, embryoId: id, fields: { day, grade, pgtResult, status: 'transferred' } },
      { onSuccess: () => showToast({ message }) },
    );
  }

  return (
    <>
      <EmbryoList
        title={t('embryo.list.transferredTitle')}
        emptyMessage={t('embryo.list.transferredEmpty')}
        embryos={cycleEmbryos.filter(({ status }) => status !== 'frozen')}
        describeEmbryo={describeEmbryo}
        onPress={editEmbryo}
      />
      <EmbryoList
        title={t('embryo.list.storedTitle')}
        emptyMessage={t('embryo.list.storedEmpty')}
        embryos={frozenEmbryos}
        describeEmbryo={describeEmbryo}
        onPress={(embryo) => {
          setSelectedEmbryo(embryo);
          setIsSheetVisible(true);
        }}
      />
      {selectedEmbryo && (
        <ActionSheet
          isVisible={isSheetVisible}
          title={t('embryo.name', { number: selectedEmbryo.number })}
          onClose={() => setIsSheetVisible(false)}
          actions={[
            {
              icon: 'sprout-outline',
              title: t('embryo.list.choose'),
              onPress: () => chooseEmbryo(selectedEmbryo),
            },
            {
              icon: 'pencil-outline',
              title: t('embryo.list.edit'),
              onPress: () => editEmbryo(selectedEmbryo),
            },
          ]}
        />
      )}
    </>
  );
}

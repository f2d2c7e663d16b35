import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import type { Cycle } from '@/domain/cycle/types';
import { useCycles } from '@/hooks/queries/useCycles';

export function CycleLinks({ cycle, onRecordOutcome }: { cycle: Cycle; onRecordOutcome(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cycleCount = useCycles().data?.length ?? 0;
  const parameters = { cycleId: cycle.id };
  return (
    <>
      <SectionHeader title={t('cycle.records.title')} />
      <ListCard>
        <ListRow
          icon="circle-multiple-outline"
          title={t('cycle.records.embryos')}
          subtitle={t('cycle.records.embryosDetail')}
          onPress={() => navigation.navigate('Embryos', parameters)}
        />
        <ListRow
          icon="file-table-outline"
          title={t('cycle.records.summary')}
          subtitle={t('cycle.records.summaryDetail')}
          onPress={() => navigation.navigate('CycleSummary', parameters)}
        />
        {cycleCount > 1 && (
          <ListRow
            icon="compare-horizontal"
            title={t('cycle.records.compare')}
            subtitle={t('cycle.records.compareDetail')}
            onPress={() => navigation.navigate('CompareCycles')}
          />
        )}
        <ListRow
          icon="flag-outline"
          title={t(cycle.outcome === 'pending' ? 'cycle.outcome.record' : 'cycle.outcome.title')}
          subtitle={t(
            cycle.outcome === 'pending'
              ? 'cycle.outcome.recordDetail'
              : `cycle.outcomes.${cycle.outcome}`,
          )}
          onPress={onRecordOutcome}
        />
      </ListCard>
    </>
  );
}

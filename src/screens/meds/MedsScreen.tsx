import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CycleSwitcher } from '@/components/cycle/CycleSwitcher';
import { NoCycleState } from '@/components/cycle/NoCycleState';
import {
  EmptyState,
  Footnote,
  IconButton,
  ListCard,
  ListRow,
  QueryState,
  SectionHeader,
  TabScreen,
} from '@/components/ui';
import type { Cycle } from '@/domain/cycle/types';
import { getCourseStatus } from '@/domain/medication/course';
import type { MedicationRecord } from '@/domain/medication/types';
import { useSelectedCycle } from '@/hooks/queries/useCycles';
import { useCycleMedications } from '@/hooks/queries/useMedications';
import { useToday } from '@/hooks/useClock';

import { MedicationCard } from './components/MedicationCard';

function MedicationList({ cycle }: { cycle: Cycle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useCycleMedications(cycle.id);
  const isCycleActive = cycle.status === 'active';

  function renderEmptyState() {
    const action = {
      label: t('medication.list.add'),
      onPress: () => navigation.navigate('EditMedication', { cycleId: cycle.id }),
    };
    return (
      <EmptyState
        icon="pill"
        title={t(
          isCycleActive ? 'medication.list.emptyTitle' : 'medication.list.emptyArchivedTitle',
        )}
        message={t(
          isCycleActive ? 'medication.list.emptyMessage' : 'medication.list.emptyArchivedMessage',
        )}
        action={isCycleActive ? action : undefined}
      />
    );
  }

  function renderRecords(records: MedicationRecord[]) {
    const activeRecords = records.filter((record) => getCourseStatus(record, today) === 'active');
    const inactiveRecords = records.filter((record) => !activeRecords.includes(record));
    return (
      <>
        {activeRecords.map((record) => (
          <MedicationCard key={record.id} record={record} />
        ))}
        <ListCard>
          <ListRow
            icon="history"
            tone="neutral"
            title={t('medication.history.title')}
            onPress={() => navigation.navigate('DoseHistory', { cycleId: cycle.id })}
          />
        </ListCard>
        {inactiveRecords.length > 0 && <SectionHeader title={t('medication.list.inactive')} />}
        {inactiveRecords.map((record) => (
          <MedicationCard key={record.id} record={record} />
        ))}
        <Footnote icon="information-outline" text={t('medication.list.footnote')} />
      </>
    );
  }

  return (
    <QueryState query={query}>
      {(records) => (records.length === 0 ? renderEmptyState() : renderRecords(records))}
    </QueryState>
  );
}

export function MedsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSelectedCycle();
  const activeCycleId = query.data?.status === 'active' ? query.data.id : null;
  return (
    <TabScreen
      title={t('common.tabs.meds')}
      subtitle={<CycleSwitcher />}
      headerAction={
        activeCycleId !== null && (
          <IconButton
            icon="plus"
            isTinted
            label={t('medication.list.add')}
            onPress={() => navigation.navigate('EditMedication', { cycleId: activeCycleId })}
          />
        )
      }
    >
      <QueryState query={query}>
        {(cycle) =>
          cycle ? (
            <MedicationList cycle={cycle} />
          ) : (
            <NoCycleState message={t('medication.list.noCycle')} />
          )
        }
      </QueryState>
    </TabScreen>
  );
}

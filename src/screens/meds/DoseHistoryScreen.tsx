import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ConfirmDoseSheet } from '@/components/dose/ConfirmDoseSheet';
import { DoseRow } from '@/components/dose/DoseRow';
import {
  Column,
  EmptyState,
  ListCard,
  QueryState,
  SCREEN_CONTENT_STYLE,
  SectionHeader,
  SegmentedControl,
  StackScreen,
} from '@/components/ui';
import { getDoseKey, listDoses } from '@/domain/medication/doses';
import {
  filterDatesAwaitingLog,
  isDoseAwaitingLog,
  listHistoryDates,
} from '@/domain/medication/history';
import type { DoseReference, MedicationRecord } from '@/domain/medication/types';
import type { LocalDate } from '@/domain/time/types';
import { useCycleMedications } from '@/hooks/queries/useMedications';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

const FILTERS = ['all', 'unlogged'] as const;
const INITIAL_DAY_COUNT = 3;

interface HistoryListProps {
  records: MedicationRecord[];
  onDosePress(dose: DoseReference): void;
}

interface HistoryDayProps extends HistoryListProps {
  date: LocalDate;
  showsLogged: boolean;
}

function HistoryDay({ records, date, showsLogged, onDosePress }: HistoryDayProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { now, today, zone } = useClock();
  const doses = useMemo(
    () => listDoses(records, { start: date, end: date }, zone),
    [records, date, zone],
  );
  const count = doses.filter((dose) => dose.log?.status === 'taken').length;
  return (
    <Column gap="sm">
      <SectionHeader
        title={formatRelativeDate(date, today, 'long')}
        detail={t('medication.list.takenOfTotal', { count, total: doses.length })}
      />
      <ListCard>
        {doses
          .filter((dose) => showsLogged || isDoseAwaitingLog(dose, now))
          .map((dose) => (
            <DoseRow key={getDoseKey(dose)} dose={dose} onPress={onDosePress} />
          ))}
      </ListCard>
    </Column>
  );
}

function HistoryList({ records, onDosePress }: HistoryListProps) {
  const { t } = useTranslation();
  const clock = useClock();
  const { today, zone } = clock;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const dates = useMemo(() => listHistoryDates(records, today, zone), [records, today, zone]);
  if (dates.all.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('medication.history.emptyTitle')}
        message={t('medication.history.emptyMessage')}
      />
    );
  }

  function renderDay({ item: date }: { item: LocalDate }) {
    return (
      <HistoryDay
        records={records}
        date={date}
        showsLogged={filter === 'all'}
        onDosePress={onDosePress}
      />
    );
  }

  return (
    <FlatList
      data={filter === 'all' ? dates.all : filterDatesAwaitingLog(records, dates.unlogged, clock)}
      keyExtractor={(date) => date}
      renderItem={renderDay}
      initialNumToRender={INITIAL_DAY_COUNT}
      maxToRenderPerBatch={INITIAL_DAY_COUNT}
      windowSize={5}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`medication.history.${value}`) }))}
          value={filter}
          onChange={(value) => setFilter(value)}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="check"
          title={t('medication.history.allLoggedTitle')}
          message={t('medication.history.allLoggedMessage')}
        />
      }
    />
  );
}

export function DoseHistoryScreen({ route }: ScreenProps<'DoseHistory'>) {
  const { cycleId, medicationId } = route.params;
  const { t } = useTranslation();
  const query = useCycleMedications(cycleId);
  const [openDose, setOpenDose] = useState<DoseReference | null>(null);
  const records = useMemo(
    () => (query.data ?? []).filter(({ id }) => id === (medicationId ?? id)),
    [query.data, medicationId],
  );
  return (
    <StackScreen title={t('medication.history.title')} isScrollable={records.length === 0}>
      <QueryState query={query}>
        {() => <HistoryList records={records} onDosePress={setOpenDose} />}
      </QueryState>
      <ConfirmDoseSheet dose={openDose} onClose={() => setOpenDose(null)} />
    </StackScreen>
  );
}

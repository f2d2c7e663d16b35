import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DoseRow } from '@/components/dose/DoseRow';
import { Column, ListCard, ListRow, Row, SectionHeader, Text, Touchable } from '@/components/ui';
import type { Task } from '@/domain/cycle/types';
import { getSubjectKey } from '@/domain/reminder/payload';
import {
  isItemDone,
  listAgendaItems,
  type AgendaItem,
  type DaySource,
} from '@/domain/today/agenda';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme';

import { TaskRow } from './TaskRow';
import { TriggerRow } from './TriggerRow';

interface AgendaProps {
  source: DaySource;
  onOpenItem(item: AgendaItem): void;
  onBackToToday(): void;
}

export function Agenda({ source, onOpenItem, onBackToToday }: AgendaProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const clock = useClock();
  const { date, cycles, medications } = source;
  const items = listAgendaItems(source, clock);
  const isToday = date === clock.today;
  const isCurrentYear = date.slice(0, 4) === clock.today.slice(0, 4);
  const doneCount = items.filter(isItemDone).length;
  const progress = t('today.agenda.progress', { doneCount, count: items.length });
  const cycleWithoutMedication = cycles.find(
    ({ id, outcome }) =>
      outcome === 'pending' && !medications.some(({ cycleId }) => cycleId === id),
  );

  function renderItem(item: AgendaItem) {
    const key = getSubjectKey(item);
    const openItem = () => onOpenItem(item);
    switch (item.type) {
      case 'dose':
        return (
          <DoseRow
            key={key}
            dose={item.dose}
            showsDate={item.dose.date !== date}
            onPress={openItem}
          />
        );
      case 'trigger':
        return <TriggerRow key={key} shot={item.shot} listDate={date} onPress={openItem} />;
      case 'task':
        return <TaskRow key={key} task={item.task} onOpen={openItem} />;
    }
  }

  return (
    <>
      <Row>
        <Column isFlexible>
          <SectionHeader
            title={formatRelativeDate(date, clock.today, isCurrentYear ? 'medium' : 'withYear')}
            detail={isToday && items.length > 0 ? progress : undefined}
          />
        </Column>
        {!isToday && (
          <Touchable onPress={onBackToToday} style={styles.backButton}>
            <Text variant="captionStrong" tone="brand" maxFontSizeMultiplier={1.3}>
              {t('today.backToToday')}
            </Text>
          </Touchable>
        )}
      </Row>
      <ListCard>
        {items.map(renderItem)}
        {items.length === 0 && (
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={t('today.agenda.empty')}
            subtitle={t('today.agenda.emptyDetail')}
          />
        )}
        {isToday && cycleWithoutMedication && (
          <ListRow
            icon="plus"
            title={t('today.agenda.addMedication')}
            subtitle={t('today.agenda.addMedicationDetail')}
            onPress={() =>
              navigation.navigate('EditMedication', { cycleId: cycleWithoutMedication.id })
            }
          />
        )}
      </ListCard>
    </>
  );
}

export function OverdueTasks({
  tasks,
  onOpenItem,
}: { tasks: Task[] } & Pick<AgendaProps, 'onOpenItem'>) {
  const { t } = useTranslation();
  if (tasks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('today.agenda.overdue')} />
      <ListCard>
        {tasks.map((task) => (
          <TaskRow
            key={task.id}
            task={task}
            isOverdue
            onOpen={() => onOpenItem({ type: 'task', task })}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  // Negative margins keep the 48 dp target from moving the list when it appears.
  backButton: { justifyContent: 'center', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});

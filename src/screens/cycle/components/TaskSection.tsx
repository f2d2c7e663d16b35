import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TASK_ICONS } from '@/components/cycle/cycleLabels';
import {
  Button,
  ButtonRow,
  CheckMark,
  Column,
  ListCard,
  ListRow,
  QueryState,
  Row,
  SectionHeader,
  Text,
  Touchable,
} from '@/components/ui';
import { isSuggestedTask, isTaskOverdue } from '@/domain/cycle/progress';
import type { CycleDetail, Task } from '@/domain/cycle/types';
import { useCycleTasks, useSetTaskDone } from '@/hooks/queries/useTasks';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { MIN_TOUCH_SIZE } from '@/theme';

const COLLAPSED_TASK_COUNT = 4;

interface TaskRowProps {
  task: Task;
  cycle: CycleDetail;
  onToggle(): void;
}

function TaskRow({ task, cycle, onToggle }: TaskRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const date = formatRelativeDate(task.dueDate, today);
  const isOverdue = cycle.status === 'active' && isTaskOverdue(task, cycle, today);
  const details = [
    date,
    task.dueTime && formatTime(task.dueTime),
    isOverdue ? t('cycle.tasks.overdue') : isSuggestedTask(task) && t('cycle.tasks.suggested'),
    task.done && t('cycle.tasks.done'),
  ];
  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          icon={TASK_ICONS[task.type]}
          tone={task.done ? 'neutral' : 'brand'}
          title={task.title}
          subtitle={details.filter(Boolean).join(' · ')}
          subtitleTone={isOverdue ? 'warning' : undefined}
          trailing={null}
          onPress={() =>
            navigation.navigate('EditTask', { cycleId: task.cycleId, taskId: task.id })
          }
        />
      </Column>
      <Touchable
        role="checkbox"
        aria-label={t('cycle.tasks.check', { title: task.title, date })}
        aria-checked={task.done}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <CheckMark isChecked={task.done} />
      </Touchable>
    </Row>
  );
}

function TaskList({ cycle, tasks }: { cycle: CycleDetail; tasks: Task[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setTaskDone = useSetTaskDone();
  const [isExpanded, setIsExpanded] = useState(false);
  // A task that was just ticked stays in view, so that a wrong tap can be taken back.
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const nextTasks = tasks.filter(({ done }) => !done).slice(0, COLLAPSED_TASK_COUNT);
  const shortList = tasks.filter(
    (task) => nextTasks.includes(task) || toggledIds.includes(task.id),
  );
  const visibleTasks = isExpanded ? tasks : shortList;
  const isCycleActive = cycle.status === 'active';
  const doneCount = tasks.filter(({ done }) => done).length;

  function toggleTask({ id, done }: Task): void {
    setToggledIds([...toggledIds, id]);
    setTaskDone.mutate({ taskId: id, done: !done });
  }

  return (
    <>
      <SectionHeader
        title={t('cycle.tasks.title')}
        detail={
          tasks.length > 0
            ? t('cycle.tasks.progress', { doneCount, count: tasks.length })
            : undefined
        }
      />
      {visibleTasks.length > 0 ? (
        <ListCard>
          {visibleTasks.map((task) => (
            <TaskRow key={task.id} task={task} cycle={cycle} onToggle={() => toggleTask(task)} />
          ))}
        </ListCard>
      ) : (
        <Text tone="neutral">
          {t(isCycleActive ? 'cycle.tasks.empty' : 'cycle.tasks.noneOpen')}
        </Text>
      )}
      <ButtonRow>
        {shortList.length < tasks.length && (
          <Button
            variant="neutral"
            label={isExpanded ? t('cycle.tasks.showFewer') : t('cycle.tasks.showAll')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {isCycleActive && (
          <Button
            variant="tinted"
            icon="plus"
            label={t('cycle.tasks.add')}
            onPress={() => navigation.navigate('EditTask', { cycleId: cycle.id })}
          />
        )}
      </ButtonRow>
    </>
  );
}

export function TaskSection({ cycle }: { cycle: CycleDetail }) {
  return (
    <QueryState query={useCycleTasks(cycle.id)}>
      {(tasks) => <TaskList cycle={cycle} tasks={tasks} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});

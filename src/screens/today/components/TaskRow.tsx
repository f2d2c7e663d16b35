import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TASK_ICONS } from '@/components/cycle/cycleLabels';
import { CheckMark, Column, ListRow, Row, Touchable } from '@/components/ui';
import { isSuggestedTask } from '@/domain/cycle/progress';
import type { Task } from '@/domain/cycle/types';
import { useSetTaskDone } from '@/hooks/queries/useTasks';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';
import { MIN_TOUCH_SIZE } from '@/theme';

interface TaskRowProps {
  task: Task;
  /** True in the overdue list, which names each date and drops a task once it is done. */
  isOverdue?: boolean;
  onOpen(): void;
}

/** The row opens the task, and the check beside it marks it as done. */
export function TaskRow({ task, isOverdue, onOpen }: TaskRowProps) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const { mutate, mutateAsync } = useSetTaskDone();

  function formatDetail(): string {
    if (isOverdue) {
      const when = formatRelativeDate(task.dueDate, today);
      return t('today.rowDetail', { when, status: t('today.task.notDone') });
    }
    if (isSuggestedTask(task)) {
      return t('today.task.suggested');
    }
    const status = t(task.done ? 'today.task.done' : 'today.task.planned');
    return task.dueTime ? t('today.rowDetail', { when: formatTime(task.dueTime), status }) : status;
  }

  async function toggleDone(): Promise<void> {
    // Awaited, since an overdue row unmounts before a `mutate` callback would run.
    const isSaved = await mutateAsync({ taskId: task.id, done: !task.done }).then(
      () => true,
      () => false,
    );
    if (isSaved && isOverdue) {
      showToast({
        message: t('today.task.completed', { title: task.title }),
        action: {
          label: t('common.undo'),
          onPress: () => mutate({ taskId: task.id, done: false }),
        },
      });
    }
  }

  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          icon={TASK_ICONS[task.type]}
          tone={task.done ? 'neutral' : isOverdue ? 'warning' : 'brand'}
          title={task.title}
          subtitle={formatDetail()}
          trailing={null}
          onPress={onOpen}
        />
      </Column>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        onPress={toggleDone}
        style={styles.check}
      >
        <CheckMark isChecked={task.done} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  check: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

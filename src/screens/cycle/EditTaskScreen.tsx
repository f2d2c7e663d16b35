import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import {
  Banner,
  Button,
  ChipSelect,
  DateTimeField,
  Field,
  FormTextField,
  ListCard,
  ListRow,
  QueryScreen,
  StackScreen,
} from '@/components/ui';
import { isSuggestedTask } from '@/domain/cycle/progress';
import { needsTriggerTime } from '@/domain/cycle/triggerShot';
import { MAX_TASK_TITLE_LENGTH, TASK_TYPES, taskSchema, type Task } from '@/domain/cycle/types';
import { useCycle } from '@/hooks/queries/useCycles';
import { useCycleTasks, useDeleteTask, useSaveTask } from '@/hooks/queries/useTasks';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';
import type { ScreenProps } from '@/navigation/types';

function TaskForm({ navigation, route, tasks }: ScreenProps<'EditTask'> & { tasks: Task[] }) {
  const { cycleId, taskId, date } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const cycle = useCycle(cycleId).data;
  const saveTask = useSingleSubmit(useSaveTask());
  const deleteTask = useDeleteTask();
  // Held in state, so that the screen does not change while it leaves after a save or a delete.
  const [task] = useState(() => tasks.find(({ id }) => id === taskId));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      taskSchema.pick({ type: true, dueDate: true, dueTime: true }).extend({
        title: z
          .string()
          .trim()
          .min(1, t('cycle.task.titleError'))
          .max(MAX_TASK_TITLE_LENGTH, t('cycle.task.tooLong', { max: MAX_TASK_TITLE_LENGTH })),
      }),
    ),
    defaultValues: {
      title: task?.title ?? '',
      type: task?.type ?? 'visit',
      dueDate: task?.dueDate ?? date ?? today,
      dueTime: task?.dueTime ?? null,
    },
  });
  const type = useController({ control, name: 'type' }).field;
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const dueTime = useController({ control, name: 'dueTime' }).field;
  const { isDirty } = formState;
  const { discardSheet, leaveScreen } = useDiscardGuard(isDirty);

  // Saving an unchanged suggestion would mark it as edited, and stop it following its stage.
  const submitForm = handleSubmit((fields) =>
    isDirty
      ? saveTask.submit({ ...fields, cycleId, taskId: task?.id }, () => leaveScreen())
      : leaveScreen(),
  );

  return (
    <StackScreen
      title={t(task ? 'cycle.task.editTitle' : 'cycle.task.addTitle')}
      footer={
        <Button label={t('common.save')} isBusy={saveTask.isSubmitted} onPress={submitForm} />
      }
    >
      {task && isSuggestedTask(task) && (
        <Banner
          icon="lightbulb-outline"
          tone="info"
          title={t('cycle.task.suggestedTitle')}
          message={t('cycle.task.suggestedMessage')}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('cycle.task.title')}
        returnKeyType="done"
      />
      <Field label={t('cycle.task.type')}>
        <ChipSelect
          options={TASK_TYPES.map((value) => ({ value, label: t(`cycle.taskTypes.${value}`) }))}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      <DateTimeField
        mode="date"
        label={t('cycle.task.date')}
        value={dueDate.value}
        onChange={dueDate.onChange}
      />
      <DateTimeField
        mode="time"
        isOptional
        label={t('cycle.task.time')}
        placeholder={t('cycle.task.anyTime')}
        hint={dueTime.value === null ? t('cycle.task.timeHint') : undefined}
        value={dueTime.value}
        onChange={dueTime.onChange}
        onClear={() => dueTime.onChange(null)}
      />
      {!task && cycle && needsTriggerTime(cycle) && (
        <ListCard>
          <ListRow
            icon="timer-outline"
            tone="accent"
            title={t('cycle.task.triggerLink')}
            subtitle={t('cycle.task.triggerLinkDetail')}
            onPress={() => navigation.replace('EditTrigger', { cycleId })}
          />
        </ListCard>
      )}
      {task && (
        <DeleteRecordButton
          label={t('cycle.task.remove')}
          confirmationTitle={t('cycle.task.removeTitle')}
          confirmationMessage={task.title}
          onDelete={() => deleteTask.mutate(task.id, { onSuccess: () => leaveScreen() })}
        />
      )}
      {discardSheet}
    </StackScreen>
  );
}

export function EditTaskScreen(props: ScreenProps<'EditTask'>) {
  const { t } = useTranslation();
  const { cycleId, taskId } = props.route.params;
  const title = t(taskId ? 'cycle.task.editTitle' : 'cycle.task.addTitle');
  return (
    <QueryScreen query={useCycleTasks(cycleId)} title={title}>
      {(tasks) => <TaskForm {...props} tasks={tasks} />}
    </QueryScreen>
  );
}

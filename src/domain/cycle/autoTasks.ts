import { addDays, listDates } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

import { isStagePending } from './progress';
import type { Stage, StageType, Task, TaskType } from './types';

const FIRST_MONITORING_DAY = 5;
const MONITORING_INTERVAL_DAYS = 2;

const TYPE_BY_KIND = {
  baselineUltrasound: 'ultrasound',
  baselineBloodwork: 'bloodwork',
  monitoringUltrasound: 'ultrasound',
  monitoringBloodwork: 'bloodwork',
  retrieval: 'visit',
  transfer: 'visit',
  pregnancyTest: 'bloodwork',
} satisfies Record<string, TaskType>;

type AutoTaskKind = keyof typeof TYPE_BY_KIND;

const KINDS_BY_STAGE: Partial<Record<StageType, AutoTaskKind[]>> = {
  baseline: ['baselineUltrasound', 'baselineBloodwork'],
  stimulation: ['monitoringUltrasound', 'monitoringBloodwork'],
  retrieval: ['retrieval'],
  transfer: ['transfer'],
  pregnancy_test: ['pregnancyTest'],
};

interface AutoTask extends Pick<Task, 'stageId' | 'type' | 'dueDate'> {
  kind: AutoTaskKind;
  autoKey: string;
}

interface TaskChanges {
  created: AutoTask[];
  moved: Pick<Task, 'id' | 'dueDate'>[];
  removedIds: string[];
}

function listTaskDates({ type, plannedStart, plannedEnd }: Stage): LocalDate[] {
  if (type !== 'stimulation') {
    return [plannedStart];
  }
  const firstDate = addDays(plannedStart, FIRST_MONITORING_DAY - 1);
  return listDates(firstDate, plannedEnd ?? firstDate).filter(
    (_, index) => index % MONITORING_INTERVAL_DAYS === 0,
  );
}

/** Returns the suggested tasks of the current and upcoming stages. */
function generateAutoTasks(stages: readonly Stage[]): AutoTask[] {
  return stages.filter(isStagePending).flatMap((stage) =>
    listTaskDates(stage).flatMap((dueDate, index) =>
      (KINDS_BY_STAGE[stage.type] ?? []).map((kind) => ({
        kind,
        autoKey: `${kind}:${index}`,
        stageId: stage.id,
        type: TYPE_BY_KIND[kind],
        dueDate,
      })),
    ),
  );
}

function isPinned(task: Task): boolean {
  return task.done || task.isEdited || task.isDeleted;
}

/**
 * Returns the changes that bring the untouched auto tasks in line with `stages`.
 * Nothing is suggested before `earliestDate`, so a cycle entered late starts with no overdue tasks.
 */
export function planTaskChanges(
  stages: readonly Stage[],
  storedTasks: readonly Task[],
  earliestDate: LocalDate,
): TaskChanges {
  const autoTasks = storedTasks.filter(({ auto }) => auto);
  const pinnedTasks = autoTasks.filter(isPinned);
  const untouchedTasks = autoTasks.filter((task) => !isPinned(task));
  const expectedTasks = generateAutoTasks(stages).filter(
    ({ autoKey, stageId, type, dueDate }) =>
      dueDate >= earliestDate &&
      !pinnedTasks.some(
        (task) =>
          task.autoKey === autoKey ||
          (task.stageId === stageId && task.type === type && task.dueDate === dueDate),
      ),
  );
  const dateByKey = new Map<string | null, LocalDate>(
    expectedTasks.map(({ autoKey, dueDate }) => [autoKey, dueDate]),
  );
  const storedKeys = new Set(untouchedTasks.map(({ autoKey }) => autoKey));
  return {
    created: expectedTasks.filter(({ autoKey }) => !storedKeys.has(autoKey)),
    moved: untouchedTasks.flatMap((task) => {
      const dueDate = dateByKey.get(task.autoKey) ?? task.dueDate;
      return dueDate === task.dueDate ? [] : [{ id: task.id, dueDate }];
    }),
    removedIds: untouchedTasks.filter(({ autoKey }) => !dateByKey.has(autoKey)).map(({ id }) => id),
  };
}

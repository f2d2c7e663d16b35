import { planTaskChanges } from '@/domain/cycle/autoTasks';
import type { CycleDetail, Task } from '@/domain/cycle/types';
import type { ClockReading, LocalDate } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { i18n } from '@/i18n';

import { createId } from './createId';
import { cycleTable, IS_IN_ACTIVE_CYCLE, stageTable, taskTable } from './cycleTables';
import type { Connection } from './database';

const TASK_ORDER = 'ORDER BY dueDate, dueTime, type DESC, title';
const INITIAL_STATE = { done: false, doneAt: null, isEdited: false, isDeleted: false };

interface TaskInput extends Pick<Task, 'cycleId' | 'title' | 'type' | 'dueDate' | 'dueTime'> {
  /** Absent for a new task. */
  taskId?: string;
}

export function listCycleTasks(connection: Connection, cycleId: string): Promise<Task[]> {
  return taskTable.select(connection, `WHERE cycleId = ? AND NOT isDeleted ${TASK_ORDER}`, [
    cycleId,
  ]);
}

/** Returns the tasks of active cycles that are due from `start` to `end`, both included. */
export function listActiveTasks(
  connection: Connection,
  start: LocalDate,
  end: LocalDate,
): Promise<Task[]> {
  return taskTable.select(
    connection,
    `WHERE ${IS_IN_ACTIVE_CYCLE} AND dueDate BETWEEN ? AND ? AND NOT isDeleted ${TASK_ORDER}`,
    [start, end],
  );
}

/** Returns the open tasks of active cycles that were due before `today`. */
export function listOverdueTasks(connection: Connection, today: LocalDate): Promise<Task[]> {
  return taskTable.select(
    connection,
    `WHERE ${IS_IN_ACTIVE_CYCLE} AND dueDate < ? AND NOT done AND NOT isDeleted ${TASK_ORDER}`,
    [today],
  );
}

export async function regenerateAutoTasks(
  connection: Connection,
  cycle: Pick<CycleDetail, 'id' | 'createdAt' | 'stages'>,
  clock: ClockReading,
): Promise<void> {
  const { created, moved, removedIds } = planTaskChanges(
    cycle.stages,
    await taskTable.select(connection, 'WHERE cycleId = ?', [cycle.id]),
    toLocalDateTime(cycle.createdAt, clock.zone).date,
  );
  for (const id of removedIds) {
    await taskTable.deleteById(connection, id);
  }
  for (const { id, dueDate } of moved) {
    await taskTable.update(connection, id, { dueDate });
  }
  await taskTable.insert(
    connection,
    created.map(({ kind, ...fields }) => ({
      ...fields,
      ...INITIAL_STATE,
      id: createId(),
      cycleId: cycle.id,
      title: i18n.t(`cycle.autoTasks.${kind}`),
      dueTime: null,
      auto: true,
    })),
  );
}

export async function saveTask(
  connection: Connection,
  { taskId, ...fields }: TaskInput,
  clock: ClockReading,
): Promise<void> {
  if (taskId === undefined) {
    await taskTable.insert(connection, [
      { ...fields, ...INITIAL_STATE, id: createId(), stageId: null, auto: false, autoKey: null },
    ]);
    return;
  }
  await taskTable.update(connection, taskId, { ...fields, isEdited: true });
  // An auto task that moved onto the date of the next suggestion replaces that suggestion.
  const cycle = await cycleTable.getById(connection, fields.cycleId);
  const stages = await stageTable.select(connection, 'WHERE cycleId = ?', [cycle.id]);
  await regenerateAutoTasks(connection, { ...cycle, stages }, clock);
}

export function setTaskDone(
  connection: Connection,
  { taskId, done }: { taskId: string; done: boolean },
  clock: ClockReading,
): Promise<void> {
  return taskTable.update(connection, taskId, { done, doneAt: done ? clock.now : null });
}

export async function deleteTask(connection: Connection, taskId: string): Promise<void> {
  const task = await taskTable.getById(connection, taskId);
  await (task.auto
    ? taskTable.update(connection, taskId, { isDeleted: true })
    : taskTable.deleteById(connection, taskId));
}

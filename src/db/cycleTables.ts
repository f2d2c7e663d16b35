import type { Cycle, Stage, Task, TriggerShot } from '@/domain/cycle/types';

import { defineTable } from './table';

/** An SQL condition on a table with a `cycleId` column. */
export const IS_IN_ACTIVE_CYCLE = "cycleId IN (SELECT id FROM cycle WHERE status = 'active')";

export const cycleTable = defineTable<Cycle>('cycle', {
  id: 'scalar',
  protocol: 'scalar',
  startDate: 'scalar',
  status: 'scalar',
  outcome: 'scalar',
  currentStageIndex: 'scalar',
  createdAt: 'scalar',
  endedAt: 'scalar',
  endedOn: 'scalar',
  previousStageDates: 'json',
});

export const stageTable = defineTable<Stage>('stage', {
  id: 'scalar',
  cycleId: 'scalar',
  type: 'scalar',
  order: 'scalar',
  plannedStart: 'scalar',
  plannedEnd: 'scalar',
  status: 'scalar',
});

export const taskTable = defineTable<Task>('task', {
  id: 'scalar',
  cycleId: 'scalar',
  stageId: 'scalar',
  title: 'scalar',
  type: 'scalar',
  dueDate: 'scalar',
  dueTime: 'scalar',
  auto: 'boolean',
  done: 'boolean',
  doneAt: 'scalar',
  autoKey: 'scalar',
  isEdited: 'boolean',
  isDeleted: 'boolean',
});

export const triggerShotTable = defineTable<TriggerShot>('triggerShot', {
  id: 'scalar',
  cycleId: 'scalar',
  dueAt: 'scalar',
  zone: 'scalar',
  drugs: 'json',
  takenAt: 'scalar',
  confirmedTwice: 'boolean',
  hasReviewedMedications: 'boolean',
});

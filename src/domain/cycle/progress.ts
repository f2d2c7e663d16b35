import { getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

import type { Cycle, CycleDetail, Outcome, Stage, StageType, Task } from './types';

type StagedCycle = Pick<CycleDetail, 'stages'>;

/** The start date is day 1. Before it, the result is 0 or less. */
export function getCycleDay(cycle: Pick<Cycle, 'startDate'>, date: LocalDate): number {
  return getDaysBetween(cycle.startDate, date) + 1;
}

/** The stage's start is day 1. A current stage can start in the future, which gives 0 or less. */
export function getStageDay(stage: Pick<Stage, 'plannedStart'>, date: LocalDate): number {
  return getDaysBetween(stage.plannedStart, date) + 1;
}

export function findStage(cycle: StagedCycle, type: StageType): Stage | undefined {
  return cycle.stages.find((stage) => stage.type === type);
}

/** Undefined after the last stage, after an outcome that closes the plan, and in an ended cycle. */
export function findCurrentStage(cycle: StagedCycle): Stage | undefined {
  return cycle.stages.find(({ status }) => status === 'current');
}

export function findNextStage(cycle: StagedCycle): Stage | undefined {
  return cycle.stages.find(({ status }) => status === 'upcoming');
}

export function findLastDoneStage(cycle: StagedCycle): Stage | undefined {
  return cycle.stages.filter(({ status }) => status === 'done').pop();
}

export function isStagePending(stage: Stage): boolean {
  return stage.status === 'current' || stage.status === 'upcoming';
}

/** The date on which a stage really began, or null when it has not begun or was skipped. */
export function getActualStart(
  cycle: StagedCycle,
  type: StageType,
  today: LocalDate,
): LocalDate | null {
  const stage = findStage(cycle, type);
  const isReached = stage?.status === 'current' || stage?.status === 'done';
  return isReached && stage.plannedStart <= today ? stage.plannedStart : null;
}

/** True for the outcomes after which wording is gentle and nothing celebrates. */
export function isUnsuccessfulOutcome(outcome: Outcome): boolean {
  return outcome === 'negative' || outcome === 'loss' || outcome === 'cancelled';
}

/** An auto task reads as a suggestion until the user gives it a time. */
export function isSuggestedTask(task: Task): boolean {
  return task.auto && task.dueTime === null && !task.done;
}

/** A suggested retrieval or transfer visit is not overdue once the user has entered its stage. */
export function isTaskOverdue(task: Task, cycle: StagedCycle, today: LocalDate): boolean {
  const isCurrentProcedure =
    isSuggestedTask(task) && task.type === 'visit' && task.stageId === findCurrentStage(cycle)?.id;
  return !task.done && task.dueDate < today && !isCurrentProcedure;
}

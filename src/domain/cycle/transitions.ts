import { addDays } from '@/domain/time/calendar';
import type { ClockReading, LocalDate } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';

import { getStageStatus, isTestOutcome } from './outcome';
import {
  findCurrentStage,
  findLastDoneStage,
  findNextStage,
  findStage,
  isStagePending,
} from './progress';
import { getPlannedEnd, MAX_PLAN_OFFSET_DAYS, shiftStages } from './stagePlan';
import { estimateRetrievalTime } from './triggerShot';
import type { CycleDetail, Outcome, Stage, TriggerShot } from './types';

export type StageDateError =
  { reason: 'beforeStage' | 'afterStage'; stage: Stage } | { reason: 'inFuture' | 'tooDistant' };

/** Applies `changes`, then recomputes the start date and each stage's end and status. */
export function applyCycleChanges(
  cycle: CycleDetail,
  changes: Partial<CycleDetail>,
  today: LocalDate,
): CycleDetail {
  const changedCycle = { ...cycle, previousStageDates: null, ...changes };
  const { stages } = changedCycle;
  return {
    ...changedCycle,
    startDate: stages[0]?.plannedStart ?? cycle.startDate,
    stages: stages.map((stage, index) => ({
      ...stage,
      plannedEnd: getPlannedEnd(stages, index),
      status: getStageStatus(changedCycle, stage, today),
    })),
  };
}

/** The following stage, when it was already entered and so keeps its date. */
export function findFixedSuccessor(cycle: CycleDetail, stage: Stage): Stage | undefined {
  const successor = cycle.stages[stage.order + 1];
  return successor?.status === 'current' || successor?.status === 'done' ? successor : undefined;
}

export function validateStageDate(
  cycle: CycleDetail,
  stage: Stage,
  date: LocalDate,
  today: LocalDate,
): StageDateError | null {
  const predecessor = cycle.stages[stage.order - 1];
  const successor = findFixedSuccessor(cycle, stage);
  if (predecessor && date < predecessor.plannedStart) {
    return { reason: 'beforeStage', stage: predecessor };
  }
  if (successor && date > successor.plannedStart) {
    return { reason: 'afterStage', stage: successor };
  }
  if (stage.status === 'done' && date > today) {
    return { reason: 'inFuture' };
  }
  const referenceDate = predecessor?.plannedStart ?? stage.plannedStart;
  const isTooDistant =
    date < addDays(referenceDate, -MAX_PLAN_OFFSET_DAYS) ||
    date > addDays(referenceDate, MAX_PLAN_OFFSET_DAYS);
  return isTooDistant ? { reason: 'tooDistant' } : null;
}

/** Moves a stage and the later ones. Stages that were already entered keep their actual dates. */
export function moveStage(
  cycle: CycleDetail,
  stage: Stage,
  date: LocalDate,
  today: LocalDate,
): CycleDetail {
  const error = validateStageDate(cycle, stage, date, today);
  if (error) {
    throw new RangeError(`date ${date} is invalid for stage ${stage.type}: ${error.reason}`);
  }
  const stages = findFixedSuccessor(cycle, stage)
    ? cycle.stages.map((item) => (item.id === stage.id ? { ...item, plannedStart: date } : item))
    : shiftStages(cycle.stages, stage.order, date);
  return applyCycleChanges(cycle, { stages }, today);
}

/** A stage that is done cannot start in the future, so finishing it early moves it to today. */
export function clampCurrentStage(cycle: CycleDetail, today: LocalDate): CycleDetail {
  const stage = findCurrentStage(cycle);
  return stage && stage.plannedStart > today
    ? applyCycleChanges(cycle, { stages: shiftStages(cycle.stages, stage.order, today) }, today)
    : cycle;
}

/** The likeliest start of the next stage: its planned date, or for the trigger the shot's date. */
export function suggestNextStageStart(cycle: CycleDetail, today: LocalDate): LocalDate {
  const nextStage = findNextStage(clampCurrentStage(cycle, today));
  if (nextStage?.type === 'trigger') {
    const shot = cycle.triggerShot;
    return shot ? toLocalDateTime(shot.dueAt, shot.zone).date : today;
  }
  return nextStage?.plannedStart ?? today;
}

/** Marks the current stage as done. The next stage, if any, becomes current from `nextStart`. */
export function advanceStage(
  cycle: CycleDetail,
  nextStart: LocalDate,
  today: LocalDate,
): CycleDetail {
  const clampedCycle = clampCurrentStage(cycle, today);
  const nextStage = findNextStage(clampedCycle);
  return applyCycleChanges(
    nextStage ? moveStage(clampedCycle, nextStage, nextStart, today) : clampedCycle,
    {
      currentStageIndex: cycle.currentStageIndex + 1,
      previousStageDates: listStageDates(cycle),
    },
    today,
  );
}

/** The stage that an undo of Stage done would make current again. */
export function findReopenableStage(cycle: CycleDetail): Stage | undefined {
  const isPlanOpen = cycle.outcome === 'pending' || cycle.outcome === 'freeze_all';
  return cycle.status === 'active' && isPlanOpen ? findLastDoneStage(cycle) : undefined;
}

function listStageDates({ stages }: CycleDetail): LocalDate[] {
  return stages.map(({ plannedStart }) => plannedStart);
}

function restoreStageDates({ stages, previousStageDates }: CycleDetail): Stage[] {
  return stages.map((stage, index) => ({
    ...stage,
    plannedStart: previousStageDates?.[index] ?? stage.plannedStart,
  }));
}

/** Undoes Stage done, with the dates from before it unless the plan has changed since. */
export function reopenStage(cycle: CycleDetail, today: LocalDate): CycleDetail {
  const reopenedStage = findReopenableStage(cycle);
  if (!reopenedStage) {
    return cycle;
  }
  const stages = restoreStageDates(cycle);
  return applyCycleChanges(cycle, { stages, currentStageIndex: reopenedStage.order }, today);
}

/** Checks the shot's date against the stage before the trigger. Later stages do not limit it. */
export function validateTriggerDate(cycle: CycleDetail, date: LocalDate): StageDateError | null {
  const predecessor = cycle.stages[(findStage(cycle, 'trigger')?.order ?? 0) - 1];
  if (predecessor && date < predecessor.plannedStart) {
    return { reason: 'beforeStage', stage: predecessor };
  }
  return date > addDays(cycle.startDate, MAX_PLAN_OFFSET_DAYS) ? { reason: 'tooDistant' } : null;
}

/** Moves the trigger and retrieval stages to the shot's dates, unless they are already over. */
export function alignStagesToTrigger(
  cycle: CycleDetail,
  shot: Pick<TriggerShot, 'dueAt' | 'zone'>,
  today: LocalDate,
): CycleDetail {
  const instants = [
    ['trigger', shot.dueAt],
    ['retrieval', estimateRetrievalTime(shot)],
  ] as const;
  return instants.reduce((alignedCycle, [type, instant]) => {
    const stage = findStage(alignedCycle, type);
    const { date } = toLocalDateTime(instant, shot.zone);
    return stage && isStagePending(stage) && !validateStageDate(alignedCycle, stage, date, today)
      ? moveStage(alignedCycle, stage, date, today)
      : alignedCycle;
  }, cycle);
}

function getEndedStatus(outcome: Outcome): CycleDetail['status'] {
  return outcome === 'cancelled' ? 'cancelled' : 'completed';
}

/**
 * Does not end the cycle: support medication continues for weeks after a positive test. A test
 * result moves future stages to today, and taking it back restores their dates.
 */
export function applyOutcome(cycle: CycleDetail, outcome: Outcome, today: LocalDate): CycleDetail {
  const status = cycle.status === 'active' ? cycle.status : getEndedStatus(outcome);
  const hadTestOutcome = isTestOutcome(cycle.outcome);
  if (!isTestOutcome(outcome)) {
    const stages = hadTestOutcome ? restoreStageDates(cycle) : cycle.stages;
    return applyCycleChanges(cycle, { outcome, status, stages }, today);
  }
  const stages = cycle.stages.map((stage) =>
    stage.plannedStart > today ? { ...stage, plannedStart: today } : stage,
  );
  const previousStageDates = hadTestOutcome ? cycle.previousStageDates : listStageDates(cycle);
  return applyCycleChanges(cycle, { outcome, status, stages, previousStageDates }, today);
}

export function archiveCycle(cycle: CycleDetail, { now, today }: ClockReading): CycleDetail {
  return applyCycleChanges(
    cycle,
    { status: getEndedStatus(cycle.outcome), endedAt: now, endedOn: today },
    today,
  );
}

export function reactivateCycle(cycle: CycleDetail, today: LocalDate): CycleDetail {
  return applyCycleChanges(cycle, { status: 'active', endedAt: null, endedOn: null }, today);
}

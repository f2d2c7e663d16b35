import { addDays, getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

import { STAGE_TEMPLATES } from './protocols';
import type { Protocol, Stage } from './types';

/** The largest distance of a start date from today, and of a stage from the one before it. */
export const MAX_PLAN_OFFSET_DAYS = 365;
const TRIGGER_TO_RETRIEVAL_DAYS = 2;

export type PlannedStage = Pick<Stage, 'type' | 'plannedStart'>;

export interface PlanInput {
  protocol: Protocol;
  startDate: LocalDate;
  expectedRetrievalDate: LocalDate | null;
}

/** Moves the stage at `index` to `date`, and every later stage by the same number of days. */
export function shiftStages<Item extends PlannedStage>(
  stages: readonly Item[],
  index: number,
  date: LocalDate,
): Item[] {
  const dayCount = getDaysBetween(stages[index]?.plannedStart ?? date, date);
  return stages.map((stage, stageIndex) =>
    stageIndex < index ? stage : { ...stage, plannedStart: addDays(stage.plannedStart, dayCount) },
  );
}

export function createStagePlan(input: PlanInput): PlannedStage[] {
  const stages = STAGE_TEMPLATES[input.protocol].map(([type, startDay]) => ({
    type,
    plannedStart: addDays(input.startDate, startDay - 1),
  }));
  const triggerIndex = stages.findIndex(({ type }) => type === 'trigger');
  if (input.expectedRetrievalDate === null || triggerIndex === -1) {
    return stages;
  }
  const triggerDate = addDays(input.expectedRetrievalDate, -TRIGGER_TO_RETRIEVAL_DAYS);
  return shiftStages(stages, triggerIndex, triggerDate);
}

/** The earliest retrieval leaves one day for the stage before the trigger shot. */
export function getRetrievalDateRange(
  protocol: Protocol,
  startDate: LocalDate,
): { min: LocalDate; max: LocalDate } {
  const template = STAGE_TEMPLATES[protocol];
  const triggerIndex = template.findIndex(([type]) => type === 'trigger');
  const [, previousStartDay = 1] = template[triggerIndex - 1] ?? [];
  return {
    min: addDays(startDate, previousStartDay + TRIGGER_TO_RETRIEVAL_DAYS),
    max: addDays(startDate, MAX_PLAN_OFFSET_DAYS),
  };
}

/** The day before the next stage, or the stage's own start when both begin on the same day. */
export function getPlannedEnd(stages: readonly PlannedStage[], index: number): LocalDate | null {
  const [stage, nextStage] = stages.slice(index);
  if (!stage || !nextStage) {
    return null;
  }
  return nextStage.plannedStart > stage.plannedStart
    ? addDays(nextStage.plannedStart, -1)
    : stage.plannedStart;
}

/** The index of the stage that the plan puts on `date`, or 0 before the plan starts. */
export function getStageIndexOnDate(stages: readonly PlannedStage[], date: LocalDate): number {
  return Math.max(0, stages.filter(({ plannedStart }) => plannedStart <= date).length - 1);
}

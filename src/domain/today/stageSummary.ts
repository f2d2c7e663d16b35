import { findCurrentStage, findNextStage, findStage, getStageDay } from '@/domain/cycle/progress';
import { needsTriggerTime } from '@/domain/cycle/triggerShot';
import type { CycleDetail, Stage, StageType } from '@/domain/cycle/types';
import { getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

/** The after-transfer card counts the days to the test. */
const MILESTONE_TYPES = ['stimulation', 'retrieval', 'transfer'] as const;

type MilestoneType = (typeof MILESTONE_TYPES)[number];

export type StageSummary =
  | { type: 'countdown'; stage: Stage; remainingDays: number }
  | {
      type: 'inProgress';
      stage: Stage;
      day: number;
      /** From 0 to 1. */
      progress: number;
      /** Null when none is left, or when the plan is behind, which makes its date wrong. */
      milestone: { type: MilestoneType; remainingDays: number } | null;
    };

function isMilestoneType(type: StageType): type is MilestoneType {
  return MILESTONE_TYPES.some((milestoneType) => milestoneType === type);
}

function findNextMilestone({ stages }: CycleDetail, today: LocalDate) {
  for (const { type, plannedStart } of stages.filter(({ status }) => status === 'upcoming')) {
    if (plannedStart < today) {
      return null;
    }
    if (isMilestoneType(type)) {
      return { type, remainingDays: getDaysBetween(today, plannedStart) };
    }
  }
  return null;
}

/** Null when no stage is current, which leaves the outcome to show. */
export function summarizeStage(cycle: CycleDetail, today: LocalDate): StageSummary | null {
  const stage = findCurrentStage(cycle);
  if (!stage) {
    return null;
  }
  const day = getStageDay(stage, today);
  if (day < 1) {
    return { type: 'countdown', stage, remainingDays: 1 - day };
  }
  const dayCount = getStageDay(stage, stage.plannedEnd ?? stage.plannedStart);
  const milestone = findNextMilestone(cycle, today);
  return { type: 'inProgress', stage, day, progress: Math.min(day / dayCount, 1), milestone };
}

/** Returns the next stage once its date has come. An untimed trigger asks for its time instead. */
export function findDueStage(cycle: CycleDetail, today: LocalDate): Stage | undefined {
  const nextStage = findNextStage(cycle);
  const isUntimedTrigger = nextStage?.type === 'trigger' && cycle.triggerShot === null;
  return nextStage && nextStage.plannedStart <= today && !isUntimedTrigger ? nextStage : undefined;
}

/** True from the day before the planned trigger, until the shot has a time. */
export function isTriggerTimeDue(cycle: CycleDetail, today: LocalDate): boolean {
  const stage = findStage(cycle, 'trigger');
  const isNear =
    stage !== undefined &&
    (stage.status === 'current' || getDaysBetween(today, stage.plannedStart) <= 1);
  return isNear && needsTriggerTime(cycle);
}

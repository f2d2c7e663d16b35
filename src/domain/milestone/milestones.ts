import { findStage, getActualStart, getCycleDay } from '@/domain/cycle/progress';
import type { CycleDetail, StageType } from '@/domain/cycle/types';
import type { LocalDate } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';

import { MILESTONE_KINDS, type Milestone, type MilestoneKind } from './types';

/** The date of a one-day stage that took place. Cancelling closes a stage that did not. */
function getCompletionDate(cycle: CycleDetail, type: StageType): LocalDate | null {
  const stage = findStage(cycle, type);
  if (stage?.status !== 'done') {
    return null;
  }
  const isInterrupted = cycle.outcome === 'cancelled' && stage.order >= cycle.currentStageIndex;
  return isInterrupted ? null : stage.plannedStart;
}

export function getTriggerDate(cycle: CycleDetail): LocalDate | null {
  const shot = cycle.triggerShot;
  return shot?.takenAt
    ? toLocalDateTime(shot.takenAt, shot.zone).date
    : getCompletionDate(cycle, 'trigger');
}

/** Returns the milestones reached by `today`, latest first. */
export function listMilestones(cycle: CycleDetail, today: LocalDate): Milestone[] {
  const dateByKind: Record<MilestoneKind, LocalDate | null> = {
    cycle_started: cycle.startDate <= (cycle.endedOn ?? today) ? cycle.startDate : null,
    stimulation_started: getActualStart(cycle, 'stimulation', today),
    trigger_done: getTriggerDate(cycle),
    retrieval_done: getCompletionDate(cycle, 'retrieval'),
    transfer_day: getActualStart(cycle, 'transfer', today),
    positive_test: cycle.outcome === 'positive' ? getCompletionDate(cycle, 'pregnancy_test') : null,
  };
  return MILESTONE_KINDS.flatMap((kind) => {
    const date = dateByKind[kind];
    const isReached = date !== null && date <= today;
    return isReached ? [{ kind, date, cycleDay: getCycleDay(cycle, date) }] : [];
  }).reverse();
}

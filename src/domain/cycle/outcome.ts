import type { LocalDate } from '@/domain/time/types';

import { findStage } from './progress';
import { hasRetrieval } from './protocols';
import type { Cycle, CycleDetail, Outcome, Stage, StageType } from './types';

const TEST_OUTCOMES: readonly Outcome[] = ['positive', 'negative', 'loss'];
const STAGES_FROM_TRANSFER: readonly StageType[] = ['transfer', 'luteal', 'pregnancy_test'];

export function isTestOutcome(outcome: Outcome): boolean {
  return TEST_OUTCOMES.includes(outcome);
}

/** Test results are offered from the day of transfer, since they mark every stage as done. */
export function listAvailableOutcomes(cycle: CycleDetail, today: LocalDate): Outcome[] {
  const transfer = findStage(cycle, 'transfer');
  const hasReachedTransfer = transfer !== undefined && transfer.plannedStart <= today;
  return [
    ...(hasReachedTransfer ? TEST_OUTCOMES : []),
    ...(hasRetrieval(cycle.protocol) ? ['freeze_all' as const] : []),
    'cancelled',
    'pending',
  ];
}

/** Derives the status from the cycle alone, so that changing an outcome back restores the stages. */
export function getStageStatus(cycle: Cycle, stage: Stage, today: LocalDate): Stage['status'] {
  const { outcome, currentStageIndex } = cycle;
  const isFromTransfer = STAGES_FROM_TRANSFER.includes(stage.type);
  if (outcome === 'freeze_all' && isFromTransfer) {
    return 'skipped';
  }
  if (stage.order < currentStageIndex || isTestOutcome(outcome)) {
    return 'done';
  }
  const isAtCurrentIndex = stage.order === currentStageIndex;
  if (cycle.status === 'active' && outcome !== 'cancelled') {
    return isAtCurrentIndex ? 'current' : 'upcoming';
  }
  const hasBegun = isAtCurrentIndex && stage.plannedStart <= (cycle.endedOn ?? today);
  const isCancelledTransfer = outcome === 'cancelled' && stage.type === 'transfer';
  return hasBegun && !isCancelledTransfer ? 'done' : 'skipped';
}

import { createId } from '@/db/createId';
import { createStagePlan, type PlanInput } from '@/domain/cycle/stagePlan';
import { applyCycleChanges } from '@/domain/cycle/transitions';
import type { CycleDetail, StageType } from '@/domain/cycle/types';
import type { LocalDate } from '@/domain/time/types';

/** An active antagonist cycle from 2027-01-01, unless `options` says otherwise. */
export function buildCycle(
  options: Partial<PlanInput> & { currentStage?: StageType } = {},
): CycleDetail {
  const {
    protocol = 'antagonist',
    startDate = '2027-01-01',
    expectedRetrievalDate = null,
  } = options;
  const id = createId();
  const plan = createStagePlan({ protocol, startDate, expectedRetrievalDate });
  const cycle: CycleDetail = {
    id,
    protocol,
    startDate,
    status: 'active',
    outcome: 'pending',
    currentStageIndex: Math.max(
      0,
      plan.findIndex(({ type }) => type === options.currentStage),
    ),
    createdAt: `${startDate}T09:00:00Z`,
    endedAt: null,
    endedOn: null,
    previousStageDates: null,
    triggerShot: null,
    stages: plan.map((stage, order) => ({
      ...stage,
      id: createId(),
      cycleId: id,
      order,
      plannedEnd: null,
      status: 'upcoming',
    })),
  };
  return applyCycleChanges(cycle, {}, startDate);
}

export function getStageDates(cycle: CycleDetail): Record<string, LocalDate> {
  return Object.fromEntries(cycle.stages.map(({ type, plannedStart }) => [type, plannedStart]));
}

export function getStageStatuses(cycle: CycleDetail): Record<string, string> {
  return Object.fromEntries(cycle.stages.map(({ type, status }) => [type, status]));
}

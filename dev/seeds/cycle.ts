import { createCycle, endCycle, getCycle, recordOutcome, updateCycle } from '@/db/cycleRepository';
import type { Connection } from '@/db/database';
import { listCycleTasks, setTaskDone } from '@/db/taskRepository';
import { confirmTriggerShot, saveTriggerShot } from '@/db/triggerShotRepository';
import { createStagePlan, getStageIndexOnDate } from '@/domain/cycle/stagePlan';
import { applyCycleChanges } from '@/domain/cycle/transitions';
import type { CycleDetail, Outcome, Protocol, StageType, TriggerShot } from '@/domain/cycle/types';
import type { ClockReading, LocalDate } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

interface CycleSeedOptions {
  protocol?: Protocol;
  /** Defaults to today. */
  startDate?: LocalDate;
  /** Defaults to the stage that the plan puts on `endedOn` or today. */
  currentStage?: StageType;
  outcome?: Outcome;
  /** Archives the cycle on this date. */
  endedOn?: LocalDate;
}

type TriggerShotSeedOptions = Pick<TriggerShot, 'cycleId' | 'dueAt'> &
  Partial<Pick<TriggerShot, 'drugs' | 'takenAt'>>;

function createReading(date: LocalDate, zone: string): ClockReading {
  return { now: toInstant(date, '09:00', zone), zone, today: date };
}

/** Seeds a cycle as if it had been followed from its start: tasks before today are done. */
export async function seedCycle(
  connection: Connection,
  clock: ClockReading,
  options: CycleSeedOptions = {},
): Promise<CycleDetail> {
  const { protocol = 'antagonist', startDate = clock.today, outcome, endedOn } = options;
  const lastReading = endedOn ? createReading(endedOn, clock.zone) : clock;
  const planInput = { protocol, startDate, expectedRetrievalDate: null };
  const plan = createStagePlan(planInput);
  const currentStageIndex = options.currentStage
    ? plan.findIndex(({ type }) => type === options.currentStage)
    : getStageIndexOnDate(plan, lastReading.today);
  const { id: cycleId } = await createCycle(
    connection,
    { ...planInput, currentStageIndex: 0 },
    startDate < clock.today ? createReading(startDate, clock.zone) : clock,
  );
  for (const task of await listCycleTasks(connection, cycleId)) {
    if (task.dueDate < lastReading.today) {
      const reading = createReading(task.dueDate, clock.zone);
      await setTaskDone(connection, { taskId: task.id, done: true }, reading);
    }
  }
  await updateCycle(connection, cycleId, lastReading, (cycle, today) =>
    applyCycleChanges(cycle, { currentStageIndex }, today),
  );
  if (outcome) {
    await recordOutcome(connection, { cycleId, outcome }, lastReading);
  }
  if (endedOn) {
    await endCycle(connection, cycleId, lastReading);
  }
  return getCycle(connection, cycleId);
}

export async function seedTriggerShot(
  connection: Connection,
  clock: ClockReading,
  { cycleId, dueAt, takenAt, drugs }: TriggerShotSeedOptions,
): Promise<void> {
  await saveTriggerShot(
    connection,
    {
      cycleId,
      dueAt,
      zone: clock.zone,
      drugs: drugs ?? [{ name: 'Ovitrelle', amount: 250, unit: 'mcg' }],
    },
    clock,
  );
  const { triggerShot } = await getCycle(connection, cycleId);
  if (triggerShot && takenAt) {
    const input = { triggerShotId: triggerShot.id, takenAt, confirmedTwice: true };
    await confirmTriggerShot(connection, input, clock);
  }
}

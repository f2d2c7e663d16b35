import { createStagePlan, type PlanInput } from '@/domain/cycle/stagePlan';
import {
  advanceStage,
  applyCycleChanges,
  applyOutcome,
  archiveCycle,
  moveStage,
  reactivateCycle,
  reopenStage,
} from '@/domain/cycle/transitions';
import type { Cycle, CycleDetail, Outcome, Stage } from '@/domain/cycle/types';
import type { ClockReading, LocalDate } from '@/domain/time/types';
import type { SqlValue } from '@/services/sqlDriver';

import { createId } from './createId';
import { cycleTable, stageTable, triggerShotTable } from './cycleTables';
import type { Connection } from './database';
import { resumeCycleMedications } from './medicationRepository';
import { regenerateAutoTasks } from './taskRepository';

/** Active cycles first, then the latest start first. */
const CYCLE_ORDER = "ORDER BY status <> 'active', startDate DESC, createdAt DESC";

async function selectCycleDetails(
  connection: Connection,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<CycleDetail[]> {
  const childClause = `WHERE cycleId IN (SELECT id FROM cycle ${clauses})`;
  const cycles = await cycleTable.select(connection, clauses, parameters);
  const stages = await stageTable.select(connection, `${childClause} ORDER BY "order"`, parameters);
  const shots = await triggerShotTable.select(connection, childClause, parameters);
  return cycles.map((cycle) => ({
    ...cycle,
    stages: stages.filter(({ cycleId }) => cycleId === cycle.id),
    triggerShot: shots.find(({ cycleId }) => cycleId === cycle.id) ?? null,
  }));
}

export function listCycles(connection: Connection): Promise<Cycle[]> {
  return cycleTable.select(connection, CYCLE_ORDER);
}

export async function countCycles(connection: Connection): Promise<number> {
  const [row] = await connection.execute('SELECT count(*) AS cycleCount FROM cycle');
  return Number(row?.cycleCount);
}

export function listCycleDetails(connection: Connection): Promise<CycleDetail[]> {
  return selectCycleDetails(connection, CYCLE_ORDER);
}

export function listActiveCycles(connection: Connection): Promise<CycleDetail[]> {
  return selectCycleDetails(connection, `WHERE status = 'active' ${CYCLE_ORDER}`);
}

export async function getCycle(connection: Connection, cycleId: string): Promise<CycleDetail> {
  const [cycle] = await selectCycleDetails(connection, 'WHERE id = ?', [cycleId]);
  if (!cycle) {
    throw new Error(`cycle has no row with id ${cycleId}`);
  }
  return cycle;
}

/** Returns the cycle with `cycleId`, and without one the first in list order. */
export async function findCycleOrDefault(
  connection: Connection,
  cycleId: string | null,
): Promise<CycleDetail | null> {
  const [cycle] = cycleId ? await selectCycleDetails(connection, 'WHERE id = ?', [cycleId]) : [];
  return cycle ?? (await selectCycleDetails(connection, `${CYCLE_ORDER} LIMIT 1`))[0] ?? null;
}

export async function createCycle(
  connection: Connection,
  input: PlanInput & Pick<Cycle, 'currentStageIndex'>,
  clock: ClockReading,
): Promise<CycleDetail> {
  const cycleId = createId();
  const stages = createStagePlan(input).map((stage, order): Stage => {
    return { ...stage, id: createId(), cycleId, order, plannedEnd: null, status: 'upcoming' };
  });
  const cycle = applyCycleChanges(
    {
      id: cycleId,
      protocol: input.protocol,
      startDate: input.startDate,
      status: 'active',
      outcome: 'pending',
      currentStageIndex: input.currentStageIndex,
      createdAt: clock.now,
      endedAt: null,
      endedOn: null,
      previousStageDates: null,
      stages,
      triggerShot: null,
    },
    {},
    clock.today,
  );
  await cycleTable.insert(connection, [cycle]);
  await stageTable.insert(connection, cycle.stages);
  await regenerateAutoTasks(connection, cycle, clock);
  return cycle;
}

/** Stores the cycle and stages that `transition` returns, then regenerates the auto tasks. */
export async function updateCycle(
  connection: Connection,
  cycleId: string,
  clock: ClockReading,
  transition: (cycle: CycleDetail, today: LocalDate) => CycleDetail,
): Promise<CycleDetail> {
  const cycle = transition(await getCycle(connection, cycleId), clock.today);
  await cycleTable.update(connection, cycleId, cycle);
  for (const { id, plannedStart, plannedEnd, status } of cycle.stages) {
    await stageTable.update(connection, id, { plannedStart, plannedEnd, status });
  }
  await regenerateAutoTasks(connection, cycle, clock);
  return cycle;
}

export async function setStageDate(
  connection: Connection,
  { stageId, date }: { stageId: string; date: LocalDate },
  clock: ClockReading,
): Promise<CycleDetail> {
  const stage = await stageTable.getById(connection, stageId);
  return updateCycle(connection, stage.cycleId, clock, (cycle, today) =>
    moveStage(cycle, stage, date, today),
  );
}

/** Does nothing unless the stage is current, so that a repeated press cannot advance twice. */
export async function completeStage(
  connection: Connection,
  { stageId, nextStart }: { stageId: string; nextStart: LocalDate },
  clock: ClockReading,
): Promise<CycleDetail> {
  const stage = await stageTable.getById(connection, stageId);
  return updateCycle(connection, stage.cycleId, clock, (cycle, today) =>
    stage.status === 'current' ? advanceStage(cycle, nextStart, today) : cycle,
  );
}

export function undoStageCompletion(connection: Connection, cycleId: string, clock: ClockReading) {
  return updateCycle(connection, cycleId, clock, reopenStage);
}

export async function recordOutcome(
  connection: Connection,
  input: { cycleId: string; outcome: Outcome; removesTriggerShot?: boolean },
  clock: ClockReading,
): Promise<void> {
  const { triggerShot } = await updateCycle(connection, input.cycleId, clock, (cycle, today) =>
    applyOutcome(cycle, input.outcome, today),
  );
  if (triggerShot && input.removesTriggerShot) {
    await triggerShotTable.deleteById(connection, triggerShot.id);
  }
}

export function endCycle(connection: Connection, cycleId: string, clock: ClockReading) {
  return updateCycle(connection, cycleId, clock, (cycle) => archiveCycle(cycle, clock));
}

export async function reopenCycle(connection: Connection, cycleId: string, clock: ClockReading) {
  await resumeCycleMedications(connection, cycleId, clock);
  return updateCycle(connection, cycleId, clock, reactivateCycle);
}

/** Foreign keys delete the cycle's stages, tasks, medications and results with it. */
export function deleteCycle(connection: Connection, cycleId: string): Promise<void> {
  return cycleTable.deleteById(connection, cycleId);
}

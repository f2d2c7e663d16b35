import { getEarliestEffectiveDate } from '@/domain/medication/effectiveDate';
import { planResumedPeriods } from '@/domain/medication/resumption';
import { createPeriod, reviseSchedule } from '@/domain/medication/revision';
import { adjustSupply, type SupplyAdjustment } from '@/domain/medication/supply';
import type {
  DateRange,
  DoseLog,
  Medication,
  MedicationDetails,
  MedicationRecord,
  MedicationSchedule,
  Prescription,
  SchedulePeriod,
} from '@/domain/medication/types';
import type { ClockReading, LocalDate } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';

import { createId } from './createId';
import type { Connection } from './database';
import { defineTable } from './table';

export const medicationTable = defineTable<Medication>('medication', {
  id: 'scalar',
  cycleId: 'scalar',
  name: 'scalar',
  route: 'scalar',
  notes: 'scalar',
  enteredOn: 'scalar',
  active: 'boolean',
  stoppedAt: 'json',
  supply: 'json',
});

export const medicationScheduleTable = defineTable<MedicationSchedule>('medicationSchedule', {
  id: 'scalar',
  medicationId: 'scalar',
  doseAmount: 'scalar',
  unit: 'scalar',
  frequency: 'scalar',
  weekdays: 'json',
  times: 'json',
  startDate: 'scalar',
  endDate: 'scalar',
  anchorDate: 'scalar',
});

export const doseLogTable = defineTable<DoseLog>('doseLog', {
  id: 'scalar',
  medicationId: 'scalar',
  scheduledDate: 'scalar',
  scheduledTime: 'scalar',
  scheduledAt: 'scalar',
  status: 'scalar',
  takenAt: 'scalar',
  takenAtLocal: 'json',
  confirmedTwice: 'boolean',
  doseAmount: 'scalar',
  unit: 'scalar',
  injectionSite: 'scalar',
});

/** `condition` is constant SQL on the tables `medication` and `cycle`. */
async function selectMedicationRecords(
  connection: Connection,
  condition: string,
  parameters: string[],
  logRange?: DateRange,
): Promise<MedicationRecord[]> {
  const source = `medication JOIN cycle ON cycle.id = medication.cycleId WHERE ${condition}`;
  const ownerFilter = `WHERE medicationId IN (SELECT medication.id FROM ${source})`;
  const medications = await medicationTable.select(
    connection,
    `WHERE id IN (SELECT medication.id FROM ${source}) ORDER BY rowid`,
    parameters,
  );
  if (medications.length === 0) {
    return [];
  }
  const cycles = await connection.execute(
    `SELECT DISTINCT cycle.id AS id, cycle.endedAt AS endedAt FROM ${source}`,
    parameters,
  );
  const schedules = await medicationScheduleTable.select(
    connection,
    `${ownerFilter} ORDER BY startDate`,
    parameters,
  );
  const logs = await doseLogTable.select(
    connection,
    logRange ? `${ownerFilter} AND scheduledDate BETWEEN ? AND ?` : ownerFilter,
    logRange ? [...parameters, logRange.start, logRange.end] : parameters,
  );
  return medications.map((medication) => {
    const endedAt = cycles.find((cycle) => cycle.id === medication.cycleId)?.endedAt;
    return {
      ...medication,
      periods: schedules.filter((schedule) => schedule.medicationId === medication.id),
      logs: logs.filter((log) => log.medicationId === medication.id),
      cycleEndedAt: typeof endedAt === 'string' ? endedAt : null,
    };
  });
}

/** Returns the medications of every active cycle, with their logs of `logRange`. */
export function listActiveCycleMedications(connection: Connection, logRange: DateRange) {
  return selectMedicationRecords(connection, "cycle.status = 'active'", [], logRange);
}

/** Returns one cycle's medications, with all their logs. */
export function listCycleMedications(connection: Connection, cycleId: string) {
  return selectMedicationRecords(connection, 'cycle.id = ?', [cycleId]);
}

export async function findMedication(
  connection: Connection,
  id: string,
  logRange?: DateRange,
): Promise<MedicationRecord | null> {
  const [record] = await selectMedicationRecords(connection, 'medication.id = ?', [id], logRange);
  return record ?? null;
}

export async function getMedication(connection: Connection, id: string): Promise<MedicationRecord> {
  const record = await findMedication(connection, id);
  if (!record) {
    throw new Error(`medication has no row with id ${id}`);
  }
  return record;
}

async function replacePeriods(
  connection: Connection,
  medicationId: string,
  periods: readonly SchedulePeriod[],
): Promise<void> {
  await connection.execute('DELETE FROM medicationSchedule WHERE medicationId = ?', [medicationId]);
  await medicationScheduleTable.insert(
    connection,
    periods.map((period) => ({ ...period, id: createId(), medicationId })),
  );
}

interface NewMedication {
  cycleId: string;
  details: MedicationDetails;
  prescription: Prescription;
}

/** Returns the id of the new medication. */
export async function createMedication(
  connection: Connection,
  { cycleId, details, prescription }: NewMedication,
  { today }: ClockReading,
): Promise<string> {
  const id = createId();
  await medicationTable.insert(connection, [
    { ...details, id, cycleId, enteredOn: today, active: true, stoppedAt: null, supply: null },
  ]);
  await replacePeriods(connection, id, [createPeriod(prescription)]);
  return id;
}

interface MedicationEdit {
  id: string;
  details: MedicationDetails;
  /** Null leaves the schedule, and a stop, as they are. */
  revision: { prescription: Prescription; effectiveDate: LocalDate } | null;
}

export async function updateMedication(
  connection: Connection,
  { id, details, revision }: MedicationEdit,
  clock: ClockReading,
): Promise<void> {
  await medicationTable.update(connection, id, details);
  if (!revision) {
    return;
  }
  const { prescription, effectiveDate } = revision;
  const record = await getMedication(connection, id);
  const earliestDate = getEarliestEffectiveDate(record, clock.today);
  if (effectiveDate < earliestDate) {
    throw new Error(`effectiveDate must not be before ${earliestDate}, received ${effectiveDate}`);
  }
  const { periods, active, stoppedAt } = reviseSchedule(record, prescription, effectiveDate, clock);
  await medicationTable.update(connection, id, { active, stoppedAt });
  await replacePeriods(connection, id, periods);
}

export async function stopMedications(
  connection: Connection,
  ids: readonly string[],
  { now, zone }: ClockReading,
): Promise<void> {
  const stoppedAt = toLocalDateTime(now, zone);
  for (const id of ids) {
    await medicationTable.update(connection, id, { active: false, stoppedAt });
  }
}

/** Reverts a stop, as if it had not happened. */
export async function undoStopMedications(
  connection: Connection,
  ids: readonly string[],
): Promise<void> {
  for (const id of ids) {
    await medicationTable.update(connection, id, { active: true, stoppedAt: null });
  }
}

/** Must run while the cycle is still ended, since the gap starts at its `endedAt`. */
export async function resumeCycleMedications(
  connection: Connection,
  cycleId: string,
  clock: ClockReading,
): Promise<void> {
  for (const record of await listCycleMedications(connection, cycleId)) {
    const periods = planResumedPeriods(record, clock);
    if (periods) {
      await replacePeriods(connection, record.id, periods);
    }
  }
}

export function deleteMedication(connection: Connection, id: string): Promise<void> {
  return medicationTable.deleteById(connection, id);
}

/** Returns the running medications of active cycles whose supply is tracked, with all their logs. */
export function listSuppliedMedications(connection: Connection) {
  const condition = "cycle.status = 'active' AND medication.active = 1 AND supply IS NOT NULL";
  return selectMedicationRecords(connection, condition, []);
}

export async function updateSupply(
  connection: Connection,
  { id, ...adjustment }: { id: string } & SupplyAdjustment,
  clock: ClockReading,
): Promise<void> {
  const supply = adjustSupply(await getMedication(connection, id), adjustment, clock);
  await medicationTable.update(connection, id, { supply });
}

export function clearSupply(connection: Connection, id: string): Promise<void> {
  return medicationTable.update(connection, id, { supply: null });
}

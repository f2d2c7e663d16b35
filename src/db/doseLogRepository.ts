import { listDosesOn } from '@/domain/medication/doses';
import type {
  DateRange,
  DoseLog,
  DoseReference,
  InjectionSite,
  MedicationRecord,
  ScheduledDose,
} from '@/domain/medication/types';
import { countMissedDoses } from '@/domain/medication/unloggedDoses';
import type { ClockReading, Instant, TimeZone } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';

import { createId } from './createId';
import type { Connection } from './database';
import { doseLogTable, findMedication } from './medicationRepository';
import { createPlaceholders } from './table';

const RECENT_INJECTION_COUNT = 20;

/** Returns null for a dose that an edit, a stop or a deletion has removed. */
export async function findDose(
  connection: Connection,
  { medicationId, date, time }: DoseReference,
  zone: TimeZone,
): Promise<ScheduledDose | null> {
  const record = await findMedication(connection, medicationId, { start: date, end: date });
  return (record && listDosesOn(record, date, zone).find((dose) => dose.time === time)) ?? null;
}

type DoseOutcome = Pick<
  DoseLog,
  'status' | 'takenAt' | 'takenAtLocal' | 'confirmedTwice' | 'injectionSite'
> &
  Partial<Pick<DoseLog, 'doseAmount'>>;

async function getLoggableDose(
  connection: Connection,
  reference: DoseReference,
  { today, zone }: ClockReading,
): Promise<ScheduledDose> {
  const dose = await findDose(connection, reference, zone);
  if (!dose) {
    throw new Error(`medication ${reference.medicationId} has no dose at the given date and time`);
  }
  if (dose.date > today && !dose.log) {
    throw new Error(`dose date must not be after ${today}, received ${dose.date}`);
  }
  return dose;
}

/** Updates the dose's log if it has one, so a repeated write leaves exactly one. */
function writeLog(connection: Connection, dose: ScheduledDose, outcome: DoseOutcome) {
  if (dose.log) {
    return doseLogTable.update(connection, dose.log.id, outcome);
  }
  return doseLogTable.insert(connection, [
    {
      ...outcome,
      id: createId(),
      medicationId: dose.medicationId,
      scheduledDate: dose.date,
      scheduledTime: dose.time,
      scheduledAt: dose.dueAt,
      doseAmount: outcome.doseAmount ?? dose.doseAmount,
      unit: dose.unit,
    },
  ]);
}

interface TakenDose {
  dose: DoseReference;
  takenAt: Instant;
  confirmedTwice: boolean;
  injectionSite: InjectionSite | null;
  /** Corrects the scheduled amount. */
  doseAmount?: number;
}

export async function logDoseTaken(
  connection: Connection,
  { dose: reference, ...taken }: TakenDose,
  clock: ClockReading,
): Promise<void> {
  if (taken.takenAt > clock.now) {
    throw new Error(`takenAt must not be after ${clock.now}, received ${taken.takenAt}`);
  }
  const dose = await getLoggableDose(connection, reference, clock);
  const takenAtLocal =
    dose.log?.takenAt === taken.takenAt
      ? dose.log.takenAtLocal
      : toLocalDateTime(taken.takenAt, clock.zone);
  await writeLog(connection, dose, { ...taken, status: 'taken', takenAtLocal });
}

export async function logDoseSkipped(
  connection: Connection,
  reference: DoseReference,
  clock: ClockReading,
): Promise<void> {
  await writeLog(connection, await getLoggableDose(connection, reference, clock), {
    status: 'skipped',
    takenAt: null,
    takenAtLocal: null,
    confirmedTwice: false,
    injectionSite: null,
  });
}

export async function deleteDoseLog(
  connection: Connection,
  { medicationId, date, time }: DoseReference,
): Promise<void> {
  await connection.execute(
    'DELETE FROM doseLog WHERE medicationId = ? AND scheduledDate = ? AND scheduledTime = ?',
    [medicationId, date, time],
  );
}

/** Returns the latest logs that name an injection site, of any medication, newest first. */
export function listRecentInjections(connection: Connection): Promise<DoseLog[]> {
  return doseLogTable.select(
    connection,
    `WHERE injectionSite IS NOT NULL ORDER BY takenAt DESC, rowid DESC LIMIT ${RECENT_INJECTION_COUNT}`,
  );
}

/** Returns each cycle's number of missed doses in `range`, which must end before yesterday. */
export async function countMissedDosesByCycle(
  connection: Connection,
  records: readonly MedicationRecord[],
  range: DateRange,
  zone: TimeZone,
): Promise<Record<string, number>> {
  // One row per medication, since every row crosses the native bridge.
  const rows = await connection.execute(
    `SELECT medicationId, group_concat(scheduledDate || scheduledTime) AS wallClocks FROM doseLog
     WHERE medicationId IN (${createPlaceholders(records.length)})
       AND scheduledDate BETWEEN ? AND ?
     GROUP BY medicationId`,
    [...records.map((record) => record.id), range.start, range.end],
  );
  const countByCycleId: Record<string, number> = {};
  for (const record of records) {
    const wallClocks = rows.find((row) => row.medicationId === record.id)?.wallClocks ?? '';
    const loggedWallClocks = new Set(String(wallClocks).split(','));
    countByCycleId[record.cycleId] =
      (countByCycleId[record.cycleId] ?? 0) +
      countMissedDoses(record, loggedWallClocks, range, zone);
  }
  return countByCycleId;
}

import { EMPTY_EGG_COUNTS } from '@/domain/embryo/eggCounts';
import type { CycleReport } from '@/domain/insight/report';
import type { DoseLog, MedicationRecord } from '@/domain/medication/types';
import { listDates } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

import { buildCycle } from './cycle';
import { buildDoseLog, buildMedication } from './medication';

/** Defaults to an antagonist cycle from 2027-01-01 that is waiting for its test, with no records. */
export function buildReport(fields: Partial<CycleReport> = {}): CycleReport {
  return {
    cycle: buildCycle({ currentStage: 'luteal' }),
    medications: [],
    results: [],
    scans: [],
    eggCounts: EMPTY_EGG_COUNTS,
    embryos: [],
    ...fields,
  };
}

/** An injection with one log per day from `start` to `end`, by default 225 IU taken. */
export function buildLoggedMedication(
  name: string,
  [start, end]: [LocalDate, LocalDate],
  logFields: Partial<DoseLog> = {},
): MedicationRecord {
  const logs = listDates(start, end).map((date) =>
    buildDoseLog({ date, time: '20:00' }, logFields),
  );
  return buildMedication({ startDate: start }, { name, logs });
}

import { createPeriod } from '@/domain/medication/revision';
import type {
  DoseLog,
  MedicationRecord,
  Prescription,
  ScheduledDose,
} from '@/domain/medication/types';
import type { ClockReading, Instant, TimeZone } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';

export function buildClock(now: Instant, zone: TimeZone = 'UTC'): ClockReading {
  return { now, zone, today: toLocalDateTime(now, zone).date };
}

/** Defaults to 225 IU daily at 20:00 from 2027-01-10. */
export function buildPrescription(fields: Partial<Prescription> = {}): Prescription {
  return {
    doseAmount: 225,
    unit: 'IU',
    frequency: 'daily',
    weekdays: [],
    times: ['20:00'],
    startDate: '2027-01-10',
    endDate: null,
    ...fields,
  };
}

export function buildMedication(
  prescriptionFields: Partial<Prescription> = {},
  fields: Partial<MedicationRecord> = {},
): MedicationRecord {
  const prescription = buildPrescription(prescriptionFields);
  return {
    id: 'medication-1',
    cycleId: 'cycle-1',
    name: 'Gonal-f',
    route: 'injection',
    notes: null,
    enteredOn: prescription.startDate,
    active: true,
    stoppedAt: null,
    supply: null,
    periods: [createPeriod(prescription)],
    logs: [],
    cycleEndedAt: null,
    ...fields,
  };
}

/** Defaults to 225 IU taken on time, in UTC. */
export function buildDoseLog(
  { date, time }: Pick<ScheduledDose, 'date' | 'time'>,
  fields: Partial<DoseLog> = {},
): DoseLog {
  return {
    id: `log-${date}-${time}`,
    medicationId: 'medication-1',
    scheduledDate: date,
    scheduledTime: time,
    scheduledAt: `${date}T${time}:00Z`,
    status: 'taken',
    takenAt: `${date}T${time}:00Z`,
    takenAtLocal: { date, time },
    confirmedTwice: true,
    doseAmount: 225,
    unit: 'IU',
    injectionSite: null,
    ...fields,
  };
}

import type { Connection } from '@/db/database';
import { logDoseTaken } from '@/db/doseLogRepository';
import { createMedication, getMedication } from '@/db/medicationRepository';
import { listDosesUntil } from '@/domain/medication/course';
import {
  INJECTION_SITES,
  type MedicationDetails,
  type Prescription,
} from '@/domain/medication/types';
import { addMinutes } from '@/domain/time/instant';
import type { ClockReading, Instant, LocalDate } from '@/domain/time/types';

const ROTATED_SITE_COUNT = 4;

export interface MedicationSeed extends Partial<MedicationDetails>, Partial<Prescription> {
  cycleId: string;
  /** Defaults to the start date, or to today for a later start. */
  enteredOn?: LocalDate;
  /** Logs each dose that is due up to this instant as taken. */
  takenUntil?: Instant;
}

export async function seedTakenDoses(
  connection: Connection,
  clock: ClockReading,
  medicationId: string,
  takenUntil: Instant,
): Promise<void> {
  const record = await getMedication(connection, medicationId);
  for (const [index, dose] of listDosesUntil([record], clock.today, clock.zone).entries()) {
    if (!dose.log && dose.dueAt <= takenUntil) {
      const delayedAt = addMinutes(dose.dueAt, (index * 4) % 9);
      const site = INJECTION_SITES[index % ROTATED_SITE_COUNT] ?? null;
      await logDoseTaken(
        connection,
        {
          dose,
          takenAt: delayedAt < clock.now ? delayedAt : clock.now,
          confirmedTwice: true,
          injectionSite: record.route === 'injection' ? site : null,
        },
        clock,
      );
    }
  }
}

/** Defaults to Gonal-f 225 IU, injected daily at 20:00 from today. Returns the medication's id. */
export async function seedMedication(
  connection: Connection,
  clock: ClockReading,
  seed: MedicationSeed,
): Promise<string> {
  const { cycleId, name = 'Gonal-f', route = 'injection', notes = null } = seed;
  const prescription: Prescription = {
    doseAmount: 225,
    unit: 'IU',
    frequency: 'daily',
    weekdays: [],
    times: ['20:00'],
    startDate: clock.today,
    endDate: null,
    ...seed,
  };
  const { startDate } = prescription;
  const enteredOn = seed.enteredOn ?? (startDate < clock.today ? startDate : clock.today);
  const id = await createMedication(
    connection,
    { cycleId, details: { name, route, notes }, prescription },
    { ...clock, today: enteredOn },
  );
  if (seed.takenUntil) {
    await seedTakenDoses(connection, clock, id, seed.takenUntil);
  }
  return id;
}

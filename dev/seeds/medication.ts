import type { Connection } from '@/db/database';
import { logDoseTaken } from '@/db/doseLogRepository';
import { createMedication, getMedication, updateMedication } from '@/db/medicationRepository';
import { listDoses } from '@/domain/medication/doses';
import {
  INJECTION_SITES,
  type MedicationDetails,
  type Prescription,
} from '@/domain/medication/types';
import { addDays } from '@/domain/time/calendar';
import { addMinutes } from '@/domain/time/instant';
import type { ClockReading, Instant, LocalDate } from '@/domain/time/types';

import { buildPrescription } from '../testing/medication';

const ROTATED_SITE_COUNT = 4;

export interface MedicationSeed extends Partial<MedicationDetails>, Partial<Prescription> {
  cycleId: string;
  /** Defaults to the start date, or to today for a later start. */
  enteredOn?: LocalDate;
  /** Logs each dose that is due up to this instant as taken. */
  takenUntil?: Instant;
}

async function seedTakenDoses(
  connection: Connection,
  clock: ClockReading,
  medicationId: string,
  takenUntil: Instant,
): Promise<void> {
  const record = await getMedication(connection, medicationId);
  const range = { start: record.periods[0]?.startDate ?? clock.today, end: clock.today };
  for (const [index, dose] of listDoses([record], range, clock.zone).entries()) {
    if (!dose.log && dose.dueAt <= takenUntil) {
      const delayedAt = addMinutes(dose.dueAt, (index * 4 + record.name.length) % 9);
      const site = INJECTION_SITES[(index + record.name.length) % ROTATED_SITE_COUNT] ?? null;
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
  const prescription = buildPrescription({ startDate: clock.today, ...seed });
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

/**
 * Seeds a typical antagonist course with every dose up to now taken: Gonal-f, lowered on day 6,
 * Menopur, Cetrotide from day 6, and folic acid. Returns the ids.
 */
export async function seedStimulationMedications(
  connection: Connection,
  clock: ClockReading,
  { cycleId, stimulationStart }: { cycleId: string; stimulationStart: LocalDate },
) {
  const daySix = addDays(stimulationStart, 5);
  const course = { cycleId, startDate: stimulationStart, endDate: addDays(stimulationStart, 8) };
  const gonalF = await seedMedication(connection, clock, { ...course, doseAmount: 300 });
  if (daySix <= clock.today) {
    const details = { name: 'Gonal-f', route: 'injection', notes: null } as const;
    const prescription = buildPrescription(course);
    await updateMedication(
      connection,
      { id: gonalF, details, revision: { prescription, effectiveDate: daySix } },
      { ...clock, today: daySix },
    );
  }
  const menopur = await seedMedication(connection, clock, {
    ...course,
    name: 'Menopur',
    doseAmount: 75,
  });
  const cetrotide = await seedMedication(connection, clock, {
    cycleId,
    name: 'Cetrotide',
    doseAmount: 0.25,
    unit: 'mg',
    times: ['07:00'],
    startDate: daySix,
    endDate: addDays(daySix, 4),
  });
  const folicAcid = await seedMedication(connection, clock, {
    cycleId,
    name: 'Folic acid',
    route: 'oral',
    doseAmount: 400,
    unit: 'mcg',
    times: ['08:00'],
    startDate: addDays(stimulationStart, -2),
  });
  const ids = { gonalF, menopur, cetrotide, folicAcid };
  for (const id of Object.values(ids)) {
    await seedTakenDoses(connection, clock, id, clock.now);
  }
  return ids;
}

import type { Connection } from '@/db/database';
import type { Outcome } from '@/domain/cycle/types';
import { addDays } from '@/domain/time/calendar';
import type { ClockReading, LocalDate } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

import { seedCycle, seedTriggerShot } from './cycle';
import { seedEmbryos } from './embryo';
import { seedJournal } from './journal';
import { seedMedication, type MedicationSeed } from './medication';
import { seedProfile } from './profile';
import { seedMonitoringResults } from './result';

const CYCLE_INTERVAL_DAYS = 60;
const STIMULATION_START_DAY = 3;
const TRIGGER_DAY = 12;
const LAST_DAY = 30;
const ACTIVE_CYCLE_DAY = 10;
const OUTCOMES: readonly Outcome[] = ['negative', 'negative', 'loss'];

/** `days` holds the first and last cycle day of each course. */
const COURSES: (Omit<MedicationSeed, 'cycleId'> & { days: [number, number] })[] = [
  {
    name: 'Folic acid',
    route: 'oral',
    doseAmount: 400,
    unit: 'mcg',
    times: ['08:00'],
    days: [1, 30],
  },
  {
    name: 'Vitamin D',
    route: 'oral',
    doseAmount: 1,
    unit: 'tablet',
    times: ['08:00'],
    days: [1, 30],
  },
  { name: 'Gonal-f', doseAmount: 225, notes: 'Keep the pen in the fridge.', days: [3, 11] },
  { name: 'Menopur', doseAmount: 75, days: [3, 11] },
  { name: 'Cetrotide', doseAmount: 0.25, unit: 'mg', times: ['07:30'], days: [7, 12] },
  {
    name: 'Cyclogest',
    route: 'vaginal',
    doseAmount: 400,
    unit: 'mg',
    times: ['07:00', '14:00', '22:00'],
    days: [15, 30],
  },
  {
    name: 'Progynova',
    route: 'oral',
    doseAmount: 2,
    unit: 'mg',
    times: ['08:00', '20:00'],
    days: [15, 30],
  },
];

async function seedFullCycle(
  connection: Connection,
  clock: ClockReading,
  startDate: LocalDate,
  cycleIndex: number,
): Promise<void> {
  const getDate = (cycleDay: number) => addDays(startDate, cycleDay - 1);
  const isArchived = getDate(LAST_DAY) < clock.today;
  const { id: cycleId } = await seedCycle(connection, clock, {
    startDate,
    ...(isArchived && {
      outcome: OUTCOMES[cycleIndex % OUTCOMES.length],
      endedOn: getDate(LAST_DAY),
    }),
  });
  for (const { days, ...course } of COURSES) {
    await seedMedication(connection, clock, {
      ...course,
      cycleId,
      startDate: getDate(days[0]),
      endDate: getDate(days[1]),
      takenUntil: clock.now,
    });
  }
  if (isArchived) {
    const dueAt = toInstant(getDate(TRIGGER_DAY), '21:30', clock.zone);
    await seedTriggerShot(connection, clock, { cycleId, dueAt, takenAt: dueAt });
    await seedEmbryos(connection, cycleId);
  }
  await seedMonitoringResults(connection, {
    cycleId,
    stimulationStart: getDate(STIMULATION_START_DAY),
    until: clock.today,
    responseFactor: 0.8 + (cycleIndex % 5) / 10,
  });
  const journalEnd = isArchived ? getDate(LAST_DAY) : addDays(clock.today, -1);
  await seedJournal(connection, { cycleId, start: startDate, end: journalEnd });
}

/**
 * Seeds the profile and `cycleCount` antagonist cycles, 60 days apart, with every dose logged.
 * The last one is active, on day 10, and the others are archived.
 */
export async function seedHistory(
  connection: Connection,
  clock: ClockReading,
  cycleCount: number,
): Promise<void> {
  await seedProfile(connection);
  const activeStartDate = addDays(clock.today, 1 - ACTIVE_CYCLE_DAY);
  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex += 1) {
    const dayOffset = (cycleIndex + 1 - cycleCount) * CYCLE_INTERVAL_DAYS;
    await seedFullCycle(connection, clock, addDays(activeStartDate, dayOffset), cycleIndex);
  }
}

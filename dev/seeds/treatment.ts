import type { Connection } from '@/db/database';
import { listCycleTasks, saveTask, setTaskDone } from '@/db/taskRepository';
import { addDays } from '@/domain/time/calendar';
import { addMinutes } from '@/domain/time/instant';
import type { ClockReading } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

import { seedCycle } from './cycle';
import { seedJournal } from './journal';
import { seedMedication } from './medication';
import { seedProfile } from './profile';
import { seedMonitoringResults } from './result';

const STIMULATION_START = '2027-01-08';
const TASK_TIMES: Record<string, string> = { bloodwork: '08:15', ultrasound: '08:30' };

/** Gives the monitoring visits up to today their morning times, and marks them as done. */
async function seedAttendedVisits(connection: Connection, clock: ClockReading, cycleId: string) {
  for (const { id: taskId, title, type, dueDate } of await listCycleTasks(connection, cycleId)) {
    const dueTime = TASK_TIMES[type];
    if (dueTime && toInstant(dueDate, dueTime, clock.zone) <= clock.now) {
      await saveTask(connection, { taskId, cycleId, title, type, dueDate, dueTime }, clock);
      await setTaskDone(connection, { taskId, done: true }, clock);
    }
  }
}

/** Seeds an antagonist cycle from 2027-01-06 with every area filled in. Returns the cycle's id. */
export async function seedTreatment(connection: Connection, clock: ClockReading): Promise<string> {
  await seedProfile(connection);
  const { id: cycleId } = await seedCycle(connection, clock, { startDate: '2027-01-06' });
  const course = { cycleId, startDate: STIMULATION_START, takenUntil: addMinutes(clock.now, -60) };
  await seedMedication(connection, clock, { ...course, endDate: '2027-01-16' });
  await seedMedication(connection, clock, {
    ...course,
    name: 'Menopur',
    doseAmount: 75,
    endDate: '2027-01-16',
  });
  await seedMedication(connection, clock, {
    ...course,
    name: 'Cetrotide',
    doseAmount: 0.25,
    unit: 'mg',
    times: ['07:00'],
    startDate: '2027-01-12',
  });
  await seedAttendedVisits(connection, clock, cycleId);
  await seedMonitoringResults(connection, {
    cycleId,
    stimulationStart: STIMULATION_START,
    until: clock.today,
  });
  await seedJournal(connection, { cycleId, start: '2027-01-06', end: addDays(clock.today, -1) });
  return cycleId;
}

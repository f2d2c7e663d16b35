import { seedTriggerShot } from '../seeds/cycle';
import { seedMedication } from '../seeds/medication';
import { seedTreatment } from '../seeds/treatment';
import type { Scenario } from './scenario';

export const scenario: Scenario = {
  now: '2027-01-17T19:35:00Z',
  async seed(connection, clock) {
    const cycleId = await seedTreatment(connection, clock);
    await seedTriggerShot(connection, clock, { cycleId, dueAt: '2027-01-17T21:45:00Z' });
    await seedMedication(connection, clock, {
      cycleId,
      name: 'Folic acid',
      route: 'oral',
      doseAmount: 400,
      unit: 'mcg',
      times: ['08:00'],
      startDate: '2027-01-06',
      takenUntil: '2027-01-16T12:00:00Z',
    });
  },
};

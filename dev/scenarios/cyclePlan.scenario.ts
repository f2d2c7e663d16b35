import { seedCycle } from '../seeds/cycle';
import { seedMedication } from '../seeds/medication';
import { seedProfile } from '../seeds/profile';
import type { Scenario } from './scenario';

/** An antagonist cycle on day 9, and an archived long cycle. A later `now` gives a later stage. */
export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  async seed(connection, clock) {
    await seedProfile(connection);
    await seedCycle(connection, clock, {
      protocol: 'long',
      startDate: '2026-09-01',
      outcome: 'negative',
      endedOn: '2026-10-12',
    });
    const { id: cycleId } = await seedCycle(connection, clock, { startDate: '2027-01-06' });
    await seedMedication(connection, clock, { cycleId, name: 'Gonal-f' });
    await seedMedication(connection, clock, { cycleId, name: 'Menopur', doseAmount: 75 });
  },
};

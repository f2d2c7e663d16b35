import { seedCycle } from '../seeds/cycle';
import { seedJournal } from '../seeds/journal';
import { seedProfile } from '../seeds/profile';
import type { Scenario } from './scenario';

/** Two days after a retrieval, with most days in the journal, and an earlier negative cycle. */
export const scenario: Scenario = {
  now: '2027-01-21T09:00:00Z',
  async seed(connection, clock) {
    await seedProfile(connection);
    const earlierCycle = await seedCycle(connection, clock, {
      protocol: 'long',
      startDate: '2026-09-01',
      outcome: 'negative',
      endedOn: '2026-10-12',
    });
    await seedJournal(connection, {
      cycleId: earlierCycle.id,
      start: '2026-09-01',
      end: '2026-10-09',
    });
    const cycle = await seedCycle(connection, clock, {
      startDate: '2027-01-06',
      currentStage: 'transfer',
    });
    await seedJournal(connection, { cycleId: cycle.id, start: '2027-01-06', end: '2027-01-20' });
  },
};

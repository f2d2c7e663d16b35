import { seedCycle } from '../seeds/cycle';
import { seedProfile } from '../seeds/profile';
import type { Scenario } from './scenario';

export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  async seed(connection, clock) {
    await seedProfile(connection);
    await seedCycle(connection, clock);
  },
};

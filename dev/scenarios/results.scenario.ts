import { seedVip } from '../seeds/account';
import { seedCycle } from '../seeds/cycle';
import { seedProfile } from '../seeds/profile';
import { seedMonitoringResults } from '../seeds/result';
import type { Scenario } from './scenario';

/** A subscriber on stimulation day 7, with four monitoring visits. */
export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  async seed(connection, clock, services) {
    await seedProfile(connection);
    await seedVip(services);
    const { id: cycleId } = await seedCycle(connection, clock, { startDate: '2027-01-06' });
    await seedMonitoringResults(connection, {
      cycleId,
      stimulationStart: '2027-01-08',
      until: clock.today,
    });
  },
};

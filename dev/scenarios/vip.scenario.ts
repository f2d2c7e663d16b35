import { seedVip } from '../seeds/account';
import { seedProfile } from '../seeds/profile';
import type { Scenario } from './scenario';

export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  async seed(connection, _clock, services) {
    await seedProfile(connection);
    await seedVip(services);
  },
};

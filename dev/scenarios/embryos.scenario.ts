import { seedCycle } from '../seeds/cycle';
import { seedEmbryos } from '../seeds/embryo';
import { seedProfile } from '../seeds/profile';
import type { Scenario } from './scenario';

export const scenario: Scenario = {
  now: '2027-01-26T10:00:00Z',
  async seed(connection, clock) {
    await seedProfile(connection);
    const options = { startDate: '2027-01-06', currentStage: 'retrieval' } as const;
    await seedEmbryos(connection, (await seedCycle(connection, clock, options)).id);
  },
};

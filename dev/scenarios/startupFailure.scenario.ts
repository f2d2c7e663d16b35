import type { Scenario } from './scenario';

export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  seed: async (_connection, _clock, { sqlDriver }) => sqlDriver.setFault('readError'),
};

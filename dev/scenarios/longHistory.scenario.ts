import { seedHistory } from '../seeds/history';
import type { Scenario } from './scenario';

export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  seed: (connection, clock) => seedHistory(connection, clock, 30),
};

import { seedFrozenTransfer } from '../seeds/frozenTransfer';
import type { Scenario } from './scenario';

export const scenario: Scenario = {
  now: '2027-03-15T10:00:00Z',
  seed: (connection, clock) => seedFrozenTransfer(connection, clock, 'positive'),
};

import { MIGRATIONS } from '@/db/migrations';

import type { Scenario } from './scenario';

export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  seed: (connection) => connection.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
};

import type { Screenshot } from './screenshot';
import { injectSqlFault } from './steps';

export const screenshots: Screenshot[] = [
  {
    name: 'loading',
    scenario: 'startupFailure',
    steps: [injectSqlFault('readPending'), 'Try again'],
  },
  { name: 'failed', scenario: 'startupFailure' },
  { name: 'newer-database', scenario: 'newerDatabase' },
  { name: 'crash', scenario: 'crash' },
];

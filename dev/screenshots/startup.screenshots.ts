import { setSqlFault } from '../browser/actions';
import type { Screenshot } from './screenshot';
import { runSteps } from './steps';

export const screenshots: Screenshot[] = [
  {
    name: 'loading',
    scenario: 'startupFailure',
    prepare: runSteps((page) => setSqlFault(page, 'readPending'), 'Try again'),
  },
  { name: 'failed', scenario: 'startupFailure' },
  { name: 'newer-database', scenario: 'newerDatabase' },
  { name: 'crash', scenario: 'crash' },
];

import { seedTreatment } from '../seeds/treatment';
import type { Scenario } from './scenario';

export const scenario: Scenario = { now: '2027-01-14T19:35:00Z', seed: seedTreatment };

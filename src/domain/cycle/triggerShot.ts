import { addMinutes } from '@/domain/time/instant';
import type { Instant } from '@/domain/time/types';

import type { TriggerShot } from './types';

const TRIGGER_TO_RETRIEVAL_MINUTES = 36 * 60;

/** 36 elapsed hours after the prescribed time. The clinic sets the actual time. */
export function estimateRetrievalTime(shot: Pick<TriggerShot, 'dueAt'>): Instant {
  return addMinutes(shot.dueAt, TRIGGER_TO_RETRIEVAL_MINUTES);
}

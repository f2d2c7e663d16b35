import type { LocalDateTime } from '@/domain/time/types';

import type { DoseLog, InjectionSite, ScheduledDose } from './types';

const PREVIOUS_INJECTION_COUNT = 3;

interface Injection {
  id: string;
  site: InjectionSite;
  takenAt: LocalDateTime;
}

/**
 * Returns the latest injections before `dose`, from `recentLogs` of any medication, newest first.
 * For a logged dose, those are the ones taken up to its own time.
 */
export function listPreviousInjections(
  recentLogs: readonly DoseLog[],
  { log: ownLog }: Pick<ScheduledDose, 'log'>,
): Injection[] {
  return recentLogs
    .flatMap(({ id, injectionSite, takenAt, takenAtLocal }) =>
      injectionSite &&
      takenAt &&
      takenAtLocal &&
      id !== ownLog?.id &&
      takenAt <= (ownLog?.takenAt ?? takenAt)
        ? [{ id, site: injectionSite, takenAt: takenAtLocal }]
        : [],
    )
    .slice(0, PREVIOUS_INJECTION_COUNT);
}

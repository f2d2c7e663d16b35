import { createInstant } from '@/domain/time/instant';
import type { Instant, TimeZone } from '@/domain/time/types';
import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  setNow(now: Instant): void;
  setZone(zone: TimeZone): void;
}

/** Runs on from `initialNow` at the speed of `Date.now`. */
export function createFakeClock(initialNow: Instant, initialZone: TimeZone): FakeClock {
  let offsetMilliseconds = Date.parse(initialNow) - Date.now();
  let currentZone = initialZone;
  return {
    getNow: () => createInstant(Date.now() + offsetMilliseconds),
    getZone: () => currentZone,
    setNow(now) {
      offsetMilliseconds = Date.parse(now) - Date.now();
    },
    setZone(zone) {
      currentZone = zone;
    },
  };
}

import { addDays } from '@/domain/time/calendar';
import { getMinutesBetween } from '@/domain/time/instant';
import type { ClockReading, Instant, TimeOfDay } from '@/domain/time/types';
import { toInstant, toLocalDateTime } from '@/domain/time/zone';

const MAX_EARLY_MINUTES = 6 * 60;
const MAX_LATE_MINUTES = 18 * 60;
const RECENT_DOSE_MINUTES = 12 * 60;

/** Now, except for a dose of an earlier day that is long past: that is logged from memory. */
export function getDefaultTakenAt(dueAt: Instant, { now, zone, today }: ClockReading): Instant {
  const isOld =
    toLocalDateTime(dueAt, zone).date < today &&
    getMinutesBetween(dueAt, now) > RECENT_DOSE_MINUTES;
  return isOld ? dueAt : now;
}

/**
 * Returns the past instant that `time` means for a dose due at `dueAt`: the one from 6 hours before
 * to 18 hours after it, or else the one on the dose's own date. Returns null if neither has passed.
 */
export function resolveTakenTime(
  dueAt: Instant,
  time: TimeOfDay,
  { now, zone }: ClockReading,
): Instant | null {
  const { date } = toLocalDateTime(dueAt, zone);
  const nearbyInstants = [-1, 0, 1]
    .map((dayCount) => toInstant(addDays(date, dayCount), time, zone))
    .filter((instant) => {
      const delayMinutes = getMinutesBetween(dueAt, instant);
      return delayMinutes >= -MAX_EARLY_MINUTES && delayMinutes < MAX_LATE_MINUTES;
    });
  return [...nearbyInstants, toInstant(date, time, zone)].find((instant) => instant <= now) ?? null;
}

import type { Profile } from '@/domain/profile/types';
import { addDays } from '@/domain/time/calendar';
import { addMinutes, getMinutesBetween } from '@/domain/time/instant';
import type { Instant, LocalDate, TimeOfDay, TimeZone } from '@/domain/time/types';
import { toInstant, toLocalDateTime } from '@/domain/time/zone';

export type ReminderTiming = Pick<Profile, 'reminderLeadMin' | 'quietStart' | 'quietEnd'>;

interface QuietPeriod {
  start: Instant;
  end: Instant;
}

/** Returns the quiet period that contains `instant`. Its start and end are not quiet themselves. */
function findQuietPeriod(
  instant: Instant,
  { quietStart, quietEnd }: ReminderTiming,
  zone: TimeZone,
): QuietPeriod | null {
  if (quietStart === null || quietEnd === null) {
    return null;
  }
  const { date, time } = toLocalDateTime(instant, zone);
  const spansMidnight = quietStart > quietEnd;
  const startDate = spansMidnight && time < quietStart ? addDays(date, -1) : date;
  const start = toInstant(startDate, quietStart, zone);
  if (instant <= start) {
    return null;
  }
  const end = toInstant(spansMidnight ? addDays(startDate, 1) : startDate, quietEnd, zone);
  return instant < end ? { start, end } : null;
}

function getNearerEdge(instant: Instant, { start, end }: QuietPeriod): Instant {
  return getMinutesBetween(start, instant) <= getMinutesBetween(instant, end) ? start : end;
}

function moveOutOfQuietHours(instant: Instant, timing: ReminderTiming, zone: TimeZone): Instant {
  const quietPeriod = findQuietPeriod(instant, timing, zone);
  return quietPeriod ? getNearerEdge(instant, quietPeriod) : instant;
}

/** Returns `dueAt` less the lead time, or the nearer edge of the quiet hours that contain that. */
export function getReminderInstant(
  dueAt: Instant,
  timing: ReminderTiming,
  zone: TimeZone,
): Instant {
  return moveOutOfQuietHours(addMinutes(dueAt, -timing.reminderLeadMin), timing, zone);
}

/**
 * For a reminder whose own instant has passed, returns the due time, or else the end of the quiet
 * hours that contain it. Returns null when those have passed too.
 */
export function findFallbackInstant(
  dueAt: Instant,
  timing: ReminderTiming,
  { now, zone }: { now: Instant; zone: TimeZone },
): Instant | null {
  const instants = [
    moveOutOfQuietHours(dueAt, timing, zone),
    findQuietPeriod(dueAt, timing, zone)?.end ?? dueAt,
  ];
  return instants.find((instant) => instant > now) ?? null;
}

/** Returns the time that quiet hours move the reminder for `time` to, or null if they do not. */
export function findMovedReminderTime(
  date: LocalDate,
  time: TimeOfDay,
  timing: ReminderTiming,
  zone: TimeZone,
): TimeOfDay | null {
  const instant = addMinutes(toInstant(date, time, zone), -timing.reminderLeadMin);
  const quietPeriod = findQuietPeriod(instant, timing, zone);
  return quietPeriod && toLocalDateTime(getNearerEdge(instant, quietPeriod), zone).time;
}

import { MILLISECONDS_PER_DAY } from './calendar';
import { createInstant } from './instant';
import type { Instant, LocalDate, LocalDateTime, TimeOfDay, TimeZone } from './types';

// Offsets come from `Intl.DateTimeFormat.format` with an explicit zone. On Hermes, `Date` keeps a
// stale offset after a zone change, and `formatToParts`, which dayjs uses, mislabels parts on iOS.

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetByDayNumber: Map<number, number>;
}

const cacheByZone = new Map<TimeZone, ZoneCache>();

function getZoneCache(zone: TimeZone): ZoneCache {
  let cache = cacheByZone.get(zone);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    cache = { formatter, offsetByDayNumber: new Map() };
    cacheByZone.set(zone, cache);
  }
  return cache;
}

function readOffset(epochMilliseconds: number, zone: TimeZone): number {
  const text = getZoneCache(zone).formatter.format(epochMilliseconds);
  const [month, day, year, hour, minute, second] = text.match(/\d+/g) ?? [];
  // With `hour12: false`, some ICU versions print midnight as 24.
  const time = `${hour === '24' ? '00' : hour}:${minute}:${second}`;
  return Date.parse(`${year}-${month}-${day}T${time}Z`) - epochMilliseconds;
}

function getOffsetAtUtcMidnight(dayNumber: number, zone: TimeZone): number {
  const { offsetByDayNumber } = getZoneCache(zone);
  let offset = offsetByDayNumber.get(dayNumber);
  if (offset === undefined) {
    offset = readOffset(dayNumber * MILLISECONDS_PER_DAY, zone);
    offsetByDayNumber.set(dayNumber, offset);
  }
  return offset;
}

/** Returns the zone's UTC offset in milliseconds. Only a day with a transition calls `Intl` again. */
function getOffset(epochMilliseconds: number, zone: TimeZone): number {
  const dayNumber = Math.floor(epochMilliseconds / MILLISECONDS_PER_DAY);
  const offset = getOffsetAtUtcMidnight(dayNumber, zone);
  const hasTransition = offset !== getOffsetAtUtcMidnight(dayNumber + 1, zone);
  return hasTransition ? readOffset(epochMilliseconds, zone) : offset;
}

export function toLocalDateTime(instant: Instant, zone: TimeZone): LocalDateTime {
  const epochMilliseconds = Date.parse(instant);
  const wallClock = new Date(epochMilliseconds + getOffset(epochMilliseconds, zone)).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

/** A time that DST skips moves forward by the gap; a time that occurs twice means the first. */
export function toInstant(date: LocalDate, time: TimeOfDay, zone: TimeZone): Instant {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const earlierOffset = getOffset(wallClock - MILLISECONDS_PER_DAY, zone);
  const laterOffset = getOffset(wallClock + MILLISECONDS_PER_DAY, zone);
  const isAfterTransition =
    earlierOffset !== laterOffset &&
    getOffset(wallClock - earlierOffset, zone) !== earlierOffset &&
    getOffset(wallClock - laterOffset, zone) === laterOffset;
  return createInstant(wallClock - (isAfterTransition ? laterOffset : earlierOffset));
}

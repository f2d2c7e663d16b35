import type { Instant } from './types';

export const MILLISECONDS_PER_MINUTE = 60_000;

export function createInstant(epochMilliseconds: number): Instant {
  return `${new Date(epochMilliseconds).toISOString().slice(0, 19)}Z`;
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return createInstant(Date.parse(instant) + minuteCount * MILLISECONDS_PER_MINUTE);
}

/** Returns the elapsed minutes from `start` to `end`: fractional, negative when `end` is earlier. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_MINUTE;
}

import { addMinutes, getMinutesBetween } from '@/domain/time/instant';
import type {
  ClockReading,
  Instant,
  LocalDateTime,
  TimeOfDay,
  TimeZone,
} from '@/domain/time/types';
import { toInstant, toLocalDateTime } from '@/domain/time/zone';

import { findStage, isStagePending } from './progress';
import type { CycleDetail, TriggerShot } from './types';

type TriggerTime = Pick<TriggerShot, 'dueAt' | 'zone'>;

const TRIGGER_TO_RETRIEVAL_MINUTES = 36 * 60;
const TRIGGER_COUNTDOWN_MINUTES = 24 * 60;
/** Within this many minutes of its time, the shot is neither early nor late. */
export const TRIGGER_TOLERANCE_MINUTES = 10;
const MAX_EARLY_LOG_MINUTES = 60;
const NIGHT_END_TIME = '05:00';

/** Common trigger drugs. The unit is null where prescriptions use several. */
export const TRIGGER_DRUG_SUGGESTIONS = [
  { name: 'Ovitrelle', unit: 'mcg' },
  { name: 'Ovidrel', unit: 'mcg' },
  { name: 'Pregnyl', unit: 'IU' },
  { name: 'Gonasi', unit: 'IU' },
  { name: 'Buserelin', unit: null },
  { name: 'Lupron', unit: null },
] as const;

/** "Monday night at 00:30" is Tuesday's date, which is easily entered a day early. */
export function isAfterMidnight(time: TimeOfDay): boolean {
  return time < NIGHT_END_TIME;
}

/** Returns "New York" for `America/New_York`. */
export function getZoneCity(zone: TimeZone): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** 36 elapsed hours after the prescribed time. The clinic sets the actual time. */
export function estimateRetrievalTime(shot: Pick<TriggerShot, 'dueAt'>): Instant {
  return addMinutes(shot.dueAt, TRIGGER_TO_RETRIEVAL_MINUTES);
}

export type TriggerPhase = 'countdown' | 'due' | 'late';

/** Null more than a day ahead, once taken, and from the estimated retrieval on. */
export function getTriggerPhase(shot: TriggerShot, now: Instant): TriggerPhase | null {
  const remainingMinutes = getMinutesBetween(now, shot.dueAt);
  const isOver = shot.takenAt !== null || now >= estimateRetrievalTime(shot);
  if (isOver || remainingMinutes > TRIGGER_COUNTDOWN_MINUTES) {
    return null;
  }
  if (remainingMinutes > 0) {
    return 'countdown';
  }
  return -remainingMinutes < TRIGGER_TOLERANCE_MINUTES ? 'due' : 'late';
}

export function needsTriggerTime(cycle: CycleDetail): boolean {
  const stage = findStage(cycle, 'trigger');
  return cycle.triggerShot === null && stage !== undefined && isStagePending(stage);
}

/** An unchanged time keeps its stored instant and zone, also when it is saved from another zone. */
export function resolveTriggerTime(
  { date, time }: LocalDateTime,
  zone: TimeZone,
  storedShot: TriggerTime | null,
): TriggerTime {
  const storedTime = storedShot && toLocalDateTime(storedShot.dueAt, zone);
  return storedShot && storedTime?.date === date && storedTime.time === time
    ? { dueAt: storedShot.dueAt, zone: storedShot.zone }
    : { dueAt: toInstant(date, time, zone), zone };
}

/** A logged shot sends no reminder, so moving it to the future would leave the user without one. */
export function canMoveTriggerShot(shot: TriggerShot, dueAt: Instant, now: Instant): boolean {
  return shot.takenAt === null || dueAt === shot.dueAt || dueAt <= now;
}

/** True from the shot's day on. One just after midnight can also be logged on the evening before. */
export function canLogTriggerShot(shot: TriggerShot, { now, today, zone }: ClockReading): boolean {
  return (
    shot.takenAt !== null ||
    toLocalDateTime(shot.dueAt, zone).date <= today ||
    getMinutesBetween(now, shot.dueAt) <= MAX_EARLY_LOG_MINUTES
  );
}

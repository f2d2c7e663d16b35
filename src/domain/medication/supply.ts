import { addDays, getDaysBetween, getWeekday } from '@/domain/time/calendar';
import type { ClockReading, LocalDate } from '@/domain/time/types';

import { getCourseEndDate, iteratePendingDoses, listNextDoses } from './course';
import type { DoseLog, DoseUnit, MedicationRecord, Supply } from './types';

const SUPPLY_WARNING_DAYS = 3;
const SUPPLY_FORECAST_DAYS = 60;
const FRIDAY = 5;

export interface SupplyAdjustment {
  kind: 'refill' | 'count';
  amount: number;
  unit: DoseUnit;
}

export type SupplyForecast =
  /** The supply lasts to the course's end, or beyond the forecast for `lasting`. */
  | { status: 'complete' | 'lasting' }
  /** Doses are in another unit than the count, and units are never converted. */
  | { status: 'otherUnit' }
  | { status: 'short'; shortfallDate: LocalDate; lastCoveredDate: LocalDate | null };

/** Removes binary rounding error, so that 0.3 covers three doses of 0.1. */
function roundAmount(amount: number): number {
  return Math.round(amount * 1e6) / 1e6;
}

/** A dose that was taken before the count is already missing from it, however late it is logged. */
function listLogsSinceCount(logs: readonly DoseLog[], { countedAt }: Supply): DoseLog[] {
  return logs.filter(({ takenAt }) => takenAt !== null && takenAt >= countedAt);
}

/** Negative when more was logged than counted. */
function getBalance(logs: readonly DoseLog[], supply: Supply): number {
  return listLogsSinceCount(logs, supply)
    .filter((log) => log.unit === supply.unit)
    .reduce((balance, log) => roundAmount(balance - log.doseAmount), supply.amount);
}

export function getRemainingAmount(logs: readonly DoseLog[], supply: Supply): number {
  return Math.max(0, getBalance(logs, supply));
}

/** Returns the unit in which a count or a refill is entered: that of the next dose. */
export function getSupplyUnit(record: MedicationRecord, clock: ClockReading): DoseUnit {
  return listNextDoses(record, 1, clock)[0]?.unit ?? record.periods.at(-1)?.unit ?? 'other';
}

/** True when no count in `unit` exists that a refill could be added to. */
export function needsRecount({ supply, logs }: MedicationRecord, unit: DoseUnit): boolean {
  return supply?.unit !== unit || listLogsSinceCount(logs, supply).some((log) => log.unit !== unit);
}

/** Returns the supply after a refill, which adds to what remains, or after a new count. */
export function adjustSupply(
  { logs, supply }: MedicationRecord,
  { kind, amount, unit }: SupplyAdjustment,
  { now }: ClockReading,
): Supply {
  const canAdd = kind === 'refill' && supply?.unit === unit && getBalance(logs, supply) >= 0;
  return canAdd
    ? { ...supply, amount: roundAmount(supply.amount + amount) }
    : { amount, unit, countedAt: now };
}

export function forecastSupply(
  record: MedicationRecord,
  supply: Supply,
  clock: ClockReading,
): SupplyForecast {
  if (needsRecount({ ...record, supply }, supply.unit)) {
    return { status: 'otherUnit' };
  }
  const end = addDays(clock.today, SUPPLY_FORECAST_DAYS);
  const coveredDates: LocalDate[] = [];
  let remainingAmount = getRemainingAmount(record.logs, supply);
  for (const dose of iteratePendingDoses(record, end, clock)) {
    if (dose.unit !== supply.unit) {
      return { status: 'otherUnit' };
    }
    remainingAmount = roundAmount(remainingAmount - dose.doseAmount);
    if (remainingAmount < 0) {
      const lastCoveredDate = coveredDates.filter((date) => date < dose.date).at(-1) ?? null;
      return { status: 'short', shortfallDate: dose.date, lastCoveredDate };
    }
    coveredDates.push(dose.date);
  }
  const courseEndDate = getCourseEndDate(record.periods);
  return { status: courseEndDate !== null && courseEndDate <= end ? 'complete' : 'lasting' };
}

/** Pharmacies may be closed at weekends, so a shortfall on one counts from the Friday before it. */
export function isShortfallNear(shortfallDate: LocalDate, today: LocalDate): boolean {
  const daysAfterFriday = (getWeekday(shortfallDate) - FRIDAY + 7) % 7;
  const weekendDayCount = daysAfterFriday <= 2 ? daysAfterFriday : 0;
  return getDaysBetween(today, shortfallDate) <= SUPPLY_WARNING_DAYS + weekendDayCount;
}

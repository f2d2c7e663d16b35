import { findStage } from '@/domain/cycle/progress';
import type { CycleDetail } from '@/domain/cycle/types';
import type { HormoneResult } from '@/domain/result/types';
import { addDays, getDaysBetween } from '@/domain/time/calendar';
import { getMinutesBetween } from '@/domain/time/instant';
import type { LocalDate, TimeZone } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

const DAYS_FROM_CONCEPTION_TO_DUE_DATE = 266;
/** Gestational age counts from a notional period, this many days before conception. */
const DAYS_FROM_PERIOD_TO_CONCEPTION = 14;

export interface HcgDoubling {
  earlier: HormoneResult;
  later: HormoneResult;
  doublingHours: number;
  /** True when a sample has no time, so that the elapsed time is counted in whole days. */
  isApproximate: boolean;
}

export interface PregnancyDating {
  weekCount: number;
  dayCount: number;
  dueDate: LocalDate;
}

/** Null until the user has marked the transfer stage done. */
export function getTransferDate(cycle: Pick<CycleDetail, 'stages'>): LocalDate | null {
  const stage = findStage(cycle, 'transfer');
  return stage?.status === 'done' ? stage.plannedStart : null;
}

/** Null once the test is done or its date has passed. */
export function getDaysToTest(cycle: Pick<CycleDetail, 'stages'>, today: LocalDate): number | null {
  const stage = findStage(cycle, 'pregnancy_test');
  const isAhead = stage?.status === 'upcoming' || stage?.status === 'current';
  return isAhead && stage.plannedStart >= today ? getDaysBetween(today, stage.plannedStart) : null;
}

function getElapsedHours(earlier: HormoneResult, later: HormoneResult, zone: TimeZone): number {
  if (earlier.sampledTime === null || later.sampledTime === null) {
    return getDaysBetween(earlier.sampledOn, later.sampledOn) * 24;
  }
  const start = toInstant(earlier.sampledOn, earlier.sampledTime, zone);
  return getMinutesBetween(start, toInstant(later.sampledOn, later.sampledTime, zone)) / 60;
}

/**
 * Returns the doubling time of the last two hCG values after `transferDate`, or null unless both
 * are exact and rising. Earlier values are left out, since an hCG trigger shot raises them.
 * `results` is in sample order, and all hCG units are numerically equal.
 */
export function getHcgDoubling(
  results: readonly HormoneResult[],
  transferDate: LocalDate,
  zone: TimeZone,
): HcgDoubling | null {
  const [earlier, later] = results
    .filter(({ marker, sampledOn }) => marker === 'HCG' && sampledOn > transferDate)
    .slice(-2);
  if (!earlier || !later || earlier.comparator || later.comparator) {
    return null;
  }
  const elapsedHours = getElapsedHours(earlier, later, zone);
  if (earlier.value === 0 || later.value <= earlier.value || elapsedHours <= 0) {
    return null;
  }
  return {
    earlier,
    later,
    doublingHours: elapsedHours / Math.log2(later.value / earlier.value),
    isApproximate: earlier.sampledTime === null || later.sampledTime === null,
  };
}

/** `embryoDay` is the embryo's age at transfer; time spent frozen does not count. */
export function getPregnancyDating(
  transferDate: LocalDate,
  embryoDay: number,
  today: LocalDate,
): PregnancyDating {
  const ageInDays =
    getDaysBetween(transferDate, today) + embryoDay + DAYS_FROM_PERIOD_TO_CONCEPTION;
  return {
    weekCount: Math.floor(ageInDays / 7),
    dayCount: ageInDays % 7,
    dueDate: addDays(transferDate, DAYS_FROM_CONCEPTION_TO_DUE_DATE - embryoDay),
  };
}

import { addDays } from '@/domain/time/calendar';
import type { ClockReading, LocalDate, TimeZone } from '@/domain/time/types';

import { getCourseEndDate, MAX_DOSE_INTERVAL_DAYS } from './course';
import { getDoseStatus, listDoses } from './doses';
import { MAX_DAILY_DOSE_COUNT, type MedicationRecord, type ScheduledDose } from './types';
import { getLoggedWallClocks, listUnloggedDates } from './unloggedDoses';

const MAX_SEGMENT_COUNT = 14;
const MIN_UPCOMING_SEGMENT_COUNT = 3;
/** A course that ends later than this shows no total. */
const MAX_TOTAL_HORIZON_DAYS = 120;

/** The part of a course's progress that changes only with its data and the date. */
interface CourseSummary {
  taken: number;
  skipped: number;
  notRecorded: number;
  missedBeforeYesterday: number;
  total: number | null;
  /** The doses around today, or the last ones of an ended course. */
  nearbyDoses: ScheduledDose[];
}

export function summarizeCourse(
  record: MedicationRecord,
  today: LocalDate,
  zone: TimeZone,
): CourseSummary {
  const { logs, periods, enteredOn } = record;
  const endDate = getCourseEndDate(periods);
  const hasEnded = !record.active || record.cycleEndedAt !== null;
  const hasTotal =
    hasEnded || (endDate !== null && endDate <= addDays(today, MAX_TOTAL_HORIZON_DAYS));
  const end = hasTotal
    ? (endDate ?? today)
    : addDays(today, MIN_UPCOMING_SEGMENT_COUNT * MAX_DOSE_INTERVAL_DAYS);
  const unloggedDates = listUnloggedDates(record, getLoggedWallClocks(record), { end }, zone);

  const doseDates = logs
    .map((log) => log.scheduledDate)
    .concat(unloggedDates)
    .sort();
  const pastCount = doseDates.filter((date) => date <= today).length;
  const nearbyDates = doseDates.slice(
    Math.max(0, pastCount - MAX_SEGMENT_COUNT - MAX_DAILY_DOSE_COUNT),
    pastCount + MAX_SEGMENT_COUNT,
  );
  const nearbyRange = { start: nearbyDates[0] ?? today, end: nearbyDates.at(-1) ?? today };

  const yesterday = addDays(today, -1);
  const taken = logs.filter((log) => log.status === 'taken').length;
  return {
    taken,
    skipped: logs.length - taken,
    notRecorded: unloggedDates.filter((date) => date < enteredOn).length,
    missedBeforeYesterday: unloggedDates.filter((date) => date >= enteredOn && date < yesterday)
      .length,
    total: hasTotal ? doseDates.length : null,
    nearbyDoses: listDoses([record], nearbyRange, zone),
  };
}

export function getCourseProgress(summary: CourseSummary, { now, today }: ClockReading) {
  const { missedBeforeYesterday, nearbyDoses, ...counts } = summary;
  const yesterday = addDays(today, -1);
  const statuses = nearbyDoses.map((dose) => getDoseStatus(dose, now));
  const recentlyMissedDoses = nearbyDoses.filter(
    (dose, index) => dose.date >= yesterday && statuses[index] === 'missed',
  );
  const pastCount = statuses.filter((status) => status !== 'upcoming').length;
  const segmentEnd = Math.min(
    statuses.length,
    Math.max(pastCount + MIN_UPCOMING_SEGMENT_COUNT, MAX_SEGMENT_COUNT),
  );
  return {
    ...counts,
    missed: missedBeforeYesterday + recentlyMissedDoses.length,
    /** The statuses of the doses around now. */
    segments: statuses.slice(Math.max(0, segmentEnd - MAX_SEGMENT_COUNT), segmentEnd),
  };
}

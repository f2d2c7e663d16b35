import { addDays } from '@/domain/time/calendar';
import type { Instant, LocalDate, TimeZone } from '@/domain/time/types';

import { getCourseEndDate, listDosesUntil } from './course';
import { getDoseStatus } from './doses';
import type { DoseStatus, MedicationRecord, ScheduledDose } from './types';

const PROGRESS_HORIZON_DAYS = 31;
const MAX_SEGMENT_COUNT = 14;
const MIN_UPCOMING_SEGMENT_COUNT = 3;

export interface CourseDoses {
  doses: ScheduledDose[];
  /** False when the course goes on beyond the listed doses. */
  isComplete: boolean;
}

export function listCourseDoses(
  record: MedicationRecord,
  today: LocalDate,
  zone: TimeZone,
): CourseDoses {
  const horizon = addDays(today, PROGRESS_HORIZON_DAYS);
  const endDate = getCourseEndDate(record.periods);
  const hasEnded = !record.active || record.cycleEndedAt !== null;
  return {
    doses: listDosesUntil([record], horizon, zone),
    isComplete: hasEnded || (endDate !== null && endDate <= horizon),
  };
}

export function getCourseProgress({ doses, isComplete }: CourseDoses, now: Instant) {
  const statuses = doses.map((dose) => getDoseStatus(dose, now));
  const countStatus = (status: DoseStatus) => statuses.filter((other) => other === status).length;
  const pastCount = statuses.length - countStatus('upcoming');
  const segmentEnd = Math.min(
    statuses.length,
    Math.max(pastCount + MIN_UPCOMING_SEGMENT_COUNT, MAX_SEGMENT_COUNT),
  );
  return {
    taken: countStatus('taken'),
    missed: countStatus('missed'),
    skipped: countStatus('skipped'),
    notRecorded: countStatus('notRecorded'),
    total: isComplete ? statuses.length : null,
    /** The statuses of the doses around now. */
    segments: statuses.slice(Math.max(0, segmentEnd - MAX_SEGMENT_COUNT), segmentEnd),
  };
}

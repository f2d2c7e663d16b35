import { addDays } from '@/domain/time/calendar';
import type { Instant, LocalDate, TimeZone } from '@/domain/time/types';

import { listDosesUntil } from './course';
import type { MedicationRecord, ScheduledDose } from './types';

export interface HistoryDay {
  date: LocalDate;
  doses: ScheduledDose[];
  doseCount: number;
  takenCount: number;
}

/** Returns the days that have doses, from today backwards. */
export function listHistoryDays(
  records: readonly MedicationRecord[],
  today: LocalDate,
  zone: TimeZone,
): HistoryDay[] {
  const dayByDate = new Map<LocalDate, HistoryDay>();
  // A log is dated tomorrow when the phone has since travelled west.
  for (const dose of listDosesUntil(records, addDays(today, 1), zone)) {
    const { date, log } = dose;
    if (date <= today || log) {
      const day = dayByDate.get(date) ?? { date, doses: [], doseCount: 0, takenCount: 0 };
      day.doses.push(dose);
      day.doseCount += 1;
      day.takenCount += log?.status === 'taken' ? 1 : 0;
      dayByDate.set(date, day);
    }
  }
  return [...dayByDate.values()].reverse();
}

/** Keeps the doses whose time has come and that have no log. The counts stay those of the day. */
export function filterUnloggedDays(days: readonly HistoryDay[], now: Instant): HistoryDay[] {
  return days
    .map((day) => ({ ...day, doses: day.doses.filter(({ log, dueAt }) => !log && dueAt <= now) }))
    .filter((day) => day.doses.length > 0);
}

import { getTriggerPhase } from '@/domain/cycle/triggerShot';
import type { CycleDetail, Task, TriggerShot } from '@/domain/cycle/types';
import { getDoseStatus, listDoses } from '@/domain/medication/doses';
import type { MedicationRecord, ScheduledDose } from '@/domain/medication/types';
import type { ReminderSubject } from '@/domain/reminder/types';
import { addDays } from '@/domain/time/calendar';
import { getMinutesBetween } from '@/domain/time/instant';
import type { ClockReading, Instant, LocalDate, TimeZone } from '@/domain/time/types';
import { toInstant, toLocalDateTime } from '@/domain/time/zone';

import { getDayPart } from './dayPart';

/** What Today shows for `date`, across all active cycles. */
export interface DaySource {
  date: LocalDate;
  cycles: CycleDetail[];
  /** With their logs of `date` and of the day before. */
  medications: MedicationRecord[];
  /** The tasks of the week around `date`. */
  weekTasks: Task[];
  /** Empty unless `date` is today, like `olderMissedDoses`. */
  overdueTasks: Task[];
  olderMissedDoses: { cycleId: string; count: number }[];
}

export type AgendaItem = ReminderSubject;

function listTriggerShots(cycles: readonly CycleDetail[]): TriggerShot[] {
  return cycles.flatMap(({ triggerShot }) => triggerShot ?? []);
}

/** One that was taken after midnight stays too, so that it can be seen and corrected. */
function isCarriedOver(dose: ScheduledDose, { now, today }: ClockReading): boolean {
  const status = getDoseStatus(dose, now);
  const isOpen = status === 'due' || status === 'missed';
  return getDayPart(dose.time) === 'evening' && (isOpen || dose.log?.takenAtLocal?.date === today);
}

function getDueAt(item: AgendaItem, zone: TimeZone): Instant {
  switch (item.type) {
    case 'dose':
      return item.dose.dueAt;
    case 'trigger':
      return item.shot.dueAt;
    case 'task':
      return toInstant(item.task.dueDate, item.task.dueTime ?? '00:00', zone);
  }
}

/** Returns the day's items by time, untimed tasks first. Today also has last night's open ones. */
export function listAgendaItems(source: DaySource, clock: ClockReading): AgendaItem[] {
  const { date, cycles, medications, weekTasks } = source;
  const { now, zone, today } = clock;
  const isToday = date === today;
  const doses = listDoses(
    medications,
    { start: isToday ? addDays(date, -1) : date, end: date },
    zone,
  ).filter((dose) => dose.date === date || isCarriedOver(dose, clock));
  const shots = listTriggerShots(cycles).filter(
    (shot) =>
      toLocalDateTime(shot.dueAt, zone).date === date ||
      (isToday && shot.dueAt <= now && getTriggerPhase(shot, now) !== null),
  );
  const items: AgendaItem[] = [
    ...weekTasks
      .filter(({ dueDate }) => dueDate === date)
      .map((task) => ({ type: 'task', task }) as const),
    ...shots.map((shot) => ({ type: 'trigger', shot }) as const),
    ...doses.map((dose) => ({ type: 'dose', dose }) as const),
  ];
  return items.sort((left, right) =>
    getMinutesBetween(getDueAt(right, zone), getDueAt(left, zone)),
  );
}

export function isItemDone(item: AgendaItem): boolean {
  switch (item.type) {
    case 'dose':
      return item.dose.log !== null;
    case 'trigger':
      return item.shot.takenAt !== null;
    case 'task':
      return item.task.done;
  }
}

/** Counts yesterday's missed doses that today's list does not show. */
export function countUnlistedMissedDoses(records: MedicationRecord[], clock: ClockReading): number {
  const yesterday = addDays(clock.today, -1);
  return listDoses(records, { start: yesterday, end: yesterday }, clock.zone).filter(
    (dose) => getDoseStatus(dose, clock.now) === 'missed' && !isCarriedOver(dose, clock),
  ).length;
}

/** Returns the dates that have a task or a trigger shot. */
export function listMarkedDates({ weekTasks, cycles }: DaySource, zone: TimeZone): LocalDate[] {
  return [
    ...weekTasks.map(({ dueDate }) => dueDate),
    ...listTriggerShots(cycles).map(({ dueAt }) => toLocalDateTime(dueAt, zone).date),
  ];
}

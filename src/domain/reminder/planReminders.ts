import { listNextDoses } from '@/domain/medication/course';
import { listDoses } from '@/domain/medication/doses';
import type { DateRange, MedicationRecord } from '@/domain/medication/types';
import { addDays } from '@/domain/time/calendar';
import { addMinutes, getMinutesBetween } from '@/domain/time/instant';
import type { ClockReading, Instant, LocalDate } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

import { getSubjectKey } from './payload';
import { findFallbackInstant, getReminderInstant, type ReminderTiming } from './quietHours';
import type {
  Reminder,
  ReminderEntry,
  ReminderPlan,
  ReminderSource,
  ReminderSubject,
} from './types';

/** With the test reminder, 50 are pending at most. iOS silently drops those beyond 64. */
const MAX_REMINDER_COUNT = 49;
/** Exceeds the longest lead time plus half of the longest quiet period. */
const MAX_ADVANCE_MINUTES = 14 * 60;
const HORIZON_DAYS = 7;
const MINUTES_PER_DAY = 24 * 60;
const FOLLOW_UP_DELAY_MINUTES = 30;
const FOLLOW_UP_HORIZON_MINUTES = 48 * 60;
const TRIGGER_OFFSETS_MINUTES = [-60, -10, 0, 10];
const UNTIMED_TASK_TIME = '08:00';

/** One day wider than the horizon on each side, since lead time and quiet hours cross midnight. */
export function getReminderRange(today: LocalDate): DateRange {
  return { start: addDays(today, -1), end: addDays(today, HORIZON_DAYS + 1) };
}

/** Returns the unlogged doses of the range, and the next one of a medication that pauses beyond it. */
function listOpenDoses(medications: MedicationRecord[], { today, zone }: ClockReading) {
  const range = getReminderRange(today);
  const doses = listDoses(medications, range, zone);
  const lastDayDoses = doses.filter(({ date }) => date === range.end);
  const nextDay = addDays(range.end, 1);
  const nextDayClock = { now: toInstant(nextDay, '00:00', zone), zone, today: nextDay };
  const laterDoses = medications
    .filter(({ id }) => !lastDayDoses.some(({ medicationId }) => medicationId === id))
    .flatMap((record) => listNextDoses(record, 1, nextDayClock));
  return [...doses, ...laterDoses].filter(
    ({ log, date, medication }) => log === null && date >= medication.enteredOn,
  );
}

interface PlanContext extends ClockReading {
  timing: ReminderTiming;
  deliveredKeys: ReadonlySet<string>;
}

function listFirstEntry(
  subject: ReminderSubject,
  dueAt: Instant,
  timing: ReminderTiming,
  context: PlanContext,
): ReminderEntry[] {
  const instant = getReminderInstant(dueAt, timing, context.zone);
  const needsFallback =
    instant <= context.now && !context.deliveredKeys.has(getSubjectKey(subject));
  const fireAt = needsFallback ? findFallbackInstant(dueAt, timing, context) : instant;
  return fireAt ? [{ fireAt, subject, isFollowUp: false }] : [];
}

function listInjectionEntries(subject: ReminderSubject, dueAt: Instant, context: PlanContext) {
  const timing = { ...context.timing, quietStart: null, quietEnd: null };
  const entries = listFirstEntry(subject, dueAt, timing, context);
  if (getMinutesBetween(context.now, dueAt) <= FOLLOW_UP_HORIZON_MINUTES) {
    entries.push({ fireAt: addMinutes(dueAt, FOLLOW_UP_DELAY_MINUTES), subject, isFollowUp: true });
  }
  return entries;
}

function listEntries(subject: ReminderSubject, context: PlanContext): ReminderEntry[] {
  const { timing, zone } = context;
  switch (subject.type) {
    case 'dose': {
      const { dueAt, medication } = subject.dose;
      return medication.route === 'injection'
        ? listInjectionEntries(subject, dueAt, context)
        : listFirstEntry(subject, dueAt, timing, context);
    }
    case 'task': {
      const { dueDate, dueTime } = subject.task;
      const dueAt = toInstant(dueDate, dueTime ?? UNTIMED_TASK_TIME, zone);
      const taskTiming = dueTime ? timing : { ...timing, reminderLeadMin: 0 };
      return listFirstEntry(subject, dueAt, taskTiming, context);
    }
    case 'trigger':
      return TRIGGER_OFFSETS_MINUTES.map((offset) => ({
        fireAt: addMinutes(subject.shot.dueAt, offset),
        subject,
        isFollowUp: offset > 0,
      }));
  }
}

/** Once it has more instants than fit, it skips each dose that is too late to displace one. */
function listFutureEntries(subjects: ReminderSubject[], context: PlanContext): ReminderEntry[] {
  const futureEntries: ReminderEntry[] = [];
  const fireTimes = new Set<Instant>();
  let maxDueAt: Instant | undefined;
  for (const subject of subjects) {
    if (subject.type === 'dose' && maxDueAt !== undefined && subject.dose.dueAt > maxDueAt) {
      continue;
    }
    for (const entry of listEntries(subject, context)) {
      if (entry.fireAt > context.now) {
        futureEntries.push(entry);
        fireTimes.add(entry.fireAt);
      }
    }
    if (maxDueAt === undefined && fireTimes.size > MAX_REMINDER_COUNT) {
      const lastFireAt = [...fireTimes].reduce((left, right) => (left > right ? left : right));
      maxDueAt = addMinutes(lastFireAt, MAX_ADVANCE_MINUTES);
    }
  }
  return futureEntries;
}

/** Returns one reminder per minute, soonest first. Within one, follow-ups come last. */
function mergeEntries(kind: Reminder['kind'], entries: ReminderEntry[]): Reminder[] {
  const reminderByInstant = new Map<Instant, Reminder>();
  const firstEntries = entries.filter(({ isFollowUp }) => !isFollowUp);
  for (const entry of [...firstEntries, ...entries.filter(({ isFollowUp }) => isFollowUp)]) {
    const { fireAt } = entry;
    const reminder = reminderByInstant.get(fireAt);
    if (reminder) {
      reminder.entries.push(entry);
    } else {
      reminderByInstant.set(fireAt, { id: `${kind}/${fireAt}`, kind, fireAt, entries: [entry] });
    }
  }
  return [...reminderByInstant.values()].sort((left, right) =>
    left.fireAt < right.fireAt ? -1 : 1,
  );
}

/** Keeps the soonest reminders that fit. The first one left out becomes the renewal notice. */
function limitReminders(reminders: Reminder[], capacity: number, horizon: Instant): Reminder[] {
  const withinHorizon = reminders.filter(({ fireAt }) => fireAt <= horizon);
  if (withinHorizon.length === reminders.length && reminders.length <= capacity) {
    return reminders;
  }
  const renewalIndex = Math.min(withinHorizon.length, capacity - 1);
  return reminders
    .slice(0, renewalIndex + 1)
    .map((reminder, index) =>
      index === renewalIndex ? { ...reminder, kind: 'renewal' } : reminder,
    );
}

export function listOpenSubjects(source: ReminderSource, clock: ClockReading): ReminderSubject[] {
  const shots = source.triggerShots.filter(({ takenAt }) => takenAt === null);
  const medications = source.medications.filter(({ active }) => active);
  const tasks = source.tasks.filter(({ done }) => !done);
  return [
    ...shots.map((shot) => ({ type: 'trigger', shot }) as const),
    ...listOpenDoses(medications, clock).map((dose) => ({ type: 'dose', dose }) as const),
    ...tasks.map((task) => ({ type: 'task', task }) as const),
  ];
}

/** A subject in `deliveredKeys` has had its first reminder, and gets no fallback for it. */
export function planReminders(
  source: ReminderSource,
  clock: ClockReading,
  deliveredKeys: ReadonlySet<string> = new Set(),
): ReminderPlan {
  const context = { ...clock, timing: source.timing, deliveredKeys };
  const openSubjects = listOpenSubjects(source, clock);
  const triggerSubjects = openSubjects.filter(({ type }) => type === 'trigger');
  const routineSubjects = openSubjects.filter(({ type }) => type !== 'trigger');
  const triggerReminders = mergeEntries(
    'trigger',
    listFutureEntries(triggerSubjects, context),
  ).slice(0, MAX_REMINDER_COUNT - 1);
  const routineReminders = limitReminders(
    mergeEntries('routine', listFutureEntries(routineSubjects, context)),
    MAX_REMINDER_COUNT - triggerReminders.length,
    addMinutes(clock.now, HORIZON_DAYS * MINUTES_PER_DAY),
  );
  return { reminders: [...triggerReminders, ...routineReminders], openSubjects };
}
